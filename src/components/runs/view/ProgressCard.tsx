import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { formatDateTime } from '../../../i18n/formatTime';
import { getTokenCount, isRunFinished, type Run } from '../../../model/run';
import { spacing } from '../../../theme';
import { AppText, Card, ProgressBar } from '../../shared';
import {
  describeWait,
  findFailedStep,
  formatRunDuration,
  joinDetails,
} from '../describeRun';
import { RUN_STATUS_TONES } from '../RunStatusChip';

const ELAPSED_TIME_INTERVAL_MS = 1000;

function getTitle(run: Run): string {
  const stepCount = run.steps.length;
  const executedCount = run.executedStepCount;
  if (!isRunFinished(run)) {
    const startedCount = run.steps.filter(
      ({ status }) => status !== 'pending',
    ).length;
    return t('runs.view.stepProgress', {
      stepNumber: Math.max(1, startedCount),
      stepCount,
    });
  }
  const failedStep = findFailedStep(run);
  if (failedStep) {
    return t('runs.view.failedAt', { label: failedStep.label });
  }
  if (executedCount === 0) {
    return t('runs.view.notStarted');
  }
  return executedCount < stepCount
    ? t('runs.view.partialStepCount', { executedCount, stepCount })
    : t('runs.stepCount', { count: stepCount });
}

function getProgress(run: Run): number {
  if (run.status === 'succeeded') {
    return 1;
  }
  const resolvedCount = isRunFinished(run)
    ? run.executedStepCount
    : run.steps.filter(
        ({ status }) => status !== 'pending' && status !== 'running',
      ).length;
  return resolvedCount / Math.max(1, run.steps.length);
}

function formatTokenTotal({ steps }: Run): string | null {
  const count = steps.reduce(
    (sum, { usage }) => sum + (usage ? getTokenCount(usage) : 0),
    0,
  );
  return count === 0
    ? null
    : t('runs.view.tokenCount', { count, value: count.toLocaleString() });
}

export function ProgressCard({ run }: { run: Run }): ReactElement {
  const nowMs = useNow(
    isRunFinished(run) ? undefined : ELAPSED_TIME_INTERVAL_MS,
  );
  const waitMessage = describeWait(run, nowMs);
  const time = formatDateTime(run.startedAt, nowMs);
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {getTitle(run)}
        </AppText>
        <AppText variant="mono" tone="muted">
          {joinDetails([formatRunDuration(run, nowMs), formatTokenTotal(run)])}
        </AppText>
      </View>
      <ProgressBar
        label={t('runs.view.progress')}
        progress={getProgress(run)}
        tone={RUN_STATUS_TONES[run.status]}
      />
      {waitMessage !== null && (
        <AppText variant="label" tone="primary" aria-live="polite">
          {waitMessage}
        </AppText>
      )}
      <AppText variant="caption" tone="muted">
        {joinDetails([
          waitMessage === null ? time : t('runs.view.startedAt', { time }),
          run.isTest && t('runs.view.testNotice'),
        ])}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
