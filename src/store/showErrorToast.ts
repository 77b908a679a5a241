import { getErrorMessage } from '../nodes/getErrorMessage';
import { showToast } from './toasts';

/** Shows the user-facing message of any thrown value; fits `promise.catch`. */
export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: getErrorMessage(error) });
}
