import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { radii, spacing, useTheme } from '../../theme';
import { getNode } from '../../workflow/edits/nodeEdits';
import { getCompletedFraction } from '../fields/NodeFormSheet';
import { AppText, Button, IconButton, ProgressBar } from '../shared';
import type { GuidedSetup } from './useGuidedSetup';

interface GuideCardProps {
  guidedSetup: GuidedSetup;
  workflow: Workflow;
  hasPassedTest: boolean;
  onOpenNode(nodeId: string): void;
  onTestRun(): void;
  onSave(): void;
}

interface GuideStage {
  title: string;
  message: string;
  action: string;
  onPress(): void;
}

function getStage({
  guidedSetup: { nextStep },
  workflow,
  hasPassedTest,
  onOpenNode,
  onTestRun,
  onSave,
}: GuideCardProps): GuideStage {
  if (nextStep) {
    const { nodeId, stepNumber, stepCount } = nextStep;
    return {
      title:
        stepCount > 1
          ? t('canvas.guide.step', { stepNumber, stepCount })
          : t('canvas.guide.onlyStep'),
      message: t('canvas.guide.setUp', {
        label: getNode(workflow, nodeId).label,
      }),
      action: t('canvas.guide.continue'),
      onPress: () => onOpenNode(nodeId),
    };
  }
  return hasPassedTest
    ? { ...t('canvas.guide.tested', { returnObjects: true }), onPress: onSave }
    : {
        ...t('canvas.guide.ready', { returnObjects: true }),
        onPress: onTestRun,
      };
}

/** Shows the progress of a guided setup and its next action: a form, the test run, then saving. */
export function GuideCard(props: GuideCardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { nextStep, dismiss } = props.guidedSetup;
  const { title, message, action, onPress } = getStage(props);
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          boxShadow: shadows.floating,
        },
      ]}
    >
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="button">{title}</AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {message}
          </AppText>
        </View>
        <Button variant="outline" label={action} onPress={onPress} />
        <IconButton
          variant="plain"
          tone="muted"
          icon={X}
          label={t('canvas.guide.dismiss')}
          onPress={dismiss}
        />
      </View>
      {nextStep?.stepCount !== 1 && (
        <ProgressBar
          label={t('canvas.guide.progress')}
          tone={nextStep ? 'primary' : 'success'}
          progress={nextStep ? getCompletedFraction(nextStep) : 1}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.floating,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  text: { flex: 1, paddingRight: spacing.sm },
});
