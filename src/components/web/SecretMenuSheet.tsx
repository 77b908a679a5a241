import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import WorkflowIcon from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { openEditor } from '../../hooks/editorNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { SecretUsage } from '../../nodes/web/secretUsage';
import { showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { ActionMenuSheet } from '../shared';
import { describeUses } from './describeUses';

interface SecretMenuSheetProps {
  usage: SecretUsage;
  onReplace(): void;
  onClose(): void;
}

/** The actions of one secret, and the workflows that use it. It is open while mounted. */
export function SecretMenuSheet({
  usage,
  onReplace,
  onClose,
}: SecretMenuSheetProps): ReactElement {
  const { secrets } = useServices();
  const navigation = useAppNavigation();

  async function deleteSecret(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('web.secrets.deleteTitle', { name: usage.name }),
      message:
        usage.uses.length === 0
          ? t('web.secrets.deleteUnusedMessage')
          : t('web.secrets.deleteUsedMessage', { uses: describeUses(usage) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await secrets.deleteSecret(usage.name);
      showToast({ message: t('web.secrets.deleted') });
    }
  }

  return (
    <ActionMenuSheet
      isOpen
      title={usage.name}
      subtitle={usage.host}
      icon={LockKeyhole}
      tone="web"
      onRequestClose={onClose}
      actions={[
        { label: t('web.secrets.replace'), icon: Pencil, onPress: onReplace },
        ...usage.uses.map(({ workflow, nodeId }) => ({
          label: workflow.name,
          description: t('web.secrets.openUse'),
          icon: WorkflowIcon,
          onPress: () =>
            openEditor(navigation, {
              workflowId: workflow.id,
              focusNodeId: nodeId,
            }),
        })),
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteSecret().catch(showErrorToast),
        },
      ]}
    />
  );
}
