import { useCallback } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { getRequestLabel } from './permissionDetails';
import {
  listPermissionsToRequest,
  type PromptReason,
} from './permissionRequirements';

/**
 * Returns a function that asks for the permissions that `workflow` lacks,
 * before a run or after enabling. It resolves whatever the user answers.
 */
export function usePermissionPrompt(): (
  workflow: Workflow,
  reason: PromptReason,
) => Promise<void> {
  const { permissions, platform } = useServices();
  return useCallback(
    async (workflow, reason) => {
      await permissions.load();
      const requests = listPermissionsToRequest(
        workflow,
        reason,
        permissions.state.getState(),
        platform.deviceInfo.apiLevel,
      );
      for (const permission of requests) {
        const isAccepted = await showConfirmation({
          title: t(`permissions.${permission}.question`),
          message: t(`permissions.${permission}.explanation`),
          confirmLabel: getRequestLabel(permission),
          cancelLabel: t('permissions.notNow'),
        });
        if (isAccepted) {
          await permissions.requestPermission(permission).catch(showErrorToast);
        }
      }
    },
    [permissions, platform],
  );
}
