import { useRef } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { showErrorToast } from '../../store/showErrorToast';

/**
 * Returns a function that runs an action which ends by leaving the screen, and shows its error.
 * A call is ignored while an action is pending or the screen is unfocused, so a double tap acts once.
 */
export function useExclusiveAction(): (
  action: () => Promise<void>,
) => Promise<void> {
  const navigation = useAppNavigation();
  const isPendingRef = useRef(false);

  return async action => {
    if (isPendingRef.current || !navigation.isFocused()) {
      return;
    }
    isPendingRef.current = true;
    await action().catch(showErrorToast);
    isPendingRef.current = false;
  };
}
