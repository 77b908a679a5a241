import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { createId } from '../../model/id';
import {
  conditionSchema,
  getConditionProblem,
  type FilterCondition,
} from '../../nodes/data/queryTable';
import type { FieldProps } from '../fields/fieldProps';
import { Chip, ChipRow, Field } from '../shared';
import { ConditionCard } from './ConditionCard';
import { useNamedTable } from './useNamedTable';

export function RowFilterField({
  field,
  value,
  onChange,
  error,
  config,
}: FieldProps): ReactElement {
  const conditions = conditionSchema.array().parse(value);
  // A card holds state, which must not pass to its successor on removal.
  const [rowIds, setRowIds] = useState(() => conditions.map(() => createId()));
  const table = useNamedTable(config.table);
  const columnNames = table?.columns.map(({ name }) => name) ?? [];

  function addCondition(): void {
    setRowIds([...rowIds, createId()]);
    onChange([
      ...conditions,
      { field: columnNames[0] ?? '', operator: 'equals', value: '' },
    ]);
  }

  function removeCondition(removedIndex: number): void {
    setRowIds(rowIds.filter((_, index) => index !== removedIndex));
    onChange(conditions.filter((_, index) => index !== removedIndex));
  }

  function renderCondition(
    condition: FilterCondition,
    index: number,
  ): ReactElement {
    return (
      <ConditionCard
        key={rowIds[index]}
        condition={condition}
        number={index + 1}
        columnNames={columnNames}
        error={error ? getConditionProblem(condition) : null}
        onChange={changes =>
          onChange(
            conditions.map((other, otherIndex) =>
              otherIndex === index ? { ...condition, ...changes } : other,
            ),
          )
        }
        onRemove={() => removeCondition(index)}
      />
    );
  }

  return (
    <Field
      label={field.label}
      hint={conditions.length > 1 ? t('data.filter.hint') : undefined}
    >
      {conditions.map(renderCondition)}
      <ChipRow>
        <Chip
          icon={Plus}
          tone="primary"
          label={t('data.filter.add')}
          onPress={addCondition}
        />
      </ChipRow>
    </Field>
  );
}
