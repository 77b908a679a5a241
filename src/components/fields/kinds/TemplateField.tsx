import type { ReactElement } from 'react';
import { formatValue } from '../../../model/json';
import type { FieldKindProps } from '../fieldProps';
import { TemplateInput } from '../TemplateInput';

export function TemplateField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'template'>): ReactElement {
  return (
    <TemplateInput
      label={field.label}
      hint={field.hint}
      error={error}
      example={field.example}
      isMultiline={field.isMultiline}
      isCode={field.isCode}
      value={formatValue(value)}
      onChange={onChange}
    />
  );
}
