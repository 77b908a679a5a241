import type { ReactElement } from 'react';
import { formatValue } from '../../../model/json';
import { TextField } from '../../shared';
import type { FieldKindProps } from '../fieldProps';

export function PlainTextField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'text'>): ReactElement {
  return (
    <TextField
      label={field.label}
      hint={field.hint}
      error={error}
      placeholder={field.example}
      isMono={field.isCode}
      value={formatValue(value)}
      onChangeText={onChange}
    />
  );
}
