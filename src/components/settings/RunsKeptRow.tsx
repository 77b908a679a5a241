import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { ListRow, OptionSheet } from '../shared';

const RUN_COUNT_OPTIONS = [50, 100, 250, 500, 1000, 2500];

export function RunsKeptRow(): ReactElement {
  const { settings, runs } = useServices();
  const selectedCount = useStore(settings.state, state => state.maxRunsKept);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function setMaxRunsKept(maxRunsKept: number): Promise<void> {
    const count = runs.state.getState().runCount - maxRunsKept;
    const isConfirmed =
      count <= 0 ||
      (await showConfirmation({
        title: t('settings.runsKept.confirmTitle', { count }),
        message: t('settings.runsKept.confirmMessage', { maxRunsKept }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await settings.update(current => ({ ...current, maxRunsKept }));
    }
  }

  return (
    <>
      <ListRow
        icon={History}
        tone="data"
        title={t('settings.runsKept.title')}
        subtitle={t('settings.runsKept.value', { runCount: selectedCount })}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('settings.runsKept.title')}
        subtitle={t('settings.runsKept.hint')}
        options={RUN_COUNT_OPTIONS.map(runCount => ({
          value: runCount,
          label: t('settings.runsKept.value', { runCount }),
        }))}
        value={selectedCount}
        onValueChange={value => setMaxRunsKept(value).catch(showErrorToast)}
        onRequestClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
