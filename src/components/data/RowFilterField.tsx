import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import {
  conditionSchema,
  getConditionProblem,
  type FilterCondition,
} from '../../nodes/data/queryTable';
import type { FieldProps } from '../fields/fieldProps';
import { AddEntryChip } from '../fields/listControls';
import { Field } from '../shared';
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
  // Part of each card's key: a card holds state, which must not pass to its successor on removal.
  const [removalCount, setRemovalCount] = useState(0);
  const table = useNamedTable(config.table);
  const columnNames = table?.columns.map(({ name }) => name) ?? [];

  function addCondition(): void {
    onChange([
      ...conditions,
      { field: columnNames[0] ?? '', operator: 'equals', value: '' },
    ]);
  }

  function removeCondition(removedIndex: number): void {
    setRemovalCount(removalCount + 1);
    onChange(conditions.filter((_, index) => index !== removedIndex));
  }

  function renderCondition(
    condition: FilterCondition,
    index: number,
  ): ReactElement {
    return (
      <ConditionCard
        key={`${removalCount}/${index}`}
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
      <AddEntryChip label={t('data.filter.add')} onPress={addCondition} />
    </Field>
  );
}
