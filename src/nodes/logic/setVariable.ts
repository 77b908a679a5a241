import { z } from 'zod';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import { listConfigProblems } from '../configProblems';
import { defineNode } from '../definition';
import { textSchema } from '../configSchemas';
import { formatLine, formatTemplateSummary } from '../summaryText';
import { getTokenNameProblem } from '../tokenName';
import { evaluateFormula, isValidFormula } from './formula';

const MODES = ['text', 'formula'] as const;

export const setVariableNode = defineNode({
  type: 'data.set',
  category: 'logic',
  configSchema: z.object({
    name: z.string().default(''),
    expression: textSchema.default(''),
    mode: z.enum(MODES).default('text'),
  }),
  getVariants: () => [
    {
      id: 'default',
      iconName: 'variable',
      ...t('logic.set.palette', { returnObjects: true }),
    },
  ],
  getFields: ({ mode }) => [
    {
      kind: 'text',
      name: 'name',
      label: t('logic.set.name'),
      example: t('logic.set.nameExample'),
      hint: t('logic.set.nameHint'),
      requiredMessage: t('logic.set.nameRequired'),
      isCode: true,
    },
    {
      kind: 'choice',
      name: 'mode',
      label: t('logic.set.mode'),
      options: MODES.map(value => ({
        value,
        label: t(`logic.set.modes.${value}`),
      })),
    },
    mode === 'text'
      ? {
          kind: 'template',
          name: 'expression',
          label: t('logic.set.value'),
          example: t('logic.set.valueExample'),
          isMultiline: true,
        }
      : {
          kind: 'template',
          name: 'expression',
          label: t('logic.set.modes.formula'),
          example: 'round(42.5 * 1.2, 2)',
          hint: t('logic.set.formulaHint'),
          requiredMessage: t('logic.set.formulaRequired'),
          isCode: true,
        },
  ],
  validateConfig: ({ name, expression, mode }) =>
    listConfigProblems({
      name: getTokenNameProblem(name),
      expression:
        mode === 'formula' && !isValidFormula(expression)
          ? t('logic.errors.invalidFormula')
          : null,
    }),
  getOutputFields: ({ mode }) => [
    mode === 'text'
      ? {
          path: ['value'],
          valueType: 'text',
          example: t('logic.set.valueExample'),
        }
      : { path: ['value'], valueType: 'number', example: 51 },
  ],
  getVariableName: ({ name }) => name,
  getSummary: ({ name, expression }) =>
    name === ''
      ? t('logic.set.palette.description')
      : `${name} = ${formatTemplateSummary(expression)}`,
  getStepSummary: ({ input, output }) =>
    `${formatValue(input.name)} = ${formatLine(formatValue(output.value))}`,
  executeNode({ name, expression, mode }, context) {
    context.recordInput({ name, expression });
    const value =
      mode === 'text'
        ? context.resolveValue(expression)
        : evaluateFormula(expression, token => context.resolveToken(token));
    context.setVariable(name, value);
    return { output: { value } };
  },
});
