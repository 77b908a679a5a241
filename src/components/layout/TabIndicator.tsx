import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { radii, useTheme } from '../../theme';
import { SLIDE_TIMING } from '../../theme/motion';

/** How far the bar's top edge rises above the active tab. */
export const CURVE_HEIGHT = 18;
const CURVE_WIDTH = 88;
const CIRCLE_SIZE = 42;
// Both ends meet the center of the bar's 1 dp top border.
const CURVE_PATH = 'M0 18.5 C20 18.5 21 1 44 1 C67 1 68 18.5 88 18.5';
const CURVE_FILL_PATH = `${CURVE_PATH} V20 H0 Z`;

interface TabIndicatorProps {
  activeIndex: number;
  tabWidth: number;
  /** The active tab's icon. */
  children: ReactNode;
}

/** The raised edge and the filled circle. It slides by transform, so the Svg is never redrawn. */
export function TabIndicator({
  activeIndex,
  tabWidth,
  children,
}: TabIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(activeIndex * tabWidth, SLIDE_TIMING) },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.indicator, { width: tabWidth }, slideStyle]}
    >
      <Svg width={CURVE_WIDTH} height={CURVE_HEIGHT + 2}>
        <Path d={CURVE_FILL_PATH} fill={colors.bar} />
        <Path d={CURVE_PATH} fill="none" stroke={colors.border} />
      </Svg>
      <View style={[styles.circle, { backgroundColor: colors.primary }]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    marginTop: -11,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
