import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { AppText, Field, SegmentedControl, TextField } from '../../shared';
import type { FieldKindProps } from '../fieldProps';

const UNIT_DURATIONS_MS = { seconds: 1000, minutes: 60_000, hours: 3_600_000 };
const UNITS = ['seconds', 'minutes', 'hours'] as const;
// With large text, the units move below the amount instead of breaking their words.
const MIN_UNIT_WIDTH = 74;

type Unit = (typeof UNITS)[number];

interface DurationEntry {
  text: string;
  unit: Unit;
}

/** Expresses `durationMs` in the largest of `units` that divides it. */
function createEntry(durationMs: unknown, units: Unit[]): DurationEntry {
  if (typeof durationMs !== 'number') {
    return { text: '', unit: 'seconds' };
  }
  const unit =
    units.filter(name => durationMs % UNIT_DURATIONS_MS[name] === 0).at(-1) ??
    'seconds';
  return { text: String(durationMs / UNIT_DURATIONS_MS[unit]), unit };
}

/** Accepts a decimal point or comma; returns `null` for text that is no number. */
function getDurationMs({ text, unit }: DurationEntry): number | null {
  const literal = text.trim().replace(',', '.');
  return /^(\d{1,9}\.?\d*|\.\d+)$/.test(literal)
    ? Math.round(Number(literal) * UNIT_DURATIONS_MS[unit])
    : null;
}

export function DurationField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'duration'>): ReactElement {
  const units = UNITS.filter(unit => UNIT_DURATIONS_MS[unit] < field.max);
  const [entry, setEntry] = useState(() => createEntry(value, units));
  const { fontScale } = useWindowDimensions();
  const hasUnitChoice = units.length > 1;

  function updateEntry(changes: Partial<DurationEntry>): void {
    const newEntry = { ...entry, ...changes };
    setEntry(newEntry);
    onChange(getDurationMs(newEntry));
  }

  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <View style={styles.row}>
        <TextField
          aria-label={field.label}
          keyboardType="decimal-pad"
          isInvalid={Boolean(error)}
          value={entry.text}
          onChangeText={text => updateEntry({ text })}
          style={styles.amount}
          trailing={
            !hasUnitChoice && (
              <AppText tone="muted" style={styles.unit}>
                {t('forms.duration.seconds')}
              </AppText>
            )
          }
        />
        {hasUnitChoice && (
          <SegmentedControl
            label={t('forms.duration.unit')}
            options={units.map(unit => ({
              value: unit,
              label: t(`forms.duration.${unit}`),
            }))}
            value={entry.unit}
            onValueChange={unit => updateEntry({ unit })}
            style={[
              styles.units,
              { minWidth: units.length * MIN_UNIT_WIDTH * fontScale },
            ]}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  amount: { flex: 1, minWidth: 64 },
  units: { flex: 3.6 },
  unit: { paddingRight: spacing.md },
});
