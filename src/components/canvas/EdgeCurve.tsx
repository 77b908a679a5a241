import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  getEdgeRoute,
  getSegmentBounds,
  type Segment,
} from './geometry/edgeRoute';
import { formatRoute } from './geometry/routePath';
import { getEdgeEnds, type SceneEdge } from './geometry/scene';

export const EDGE_WIDTH = 2;

/** Draws an elbow as two borders of a view, and the rounded corner between them. */
function getElbowStyle(
  { from, to, corner, radius }: Extract<Segment, { kind: 'elbow' }>,
  strokeWidth: number,
): ViewStyle {
  const row = corner.y > Math.min(from.y, to.y) ? 'Bottom' : 'Top';
  const column = corner.x > Math.min(from.x, to.x) ? 'Right' : 'Left';
  return {
    [`border${row}Width`]: strokeWidth,
    [`border${column}Width`]: strokeWidth,
    [`border${row}${column}Radius`]: radius,
  };
}

/** Only a curve needs an `Svg`, which has the curve's size; lines and elbows are plain views. */
export const EdgeCurve = memo(function EdgeCurveContent({
  color,
  strokeWidth,
  ...sceneEdge
}: SceneEdge & { color: string; strokeWidth: number }): ReactElement[] {
  const { from, to } = getEdgeEnds(sceneEdge);
  return getEdgeRoute(from, to, sceneEdge.laneX).map((segment, index) => {
    const { x, y, width, height } = getSegmentBounds(segment, strokeWidth / 2);
    const frame = { left: x, top: y, width, height };
    if (segment.kind !== 'curve') {
      const strokeStyle =
        segment.kind === 'line'
          ? { backgroundColor: color }
          : { ...getElbowStyle(segment, strokeWidth), borderColor: color };
      return <View key={index} style={[styles.part, frame, strokeStyle]} />;
    }
    return (
      <Svg
        key={index}
        width={width}
        height={height}
        style={[styles.part, frame]}
      >
        <Path
          d={formatRoute([segment], { x: -x, y: -y, scale: 1 })}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
        />
      </Svg>
    );
  });
});

const styles = StyleSheet.create({ part: { position: 'absolute' } });
