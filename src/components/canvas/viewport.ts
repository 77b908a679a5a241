import { useMemo } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme';
import type { ViewportTransform } from './geometry/viewportTransform';

/** A `ViewportTransform` that changes without a React render. */
export type Viewport = Record<keyof ViewportTransform, SharedValue<number>>;

export function useViewport(initialTransform: ViewportTransform): Viewport {
  const x = useSharedValue(initialTransform.x);
  const y = useSharedValue(initialTransform.y);
  const scale = useSharedValue(initialTransform.scale);
  return useMemo(() => ({ x, y, scale }), [x, y, scale]);
}

export function getTransform({ x, y, scale }: Viewport): ViewportTransform {
  'worklet';
  return { x: x.get(), y: y.get(), scale: scale.get() };
}

/** Also stops a running animation. */
export function setTransform(
  viewport: Viewport,
  { x, y, scale }: ViewportTransform,
): void {
  'worklet';
  viewport.x.set(x);
  viewport.y.set(y);
  viewport.scale.set(scale);
}

export function animateTransform(
  viewport: Viewport,
  transform: ViewportTransform,
): void {
  for (const key of ['x', 'y', 'scale'] as const) {
    viewport[key].set(
      withTiming(transform[key], { duration: MOTION_DURATION_MS }),
    );
  }
}
