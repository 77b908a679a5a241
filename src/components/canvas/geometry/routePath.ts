import type { Point, Rect, Size } from '../../../workflow/layout/cardLayout';
import { getDistance, interpolatePoint, type Segment } from './edgeRoute';
import type { ViewportTransform } from './viewportTransform';

/** Keeps the frame of a moving route unchanged for most moves. */
const FRAME_STEP = 64;
/** Covers half of a stroke at the largest scale. */
const FRAME_MARGIN = 4;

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
