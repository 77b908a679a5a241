import { AppError, type ErrorCode } from '../../model/appError';
import { findReachableNodeIds, findUpstreamNodeIds } from '../../model/graph';
import { createId } from '../../model/id';
import type { Edge, Workflow, WorkflowNode } from '../../model/workflow';
import { getOutputPorts, isTriggerNode } from '../../nodes/registry';
import {
  getCardCenter,
  getPortIndex,
  getRowHeight,
  type Point,
} from '../layout/cardLayout';
import { getCenterAfterPort, placeCard } from '../layout/placement';
import { appendNode, getNode } from './nodeEdits';
import { prefillNode } from './prefill';

/** The output port at which an edge starts. */
export type EdgeSource = Pick<Edge, 'fromNodeId' | 'fromPort'>;

/** Returns a function that tells why `source` cannot connect to a node, or `null` if it can. */
function createConnectionChecker(
  workflow: Workflow,
  { fromNodeId, fromPort }: EdgeSource,
): (target: WorkflowNode) => ErrorCode | null {
  const upstreamIds = findUpstreamNodeIds(workflow.edges, fromNodeId);
  const connectedIds = new Set(
    listPortEdges(workflow, { fromNodeId, fromPort }).map(
      ({ toNodeId }) => toNodeId,
    ),
  );
  const hasPort = getPortIndex(getNode(workflow, fromNodeId), fromPort) >= 0;
  return target => {
    if (target.id === fromNodeId || upstreamIds.has(target.id)) {
      return 'canvas.cycle';
    }
    if (isTriggerNode(target)) {
      return 'canvas.triggerTarget';
    }
    if (connectedIds.has(target.id)) {
      return 'canvas.alreadyConnected';
    }
    return hasPort ? null : 'canvas.unknownPort';
  };
}

export function listValidTargets(
  workflow: Workflow,
  source: EdgeSource,
): WorkflowNode[] {
  const getRefusal = createConnectionChecker(workflow, source);
  return workflow.nodes.filter(node => getRefusal(node) === null);
}

/**
 * Lists the ports that would make `nodeId` reachable from the trigger, newest
 * node first. It is empty for a node that is reachable, or that has an incoming edge.
 */
export function listValidSources(
  { nodes, edges }: Workflow,
  nodeId: string,
): EdgeSource[] {
  if (edges.some(({ toNodeId }) => toNodeId === nodeId)) {
    return [];
  }
  const reachableIds = findReachableNodeIds(
    edges,
    nodes.filter(isTriggerNode).map(({ id }) => id),
  );
  if (reachableIds.has(nodeId)) {
    return [];
  }
  const downstreamIds = findReachableNodeIds(edges, [nodeId]);
  return nodes
    .filter(({ id }) => reachableIds.has(id) && !downstreamIds.has(id))
    .reverse()
    .flatMap(node =>
      getOutputPorts(node).map(({ id }) => ({
        fromNodeId: node.id,
        fromPort: id,
      })),
    );
}

export function listPortEdges(
  { edges }: Workflow,
  { fromNodeId, fromPort }: EdgeSource,
): Edge[] {
  return edges.filter(
    edge => edge.fromNodeId === fromNodeId && edge.fromPort === fromPort,
  );
}

/** Adds an edge and prefills its target. Throws an `AppError` when the edge is refused. */
export function connectNodes(
  workflow: Workflow,
  { fromNodeId, fromPort }: EdgeSource,
  toNodeId: string,
): Workflow {
  const target = getNode(workflow, toNodeId);
  const refusal = createConnectionChecker(workflow, { fromNodeId, fromPort })(
    target,
  );
  if (refusal) {
    throw new AppError(refusal, { label: target.label });
  }
  const edge = { id: createId(), fromNodeId, fromPort, toNodeId };
  return prefillNode(
    { ...workflow, edges: [...workflow.edges, edge] },
    toNodeId,
  );
}

export function deleteEdge(workflow: Workflow, edgeId: string): Workflow {
  return {
    ...workflow,
    edges: workflow.edges.filter(({ id }) => id !== edgeId),
  };
}

/** Adds `node` and connects `source` to it. It goes below the port, unless `center` is given. */
export function addNodeAfter(
  workflow: Workflow,
  node: WorkflowNode,
  source: EdgeSource,
  center: Point = getCenterAfterPort(
    getNode(workflow, source.fromNodeId),
    source.fromPort,
  ),
): Workflow {
  const connectedWorkflow = connectNodes(
    appendNode(workflow, node),
    source,
    node.id,
  );
  // Prefilling can widen the card, so it is placed afterwards.
  const placedNode = placeCard(
    getNode(connectedWorkflow, node.id),
    center,
    workflow.nodes,
    'sideways',
  );
  return { ...connectedWorkflow, nodes: [...workflow.nodes, placedNode] };
}

/** Routes `edge` through the first port of `node`, moving later cards down to make room. */
export function insertNode(
  workflow: Workflow,
  node: WorkflowNode,
  edge: Edge,
): Workflow {
  const source = getNode(workflow, edge.fromNodeId);
  const target = getNode(workflow, edge.toNodeId);
  const center = {
    x: getCardCenter(target).x,
    y: getCenterAfterPort(source, edge.fromPort).y,
  };
  const shiftY = Math.max(
    source.y + getRowHeight(source) + getRowHeight(node) - target.y,
    0,
  );
  const downstreamIds = findReachableNodeIds(workflow.edges, [target.id]);
  // The cards of other branches move too, so that none ends up under a moved one.
  const shouldMove = ({ id, y }: WorkflowNode): boolean =>
    downstreamIds.has(id) || (y > source.y && y >= target.y);
  const nodes = workflow.nodes.map(other =>
    shouldMove(other) ? { ...other, y: other.y + shiftY } : other,
  );
  const workflowWithNode = addNodeAfter(
    { ...workflow, nodes },
    node,
    edge,
    center,
  );
  // Reusing the edge keeps its position in the execution order.
  const edges = workflow.edges.map(other =>
    other.id === edge.id ? { ...other, toNodeId: node.id } : other,
  );
  const fromPort =
    getOutputPorts(getNode(workflowWithNode, node.id))[0]?.id ?? 'out';
  return connectNodes(
    { ...workflowWithNode, edges },
    { fromNodeId: node.id, fromPort },
    target.id,
  );
}
