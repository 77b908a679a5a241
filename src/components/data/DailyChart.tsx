import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DailyChartProps {
  days: DailySum[];
  nowMs: number;
  highlightedIndex: number;
  onPressDay(index: number): void;
}

/** One bar per day; negative sums hang below the zero line. A bar is too narrow for a touch target, so the chart is one control. */
export function DailyChart({
  days,
  nowMs,
  highlightedIndex,
  onPressDay,
}: DailyChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = days.map(({ sum }) => sum.toNumber());
  const max = Math.max(0, ...values);
  const min = Math.min(0, ...values);
  const getBarHeight = (value: number): number =>
    (value / (max - min)) * CHART_HEIGHT || 0;
  const zeroY = min < 0 ? getBarHeight(max) : CHART_HEIGHT;
  const labels = days.map(({ timeMs }) => formatDayHeading(timeMs, nowMs));
  const highlightedDay = days[highlightedIndex];

  function selectDay(index: number): void {
    if (index >= 0 && index < days.length) {
      onPressDay(index);
    }
  }

  function renderBar({ sum }: DailySum, index: number): ReactElement {
    const value = sum.toNumber();
    const height = Math.max(MIN_BAR_HEIGHT, getBarHeight(Math.abs(value)));
    const isDimmed = index !== highlightedIndex && value !== 0;
    const color = value < 0 ? colors.device : colors.data;
    return (
      <View key={index} style={styles.day}>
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
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="slider"
        aria-label={t('data.summary.chart')}
        aria-valuetext={
          highlightedDay &&
          t('data.summary.periodSum', {
            period: labels[highlightedIndex],
            sum: formatSum(highlightedDay.sum),
          })
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectDay(
            highlightedIndex +
              (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          selectDay(Math.floor((nativeEvent.locationX / width) * days.length))
        }
        style={styles.bars}
      >
        {days.map(renderBar)}
      </View>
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
  // `locationX` is relative to the touched view, which must be the chart.
  day: { flex: 1, paddingHorizontal: 3, pointerEvents: 'none' },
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
