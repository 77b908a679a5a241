import type { JsonObject, JsonValue } from '../../model/json';
import type { DataRow, DataTable } from './tableRecords';

/** The names under which a row's own properties appear beside its values. */
interface MetadataNames {
  id: string;
  createdAt: string;
}

/** A column keeps its name: the row's own `id` then becomes `_id`, and so on. */
export function getMetadataNames(table: DataTable | undefined): MetadataNames {
  const columnNames = new Set(table?.columns.map(({ name }) => name));
  const findFreeName = (name: string): string =>
    columnNames.has(name) ? findFreeName(`_${name}`) : name;
  return { id: findFreeName('id'), createdAt: findFreeName('createdAt') };
}

/** Lists every name of a flattened row. */
export function listFieldNames(table: DataTable): string[] {
  const { id, createdAt } = getMetadataNames(table);
  return [...table.columns.map(({ name }) => name), createdAt, id];
}

/** Reads an own property only, so that a missing `constructor` is missing. */
export function getCell(row: DataRow, name: string): JsonValue | undefined {
  return Object.hasOwn(row.values, name) ? row.values[name] : undefined;
}

/** Returns a function that reads the column, `id` or `createdAt` called `name`. */
export function createFieldReader(
  table: DataTable,
  name: string,
): (row: DataRow) => JsonValue | undefined {
  const { id, createdAt } = getMetadataNames(table);
  if (name === id) {
    return row => row.id;
  }
  return name === createdAt ? row => row.createdAt : row => getCell(row, name);
}

/** Returns the row's values plus its `id` and `createdAt`. */
export function flattenRow(row: DataRow, names: MetadataNames): JsonObject {
  // A spread can compile to assignments, which would drop a `__proto__` column.
  return Object.fromEntries([
    [names.id, row.id],
    [names.createdAt, row.createdAt],
    ...Object.entries(row.values),
  ]);
}
