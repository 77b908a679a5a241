import { formatDuration } from '../i18n/formatTime';
import { t } from '../i18n';
import type { JsonObject, JsonValue } from '../model/json';
import type {
  ConfigProblem,
  NodeDefinition,
  ValidationContext,
} from '../nodes/definition';
import type { FieldDescriptor } from '../nodes/fields';
import { isEmptyValue } from '../nodes/logic/comparison';

function getFieldProblem(
  field: FieldDescriptor,
  value: JsonValue | undefined,
): string | null {
  if (field.requiredMessage && (value === false || isEmptyValue(value))) {
    return field.requiredMessage;
  }
  if (field.kind === 'number' || field.kind === 'duration') {
    const { min, max } = field;
    if (
      typeof value === 'number' &&
      Number.isInteger(value) &&
      value >= min &&
      value <= max
    ) {
      return null;
    }
    return field.kind === 'number'
      ? t('validation.numberRange', { min, max })
      : t('validation.durationRange', {
          min: formatDuration(min),
          max: formatDuration(max),
        });
  }
  if (
    field.kind === 'textList' &&
    Array.isArray(value) &&
    value.length > field.maxCount
  ) {
    return t('validation.tooManyItems', { limit: field.maxCount });
  }
  return null;
}

/** Lists what keeps `config` from running, with at most one problem per field. */
export function validateConfig(
  definition: NodeDefinition,
  config: JsonObject,
  context: ValidationContext,
): ConfigProblem[] {
  const problems = definition.getFields(config).flatMap(field => {
    const message = getFieldProblem(field, config[field.name]);
    return message ? [{ fieldName: field.name, message }] : [];
  });
  for (const problem of definition.validateConfig?.(config, context) ?? []) {
    if (!problems.some(({ fieldName }) => fieldName === problem.fieldName)) {
      problems.push(problem);
    }
  }
  return problems;
}
