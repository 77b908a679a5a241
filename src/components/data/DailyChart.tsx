import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatDayHeading } from '../../i18n/formatTime';
import type { DailySum } from '../../services/tables/dailySums';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../shared';
import { formatSum } from './formatSum';

const CHART_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 4;
const UNSELECTED_OPACITY = 0.7;

interface DailyChartProps {
  days: DailySum[];
  nowMs: number;
  highlightedIndex: number;
  onPressDay(index: number): void;
}

/** One bar per day. Negative sums hang below the zero line. */
export function DailyChart({
  days,
  nowMs,
  highlightedIndex,
  onPressDay,
}: DailyChartProps): ReactElement {
  const { colors } = useTheme();
  const values = days.map(({ sum }) => sum.toNumber());
  const max = Math.max(0, ...values);
  const min = Math.min(0, ...values);
  const getBarHeight = (value: number): number =>
    (value / (max - min)) * CHART_HEIGHT || 0;
  const zeroY = min < 0 ? getBarHeight(max) : CHART_HEIGHT;
  const labels = days.map(({ timeMs }) => formatDayHeading(timeMs, nowMs));

  function renderBar({ sum }: DailySum, index: number): ReactElement {
    const value = sum.toNumber();
    const height = Math.max(MIN_BAR_HEIGHT, getBarHeight(Math.abs(value)));
    const isDimmed = index !== highlightedIndex && value !== 0;
    const color = value < 0 ? colors.device : colors.data;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={t('data.summary.periodSum', {
          period: labels[index],
          sum: formatSum(sum),
        })}
        onPress={() => onPressDay(index)}
        style={({ pressed }) => [
          styles.day,
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        <View
          style={[
            value < 0 ? styles.negativeBar : styles.positiveBar,
            isDimmed && styles.dimmed,
            {
              height,
              top: value < 0 ? zeroY : zeroY - height,
              backgroundColor: value === 0 ? colors.border : color,
            },
          ]}
        />
      </Pressable>
    );
  }

  return (
    <View style={styles.chart}>
      <View style={styles.bars}>{days.map(renderBar)}</View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="caption" tone="muted">
          {labels[0]}
        </AppText>
        <AppText variant="caption" tone="muted">
          {labels.at(-1)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', marginHorizontal: -3 },
  day: { flex: 1, paddingHorizontal: 3 },
  positiveBar: {
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
  },
  negativeBar: {
    borderBottomLeftRadius: BAR_RADIUS,
    borderBottomRightRadius: BAR_RADIUS,
  },
  dimmed: { opacity: UNSELECTED_OPACITY },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
