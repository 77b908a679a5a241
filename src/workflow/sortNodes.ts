import { sortTopologically } from '../model/graph';
import type { Workflow, WorkflowNode } from '../model/workflow';
import { isTriggerNode } from '../nodes/registry';

/** Returns the nodes in topological order, starting from the trigger. */
export function sortNodes({ nodes, edges }: Workflow): WorkflowNode[] {
  const nodesById = new Map(
    [...nodes.filter(isTriggerNode), ...nodes].map(node => [node.id, node]),
  );
  return sortTopologically([...nodesById.keys()], edges).flatMap(
    nodeId => nodesById.get(nodeId) ?? [],
  );
}
