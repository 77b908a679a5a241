import { lightFormat } from 'date-fns/lightFormat';
import type { StoreApi } from 'zustand/vanilla';
import { AppError } from '../../model/appError';
import { createId } from '../../model/id';
import type { JsonObject } from '../../model/json';
import { MAX_ROW_BYTES } from '../../model/limits';
import { exceedsByteCount } from '../../model/text';
import type { Clock } from '../../platform/scheduling';
import { createMutex } from '../../model/mutex';
import type { RecordEntry, RecordStore } from '../recordStore';
import { scanPages, type ScanRequest } from './rowScan';
import { createTableCatalog } from './tableCatalog';
import {
  createRenamedTable,
  findTableByName,
  getTableNameProblem,
} from './tableNames';
import {
  createEmptyTable,
  getPageKey,
  pageSchema,
  type DataRow,
  type DataTable,
  type RowPage,
} from './tableRecords';
import { applyRowToTotals } from './tableTotals';

const MAX_PAGE_ROW_COUNT = 50;
/** A page whose rows take this many characters accepts no further row. */
const FULL_PAGE_LENGTH = 16_000;

export interface RowChange {
  type: 'insert' | 'delete';
  tableId: string;
  row: DataRow;
}

export interface InsertOptions {
  /** As for `findTable`. */
  namedAt?: string;
  /** Rejects an insert that has not been written yet with `engine.cancelled`. */
  signal?: AbortSignal;
}

/** Every change is one atomic write, and rejects with an `AppError`. */
export interface TableRepository {
  /** The tables with their counts and sums, sorted by name. */
  state: StoreApi<readonly DataTable[]>;
  /** Reads the table records, and no rows. */
  load(): Promise<void>;
  /** @param namedAt The start of the run that asks, so that it follows a rename. */
  findTable(name: string, namedAt?: string): DataTable | undefined;
  createTable(name: string): Promise<DataTable>;
  /** @param writeEntries Stores the table's records together with whatever names it. */
  renameTable(
    tableId: string,
    name: string,
    writeEntries: (entries: RecordEntry[], oldName: string) => Promise<void>,
  ): Promise<void>;
  deleteTable(tableId: string): Promise<void>;
  /** Creates the table if it does not exist. */
  insertRow(
    tableName: string,
    values: JsonObject,
    options?: InsertOptions,
  ): Promise<DataRow>;
  hasRow(tableId: string, rowId: string): Promise<boolean>;
  /** Does nothing if the row is absent. */
  deleteRow(tableId: string, rowId: string): Promise<void>;
  /**
   * Resolves to a cursor, which is 0 at the end of the table. Rejects with
   * `data.tableMissing` if the table is deleted meanwhile.
   */
  scanRows(tableId: string, request: ScanRequest): Promise<number>;
  /** Calls `listener` after each stored change, until the result is called. */
  subscribeToRows(listener: (change: RowChange) => void): () => void;
}

function assertValidName(name: string, tables: readonly DataTable[]): void {
  const reason = getTableNameProblem(name, tables);
  if (reason !== null) {
    throw new AppError('data.invalidTableName', { reason });
  }
}

function isPageFull({ rows }: RowPage): boolean {
  return (
    rows.length >= MAX_PAGE_ROW_COUNT ||
    JSON.stringify(rows).length >= FULL_PAGE_LENGTH
  );
}

