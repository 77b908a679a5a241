import { hasCents, hasCurrency, type Candidate } from './candidates';
import { IDENTIFIER_WORDS, UNIT_WORDS } from './keywords';
import {
  createLastWordPattern,
  createWordSource,
  LETTER,
} from './wordPatterns';

/** The score of a number that is never an amount. */
export const EXCLUDED = -Infinity;

const SCORES = {
  currency: 10,
  cents: 7,
  separator: 4,
  plain: 0,
  timeOrYear: -2,
  measure: -6,
  code: -8,
};

const IDENTIFIER_LABEL_PATTERN = new RegExp(
  `${createWordSource(IDENTIFIER_WORDS)}(?: in| en| is)?[\\s.:#(x-]{0,3}$`,
);
const UNIT_PATTERN = new RegExp(`^ ?(?:[%°]|${createWordSource(UNIT_WORDS)})`);
const ATTACHED_PREFIX_PATTERN = new RegExp(`(?:${LETTER}-?|\\d-)$`);
const TIME_PREPOSITION_PATTERN = createLastWordPattern(
  'at um om alle às klo kl',
);

/** In "Gel 500 ml" and "TK 0123456789", a word only looks like a currency. */
function hasConfirmedCurrency(candidate: Candidate): boolean {
  const { prefix, text, after } = candidate;
  const isFalsePositive =
    /^[a-z]+ $/.test(prefix) &&
    (UNIT_PATTERN.test(after) || /^0\d{5}/.test(text));
  return hasCurrency(candidate) && !isFalsePositive;
}

function isDiscountRate({ before, after }: Candidate): boolean {
  return (
    /^ ?% off/.test(after) ||
    (/^ ?%/.test(after) && /(?:-|save )$/.test(before))
  );
}

/** In "10 - 20 €", the first price has the currency of the second. */
function isRangeStart(
  { text, before, after }: Candidate,
  next?: Candidate,
): boolean {
  return (
    /^(?:from |von |de )?$/.test(before) &&
    /^ ?(?:-|to|bis|à) ?$/.test(after) &&
    next !== undefined &&
    next.suffix !== '' &&
    parseInt(text, 10) < parseInt(next.text, 10)
  );
}

function isClockTime({ text, before }: Candidate): boolean {
  return (
    /^[0-2]?\d\.[0-5]\d$/.test(text) && TIME_PREPOSITION_PATTERN.test(before)
  );
}

function scoreInteger({ text, before, after }: Candidate): number {
  if (text.length > 2 && IDENTIFIER_LABEL_PATTERN.test(before)) {
    return EXCLUDED;
  }
  const isCode =
    /^0\d|\d{7}/.test(text) ||
    ATTACHED_PREFIX_PATTERN.test(before) ||
    /^-?[a-z]/.test(after);
  if (isCode) {
    return SCORES.code;
  }
  return /^20\d\d$/.test(text) ? SCORES.timeOrYear : SCORES.plain;
}

/** Rates how much `candidate` is written like a sum of money. */
export function scoreForm(candidate: Candidate, next?: Candidate): number {
  if (candidate.isIdentifier || isDiscountRate(candidate)) {
    return EXCLUDED;
  }
  if (hasConfirmedCurrency(candidate) || isRangeStart(candidate, next)) {
    return SCORES.currency;
  }
  if (UNIT_PATTERN.test(candidate.after)) {
    return SCORES.measure;
  }
  if (hasCents(candidate)) {
    return isClockTime(candidate) ? SCORES.timeOrYear : SCORES.cents;
  }
  return /\D/.test(candidate.text) ? SCORES.separator : scoreInteger(candidate);
}
