import { memoizeByIdentity } from '../../model/memoize';
import type { WorkflowNode } from '../../model/workflow';
import type { OutputPort } from '../../nodes/definition';
import { getOutputPorts } from '../../nodes/registry';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface PortLayout extends OutputPort {
  /** The distance of the port's center from the card's left edge. */
  offsetX: number;
}

interface CardLayout {
  width: number;
  /** True when the node has several ports besides `error`. */
  isBranching: boolean;
  ports: PortLayout[];
}

export const GRID_SIZE = 20;
export const CARD_WIDTH = 184;
export const CARD_HEIGHT = 60;
export const PORT_SPACING = 72;
/** The minimum space between two cards, side by side and stacked. */
export const COLUMN_GAP = 16;
export const ROW_GAP = 60;

const ERROR_PORT_INSET = 36;
const BRANCHING_ERROR_PORT_INSET = 14;
/** The additional space that port labels take below a card. */
const PORT_LABEL_HEIGHT = 20;

/** A card with more than two ports widens, so that each keeps its label and touch target. */
export const getCardLayout = memoizeByIdentity(
  (node: WorkflowNode): CardLayout => {
    const ports = getOutputPorts(node);
    const branchCount = ports.filter(({ id }) => id !== 'error').length;
    const isBranching = branchCount > 1;
    const width = CARD_WIDTH + Math.max(branchCount - 2, 0) * PORT_SPACING;
    const firstOffsetX = (width - (branchCount - 1) * PORT_SPACING) / 2;
    const errorOffsetX =
      width - (isBranching ? BRANCHING_ERROR_PORT_INSET : ERROR_PORT_INSET);
    return {
      width,
      isBranching,
      ports: ports.map((port, index) => ({
        ...port,
        offsetX:
          port.id === 'error'
            ? errorOffsetX
            : firstOffsetX + index * PORT_SPACING,
      })),
    };
  },
);

export function getCardRect(node: WorkflowNode): Rect {
  const { width } = getCardLayout(node);
  return { x: node.x, y: node.y, width, height: CARD_HEIGHT };
}

export function getCardCenter(node: WorkflowNode): Point {
  const { width } = getCardLayout(node);
  return { x: node.x + width / 2, y: node.y + CARD_HEIGHT / 2 };
}

/** Returns the distance from the top of the card to the top of the cards that follow it. */
export function getRowHeight(node: WorkflowNode): number {
  const { isBranching } = getCardLayout(node);
  return CARD_HEIGHT + ROW_GAP + (isBranching ? PORT_LABEL_HEIGHT : 0);
}

export function getPortIndex(node: WorkflowNode, port: string): number {
  return getOutputPorts(node).findIndex(({ id }) => id === port);
}

function snapToGrid(value: number): number {
  // Adding 0 turns -0, which JSON does not preserve, into 0.
  return Math.round(value / GRID_SIZE) * GRID_SIZE + 0;
}

/** Centers the card on the grid position nearest to `center`, so that cards of any width line up. */
export function centerCard(node: WorkflowNode, center: Point): WorkflowNode {
  const extraWidth = getCardLayout(node).width - CARD_WIDTH;
  return {
    ...node,
    x: snapToGrid(center.x - CARD_WIDTH / 2) - extraWidth / 2,
    y: snapToGrid(center.y - CARD_HEIGHT / 2),
  };
}
