/** A semantic color: the accent, a status or a node category. */
export type Tone =
  | 'primary'
  | 'muted'
  | 'success'
  | 'warning'
  | 'error'
  | 'trigger'
  | 'ai'
  | 'web'
  | 'logic'
  | 'data'
  | 'device';

/** Every `Tone` is a key, so `colors[tone]` resolves one. */
export interface ThemeColors extends Record<Tone, string> {
  background: string;
  bar: string;
  surface: string;
  input: string;
  border: string;
  text: string;
  /** Foreground on a solid fill of any tone. */
  onPrimary: string;
  edge: string;
  gridDot: string;
  /** Overlay on a control while it is pressed. */
  pressed: string;
  backdrop: string;
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; primary: string };
}

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#1A1B1E',
    bar: '#131417',
    surface: '#24262A',
    input: '#1A1B1E',
    border: '#36393F',
    text: '#E4E6EA',
    muted: '#9DA5B0',
    primary: '#62A8E5',
    onPrimary: '#10151B',
    edge: '#6B7482',
    gridDot: '#34373D',
    pressed: '#E4E6EA1A',
    backdrop: '#00000099',
    success: '#73C991',
    warning: '#E5C36B',
    error: '#F78A80',
    trigger: '#E5B567',
    ai: '#D197D9',
    web: '#5CC4F5',
    logic: '#A3AEF7',
    data: '#4EC9B0',
    device: '#E8A283',
  },
  shadows: {
    card: '0 2px 6px rgba(0, 0, 0, 0.24)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.45)',
    primary: '0 4px 16px rgba(98, 168, 229, 0.3)',
  },
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F7F9FF',
    bar: '#FFFFFF',
    surface: '#FFFFFF',
    input: '#F1F4FA',
    border: '#D9DDE8',
    text: '#181C21',
    muted: '#566070',
    primary: '#0051AE',
    onPrimary: '#FFFFFF',
    edge: '#8690A1',
    gridDot: '#D3D9E6',
    pressed: '#181C2114',
    backdrop: '#10151B80',
    success: '#1A6E40',
    warning: '#7A5C00',
    error: '#BA1A1A',
    trigger: '#8A5700',
    ai: '#8A3799',
    web: '#00679A',
    logic: '#4650C4',
    data: '#006F61',
    device: '#A2461C',
  },
  shadows: {
    card: '0 2px 6px rgba(24, 28, 33, 0.1)',
    floating: '0 6px 20px rgba(24, 28, 33, 0.16)',
    primary: '0 4px 16px rgba(0, 81, 174, 0.3)',
  },
};
