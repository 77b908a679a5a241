import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type { Point } from '../../workflow/layout/cardLayout';
import { CanvasLayer } from './CanvasLayer';
import { getEdgeRoute } from './geometry/edgeRoute';
import { getEdgeEnds, type SceneEdge } from './geometry/scene';
import { LiveRoute } from './LiveRoute';
import { useDragPoint, type DragProps } from './useDragPoint';

interface CardDragProps extends DragProps {
  /** The edges that start or end at the card. */
  edges: SceneEdge[];
  /** The card, at its position before the drag. */
  children: ReactNode;
}

/** Moves a card and its edges with the finger. */
export function CardDrag({
  edges,
  children,
  ...dragProps
}: CardDragProps): ReactElement {
  const { viewport, size } = dragProps;
  const { card, startPoint } = dragProps.drag;
  const point = useDragPoint(dragProps);
  const edgeEnds = edges.map(sceneEdge => ({
    ...getEdgeEnds(sceneEdge),
    isOutgoing: sceneEdge.source.id === card.nodeId,
  }));
  const segments = useDerivedValue(() => {
    const movePoint = ({ x, y }: Point): Point => ({
      x: x + point.get().x - startPoint.x,
      y: y + point.get().y - startPoint.y,
    });
    return edgeEnds.flatMap(({ from, to, isOutgoing }) =>
      isOutgoing
        ? getEdgeRoute(movePoint(from), to)
        : getEdgeRoute(from, movePoint(to)),
    );
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: point.get().x - startPoint.x },
      { translateY: point.get().y - startPoint.y },
    ],
  }));

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {edges.length > 0 && (
        <LiveRoute segments={segments} viewport={viewport} size={size} />
      )}
      <CanvasLayer viewport={viewport}>
        <Animated.View testID="dragged-card" style={offsetStyle}>
          {children}
        </Animated.View>
      </CanvasLayer>
    </View>
  );
}
