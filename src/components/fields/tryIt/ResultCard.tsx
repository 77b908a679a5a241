import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { formatDuration } from '../../../i18n/formatTime';
import { formatValue, isJsonObject } from '../../../model/json';
import { readPath } from '../../../model/path';
import { getTokenCount, type Step } from '../../../model/run';
import { truncateText } from '../../../model/text';
import type { WorkflowNode } from '../../../model/workflow';
import { getConfig, getDefinition } from '../../../nodes/registry';
import { spacing } from '../../../theme';
import { sortOutput } from '../../../workflow/samples/sortOutput';
import { JsonTree } from '../../json/JsonTree';
import { getStepSummary } from '../../runs/describeStep';
import { RecoveryActionButton } from '../../runs/RecoveryActionButton';
import { AppText, Banner, Card, Divider, StatusChip } from '../../shared';
import { ExtractedFields } from './ExtractedFields';

const MAX_INPUT_LENGTH = 600;

interface StepResultProps {
  /** The node as it was tried. */
  node: WorkflowNode;
  step: Step;
}

/** Returns the resolved text of the node's first token field, such as a prompt or a URL. */
function getResolvedInput({ node, step }: StepResultProps): string {
  const field = getDefinition(node.type)
    .getFields(getConfig(node))
    .find(({ kind }) => kind === 'template');
  const input = field && step.input[field.name];
  return typeof input === 'string' ? truncateText(input, MAX_INPUT_LENGTH) : '';
}

function formatStepUsage({ ms, usage }: Step): string {
  const tokenCount = usage && getTokenCount(usage);
  return tokenCount
    ? `${formatDuration(ms)} · ${t('forms.tryIt.tokenCount', { value: tokenCount.toLocaleString() })}`
    : formatDuration(ms);
}

/** One of fixed options as a chip, extracted fields as rows, prose in full, and anything else as a tree, with a summary if it has several values. */
function StepAnswer({ node, step }: StepResultProps): ReactElement {
  const definition = getDefinition(node.type);
  const { output } = step;
  const fields = definition.getOutputFields(getConfig(node));
  const optionField = fields.find(({ options }) => options);
  if (optionField) {
    return (
      <View style={styles.option}>
        <StatusChip
          label={formatValue(readPath(output, optionField.path))}
          tone={definition.category}
        />
      </View>
    );
  }
  if (isJsonObject(output.fields)) {
    return <ExtractedFields fields={output.fields} />;
  }
  const hasOneValue = Object.keys(output).length === 1;
  if (hasOneValue && typeof output.text === 'string') {
    return (
      <>
        <Divider />
        <AppText selectable>{output.text}</AppText>
      </>
    );
  }
  return (
    <>
      {!hasOneValue && (
        <AppText variant="bodyStrong" numberOfLines={1}>
          {getStepSummary(step)}
        </AppText>
      )}
      <Divider />
      <JsonTree value={sortOutput(output, fields)} />
    </>
  );
}

export function ResultCard({
  isOutdated,
  ...result
}: StepResultProps & { isOutdated: boolean }): ReactElement {
  const { step } = result;
  const input = getResolvedInput(result);
  const title = step.error ? t('forms.tryIt.failed') : t('forms.tryIt.result');
  return (
    <Card
      variant="inset"
      role="group"
      aria-label={t('forms.tryIt.result')}
      style={styles.card}
    >
      <View accessible aria-live="polite" style={styles.header}>
        <AppText variant="caps" tone="muted" style={styles.title}>
          {isOutdated ? t('forms.tryIt.outdated') : title}
        </AppText>
        <AppText variant="monoSmall" tone="muted">
          {formatStepUsage(step)}
        </AppText>
      </View>
      {input !== '' && <AppText tone="muted">{input}</AppText>}
      {step.warnings.map(warning => (
        <Banner key={warning} tone="warning" text={warning} />
      ))}
      {step.status === 'ok' && <StepAnswer {...result} />}
      {step.error && <Banner tone="error" text={step.error} />}
      {step.recoveryAction && (
        <RecoveryActionButton action={step.recoveryAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  option: { flexDirection: 'row' },
});
