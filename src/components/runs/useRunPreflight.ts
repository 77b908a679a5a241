import { useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useValidationContext } from '../../hooks/useValidationContext';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { showDialog } from '../../store/dialogs';
import { getRunRefusal } from '../../workflow/validateWorkflow';
import { useCostWarning } from '../ai/useCostWarning';
import { usePermissionPrompt } from '../permissions/usePermissionPrompt';
import { openEditor } from './editorNavigation';

/** Returns a function that validates a workflow, asks about costs and permissions, and resolves to whether to run it. */
export function useRunPreflight(): (workflow: Workflow) => Promise<boolean> {
  const navigation = useAppNavigation();
  const isInEditor = useRoute().name === 'Editor';
  const validationContext = useValidationContext();
  const confirmCosts = useCostWarning();
  const promptForPermissions = usePermissionPrompt();

  async function showRefusal(
    workflow: Workflow,
    reason: string,
  ): Promise<void> {
    const closeAction = { id: 'close', label: t('common.close') };
    const actionId = await showDialog({
      title: t('runs.refusal.title'),
      message: reason,
      actions: isInEditor
        ? [closeAction]
        : [
            closeAction,
            {
              id: 'edit',
              label: t('runs.refusal.openEditor'),
              variant: 'primary',
            },
          ],
    });
    if (actionId === 'edit') {
      openEditor(navigation, { workflowId: workflow.id });
    }
  }

  return async workflow => {
    const reason = getRunRefusal(workflow, validationContext);
    if (reason !== null) {
      await showRefusal(workflow, reason);
      return false;
    }
    if (!(await confirmCosts(workflow.id, workflow.nodes))) {
      return false;
    }
    await promptForPermissions(workflow, 'run');
    return true;
  };
}
