import Big from 'big.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatDayHeading } from '../../i18n/formatTime';
import {
  CHART_DAY_COUNT,
  listDailySums,
} from '../../services/tables/dailySums';
import type { Column } from '../../storage/tables/tableRecords';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { AppText, Card, OptionSheet } from '../shared';
import { DailyChart } from './DailyChart';
import { formatSum } from './formatSum';

interface SummaryCardProps {
  column: Column;
  numericColumns: Column[];
  nowMs: number;
  onSelectColumn(name: string): void;
}

/** A column's sum over all rows, above that of the charted days or of a tapped day. */
export function SummaryCard({
  column,
  numericColumns,
  nowMs,
  onSelectColumn,
}: SummaryCardProps): ReactElement {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [dayIndex, setDayIndex] = useState<number | null>(null);
  const days = listDailySums(column, nowMs);
  const day = dayIndex === null ? undefined : days[dayIndex];
  const periodSum =
    day?.sum ?? days.reduce((total, { sum }) => total.plus(sum), new Big(0));
  const period = day
    ? formatDayHeading(day.timeMs, nowMs)
    : t('data.summary.lastDays', { count: CHART_DAY_COUNT });
  const hasChoice = numericColumns.length > 1;

  return (
    <Card style={styles.card}>
      <View>
        <Pressable
          role={hasChoice ? 'button' : undefined}
          disabled={!hasChoice}
          onPress={() => setIsPickerOpen(true)}
          style={({ pressed }) => [
            styles.total,
            pressed && { backgroundColor: colors.pressed },
          ]}
        >
          <View style={styles.columnName}>
            <AppText
              variant="caps"
              tone="muted"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {t('data.summary.sumOf', { name: column.name })}
            </AppText>
            {hasChoice && (
              <View>
                <ChevronDown size={14} color={colors.muted} />
              </View>
            )}
          </View>
          <AppText variant="display" testID="table-sum">
            {formatSum(new Big(column.sum))}
          </AppText>
        </Pressable>
        <AppText variant="caption" tone="muted" aria-live="polite">
          {!day && periodSum.eq(column.sum)
            ? period
            : t('data.summary.periodSum', {
                period,
                sum: formatSum(periodSum),
              })}
        </AppText>
      </View>
      <DailyChart
        days={days}
        nowMs={nowMs}
        highlightedIndex={dayIndex ?? CHART_DAY_COUNT - 1}
        onPressDay={index => setDayIndex(index === dayIndex ? null : index)}
      />
      <OptionSheet
        isOpen={isPickerOpen}
        onRequestClose={() => setIsPickerOpen(false)}
        title={t('data.summary.chooseColumn')}
        options={numericColumns.map(({ name, sum }) => ({
          value: name,
          label: name,
          description: formatSum(new Big(sum)),
        }))}
        value={column.name}
        onValueChange={onSelectColumn}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  total: {
    minHeight: TOUCH_TARGET_SIZE,
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  columnName: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrinking: { flexShrink: 1 },
});
