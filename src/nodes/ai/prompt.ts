import {
  AI_MODES,
  type AiMode,
  type ExtractionField,
} from '../../api/ai/aiClient';
import { listDistinctLabels } from '../../api/ai/classification';
import { t } from '../../i18n';
import { getProviderName } from '../../model/aiProvider';
import { formatValue } from '../../model/json';
import { defineNode, type NodeVariant, type OutputField } from '../definition';
import type { ExecutionContext, NodeResult } from '../execution';
import type { NodeIconName } from '../iconNames';
import { formatLine } from '../summaryText';
import {
  listPromptFields,
  promptConfigSchema,
  validatePromptConfig,
  type PromptConfig,
} from './promptConfig';

const MODE_ICON_NAMES: Record<AiMode, NodeIconName> = {
  summarize: 'text-quote',
  classify: 'tags',
  reply: 'message-square-reply',
  analyze: 'scan-search',
  extract: 'list-tree',
  custom: 'sparkles',
};

function createVariant(mode: AiMode): NodeVariant {
  return {
    id: mode,
    iconName: MODE_ICON_NAMES[mode],
    config: { mode },
    ...t(`ai.modes.${mode}.palette`, { returnObjects: true }),
  };
}

function createFieldOutput({ name, type }: ExtractionField): OutputField {
  const examples = {
    text: t('ai.extraction.textExample'),
    number: 42.5,
    boolean: true,
    date: '2027-01-31',
  };
  return {
    path: ['fields', name.trim()],
    valueType: type === 'date' ? 'text' : type,
    example: examples[type],
  };
}

function listOutputs({ mode, labels, fields }: PromptConfig): OutputField[] {
  const createTextOutput = (key: string, example: string): OutputField => ({
    path: [key],
    valueType: 'text',
    example,
  });
  if (mode === 'classify') {
    const options = listDistinctLabels(labels);
    const example = options[0] ?? t('ai.form.labels.example');
    return [
      { ...createTextOutput('label', example), options },
      createTextOutput('text', example),
    ];
  }
  const textOutput = createTextOutput('text', t(`ai.modes.${mode}.answer`));
  return mode === 'extract'
    ? [
        ...fields.filter(({ name }) => name.trim()).map(createFieldOutput),
        textOutput,
      ]
    : [textOutput];
}

async function executePrompt(
  config: PromptConfig,
  context: ExecutionContext,
): Promise<NodeResult> {
  const { provider, mode, model, maxTokens } = config;
  const prompt = context.resolveText(config.prompt);
  // A config keeps the values of its earlier modes, which must not be sent.
  const instructions =
    mode === 'custom' ? '' : context.resolveText(config.instructions).trim();
  const labels =
    mode === 'classify'
      ? config.labels.map(label => context.resolveText(label))
      : [];
  const fields =
    mode === 'extract'
      ? config.fields.map(field => ({
          ...field,
          description: context.resolveText(field.description),
        }))
      : [];
  const input = {
    provider,
    mode,
    prompt,
    ...(instructions !== '' && { instructions }),
    ...(labels.length > 0 && { labels }),
    ...(fields.length > 0 && { fields }),
    maxTokens,
  };
  context.recordInput(input);

  const { isTruncated, ...output } = await context.services.aiClient.complete({
    ...input,
    labels,
    model,
    signal: context.signal,
    onUsage: usage => context.recordUsage(usage),
  });
  if (isTruncated) {
    context.addWarning(t('ai.warnings.truncated'));
  }
  if (
    output.fields &&
    Object.values(output.fields).every(value => value === null)
  ) {
    context.addWarning(t('ai.warnings.nothingExtracted'));
  }
  return { output };
}

export const promptNode = defineNode({
  type: 'ai.prompt',
  category: 'ai',
  configSchema: promptConfigSchema,
  hasEffect: true,
  canTry: true,
  getVariants() {
    const [firstMode, ...otherModes] = AI_MODES;
    return [createVariant(firstMode), ...otherModes.map(createVariant)];
  },
  getVariantId: ({ mode }) => mode,
  getFields: listPromptFields,
  validateConfig: validatePromptConfig,
  getOutputFields: listOutputs,
  listExternalResources: ({ provider }) => [
    { kind: 'provider', name: getProviderName(provider) },
  ],
  getSummary: ({ mode, provider }) =>
    t('ai.summary', {
      mode: t(`ai.modes.${mode}.name`),
      provider: getProviderName(provider),
    }),
  getStepSummary: ({ output }) =>
    formatLine(
      formatValue(output.text).replace(/\n/g, output.fields ? ' · ' : ' '),
    ),
  executeNode: executePrompt,
});
