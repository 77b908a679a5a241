import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { EDGE_WIDTH } from './EdgeCurve';
import { formatRoute, type Segment } from './geometry/edgeRoute';
import { getTransform, type Viewport } from './viewport';

interface LiveRouteProps {
  /** In canvas coordinates. */
  segments: DerivedValue<Segment[]>;
  viewport: Viewport;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws the edges that follow a finger, in one `Svg` of the viewport's size. */
export function LiveRoute({
  segments,
  viewport,
}: LiveRouteProps): ReactElement {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => {
    const transform = getTransform(viewport);
    return {
      d: formatRoute(segments.get(), transform),
      strokeWidth: EDGE_WIDTH * transform.scale,
    };
  });
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={colors.primary}
        strokeLinecap="round"
      />
    </Svg>
  );
}
