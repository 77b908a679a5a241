import { matchCurrencyPrefix, matchCurrencySuffix } from './currencies';
import type { Literal } from './scanLiterals';

const CONTEXT_LENGTH = 64;

/** A number with its surroundings. */
export interface Candidate extends Literal {
  /** The adjacent currency on each side, with its spacing and sign; or empty. */
  prefix: string;
  suffix: string;
  /** The text before `prefix`, back to the previous sum of money. */
  before: string;
  /** The text after `suffix`, up to the next number. */
  after: string;
  /** True when `after` ends at another number. */
  hasSuccessor: boolean;
}

export function hasCents({ text }: Literal): boolean {
  return /[.,]\d\d$/.test(text);
}

export function hasCurrency({ prefix, suffix }: Candidate): boolean {
  return prefix !== '' || suffix !== '';
}

function getEnd({ start, text }: Literal): number {
  return start + text.length;
}

/** Returns whether the currency between two numbers, as in `24 $41` or `20 € 12`, belongs to `left`. */
function isOwnedByLeft(left: Candidate, right: Candidate): boolean {
  const isLeftAttached = !/^\s/.test(left.suffix);
  const isRightAttached = !/\s$/.test(right.prefix);
  if (left.prefix !== '' || right.suffix !== '') {
    return left.prefix === '';
  }
  return isLeftAttached === isRightAttached
    ? hasCents(left) && !hasCents(right)
    : isLeftAttached;
}

function attachCurrencies(text: string, literals: Literal[]): Candidate[] {
  return literals.map((literal, index) => {
    const previous = literals[index - 1];
    const next = literals[index + 1];
    const before = text.slice(previous ? getEnd(previous) : 0, literal.start);
    const after = text.slice(getEnd(literal), next?.start);
    return {
      ...literal,
      prefix: literal.isIdentifier ? '' : matchCurrencyPrefix(before),
      suffix: literal.isIdentifier ? '' : matchCurrencySuffix(after),
      before: '',
      after: '',
      hasSuccessor: next !== undefined,
    };
  });
}

/** Gives each literal of `text` its currency and the words around it. */
export function createCandidates(
  text: string,
  literals: Literal[],
): Candidate[] {
  const candidates = attachCurrencies(text, literals);
  let moneyEnd = 0;
  candidates.forEach((candidate, index) => {
    const next = candidates[index + 1];
    const isCurrencyShared =
      next &&
      getEnd(candidate) + candidate.suffix.length >
        next.start - next.prefix.length;
    if (isCurrencyShared && isOwnedByLeft(candidate, next)) {
      next.prefix = '';
    } else if (isCurrencyShared) {
      candidate.suffix = '';
    }
    const start = candidate.start - candidate.prefix.length;
    const end = getEnd(candidate) + candidate.suffix.length;
    const nextStart = next ? next.start - next.prefix.length : text.length;
    candidate.before = text.slice(
      Math.max(moneyEnd, start - CONTEXT_LENGTH),
      start,
    );
    candidate.after = text.slice(
      end,
      Math.min(nextStart, end + CONTEXT_LENGTH),
    );
    if (hasCurrency(candidate) || hasCents(candidate)) {
      moneyEnd = end;
    }
  });
  return candidates;
}
