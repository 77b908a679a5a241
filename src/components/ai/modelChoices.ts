import { parseISO } from 'date-fns/parseISO';
import type { ModelOption } from '../../api/ai/providerProtocol';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatTime';
import {
  getProviderName,
  isValidModelId,
  normalizeModelId,
  PROVIDER_PROFILES,
  type AiProvider,
} from '../../model/aiProvider';
import { normalizeText } from '../../model/text';
import type { Tone } from '../../theme';

export interface ModelChoice {
  /** A model id, or empty for the model in Settings. */
  value: string;
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
}

interface ModelSearch {
  provider: AiProvider;
  /** `null` when the provider's list is unavailable. */
  models: ModelOption[] | null;
  selectedModel: string;
  query: string;
  nowMs: number;
}

function createChoice(
  { id, displayName, shutdownDate }: ModelOption,
  { provider, nowMs }: ModelSearch,
): ModelChoice {
  const choice = { value: id, title: id };
  if (shutdownDate) {
    const date = formatDate(parseISO(shutdownDate).getTime(), nowMs);
    const subtitle = t('ai.model.retiring', { date });
    return { ...choice, subtitle, subtitleTone: 'warning' };
  }
  return id === PROVIDER_PROFILES[provider].defaultModel
    ? {
        ...choice,
        subtitle: t('ai.model.recommended'),
        subtitleTone: 'success',
      }
    : { ...choice, subtitle: displayName };
}

/** Lists the recommended model, the selected one, the rest by descending id, and last the typed id. */
export function listModelChoices(search: ModelSearch): ModelChoice[] {
  const { provider, models, selectedModel, query } = search;
  const { defaultModel } = PROVIDER_PROFILES[provider];
  const modelsById = new Map(models?.map(model => [model.id, model]));
  const modelIds = new Set([
    ...(!models || modelsById.has(defaultModel) ? [defaultModel] : []),
    ...(selectedModel ? [selectedModel] : []),
    ...[...modelsById.keys()].sort().reverse(),
  ]);
  const words = normalizeText(query).split(/\s+/);
  const choices = [...modelIds]
    .filter(id => words.every(word => id.toLowerCase().includes(word)))
    .map(id => createChoice(modelsById.get(id) ?? { id }, search));

  const typedId = normalizeModelId(query);
  if (
    isValidModelId(typedId) &&
    !choices.some(({ value }) => value === typedId)
  ) {
    choices.push({
      value: typedId,
      title: t('ai.model.useTyped', { model: typedId }),
      subtitle:
        models && !modelsById.has(typedId)
          ? t('ai.model.notListed', { provider: getProviderName(provider) })
          : t('ai.model.useExactly'),
    });
  }
  return choices;
}
