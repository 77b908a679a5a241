import {
  CARD_WIDTH,
  type Point,
  type Rect,
  type Size,
} from '../../../workflow/layout/cardLayout';
import type { ViewportTransform } from './viewportTransform';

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
const SAMPLE_COUNT = 12;
/** Keeps the frame of a moving route unchanged for most moves. */
const FRAME_STEP = 64;
/** Covers half of a stroke at the largest scale. */
const FRAME_MARGIN = 4;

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
    kind: 'curve',
    from,
    to,
    controls: [
      { x: from.x, y: from.y + reach },
      { x: to.x, y: to.y - reach },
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

/** Formats `segments` as SVG path data, with each point scaled and then translated. */
export function formatRoute(
  segments: Segment[],
  transform: ViewportTransform,
): string {
  'worklet';
  const formatPoint = ({ x, y }: Point): string =>
    `${x * transform.scale + transform.x} ${y * transform.scale + transform.y}`;
  const formatSegment = (segment: Segment): string => {
    if (segment.kind === 'line') {
      return 'L';
    }
    if (segment.kind === 'curve') {
      return `C${segment.controls.map(formatPoint).join(' ')} `;
    }
    const { from, to, corner, radius } = segment;
    const formatArcEnd = (end: Point): string =>
      formatPoint(
        interpolatePoint(corner, end, radius / (getDistance(corner, end) || 1)),
      );
    return `L${formatArcEnd(from)}Q${formatPoint(corner)} ${formatArcEnd(to)}L`;
  };
  return segments
    .map(
      segment =>
        `M${formatPoint(segment.from)}${formatSegment(segment)}${formatPoint(segment.to)}`,
    )
    .join('');
}

/** Returns a screen rect that covers the part of `segments` inside a viewport of `size`. */
export function getRouteFrame(
  segments: Segment[],
  transform: ViewportTransform,
  size: Size,
): Rect {
  'worklet';
  const points = segments.flatMap(segment => [
    segment.from,
    segment.to,
    ...(segment.kind === 'curve' ? segment.controls : []),
  ]);
  const getRange = (axis: keyof Point, length: number): [number, number] => {
    const values = points.map(
      point => point[axis] * transform.scale + transform[axis],
    );
    const clamp = (stepCount: number): number =>
      Math.min(Math.max(stepCount * FRAME_STEP, 0), length);
    return [
      clamp(Math.floor((Math.min(...values) - FRAME_MARGIN) / FRAME_STEP)),
      clamp(Math.ceil((Math.max(...values) + FRAME_MARGIN) / FRAME_STEP)),
    ];
  };
  const [left, right] = getRange('x', size.width);
  const [top, bottom] = getRange('y', size.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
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

/** Evaluates the Bézier curve through `points` by repeated interpolation. */
function getCurvePoint(points: Point[], progress: number): Point {
  const innerPoints = points
    .slice(1)
    .map((point, index) =>
      interpolatePoint(points[index] as Point, point, progress),
    );
  return innerPoints.length > 0
    ? getCurvePoint(innerPoints, progress)
    : (points[0] as Point);
}

/** Approximates `segment` with a polyline. */
function listSegmentPoints(segment: Segment): Point[] {
  const { from, to } = segment;
  switch (segment.kind) {
    case 'line':
      return [from, to];
    case 'elbow':
      return [from, segment.corner, to];
    case 'curve':
      return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
        getCurvePoint([from, ...segment.controls, to], index / SAMPLE_COUNT),
      );
  }
}

export function getDistanceToRoute(point: Point, segments: Segment[]): number {
  const points = segments.flatMap(listSegmentPoints);
  return Math.min(
    ...points
      .slice(1)
      .map((end, index) =>
        getDistanceToLine(point, points[index] as Point, end),
      ),
  );
}
