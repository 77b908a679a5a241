import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { formatLine } from '../../nodes/summaryText';
import type { RowListState } from '../../services/tables/rowList';
import { spacing } from '../../theme';
import {
  Banner,
  EmptyState,
  Field,
  LoadingState,
  ProgressBar,
} from '../shared';

interface RowListFooterProps {
  list: RowListState;
  searchText: string;
  onRetry(): void;
}

/** Says why the rows end here: loading, searching, a failure or no match. */
export function RowListFooter({
  list: { rows, status, progress, error },
  searchText,
  onRetry,
}: RowListFooterProps): ReactNode {
  if (status === 'failed') {
    return (
      <Banner
        tone="error"
        text={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
        style={styles.error}
      />
    );
  }
  if (searchText === '') {
    return status === 'loading' && rows.length === 0 && <LoadingState />;
  }
  if (status === 'loading') {
    return (
      <Field label={t('data.search.progress')} style={styles.progress}>
        <ProgressBar
          label={t('data.search.progress')}
          progress={progress}
          tone="data"
        />
      </Field>
    );
  }
  return (
    rows.length === 0 && (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={t('data.search.noResults')}
        message={t('data.search.noResultsMessage', {
          text: formatLine(searchText),
        })}
        style={styles.noResults}
      />
    )
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.md },
  noResults: { marginTop: spacing.lg },
  progress: { paddingVertical: spacing.lg },
});
