import { useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useValidationContext } from '../../hooks/useValidationContext';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { showNotice } from '../../store/dialogs';
import { getRunRefusal } from '../../workflow/validateWorkflow';
import { useCostWarning } from '../ai/useCostWarning';
import { usePermissionPrompt } from '../permissions/usePermissionPrompt';
import { showRefusal } from '../workflows/workflowDialogs';

/** Returns a function that validates a workflow, asks about costs and permissions, and resolves to whether to run it. */
export function useRunPreflight(): (workflow: Workflow) => Promise<boolean> {
  const navigation = useAppNavigation();
  const isInEditor = useRoute().name === 'Editor';
  const validationContext = useValidationContext();
  const confirmCosts = useCostWarning();
  const promptForPermissions = usePermissionPrompt();

  return async workflow => {
    const reason = getRunRefusal(workflow, validationContext);
    if (reason !== null) {
      const title = t('runs.refusalTitle');
      await (isInEditor
        ? showNotice(title, reason)
        : showRefusal(navigation, workflow.id, { title, message: reason }));
      return false;
    }
    if (!(await confirmCosts(workflow.id, workflow.nodes))) {
      return false;
    }
    await promptForPermissions(workflow, 'run');
    return true;
  };
}
