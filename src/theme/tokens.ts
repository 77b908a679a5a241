import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  control: 10,
  card: 12,
  floating: 16,
  sheet: 20,
  pill: 999,
} as const;

/** Minimum width and height of a touch target, in dp. */
export const TOUCH_TARGET_SIZE = 48;
/** The tallest that a tab bar, action bar, sheet footer or toolbar gets above the bottom safe area, in dp. */
export const BOTTOM_BAR_HEIGHT = 78;
export const DISABLED_OPACITY = 0.4;

export const PRESSED_OPACITY = 0.6;
export const MOTION_DURATION_MS = 220;

/** Base names of the files in assets/fonts. Setting `fontWeight` makes Android fall back to the system font. */
const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  caps: 'SpaceGrotesk_700Bold',
  // The file omits the `calt` ligatures, which would draw `!=` in users' data as
  // one glyph. React Native ignores the `no-contextual` font variant.
  mono: 'JetBrainsMono_500Medium',
} as const;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  caps: {
    fontFamily: fonts.caps,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  mono: {
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 18,
  },
  monoSmall: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
