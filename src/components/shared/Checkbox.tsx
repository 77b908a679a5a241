import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  PRESSED_OPACITY,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';

interface CheckboxProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The box alone, for a `ListRow` with `role="checkbox"`. */
export function CheckboxIndicator({
  isChecked,
}: {
  isChecked: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.box,
        isChecked
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.edge },
      ]}
    >
      {isChecked && (
        <Check size={16} strokeWidth={3} color={colors.onPrimary} />
      )}
    </View>
  );
}

export function Checkbox({
  label,
  value,
  onValueChange,
}: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CheckboxIndicator isChecked={value} />
      <AppText style={styles.label}>{label}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
  },
  label: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
