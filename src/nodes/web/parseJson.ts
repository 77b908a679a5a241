import { z } from 'zod';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { formatValue, parseJson, type JsonValue } from '../../model/json';
import { formatPath, parsePath, readPath, type Path } from '../../model/path';
import { jsonTextSchema, textSchema } from '../configSchemas';
import { defineNode, type ConfigProblem } from '../definition';
import { formatLine, formatTemplateSummary } from '../summaryText';

/** Parses JSON text, and returns any other value itself. */
export function parseSource(source: JsonValue): JsonValue {
  if (typeof source !== 'string') {
    return source;
  }
  if (source.trim() === '') {
    throw new AppError('web.emptyJson');
  }
  return parseJson(source);
}

/** Throws an error that names the shortest prefix of `path` that is absent. */
function readRequiredPath(root: JsonValue, path: Path): JsonValue {
  const value = readPath(root, path);
  if (value !== undefined) {
    return value;
  }
  const absentPath = path
    .map((_key, index) => path.slice(0, index + 1))
    .find(prefix => readPath(root, prefix) === undefined);
  const parameters = {
    path: formatPath(path),
    absentPath: formatPath(absentPath ?? path),
  };
  throw new AppError(
    parameters.absentPath === parameters.path
      ? 'web.pathAbsent'
      : 'web.parentAbsent',
    parameters,
  );
}

export const parseJsonNode = defineNode({
  type: 'json.parse',
  category: 'web',
  configSchema: z.object({
    source: jsonTextSchema.default(''),
    path: textSchema.default(''),
  }),
  canTry: true,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'braces',
      ...t('web.parse.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'template',
      name: 'source',
      label: t('web.parse.source'),
      example: '{"items": [{"price": 42.5}]}',
      requiredMessage: t('web.parse.sourceRequired'),
      prefillType: 'object',
      isMultiline: true,
      isCode: true,
    },
    {
      kind: 'jsonPath',
      name: 'path',
      label: t('web.parse.path'),
      hint: t('web.parse.pathHint'),
    },
  ],
  validateConfig: ({ path }): ConfigProblem[] =>
    parsePath(path)
      ? []
      : [{ fieldName: 'path', message: t('web.errors.invalidPath') }],
  getOutputFields: () => [
    { path: ['value'], valueType: 'text', example: '42.5' },
  ],
  getSummary: ({ source, path }) =>
    formatLine(path) ||
    formatTemplateSummary(source) ||
    t('web.parse.sourceRequired'),
  getStepSummary: ({ output }) =>
    formatLine(formatValue(output.value)) || t('web.parse.empty'),
  executeNode(config, context) {
    const source = context.resolveValue(config.source);
    context.recordInput({ source, path: config.path });
    const path = parsePath(config.path);
    if (!path) {
      throw new AppError('web.invalidPath');
    }
    return { output: { value: readRequiredPath(parseSource(source), path) } };
  },
});
