import type { Edge } from './workflow';

type EdgeEnd = 'fromNodeId' | 'toNodeId';

/** Groups `edges` by the node at `end`, keeping their creation order. */
export function groupEdges(
  edges: readonly Edge[],
  end: EdgeEnd,
): Map<string, Edge[]> {
  const edgesByNodeId = new Map<string, Edge[]>();
  for (const edge of edges) {
    const group = edgesByNodeId.get(edge[end]);
    if (group) {
      group.push(edge);
    } else {
      edgesByNodeId.set(edge[end], [edge]);
    }
  }
  return edgesByNodeId;
}

function traverseEdges(
  edges: readonly Edge[],
  startNodeIds: string[],
  sourceEnd: EdgeEnd,
  targetEnd: EdgeEnd,
): Set<string> {
  const edgesByNodeId = groupEdges(edges, sourceEnd);
  const visitedNodeIds = new Set(startNodeIds);
  // A Set's iterator also visits the entries added during the iteration.
  for (const nodeId of visitedNodeIds) {
    for (const edge of edgesByNodeId.get(nodeId) ?? []) {
      visitedNodeIds.add(edge[targetEnd]);
    }
  }
  return visitedNodeIds;
}

/** Returns `startNodeIds` and their descendants, in breadth-first order. */
export function findReachableNodeIds(
  edges: readonly Edge[],
  startNodeIds: string[],
): Set<string> {
  return traverseEdges(edges, startNodeIds, 'fromNodeId', 'toNodeId');
}

/** Returns the ancestors of `nodeId`, nearest first. */
export function findUpstreamNodeIds(
  edges: readonly Edge[],
  nodeId: string,
): Set<string> {
  const nodeIds = traverseEdges(edges, [nodeId], 'toNodeId', 'fromNodeId');
  nodeIds.delete(nodeId);
  return nodeIds;
}

/**
 * Orders `nodeIds` so that each follows its predecessors. Nodes on a cycle,
 * and their descendants, are omitted.
 */
export function sortTopologically(
  nodeIds: string[],
  edges: readonly Edge[],
): string[] {
  const outgoingEdges = groupEdges(edges, 'fromNodeId');
  const incomingCounts = new Map<string, number>();
  for (const { toNodeId } of edges) {
    incomingCounts.set(toNodeId, (incomingCounts.get(toNodeId) ?? 0) + 1);
  }
  const sortedIds = new Set(nodeIds.filter(id => !incomingCounts.has(id)));
  for (const nodeId of sortedIds) {
    for (const { toNodeId } of outgoingEdges.get(nodeId) ?? []) {
      const remainingCount = (incomingCounts.get(toNodeId) ?? 0) - 1;
      incomingCounts.set(toNodeId, remainingCount);
      if (remainingCount === 0) {
        sortedIds.add(toNodeId);
      }
    }
  }
  return [...sortedIds];
}

export function hasCycle(nodeIds: string[], edges: readonly Edge[]): boolean {
  return sortTopologically(nodeIds, edges).length < nodeIds.length;
}

/**
 * Returns a test of whether one node is an ancestor of another. It costs one
 * pass over the graph, where a traversal per node would be quadratic.
 */
export function createUpstreamTest(
  nodeIds: string[],
  edges: readonly Edge[],
): (sourceId: string, nodeId: string) => boolean {
  /* eslint-disable no-bitwise -- Each BigInt is a set, with one bit per node. */
  const bitsById = new Map(
    nodeIds.map((id, index) => [id, 1n << BigInt(index)]),
  );
  const ancestorsById = new Map<string, bigint>();
  const outgoingEdges = groupEdges(edges, 'fromNodeId');
  for (const nodeId of sortTopologically(nodeIds, edges)) {
    const inherited =
      (ancestorsById.get(nodeId) ?? 0n) | (bitsById.get(nodeId) ?? 0n);
    for (const { toNodeId } of outgoingEdges.get(nodeId) ?? []) {
      ancestorsById.set(
        toNodeId,
        (ancestorsById.get(toNodeId) ?? 0n) | inherited,
      );
    }
  }
  return (sourceId, nodeId) =>
    ((ancestorsById.get(nodeId) ?? 0n) & (bitsById.get(sourceId) ?? 0n)) !== 0n;
  /* eslint-enable no-bitwise */
}
