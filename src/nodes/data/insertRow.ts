import { z } from 'zod';
import { t } from '../../i18n';
import { formatValue, isJsonObject, type JsonObject } from '../../model/json';
import { defineNode, type ConfigProblem } from '../definition';
import { formatLine, formatTemplateSummary } from '../summaryText';
import { formatRowValues } from './rowText';
import { getTableField, validateTableName } from './tableConfig';

// `z.record` would drop a column named `__proto__`.
const valuesSchema = z.custom<JsonObject>(
  values =>
    isJsonObject(values) &&
    Object.values(values).every(
      value => value === null || typeof value !== 'object',
    ),
);

function validateColumnNames(values: JsonObject): ConfigProblem[] {
  return Object.keys(values).some(name => name.trim() === '')
    ? [{ fieldName: 'values', message: t('data.columnNameRequired') }]
    : [];
}

export const insertRowNode = defineNode({
  type: 'store.insert',
  category: 'data',
  hasEffect: true,
  configSchema: z.object({
    table: z.string().default(''),
    values: valuesSchema.default({}),
  }),
  getVariants: () => [
    {
      id: 'default',
      iconName: 'table-2',
      ...t('data.insert.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    getTableField(),
    {
      kind: 'keyValue',
      name: 'values',
      label: t('data.insert.values'),
      hint: t('data.insert.valuesHint'),
      keyExample: t('data.columnExample'),
      shouldOfferUpstreamValues: true,
      addLabel: t('data.addColumn'),
      requiredMessage: t('data.insert.valuesRequired'),
    },
  ],
  validateConfig: ({ table, values }) => [
    ...validateTableName(table),
    ...validateColumnNames(values),
  ],
  getOutputFields: ({ values }) => [
    ...Object.keys(values).map(name => ({
      path: ['values', name],
      valueType: 'text' as const,
      example: name,
    })),
    {
      path: ['id'],
      valueType: 'text',
      example: '3f2b8c1e-7a54-4d09-9c6b-2e81f5a0d7c3',
    },
  ],
  getSummary: ({ table }) =>
    t('data.insert.summary', { table: formatTemplateSummary(table) }),
  getStepSummary: ({ input, output }) =>
    t('data.insert.stepSummary', {
      table: formatValue(input.table),
      values: formatLine(
        isJsonObject(output.values) ? formatRowValues(output.values) : '',
      ),
    }),
  async executeNode(config, context) {
    const { tables } = context.services;
    const name = context.resolveText(config.table);
    const values = Object.fromEntries(
      Object.entries(config.values).map(([columnName, value]) => [
        columnName,
        typeof value === 'string' ? context.resolveValue(value) : value,
      ]),
    );
    const { startedAt } = context.run;
    const table = tables.findTable(name, startedAt)?.name ?? name.trim();
    context.recordInput({ table, values });
    const { id } = await tables.insertRow(name, values, {
      namedAt: startedAt,
      signal: context.signal,
    });
    return { output: { id, values } };
  },
});
