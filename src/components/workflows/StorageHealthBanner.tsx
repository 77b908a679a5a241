import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useToastConstraint } from '../../hooks/useToastConstraint';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Banner } from '../shared';

/** Reports a failed write or unreadable records; renders nothing while storage is healthy. */
export function StorageHealthBanner(): ReactNode {
  const { hasWriteFailed, corruptKeys } = useStore(useServices().storageHealth);
  useToastConstraint({ handledErrorCode: 'engine.writeFailed' });
  if (hasWriteFailed) {
    return (
      <Banner
        tone="error"
        title={t('workflows.storage.writeFailedTitle')}
        text={t('workflows.storage.writeFailed')}
        style={styles.banner}
      />
    );
  }
  return (
    corruptKeys.length > 0 && (
      <Banner
        tone="warning"
        text={t('workflows.storage.corrupt', { count: corruptKeys.length })}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.lg, marginBottom: 0 },
});
