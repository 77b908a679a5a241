import Save from 'lucide-react-native/icons/save';
import Share2 from 'lucide-react-native/icons/share-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import {
  saveWorkflowsToFile,
  shareWorkflows,
} from '../../services/transfer/exportWorkflows';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { ActionMenuSheet } from '../shared';

interface ExportSheetProps {
  workflows: readonly Workflow[];
  onRequestClose: () => void;
}

export function ExportSheet({
  workflows,
  onRequestClose,
}: ExportSheetProps): ReactElement {
  const services = useServices();
  const count = workflows.length;

  async function saveFile(): Promise<void> {
    if (await saveWorkflowsToFile(services, workflows)) {
      showToast({ message: t('transfer.export.saved', { count }) });
    }
  }

  return (
    <ActionMenuSheet
      isOpen
      icon={Upload}
      tone="data"
      title={t('transfer.export.title', { count })}
      subtitle={t('transfer.export.subtitle')}
      onRequestClose={onRequestClose}
      actions={[
        {
          label: t('transfer.export.save'),
          description: t('transfer.export.saveDescription'),
          icon: Save,
          onPress: () => saveFile().catch(showErrorToast),
        },
        {
          label: t('transfer.export.share'),
          description: t('transfer.export.shareDescription'),
          icon: Share2,
          onPress: () =>
            shareWorkflows(services, workflows).catch(showErrorToast),
        },
      ]}
    />
  );
}
