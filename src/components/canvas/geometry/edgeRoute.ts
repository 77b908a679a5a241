import {
  CARD_WIDTH,
  type Point,
  type Rect,
} from '../../../workflow/layout/cardLayout';

/** A straight line, or a cubic Bézier curve when it has `controls`. */
export interface Segment {
  from: Point;
  to: Point;
  controls?: [Point, Point];
}

/** Android draws each curve into a bitmap, so an edge of any length has only small ones. */
export const MAX_CURVE_WIDTH = 240;
export const MAX_CURVE_HEIGHT = 100;
const MIN_CURVE_HEIGHT = 16;
const DETOUR_MARGIN = 28;
const CORNER_RADIUS = 28;
const SAMPLE_COUNT = 12;

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

function interpolatePoint(from: Point, to: Point, progress: number): Point {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
  };
}

/** Returns an S-shaped curve that leaves `from` and enters `to` downward. */
export function createCurve(from: Point, to: Point): Segment {
  'worklet';
  const reach = Math.min(Math.abs(to.y - from.y) * 0.75, MAX_CURVE_HEIGHT);
  return {
    from,
    to,
    controls: [
      { x: from.x, y: from.y + reach },
      { x: to.x, y: to.y - reach },
    ],
  };
}

/** Joins `from`, `corners` and `to`, which form right angles, with rounded corners. */
function createRoundedRoute(
  from: Point,
  corners: Point[],
  to: Point,
): Segment[] {
  'worklet';
  const segments: Segment[] = [];
  let position = from;
  for (let index = 0; index < corners.length; index++) {
    const corner = corners[index] as Point;
    const previous = corners[index - 1] ?? from;
    const next = corners[index + 1] ?? to;
    const entryLength = Math.max(getDistance(previous, corner), 1);
    const exitLength = Math.max(getDistance(corner, next), 1);
    const radius = Math.min(CORNER_RADIUS, entryLength / 2, exitLength / 2);
    const start = interpolatePoint(corner, previous, radius / entryLength);
    const end = interpolatePoint(corner, next, radius / exitLength);
    segments.push(
      { from: position, to: start },
      {
        from: start,
        to: end,
        controls: [
          interpolatePoint(start, corner, 0.55),
          interpolatePoint(end, corner, 0.55),
        ],
      },
    );
    position = end;
  }
  segments.push({ from: position, to });
  return segments;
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
    return [{ from, to }];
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
  return [{ from, to: curveStart }, createCurve(curveStart, to)];
}

/** Formats `segments` as SVG path data, with each point scaled and then translated. */
export function formatRoute(
  segments: Segment[],
  transform: Point & { scale: number },
): string {
  'worklet';
  const formatPoint = ({ x, y }: Point): string =>
    `${x * transform.scale + transform.x} ${y * transform.scale + transform.y}`;
  return segments
    .map(({ from, to, controls }) =>
      controls
        ? `M${formatPoint(from)}C${formatPoint(controls[0])} ${formatPoint(controls[1])} ${formatPoint(to)}`
        : `M${formatPoint(from)}L${formatPoint(to)}`,
    )
    .join('');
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

function getDistanceToLine(point: Point, from: Point, to: Point): number {
  const projection =
    ((point.x - from.x) * (to.x - from.x) +
      (point.y - from.y) * (to.y - from.y)) /
    (getDistance(from, to) ** 2 || 1);
  const progress = Math.min(Math.max(projection, 0), 1);
  return getDistance(point, interpolatePoint(from, to, progress));
}

function getSegmentPoint(segment: Segment, progress: number): Point {
  let points = [segment.from, ...(segment.controls ?? []), segment.to];
  while (points.length > 1) {
    const outerPoints = points;
    points = outerPoints
      .slice(1)
      .map((point, index) =>
        interpolatePoint(outerPoints[index] as Point, point, progress),
      );
  }
  return points[0] as Point;
}

export function getDistanceToRoute(point: Point, segments: Segment[]): number {
  let distance = Infinity;
  for (const segment of segments) {
    const sampleCount = segment.controls ? SAMPLE_COUNT : 1;
    let start = segment.from;
    for (let index = 1; index <= sampleCount; index++) {
      const end = getSegmentPoint(segment, index / sampleCount);
      distance = Math.min(distance, getDistanceToLine(point, start, end));
      start = end;
    }
  }
  return distance;
}
