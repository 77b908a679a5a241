import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDayHeading } from '../../i18n/formatTime';
import { spacing } from '../../theme';
import { groupByDay, type DayListItem } from './groupByDay';
import type { RowPosition } from './ListRow';
import { KEEP_SCROLL_OFFSET } from './listScrolling';
import { Section } from './Section';

interface DayGroupedListProps<Entry> extends Omit<
  FlashListProps<DayListItem<Entry>>,
  'data' | 'renderItem'
> {
  entries: readonly Entry[];
  nowMs: number;
  /** Must keep its identity across renders. */
  getTimestamp(entry: Entry): string;
  renderEntry(entry: Entry, position: RowPosition): ReactElement;
}

/** A list of entries in time order, with a heading per day. */
export function DayGroupedList<Entry extends { id: string }>({
  entries,
  nowMs,
  getTimestamp,
  renderEntry,
  ...listProps
}: DayGroupedListProps<Entry>): ReactElement {
  const items = useMemo(
    () => groupByDay(entries, getTimestamp),
    [entries, getTimestamp],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <Section
            title={formatDayHeading(item.timestamp, nowMs)}
            style={styles.heading}
          />
        ) : (
          renderEntry(item.entry, item.position)
        )
      }
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md } });
