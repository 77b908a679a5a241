import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { t } from '../../../i18n';
import { formatClockTime } from '../../../i18n/formatTime';
import { isRunFinished, type RunSummary } from '../../../model/run';
import { spacing } from '../../../theme';
import { AppText, ListRow, type RowPosition } from '../../shared';
import { describeWait, formatRunDuration, joinDetails } from '../describeRun';
import { LoggedNodeBadge } from '../LoggedNodeBadge';
import { RunStatusChip } from '../RunStatusChip';

interface RunRowProps {
  run: RunSummary;
  position: RowPosition;
  nowMs: number;
}

function describeSteps(run: RunSummary, nowMs: number): string {
  return isRunFinished(run)
    ? joinDetails([
        t('runs.stepCount', { count: run.executedStepCount }),
        // A no-break space keeps the unit on its number's line.
        formatRunDuration(run, nowMs).replaceAll(' ', '\u00a0'),
      ])
    : t('runs.list.inProgress');
}

export function RunRow({ run, position, nowMs }: RunRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const waitMessage = describeWait(run, nowMs);
  const warning =
    waitMessage === null && run.error === null ? run.warning : null;
  const detail =
    warning === null
      ? (waitMessage ?? run.error ?? describeSteps(run, nowMs))
      : t('runs.list.warning', { warning });
  const status = (
    <>
      <RunStatusChip run={run} />
      <AppText variant="caption" tone="muted">
        {formatClockTime(run.startedAt)}
      </AppText>
    </>
  );
  return (
    <ListRow
      testID="run-row"
      title={run.workflowName}
      subtitle={joinDetails([run.isTest && t('runs.origins.test'), detail])}
      subtitleTone={warning === null ? 'muted' : 'warning'}
      position={position}
      leading={<LoggedNodeBadge type={run.triggerType} />}
      trailing={!isNarrow && <View style={styles.trailing}>{status}</View>}
      footer={isNarrow && status}
      onPress={() => navigation.navigate('Run', { runId: run.id })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
