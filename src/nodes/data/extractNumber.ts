import { z } from 'zod';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { formatValue, type JsonValue } from '../../model/json';
import { defineNode } from '../definition';
import { textSchema } from '../configSchemas';
import { formatLine, formatTemplateSummary } from '../summaryText';
import { findNumber, SELECTION_MODES } from './amount/findNumber';
import { DECIMAL_SEPARATORS } from './amount/numberFormats';

const SEPARATOR_NAMES = { auto: 'auto', '.': 'point', ',': 'comma' } as const;

export const extractNumberConfigSchema = z.object({
  source: textSchema.default(''),
  selectionMode: z.enum(SELECTION_MODES).default('amount'),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).default('auto'),
});

function createMissingNumberError(
  source: JsonValue,
  candidateCount: number,
): AppError {
  const text = formatLine(formatValue(source));
  if (text === '') {
    return new AppError('data.emptySource');
  }
  return new AppError(candidateCount > 0 ? 'data.noAmount' : 'data.noNumber', {
    text,
  });
}

export const extractNumberNode = defineNode({
  type: 'data.extractNumber',
  category: 'data',
  configSchema: extractNumberConfigSchema,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'hash',
      ...t('data.extract.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'template',
      name: 'source',
      label: t('data.extract.source'),
      requiredMessage: t('data.extract.sourceRequired'),
      prefillType: 'text',
    },
    {
      kind: 'choice',
      name: 'selectionMode',
      label: t('data.extract.selectionMode'),
      options: SELECTION_MODES.map(value => ({
        value,
        label: t(`data.extract.modes.${value}.label`),
      })),
    },
    {
      kind: 'amountPreview',
      name: 'preview',
      label: t('data.extract.preview.label'),
    },
    {
      kind: 'choice',
      name: 'decimalSeparator',
      label: t('data.extract.decimalSeparator'),
      isAdvanced: true,
      options: DECIMAL_SEPARATORS.map(value => ({
        value,
        label: t(`data.extract.separators.${SEPARATOR_NAMES[value]}`),
      })),
    },
  ],
  getOutputFields: () => [
    { path: ['value'], valueType: 'number', example: 42.5 },
    { path: ['candidates'], valueType: 'list', example: [42.5] },
  ],
  getSummary: ({ source, selectionMode }) =>
    t(`data.extract.modes.${selectionMode}.summary`, {
      source: formatTemplateSummary(source),
    }),
  getStepSummary: ({ output }) => formatValue(output.value),
  executeNode({ source: template, ...options }, context) {
    const source = context.resolveValue(template);
    context.recordInput({ source, ...options });
    const { value, candidates } = findNumber(source, options);
    if (value === null) {
      throw createMissingNumberError(source, candidates.length);
    }
    return { output: { value, candidates } };
  },
});
