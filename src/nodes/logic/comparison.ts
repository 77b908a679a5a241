import type Big from 'big.js';
import { parseISO } from 'date-fns/parseISO';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { toBig, toNumber } from '../../model/decimal';
import { formatValue, type JsonValue } from '../../model/json';
import { listTokens } from '../../model/template';
import type { ExecutionContext } from '../execution';
import type { ChoiceOption } from '../fields';
import { formatLine } from '../summaryText';
import { foldCase, normalizeUnicode } from '../textFolding';
import { compileRegex, escapeRegex, isValidRegexTemplate } from './regex';

export const OPERATORS = [
  'equals',
  'notEquals',
  'contains',
  '>',
  '<',
  'isEmpty',
  'matchesRegex',
] as const;
export type Operator = (typeof OPERATORS)[number];

const ISO_DATE_PATTERN =
  /^\d{4}-\d{2}-\d{2}(?:[T ]\d{2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?:Z|[+-]\d{2}(?::?\d{2})?)?)?$/;
const TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)$/;

export function getOperatorOptions(): ChoiceOption[] {
  return OPERATORS.map(value => ({
    value,
    label: t(`logic.operators.${value}.label`),
  }));
}

/** Formats a condition, such as "Amount > 100". */
export function formatCondition(
  left: string,
  operator: Operator,
  right: string,
): string {
  return t(`logic.operators.${operator}.phrase`, { left, right });
}

/** Returns the sign of `left - right`, or `null` unless both are numbers. */
function compareNumbers(left: JsonValue, right: JsonValue): number | null {
  const leftNumber = toNumber(left);
  const rightNumber = toNumber(right);
  if (leftNumber === null || rightNumber === null) {
    return null;
  }
  if (leftNumber !== rightNumber) {
    return Math.sign(leftNumber - rightNumber);
  }
  // Two long ids can round to the same floating-point number.
  return (toBig(left) as Big).cmp(toBig(right) as Big);
}

function parseDateOrTime(
  value: JsonValue,
): { kind: 'date' | 'time'; sortKey: number } | null {
  const text = formatValue(value).trim();
  const time = TIME_PATTERN.exec(text);
  if (time) {
    return { kind: 'time', sortKey: Number(time[1]) * 60 + Number(time[2]) };
  }
  const sortKey = ISO_DATE_PATTERN.test(text) ? parseISO(text).getTime() : NaN;
  return Number.isNaN(sortKey) ? null : { kind: 'date', sortKey };
}

/** Returns the sign of `left - right`, or `null` when they cannot be ordered. */
function compareOrder(left: JsonValue, right: JsonValue): number | null {
  const numberOrder = compareNumbers(left, right);
  if (numberOrder !== null) {
    return numberOrder;
  }
  const leftTime = parseDateOrTime(left);
  const rightTime = parseDateOrTime(right);
  return leftTime && leftTime.kind === rightTime?.kind
    ? Math.sign(leftTime.sortKey - rightTime.sortKey)
    : null;
}

function isOrderable(value: JsonValue): boolean {
  return compareOrder(value, value) !== null;
}

/** Returns why `template` can never be the right side of `operator`, or `null`. */
export function getOperandProblem(
  operator: Operator,
  template: string,
): string | null {
  if (operator === 'matchesRegex') {
    return isValidRegexTemplate(template) ? null : t('logic.invalidPattern');
  }
  const isOrdering = operator === '>' || operator === '<';
  const isLiteral = template.trim() !== '' && listTokens(template).length === 0;
  return isOrdering && isLiteral && !isOrderable(template)
    ? t('logic.errors.notOrderable', { value: formatLine(template) })
    : null;
}

/** Returns the error for two values that `>` or `<` could not order. */
export function createOrderError(left: JsonValue, right: JsonValue): AppError {
  const [leftText = '', rightText = ''] = [left, right].map(value =>
    formatLine(formatValue(value)),
  );
  if (isOrderable(left) && isOrderable(right)) {
    return new AppError('logic.differentKinds', {
      left: leftText,
      right: rightText,
    });
  }
  return new AppError('logic.notOrderable', {
    value: isOrderable(left) ? rightText : leftText,
  });
}

function toComparableText(value: JsonValue, isCaseSensitive: boolean): string {
  const text = formatValue(value).trim();
  return isCaseSensitive ? normalizeUnicode(text) : foldCase(text);
}

export function isEqual(
  left: JsonValue,
  right: JsonValue,
  isCaseSensitive: boolean = false,
): boolean {
  const numberOrder = compareNumbers(left, right);
  return numberOrder === null
    ? toComparableText(left, isCaseSensitive) ===
        toComparableText(right, isCaseSensitive)
    : numberOrder === 0;
}

function isContained(
  left: JsonValue,
  right: JsonValue,
  isCaseSensitive: boolean,
): boolean {
  if (Array.isArray(left)) {
    return left.some(item =>
      typeof item === 'number'
        ? isEqual(item, right)
        : isContained(item, right, isCaseSensitive),
    );
  }
  return toComparableText(left, isCaseSensitive).includes(
    toComparableText(right, isCaseSensitive),
  );
}

export function isEmptyValue(value: JsonValue | undefined): boolean {
  return typeof value === 'object' && value !== null
    ? Object.keys(value).length === 0
    : formatValue(value).trim() === '';
}

/** Resolves the right side of a condition. In a pattern, token values match literally. */
export function resolveOperand(
  operator: Operator,
  template: string,
  context: ExecutionContext,
): JsonValue {
  if (operator === 'isEmpty') {
    return '';
  }
  return operator === 'matchesRegex'
    ? context.resolveText(template, escapeRegex)
    : context.resolveValue(template);
}

/** Returns `null` when `>` or `<` cannot order the values. */
export function evaluateCondition(
  left: JsonValue,
  operator: Operator,
  right: JsonValue,
  isCaseSensitive: boolean = false,
): boolean | null {
  switch (operator) {
    case 'equals':
      return isEqual(left, right, isCaseSensitive);
    case 'notEquals':
      return !isEqual(left, right, isCaseSensitive);
    case 'contains':
      return isContained(left, right, isCaseSensitive);
    case 'isEmpty':
      return isEmptyValue(left);
    case 'matchesRegex':
      // `test` runs on the DFA, over 10 times as fast as a matcher's `find`.
      return compileRegex(formatValue(right), isCaseSensitive).test(
        formatValue(left).trim(),
      );
    case '>':
    case '<': {
      const order = compareOrder(left, right);
      return order === null ? null : order === (operator === '>' ? 1 : -1);
    }
  }
}
