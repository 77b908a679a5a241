import { useRef } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { showDialog } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { useCostWarning } from '../ai/useCostWarning';
import { usePermissionPrompt } from '../permissions/usePermissionPrompt';
import { useRunLauncher } from '../runs/useRunLauncher';
import { promptForListener } from '../webhooks/promptForListener';
import { showRefusal } from './workflowDialogs';

function offerTestRun(): Promise<'test' | 'enable' | 'cancel' | null> {
  return showDialog({
    title: t('workflows.untested.title'),
    message: t('workflows.untested.message'),
    actions: [
      { id: 'test', label: t('workflows.untested.test'), variant: 'primary' },
      {
        id: 'enable',
        label: t('workflows.untested.enable'),
        variant: 'outline',
      },
      { id: 'cancel', label: t('common.cancel') },
    ],
  });
}

/** Returns a function that switches a saved workflow on or off, with every prompt and refusal that this involves. */
export function useWorkflowSwitch(): (
  workflow: Workflow,
  isEnabled: boolean,
) => Promise<void> {
  const services = useServices();
  const { workflows, runs } = services;
  const navigation = useAppNavigation();
  const confirmCosts = useCostWarning();
  const promptForPermissions = usePermissionPrompt();
  const launchRun = useRunLauncher();
  const isPendingRef = useRef(false);

  async function enableWorkflow(workflow: Workflow): Promise<void> {
    const reason = workflows.getEnableRefusal(workflow);
    if (reason !== null) {
      return showRefusal(navigation, workflow.id, {
        title: t('workflows.refusal.title'),
        message: reason,
      });
    }
    const hasRun = runs.state.getState().lastRuns.has(workflow.id);
    const { hasBeenEnabled } = await workflows.getLocalState(workflow.id);
    const choice = hasRun || hasBeenEnabled ? 'enable' : await offerTestRun();
    if (choice === 'test') {
      return launchRun(workflow, 'test');
    }
    if (
      choice === 'enable' &&
      (await confirmCosts(workflow.id, workflow.nodes))
    ) {
      await workflows.setEnabled(workflow.id, true);
      await workflows.updateLocalState(workflow.id, { hasBeenEnabled: true });
      await promptForPermissions(workflow, 'enable');
      await promptForListener(services, workflow);
    }
  }

  return async (workflow, isEnabled) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    await (
      isEnabled
        ? enableWorkflow(workflow)
        : workflows.setEnabled(workflow.id, false)
    ).catch(showErrorToast);
    isPendingRef.current = false;
  };
}
