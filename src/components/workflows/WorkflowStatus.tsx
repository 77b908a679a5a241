import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { openEditor } from '../../hooks/editorNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useValidationContext } from '../../hooks/useValidationContext';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/formatTime';
import type { Workflow } from '../../model/workflow';
import { spacing } from '../../theme';
import { getRunRefusal } from '../../workflow/validateWorkflow';
import { useProviderWithoutKey } from '../ai/useProviderWithoutKey';
import { useMissingPermissions } from '../permissions/useMissingPermissions';
import { RunStatusChip } from '../runs/RunStatusChip';
import { AppText, StatusChip } from '../shared';
import type { TriggerStatus } from '../triggers/useTriggerStatus';

interface WorkflowStatusProps {
  workflow: Workflow;
  triggerProblem: TriggerStatus['problem'];
  nowMs: number;
}

/** What keeps the workflow from working, or else its last run. Each chip opens its subject. */
export function WorkflowStatus({
  workflow,
  triggerProblem,
  nowMs,
}: WorkflowStatusProps): ReactElement {
  const navigation = useAppNavigation();
  const [permission] = useMissingPermissions(workflow);
  const provider = useProviderWithoutKey(workflow);
  const validationContext = useValidationContext();
  const lastRun = useStore(useServices().runs.state, ({ lastRuns }) =>
    lastRuns.get(workflow.id),
  );

  if (getRunRefusal(workflow, validationContext) !== null) {
    return (
      <StatusChip
        label={t('workflows.card.needsSetup')}
        tone="muted"
        onPress={() => openEditor(navigation, { workflowId: workflow.id })}
      />
    );
  }
  if (permission) {
    return (
      <StatusChip
        label={t('workflows.card.permissionNeeded')}
        tone="warning"
        onPress={() => navigation.navigate('Permission', { permission })}
      />
    );
  }
  if (triggerProblem) {
    return <StatusChip tone="warning" {...triggerProblem} />;
  }
  if (workflow.enabled && provider) {
    return (
      <StatusChip
        label={t('workflows.card.keyNeeded')}
        tone="warning"
        onPress={() => navigation.navigate('ProviderSettings', { provider })}
      />
    );
  }
  if (!lastRun) {
    return (
      <AppText variant="caption" tone="muted">
        {t('workflows.card.neverRun')}
      </AppText>
    );
  }
  return (
    <View style={styles.lastRun}>
      <RunStatusChip
        run={lastRun}
        onPress={() => navigation.navigate('Run', { runId: lastRun.id })}
      />
      <AppText
        variant="caption"
        tone="muted"
        numberOfLines={1}
        style={styles.time}
      >
        {formatRelativeTime(lastRun.startedAt, nowMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lastRun: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
  },
  time: { flexShrink: 1 },
});
