import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { addToastConstraint, type ToastConstraint } from '../store/toasts';

/** Applies the constraint while the enclosing screen is focused. */
export function useToastConstraint({
  clearance,
  handledErrorCode,
}: ToastConstraint): void {
  useFocusEffect(
    useCallback(
      () => addToastConstraint({ clearance, handledErrorCode }),
      [clearance, handledErrorCode],
    ),
  );
}
