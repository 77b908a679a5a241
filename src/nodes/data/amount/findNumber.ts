import { formatValue, type JsonValue } from '../../../model/json';

export const SELECTION_MODES = ['amount', 'first', 'last'] as const;
export const DECIMAL_SEPARATORS = ['auto', '.', ','] as const;

export interface NumberOptions {
  selectionMode: (typeof SELECTION_MODES)[number];
  decimalSeparator: (typeof DECIMAL_SEPARATORS)[number];
}

export interface NumberResult {
  value: number | string | null;
  candidates: (number | string)[];
}

export function findNumber(
  source: JsonValue,
  { selectionMode }: NumberOptions,
): NumberResult {
  const literals = formatValue(source).match(/\d+(?:\.\d+)?/g) ?? [];
  const candidates = literals.map(Number);
  const value = candidates.at(selectionMode === 'last' ? -1 : 0) ?? null;
  return { value, candidates };
}
