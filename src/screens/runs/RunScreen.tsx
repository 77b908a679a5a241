import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen, ScreenHeader } from '../../components/layout';
import { RunStatusChip } from '../../components/runs/RunStatusChip';
import { RunView } from '../../components/runs/view/RunView';
import { EmptyState, ErrorState, LoadingState } from '../../components/shared';
import { openTab } from '../../hooks/editorNavigation';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useRun } from '../../hooks/useRun';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';

export function RunScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { state, retry } = useRun(useRouteParams<'Run'>().runId);

  if (state.status === 'loaded') {
    const { run } = state;
    return (
      <Screen
        header={
          <ScreenHeader
            title={run.workflowName}
            subtitle={t(`runs.origins.${run.origin}`)}
            onBack={navigation.goBack}
            status={
              <View testID="run-status">
                <RunStatusChip run={run} />
              </View>
            }
          />
        }
      >
        <RunView key={run.id} run={run} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader title={t('runs.view.title')} onBack={navigation.goBack} />
      }
    >
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'failed' && (
        <ErrorState
          title={t('runs.view.loadFailed')}
          message={getErrorMessage(state.error)}
          onRetry={retry}
        />
      )}
      {state.status === 'missing' && (
        <EmptyState
          icon={History}
          tone="muted"
          title={t('runs.view.missingTitle')}
          message={t('runs.view.missingMessage')}
          action={{
            label: t('runs.view.missingAction'),
            variant: 'outline',
            onPress: () => openTab(navigation, 'Runs'),
          }}
        />
      )}
    </Screen>
  );
}
