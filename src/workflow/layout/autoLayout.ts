import { Graph, layout } from '@dagrejs/dagre';
import type { Edge, Workflow, WorkflowNode } from '../../model/workflow';
import { isTriggerNode } from '../../nodes/registry';
import {
  centerCard,
  COLUMN_GAP,
  getCardCenter,
  getCardLayout,
  getPortIndex,
  getRowHeight,
  GRID_SIZE,
  ROW_GAP,
  type Point,
} from './cardLayout';

/** Includes the gap, and is rounded so that snapping the centers cannot close it. */
function getColumnWidth(node: WorkflowNode): number {
  const unit = 2 * GRID_SIZE;
  return Math.ceil((getCardLayout(node).width + COLUMN_GAP) / unit) * unit;
}

/** Returns the middle of each card's top edge, in the order of `nodes`. */
function computeAnchors(nodes: WorkflowNode[], edges: Edge[]): Point[] {
  // Dagre keeps nodes in plain objects, where an imported id could collide with a built-in key.
  const getKey = (index: number | undefined): string => `node${index}`;
  const indexesById = new Map(nodes.map(({ id }, index) => [id, index]));
  const graph = new Graph().setGraph({
    nodesep: 0,
    edgesep: 2 * GRID_SIZE,
    ranksep: ROW_GAP,
    ranker: 'tight-tree',
    rankalign: 'top',
  });
  nodes.forEach((node, index) =>
    graph.setNode(getKey(index), {
      width: getColumnWidth(node),
      height: getRowHeight(node) - ROW_GAP,
    }),
  );
  const getEdgeOrder = ({ fromNodeId, fromPort }: Edge): number =>
    getPortIndex(
      nodes[indexesById.get(fromNodeId) as number] as WorkflowNode,
      fromPort,
    );
  const sortedEdges = [...edges].sort(
    (first, second) => getEdgeOrder(first) - getEdgeOrder(second),
  );
  for (const { fromNodeId, toNodeId } of sortedEdges) {
    graph.setEdge(
      getKey(indexesById.get(fromNodeId)),
      getKey(indexesById.get(toNodeId)),
      {},
    );
  }
  // Without the heuristic, siblings keep the order of their edges.
  layout(graph, { disableOptimalOrderHeuristic: true, useDynamic: false });
  return nodes.map((_, index) => {
    const { x, y, height } = graph.node(getKey(index));
    return { x, y: y - height / 2 };
  });
}

/** Arranges the cards top to bottom around the trigger, with branches in port order. */
export function autoLayout(workflow: Workflow): Workflow {
  const { nodes, edges } = workflow;
  const originIndex = Math.max(nodes.findIndex(isTriggerNode), 0);
  const originNode = nodes[originIndex];
  if (!originNode) {
    return workflow;
  }
  const anchors = computeAnchors(nodes, edges);
  const originAnchor = anchors[originIndex] as Point;
  const origin = getCardCenter(
    centerCard(originNode, getCardCenter(originNode)),
  );
  return {
    ...workflow,
    nodes: nodes.map((node, index) => {
      const { x, y } = anchors[index] as Point;
      const movedNode = centerCard(node, {
        x: origin.x + x - originAnchor.x,
        y: origin.y + y - originAnchor.y,
      });
      return movedNode.x === node.x && movedNode.y === node.y
        ? node
        : movedNode;
    }),
  };
}
