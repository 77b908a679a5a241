import { findReachableNodeIds, groupEdges } from '../model/graph';
import type { JsonObject } from '../model/json';
import { memoizeByIdentity } from '../model/memoize';
import { normalizeText } from '../model/text';
import type { Port, Workflow, WorkflowNode } from '../model/workflow';
import type { NodeDefinition } from '../nodes/definition';
import {
  getConfig,
  getDefinition,
  getVariantId,
  isTriggerNode,
} from '../nodes/registry';

export interface PlannedEdge {
  port: Port;
  targetIndex: number;
}

/** A node with everything that its step needs, looked up once per workflow. */
export interface PlannedNode {
  node: WorkflowNode;
  definition: NodeDefinition;
  config: JsonObject;
  variantId: string;
  /** The key under which tokens find the node's output. */
  outputKey: string;
  /** In creation order. */
  outgoingEdges: PlannedEdge[];
  /** Counts edges from reachable nodes only. */
  incomingEdgeCount: number;
}

/** The trigger, then the other reachable nodes breadth-first, then the rest. */
export type ExecutionPlan = readonly PlannedNode[];

export function planNode(
  node: WorkflowNode,
  outgoingEdges: PlannedEdge[] = [],
  incomingEdgeCount: number = 0,
): PlannedNode {
  return {
    node,
    definition: getDefinition(node.type),
    config: getConfig(node),
    variantId: getVariantId(node),
    outputKey: normalizeText(node.label),
    outgoingEdges,
    incomingEdgeCount,
  };
}

/** Plans a workflow that has one trigger and no cycle. */
export const getExecutionPlan = memoizeByIdentity(
  ({ nodes, edges }: Workflow): ExecutionPlan => {
    const reachableIds = findReachableNodeIds(
      edges,
      nodes.filter(isTriggerNode).map(({ id }) => id),
    );
    const orderedIds = [
      ...new Set([...reachableIds, ...nodes.map(({ id }) => id)]),
    ];
    const indexesById = new Map(orderedIds.map((id, index) => [id, index]));
    const getIndex = (nodeId: string): number =>
      indexesById.get(nodeId) as number;
    const reachableEdges = edges.filter(({ fromNodeId }) =>
      reachableIds.has(fromNodeId),
    );
    const outgoingEdges = groupEdges(reachableEdges, 'fromNodeId');
    const incomingEdges = groupEdges(reachableEdges, 'toNodeId');

    return [...nodes]
      .sort((first, second) => getIndex(first.id) - getIndex(second.id))
      .map(node =>
        planNode(
          node,
          outgoingEdges.get(node.id)?.map(edge => ({
            port: edge.fromPort,
            targetIndex: getIndex(edge.toNodeId),
          })),
          incomingEdges.get(node.id)?.length,
        ),
      );
  },
);

/** Lists the nodes whose every path from the trigger passes `out` of `nodeIndex`. */
export function findWrappedIndexes(
  plan: ExecutionPlan,
  nodeIndex: number,
): number[] {
  const bypassingIndexes = new Set([0]);
  for (const index of bypassingIndexes) {
    for (const { port, targetIndex } of plan[index]?.outgoingEdges ?? []) {
      if (index !== nodeIndex || port !== 'out') {
        bypassingIndexes.add(targetIndex);
      }
    }
  }
  return plan.flatMap(({ incomingEdgeCount }, index) =>
    incomingEdgeCount > 0 && !bypassingIndexes.has(index) ? [index] : [],
  );
}
