import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS, radii, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** The accessible name; not displayed. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  progress,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[tone] }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: 5, borderRadius: radii.pill },
});
