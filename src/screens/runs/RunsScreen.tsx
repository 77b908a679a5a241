import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../components/layout';
import { RunFilters } from '../../components/runs/list/RunFilters';
import { RunRows } from '../../components/runs/list/RunRows';
import { useRunList } from '../../components/runs/list/useRunList';
import { EmptyState, ErrorState, LoadingState } from '../../components/shared';
import type { TabRouteParams } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';

export function RunsScreen({
  navigation,
  route: { params },
}: BottomTabScreenProps<TabRouteParams, 'Runs'>): ReactElement {
  const filter = params ?? {};
  const { status, summaries, runCount, error, loadNextPage, refresh } =
    useRunList(filter);

  function renderBody(): ReactElement {
    if (status === 'loading') {
      return <LoadingState />;
    }
    if (status === 'failed') {
      return (
        <ErrorState
          title={t('runs.list.loadFailed')}
          message={getErrorMessage(error)}
          onRetry={refresh}
        />
      );
    }
    if (summaries.length > 0) {
      return <RunRows summaries={summaries} onEndReached={loadNextPage} />;
    }
    return runCount > 0 && (filter.workflowId || filter.status) ? (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={t('runs.list.noResultsTitle')}
        message={t('runs.list.noResultsMessage')}
        action={{
          label: t('runs.list.clearFilters'),
          variant: 'outline',
          onPress: () => navigation.replaceParams({}),
        }}
      />
    ) : (
      <EmptyState
        icon={History}
        title={t('runs.list.emptyTitle')}
        message={t('runs.list.emptyMessage')}
        action={{
          label: t('runs.list.emptyAction'),
          variant: 'outline',
          onPress: () => navigation.navigate('Workflows'),
        }}
      />
    );
  }

  const subtitle =
    runCount === 0
      ? t('runs.list.emptySubtitle')
      : t('runs.list.keptCount', { value: runCount.toLocaleString() });
  return (
    <Screen
      header={<ScreenHeader title={t('runs.list.title')} subtitle={subtitle} />}
    >
      {runCount > 0 && (
        <RunFilters filter={filter} onChange={navigation.setParams} />
      )}
      {renderBody()}
    </Screen>
  );
}
