import type { Port, WorkflowNode } from '../../model/workflow';
import {
  CARD_HEIGHT,
  CARD_WIDTH,
  centerCard,
  COLUMN_GAP,
  getCardCenter,
  getCardLayout,
  getCardRect,
  getPortIndex,
  getRowHeight,
  GRID_SIZE,
  ROW_GAP,
  type Point,
  type Rect,
} from './cardLayout';

type Direction = 'down' | 'sideways';

/** How many times as far a card may move in the preferred direction as in the other. */
const PREFERENCE_FACTOR = 3;

function isTooClose(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width + COLUMN_GAP &&
    second.x < first.x + first.width + COLUMN_GAP &&
    Math.abs(first.y - second.y) < CARD_HEIGHT + ROW_GAP
  );
}

/** Returns the shortest offset along `step` that takes `rect` clear of `obstacles`. */
function findClearOffset(rect: Rect, obstacles: Rect[], step: Point): Point {
  const getProgress = ({ x, y }: Rect): number => x * step.x + y * step.y;
  const sortedObstacles = [...obstacles].sort(
    (first, second) => getProgress(first) - getProgress(second),
  );
  const moved = { ...rect };
  for (const obstacle of sortedObstacles) {
    while (isTooClose(moved, obstacle)) {
      moved.x += step.x;
      moved.y += step.y;
    }
  }
  return { x: moved.x - rect.x, y: moved.y - rect.y };
}

/** Centers `node` on `center`, or on the nearest position that is clear of `otherNodes`. */
export function placeCard(
  node: WorkflowNode,
  center: Point,
  otherNodes: readonly WorkflowNode[],
  preferredDirection: Direction,
): WorkflowNode {
  const centeredNode = centerCard(node, center);
  const rect = getCardRect(centeredNode);
  const obstacles = otherNodes.map(getCardRect);
  const getCost = ({ x, y }: Point): number =>
    preferredDirection === 'down'
      ? Math.abs(x) * PREFERENCE_FACTOR + y
      : Math.abs(x) + y * PREFERENCE_FACTOR;
  const offset = [
    { x: 0, y: GRID_SIZE },
    { x: GRID_SIZE, y: 0 },
    { x: -GRID_SIZE, y: 0 },
  ]
    .map(step => findClearOffset(rect, obstacles, step))
    .reduce((best, next) => (getCost(next) < getCost(best) ? next : best));
  return { ...centeredNode, x: rect.x + offset.x, y: rect.y + offset.y };
}

/** Moves the cards on either side of `widenedNode` outward, as far as the nearest one needs. */
export function shiftNeighborCards(
  nodes: WorkflowNode[],
  widenedNode: WorkflowNode,
): WorkflowNode[] {
  const rect = getCardRect(widenedNode);
  const centerX = getCardCenter(widenedNode).x;
  const rowNodes = nodes.filter(
    ({ id, y }) => id !== widenedNode.id && Math.abs(y - rect.y) < CARD_HEIGHT,
  );
  const offsetsById = new Map<string, number>();
  for (const sign of [-1, 1]) {
    const sideNodes = rowNodes.filter(
      node => Math.sign(getCardCenter(node).x - centerX) === sign,
    );
    // Moving the widened card away from a side takes the opposite offset.
    const step = { x: -sign * GRID_SIZE, y: 0 };
    const { x } = findClearOffset(rect, sideNodes.map(getCardRect), step);
    sideNodes.forEach(({ id }) => offsetsById.set(id, -x));
  }
  return nodes.map(node => {
    const offsetX = offsetsById.get(node.id);
    return offsetX ? { ...node, x: node.x + offsetX } : node;
  });
}

/** Returns the center for a card that follows `port`: one row down, in the port's column. */
export function getCenterAfterPort(source: WorkflowNode, port: Port): Point {
  const { x, y } = getCardCenter(source);
  const branchCount = getCardLayout(source).ports.filter(
    ({ id }) => id !== 'error',
  ).length;
  const columnOffset = getPortIndex(source, port) - (branchCount - 1) / 2;
  return {
    x: x + columnOffset * (CARD_WIDTH + COLUMN_GAP),
    y: y + getRowHeight(source),
  };
}
