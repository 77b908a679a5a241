import { toBig } from '../../model/decimal';
import type { JsonValue } from '../../model/json';
import type { Column, DataRow, DataTable } from './tableRecords';

const MAX_DAILY_SUM_COUNT = 16;

/** 1 for an insert, -1 for a delete. */
type Sign = 1 | -1;

export function isBlankValue(value: JsonValue | undefined): boolean {
  return value === undefined || value === null || value === '';
}

function createColumn(name: string): Column {
  return {
    name,
    rowCount: 0,
    numberCount: 0,
    textCount: 0,
    sum: '0',
    dailySums: {},
  };
}

function applyValue(
  column: Column,
  value: JsonValue,
  day: string,
  sign: Sign,
): Column {
  const rowCount = column.rowCount + sign;
  const change = toBig(value)?.times(sign);
  if (!change) {
    const textCount = column.textCount + (isBlankValue(value) ? 0 : sign);
    return { ...column, rowCount, textCount };
  }
  const dailySums = { ...column.dailySums };
  // The sum of an evicted day must not come back as a negative remainder.
  if (sign === 1 || day in dailySums) {
    dailySums[day] = change.plus(dailySums[day] ?? 0).toString();
  }
  const days = Object.keys(dailySums);
  if (days.length > MAX_DAILY_SUM_COUNT) {
    delete dailySums[days.sort()[0] as string];
  }
  return {
    ...column,
    rowCount,
    numberCount: column.numberCount + sign,
    sum: change.plus(column.sum).toString(),
    dailySums,
  };
}

/** Returns `table` with its counts and sums adjusted for one inserted or deleted row. */
export function applyRowToTotals(
  table: DataTable,
  row: DataRow,
  sign: Sign,
): DataTable {
  const columnsByName = new Map(
    table.columns.map(column => [column.name, column]),
  );
  for (const [name, value] of Object.entries(row.values)) {
    const column = columnsByName.get(name) ?? createColumn(name);
    columnsByName.set(name, applyValue(column, value, row.day, sign));
  }
  return {
    ...table,
    rowCount: table.rowCount + sign,
    columns: [...columnsByName.values()].filter(({ rowCount }) => rowCount > 0),
  };
}

/** Lists the columns that hold mostly numbers. */
export function listNumericColumns(table: DataTable): Column[] {
  return table.columns.filter(
    ({ numberCount, textCount }) => numberCount > 0 && numberCount >= textCount,
  );
}
