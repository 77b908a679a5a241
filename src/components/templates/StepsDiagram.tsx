import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import { getVariant, getVariantId } from '../../nodes/registry';
import { spacing, useTheme } from '../../theme';
import { NodeIconBadge } from '../nodes/NodeIconBadge';
import { AppText, Card } from '../shared';

const MAX_STEP_WIDTH = 200;
const STEP_HEIGHT = 48;
const ROW_GAP = 28;

interface StepFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Gives each distinct `y` a row, and centers that row's nodes in `availableWidth`. */
function getStepFrame(
  node: WorkflowNode,
  nodes: WorkflowNode[],
  availableWidth: number,
  height: number,
): StepFrame {
  const rowNodes = nodes.filter(({ y }) => y === node.y);
  const rowIndex = new Set(nodes.map(({ y }) => y).filter(y => y < node.y))
    .size;
  const columnIndex = rowNodes.filter(({ x }) => x < node.x).length;
  const columnWidth = (availableWidth + spacing.sm) / rowNodes.length;
  const width = Math.min(MAX_STEP_WIDTH, columnWidth - spacing.sm);
  return {
    left: columnIndex * columnWidth + (columnWidth - spacing.sm - width) / 2,
    top: rowIndex * (height + ROW_GAP),
    width,
    height,
  };
}

function getTypeTitle(node: WorkflowNode): string {
  return getVariant(node.type, getVariantId(node)).title;
}

function getCurvePath(source: StepFrame, target: StepFrame): string {
  const sourceX = source.left + source.width / 2;
  const sourceY = source.top + source.height;
  const targetX = target.left + target.width / 2;
  return `M${sourceX} ${sourceY}C${sourceX} ${target.top} ${targetX} ${sourceY} ${targetX} ${target.top}`;
}

/** A read-only drawing of a small workflow, fitted to the width of its parent. */
export function StepsDiagram({
  workflow: { nodes, edges },
}: {
  workflow: Workflow;
}): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const [width, setWidth] = useState(0);
  const stepHeight = STEP_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const rowCount = new Set(nodes.map(({ y }) => y)).size;
  const height = rowCount * (stepHeight + ROW_GAP) - ROW_GAP;
  const framesById = new Map(
    nodes.map(node => [node.id, getStepFrame(node, nodes, width, stepHeight)]),
  );
  const path = edges.flatMap(({ fromNodeId, toNodeId }) => {
    const source = framesById.get(fromNodeId);
    const target = framesById.get(toNodeId);
    return source && target ? getCurvePath(source, target) : [];
  });

  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg aria-hidden width={width} height={height}>
            <Path
              d={path.join('')}
              stroke={colors.edge}
              strokeWidth={2}
              fill="none"
            />
          </Svg>
          {nodes.map(node => (
            <Card
              key={node.id}
              accessible
              style={[styles.step, framesById.get(node.id)]}
            >
              <NodeIconBadge
                type={node.type}
                variantId={getVariantId(node)}
                size={isNarrow ? 22 : 32}
              />
              <View style={styles.text}>
                <AppText
                  variant={isNarrow ? 'captionStrong' : 'label'}
                  numberOfLines={1}
                >
                  {node.label}
                </AppText>
                {getTypeTitle(node) !== node.label && (
                  <AppText variant="caption" tone="muted" numberOfLines={1}>
                    {getTypeTitle(node)}
                  </AppText>
                )}
              </View>
            </Card>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
  },
  text: { flex: 1 },
});
