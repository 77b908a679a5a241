import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { GRID_SIZE, type Size } from '../../workflow/layout/cardLayout';
import { getTransform, type Viewport } from './viewport';

interface DotGridProps extends Size {
  viewport: Viewport;
}

/** The grid's scale stays between this and its double, so one small bitmap serves every zoom. */
const MIN_GRID_SCALE = 0.8;
const DOT_DIAMETER = 2.2;
const DASH_LENGTH = 0.1;

/** Drawn once, then moved by less than one cell. */
export const DotGrid = memo(function DotGridContent({
  viewport,
  width,
  height,
}: DotGridProps): ReactElement {
  const { colors } = useTheme();
  const gridWidth = width / MIN_GRID_SCALE + 2 * GRID_SIZE;
  const gridHeight = height / MIN_GRID_SCALE + 2 * GRID_SIZE;
  const rows = Array.from(
    { length: Math.ceil(gridHeight / GRID_SIZE) },
    (_, index) => `M0 ${index * GRID_SIZE}H${gridWidth}`,
  );
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = getTransform(viewport);
    const gridScale =
      scale / 2 ** Math.floor(Math.log2(scale / MIN_GRID_SCALE));
    const cellSize = GRID_SIZE * gridScale;
    return {
      transform: [
        { translateX: (x % cellSize) - cellSize },
        { translateY: (y % cellSize) - cellSize },
        { scale: gridScale },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.grid, transformStyle]}>
      <Svg width={gridWidth} height={gridHeight}>
        <Path
          d={rows.join('')}
          stroke={colors.gridDot}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap="round"
          strokeDasharray={[DASH_LENGTH, GRID_SIZE - DASH_LENGTH]}
        />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', transformOrigin: 'left top' },
});
