import type { Clock } from '../../platform/scheduling';
import type { RecordStore } from '../recordStore';
import { scanPages } from './rowScan';
import {
  createEmptyTable,
  getPageKeyPrefix,
  TABLE_INDEX_KEY,
  TABLE_KEY_PREFIX,
  tableIndexSchema,
  tableSchema,
  type DataTable,
  type TableIndexEntry,
} from './tableRecords';
import { applyRowToTotals } from './tableTotals';

export function getIndexEntry({
  id,
  name,
  createdAt,
}: DataTable): TableIndexEntry {
  return { id, name, createdAt };
}

/** Reads the index, or rebuilds a corrupt one from the table records. */
export async function readTableIndex(
  records: RecordStore,
): Promise<TableIndexEntry[]> {
  const entries = await records.readRecord(TABLE_INDEX_KEY, tableIndexSchema);
  if (entries || !records.isCorrupt(TABLE_INDEX_KEY)) {
    return entries ?? [];
  }
  const ids = await records.listKeySuffixes(TABLE_KEY_PREFIX);
  const tables = await records.readRecords(
    ids.map(id => TABLE_KEY_PREFIX + id),
    tableSchema,
  );
  return tables.filter(table => table !== null).map(getIndexEntry);
}

/** Finds the page count of a table whose record is corrupt or removed. Slow. */
export async function findPageCount(
  records: RecordStore,
  tableId: string,
): Promise<number> {
  const pageIndexes = await records.listKeySuffixes(getPageKeyPrefix(tableId));
  return pageIndexes.reduce(
    (pageCount, pageIndex) => Math.max(pageCount, Number(pageIndex) + 1),
    0,
  );
}

/** Recomputes a corrupt table record from the rows. */
export async function rebuildTable(
  records: RecordStore,
  clock: Clock,
  entry: TableIndexEntry,
): Promise<DataTable> {
  const pageCount = await findPageCount(records, entry.id);
  let table = { ...createEmptyTable(entry), pageCount };
  await scanPages(records, clock, table, {
    visitRows(rows) {
      for (const row of rows) {
        table = applyRowToTotals(table, row, 1);
        if (row.createdAt > table.latestInsertAt) {
          table.latestInsertAt = row.createdAt;
        }
      }
      return true;
    },
  });
  return table;
}
