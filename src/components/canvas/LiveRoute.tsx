import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { Size } from '../../workflow/layout/cardLayout';
import { EDGE_WIDTH } from './EdgeCurve';
import type { Segment } from './geometry/edgeRoute';
import { formatRoute, getRouteFrame } from './geometry/routePath';
import { getTransform, type Viewport } from './viewport';

interface LiveRouteProps {
  /** In canvas coordinates. */
  segments: DerivedValue<Segment[]>;
  viewport: Viewport;
  size: Size;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws the edges that follow a finger. Android allocates a bitmap of the `Svg`'s size for each move, so it covers only them. */
export function LiveRoute({
  segments,
  viewport,
  size,
}: LiveRouteProps): ReactElement {
  const { colors } = useTheme();
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = getRouteFrame(
      segments.get(),
      getTransform(viewport),
      size,
    );
    return { left: x, top: y, width, height };
  });
  const animatedProps = useAnimatedProps(() => {
    const { x, y, scale } = getTransform(viewport);
    const frame = getRouteFrame(segments.get(), { x, y, scale }, size);
    return {
      d: formatRoute(segments.get(), { x: x - frame.x, y: y - frame.y, scale }),
      strokeWidth: EDGE_WIDTH * scale,
    };
  });
  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <Svg width="100%" height="100%">
        <AnimatedPath
          animatedProps={animatedProps}
          fill="none"
          stroke={colors.primary}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute' } });
