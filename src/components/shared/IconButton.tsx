import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  DISABLED_OPACITY,
  radii,
  TOUCH_TARGET_SIZE,
  useTheme,
  type Tone,
} from '../../theme';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `outline` is a bordered circle; `plain` is the icon alone. */
  variant?: 'outline' | 'plain';
  tone?: Tone | 'text';
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outline',
  tone = 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View
          // Android drops the radius of a flattened view that gains a background (react-native#52415).
          collapsable={false}
          style={[
            styles.circle,
            variant === 'outline' && [
              styles.outlined,
              { backgroundColor: colors.surface, borderColor: colors.border },
            ],
            pressed && { backgroundColor: colors.border },
          ]}
        >
          <Icon size={20} color={colors[tone]} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
