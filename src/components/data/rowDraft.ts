import { t } from '../../i18n';
import { toBig } from '../../model/decimal';
import type { JsonObject, JsonValue } from '../../model/json';
import { isSameName } from '../../storage/tables/tableNames';
import type { DataTable } from '../../storage/tables/tableRecords';
import { listNumericColumns } from '../../storage/tables/tableTotals';

/** One value of a row that the user is typing. */
export interface CellDraft {
  name: string;
  text: string;
  /** `new` is a column that the table lacks, so its name is editable. */
  kind: 'number' | 'text' | 'new';
}

export const NEW_CELL: CellDraft = { name: '', text: '', kind: 'new' };

export function createCellDrafts(table: DataTable): CellDraft[] {
  const numericColumns = listNumericColumns(table);
  const cells = table.columns.map((column): CellDraft => ({
    name: column.name,
    text: '',
    kind: numericColumns.includes(column) ? 'number' : 'text',
  }));
  return cells.length > 0 ? cells : [NEW_CELL];
}

export function isCellFilled({ text }: CellDraft): boolean {
  return text.trim() !== '';
}

/** Returns what is wrong with the name of `cell`, which is one of `cells`. */
export function getCellNameProblem(
  cell: CellDraft,
  cells: CellDraft[],
): string | null {
  if (cell.kind !== 'new' || !isCellFilled(cell)) {
    return null;
  }
  if (cell.name.trim() === '') {
    return t('data.addRow.nameRequired');
  }
  return cells.some(
    other => other !== cell && isSameName(other.name, cell.name),
  )
    ? t('data.addRow.nameInUse')
    : null;
}

/** Text becomes a number only if nothing is lost: `007`, `+49…` and long ids stay text. */
function parseCell({ text: typedText, kind }: CellDraft): JsonValue {
  const text = typedText.trim();
  // Number keypads offer a decimal comma in many countries.
  const decimal = kind === 'number' ? text.replace(/,(?=\d\d?$)/, '.') : text;
  const exactValue = text.startsWith('+') ? null : toBig(decimal);
  const number = Number(decimal);
  return Math.abs(number) <= Number.MAX_SAFE_INTEGER && exactValue?.eq(number)
    ? number
    : text;
}

export function createRowValues(cells: CellDraft[]): JsonObject {
  return Object.fromEntries(
    cells
      .filter(isCellFilled)
      .map(cell => [
        cell.kind === 'new' ? cell.name.trim() : cell.name,
        parseCell(cell),
      ]),
  );
}
