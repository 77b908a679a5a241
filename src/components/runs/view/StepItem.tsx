import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import type { Step } from '../../../model/run';
import { DISABLED_OPACITY, spacing, useTheme } from '../../../theme';
import { AppText, Banner, Button } from '../../shared';
import { LoggedNodeBadge } from '../LoggedNodeBadge';
import { RecoveryActionButton } from '../RecoveryActionButton';
import { getDisplayStatus, hasStepStarted } from '../describeStep';
import { STEP_BADGE_SIZE, StepHeader } from './StepHeader';
import { StepValues } from './StepValues';

const EXTERNAL_ERROR_CODES = new Set<Step['errorCode']>([
  'engine.interrupted',
  'engine.noConnection',
]);

/** Returns whether an edit of the workflow can resolve the step's error. */
function isFixableInEditor({ errorCode, recoveryAction }: Step): boolean {
  return (
    !EXTERNAL_ERROR_CODES.has(errorCode) &&
    recoveryAction?.kind !== 'permission'
  );
}

interface StepItemProps {
  step: Step;
  isLast: boolean;
  isExpanded: boolean;
  isErrorHandled: boolean;
  onToggle(step: Step): void;
  onFix(step: Step): void;
}

/** One entry of the run's timeline. */
export function StepItem({
  step,
  isLast,
  isExpanded,
  isErrorHandled,
  onToggle,
  onFix,
}: StepItemProps): ReactElement {
  const { colors } = useTheme();
  const error = getDisplayStatus(step) === 'error' ? step.error : null;
  const hasDetails = isExpanded || error !== null || step.warnings.length > 0;
  return (
    <View testID="run-step" style={styles.item}>
      <View style={styles.rail}>
        <View style={!hasStepStarted(step) && styles.dimmed}>
          <LoggedNodeBadge
            type={step.type}
            variantId={step.variantId}
            size={STEP_BADGE_SIZE}
          />
        </View>
        {!isLast && (
          <View style={[styles.line, { backgroundColor: colors.border }]} />
        )}
      </View>
      <View style={styles.content}>
        <StepHeader
          step={step}
          isExpanded={isExpanded}
          onPress={() => onToggle(step)}
        />
        {hasDetails && (
          <View style={styles.details}>
            {step.warnings.map((warning, index) => (
              <Banner key={index} tone="warning" text={warning} />
            ))}
            {error !== null && <Banner tone="error" text={error} />}
            {error !== null && isErrorHandled && (
              <AppText variant="caption" tone="muted">
                {t('runs.step.handled')}
              </AppText>
            )}
            {step.recoveryAction && (
              <RecoveryActionButton action={step.recoveryAction} />
            )}
            {error !== null && isFixableInEditor(step) && (
              <Button
                variant={step.recoveryAction ? 'text' : 'outline'}
                label={t('runs.step.fix')}
                onPress={() => onFix(step)}
              />
            )}
            {isExpanded && <StepValues key={step.nodeId} step={step} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', paddingTop: spacing.sm },
  dimmed: { opacity: DISABLED_OPACITY },
  line: {
    flex: 1,
    width: 2,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    borderRadius: 1,
  },
  content: { flex: 1 },
  details: { gap: spacing.sm, paddingBottom: spacing.sm },
});
