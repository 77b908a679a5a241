import { minutesInDay, minutesInHour } from 'date-fns/constants';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { TimeOfDay } from '../../nodes/trigger/schedule';
import { spacing } from '../../theme';
import { AppText, Button, Field, IconButton, Sheet } from '../shared';
import { ChoiceGrid } from './ChoiceGrid';

const COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimePickerSheetProps {
  isOpen: boolean;
  title: string;
  timeOfDay: TimeOfDay;
  /** Receives `HH:mm` after each tap. */
  onChange(time: string): void;
  onRequestClose(): void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
}

/** Wraps around midnight. */
function addMinutes({ hour, minute }: TimeOfDay, offset: number): TimeOfDay {
  const total =
    (hour * minutesInHour + minute + offset + minutesInDay) % minutesInDay;
  return {
    hour: Math.floor(total / minutesInHour),
    minute: total % minutesInHour,
  };
}

export function TimePickerSheet({
  timeOfDay,
  onChange,
  ...sheetProps
}: TimePickerSheetProps): ReactNode {
  function setTime(changes: Partial<TimeOfDay>): void {
    onChange(formatTimeOfDay({ ...timeOfDay, ...changes }));
  }

  function renderGrid(unit: keyof TimeOfDay, values: number[]): ReactNode {
    const label = t(`triggers.timePicker.${unit}`);
    return (
      <Field label={label}>
        <ChoiceGrid
          aria-label={label}
          cellRole="radio"
          columnCount={COLUMN_COUNT}
          values={values}
          selectedValues={[timeOfDay[unit]]}
          getLabel={formatTwoDigits}
          getAccessibleName={value => `${label} ${formatTwoDigits(value)}`}
          onPress={value => setTime({ [unit]: value })}
        />
      </Field>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      toolbar={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('triggers.timePicker.earlier')}
            onPress={() => setTime(addMinutes(timeOfDay, -1))}
          />
          <AppText variant="display" aria-live="polite" style={styles.time}>
            {formatTimeOfDay(timeOfDay)}
          </AppText>
          <IconButton
            icon={Plus}
            label={t('triggers.timePicker.later')}
            onPress={() => setTime(addMinutes(timeOfDay, 1))}
          />
        </View>
      }
      footer={
        <Button label={t('common.done')} onPress={sheetProps.onRequestClose} />
      }
    >
      {renderGrid('hour', HOURS)}
      {renderGrid('minute', MINUTES)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  time: { fontVariant: ['tabular-nums'] },
});
