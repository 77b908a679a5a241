import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  getTint,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name; not displayed. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onValueChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const selectedColor = getTint(colors.primary).backgroundColor;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: colors.input, borderColor: colors.border },
        style,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={[
              styles.target,
              isTextEnlarged ? styles.sizedByLabel : styles.equalWidth,
            ]}
          >
            {({ pressed }) => (
              <View
                // Android drops the radius of a flattened view that gains a background (react-native#52415).
                collapsable={false}
                style={[
                  styles.segment,
                  pressed && { backgroundColor: colors.pressed },
                  isSelected && { backgroundColor: selectedColor },
                ]}
              >
                <AppText
                  variant="bodyStrong"
                  tone={isSelected ? 'primary' : 'muted'}
                  numberOfLines={2}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  equalWidth: { flex: 1 },
  sizedByLabel: { flexGrow: 1, flexShrink: 1 },
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 7,
  },
  label: { textAlign: 'center' },
});
