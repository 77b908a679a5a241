import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSummaryContext } from '../../hooks/useSummaryContext';
import type { Run } from '../../model/run';
import type { Workflow } from '../../model/workflow';
import { useTheme } from '../../theme';
import type { Rect, Size } from '../../workflow/layout/cardLayout';
import type { Problem } from '../../workflow/validateWorkflow';
import type { CanvasHandlers } from './canvasEvents';
import { CanvasLayer } from './CanvasLayer';
import { CardDrag } from './CardDrag';
import { CardHighlight } from './CardHighlight';
import { getCardStatuses } from './cardStatus';
import { ConnectionDrag } from './ConnectionDrag';
import { DotGrid } from './DotGrid';
import { EDGE_WIDTH, EdgeCurve } from './EdgeCurve';
import { createScene, type SceneCard, type SceneEdge } from './geometry/scene';
import { NodeCard } from './NodeCard';
import { useCanvasGesture } from './useCanvasGesture';
import { useMountedNodes } from './useMountedNodes';
import type { Viewport } from './viewport';

export interface CanvasContent {
  workflow: Workflow;
  problems: readonly Problem[];
  testRun: Run | null;
  selectedNodeId: string | null;
  /** Must keep its identity, or every card renders again. */
  handlers: CanvasHandlers;
}

interface CanvasSurfaceProps extends CanvasContent {
  viewport: Viewport;
  size: Size;
  visibleSize: Size;
  /** The part of the canvas that shows first. */
  initialRect: Rect;
}

const TAKEN_EDGE_WIDTH = 3;

/** Draws the grid, the edges and the cards, under one gesture detector. */
export function CanvasSurface({
  workflow,
  problems,
  testRun,
  selectedNodeId,
  handlers,
  viewport,
  size,
  visibleSize,
  initialRect,
}: CanvasSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const summaryContext = useSummaryContext();
  const scene = useMemo(
    () => createScene(workflow, selectedNodeId),
    [workflow, selectedNodeId],
  );
  const nodesById = new Map(workflow.nodes.map(node => [node.id, node]));
  const statuses = useMemo(
    () => getCardStatuses(problems, testRun),
    [problems, testRun],
  );
  const takenPorts = new Map(
    testRun?.steps.map(({ nodeId, takenPort }) => [nodeId, takenPort]),
  );
  const { gesture, drag, pointer, pressedRect } = useCanvasGesture(
    scene,
    viewport,
    handlers,
  );
  const isMounted = useMountedNodes(workflow.nodes, initialRect);
  const movedNodeId = drag && !drag.port ? drag.card.nodeId : null;

  function isMoved({ source, target }: SceneEdge): boolean {
    return source.id === movedNodeId || target.id === movedNodeId;
  }

  function renderEdge(sceneEdge: SceneEdge): ReactElement | null {
    const { edge, source, target } = sceneEdge;
    if (isMoved(sceneEdge) || !(isMounted(source) || isMounted(target))) {
      return null;
    }
    const isTaken = takenPorts.get(source.id) === edge.fromPort;
    const takenColor =
      edge.fromPort === 'error' ? colors.error : colors.success;
    return (
      <EdgeCurve
        key={edge.id}
        {...sceneEdge}
        color={isTaken ? takenColor : colors.edge}
        strokeWidth={isTaken ? TAKEN_EDGE_WIDTH : EDGE_WIDTH}
      />
    );
  }

  function renderCard(
    { nodeId, ports }: SceneCard,
    isDragCopy: boolean,
  ): ReactElement | null {
    const node = nodesById.get(nodeId);
    if (!node || !(isDragCopy || isMounted(node))) {
      return null;
    }
    return (
      <NodeCard
        key={node.id}
        node={node}
        ports={ports}
        status={statuses.get(node.id)}
        isSelected={isDragCopy || node.id === selectedNodeId}
        isHidden={!isDragCopy && node.id === movedNodeId}
        summaryContext={summaryContext}
        onAction={handlers.onNodeAction}
      />
    );
  }

  function renderDrag(): ReactElement | null {
    // Another finger can undo the dragged card's creation.
    if (!drag || !nodesById.has(drag.card.nodeId)) {
      return null;
    }
    const dragProps = { drag, pointer, viewport, size, visibleSize };
    return drag.port ? (
      <ConnectionDrag
        {...dragProps}
        workflow={workflow}
        cards={scene.cards}
        fromPort={drag.port}
      />
    ) : (
      <CardDrag {...dragProps} edges={scene.edges.filter(isMoved)}>
        {renderCard(drag.card, true)}
      </CardDrag>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="canvas" collapsable={false} style={styles.surface}>
        <DotGrid viewport={viewport} {...size} />
        <CanvasLayer testID="canvas-content" viewport={viewport}>
          {scene.edges.map(renderEdge)}
          {scene.cards.map(card => renderCard(card, false))}
          <CardHighlight rect={pressedRect} />
        </CanvasLayer>
        {renderDrag()}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
});
