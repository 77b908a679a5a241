import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { ActionMenuSheet } from '../shared';
import { promptForWorkflowName } from './workflowDialogs';

interface WorkflowMenuSheetProps {
  workflow: Workflow;
  onExport: () => void;
  onRequestClose: () => void;
}

export function WorkflowMenuSheet({
  workflow,
  onExport,
  onRequestClose,
}: WorkflowMenuSheetProps): ReactElement {
  const { workflows } = useServices();
  const navigation = useAppNavigation();
  const { id: workflowId, name } = workflow;

  async function renameWorkflow(): Promise<void> {
    const newName = await promptForWorkflowName(name);
    if (newName !== null) {
      await workflows.renameWorkflow(workflowId, newName);
    }
  }

  async function duplicateWorkflow(): Promise<void> {
    const copy = await workflows.duplicateWorkflow(workflowId);
    showToast({ message: t('workflows.duplicated', { name: copy.name }) });
  }

  async function deleteWorkflow(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('workflows.delete.title', { name }),
      message: t('workflows.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await workflows.deleteWorkflow(workflowId);
      showToast({ message: t('workflows.delete.done', { name }) });
    }
  }

  return (
    <ActionMenuSheet
      isOpen
      title={name}
      onRequestClose={onRequestClose}
      actions={[
        {
          label: t('common.rename'),
          icon: Pencil,
          onPress: () => renameWorkflow().catch(showErrorToast),
        },
        {
          label: t('common.duplicate'),
          icon: Copy,
          onPress: () => duplicateWorkflow().catch(showErrorToast),
        },
        {
          label: t('workflows.menu.history'),
          icon: History,
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: 'Runs',
              params: { workflowId },
            }),
        },
        { label: t('workflows.menu.export'), icon: Upload, onPress: onExport },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteWorkflow().catch(showErrorToast),
        },
      ]}
    />
  );
}
