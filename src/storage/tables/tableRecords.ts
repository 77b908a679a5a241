import { z } from 'zod';
import { isJsonObject, type JsonObject } from '../../model/json';

export const TABLE_INDEX_KEY = 'tables';
export const TABLE_KEY_PREFIX = 'table:';

const columnSchema = z.object({
  name: z.string(),
  /** Rows that have the column. At 0 the column is removed. */
  rowCount: z.int(),
  numberCount: z.int(),
  /** Values that are neither numbers nor empty. */
  textCount: z.int(),
  /** Sums are exact decimals, as text. */
  sum: z.string(),
  /** By `DataRow.day`, for the latest days only. */
  dailySums: z.record(z.string(), z.string()),
});

const indexEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
});

/** Repeats each name, so that either record can be rebuilt if the other is corrupt. */
export const tableIndexSchema = z.array(indexEntrySchema);

export const tableSchema = indexEntrySchema.extend({
  /** Oldest first. A run that started before `renamedAt` still uses `name`. */
  formerNames: z.array(z.object({ name: z.string(), renamedAt: z.string() })),
  rowCount: z.int(),
  pageCount: z.int(),
  /** The greatest `createdAt` of any row ever inserted, or empty. */
  latestInsertAt: z.string(),
  columns: z.array(columnSchema),
});

export type Column = z.infer<typeof columnSchema>;
export type TableIndexEntry = z.infer<typeof indexEntrySchema>;
export type DataTable = z.infer<typeof tableSchema>;

export interface DataRow {
  id: string;
  createdAt: string;
  /** The local date at insertion, `yyyy-MM-dd`. A time zone change does not move it. */
  day: string;
  values: JsonObject;
}

/** A bounded run of consecutive rows. An insert rewrites the last page only. */
export interface RowPage {
  /** No row of this or an earlier page is newer, even if the clock was set back. */
  latestInsertAt: string;
  /** Oldest first. */
  rows: DataRow[];
}

function isRow(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    typeof value.id === 'string' &&
    typeof value.createdAt === 'string' &&
    typeof value.day === 'string' &&
    isJsonObject(value.values)
  );
}

// An object schema would copy every row of a scan, and drop a `__proto__` column.
export const pageSchema = z.custom<RowPage>(
  page =>
    isJsonObject(page) &&
    typeof page.latestInsertAt === 'string' &&
    Array.isArray(page.rows) &&
    page.rows.every(isRow),
);

export function getTableKey(tableId: string): string {
  return TABLE_KEY_PREFIX + tableId;
}

export function getPageKeyPrefix(tableId: string): string {
  return `table-page:${tableId}:`;
}

export function getPageKey(tableId: string, pageIndex: number): string {
  return getPageKeyPrefix(tableId) + pageIndex;
}

export function createEmptyTable(entry: TableIndexEntry): DataTable {
  return {
    ...entry,
    formerNames: [],
    rowCount: 0,
    pageCount: 0,
    latestInsertAt: '',
    columns: [],
  };
}
