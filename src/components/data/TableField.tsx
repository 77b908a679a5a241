// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { ReactNode } from 'react';
import type { FieldProps } from '../fields/fieldProps';

export function TableField(_props: FieldProps): ReactNode {
  return null;
}
