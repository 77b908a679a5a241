import { z } from 'zod';
import {
  AI_MODES,
  EXTRACTION_TYPES,
  type ExtractionField,
} from '../../api/ai/aiClient';
import {
  listDistinctLabels,
  MIN_LABEL_COUNT,
} from '../../api/ai/classification';
import { t } from '../../i18n';
import {
  AI_PROVIDERS,
  isValidModelId,
  normalizeModelId,
} from '../../model/aiProvider';
import { MAX_NAME_LENGTH } from '../../model/limits';
import { listConfigProblems } from '../configProblems';
import type { ConfigProblem } from '../definition';
import type { FieldDescriptor } from '../fields';
import { textSchema } from '../configSchemas';

export const MAX_EXTRACTION_FIELD_COUNT = 20;
const MAX_LABEL_COUNT = 50;
const MAX_TOKEN_LIMIT = 4000;

export const promptConfigSchema = z.object({
  provider: z.enum(AI_PROVIDERS).default('gemini'),
  mode: z.enum(AI_MODES).default('summarize'),
  prompt: textSchema.default(''),
  labels: z.array(textSchema).default([]),
  maxTokens: z.number().default(500),
  instructions: z.string().default(''),
  fields: z
    .array(
      z.object({
        name: z.string(),
        type: z.enum(EXTRACTION_TYPES).default('text'),
        description: textSchema.default(''),
      }),
    )
    .default([]),
  /** Empty for the provider's model in Settings. */
  model: z.string().default(''),
});

export type PromptConfig = z.infer<typeof promptConfigSchema>;

function listModeFields({ mode }: PromptConfig): FieldDescriptor[] {
  if (mode === 'custom') {
    return [];
  }
  const instructionsField: FieldDescriptor = {
    kind: 'template',
    name: 'instructions',
    isMultiline: true,
    isAdvanced: mode === 'classify' || mode === 'extract',
    ...t(`ai.modes.${mode}.instructions`, { returnObjects: true }),
  };
  if (mode === 'classify') {
    return [
      {
        kind: 'textList',
        name: 'labels',
        maxCount: MAX_LABEL_COUNT,
        isCommaSeparated: true,
        ...t('ai.form.labels', { returnObjects: true }),
      },
      instructionsField,
    ];
  }
  if (mode === 'extract') {
    return [
      {
        kind: 'extractionFields',
        name: 'fields',
        ...t('ai.form.fields', { returnObjects: true }),
      },
      instructionsField,
    ];
  }
  return [instructionsField];
}

export function listPromptFields(config: PromptConfig): FieldDescriptor[] {
  return [
    {
      kind: 'choice',
      name: 'mode',
      label: t('ai.form.mode'),
      isSingleLine: true,
      options: AI_MODES.map(mode => ({
        value: mode,
        label: t(`ai.modes.${mode}.name`),
      })),
    },
    {
      kind: 'template',
      name: 'prompt',
      isMultiline: true,
      // A custom prompt is the whole request, so a lone token would only look complete.
      prefillType: config.mode === 'custom' ? undefined : 'text',
      ...t(`ai.modes.${config.mode}.prompt`, { returnObjects: true }),
    },
    ...listModeFields(config),
    { kind: 'aiProvider', name: 'provider', label: t('ai.form.provider') },
    {
      kind: 'aiModel',
      name: 'model',
      label: t('ai.model.label'),
      isAdvanced: true,
    },
    {
      kind: 'number',
      name: 'maxTokens',
      min: 1,
      max: MAX_TOKEN_LIMIT,
      isAdvanced: true,
      ...t('ai.form.maxTokens', { returnObjects: true }),
    },
  ];
}

/** Returns why the field at `index` cannot be extracted, or `null`. */
export function getExtractionFieldProblem(
  fields: ExtractionField[],
  index: number,
): string | null {
  const names = fields.map(({ name }) => name.trim());
  const name = names[index];
  if (!name) {
    return t('ai.extraction.nameRequired');
  }
  if (name.length > MAX_NAME_LENGTH) {
    return t('validation.nameTooLong', { limit: MAX_NAME_LENGTH });
  }
  return names.indexOf(name) < index
    ? t('ai.extraction.nameRepeated', { name })
    : null;
}

function getFieldsProblem({ mode, fields }: PromptConfig): string | null {
  if (mode !== 'extract') {
    return null;
  }
  if (fields.length > MAX_EXTRACTION_FIELD_COUNT) {
    return t('validation.tooManyItems', { limit: MAX_EXTRACTION_FIELD_COUNT });
  }
  return (
    fields
      .map((_, index) => getExtractionFieldProblem(fields, index))
      .find(problem => problem !== null) ?? null
  );
}

function getLabelsProblem({ mode, labels }: PromptConfig): string | null {
  const labelCount = listDistinctLabels(labels).length;
  return mode === 'classify' && labelCount < MIN_LABEL_COUNT
    ? t('ai.form.labels.requiredMessage')
    : null;
}

function getModelProblem({ model }: PromptConfig): string | null {
  const modelId = normalizeModelId(model);
  return modelId === '' || isValidModelId(modelId)
    ? null
    : t('ai.errors.invalidModelId');
}

export function validatePromptConfig(config: PromptConfig): ConfigProblem[] {
  return listConfigProblems({
    labels: getLabelsProblem(config),
    fields: getFieldsProblem(config),
    model: getModelProblem(config),
  });
}
