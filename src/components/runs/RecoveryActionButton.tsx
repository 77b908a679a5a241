// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { ReactNode } from 'react';
import type { RecoveryAction } from '../../model/appError';

export function RecoveryActionButton(_props: {
  action: RecoveryAction;
}): ReactNode {
  return null;
}
