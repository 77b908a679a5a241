import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import {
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
  const conditions = value as FilterCondition[];
  const table = useNamedTable(config.table);
  const columnNames = table?.columns.map(({ name }) => name) ?? [];

  function renderCondition(
    condition: FilterCondition,
    index: number,
  ): ReactElement {
    return (
      <ConditionCard
        key={index}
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
        onRemove={() =>
          onChange(conditions.filter((_, otherIndex) => otherIndex !== index))
        }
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
          onPress={() =>
            onChange([
              ...conditions,
              { field: columnNames[0] ?? '', operator: 'equals', value: '' },
            ])
          }
        />
      </ChipRow>
    </Field>
  );
}
