// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Workflow } from '../../model/workflow';

/** Returns a function that validates `workflow`, asks what is needed, starts the run and opens it. */
export function useRunLauncher(): (
  workflow: Workflow,
  origin: 'test' | 'manual',
) => Promise<void> {
  return async () => undefined;
}
