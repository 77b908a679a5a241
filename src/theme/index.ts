export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
export type { Theme, ThemeColors, Tone } from './themes';
export { applyOpacity, getTint } from './tint';
export * from './tokens';
