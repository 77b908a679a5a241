import { createContext } from 'react';
import { t } from '../../../i18n';
import {
  formatValue,
  isJsonObject,
  type JsonObject,
  type JsonValue,
} from '../../../model/json';
import { normalizeText } from '../../../model/text';

export interface KeyValueRow {
  name: string;
  value: JsonValue;
}

/** The edited rows of each `keyValue` field, by field name. A map cannot hold a blank or repeated name. */
export type RowDrafts = Record<string, KeyValueRow[]>;

/** The form keeps the rows, so that they outlive a collapsed section. */
export const RowDraftsContext = createContext<{
  rowDrafts: RowDrafts;
  setRowDraft(fieldName: string, rows: KeyValueRow[]): void;
}>({ rowDrafts: {}, setRowDraft: () => undefined });

export function convertMapToRows(map: JsonValue | undefined): KeyValueRow[] {
  return Object.entries(isJsonObject(map) ? map : {}).map(([name, value]) => ({
    name,
    value,
  }));
}

export function convertRowsToMap(rows: KeyValueRow[]): JsonObject {
  return Object.fromEntries(
    rows
      .map(({ name, value }) => [name.trim(), value] as const)
      .filter(([name]) => name !== ''),
  );
}

/** Returns each row's problem, or `undefined`. A wholly blank row has none. */
export function listRowProblems(rows: KeyValueRow[]): (string | undefined)[] {
  const keys = rows.map(({ name }) => normalizeText(name));
  return rows.map(({ name, value }, index) => {
    const key = normalizeText(name);
    if (key === '') {
      return formatValue(value).trim() === ''
        ? undefined
        : t('forms.entries.nameRequired');
    }
    return keys.indexOf(key) < index
      ? t('forms.entries.nameDuplicate', { name: name.trim() })
      : undefined;
  });
}
