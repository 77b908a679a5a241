import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getTransform, type Viewport } from './viewport';

/** Shows children that are positioned in canvas coordinates. */
export function CanvasLayer({
  viewport,
  children,
  ...viewProps
}: ViewProps & { viewport: Viewport }): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = getTransform(viewport);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View {...viewProps} style={[styles.layer, transformStyle]}>
      {/* Fabric compares the direct children of a changed view, and the layer changes on every frame. */}
      <View collapsable={false}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
});
