import { formatValue, type JsonValue } from '../../../model/json';
import { createCandidates, type Candidate } from './candidates';
import { getCandidateValue } from './candidateValue';
import { expandMyriads } from './expandMyriads';
import { joinSplitPrices } from './joinSplitPrices';
import { normalizeCharacters } from './normalizeCharacters';
import type { DecimalSeparator } from './numberFormats';
import { scanLiterals } from './scanLiterals';
import { EXCLUDED, scoreForm } from './scoreForm';
import { scoreRole } from './scoreRole';

export const SELECTION_MODES = ['amount', 'first', 'last'] as const;

export interface NumberOptions {
  selectionMode: (typeof SELECTION_MODES)[number];
  decimalSeparator: DecimalSeparator;
}

/** An integer beyond 2^53 is text, so that it keeps every digit. */
interface NumberResult {
  /** `null` when no number fits the selection mode. */
  value: number | string | null;
  /** Every number, in the order of the text. */
  candidates: (number | string)[];
}

/** Returns the index of the first best candidate, or -1 if all are excluded. */
function findAmountIndex(candidates: Candidate[]): number {
  const scores = candidates.map(
    (candidate, index) =>
      scoreForm(candidate, candidates[index + 1]) +
      scoreRole(candidate, candidates[index - 1]),
  );
  const bestScore = scores.reduce(
    (left, right) => Math.max(left, right),
    EXCLUDED,
  );
  return bestScore === EXCLUDED ? -1 : scores.indexOf(bestScore);
}

/** Finds the numbers in `source`, in linear time, and selects one. */
export function findNumber(
  source: JsonValue,
  { selectionMode, decimalSeparator }: NumberOptions,
): NumberResult {
  // A number has no ambiguity to resolve: as text, 1.234 would read as 1234.
  if (typeof source === 'number') {
    return { value: source, candidates: [source] };
  }
  const text = joinSplitPrices(
    expandMyriads(
      normalizeCharacters(formatValue(source)).toLowerCase().trim(),
    ),
  );
  const candidates = createCandidates(
    text,
    scanLiterals(text, decimalSeparator),
  );
  const values = candidates.map((candidate, index) =>
    getCandidateValue(candidate, candidates[index - 1], decimalSeparator),
  );
  const value =
    selectionMode === 'amount'
      ? values[findAmountIndex(candidates)]
      : values.at(selectionMode === 'first' ? 0 : -1);
  return { value: value ?? null, candidates: values };
}
