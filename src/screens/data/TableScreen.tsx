import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Table2 from 'lucide-react-native/icons/table-2';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AddRowSheet } from '../../components/data/AddRowSheet';
import { TableExportSheet } from '../../components/data/TableExportSheet';
import { TableMenuSheet } from '../../components/data/TableMenuSheet';
import { TableRows } from '../../components/data/TableRows';
import { Screen, ScreenHeader } from '../../components/layout';
import { EmptyState, IconButton } from '../../components/shared';
import { StorageHealthBanner } from '../../components/workflows/StorageHealthBanner';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

type SheetName = 'menu' | 'export' | 'addRow';

export function TableScreen(): ReactNode {
  const { tableId } = useRouteParams<'Table'>();
  const navigation = useAppNavigation();
  const table = useStore(useServices().tables.state, tables =>
    tables.find(({ id }) => id === tableId),
  );
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const isDeleted = table === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (isDeleted) {
    return <Screen>{null}</Screen>;
  }

  const closeSheet = (): void => setOpenSheet(null);
  const openAddRow = (): void => setOpenSheet('addRow');
  const header = (
    <ScreenHeader
      title={table.name}
      subtitle={t('data.rowCount', { count: table.rowCount })}
      onBack={navigation.goBack}
      trailing={
        <>
          <IconButton
            icon={Share2}
            label={t('data.export.action')}
            isDisabled={table.rowCount === 0}
            onPress={() => setOpenSheet('export')}
          />
          <IconButton
            icon={EllipsisVertical}
            label={t('data.table.moreActions')}
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      <StorageHealthBanner />
      {table.rowCount === 0 ? (
        <EmptyState
          icon={Table2}
          tone="data"
          title={t('data.table.emptyTitle')}
          message={t('data.table.emptyMessage')}
          action={{
            label: t('data.addRow.title'),
            icon: Plus,
            onPress: openAddRow,
          }}
        />
      ) : (
        <TableRows table={table} onAddRow={openAddRow} />
      )}
      {openSheet === 'menu' && (
        <TableMenuSheet
          table={table}
          onExport={() => setOpenSheet('export')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && (
        <TableExportSheet table={table} onClose={closeSheet} />
      )}
      {openSheet === 'addRow' && (
        <AddRowSheet table={table} onClose={closeSheet} />
      )}
    </Screen>
  );
}
