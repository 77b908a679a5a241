import { AppError } from '../../model/appError';
import { createId } from '../../model/id';
import type { JsonObject } from '../../model/json';
import { MAX_NODE_COUNT } from '../../model/limits';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import { getDefinition, getVariant } from '../../nodes/registry';
import {
  centerCard,
  getCardCenter,
  getCardLayout,
  type Point,
} from '../layout/cardLayout';
import { placeCard } from '../layout/placement';
import { createUniqueName, getVariableName } from '../names';

export function getNode({ nodes }: Workflow, nodeId: string): WorkflowNode {
  const node = nodes.find(({ id }) => id === nodeId);
  if (!node) {
    throw new Error(`The workflow has no node with nodeId "${nodeId}"`);
  }
  return node;
}

export function replaceNode(workflow: Workflow, node: WorkflowNode): Workflow {
  return {
    ...workflow,
    nodes: workflow.nodes.map(other => (other.id === node.id ? node : other)),
  };
}

/** Keeps the card's center, since `config` can change its width. */
export function replaceConfig(
  node: WorkflowNode,
  config: JsonObject,
): WorkflowNode {
  const changedNode = { ...node, config };
  const widthChange =
    getCardLayout(changedNode).width - getCardLayout(node).width;
  return { ...changedNode, x: node.x - widthChange / 2 };
}

/** Creates the node of a palette entry. It gets its position and unique label when it is added. */
export function createNodeFromVariant(
  type: string,
  variantId: string,
  configOverrides: JsonObject = {},
): WorkflowNode {
  const { title, label = title, config } = getVariant(type, variantId);
  return {
    id: createId(),
    type,
    label,
    x: 0,
    y: 0,
    config: getDefinition(type).configSchema.parse({
      ...config,
      ...configOverrides,
    }),
  };
}

/** Adds `node` at its own position, numbering its label if that is in use. */
export function appendNode(workflow: Workflow, node: WorkflowNode): Workflow {
  const { nodes } = workflow;
  if (nodes.length >= MAX_NODE_COUNT) {
    throw new AppError('canvas.nodeLimit', { limit: MAX_NODE_COUNT });
  }
  const label = createUniqueName(
    node.label,
    nodes.flatMap(other => [other.label, getVariableName(other)]),
  );
  return { ...workflow, nodes: [...nodes, { ...node, label }] };
}

/** Adds `node` at `center`, or at the nearest free position. */
export function addNode(
  workflow: Workflow,
  node: WorkflowNode,
  center: Point,
): Workflow {
  return appendNode(workflow, placeCard(node, center, workflow.nodes, 'down'));
}

/** Adds an unconnected copy, with the id `copyId`, beside the node. */
export function duplicateNode(
  workflow: Workflow,
  nodeId: string,
  copyId: string,
): Workflow {
  const node = getNode(workflow, nodeId);
  return appendNode(
    workflow,
    placeCard(
      { ...node, id: copyId },
      getCardCenter(node),
      workflow.nodes,
      'sideways',
    ),
  );
}

/** Moves the node by `offset`, snapped to the grid. */
export function moveNode(
  workflow: Workflow,
  nodeId: string,
  offset: Point,
): Workflow {
  const node = getNode(workflow, nodeId);
  const { x, y } = getCardCenter(node);
  return replaceNode(
    workflow,
    centerCard(node, { x: x + offset.x, y: y + offset.y }),
  );
}

export function deleteNode(workflow: Workflow, nodeId: string): Workflow {
  return {
    ...workflow,
    nodes: workflow.nodes.filter(({ id }) => id !== nodeId),
    edges: workflow.edges.filter(
      ({ fromNodeId, toNodeId }) =>
        fromNodeId !== nodeId && toNodeId !== nodeId,
    ),
  };
}
