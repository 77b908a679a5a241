import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { FilterCondition } from '../../nodes/data/queryTable';
import { OPERATORS } from '../../nodes/logic/comparison';
import { spacing } from '../../theme';
import { TemplateInput } from '../fields/TemplateInput';
import { Card, Chip, Field, IconButton, OptionSheet } from '../shared';
import { NamePicker } from './NamePicker';

interface ConditionCardProps {
  condition: FilterCondition;
  /** Starts at 1. */
  number: number;
  columnNames: string[];
  error: string | null;
  onChange(changes: Partial<FilterCondition>): void;
  onRemove(): void;
}

export function ConditionCard({
  condition: { field, operator, value },
  number,
  columnNames,
  error,
  onChange,
  onRemove,
}: ConditionCardProps): ReactElement {
  const [isOperatorOpen, setIsOperatorOpen] = useState(false);
  const operatorLabel = t(`logic.operators.${operator}.label`);
  return (
    <Card style={styles.card}>
      <Field error={error}>
        <View>
          <NamePicker
            isCompact
            label={t('data.filter.column', { number })}
            names={columnNames}
            value={field}
            onChange={name => onChange({ field: name })}
            otherLabel={t('data.columnField.other')}
            example={t('data.filter.columnExample')}
          />
          <View style={styles.operatorRow}>
            <Chip
              variant="dropdown"
              tone="primary"
              label={operatorLabel}
              aria-label={t('data.filter.operator', { number, operatorLabel })}
              onPress={() => setIsOperatorOpen(true)}
            />
            <IconButton
              variant="plain"
              tone="muted"
              icon={X}
              label={t('data.filter.remove', { number })}
              onPress={onRemove}
            />
          </View>
          {operator !== 'isEmpty' && (
            <TemplateInput
              isCompact
              label={t('data.filter.value', { number })}
              example={t('logic.if.right')}
              isCode={operator === 'matchesRegex'}
              value={value}
              onChange={text => onChange({ value: text })}
            />
          )}
        </View>
      </Field>
      <OptionSheet
        isOpen={isOperatorOpen}
        onRequestClose={() => setIsOperatorOpen(false)}
        title={t('logic.if.operator')}
        options={OPERATORS.map(option => ({
          value: option,
          label: t(`logic.operators.${option}.label`),
        }))}
        value={operator}
        onValueChange={option => onChange({ operator: option })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
  operatorRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
