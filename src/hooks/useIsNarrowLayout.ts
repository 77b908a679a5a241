import { useWindowDimensions } from 'react-native';

/** In dp at a font scale of 1. */
const MIN_REGULAR_WIDTH = 300;

/** Returns whether the window is too narrow, for the font scale, to fit text beside a chip or badge. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
