import { z } from 'zod';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import { listFieldNames } from '../../storage/tables/flatRows';
import { isSameName } from '../../storage/tables/tableNames';
import type { DataTable } from '../../storage/tables/tableRecords';
import { listConfigProblems } from '../configProblems';
import { defineNode } from '../definition';
import type { ExecutionContext } from '../execution';
import {
  getOperandProblem,
  OPERATORS,
  resolveOperand,
} from '../logic/comparison';
import { textSchema } from '../configSchemas';
import { formatTemplateSummary } from '../summaryText';
import { getPeriodStart, PERIODS } from './periods';
import {
  createQueryOutput,
  EMPTY_QUERY_OUTPUT,
  listQueryOutputFields,
} from './queryOutput';
import { queryRows } from './queryRows';
import { getTableField, validateTableName } from './tableConfig';

const MAX_LIMIT = 10_000;

export const conditionSchema = z.object({
  field: z.string().default(''),
  operator: z.enum(OPERATORS).default('equals'),
  value: textSchema.default(''),
});

export type FilterCondition = z.infer<typeof conditionSchema>;

/** Returns what keeps `condition` from running, or `null`. */
export function getConditionProblem({
  field,
  operator,
  value,
}: FilterCondition): string | null {
  if (field.trim() === '') {
    return t('data.filter.columnRequired');
  }
  // Comparing with empty text is meaningful for equality.
  const isValueOptional = ['equals', 'notEquals', 'isEmpty'].includes(operator);
  if (!isValueOptional && value.trim() === '') {
    return t('logic.if.rightRequired');
  }
  return getOperandProblem(operator, value);
}

/** Returns the table's spelling of `name`, and warns if no row has that column. */
function resolveFieldName(
  table: DataTable,
  name: string,
  context: ExecutionContext,
): string {
  const names = listFieldNames(table);
  const match = names.includes(name)
    ? name
    : names.find(other => isSameName(other, name));
  if (match === undefined) {
    context.addWarning(t('data.query.unknownColumn', { name }));
  }
  return match ?? name;
}

export const queryTableNode = defineNode({
  type: 'store.query',
  category: 'data',
  canTry: true,
  configSchema: z.object({
    table: z.string().default(''),
    filter: z.array(conditionSchema).default([]),
    limit: z.number().default(100),
    period: z.enum(PERIODS).default('all'),
    sumField: z.string().default(''),
  }),
  getVariants: () => [
    {
      id: 'default',
      iconName: 'table-properties',
      ...t('data.query.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    getTableField(),
    {
      kind: 'choice',
      name: 'period',
      label: t('data.query.period'),
      isSingleLine: true,
      options: PERIODS.map(value => ({
        value,
        label: t(`data.query.periods.${value}`),
      })),
    },
    { kind: 'rowFilter', name: 'filter', label: t('data.filter.label') },
    {
      kind: 'column',
      name: 'sumField',
      label: t('data.query.sumField'),
      hint: t('data.query.sumFieldHint'),
    },
    {
      kind: 'number',
      name: 'limit',
      label: t('data.query.limit'),
      hint: t('data.query.limitHint'),
      min: 1,
      max: MAX_LIMIT,
      isAdvanced: true,
    },
  ],
  validateConfig: ({ table, filter }) => [
    ...validateTableName(table),
    ...listConfigProblems({
      filter: filter.map(getConditionProblem).find(Boolean),
    }),
  ],
  getOutputFields: ({ sumField }) => listQueryOutputFields(sumField),
  getSummary: ({ table, period }) =>
    `${formatTemplateSummary(table)} · ${t(`data.query.periods.${period}`)}`,
  getStepSummary({ input, output }) {
    const rows = t('data.rowCount', { count: Number(output.rowCount ?? 0) });
    return input.sumField
      ? t('data.query.sumSummary', { rows, sum: formatValue(output.sum) })
      : rows;
  },
  async executeNode(config, context) {
    const { tables, platform } = context.services;
    const name = context.resolveText(config.table);
    const filter = config.filter.map(({ field, operator, value }) => ({
      field,
      operator,
      value: resolveOperand(operator, value, context),
    }));
    const table = tables.findTable(name, context.run.startedAt);
    context.recordInput({ ...config, table: table?.name ?? name, filter });
    if (!table || table.rowCount === 0) {
      return { output: EMPTY_QUERY_OUTPUT };
    }
    const sumField =
      config.sumField && resolveFieldName(table, config.sumField, context);
    const result = await queryRows(tables, table, {
      conditions: filter.map(condition => ({
        ...condition,
        field: resolveFieldName(table, condition.field, context),
      })),
      since: getPeriodStart(config.period, platform.clock.now()),
      limit: config.limit,
      sumField,
      signal: context.signal,
    });
    const count = result.rowCount - result.summedRowCount;
    if (sumField !== '' && count > 0) {
      context.addWarning(t('data.query.skippedRows', { count, sumField }));
    }
    return { output: createQueryOutput(table, result) };
  },
});
