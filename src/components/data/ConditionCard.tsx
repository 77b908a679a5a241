import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { FilterCondition } from '../../nodes/data/queryTable';
import { OPERATORS } from '../../nodes/logic/comparison';
import { spacing } from '../../theme';
import { RemoveEntryButton } from '../fields/listControls';
import { TemplateInput } from '../fields/TemplateInput';
import { Card, ChipRow, DropdownChip, Field, TextField } from '../shared';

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
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const isTypingColumn = isOtherChosen || !columnNames.includes(field);
  const columnLabel = t('data.filter.column', { number });
  return (
    <Card style={styles.card}>
      <Field error={error}>
        <View style={styles.inputs}>
          {isTypingColumn && (
            <TextField
              aria-label={columnLabel}
              placeholder={t('data.filter.columnExample')}
              autoCapitalize="none"
              value={field}
              onChangeText={name => {
                setIsOtherChosen(true);
                onChange({ field: name });
              }}
            />
          )}
          <View style={styles.header}>
            <View style={styles.chips}>
              <ChipRow>
                {columnNames.length > 0 && (
                  <DropdownChip
                    title={columnLabel}
                    options={[
                      ...columnNames.map(name => ({
                        value: name,
                        label: name,
                      })),
                      { value: null, label: t('data.columnField.other') },
                    ]}
                    value={isTypingColumn ? null : field}
                    onValueChange={name => {
                      setIsOtherChosen(name === null);
                      onChange({ field: name ?? '' });
                    }}
                  />
                )}
                <DropdownChip
                  title={t('data.filter.operator', { number })}
                  options={OPERATORS.map(option => ({
                    value: option,
                    label: t(`logic.operators.${option}.label`),
                  }))}
                  value={operator}
                  onValueChange={option => onChange({ operator: option })}
                />
              </ChipRow>
            </View>
            <RemoveEntryButton
              label={t('data.filter.remove', { number })}
              onPress={onRemove}
            />
          </View>
          {operator !== 'isEmpty' && (
            <TemplateInput
              isCompact
              label={t('data.filter.value', { number })}
              isCode={operator === 'matchesRegex'}
              value={value}
              onChange={text => onChange({ value: text })}
            />
          )}
        </View>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  inputs: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  chips: { flex: 1 },
});
