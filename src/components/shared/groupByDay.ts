import { isSameDay } from 'date-fns/isSameDay';
import { getRowPosition, type RowPosition } from './ListRow';

export type DayListItem<Entry> =
  | { type: 'heading'; key: string; timestamp: string }
  | { type: 'entry'; key: string; entry: Entry; position: RowPosition };

/** Turns entries in time order into FlashList items, with a heading per local day. */
export function groupByDay<Entry extends { id: string }>(
  entries: readonly Entry[],
  getTimestamp: (entry: Entry) => string,
): DayListItem<Entry>[] {
  const groups: [Entry, ...Entry[]][] = [];
  for (const entry of entries) {
    const group = groups.at(-1);
    if (group && isSameDay(getTimestamp(group[0]), getTimestamp(entry))) {
      group.push(entry);
    } else {
      groups.push([entry]);
    }
  }
  return groups.flatMap(group => [
    {
      type: 'heading',
      key: `heading:${group[0].id}`,
      timestamp: getTimestamp(group[0]),
    },
    ...group.map((entry, index) => ({
      type: 'entry' as const,
      key: entry.id,
      entry,
      position: getRowPosition(index, group.length),
    })),
  ]);
}
