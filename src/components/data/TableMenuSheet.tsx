import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Table2 from 'lucide-react-native/icons/table-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { DataTable } from '../../storage/tables/tableRecords';
import { showErrorToast } from '../../store/showErrorToast';
import { ActionMenuSheet } from '../shared';
import { promptToDeleteTable, promptToRenameTable } from './tableDialogs';

interface TableMenuSheetProps {
  table: DataTable;
  onExport(): void;
  onClose(): void;
}

export function TableMenuSheet({
  table,
  onExport,
  onClose,
}: TableMenuSheetProps): ReactElement {
  const { tables } = useServices();
  return (
    <ActionMenuSheet
      isOpen
      onRequestClose={onClose}
      title={table.name}
      subtitle={t('data.rowCount', { count: table.rowCount })}
      icon={Table2}
      tone="data"
      actions={[
        {
          label: t('data.table.rename'),
          icon: Pencil,
          onPress: () =>
            promptToRenameTable(tables, table).catch(showErrorToast),
        },
        {
          label: t('data.export.action'),
          icon: Share2,
          isDisabled: table.rowCount === 0,
          onPress: onExport,
        },
        {
          label: t('data.table.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () =>
            promptToDeleteTable(tables, table).catch(showErrorToast),
        },
      ]}
    />
  );
}
