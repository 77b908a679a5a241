import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { t } from '../../i18n';
import {
  PRESSED_OPACITY,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds the back button. */
  onBack?: () => void;
  /** Makes the title a button that edits it; `label` is its accessible name. */
  titleAction?: { label: string; onPress: () => void };
  /** A `StatusChip`, whose changes are announced. */
  status?: ReactNode;
  /** `IconButton`s or another control. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  titleAction,
  status,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Enlarged text beside a control would leave room for only a word or two.
  const isCompact = useWindowDimensions().fontScale > 1 && Boolean(onBack);
  const isStatusBelowTitle = useIsNarrowLayout();
  const statusView = status && (
    <View
      accessible
      aria-live="polite"
      style={isStatusBelowTitle ? styles.inlineStatus : styles.trailingStatus}
    >
      {status}
    </View>
  );
  const titleText = (
    <>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          numberOfLines={1}
          style={styles.text}
        >
          {title}
        </AppText>
        {titleAction && (
          <View>
            <Pencil size={14} color={colors.muted} />
          </View>
        )}
      </View>
      <View style={styles.row}>
        {subtitle ? (
          <AppText
            variant="caps"
            tone="muted"
            numberOfLines={1}
            style={styles.text}
          >
            {subtitle}
          </AppText>
        ) : null}
        {isStatusBelowTitle && statusView}
      </View>
    </>
  );

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + spacing.sm,
          backgroundColor: colors.bar,
          borderColor: colors.border,
        },
      ]}
    >
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {titleAction ? (
        <Pressable
          role="button"
          aria-label={titleAction.label}
          onPress={() => titleAction.onPress()}
          style={({ pressed }) => [styles.title, pressed && styles.pressed]}
        >
          {titleText}
        </Pressable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      {!isStatusBelowTitle && statusView}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  inlineStatus: { marginLeft: 'auto', marginRight: -spacing.xs },
  trailingStatus: { paddingRight: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
});
