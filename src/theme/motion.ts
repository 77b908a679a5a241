import { Easing } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from './tokens';

/** The timing of an element that slides to a new position. */
export const SLIDE_TIMING = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
