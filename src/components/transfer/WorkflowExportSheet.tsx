import Save from 'lucide-react-native/icons/save';
import Share2 from 'lucide-react-native/icons/share-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { shareWorkflows } from '../../services/transfer/exportWorkflows';
import { showErrorToast } from '../../store/showErrorToast';
import { ActionMenuSheet } from '../shared';
import { saveExportFile } from './saveExportFile';

interface WorkflowExportSheetProps {
  workflows: readonly Workflow[];
  onRequestClose: () => void;
}

export function WorkflowExportSheet({
  workflows,
  onRequestClose,
}: WorkflowExportSheetProps): ReactElement {
  const services = useServices();
  const count = workflows.length;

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
          onPress: () =>
            saveExportFile(services, workflows).catch(showErrorToast),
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
