import { hasCurrency, type Candidate } from './candidates';
import {
  BALANCE_WORDS,
  COUNTERPARTY_WORDS,
  CURRENT_PRICE_WORDS,
  FORMER_PRICE_WORDS,
  PAYMENT_WORDS,
  POSSESSION_WORDS,
  SECONDARY_WORDS,
  TRAILING_WORDS,
} from './keywords';
import {
  createLastWordPattern,
  createWordPattern,
  createWordSource,
  LETTER,
} from './wordPatterns';

// A balance with a currency still outranks a bare integer, but not a labelled one.
const SCORES = {
  payment: 2,
  unknown: 0,
  unitPrice: -1,
  lowConfidence: -4,
  secondary: -7,
  balance: -9,
};
const MAX_LABEL_WORD_COUNT = 4;

const BALANCE_PATTERN = createWordPattern(BALANCE_WORDS);
const SECONDARY_PATTERN = createWordPattern(SECONDARY_WORDS);
const PAYMENT_PATTERN = createWordPattern(PAYMENT_WORDS);
const LOW_CONFIDENCE_PATTERN = createLastWordPattern(
  FORMER_PRICE_WORDS + POSSESSION_WORDS,
);
const CURRENT_PRICE_PATTERN = createLastWordPattern(CURRENT_PRICE_WORDS);
const TRAILING_PATTERN = new RegExp(
  `^(?: in| de| di| is| still| noch)?(?: ${createWordSource(TRAILING_WORDS)})+`,
);
const COUNTERPARTY_PATTERN = new RegExp(
  `^ ${createWordSource(COUNTERPARTY_WORDS)}`,
);
// `after` ends at the next number, so the base of "/100 g" leaves the slash alone.
const UNIT_PRICE_PATTERN = new RegExp(
  `^ ?(?:/$|(?:/ ?|per |pro )${createWordSource('kg g l ml lb oz m кг')})`,
);
// A line break or an abbreviation, as in "Bal. 20", can end a label but no clause.
const CLAUSE_END_PATTERN = new RegExp(
  `[;!?|。]|,(?!\\d)|\\n(?=\\S)|\\.\\s(?=\\S{2})|(?<=${LETTER}{5}|\\d)\\.\\s`,
);

/** Returns the words after a number that demote it, unless they label the next one. */
function getTrailingLabel({ after, hasSuccessor }: Candidate): string {
  const label = TRAILING_PATTERN.exec(after)?.[0] ?? '';
  const isNextLabel =
    hasSuccessor &&
    !/alert|threshold/.test(label) &&
    /^(?: bal\.?)?(?: is| of| now)?[\s:]*$/.test(after.slice(label.length));
  return isNextLabel ? '' : label;
}

/** Returns the words of the number's own clause that precede it. */
function getLeadingLabel({ before }: Candidate, previous?: Candidate): string {
  const takenLabel = previous ? getTrailingLabel(previous) : '';
  const text = before.startsWith(takenLabel)
    ? before.slice(takenLabel.length)
    : before;
  return text.split(CLAUSE_END_PATTERN).at(-1) ?? '';
}

/** True for "20 at Cafe" and "$20 was debited", but not "$20, paid $5". */
function isFollowedByPayment(candidate: Candidate): boolean {
  const { after, hasSuccessor } = candidate;
  const [restOfClause = ''] = after.split(CLAUSE_END_PATTERN);
  const isNextLabel =
    hasSuccessor &&
    restOfClause === after &&
    after.split(' ').length <= MAX_LABEL_WORD_COUNT;
  return (
    COUNTERPARTY_PATTERN.test(restOfClause) ||
    (hasCurrency(candidate) &&
      !isNextLabel &&
      PAYMENT_PATTERN.test(restOfClause))
  );
}

/** Rates how much the words around `candidate` say that it was paid or received. */
export function scoreRole(candidate: Candidate, previous?: Candidate): number {
  const label = getLeadingLabel(candidate, previous);
  const trailingLabel = getTrailingLabel(candidate);
  if (BALANCE_PATTERN.test(label + trailingLabel)) {
    return SCORES.balance;
  }
  if (trailingLabel !== '' || SECONDARY_PATTERN.test(label)) {
    return SCORES.secondary;
  }
  if (LOW_CONFIDENCE_PATTERN.test(label)) {
    return SCORES.lowConfidence;
  }
  if (UNIT_PRICE_PATTERN.test(candidate.after)) {
    return SCORES.unitPrice;
  }
  const isPayment =
    PAYMENT_PATTERN.test(label) ||
    CURRENT_PRICE_PATTERN.test(label) ||
    isFollowedByPayment(candidate);
  return isPayment ? SCORES.payment : SCORES.unknown;
}
