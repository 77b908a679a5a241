import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  formatRoute,
  getEdgeRoute,
  getSegmentBounds,
} from './geometry/edgeRoute';
import { getEdgeEnds, type SceneEdge } from './geometry/scene';

export const EDGE_WIDTH = 2;

/** Draws straight parts as plain views, and each curved part in an `Svg` of its own size. */
export const EdgeCurve = memo(function EdgeCurveContent({
  color,
  strokeWidth,
  ...sceneEdge
}: SceneEdge & { color: string; strokeWidth: number }): ReactElement[] {
  const { from, to } = getEdgeEnds(sceneEdge);
  return getEdgeRoute(from, to, sceneEdge.laneX).map((segment, index) => {
    const margin = segment.controls ? strokeWidth : strokeWidth / 2;
    const { x, y, width, height } = getSegmentBounds(segment, margin);
    const frame = { left: x, top: y, width, height };
    return segment.controls ? (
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
    ) : (
      <View
        key={index}
        style={[styles.part, frame, { backgroundColor: color }]}
      />
    );
  });
});

const styles = StyleSheet.create({ part: { position: 'absolute' } });
