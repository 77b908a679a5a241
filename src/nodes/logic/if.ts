import { z } from 'zod';
import { t } from '../../i18n';
import { toNumber } from '../../model/decimal';
import { formatValue, type JsonValue } from '../../model/json';
import { truncateText } from '../../model/text';
import { defineNode } from '../definition';
import type { FieldDescriptor } from '../fields';
import { listConfigProblems } from '../configProblems';
import { textSchema } from '../configSchemas';
import { formatLine, formatTemplateSummary } from '../summaryText';
import {
  createOrderError,
  evaluateCondition,
  formatCondition,
  getOperandProblem,
  getOperatorOptions,
  OPERATORS,
  resolveOperand,
  type Operator,
} from './comparison';

/** Leaves room for both operands in the step's summary. */
const MAX_OPERAND_LENGTH = 24;
/** A card shows the pattern `\b(spent|paid)` as "spent|paid". */
const WORD_LIST_PATTERN = /^\\b\((.*)\)$/;

/** Quotes `value` unless it is a number or a boolean. */
function formatOperand(value: JsonValue = ''): string {
  const text = truncateText(formatLine(formatValue(value)), MAX_OPERAND_LENGTH);
  return typeof value === 'boolean' || toNumber(value) !== null
    ? text
    : t('logic.if.quotedText', { text });
}

function getRightFields(operator: Operator): FieldDescriptor[] {
  if (operator === 'isEmpty') {
    return [];
  }
  const field = {
    kind: 'template',
    name: 'right',
    requiredMessage: t('logic.if.rightRequired'),
  } as const;
  if (operator === '>' || operator === '<') {
    return [
      {
        ...field,
        label: t('logic.if.right'),
        example: '100',
        hint: t('logic.if.orderHint'),
      },
    ];
  }
  const caseField = {
    kind: 'toggle',
    name: 'isCaseSensitive',
    label: t('logic.if.caseSensitive'),
    isAdvanced: true,
  } as const;
  if (operator === 'matchesRegex') {
    return [
      {
        ...field,
        label: t('logic.if.pattern'),
        example: '^code \\d{6}$',
        isCode: true,
      },
      caseField,
    ];
  }
  // Comparing with empty text is meaningful for equality.
  const requiredMessage =
    operator === 'contains' ? field.requiredMessage : undefined;
  return [
    {
      ...field,
      requiredMessage,
      label: t('logic.if.right'),
      example: t('logic.if.rightExample'),
    },
    caseField,
  ];
}

export const ifNode = defineNode({
  type: 'logic.if',
  category: 'logic',
  configSchema: z.object({
    left: textSchema.default(''),
    operator: z.enum(OPERATORS).default('equals'),
    right: textSchema.default(''),
    isCaseSensitive: z.boolean().default(false),
  }),
  getVariants: () => [
    {
      id: 'default',
      iconName: 'split',
      ...t('logic.if.palette', { returnObjects: true }),
    },
  ],
  getFields: ({ operator }) => [
    {
      kind: 'template',
      name: 'left',
      label: t('logic.if.left'),
      requiredMessage: t('logic.if.leftRequired'),
      prefillType: 'any',
    },
    {
      kind: 'choice',
      name: 'operator',
      label: t('logic.if.operator'),
      options: getOperatorOptions(),
    },
    ...getRightFields(operator),
  ],
  validateConfig: ({ operator, right }) =>
    listConfigProblems({ right: getOperandProblem(operator, right) }),
  getPorts: () => [
    { id: 'true', label: t('logic.ports.true') },
    { id: 'false', label: t('logic.ports.false') },
  ],
  getOutputFields: () => [
    { path: ['result'], valueType: 'boolean', example: true },
  ],
  getSummary: ({ left, operator, right }) =>
    left === ''
      ? t('logic.if.palette.description')
      : formatCondition(
          formatTemplateSummary(left),
          operator,
          formatTemplateSummary(right).replace(WORD_LIST_PATTERN, '$1') || '“”',
        ),
  getStepSummary({ input, output }) {
    const outcome = output.result ? 'True' : 'False';
    const operator = input.operator as Operator;
    if (operator === 'matchesRegex') {
      return t(`logic.if.pattern${outcome}`);
    }
    const phraseKey = output.result ? 'phrase' : 'negatedPhrase';
    const fact = t(`logic.operators.${operator}.${phraseKey}`, {
      left: formatOperand(input.left),
      right: formatOperand(input.right),
    });
    return t(`logic.if.verdict${outcome}`, { fact });
  },
  executeNode(config, context) {
    const { operator } = config;
    const left = context.resolveValue(config.left);
    const right = resolveOperand(operator, config.right, context);
    context.recordInput({ left, operator, right });
    const result = evaluateCondition(
      left,
      operator,
      right,
      config.isCaseSensitive,
    );
    if (result === null) {
      throw createOrderError(left, right);
    }
    return { output: { result }, port: result ? 'true' : 'false' };
  },
});
