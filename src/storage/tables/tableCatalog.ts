import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../platform/scheduling';
import type { RecordEntry, RecordStore } from '../recordStore';
import {
  getPageKey,
  getTableKey,
  TABLE_INDEX_KEY,
  tableSchema,
  type DataTable,
  type TableIndexEntry,
} from './tableRecords';
import {
  findPageCount,
  getIndexEntry,
  readTableIndex,
  rebuildTable,
} from './tableRecovery';

type WriteEntries = (entries: RecordEntry[]) => Promise<void>;

/** The table records and their index. Callers run one change at a time. */
interface TableCatalog {
  /** Sorted by name. */
  state: StoreApi<readonly DataTable[]>;
  load(): Promise<void>;
  /** Passes the records of a new or changed table to `writeEntries`, then publishes it. */
  putTable(table: DataTable, writeEntries: WriteEntries): Promise<void>;
  removeTable(table: DataTable): Promise<void>;
}

function sortByName(tables: DataTable[]): DataTable[] {
  return tables.sort((left, right) => left.name.localeCompare(right.name));
}

export function createTableCatalog(
  records: RecordStore,
  clock: Clock,
): TableCatalog {
  const state = createStore<readonly DataTable[]>(() => []);
  /** An entry without a table record marks a deleted table whose pages may remain. */
  let indexEntries: TableIndexEntry[] = [];

  async function purgeTable(tableId: string, pageCount: number): Promise<void> {
    const keys = Array.from({ length: pageCount }, (_, pageIndex) =>
      getPageKey(tableId, pageIndex),
    );
    const otherEntries = indexEntries.filter(({ id }) => id !== tableId);
    try {
      await records.removeRecords(keys);
      await records.writeRecord(TABLE_INDEX_KEY, otherEntries);
      indexEntries = otherEntries;
    } catch {
      // The record store reports the failure, and the next launch resumes the purge.
    }
  }

  async function recoverTable(
    entry: TableIndexEntry,
  ): Promise<DataTable | null> {
    const key = getTableKey(entry.id);
    if (!records.isCorrupt(key)) {
      await purgeTable(entry.id, await findPageCount(records, entry.id));
      return null;
    }
    const table = await rebuildTable(records, clock, entry);
    // The record store reports a failure, and the next launch rebuilds again.
    await records.writeRecord(key, table).catch(() => undefined);
    return table;
  }

  return {
    state,
    async load() {
      const entries = await readTableIndex(records);
      indexEntries = entries;
      const tables = await records.readRecords(
        entries.map(({ id }) => getTableKey(id)),
        tableSchema,
      );
      for (const [index, entry] of entries.entries()) {
        tables[index] ??= await recoverTable(entry);
      }
      state.setState(sortByName(tables.filter(table => table !== null)), true);
    },
    async putTable(table, writeEntries) {
      const tables = state.getState();
      const tableEntry: RecordEntry = [getTableKey(table.id), table];
      if (tables.find(({ id }) => id === table.id)?.name === table.name) {
        await writeEntries([tableEntry]);
        state.setState(
          tables.map(other => (other.id === table.id ? table : other)),
          true,
        );
        return;
      }
      const isOther = ({ id }: TableIndexEntry): boolean => id !== table.id;
      const entries = [...indexEntries.filter(isOther), getIndexEntry(table)];
      await writeEntries([tableEntry, [TABLE_INDEX_KEY, entries]]);
      indexEntries = entries;
      state.setState(sortByName([...tables.filter(isOther), table]), true);
    },
    async removeTable(table) {
      // This removal commits the deletion, and needs no free space.
      await records.removeRecords([getTableKey(table.id)]);
      state.setState(
        state.getState().filter(({ id }) => id !== table.id),
        true,
      );
      await purgeTable(table.id, table.pageCount);
    },
  };
}
