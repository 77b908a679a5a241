import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { openEditor } from '../../hooks/editorNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSummaryContext } from '../../hooks/useSummaryContext';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { spacing, useTheme } from '../../theme';
import { useRunLauncher } from '../runs/useRunLauncher';
import { AppText, Card, Divider, IconButton, Switch } from '../shared';
import { useTriggerStatus } from '../triggers/useTriggerStatus';
import { describeTrigger } from './describeTrigger';
import { NodeIconRow } from './NodeIconRow';
import { TriggerBadge } from './TriggerBadge';
import { useWorkflowSwitch } from './useWorkflowSwitch';
import { WorkflowStatus } from './WorkflowStatus';

const BADGE_SIZE = 40;
const SWITCH_CLEARANCE = 52;

interface WorkflowCardProps {
  workflow: Workflow;
  nowMs: number;
  onOpenMenu: (workflow: Workflow) => void;
}

export const WorkflowCard = memo(function WorkflowCardContent({
  workflow,
  nowMs,
  onOpenMenu,
}: WorkflowCardProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const switchWorkflow = useWorkflowSwitch();
  const launchRun = useRunLauncher();
  const { note, problem } = useTriggerStatus(workflow);
  const description = describeTrigger(workflow, useSummaryContext());
  const { id: workflowId, name } = workflow;

  return (
    <Card testID="workflow-card" style={styles.card}>
      <Pressable
        role="button"
        onPress={() => openEditor(navigation, { workflowId })}
        onLongPress={() => onOpenMenu(workflow)}
        style={({ pressed }) => [
          styles.summary,
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        <TriggerBadge workflow={workflow} size={BADGE_SIZE} />
        <View style={styles.details}>
          <View style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {description}
            </AppText>
            {note !== null && (
              <AppText variant="caption" tone="muted" numberOfLines={2}>
                {note}
              </AppText>
            )}
          </View>
          {workflow.nodes.length > 0 && <NodeIconRow workflow={workflow} />}
        </View>
      </Pressable>
      <View style={styles.switch}>
        <Switch
          key={workflowId}
          label={name}
          value={workflow.enabled}
          onValueChange={isEnabled => switchWorkflow(workflow, isEnabled)}
        />
      </View>
      <View style={styles.divider}>
        <Divider />
      </View>
      <View style={styles.footer}>
        <View style={styles.status}>
          <WorkflowStatus
            workflow={workflow}
            triggerProblem={problem}
            nowMs={nowMs}
          />
        </View>
        <IconButton
          icon={Play}
          label={t('workflows.card.runNow', { name })}
          variant="plain"
          tone="primary"
          onPress={() => launchRun(workflow, 'manual')}
        />
        <IconButton
          icon={EllipsisVertical}
          label={t('workflows.card.more', { name })}
          variant="plain"
          tone="muted"
          onPress={() => onOpenMenu(workflow)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md + 2,
    paddingBottom: spacing.md,
  },
  details: { flex: 1, gap: spacing.sm + 2 },
  text: { paddingRight: SWITCH_CLEARANCE },
  switch: { position: 'absolute', top: spacing.sm + 2, right: spacing.sm },
  divider: { paddingHorizontal: spacing.md + 2 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md + 2,
  },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
