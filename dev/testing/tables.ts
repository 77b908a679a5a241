import type { JsonObject } from '../../src/model/json';
import type { AppServices } from '../../src/services/appServices';
import type { DataRow, DataTable } from '../../src/storage/tables/tableRecords';

export function getTable(app: AppServices, name: string): DataTable {
  const table = app.tables.findTable(name);
  if (!table) {
    throw new Error(`No table is named "${name}"`);
  }
  return table;
}

/** Inserts `rows` in order, and resolves to the table. */
export async function insertRows(
  app: AppServices,
  tableName: string,
  rows: JsonObject[],
): Promise<DataTable> {
  for (const values of rows) {
    await app.tables.insertRow(tableName, values);
  }
  return getTable(app, tableName);
}

/** Returns `{amount: 1}`, `{amount: 2}` and so on. */
export function createAmountRows(rowCount: number): JsonObject[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    amount: index + 1,
  }));
}

/** Resolves to every row, newest first. */
export async function readAllRows(
  app: AppServices,
  tableName: string,
): Promise<DataRow[]> {
  const rows: DataRow[] = [];
  await app.nodeServices.tables.scanRows(getTable(app, tableName).id, {
    visitRows(pageRows) {
      rows.push(...pageRows);
      return true;
    },
  });
  return rows;
}
