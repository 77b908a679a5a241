import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  Button,
  ErrorState,
  LoadingState,
  SearchField,
  Sheet,
} from '../shared';
import { AppList, type AppSelectionProps } from './AppList';

interface AppPickerSheetProps extends AppSelectionProps {
  onRequestClose(): void;
}

/** Open while mounted. Each opening lists the installed apps again. */
export function AppPickerSheet({
  onRequestClose,
  ...selectionProps
}: AppPickerSheetProps): ReactNode {
  const { installedApps } = useServices();
  const apps = useStore(installedApps.state, state => state.apps);
  const [query, setQuery] = useState('');
  const isMultiple = selectionProps.rowRole === 'checkbox';

  const { errorMessage, retry } = useAsyncResult(
    useCallback(() => installedApps.loadApps(), [installedApps]),
  );

  function renderBody(): ReactNode {
    if (apps) {
      return <AppList {...selectionProps} apps={apps} query={query.trim()} />;
    }
    return errorMessage !== null ? (
      <ErrorState
        title={t('triggers.appPicker.loadFailed')}
        message={t('triggers.appPicker.loadFailedHint')}
        onRetry={retry}
      />
    ) : (
      <LoadingState message={t('triggers.appPicker.loading')} />
    );
  }

  return (
    <Sheet
      isOpen
      body="list"
      title={t(`triggers.appPicker.${isMultiple ? 'chooseApps' : 'chooseApp'}`)}
      subtitle={
        isMultiple
          ? t('triggers.appPicker.selectedCount', {
              selectedCount: selectionProps.selectedPackages.length,
            })
          : undefined
      }
      toolbar={
        apps && (
          <SearchField
            placeholder={t('triggers.appPicker.search')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        apps &&
        isMultiple && (
          <Button label={t('common.done')} onPress={onRequestClose} />
        )
      }
      onRequestClose={onRequestClose}
    >
      {renderBody()}
    </Sheet>
  );
}
