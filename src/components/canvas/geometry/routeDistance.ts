import type { Point } from '../../../workflow/layout/cardLayout';
import { getDistance, interpolatePoint, type Segment } from './edgeRoute';

const SAMPLE_COUNT = 12;

function getDistanceToLine(point: Point, from: Point, to: Point): number {
  const projection =
    ((point.x - from.x) * (to.x - from.x) +
      (point.y - from.y) * (to.y - from.y)) /
    (getDistance(from, to) ** 2 || 1);
  const progress = Math.min(Math.max(projection, 0), 1);
  return getDistance(point, interpolatePoint(from, to, progress));
}

/** Evaluates a cubic Bézier curve. */
function getCurvePoint(
  { from, controls: [first, second], to }: Extract<Segment, { kind: 'curve' }>,
  progress: number,
): Point {
  const rest = 1 - progress;
  const getCoordinate = (axis: keyof Point): number =>
    rest ** 3 * from[axis] +
    3 * rest ** 2 * progress * first[axis] +
    3 * rest * progress ** 2 * second[axis] +
    progress ** 3 * to[axis];
  return { x: getCoordinate('x'), y: getCoordinate('y') };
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
        getCurvePoint(segment, index / SAMPLE_COUNT),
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
