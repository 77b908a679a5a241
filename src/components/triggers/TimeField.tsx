import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import { parseTimeOfDay } from '../../nodes/trigger/schedule';
import { radii, spacing, useTheme } from '../../theme';
import type { FieldProps } from '../fields/fieldProps';
import { AppText, Card, Field } from '../shared';
import { TimePickerSheet } from './TimePickerSheet';

export function TimeField({
  field,
  value,
  onChange,
  error,
}: FieldProps): ReactNode {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = formatValue(value);
  const timeOfDay = parseTimeOfDay(time);
  const text = timeOfDay ? time : t('triggers.schedule.timeRequired');
  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <Card
        variant="inset"
        aria-label={`${field.label}: ${text}`}
        style={styles.control}
        onPress={() => setIsPickerOpen(true)}
      >
        <AppText variant={timeOfDay ? 'display' : 'body'}>{text}</AppText>
        <Clock size={20} color={colors.muted} />
      </Card>
      <TimePickerSheet
        isOpen={isPickerOpen}
        title={field.label}
        timeOfDay={timeOfDay ?? { hour: 0, minute: 0 }}
        onChange={onChange}
        onRequestClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
});
