import {
  CARD_WIDTH,
  type Point,
  type Rect,
} from '../../../workflow/layout/cardLayout';

/** A line, a cubic Bézier curve, or two lines that meet in a rounded right angle. */
export type Segment = { from: Point; to: Point } & (
  | { kind: 'line' }
  | { kind: 'curve'; controls: [Point, Point] }
  | { kind: 'elbow'; corner: Point; radius: number }
);

/** Android draws each curve into a bitmap, so an edge of any length has only small ones. */
export const MAX_CURVE_WIDTH = 240;
export const MAX_CURVE_HEIGHT = 100;
const MIN_CURVE_HEIGHT = 16;
const DETOUR_MARGIN = 28;
const CORNER_RADIUS = 20;

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function interpolatePoint(
  from: Point,
  to: Point,
  progress: number,
): Point {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
  };
}

/** Returns an S-shaped curve that leaves `from` and enters `to` downward. */
export function createCurve(from: Point, to: Point): Segment {
  'worklet';
  const controlOffset = Math.min(
    Math.abs(to.y - from.y) * 0.75,
    MAX_CURVE_HEIGHT,
  );
  return {
    kind: 'curve',
    from,
    to,
    controls: [
      { x: from.x, y: from.y + controlOffset },
      { x: to.x, y: to.y - controlOffset },
    ],
  };
}

/** Joins `from` and `to` through `corners`, with one elbow for each. */
function createRoundedRoute(
  from: Point,
  corners: Point[],
  to: Point,
): Segment[] {
  'worklet';
  return corners.map((corner, index) => {
    const previous = corners[index - 1];
    const next = corners[index + 1];
    const start = previous ? interpolatePoint(previous, corner, 0.5) : from;
    const end = next ? interpolatePoint(corner, next, 0.5) : to;
    const radius = Math.min(
      CORNER_RADIUS,
      getDistance(start, corner),
      getDistance(corner, end),
    );
    return { kind: 'elbow', from: start, to: end, corner, radius };
  });
}

/** Tells whether `to` is too high for the edge to simply flow down to it. */
export function isDetour(from: Point, to: Point): boolean {
  'worklet';
  return to.y - from.y < MIN_CURVE_HEIGHT;
}

function createLaneRoute(from: Point, to: Point, laneX: number): Segment[] {
  'worklet';
  const exitY = from.y + DETOUR_MARGIN;
  const entryY = to.y - DETOUR_MARGIN;
  const corners = [
    { x: from.x, y: exitY },
    { x: laneX, y: exitY },
  ];
  if (laneX !== to.x || entryY < exitY) {
    corners.push({ x: laneX, y: entryY }, { x: to.x, y: entryY });
  }
  return createRoundedRoute(from, corners, to);
}

/**
 * Routes an edge from an output port to an input port. Its lines are horizontal or vertical.
 * @param laneX The x at which it passes other cards, from `findLaneX`.
 */
export function getEdgeRoute(
  from: Point,
  to: Point,
  laneX?: number,
): Segment[] {
  'worklet';
  const width = Math.abs(to.x - from.x);
  const height = to.y - from.y;
  if (laneX !== undefined) {
    return createLaneRoute(from, to, laneX);
  }
  if (isDetour(from, to)) {
    const outerX = Math.max(from.x, to.x) + CARD_WIDTH / 2 + DETOUR_MARGIN;
    return createLaneRoute(
      from,
      to,
      width > CARD_WIDTH ? (from.x + to.x) / 2 : outerX,
    );
  }
  if (width < 1) {
    return [{ kind: 'line', from, to }];
  }
  if (width > MAX_CURVE_WIDTH) {
    const laneY = to.y - Math.min(height / 2, DETOUR_MARGIN);
    const corners = [
      { x: from.x, y: laneY },
      { x: to.x, y: laneY },
    ];
    return createRoundedRoute(from, corners, to);
  }
  if (height <= MAX_CURVE_HEIGHT) {
    return [createCurve(from, to)];
  }
  const curveStart = { x: from.x, y: to.y - MAX_CURVE_HEIGHT };
  return [{ kind: 'line', from, to: curveStart }, createCurve(curveStart, to)];
}

/** A segment of `getEdgeRoute` stays within the box of its ends. */
export function getSegmentBounds({ from, to }: Segment, margin: number): Rect {
  return {
    x: Math.min(from.x, to.x) - margin,
    y: Math.min(from.y, to.y) - margin,
    width: Math.abs(to.x - from.x) + 2 * margin,
    height: Math.abs(to.y - from.y) + 2 * margin,
  };
}
