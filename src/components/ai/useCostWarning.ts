import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { WorkflowNode } from '../../model/workflow';
import { showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { listAiSteps } from './aiSteps';
import { formatCostWarning } from './costWarningText';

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
      message: formatCostWarning(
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
