import { openEditor } from '../../hooks/editorNavigation';
import type { AppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { showConfirmation, showPrompt } from '../../store/dialogs';
import { getWorkflowNameProblem } from '../../workflow/names';

/** Resolves to a valid new name, or to `null` when cancelled. */
export function promptForWorkflowName(name: string): Promise<string | null> {
  return showPrompt({
    title: t('workflows.rename.title'),
    label: t('workflows.rename.label'),
    initialValue: name,
    confirmLabel: t('common.rename'),
    validate: getWorkflowNameProblem,
  });
}

/** Shows why a workflow was refused, and offers to open its editor. */
export async function showRefusal(
  navigation: AppNavigation,
  workflowId: string,
  refusal: { title: string; message: string },
): Promise<void> {
  const shouldOpenEditor = await showConfirmation({
    ...refusal,
    confirmLabel: t('workflows.refusal.openEditor'),
    cancelLabel: t('common.close'),
  });
  if (shouldOpenEditor) {
    openEditor(navigation, { workflowId });
  }
}
