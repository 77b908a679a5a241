import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  getTint,
  PRESSED_OPACITY,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';

interface StatusChipProps {
  label: string;
  tone: Tone;
  /** Makes the chip a button with a full-size touch target. */
  onPress?: () => void;
}

export function StatusChip({
  label,
  tone,
  onPress,
}: StatusChipProps): ReactElement {
  const color = useTheme().colors[tone];
  const chip = (
    <View style={[styles.chip, getTint(color)]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText
        variant="monoSmall"
        tone={tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
  if (!onPress) {
    return chip;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {chip}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
