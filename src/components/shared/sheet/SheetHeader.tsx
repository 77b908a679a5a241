import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { radii, spacing, useTheme } from '../../../theme';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { IconButton } from '../IconButton';
import { SheetContext } from './SheetContext';

/** The sheet's drag handle. It reads a context because `handleComponent` accepts no custom props. */
export function SheetHeader(): ReactElement | null {
  const { colors } = useTheme();
  const sheet = useContext(SheetContext);
  if (!sheet) {
    return null;
  }
  const { title, subtitle, icon, tone, onRequestClose } = sheet.options;

  return (
    <View
      testID="sheet-header"
      onLayout={event =>
        sheet.onHeaderHeightChange(event.nativeEvent.layout.height)
      }
      style={styles.header}
    >
      <View style={[styles.indicator, { backgroundColor: colors.edge }]} />
      <View style={styles.row}>
        {icon && <IconBadge icon={icon} tone={tone} size={40} />}
        <View style={styles.text}>
          <AppText
            role="heading"
            aria-live="polite"
            variant="heading"
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caps" tone="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={onRequestClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, gap: spacing.xs },
  indicator: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
