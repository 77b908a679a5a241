import type { Point, Rect, Size } from '../../../workflow/layout/cardLayout';

/** Maps the canvas to the screen: `screen = canvas * scale + { x, y }`. */
export interface ViewportTransform extends Point {
  scale: number;
}

const MIN_SCALE = 0.25;
const MAX_SCALE = 2;
/** Below this scale, the text of a card is hard to read. */
export const READABLE_SCALE = 0.6;

const PADDING_X = 8;
const PADDING_TOP = 32;
/** Leaves room for the ports' labels and add buttons. */
const PADDING_BOTTOM = 56;
const AUTO_SCROLL_MARGIN = 40;
/** In dp per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.7;

export function toCanvasPoint(
  point: Point,
  { x, y, scale }: ViewportTransform,
): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

/** Multiplies the scale by `factor`, within its limits, keeping the screen point `focus` fixed. */
export function zoomAroundPoint(
  transform: ViewportTransform,
  focus: Point,
  factor: number,
): ViewportTransform {
  'worklet';
  const scale = Math.min(
    Math.max(transform.scale * factor, MIN_SCALE),
    MAX_SCALE,
  );
  const { x, y } = toCanvasPoint(focus, transform);
  return { x: focus.x - x * scale, y: focus.y - y * scale, scale };
}

/** Returns how fast the canvas moves along an axis of `length` while a drag is at `position`. */
export function getAutoScrollSpeed(position: number, length: number): number {
  'worklet';
  const getDepth = (distance: number): number =>
    Math.min(Math.max(1 - distance / AUTO_SCROLL_MARGIN, 0), 1);
  return (
    (getDepth(position) - getDepth(length - position)) * MAX_AUTO_SCROLL_SPEED
  );
}

export function getBounds(rects: Rect[]): Rect {
  const x = Math.min(...rects.map(rect => rect.x));
  const y = Math.min(...rects.map(rect => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map(rect => rect.x + rect.width)) - x,
    height: Math.max(...rects.map(rect => rect.y + rect.height)) - y,
  };
}

export function isIntersecting(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function toCanvasRect(rect: Rect, transform: ViewportTransform): Rect {
  return {
    ...toCanvasPoint(rect, transform),
    width: rect.width / transform.scale,
    height: rect.height / transform.scale,
  };
}

export function getVisibleRect(transform: ViewportTransform, size: Size): Rect {
  return toCanvasRect({ x: 0, y: 0, ...size }, transform);
}

export function centerRect(
  rect: Rect,
  size: Size,
  scale: number,
): ViewportTransform {
  return {
    x: size.width / 2 - (rect.x + rect.width / 2) * scale,
    y: size.height / 2 - (rect.y + rect.height / 2) * scale,
    scale,
  };
}

/** Shows `rect` from the top of the viewport, as large as fits and at most at full size. */
export function fitRect(rect: Rect, size: Size): ViewportTransform {
  const fittingScale = Math.min(
    (size.width - 2 * PADDING_X) / rect.width,
    (size.height - PADDING_TOP) / (rect.height + PADDING_BOTTOM),
    1,
  );
  const scale = Math.max(fittingScale, MIN_SCALE);
  return { ...centerRect(rect, size, scale), y: PADDING_TOP - rect.y * scale };
}

/** Applies the smallest pan that shows `rect`, and aligns its top left corner if it does not fit. */
export function revealRect(
  rect: Rect,
  size: Size,
  { x, y, scale }: ViewportTransform,
): ViewportTransform {
  const maxX = size.width - PADDING_X - (rect.x + rect.width) * scale;
  const maxY = size.height - (rect.y + rect.height + PADDING_BOTTOM) * scale;
  return {
    x: Math.max(Math.min(x, maxX), PADDING_X - rect.x * scale),
    y: Math.max(Math.min(y, maxY), PADDING_TOP - rect.y * scale),
    scale,
  };
}
