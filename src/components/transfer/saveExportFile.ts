import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import type { AppServices } from '../../services/appServices';
import { saveWorkflowsToFile } from '../../services/transfer/exportWorkflows';
import { showToast } from '../../store/toasts';

/** Saves `workflows` to a file and confirms it. Resolves to false when the file dialog is dismissed. */
export async function saveExportFile(
  services: AppServices,
  workflows: readonly Workflow[],
): Promise<boolean> {
  const isSaved = await saveWorkflowsToFile(services, workflows);
  if (isSaved) {
    showToast({
      message: t('transfer.export.saved', { count: workflows.length }),
    });
  }
  return isSaved;
}
