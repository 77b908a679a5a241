// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Workflow } from '../../model/workflow';

/** Returns a function that switches a saved workflow on or off, with every prompt and refusal that this involves. */
export function useWorkflowSwitch(): (
  workflow: Workflow,
  isEnabled: boolean,
) => Promise<void> {
  return async () => undefined;
}
