import type { Edge } from '../../model/workflow';
import type { EdgeSource } from '../../workflow/edits/edgeEdits';
import type { Point } from '../../workflow/layout/cardLayout';

export type NodeAction = 'open' | 'menu' | 'connect' | 'duplicate' | 'delete';

/** What the user does on the canvas, by touch or with a screen reader. Points are canvas points. */
export interface CanvasHandlers {
  onNodeAction(nodeId: string, action: NodeAction): void;
  onNodeMove(nodeId: string, offset: Point): void;
  onConnect(source: EdgeSource, toNodeId: string): void;
  /** A port was tapped, or its connection was dropped on the empty `point`. */
  onAddAfter(source: EdgeSource, point?: Point): void;
  onEdgePress(edge: Edge): void;
  onBackgroundPress(): void;
}
