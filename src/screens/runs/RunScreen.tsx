// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { ReactNode } from 'react';

export function RunScreen(): ReactNode {
  return null;
}
