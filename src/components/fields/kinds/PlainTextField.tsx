import type { ReactElement } from 'react';
import { formatValue } from '../../../model/json';
import { TextField } from '../../shared';
import type { FieldKindProps } from '../fieldProps';
import { formatExample } from '../formatExample';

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
      placeholder={formatExample(field.example)}
      isMono={field.isCode}
      value={formatValue(value)}
      onChangeText={onChange}
    />
  );
}
