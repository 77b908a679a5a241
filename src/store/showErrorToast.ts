import { toAppError } from '../model/appError';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { showToast, useToastStore } from './toasts';

/** Shows the user-facing message of any thrown value, unless the focused screen does; fits `promise.catch`. */
export function showErrorToast(error: unknown): void {
  const { code } = toAppError(error);
  const isHandled = useToastStore
    .getState()
    .constraints.some(({ handledErrorCode }) => handledErrorCode === code);
  if (!isHandled) {
    showToast({ tone: 'error', message: getErrorMessage(error) });
  }
}
