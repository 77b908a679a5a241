import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { formatDayHeading } from '../../../i18n/formatTime';
import type { RunSummary } from '../../../model/run';
import { spacing } from '../../../theme';
import { Section } from '../../shared';
import { groupByDay } from '../../shared/groupByDay';
import { RunRow } from './RunRow';

// A new run at the top should come into view, not push the list's start away.
const KEEP_SCROLL_OFFSET = { disabled: true };

interface RunRowsProps {
  summaries: RunSummary[];
  onEndReached(): void;
}

/** Runs grouped by day. */
export function RunRows({
  summaries,
  onEndReached,
}: RunRowsProps): ReactElement {
  const nowMs = useNow();
  const items = useMemo(
    () => groupByDay(summaries, run => run.startedAt),
    [summaries],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item, index }) =>
        item.type === 'heading' ? (
          <Section
            title={formatDayHeading(item.timestamp, nowMs)}
            style={index > 0 && styles.laterHeading}
          />
        ) : (
          <RunRow run={item.entry} position={item.position} nowMs={nowMs} />
        )
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  laterHeading: { paddingTop: spacing.md },
});
