export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
export type { Tone } from './themes';
export { applyOpacity, getTint } from './tint';
export * from './tokens';
