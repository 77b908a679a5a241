import type { JsonObject } from '../../src/model/json';
import {
  createBlankWorkflow,
  type Edge,
  type Port,
  type Workflow,
  type WorkflowNode,
} from '../../src/model/workflow';

/** The label doubles as the id, so edges can name nodes by label. */
export function createNode(
  type: string,
  label: string,
  config: JsonObject = {},
): WorkflowNode {
  return { id: label, type, label, x: 0, y: 0, config };
}

export function createEdge(
  fromNodeId: string,
  toNodeId: string,
  fromPort: Port = 'out',
): Edge {
  return {
    id: `${fromNodeId}/${fromPort}/${toNodeId}`,
    fromNodeId,
    fromPort,
    toNodeId,
  };
}

/** Stacks the nodes top to bottom. Without `edges`, connects them in a chain. */
export function createWorkflow(
  nodes: WorkflowNode[],
  overrides: Partial<Workflow> = {},
): Workflow {
  return {
    ...createBlankWorkflow('Test workflow', 0),
    nodes: nodes.map((node, index) =>
      node.x === 0 && node.y === 0 ? { ...node, y: index * 120 } : node,
    ),
    edges: nodes
      .slice(1)
      .map((node, index) => createEdge(nodes[index]!.id, node.id)),
    ...overrides,
  };
}

/** A manual trigger labelled `T`, followed by a chain of `nodes`. */
export function createManualWorkflow(...nodes: WorkflowNode[]): Workflow {
  return createWorkflow([createNode('trigger.manual', 'T'), ...nodes]);
}
