import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  applyOpacity,
  DISABLED_OPACITY,
  getTint,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';

export interface ButtonProps extends Pick<PressableProps, 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline' | 'text' | 'destructive';
  /** Overrides the variant's color. */
  tone?: Tone;
  icon?: LucideIcon;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = variant === 'destructive' ? 'error' : 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[tone];
  const isFilled = variant === 'primary';
  const contentTone = isFilled ? 'onPrimary' : tone;
  const pressedColor = isFilled
    ? applyOpacity(color, 0.8)
    : getTint(color).backgroundColor;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isFilled && { backgroundColor: color },
        (variant === 'outline' || variant === 'destructive') && [
          styles.outlined,
          { borderColor: color },
        ],
        variant === 'text' && styles.textOnly,
        pressed && { backgroundColor: pressedColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[contentTone]} />
      ) : (
        Icon && <Icon size={18} color={colors[contentTone]} />
      )}
      <AppText variant="button" tone={contentTone} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1 },
  textOnly: { paddingHorizontal: spacing.md },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
});
