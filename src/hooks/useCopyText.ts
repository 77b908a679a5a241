import { t } from '../i18n';
import { showToast } from '../store/toasts';
import { useServices } from './useServices';

/** Returns a function that writes to the clipboard and confirms it. */
export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices().platform;
  return text => {
    clipboard.setText(text);
    showToast({ message: t('common.copied') });
  };
}