export function createTableRepository(
  records: RecordStore,
  clock: Clock,
): TableRepository {
  const { state, ...catalog } = createTableCatalog(records, clock);
  const runExclusively = createMutex();
  const listeners = new Set<(change: RowChange) => void>();

  function getTimestamp(): string {
    return new Date(clock.now()).toISOString();
  }

  function findTable(name: string, namedAt?: string): DataTable | undefined {
    return findTableByName(state.getState(), name, namedAt);
  }

  function getTable(tableId: string): DataTable {
    const table = state.getState().find(({ id }) => id === tableId);
    if (!table) {
      throw new AppError('data.tableMissing', { tableId });
    }
    return table;
  }

  function prepareTable(name: string): DataTable {
    assertValidName(name, state.getState());
    return createEmptyTable({
      id: createId(),
      name: name.trim(),
      createdAt: getTimestamp(),
    });
  }

  function readPage(id: string, pageIndex: number): Promise<RowPage | null> {
    return records.readRecord(getPageKey(id, pageIndex), pageSchema);
  }

  async function writePage(
    table: DataTable,
    pageIndex: number,
    page: RowPage,
    { type, row }: Omit<RowChange, 'tableId'>,
  ): Promise<void> {
    await catalog.putTable(
      applyRowToTotals(table, row, type === 'insert' ? 1 : -1),
      entries =>
        records.writeRecords([
          ...entries,
          [getPageKey(table.id, pageIndex), page],
        ]),
    );
    listeners.forEach(listener => listener({ type, tableId: table.id, row }));
  }

  async function appendRow(
    table: DataTable,
    values: JsonObject,
    signal: AbortSignal | undefined,
  ): Promise<DataRow> {
    if (exceedsByteCount(JSON.stringify(values), MAX_ROW_BYTES)) {
      throw new AppError('data.rowTooLarge', { limit: MAX_ROW_BYTES / 1024 });
    }
    const createdAt = getTimestamp();
    const day = lightFormat(new Date(createdAt), 'yyyy-MM-dd');
    const row = { id: createId(), createdAt, day, values };
    const lastPage = await readPage(table.id, table.pageCount - 1);
    if (signal?.aborted) {
      throw new AppError('engine.cancelled');
    }
    const hasCapacity = lastPage !== null && !isPageFull(lastPage);
    const pageCount = table.pageCount + (hasCapacity ? 0 : 1);
    const latestInsertAt =
      createdAt > table.latestInsertAt ? createdAt : table.latestInsertAt;
    await writePage(
      { ...table, pageCount, latestInsertAt },
      pageCount - 1,
      { latestInsertAt, rows: hasCapacity ? [...lastPage.rows, row] : [row] },
      { type: 'insert', row },
    );
    return row;
  }

  async function removeRow(
    tableId: string,
    pageIndex: number,
    rowId: string,
  ): Promise<void> {
    const page = await readPage(tableId, pageIndex);
    const row = page?.rows.find(({ id }) => id === rowId);
    if (page && row) {
      await writePage(
        getTable(tableId),
        pageIndex,
        { ...page, rows: page.rows.filter(other => other !== row) },
        { type: 'delete', row },
      );
    }
  }

  async function scanRows(
    tableId: string,
    request: ScanRequest,
  ): Promise<number> {
    const cursor = await scanPages(records, clock, getTable(tableId), request);
    // Throws, since a scan across a deletion has seen only some of the rows.
    getTable(tableId);
    return cursor;
  }

  async function findPageIndex(
    tableId: string,
    rowId: string,
  ): Promise<number | null> {
    let isFound = false;
    const pageIndex = await scanRows(tableId, {
      visitRows(rows) {
        isFound = rows.some(({ id }) => id === rowId);
        return !isFound;
      },
    });
    return isFound ? pageIndex : null;
  }

  return {
    state,
    findTable,
    scanRows,
    load: () => runExclusively(catalog.load),
    createTable: name =>
      runExclusively(async () => {
        const table = prepareTable(name);
        await catalog.putTable(table, records.writeRecords);
        return table;
      }),
    renameTable: (tableId, name, writeEntries) =>
      runExclusively(async () => {
        const table = getTable(tableId);
        assertValidName(
          name,
          state.getState().filter(other => other !== table),
        );
        await catalog.putTable(
          createRenamedTable(table, name, getTimestamp()),
          entries => writeEntries(entries, table.name),
        );
      }),
    deleteTable: tableId =>
      runExclusively(() => catalog.removeTable(getTable(tableId))),
    insertRow: (tableName, values, { namedAt, signal } = {}) =>
      runExclusively(() =>
        appendRow(
          findTable(tableName, namedAt) ?? prepareTable(tableName),
          values,
          signal,
        ),
      ),
    hasRow: async (tableId, rowId) =>
      (await findPageIndex(tableId, rowId)) !== null,
    async deleteRow(tableId, rowId) {
      // The search stays outside the mutex, so that it delays no insert.
      const pageIndex = await findPageIndex(tableId, rowId);
      if (pageIndex !== null) {
        await runExclusively(() => removeRow(tableId, pageIndex, rowId));
      }
    },
    subscribeToRows(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
