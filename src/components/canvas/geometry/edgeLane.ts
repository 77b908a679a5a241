import {
  COLUMN_GAP,
  type Point,
  type Rect,
} from '../../../workflow/layout/cardLayout';
import { isDetour, MAX_CURVE_HEIGHT } from './edgeRoute';

const LANE_MARGIN = 20;

function isBlocking({ x, width }: Rect, laneX: number): boolean {
  return laneX > x - LANE_MARGIN && laneX < x + width + LANE_MARGIN;
}

/** Returns the x nearest to `preferredX` that is beside `obstacles`, or in a gap of at least `minGapWidth` between them. */
function findNearestLaneX(
  obstacles: Rect[],
  preferredX: number,
  minGapWidth: number,
): number {
  let nearestX = Infinity;
  function considerGap(left: number, right: number): void {
    const margin = Math.min(LANE_MARGIN, (right - left) / 2);
    const laneX = Math.min(Math.max(preferredX, left + margin), right - margin);
    if (
      right - left >= minGapWidth &&
      Math.abs(laneX - preferredX) <= Math.abs(nearestX - preferredX)
    ) {
      nearestX = laneX;
    }
  }
  let gapLeft = -Infinity;
  for (const { x, width } of [...obstacles].sort(
    (first, second) => first.x - second.x,
  )) {
    considerGap(gapLeft, x);
    gapLeft = Math.max(gapLeft, x + width);
  }
  considerGap(gapLeft, Infinity);
  return nearestX;
}

/**
 * Returns the x of the vertical line on which an edge passes beside `cards`,
 * or `undefined` when its direct route crosses none.
 */
export function findLaneX(
  from: Point,
  to: Point,
  cards: readonly Rect[],
): number | undefined {
  const isBackward = isDetour(from, to);
  if (!isBackward && to.y - from.y <= MAX_CURVE_HEIGHT) {
    return undefined;
  }
  // A backward edge passes its own two cards as well.
  const verticalMargin = isBackward ? LANE_MARGIN : 0;
  const top = Math.min(from.y, to.y) - verticalMargin;
  const bottom = Math.max(from.y, to.y) + verticalMargin;
  const obstacles = cards.filter(
    ({ y, height }) => y < bottom && y + height > top,
  );
  const isClear = (laneX: number): boolean =>
    !obstacles.some(card => isBlocking(card, laneX));
  if (!isBackward && isClear(from.x)) {
    return undefined;
  }
  if (!isBackward && isClear(to.x)) {
    return to.x;
  }
  const middleX = (from.x + to.x) / 2;
  // A backward edge to a neighboring card may pass between the two.
  return findNearestLaneX(
    obstacles,
    middleX,
    isBackward ? COLUMN_GAP : 2 * LANE_MARGIN,
  );
}
