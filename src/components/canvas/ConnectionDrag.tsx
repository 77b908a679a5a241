import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { Port, Workflow } from '../../model/workflow';
import { radii, useTheme } from '../../theme';
import { listValidTargets } from '../../workflow/edits/edgeEdits';
import { getNode } from '../../workflow/edits/nodeEdits';
import type { Rect } from '../../workflow/layout/cardLayout';
import { CanvasLayer } from './CanvasLayer';
import { CardHighlight } from './CardHighlight';
import { createCurve, getEdgeRoute } from './geometry/edgeRoute';
import { DROP_MARGIN, findCardAt } from './geometry/hitTest';
import {
  getInputPoint,
  getOutputPoint,
  type SceneCard,
} from './geometry/scene';
import { LiveRoute } from './LiveRoute';
import { useDragPoint, type DragProps } from './useDragPoint';

interface ConnectionDragProps extends DragProps {
  workflow: Workflow;
  cards: SceneCard[];
  fromPort: Port;
}

const OUTLINE_OFFSET = 4;

/** Draws a new connection to the finger, and outlines the cards that accept it. */
export function ConnectionDrag({
  workflow,
  cards,
  fromPort,
  ...dragProps
}: ConnectionDragProps): ReactElement {
  const { colors } = useTheme();
  const { viewport, size } = dragProps;
  const fromNodeId = dragProps.drag.card.nodeId;
  const from = getOutputPoint(getNode(workflow, fromNodeId), fromPort);
  const targetIds = new Set(
    listValidTargets(workflow, { fromNodeId, fromPort }).map(({ id }) => id),
  );
  const targets = cards.filter(({ nodeId }) => targetIds.has(nodeId));
  const point = useDragPoint(dragProps);
  const hoveredRect = useDerivedValue<Rect | null>(() =>
    findCardAt(targets, point.get(), DROP_MARGIN),
  );
  const segments = useDerivedValue(() => {
    const target = hoveredRect.get();
    return target
      ? getEdgeRoute(from, getInputPoint(target))
      : [createCurve(from, point.get())];
  });

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <CanvasLayer viewport={viewport}>
        {targets.map(({ nodeId, x, y, width, height }) => (
          <View
            key={nodeId}
            testID="valid-target"
            style={[
              styles.outline,
              {
                left: x - OUTLINE_OFFSET,
                top: y - OUTLINE_OFFSET,
                width: width + 2 * OUTLINE_OFFSET,
                height: height + 2 * OUTLINE_OFFSET,
                borderColor: colors.primary,
              },
            ]}
          />
        ))}
        <CardHighlight rect={hoveredRect} />
      </CanvasLayer>
      <LiveRoute segments={segments} viewport={viewport} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderRadius: radii.card + OUTLINE_OFFSET,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
