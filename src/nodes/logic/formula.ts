import Big from 'big.js';
import jsep from 'jsep';
import { AppError } from '../../model/appError';
import { fromBig, toBig } from '../../model/decimal';
import { formatValue, type JsonValue } from '../../model/json';
import { replaceTokens, type Token } from '../../model/template';
import { formatLine } from '../summaryText';

type Evaluator = (getOperand: (token: Token) => Big) => Big;

const OPERAND_PREFIX = '$operand';
// Together these bound the cost of exact arithmetic and the parser's recursion.
const MAX_FORMULA_LENGTH = 2000;
const MAX_DIGIT_COUNT = 100;

function assertNonZero(divisor: Big): Big {
  if (divisor.eq(0)) {
    throw new AppError('logic.divisionByZero');
  }
  return divisor;
}

function limitSize(value: Big): Big {
  if (value.e > MAX_DIGIT_COUNT) {
    throw new AppError('logic.numberTooLarge', { limit: MAX_DIGIT_COUNT });
  }
  return value.round(MAX_DIGIT_COUNT);
}

function roundValue(value: Big, digitCount: Big = new Big(0)): Big {
  if (
    !digitCount.eq(digitCount.round()) ||
    digitCount.abs().gt(MAX_DIGIT_COUNT)
  ) {
    throw new AppError('logic.invalidDigitCount', {
      value: digitCount.toString(),
    });
  }
  return value.round(digitCount.toNumber());
}

const BINARY_OPERATIONS = new Map<string, (left: Big, right: Big) => Big>([
  ['+', (left, right) => left.plus(right)],
  ['-', (left, right) => left.minus(right)],
  ['*', (left, right) => left.times(right)],
  ['/', (left, right) => left.div(assertNonZero(right))],
  ['%', (left, right) => left.mod(assertNonZero(right))],
]);

const FUNCTIONS = new Map<
  string,
  { maxArgumentCount: number; apply(...values: Big[]): Big }
>([
  ['round', { maxArgumentCount: 2, apply: roundValue }],
  ['abs', { maxArgumentCount: 1, apply: value => value.abs() }],
  [
    'min',
    {
      maxArgumentCount: Infinity,
      apply: (...values) =>
        values.reduce((minimum, value) =>
          value.lt(minimum) ? value : minimum,
        ),
    },
  ],
  [
    'max',
    {
      maxArgumentCount: Infinity,
      apply: (...values) =>
        values.reduce((maximum, value) =>
          value.gt(maximum) ? value : maximum,
        ),
    },
  ],
]);

function compileCall(
  { callee, arguments: argumentNodes }: jsep.CallExpression,
  tokens: Token[],
): Evaluator {
  const definition = FUNCTIONS.get(String(callee.name).toLowerCase());
  if (
    !definition ||
    argumentNodes.length === 0 ||
    argumentNodes.length > definition.maxArgumentCount
  ) {
    throw new SyntaxError(`Unsupported call of "${callee.name}"`);
  }
  const evaluators = argumentNodes.map(node => compileExpression(node, tokens));
  return getOperand =>
    definition.apply(...evaluators.map(evaluate => evaluate(getOperand)));
}

function compileExpression(
  expression: jsep.Expression,
  tokens: Token[],
): Evaluator {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'Literal' && typeof node.value === 'number') {
    const value = limitSize(new Big(node.raw));
    return () => value;
  }
  if (node.type === 'Identifier') {
    const token = tokens.find(
      (_, index) => node.name === OPERAND_PREFIX + index,
    );
    if (token) {
      return getOperand => getOperand(token);
    }
  }
  if (
    node.type === 'UnaryExpression' &&
    (node.operator === '-' || node.operator === '+')
  ) {
    const evaluate = compileExpression(node.argument, tokens);
    return node.operator === '-'
      ? getOperand => evaluate(getOperand).neg()
      : evaluate;
  }
  if (node.type === 'BinaryExpression') {
    const operation = BINARY_OPERATIONS.get(node.operator);
    const evaluateLeft = compileExpression(node.left, tokens);
    const evaluateRight = compileExpression(node.right, tokens);
    if (operation) {
      return getOperand =>
        limitSize(
          operation(evaluateLeft(getOperand), evaluateRight(getOperand)),
        );
    }
  }
  if (node.type === 'CallExpression') {
    return compileCall(node, tokens);
  }
  throw new SyntaxError(`Unsupported ${node.type}`);
}

/** Returns `null` for a formula that is malformed, unsupported or too long. */
function compileFormula(formula: string): Evaluator | null {
  if (formula.length > MAX_FORMULA_LENGTH) {
    return null;
  }
  const tokens: Token[] = [];
  const source = replaceTokens(
    formula,
    token => ` ${OPERAND_PREFIX}${tokens.push(token) - 1} `,
  );
  try {
    return compileExpression(jsep(source), tokens);
  } catch {
    return null;
  }
}

export function isValidFormula(formula: string): boolean {
  return compileFormula(formula) !== null;
}

/** Evaluates `formula` exactly. A token's value is an operand, never formula text. */
export function evaluateFormula(
  formula: string,
  resolveToken: (token: Token) => JsonValue | undefined,
): number | string {
  const evaluate = compileFormula(formula);
  if (!evaluate) {
    throw new AppError('logic.invalidFormula');
  }
  const result = evaluate(token => {
    const value = resolveToken(token);
    const operand = toBig(value);
    if (!operand) {
      throw new AppError('logic.notANumber', {
        token: token.source,
        value: formatLine(formatValue(value)),
      });
    }
    return limitSize(operand);
  });
  return fromBig(result);
}
