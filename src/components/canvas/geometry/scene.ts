import { groupEdges } from '../../../model/graph';
import type {
  Edge,
  Port,
  Workflow,
  WorkflowNode,
} from '../../../model/workflow';
import {
  CARD_HEIGHT,
  getCardLayout,
  getCardRect,
  type Point,
  type PortLayout,
  type Rect,
} from '../../../workflow/layout/cardLayout';
import { findLaneX } from './edgeLane';
import { getBounds } from './viewportTransform';

export interface VisiblePort extends PortLayout {
  /** True while a port other than `error` has no edge. */
  hasAddButton: boolean;
}

/** What a worklet knows of a card. */
export interface SceneCard extends Rect {
  nodeId: string;
  ports: VisiblePort[];
}

export interface SceneEdge {
  edge: Edge;
  source: WorkflowNode;
  target: WorkflowNode;
  /** Set when the edge makes a detour around cards. */
  laneX: number | undefined;
}

export interface Scene {
  /** In the order of the workflow's nodes; a later card covers an earlier one. */
  cards: SceneCard[];
  edges: SceneEdge[];
}

/** The distance from a port to the center of its add button. */
export const ADD_BUTTON_OFFSET_Y = 36;

export function getOutputPoint(node: WorkflowNode, port: Port): Point {
  const offsetX =
    getCardLayout(node).ports.find(({ id }) => id === port)?.offsetX ?? 0;
  return { x: node.x + offsetX, y: node.y + CARD_HEIGHT };
}

export function getInputPoint({ x, y, width }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y };
}

export function getEdgeEnds({
  edge,
  source,
  target,
}: Omit<SceneEdge, 'laneX'>): {
  from: Point;
  to: Point;
} {
  return {
    from: getOutputPoint(source, edge.fromPort),
    to: getInputPoint(getCardRect(target)),
  };
}

/** The `error` port shows only while it is connected or its node is selected. */
function listVisiblePorts(
  node: WorkflowNode,
  outgoingEdges: Edge[],
  isSelected: boolean,
): VisiblePort[] {
  return getCardLayout(node).ports.flatMap(port => {
    const isConnected = outgoingEdges.some(edge => edge.fromPort === port.id);
    const isError = port.id === 'error';
    return !isError || isConnected || isSelected
      ? { ...port, hasAddButton: !isError && !isConnected }
      : [];
  });
}

export function createScene(
  { nodes, edges }: Workflow,
  selectedNodeId: string | null,
): Scene {
  const nodesById = new Map(nodes.map(node => [node.id, node]));
  const outgoingEdges = groupEdges(edges, 'fromNodeId');
  const cards = nodes.map(node => ({
    ...getCardRect(node),
    nodeId: node.id,
    ports: listVisiblePorts(
      node,
      outgoingEdges.get(node.id) ?? [],
      node.id === selectedNodeId,
    ),
  }));
  return {
    cards,
    edges: edges.flatMap(edge => {
      const source = nodesById.get(edge.fromNodeId);
      const target = nodesById.get(edge.toNodeId);
      if (!source || !target) {
        return [];
      }
      const { from, to } = getEdgeEnds({ edge, source, target });
      return { edge, source, target, laneX: findLaneX(from, to, cards) };
    }),
  };
}

/** Returns the box around the cards and the edges' detours. The workflow must have a node. */
export function getWorkflowBounds(workflow: Workflow): Rect {
  const { cards, edges } = createScene(workflow, null);
  const lanes = edges.flatMap(({ laneX, source }) =>
    laneX === undefined ? [] : { x: laneX, y: source.y, width: 0, height: 0 },
  );
  return getBounds([...cards, ...lanes]);
}
