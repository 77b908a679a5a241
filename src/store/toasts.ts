import Toast from 'react-native-toast-message';

type ToastTone = 'success' | 'error' | 'warning' | 'primary';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: ToastTone;
  action?: { label: string; onPress: () => void };
}

const SHORT_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 6000;

/** Shows a message above every screen, sheet and dialog, replacing the current one. */
export function showToast(options: ToastOptions): void {
  const { tone = 'success', action } = options;
  Toast.show({
    type: 'themed',
    props: options,
    visibilityTime:
      tone === 'success' && !action ? SHORT_VISIBILITY_MS : LONG_VISIBILITY_MS,
  });
}
