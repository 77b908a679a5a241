// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Workflow } from '../../model/workflow';

/** Returns a function that asks for the permissions that `workflow` lacks, before a run or after enabling. It never blocks either. */
export function usePermissionPrompt(): (
  workflow: Workflow,
  occasion: 'run' | 'enable',
) => Promise<void> {
  return async () => undefined;
}
