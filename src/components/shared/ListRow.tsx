import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export type RowPosition = 'first' | 'middle' | 'last' | 'only';

interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'testID'
> {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  subtitleTone?: Tone;
  /** Line limit of the title and of the subtitle. Defaults to 2; 0 is unlimited. */
  maxLineCount?: number;
  icon?: LucideIcon;
  /** The icon badge's tone. */
  tone?: Tone;
  /** Shown before the text in place of an icon badge. */
  leading?: ReactNode;
  /** Non-interactive content after the text, such as a `StatusChip`. */
  trailing?: ReactNode;
  /** Non-interactive content below the text. */
  footer?: ReactNode;
  /** A control with its own touch target, such as a `Switch` or a `Button`. */
  control?: ReactNode;
  hasChevron?: boolean;
  /** Draws the row as that part of a card, for FlashList items. Omit inside a `ListGroup`. */
  position?: RowPosition;
  /** Mutes the row without fading it, since its subtitle may give the reason. */
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) {
    return 'only';
  }
  if (index === 0) {
    return 'first';
  }
  return index === rowCount - 1 ? 'last' : 'middle';
}

export function ListRow({
  title,
  subtitle,
  titleTone,
  subtitleTone = 'muted',
  maxLineCount = 2,
  icon,
  tone,
  leading,
  trailing,
  footer,
  control,
  hasChevron = false,
  position,
  isDisabled = false,
  onPress,
  onLongPress,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {icon ? (
        <IconBadge icon={icon} tone={isDisabled ? 'muted' : tone} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          tone={isDisabled ? 'muted' : titleTone}
          numberOfLines={maxLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone={subtitleTone}
            numberOfLines={maxLineCount}
          >
            {subtitle}
          </AppText>
        ) : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {trailing}
      {hasChevron && !isDisabled && (
        <ChevronRight size={18} color={colors.muted} />
      )}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        position && [
          styles.cardPart,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        (position === 'first' || position === 'only') && styles.cardTop,
        (position === 'last' || position === 'only') && styles.cardBottom,
        style,
      ]}
    >
      {onPress ? (
        <Pressable
          role="button"
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={({ pressed }) => [
            styles.content,
            pressed && { backgroundColor: colors.pressed },
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible {...accessibilityProps} style={styles.content}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  control: { paddingRight: spacing.sm },
  cardPart: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  cardTop: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
