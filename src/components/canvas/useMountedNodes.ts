import { startTransition, useEffect, useState } from 'react';
import type { WorkflowNode } from '../../model/workflow';
import {
  getCardCenter,
  getCardRect,
  type Rect,
} from '../../workflow/layout/cardLayout';
import { getDistance } from './geometry/edgeRoute';
import { isIntersecting } from './geometry/viewportTransform';

/** Android creates the views of one commit without drawing a frame, and a card has about 14. */
const BATCH_SIZE = 25;

/** Lists the ids of the nodes outside `rect`, nearest first. */
function listOutsideNodeIds(nodes: WorkflowNode[], rect: Rect): string[] {
  const center = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  return nodes
    .filter(node => !isIntersecting(getCardRect(node), rect))
    .map(node => ({
      id: node.id,
      distance: getDistance(center, getCardCenter(node)),
    }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ id }) => id);
}

/**
 * Returns a predicate for the nodes to render: those in `initialRect` at once,
 * and the others in interruptible batches. A node stays mounted, so no gesture needs a render.
 */
export function useMountedNodes(
  nodes: WorkflowNode[],
  initialRect: Rect,
): (node: WorkflowNode) => boolean {
  const [pendingIds, setPendingIds] = useState(
    () => new Set(listOutsideNodeIds(nodes, initialRect)),
  );
  useEffect(() => {
    if (pendingIds.size > 0) {
      startTransition(() =>
        setPendingIds(new Set([...pendingIds].slice(BATCH_SIZE))),
      );
    }
  }, [pendingIds]);
  return ({ id }) => !pendingIds.has(id);
}
