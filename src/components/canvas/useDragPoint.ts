import {
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '../../workflow/layout/cardLayout';
import {
  getAutoScrollSpeed,
  toCanvasPoint,
} from './geometry/viewportTransform';
import type { Drag } from './useCanvasGesture';
import { getTransform, type Viewport } from './viewport';

export interface DragProps {
  drag: Drag;
  pointer: SharedValue<Point>;
  viewport: Viewport;
  size: Size;
  /** The part of the viewport that no toolbar covers. */
  visibleSize: Size;
}

/** Keeps a stalled frame from making the canvas jump. */
const MAX_FRAME_MS = 50;

/** Returns the canvas point under the finger, and scrolls while the finger is near a border. */
export function useDragPoint({
  pointer,
  viewport,
  visibleSize: { width, height },
}: DragProps): DerivedValue<Point> {
  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const { x, y } = pointer.get();
    viewport.x.set(viewport.x.get() + getAutoScrollSpeed(x, width) * frameMs);
    viewport.y.set(viewport.y.get() + getAutoScrollSpeed(y, height) * frameMs);
  }, false);
  useAnimatedReaction(
    () => {
      const { x, y } = pointer.get();
      return (
        getAutoScrollSpeed(x, width) !== 0 ||
        getAutoScrollSpeed(y, height) !== 0
      );
    },
    (isNearBorder, wasNearBorder) => {
      if (isNearBorder !== wasNearBorder) {
        scheduleOnRN(setActive, isNearBorder);
      }
    },
  );
  return useDerivedValue(() =>
    toCanvasPoint(pointer.get(), getTransform(viewport)),
  );
}
