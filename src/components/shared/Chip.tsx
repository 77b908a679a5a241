import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  getTint,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `removable` shows a cross, and `onPress` removes; `dropdown` shows a chevron; `token` is tinted mono text. */
  variant?: 'plain' | 'removable' | 'dropdown' | 'token';
  /** Use `radio` or `checkbox` for a choice, so that `isSelected` is announced. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
  'aria-label'?: string;
}

const TRAILING_ICONS: Record<string, LucideIcon | undefined> = {
  removable: X,
  dropdown: ChevronDown,
};

export function Chip({
  label,
  onPress,
  variant = 'plain',
  role = 'button',
  isSelected = false,
  icon: Icon,
  tone,
  'aria-label': accessibleName = variant === 'removable'
    ? t('common.removeItem', { label })
    : label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const TrailingIcon = TRAILING_ICONS[variant];
  const isToken = variant === 'token';
  const contentTone = tone ?? (isSelected || isToken ? 'primary' : 'text');
  const color = colors[contentTone];
  const { backgroundColor: tintColor } = getTint(color);

  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            { backgroundColor: colors.surface, borderColor: colors.border },
            isSelected && { backgroundColor: tintColor, borderColor: color },
            isToken && [styles.token, { backgroundColor: tintColor }],
            pressed && { backgroundColor: colors.border },
          ]}
        >
          {Icon && (
            <View>
              <Icon size={15} color={color} />
            </View>
          )}
          <AppText
            variant={isToken ? 'mono' : 'label'}
            tone={contentTone}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          {TrailingIcon && (
            <View>
              <TrailingIcon size={14} color={color} />
            </View>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 240,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  token: {
    minHeight: 28,
    paddingHorizontal: spacing.sm,
    borderRadius: 6,
    borderWidth: 0,
  },
  label: { flexShrink: 1 },
});
