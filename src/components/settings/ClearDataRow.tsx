import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { AppServices } from '../../services/appServices';
import { showConfirmation, showDialog } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { ListRow } from '../shared';
import { saveExportFile } from '../transfer/saveExportFile';

function confirmWithoutExport(): Promise<boolean> {
  return showConfirmation({
    title: t('settings.clear.title'),
    message: t('settings.clear.message'),
    confirmLabel: t('settings.clear.confirm'),
    isDestructive: true,
  });
}

/** Offers an export while there are workflows that the user has not just saved. */
async function confirmClearing(services: AppServices): Promise<boolean> {
  const workflows = services.workflows.state.getState();
  if (workflows.length === 0) {
    return confirmWithoutExport();
  }
  const choice = await showDialog({
    title: t('settings.clear.title'),
    message: `${t('settings.clear.message')}\n\n${t('settings.clear.exportNotice')}`,
    actions: [
      { id: 'export', label: t('settings.clear.export'), variant: 'outline' },
      {
        id: 'clear',
        label: t('settings.clear.confirm'),
        variant: 'destructive',
      },
      { id: 'cancel', label: t('common.cancel') },
    ],
  });
  if (choice !== 'export') {
    return choice === 'clear';
  }
  return (await saveExportFile(services, workflows))
    ? confirmWithoutExport()
    : confirmClearing(services);
}

export function ClearDataRow(): ReactElement {
  const services = useServices();
  const [isClearing, setIsClearing] = useState(false);

  async function clearData(): Promise<void> {
    if (await confirmClearing(services)) {
      setIsClearing(true);
      await services.clearAllData().finally(() => setIsClearing(false));
      showToast({ message: t('settings.clear.done') });
    }
  }

  return (
    <ListRow
      icon={Trash}
      tone="error"
      titleTone="error"
      title={t('settings.clear.row')}
      subtitle={t('settings.clear.rowDescription')}
      isDisabled={isClearing}
      onPress={() => clearData().catch(showErrorToast)}
    />
  );
}
