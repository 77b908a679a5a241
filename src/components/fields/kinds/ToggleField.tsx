import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, Checkbox, Field, Switch } from '../../shared';
import type { FieldKindProps } from '../fieldProps';

/** A switch, or a checkbox when the field is a required confirmation. */
export function ToggleField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'toggle'>): ReactElement {
  const { label, hint } = field;
  const controlProps = {
    label,
    value: value === true,
    onValueChange: onChange,
  };
  if (field.requiredMessage) {
    return (
      <Field hint={hint} error={error}>
        <Checkbox {...controlProps} />
      </Field>
    );
  }
  return (
    <Field error={error}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText>{label}</AppText>
          {hint ? (
            <AppText variant="caption" tone="muted">
              {hint}
            </AppText>
          ) : null}
        </View>
        <Switch {...controlProps} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
