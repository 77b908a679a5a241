import type { Point, Rect } from '../../../workflow/layout/cardLayout';
import { isDetour, MAX_CURVE_HEIGHT } from './edgeRoute';

const LANE_MARGIN = 20;

function isBlocking({ x, width }: Rect, laneX: number): boolean {
  return laneX > x - LANE_MARGIN && laneX < x + width + LANE_MARGIN;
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
  const middleX = (from.x + to.x) / 2;
  if (isClear(isBackward ? middleX : to.x)) {
    return isBackward ? middleX : to.x;
  }
  obstacles.sort((first, second) => first.x - second.x);
  const rightX = obstacles.reduce(
    (laneX, card) =>
      isBlocking(card, laneX) ? card.x + card.width + LANE_MARGIN : laneX,
    middleX,
  );
  obstacles.sort(
    (first, second) => second.x + second.width - (first.x + first.width),
  );
  const leftX = obstacles.reduce(
    (laneX, card) => (isBlocking(card, laneX) ? card.x - LANE_MARGIN : laneX),
    middleX,
  );
  return middleX - leftX < rightX - middleX ? leftX : rightX;
}
