// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { ReactNode } from 'react';
import type { FieldProps } from '../fields/fieldProps';

export function WebhookPathField(_props: FieldProps): ReactNode {
  return null;
}
