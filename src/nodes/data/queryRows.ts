import Big from 'big.js';
import type { JsonValue } from '../../model/json';
import { createFieldReader } from '../../storage/tables/flatRows';
import type { DataRow, DataTable } from '../../storage/tables/tableRecords';
import type { TableRepository } from '../../storage/tables/tableRepository';
import { evaluateCondition, type Operator } from '../logic/comparison';
import { createExactSum } from './exactSum';

type RowCondition = {
  field: string;
  operator: Operator;
  value: JsonValue;
};

interface RowQuery {
  conditions: RowCondition[];
  since: string | undefined;
  limit: number;
  /** Empty for no sum. */
  sumField: string;
  signal: AbortSignal;
}

export interface QueryResult {
  /** The newest matches, up to the limit. */
  rows: DataRow[];
  rowCount: number;
  sum: Big;
  /** Matches whose `sumField` holds a number. */
  summedRowCount: number;
}

function createRowPredicate(
  table: DataTable,
  conditions: RowCondition[],
): (row: DataRow) => boolean {
  const predicates = conditions.map(({ field, operator, value }) => {
    const readField = createFieldReader(table, field);
    return (row: DataRow) =>
      evaluateCondition(readField(row) ?? '', operator, value) === true;
  });
  return row => predicates.every(isMatch => isMatch(row));
}

/** Every row matches, so the count and the sum are the table's stored totals. */
async function queryAllRows(
  tables: TableRepository,
  table: DataTable,
  { limit, sumField, signal }: RowQuery,
): Promise<QueryResult> {
  const rows: DataRow[] = [];
  await tables.scanRows(table.id, {
    signal,
    visitRows(pageRows) {
      rows.push(...pageRows);
      return rows.length < limit;
    },
  });
  const column = table.columns.find(({ name }) => name === sumField);
  return {
    rows: rows.slice(0, Math.min(limit, table.rowCount)),
    rowCount: table.rowCount,
    sum: new Big(column?.sum ?? 0),
    summedRowCount: column?.numberCount ?? 0,
  };
}

export async function queryRows(
  tables: TableRepository,
  table: DataTable,
  query: RowQuery,
): Promise<QueryResult> {
  const { conditions, since, limit, sumField, signal } = query;
  if (conditions.length === 0 && since === undefined) {
    return queryAllRows(tables, table, query);
  }
  const isMatch = createRowPredicate(table, conditions);
  const readSummand = createFieldReader(table, sumField);
  const sum = createExactSum();
  const rows: DataRow[] = [];
  let rowCount = 0;
  let summedRowCount = 0;
  await tables.scanRows(table.id, {
    since,
    signal,
    visitRows(pageRows) {
      const matches = pageRows.filter(isMatch);
      rowCount += matches.length;
      for (const row of matches) {
        const isAdded = sum.addValue(readSummand(row));
        summedRowCount += isAdded ? 1 : 0;
      }
      rows.push(...matches.slice(0, limit - rows.length));
      return true;
    },
  });
  return { rows, rowCount, sum: sum.getTotal(), summedRowCount };
}
