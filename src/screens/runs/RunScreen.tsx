import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenHeader } from '../../components/layout';
import { RunStatusChip } from '../../components/runs/RunStatusChip';
import { RunView } from '../../components/runs/view/RunView';
import { EmptyState, ErrorState, LoadingState } from '../../components/shared';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useRun } from '../../hooks/useRun';
import { t } from '../../i18n';
import type { Run } from '../../model/run';
import { getErrorMessage } from '../../nodes/getErrorMessage';
import { spacing } from '../../theme';

function RunHeader({
  run,
  onBack,
}: {
  run: Run;
  onBack(): void;
}): ReactElement {
  return (
    <ScreenHeader
      title={run.workflowName}
      subtitle={t(`runs.origins.${run.origin}`)}
      onBack={onBack}
      trailing={
        <View
          accessible
          testID="run-status"
          aria-live="polite"
          style={styles.status}
        >
          <RunStatusChip run={run} />
        </View>
      }
    />
  );
}

export function RunScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  const { state, retry } = useRun(useRouteParams<'Run'>().runId);

  if (state.status === 'loaded') {
    return (
      <Screen header={<RunHeader run={state.run} onBack={goBack} />}>
        <RunView key={state.run.id} run={state.run} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t('runs.view.title')} onBack={goBack} />}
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
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { paddingRight: spacing.xs } });
