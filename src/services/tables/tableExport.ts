import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';
import { formatValue } from '../../model/json';
import type { TextDocument } from '../../platform/storage';
import {
  createFieldReader,
  flattenRow,
  getMetadataNames,
  listFieldNames,
} from '../../storage/tables/flatRows';
import type { ScanRequest } from '../../storage/tables/rowScan';
import type { DataRow, DataTable } from '../../storage/tables/tableRecords';
import type { TableRepository } from '../../storage/tables/tableRepository';

export type ExportFormat = 'json' | 'csv';
export type ExportOptions = Pick<ScanRequest, 'signal' | 'onProgress'>;

interface RowSerializer {
  mimeType: string;
  serializeRows(rows: DataRow[]): string;
  joinChunks(chunks: string[]): string;
}

/** What a spreadsheet would evaluate. A plain negative number is left a number. */
const FORMULA_PATTERN =
  /^(?!-\d+(?:\.\d+)?(?:e[+-]\d+)?$)(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
// Without it, Excel reads UTF-8 as a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

function formatCsvLines(lines: string[][]): string {
  // In some locales `;` or a tab separates cells, so unquoted it could start a formula.
  const csv = unparse(lines, {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  // `unparse` returns a rope of its cells, which `join` flattens before thousands accumulate.
  return [csv, ''].join('\r\n');
}

function createCsvSerializer(table: DataTable): RowSerializer {
  const names = listFieldNames(table);
  const readers = names.map(name => createFieldReader(table, name));
  return {
    mimeType: 'text/csv',
    serializeRows: rows =>
      formatCsvLines(
        rows.map(row => readers.map(readField => formatValue(readField(row)))),
      ),
    joinChunks: chunks =>
      BYTE_ORDER_MARK + formatCsvLines([names]) + chunks.join(''),
  };
}

function createJsonSerializer(table: DataTable): RowSerializer {
  const metadataNames = getMetadataNames(table);
  return {
    mimeType: 'application/json',
    serializeRows: rows =>
      rows
        .map(row => `\n  ${JSON.stringify(flattenRow(row, metadataNames))}`)
        .join(','),
    joinChunks: chunks => `[${chunks.join(',')}\n]\n`,
  };
}

/** Serializes every row of `table`, newest first. */
export async function createTableDocument(
  repository: TableRepository,
  table: DataTable,
  format: ExportFormat,
  nowMs: number,
  options: ExportOptions,
): Promise<TextDocument> {
  const serializer =
    format === 'csv' ? createCsvSerializer(table) : createJsonSerializer(table);
  const chunks: string[] = [];
  await repository.scanRows(table.id, {
    ...options,
    visitRows(rows) {
      if (rows.length > 0) {
        chunks.push(serializer.serializeRows(rows));
      }
      return true;
    },
  });
  return {
    fileName: `${table.name}-${lightFormat(nowMs, 'yyyy-MM-dd')}.${format}`,
    mimeType: serializer.mimeType,
    content: serializer.joinChunks(chunks),
  };
}
