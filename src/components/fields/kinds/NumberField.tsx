import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatValue } from '../../../model/json';
import { spacing } from '../../../theme';
import { AppText, TextField } from '../../shared';
import type { FieldKindProps } from '../fieldProps';

/** Text that is no whole number is reported as `null`, which fails validation. */
export function NumberField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'number'>): ReactElement {
  const [text, setText] = useState(formatValue(value));
  return (
    <TextField
      label={field.label}
      hint={field.hint}
      error={error}
      placeholder={`${field.min}–${field.max}`}
      keyboardType="number-pad"
      value={text}
      onChangeText={newText => {
        setText(newText);
        onChange(/^\d{1,15}$/.test(newText.trim()) ? Number(newText) : null);
      }}
      trailing={
        field.unit ? (
          <AppText tone="muted" style={styles.unit}>
            {field.unit}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: spacing.md } });
