import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { t } from '../../i18n';
import {
  findWeekdayPreset,
  sortWeekdays,
  WEEKDAY_PRESETS,
  WEEKDAYS,
  type Weekday,
} from '../../nodes/trigger/weekdays';
import type { FieldProps } from '../fields/fieldProps';
import { Chip, ChipRow, Field } from '../shared';
import { ChoiceGrid } from './ChoiceGrid';

export function WeekdaysField({
  field,
  value,
  onChange,
  error,
}: FieldProps): ReactNode {
  const days = sortWeekdays(Array.isArray(value) ? value : []);
  // Three enlarged letters do not fit a seventh of a phone's width.
  const labelLength = useWindowDimensions().fontScale > 1 ? 'narrow' : 'short';
  const selectedPreset = findWeekdayPreset(days);

  // Ascending, as in the default, so that an equal selection is no edit.
  function setDays(newDays: readonly Weekday[]): void {
    onChange([...newDays].sort());
  }

  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <ChoiceGrid
        aria-label={field.label}
        cellRole="checkbox"
        columnCount={WEEKDAYS.length}
        values={WEEKDAYS}
        selectedValues={days}
        getLabel={day => t(`triggers.weekdays.${labelLength}.${day}`)}
        getAccessibleName={day => t(`triggers.weekdays.long.${day}`)}
        onPress={day =>
          setDays(
            days.includes(day)
              ? days.filter(other => other !== day)
              : [...days, day],
          )
        }
      />
      <ChipRow>
        {WEEKDAY_PRESETS.map(preset => (
          <Chip
            key={preset.name}
            role="radio"
            label={t(`triggers.weekdays.${preset.name}`)}
            isSelected={preset === selectedPreset}
            onPress={() => setDays(preset.days)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
