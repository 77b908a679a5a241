import {
  memo,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import { isTriggerNode } from '../../nodes/registry';
import {
  CARD_WIDTH,
  getCardRect,
  type Point,
  type Size,
} from '../../workflow/layout/cardLayout';
import { CanvasSurface, type CanvasContent } from './CanvasSurface';
import {
  centerRect,
  fitRect,
  getVisibleRect,
  READABLE_SCALE,
  revealRect,
  toCanvasPoint,
  type ViewportTransform,
} from './geometry/viewportTransform';
import { fitWorkflow } from './geometry/workflowFit';
import { animateTransform, getTransform, useViewport } from './viewport';

export interface CanvasControls {
  /** Returns the canvas point in the middle of the viewport. */
  getCenter(): Point;
  fitWorkflow(workflow: Workflow): void;
  centerNode(node: WorkflowNode): void;
  /** Moves the view only if the card is not fully visible. */
  revealNode(node: WorkflowNode): void;
}

interface CanvasProps extends CanvasContent {
  /** The height of what floats over the bottom of the canvas. */
  bottomInset: number;
  ref: Ref<CanvasControls>;
}

/** The distance by which a selected card's error label can extend past its right side. */
const ERROR_LABEL_OVERFLOW = 28;
/** Below this scale, revealing a card pans instead of fitting the workflow. */
const MIN_REVEAL_SCALE = 0.75;

/** Shows the whole workflow if it stays readable, or else the selected node or the trigger. */
function getInitialTransform(
  { workflow, selectedNodeId }: CanvasContent,
  size: Size,
): ViewportTransform {
  const { nodes } = workflow;
  const startNode = nodes.find(isTriggerNode) ?? nodes[0];
  if (!startNode) {
    return { x: size.width / 2 - CARD_WIDTH / 2, y: 0, scale: 1 };
  }
  const fitted = fitWorkflow(workflow, size);
  if (fitted.scale >= READABLE_SCALE) {
    return fitted;
  }
  const selectedNode = nodes.find(({ id }) => id === selectedNodeId);
  return selectedNode
    ? centerRect(getCardRect(selectedNode), size, 1)
    : fitRect(getCardRect(startNode), size);
}

/** @param workflow May lack `node`, which the same event added. */
function getRevealTransform(
  node: WorkflowNode,
  workflow: Workflow,
  size: Size,
  transform: ViewportTransform,
): ViewportTransform {
  const cardRect = getCardRect(node);
  const rect = { ...cardRect, width: cardRect.width + ERROR_LABEL_OVERFLOW };
  const panned = revealRect(rect, size, transform);
  if (shallow(panned, transform)) {
    return transform;
  }
  const nodes = [...workflow.nodes.filter(({ id }) => id !== node.id), node];
  const fitted = fitWorkflow({ ...workflow, nodes }, size, [rect]);
  return fitted.scale >= MIN_REVEAL_SCALE ? fitted : panned;
}

function MeasuredCanvas({
  size,
  bottomInset,
  ref,
  ...content
}: CanvasProps & { size: Size }): ReactElement {
  const visibleSize = { ...size, height: size.height - bottomInset };
  const [initialTransform] = useState(() =>
    getInitialTransform(content, visibleSize),
  );
  const viewport = useViewport(initialTransform);

  useImperativeHandle(ref, () => ({
    getCenter: () =>
      toCanvasPoint(
        { x: visibleSize.width / 2, y: visibleSize.height / 2 },
        getTransform(viewport),
      ),
    fitWorkflow: workflow =>
      animateTransform(viewport, fitWorkflow(workflow, visibleSize)),
    centerNode(node) {
      const scale = viewport.scale.get();
      animateTransform(
        viewport,
        centerRect(
          getCardRect(node),
          visibleSize,
          scale < READABLE_SCALE ? 1 : scale,
        ),
      );
    },
    revealNode: node =>
      animateTransform(
        viewport,
        getRevealTransform(
          node,
          content.workflow,
          visibleSize,
          getTransform(viewport),
        ),
      ),
  }));

  return (
    <CanvasSurface
      {...content}
      viewport={viewport}
      size={size}
      visibleSize={visibleSize}
      initialRect={getVisibleRect(initialTransform, size)}
    />
  );
}

/** A pannable, zoomable view of a workflow. It reports what the user does, and edits nothing. */
export const Canvas = memo(function CanvasFrame(
  props: CanvasProps,
): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="canvas-frame"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can measure as empty.
        if (layout.width > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
      style={styles.frame}
    >
      {/* A rotation starts over from the initial transform. */}
      {size && <MeasuredCanvas key={size.width} {...props} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({ frame: { flex: 1 } });
