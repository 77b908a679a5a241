import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../../hooks/useCopyText';
import { t } from '../../../i18n';
import type { Step } from '../../../model/run';
import { spacing } from '../../../theme';
import { JsonTree } from '../../json/JsonTree';
import { AppText, Card, IconButton, SegmentedControl } from '../../shared';

const VALUE_KINDS = ['input', 'output'] as const;

/** A step's input or output as a tree, with a copy button. */
export function StepValues({ step }: { step: Step }): ReactElement {
  const copyText = useCopyText();
  const [valueKind, setValueKind] = useState<(typeof VALUE_KINDS)[number]>(
    step.status === 'ok' ? 'output' : 'input',
  );
  const value = step[valueKind];
  const isEmpty = Object.keys(value).length === 0;

  return (
    <Card style={styles.card}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('runs.step.details')}
          options={VALUE_KINDS.map(name => ({
            value: name,
            label: t(`runs.step.${name}`),
          }))}
          value={valueKind}
          onValueChange={setValueKind}
          style={styles.valueKinds}
        />
        <IconButton
          variant="plain"
          tone="muted"
          icon={Copy}
          label={t(`runs.step.copy.${valueKind}`)}
          isDisabled={isEmpty}
          onPress={() => copyText(JSON.stringify(value, null, 2))}
        />
      </View>
      <View style={styles.body}>
        {isEmpty ? (
          <AppText variant="caption" tone="muted">
            {t(`runs.step.empty.${valueKind}`)}
          </AppText>
        ) : (
          <JsonTree key={valueKind} value={value} />
        )}
        {step.isTruncated && (
          <AppText variant="caption" tone="warning">
            {t('runs.step.truncated')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingRight: 0, gap: spacing.sm },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  valueKinds: { flex: 1 },
  body: {
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
});
