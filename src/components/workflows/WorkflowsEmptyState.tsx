import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ScrollBody } from '../layout';
import { EmptyState } from '../shared';
import { FeaturedTemplates } from '../templates/FeaturedTemplates';
import { WorkflowsIllustration } from './WorkflowsIllustration';

export function WorkflowsEmptyState({
  onCreate,
}: {
  onCreate: () => void;
}): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        illustration={<WorkflowsIllustration />}
        title={t('workflows.empty.title')}
        message={t('workflows.empty.message')}
        action={{ label: t('common.create'), icon: Plus, onPress: onCreate }}
        style={styles.emptyState}
      />
      <FeaturedTemplates />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  emptyState: { padding: 0, paddingBottom: spacing.xs },
});
