import { AppError } from '../../model/appError';
import { listStrings, mapStrings } from '../../model/json';
import { listTokens, renameTokens } from '../../model/template';
import { normalizeText } from '../../model/text';
import type { Edge, Workflow, WorkflowNode } from '../../model/workflow';
import { getConfig, getDefinition } from '../../nodes/registry';
import { getTokenNameProblem } from '../../nodes/tokenName';
import { getCardLayout, getPortIndex } from '../layout/cardLayout';
import { shiftNeighborCards } from '../layout/placement';
import { getLabelProblem, getVariableName } from '../names';
import { getNode, replaceConfig, replaceNode } from './nodeEdits';

/** Maps the normalized old name of a label or variable to its new name. */
type Renames = Map<string, string>;

function findRenames(
  oldNode: WorkflowNode,
  newNode: WorkflowNode,
  nodes: WorkflowNode[],
): Renames {
  const renames: Renames = new Map();
  const oldVariable = getVariableName(oldNode);
  const newVariable = getVariableName(newNode);
  const oldKey = normalizeText(oldVariable);
  // The tokens stay when the old name still belongs to a label or to another setter.
  const isShared = nodes.some(
    node =>
      normalizeText(node.label) === oldKey ||
      (node !== oldNode && normalizeText(getVariableName(node)) === oldKey),
  );
  if (
    oldVariable !== newVariable &&
    !isShared &&
    getTokenNameProblem(newVariable) === null
  ) {
    renames.set(oldKey, newVariable);
  }
  if (oldNode.label !== newNode.label) {
    renames.set(normalizeText(oldNode.label), newNode.label);
  }
  return renames;
}

/** Returns `node` itself when it has no token to rewrite. */
function rewriteTokens(node: WorkflowNode, renames: Renames): WorkflowNode {
  const hasRenamedToken = (text: string): boolean =>
    listTokens(text).some(({ key }) => renames.has(key));
  const changedEntries = Object.entries(node.config)
    .filter(
      ([fieldName, value]) =>
        listStrings(value).some(hasRenamedToken) &&
        !isPlainTextField(node, fieldName),
    )
    .map(([fieldName, value]) => [
      fieldName,
      mapStrings(value, text => renameTokens(text, renames)),
    ]);
  return changedEntries.length === 0
    ? node
    : {
        ...node,
        config: { ...node.config, ...Object.fromEntries(changedEntries) },
      };
}

function isPlainTextField(node: WorkflowNode, fieldName: string): boolean {
  return getDefinition(node.type)
    .getFields(getConfig(node))
    .some(({ name, kind }) => name === fieldName && kind === 'text');
}

/** Moves the node's edges to their new ports, and drops those whose port is gone. */
function remapEdges(
  edges: Edge[],
  oldNode: WorkflowNode,
  newNode: WorkflowNode,
): Edge[] {
  const { mapPort } = getDefinition(newNode.type);
  const seenKeys = new Set<string>();
  return edges.flatMap(edge => {
    if (edge.fromNodeId !== newNode.id) {
      return edge;
    }
    const fromPort = mapPort
      ? mapPort(edge.fromPort, getConfig(oldNode), getConfig(newNode))
      : edge.fromPort;
    const key = `${fromPort} ${edge.toNodeId}`;
    if (!fromPort || getPortIndex(newNode, fromPort) < 0 || seenKeys.has(key)) {
      return [];
    }
    seenKeys.add(key);
    return fromPort === edge.fromPort ? edge : { ...edge, fromPort };
  });
}

/**
 * Applies a form's label and config, and rewrites the tokens of a renamed
 * label or variable. Throws an `AppError` when the label is refused.
 */
export function updateNode(
  workflow: Workflow,
  { id, label, config }: Pick<WorkflowNode, 'id' | 'label' | 'config'>,
): Workflow {
  const oldNode = getNode(workflow, id);
  const newNode = { ...replaceConfig(oldNode, config), label: label.trim() };
  const isRenamed = newNode.label !== oldNode.label;
  if (
    !isRenamed &&
    JSON.stringify(getConfig(newNode)) === JSON.stringify(getConfig(oldNode))
  ) {
    return workflow;
  }
  const { nodes } = replaceNode(workflow, newNode);
  const reason = isRenamed && getLabelProblem(newNode.label, id, nodes);
  if (reason) {
    throw new AppError('validation.refused', { reason });
  }
  const renames = findRenames(oldNode, newNode, workflow.nodes);
  const isWidened = getCardLayout(newNode).width > getCardLayout(oldNode).width;
  const placedNodes = isWidened ? shiftNeighborCards(nodes, newNode) : nodes;
  return {
    ...workflow,
    nodes:
      renames.size > 0
        ? placedNodes.map(node => rewriteTokens(node, renames))
        : placedNodes,
    edges: remapEdges(workflow.edges, oldNode, newNode),
  };
}
