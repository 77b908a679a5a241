import { findReachableNodeIds } from '../../model/graph';
import type { JsonObject } from '../../model/json';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import type { SummaryContext, TriggerDefinition } from '../../nodes/definition';
import { getConfig, getDefinition, isTriggerNode } from '../../nodes/registry';

interface WorkflowTrigger {
  node: WorkflowNode;
  trigger: TriggerDefinition<JsonObject>;
}

/** `workflow` must have passed `getRunRefusal`. */
export function getTrigger(workflow: Workflow): WorkflowTrigger {
  const node = workflow.nodes.find(isTriggerNode);
  const trigger = node && getDefinition(node.type).trigger;
  if (!node || !trigger) {
    throw new Error(`Workflow "${workflow.id}" has no trigger node`);
  }
  return { node, trigger };
}

export function createSamplePayload(
  workflow: Workflow,
  context: SummaryContext,
): JsonObject {
  const { node, trigger } = getTrigger(workflow);
  return trigger.createSamplePayload(getConfig(node), context);
}

export function canSkipDelays(
  workflow: Workflow,
  origin: 'test' | 'manual',
): boolean {
  const reachableIds = findReachableNodeIds(workflow.edges, [
    getTrigger(workflow).node.id,
  ]);
  return (
    origin === 'test' &&
    workflow.nodes.some(
      ({ id, type }) => reachableIds.has(id) && getDefinition(type).canSuspend,
    )
  );
}
