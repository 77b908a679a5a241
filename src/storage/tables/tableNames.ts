import { t } from '../../i18n';
import { normalizeText } from '../../model/text';
import { getNameLengthProblem } from '../../i18n/nameLength';
import type { DataTable } from './tableRecords';

const MAX_FORMER_NAME_COUNT = 20;

export function isSameName(left: string, right: string): boolean {
  return normalizeText(left) === normalizeText(right);
}

/** Returns why a table cannot be named `name` beside `otherTables`, or `null`. */
export function getTableNameProblem(
  name: string,
  otherTables: readonly DataTable[] = [],
): string | null {
  const lengthProblem = getNameLengthProblem(name);
  if (lengthProblem) {
    return lengthProblem;
  }
  // A node would read the name as a token.
  if (name.includes('{{')) {
    return t('data.nameHasBraces');
  }
  return otherTables.some(table => isSameName(table.name, name))
    ? t('data.nameInUse')
    : null;
}

/**
 * @param namedAt When `name` was looked up in a workflow, as an ISO time. A
 * table that has been renamed since then is still found under it.
 */
export function findTableByName(
  tables: readonly DataTable[],
  name: string,
  namedAt?: string,
): DataTable | undefined {
  const [firstRename] = tables
    .flatMap(table => table.formerNames.map(former => ({ table, ...former })))
    .filter(
      former =>
        namedAt !== undefined &&
        former.renamedAt >= namedAt &&
        isSameName(former.name, name),
    )
    .sort(
      (left, right) => Date.parse(left.renamedAt) - Date.parse(right.renamedAt),
    );
  return (
    firstRename?.table ?? tables.find(table => isSameName(table.name, name))
  );
}

export function createRenamedTable(
  table: DataTable,
  name: string,
  renamedAt: string,
): DataTable {
  const formerNames = [...table.formerNames, { name: table.name, renamedAt }];
  return {
    ...table,
    name: name.trim(),
    formerNames: formerNames.slice(-MAX_FORMER_NAME_COUNT),
  };
}
