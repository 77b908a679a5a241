import { lightFormat } from 'date-fns/lightFormat';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { fromBig } from '../../model/decimal';
import type { JsonObject } from '../../model/json';
import { MAX_VALUE_BYTES } from '../../model/limits';
import { exceedsByteCount } from '../../model/text';
import { flattenRow, getMetadataNames } from '../../storage/tables/flatRows';
import type { DataRow, DataTable } from '../../storage/tables/tableRecords';
import type { OutputField } from '../definition';
import type { QueryResult } from './queryRows';
import { formatRowValues } from './rowText';

export const EMPTY_QUERY_OUTPUT: JsonObject = {
  rows: [],
  firstRow: null,
  rowCount: 0,
  sum: 0,
  rowsText: '',
};

function formatRowLine({ createdAt, values }: DataRow): string {
  const time = lightFormat(new Date(createdAt), 'yyyy-MM-dd HH:mm');
  return `${time} · ${formatRowValues(values)}`;
}

export function createQueryOutput(
  table: DataTable,
  result: QueryResult,
): JsonObject {
  const rowsText = result.rows.map(formatRowLine).join('\n');
  if (exceedsByteCount(rowsText, MAX_VALUE_BYTES)) {
    throw new AppError('data.resultTooLarge');
  }
  const metadataNames = getMetadataNames(table);
  const rows = result.rows.map(row => flattenRow(row, metadataNames));
  return {
    rows,
    firstRow: rows[0] ?? null,
    rowCount: result.rowCount,
    sum: fromBig(result.sum),
    rowsText,
  };
}

export function listQueryOutputFields(sumField: string): OutputField[] {
  const row = { [sumField || t('data.columnExample')]: 42.5 };
  const sum: OutputField = {
    path: ['sum'],
    valueType: 'number',
    example: 87.3,
  };
  return [
    ...(sumField === '' ? [] : [sum]),
    {
      path: ['rowsText'],
      valueType: 'text',
      example: `2027-01-11 09:37 · ${formatRowValues(row)}`,
    },
    { path: ['rowCount'], valueType: 'number', example: 3 },
    { path: ['firstRow'], valueType: 'object', example: row },
    { path: ['rows'], valueType: 'list', example: [row] },
  ];
}
