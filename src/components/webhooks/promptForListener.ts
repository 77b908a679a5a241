import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { getDefinition } from '../../nodes/registry';
import type { AppServices } from '../../services/appServices';
import { showConfirmation } from '../../store/dialogs';

/** Offers to turn the listener on, if it is off and `workflow` needs it. */
export async function promptForListener(
  { settings, webhooks }: AppServices,
  { nodes }: Workflow,
): Promise<void> {
  const isNeeded = nodes.some(
    ({ type }) => getDefinition(type).trigger?.requiresListener,
  );
  if (!isNeeded || settings.state.getState().webhookEnabled) {
    return;
  }
  const isAccepted = await showConfirmation({
    title: t('webhooks.prompt.title'),
    message: t('webhooks.prompt.message'),
    confirmLabel: t('webhooks.form.turnOn'),
    cancelLabel: t('permissions.notNow'),
  });
  if (isAccepted) {
    await webhooks.setEnabled(true);
  }
}
