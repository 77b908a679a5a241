import { hasCents, hasCurrency, type Candidate } from './candidates';
import {
  BALANCE_WORDS,
  COUNTERPARTY_WORDS,
  CURRENT_PRICE_WORDS,
  FORMER_PRICE_WORDS,
  POSSESSION_WORDS,
  IDENTIFIER_WORDS,
  PAYMENT_WORDS,
  SECONDARY_WORDS,
  TRAILING_WORDS,
  UNIT_WORDS,
} from './keywords';
import { createLastWordPattern, createWordPattern, createWordSource, LETTER } from './wordPatterns';

/** The score of a number that is never an amount. */
export const EXCLUDED = -Infinity;

const FORM_SCORES = {
  currency: 10,
  cents: 7,
  separator: 4,
  plain: 0,
  time: -2,
  year: -2,
  measure: -6,
  code: -8,
};
const ROLE_SCORES = {
  payment: 2,
  unknown: 0,
  doubtful: -4,
  secondary: -7,
  balance: -9,
};

const BALANCE_PATTERN = createWordPattern(BALANCE_WORDS);
const SECONDARY_PATTERN = createWordPattern(SECONDARY_WORDS);
const PAYMENT_PATTERN = createWordPattern(PAYMENT_WORDS);
const FORMER_PRICE_PATTERN = createLastWordPattern(FORMER_PRICE_WORDS);
const CURRENT_PRICE_PATTERN = createLastWordPattern(CURRENT_PRICE_WORDS);
const POSSESSION_PATTERN = createLastWordPattern(POSSESSION_WORDS);
const TIME_PREPOSITION_PATTERN = createLastWordPattern('at um om alle às klo kl');
const IDENTIFIER_PATTERN = new RegExp(
  `${createWordSource(IDENTIFIER_WORDS)}(?: in| en| is)?[\\s.:#(x-]{0,3}$`,
);
const TRAILING_PATTERN = new RegExp(
  `^(?: in| de| di| is| still| noch)?(?: ${createWordSource(TRAILING_WORDS)})+`,
);
const COUNTERPARTY_PATTERN = new RegExp(
  `^ ${createWordSource(COUNTERPARTY_WORDS)}`,
);
const UNIT_PATTERN = new RegExp(`^ ?(?:[%°]|${createWordSource(UNIT_WORDS)})`);
const ATTACHED_LETTER_PATTERN = new RegExp(`${LETTER}-?$`);
// A line break or an abbreviation, as in "Bal. 20", can end a label but no clause.
const CLAUSE_END_PATTERN = new RegExp(
  `[;!?|。]|,(?!\\d)|\\n(?=\\S)|\\.\\s(?=\\S{2})|(?<=${LETTER}{5}|\\d)\\.\\s`,
);

function getFormScore(candidate: Candidate): number {
  const { text, before, after } = candidate;
  const isMeasure = UNIT_PATTERN.test(after);
  // In "Gel 500 ml", the word only looks like a currency code.
  const isPrefixWord = isMeasure && /^[a-z]+ $/.test(candidate.prefix);
  if (hasCurrency(candidate) && !isPrefixWord) {
    return FORM_SCORES.currency;
  }
  const isDiscount =
    /^ ?% off/.test(after) ||
    (/^ ?%/.test(after) && /(?:-|save )$/.test(before));
  if (isDiscount) {
    return EXCLUDED;
  }
  if (isMeasure) {
    return FORM_SCORES.measure;
  }
  const isTime = /^[0-2]?\d\.[0-5]\d$/.test(text) && TIME_PREPOSITION_PATTERN.test(before);
  if (isTime) {
    return FORM_SCORES.time;
  }
  if (hasCents(candidate)) {
    return FORM_SCORES.cents;
  }
  if (/\D/.test(text)) {
    return FORM_SCORES.separator;
  }
  if (text.length > 2 && IDENTIFIER_PATTERN.test(before)) {
    return EXCLUDED;
  }
  const isCode =
    /^0\d|\d{7}/.test(text) ||
    ATTACHED_LETTER_PATTERN.test(before) ||
    /^-?[a-z]/.test(after);
  if (isCode) {
    return FORM_SCORES.code;
  }
  return /^20\d\d$/.test(text) ? FORM_SCORES.year : FORM_SCORES.plain;
}

/** Returns the words after a number that describe it, and not the next number. */
function getTrailingLabel({ after, hasSuccessor }: Candidate): string {
  const label = TRAILING_PATTERN.exec(after)?.[0] ?? '';
  const isNextLabel =
    hasSuccessor &&
    !/alert|threshold/.test(label) &&
    /^(?: bal\.?)?(?: is| of| now)?[\s:]*$/.test(after.slice(label.length));
  return isNextLabel ? '' : label;
}

/** Returns the words of the number's own clause that precede it. */
function getLeadingLabel(candidate: Candidate, previous?: Candidate): string {
  const takenLabel = previous ? getTrailingLabel(previous) : '';
  const { before } = candidate;
  const text = before.startsWith(takenLabel)
    ? before.slice(takenLabel.length)
    : before;
  return text.split(CLAUSE_END_PATTERN).at(-1) ?? '';
}

function getRoleScore(candidate: Candidate, previous?: Candidate): number {
  const label = getLeadingLabel(candidate, previous);
  const trailingLabel = getTrailingLabel(candidate);
  if (BALANCE_PATTERN.test(label + trailingLabel)) {
    return ROLE_SCORES.balance;
  }
  if (trailingLabel !== '' || SECONDARY_PATTERN.test(label)) {
    return ROLE_SCORES.secondary;
  }
  if (FORMER_PRICE_PATTERN.test(label) || POSSESSION_PATTERN.test(label)) {
    return ROLE_SCORES.doubtful;
  }
  const [restOfClause = ''] = candidate.after.split(CLAUSE_END_PATTERN);
  const isLabelOfNext =
    candidate.hasSuccessor && restOfClause === candidate.after;
  const isPayment =
    PAYMENT_PATTERN.test(label) ||
    CURRENT_PRICE_PATTERN.test(label) ||
    COUNTERPARTY_PATTERN.test(restOfClause) ||
    (hasCurrency(candidate) &&
      (!isLabelOfNext || restOfClause.split(' ').length > 4) &&
      PAYMENT_PATTERN.test(restOfClause));
  return isPayment ? ROLE_SCORES.payment : ROLE_SCORES.unknown;
}

/** Rates how likely `candidate` is what was paid or received. */
export function scoreCandidate(
  candidate: Candidate,
  previous: Candidate | undefined,
): number {
  return candidate.isIdentifier
    ? EXCLUDED
    : getFormScore(candidate) + getRoleScore(candidate, previous);
}
