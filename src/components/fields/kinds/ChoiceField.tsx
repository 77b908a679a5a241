import type { ReactElement } from 'react';
import { formatValue } from '../../../model/json';
import { Chip, ChipRow, Field, SegmentedControl } from '../../shared';
import type { FieldKindProps } from '../fieldProps';

const MAX_SEGMENT_COUNT = 3;

export function ChoiceField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'choice'>): ReactElement {
  const { label, hint, options } = field;
  return (
    <Field label={label} hint={hint} error={error}>
      {options.length <= MAX_SEGMENT_COUNT ? (
        <SegmentedControl
          label={label}
          options={options}
          value={formatValue(value)}
          onValueChange={onChange}
        />
      ) : (
        <ChipRow role="radiogroup" aria-label={label}>
          {options.map(option => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
