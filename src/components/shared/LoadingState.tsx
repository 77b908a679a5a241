import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? t('common.loading')}
        size="large"
        color={colors.primary}
      />
      {message ? <AppText tone="muted">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
