import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { formatDuration } from '../../../i18n/formatTime';
import type { Step } from '../../../model/run';
import {
  PRESSED_OPACITY,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
  type Tone,
} from '../../../theme';
import { AppText, StatusChip } from '../../shared';
import {
  getDisplayStatus,
  getStepSummary,
  hasStepStarted,
  type StepDisplayStatus,
} from '../describeStep';

export const STEP_BADGE_SIZE = 32;

const STEP_STATUS_TONES: Record<StepDisplayStatus, Tone> = {
  pending: 'muted',
  running: 'primary',
  waiting: 'primary',
  cancelled: 'muted',
  ok: 'success',
  error: 'error',
  skipped: 'muted',
};

interface StepHeaderProps {
  step: Step;
  isExpanded: boolean;
  onPress(): void;
}

/** A step's label, duration, status and summary, as the button that expands it. */
export function StepHeader({
  step,
  isExpanded,
  onPress,
}: StepHeaderProps): ReactElement {
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const { usage } = step;
  const status = getDisplayStatus(step);
  const hasStarted = hasStepStarted(step);
  const hasDuration =
    (status === 'ok' || status === 'error') &&
    step.errorCode !== 'engine.interrupted';
  const summary = getStepSummary(step);
  return (
    <Pressable
      testID="run-step-header"
      role="button"
      aria-expanded={hasStarted ? isExpanded : undefined}
      disabled={!hasStarted}
      onPress={onPress}
      style={({ pressed }) => [styles.header, pressed && styles.pressed]}
    >
      <View style={styles.titleRow}>
        <View style={styles.labelRow}>
          <AppText
            testID="run-step-label"
            variant="bodyStrong"
            tone={hasStarted ? 'text' : 'muted'}
            numberOfLines={2}
            style={styles.label}
          >
            {step.label}
          </AppText>
          {hasStarted && (
            <View>
              <Chevron size={14} color={colors.muted} />
            </View>
          )}
        </View>
        {hasDuration && (
          <AppText variant="mono" tone="muted">
            {formatDuration(step.ms)}
          </AppText>
        )}
        <View testID="run-step-status">
          <StatusChip
            label={t(`runs.stepStatuses.${status}`)}
            tone={STEP_STATUS_TONES[status]}
          />
        </View>
      </View>
      {summary !== '' && (
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {summary}
        </AppText>
      )}
      {usage && (
        <AppText variant="monoSmall" tone="ai" style={styles.usage}>
          {t('runs.step.usage', {
            model: usage.model,
            inputCount: usage.inputTokenCount.toLocaleString(),
            outputCount: usage.outputTokenCount.toLocaleString(),
          })}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
  titleRow: {
    minHeight: STEP_BADGE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  labelRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  usage: { paddingTop: spacing.xs },
});
