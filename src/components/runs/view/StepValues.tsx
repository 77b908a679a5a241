import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import type { Step } from '../../../model/run';
import { showToast } from '../../../store/toasts';
import { spacing } from '../../../theme';
import { JsonTree } from '../../json/JsonTree';
import { AppText, Card, IconButton, SegmentedControl } from '../../shared';

const SIDES = ['input', 'output'] as const;

/** A step's input or output as a tree, with a copy button. */
export function StepValues({ step }: { step: Step }): ReactElement {
  const { clipboard } = useServices().platform;
  const [side, setSide] = useState<(typeof SIDES)[number]>(
    step.status === 'ok' ? 'output' : 'input',
  );
  const value = step[side];
  const isEmpty = Object.keys(value).length === 0;

  function copyValue(): void {
    clipboard.setText(JSON.stringify(value, null, 2));
    showToast({ message: t('common.copied') });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('runs.step.details')}
          options={SIDES.map(name => ({
            value: name,
            label: t(`runs.step.${name}`),
          }))}
          value={side}
          onValueChange={setSide}
          style={styles.sides}
        />
        <IconButton
          variant="plain"
          tone="muted"
          icon={Copy}
          label={t(`runs.step.copy.${side}`)}
          isDisabled={isEmpty}
          onPress={copyValue}
        />
      </View>
      <View style={styles.body}>
        {isEmpty ? (
          <AppText variant="caption" tone="muted">
            {t(`runs.step.empty.${side}`)}
          </AppText>
        ) : (
          <JsonTree key={side} value={value} />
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
  sides: { flex: 1 },
  body: {
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
});
