import { t } from '../../i18n';
import {
  AI_PROVIDERS,
  getProviderName,
  type AiProvider,
} from '../../model/aiProvider';
import { formatNameList } from '../workflows/formatNameList';

export interface AiStep {
  label: string;
  provider: AiProvider;
}

/** One paragraph per provider that `steps` use, then the daily call `limit`. */
export function formatCostWarning(steps: AiStep[], limit: number): string {
  const paragraphs = AI_PROVIDERS.flatMap(provider => {
    const providerSteps = steps.filter(step => step.provider === provider);
    if (providerSteps.length === 0) {
      return [];
    }
    const recipient = t('ai.costWarning.recipient', {
      provider: getProviderName(provider),
      steps: formatNameList(providerSteps.map(({ label }) => label)),
    });
    return provider === 'gemini'
      ? [`${recipient} ${t('ai.costWarning.geminiFreeTier')}`]
      : [recipient];
  });
  return [...paragraphs, t('ai.costWarning.limit', { limit })].join('\n\n');
}
