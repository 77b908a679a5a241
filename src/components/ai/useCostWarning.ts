import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  AI_PROVIDERS,
  getProviderName,
  type AiProvider,
} from '../../model/aiProvider';
import type { WorkflowNode } from '../../model/workflow';
import { promptNode } from '../../nodes/ai/prompt';
import { promptConfigSchema } from '../../nodes/ai/promptConfig';
import { showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';

const MAX_NAMED_STEP_COUNT = 4;

interface AiStep {
  label: string;
  provider: AiProvider;
  /** Includes the provider, so that a change of recipient asks again. */
  acknowledgementId: string;
}

function listAiSteps(nodes: WorkflowNode[]): AiStep[] {
  return nodes
    .filter(({ type }) => type === promptNode.type)
    .map(({ id, label, config }) => {
      const provider = promptConfigSchema.shape.provider.parse(config.provider);
      return { label, provider, acknowledgementId: `${provider}:${id}` };
    });
}

function formatStepLabels(steps: AiStep[]): string {
  const labels = steps
    .slice(0, MAX_NAMED_STEP_COUNT)
    .map(({ label }) => t('ai.costWarning.stepLabel', { label }))
    .join(', ');
  const otherCount = steps.length - MAX_NAMED_STEP_COUNT;
  return otherCount > 0
    ? t('ai.costWarning.moreSteps', { labels, otherCount })
    : labels;
}

function formatWarning(steps: AiStep[], limit: number): string {
  const paragraphs = AI_PROVIDERS.flatMap(provider => {
    const providerSteps = steps.filter(step => step.provider === provider);
    if (providerSteps.length === 0) {
      return [];
    }
    const recipient = t('ai.costWarning.recipient', {
      provider: getProviderName(provider),
      steps: formatStepLabels(providerSteps),
    });
    return provider === 'gemini'
      ? [`${recipient} ${t('ai.costWarning.geminiFreeTier')}`]
      : [recipient];
  });
  return [...paragraphs, t('ai.costWarning.limit', { limit })].join('\n\n');
}

/** Returns a function that asks about the unacknowledged AI nodes in one dialog, and resolves to whether to go on. */
export function useCostWarning(): (
  workflowId: string,
  nodes: WorkflowNode[],
) => Promise<boolean> {
  const { workflows, settings } = useServices();

  return async (workflowId, nodes) => {
    const aiSteps = listAiSteps(nodes);
    if (aiSteps.length === 0) {
      return true;
    }
    const { costAcknowledgements } = await workflows.getLocalState(workflowId);
    const newSteps = aiSteps.filter(
      step => !costAcknowledgements.includes(step.acknowledgementId),
    );
    if (newSteps.length === 0) {
      return true;
    }
    const isConfirmed = await showConfirmation({
      title: t('ai.costWarning.title'),
      message: formatWarning(
        newSteps,
        settings.state.getState().dailyAiCallLimit,
      ),
      confirmLabel: t('ai.costWarning.confirm'),
    });
    if (isConfirmed) {
      await workflows
        .updateLocalState(workflowId, {
          costAcknowledgements: [
            ...costAcknowledgements,
            ...newSteps.map(step => step.acknowledgementId),
          ],
        })
        .catch(showErrorToast);
    }
    return isConfirmed;
  };
}
