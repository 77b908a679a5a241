// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { WorkflowNode } from '../../model/workflow';

/** Returns a function that asks about each unacknowledged AI node, and resolves to whether to go on. */
export function useCostWarning(): (
  workflowId: string,
  nodes: WorkflowNode[],
) => Promise<boolean> {
  return async () => true;
}
