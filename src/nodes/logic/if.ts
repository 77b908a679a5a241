import { z } from 'zod';
import { t } from '../../i18n';
import { formatValue, type JsonValue } from '../../model/json';
import { truncateText } from '../../model/text';
import { defineNode } from '../definition';
import type { FieldDescriptor } from '../fields';
import { textSchema } from '../configSchemas';
import { formatLine, formatTemplateSummary } from '../summaryText';
import {
  createOrderError,
  evaluateCondition,
  formatCondition,
  getOperatorOptions,
  OPERATORS,
  resolveOperand,
  type Operator,
} from './comparison';
import { isValidRegexTemplate } from './regex';

/** Leaves room for the outcome, which ends the step's summary. */
const MAX_OPERAND_LENGTH = 24;
/** A card shows the pattern `\b(spent|paid)` as "spent|paid". */
const WORD_LIST_PATTERN = /^\\b\((.*)\)$/;

function formatOperand(value: JsonValue | undefined): string {
  return (
    truncateText(formatLine(formatValue(value)), MAX_OPERAND_LENGTH) || '“”'
  );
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
    operator === 'matchesRegex' && !isValidRegexTemplate(right)
      ? [{ fieldName: 'right', message: t('logic.invalidPattern') }]
      : [],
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
    return input.operator === 'matchesRegex'
      ? t(`logic.if.pattern${outcome}`)
      : t(`logic.if.result${outcome}`, {
          condition: formatCondition(
            formatOperand(input.left),
            input.operator as Operator,
            formatOperand(input.right),
          ),
        });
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
