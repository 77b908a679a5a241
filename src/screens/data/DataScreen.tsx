import Database from 'lucide-react-native/icons/database';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { promptToCreateTable } from '../../components/data/tableDialogs';
import { TableList } from '../../components/data/TableList';
import { Screen, ScreenHeader } from '../../components/layout';
import { EmptyState, FloatingActionButton } from '../../components/shared';
import { StorageHealthBanner } from '../../components/workflows/StorageHealthBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showErrorToast } from '../../store/showErrorToast';

export function DataScreen(): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const tables = useStore(services.tables.state);

  async function createTable(): Promise<void> {
    const table = await promptToCreateTable(services.tables);
    if (table) {
      navigation.navigate('Table', { tableId: table.id });
    }
  }

  const createAction = {
    label: t('data.table.new'),
    icon: Plus,
    onPress: () => createTable().catch(showErrorToast),
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('data.title')}
          subtitle={t('data.subtitle', { count: tables.length })}
        />
      }
    >
      <StorageHealthBanner />
      {tables.length === 0 ? (
        <EmptyState
          icon={Database}
          tone="data"
          title={t('data.empty.title')}
          message={t('data.empty.message')}
          action={createAction}
        />
      ) : (
        <>
          <TableList tables={tables} />
          <FloatingActionButton {...createAction} />
        </>
      )}
    </Screen>
  );
}
