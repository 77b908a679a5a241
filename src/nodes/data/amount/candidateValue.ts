import Big from 'big.js';
import { fromBig } from '../../../model/decimal';
import { hasCents, hasCurrency, type Candidate } from './candidates';
import { hasThreeDecimals } from './currencies';
import {
  getAmbiguousSeparator,
  parseLiteral,
  type DecimalSeparator,
} from './numberFormats';
import { createWordSource } from './wordPatterns';

/** Fuel and energy are priced in thousandths. */
const UNIT_PRICE_PATTERN = new RegExp(
  `^ ?(?:/ ?|per )${createWordSource('l litre liter litro gal gallon kwh')}`,
);
const FACTORS: [words: string, factor: number][] = [
  ['k thousand rb ribu тыс', 1e3],
  ['lakh lakhs lac', 1e5],
  ['million millions mio jt juta triệu млн', 1e6],
  ['crore crores', 1e7],
  ['billion bn', 1e9],
];
const FACTOR_PATTERNS = FACTORS.map(([words, factor]) => ({
  pattern: new RegExp(`^ ?${createWordSource(words)}`),
  factor,
}));

function isNegative(candidate: Candidate, previous?: Candidate): boolean {
  const { prefix, suffix, before, after, hasSuccessor } = candidate;
  // In a range such as `$10-$20`, the hyphen is all that follows the first price.
  const isRangeEnd = previous?.after === '-';
  const hasLeadingSign =
    prefix.endsWith('-') || (/(?:^|[\s:(=[,"])-$/.test(before) && !isRangeEnd);
  const hasTrailingSign =
    hasCents(candidate) &&
    /^-(?:\s|$)/.test(suffix + after) &&
    !(hasSuccessor && after.trim() === '-');
  return hasLeadingSign || hasTrailingSign;
}

/** Decides whether `1.234` is a decimal; otherwise its separator groups thousands. */
function getDecimalSeparator(candidate: Candidate): DecimalSeparator {
  const { text, prefix, suffix, before, after } = candidate;
  const separator = getAmbiguousSeparator(text);
  if (separator === null) {
    return 'auto';
  }
  const currency = prefix + suffix;
  const isJsonNumber = separator === '.' && /": ?-?$/.test(before);
  const isUnitPrice =
    /[€$]|eur|usd/.test(currency) &&
    text.indexOf(separator) === 1 &&
    UNIT_PRICE_PATTERN.test(after);
  return isJsonNumber || isUnitPrice || hasThreeDecimals(currency, separator)
    ? separator
    : 'auto';
}

function getFactor(candidate: Candidate): number {
  const { text, prefix, suffix, after } = candidate;
  const isInCents =
    prefix === '' &&
    /^\d\d?$/.test(text) &&
    /^(?: ?¢|p(?![a-z])| cents?\b)/.test(suffix + after);
  if (isInCents) {
    return 0.01;
  }
  return hasCurrency(candidate) && suffix === ''
    ? (FACTOR_PATTERNS.find(({ pattern }) => pattern.test(after))?.factor ?? 1)
    : 1;
}

/** Returns the signed value; an integer beyond 2^53 as text with every digit. */
export function getCandidateValue(
  candidate: Candidate,
  previous: Candidate | undefined,
  decimalSeparator: DecimalSeparator,
): number | string {
  if (candidate.isIdentifier) {
    return fromBig(new Big(candidate.text));
  }
  const decimal = parseLiteral(
    candidate.text,
    decimalSeparator === 'auto'
      ? getDecimalSeparator(candidate)
      : decimalSeparator,
  );
  const sign = isNegative(candidate, previous) ? -1 : 1;
  // `scanLiterals` keeps only literals that parse.
  return fromBig(new Big(decimal as string).times(sign * getFactor(candidate)));
}
