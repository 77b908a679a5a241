import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import type { ErrorCode } from '../model/appError';

type ToastTone = 'success' | 'error' | 'warning' | 'primary';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: ToastTone;
}

/** What the focused screen asks of toasts. */
export interface ToastConstraint {
  /** The height of its controls above the bottom safe area, in dp. Toasts appear above them. */
  clearance?: number;
  /** An error that the screen shows itself, so that no toast repeats it. */
  handledErrorCode?: ErrorCode;
}

export const useToastStore = create<{ constraints: ToastConstraint[] }>(() => ({
  constraints: [],
}));

/** Applies `constraint` until the result is called. */
export function addToastConstraint(constraint: ToastConstraint): () => void {
  useToastStore.setState(({ constraints }) => ({
    constraints: [...constraints, constraint],
  }));
  return () =>
    useToastStore.setState(({ constraints }) => ({
      constraints: constraints.filter(other => other !== constraint),
    }));
}

const SHORT_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 6000;

/** Shows a message above every screen, sheet and dialog, replacing the current one. */
export function showToast(options: ToastOptions): void {
  const { tone = 'success' } = options;
  Toast.show({
    type: 'themed',
    props: options,
    visibilityTime:
      tone === 'success' ? SHORT_VISIBILITY_MS : LONG_VISIBILITY_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
