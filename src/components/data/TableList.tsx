import { FlashList } from '@shopify/flash-list';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/formatTime';
import type { DataTable } from '../../storage/tables/tableRecords';
import { spacing } from '../../theme';
import {
  FLOATING_BUTTON_CLEARANCE,
  getRowPosition,
  IconButton,
  ListRow,
} from '../shared';
import { TableExportSheet } from './TableExportSheet';
import { TableMenuSheet } from './TableMenuSheet';

function describeTable(table: DataTable, nowMs: number): string {
  const rowCount = t('data.rowCount', { count: table.rowCount });
  return table.rowCount > 0
    ? `${rowCount} · ${formatRelativeTime(table.latestInsertAt, nowMs)}`
    : rowCount;
}

export function TableList({
  tables,
}: {
  tables: readonly DataTable[];
}): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const [menuTableId, setMenuTableId] = useState<string | null>(null);
  const [exportTableId, setExportTableId] = useState<string | null>(null);
  const menuTable = tables.find(({ id }) => id === menuTableId);
  const exportTable = tables.find(({ id }) => id === exportTableId);

  return (
    <>
      <FlashList
        data={tables}
        keyExtractor={({ id }) => id}
        renderItem={({ item: table, index }) => (
          <ListRow
            title={table.name}
            subtitle={describeTable(table, nowMs)}
            icon={Table2}
            tone="data"
            position={getRowPosition(index, tables.length)}
            onPress={() => navigation.navigate('Table', { tableId: table.id })}
            onLongPress={() => setMenuTableId(table.id)}
            control={
              <IconButton
                variant="plain"
                tone="muted"
                icon={EllipsisVertical}
                label={t('data.table.moreActionsFor', { name: table.name })}
                onPress={() => setMenuTableId(table.id)}
              />
            }
          />
        )}
        contentContainerStyle={styles.content}
      />
      {menuTable && (
        <TableMenuSheet
          table={menuTable}
          onExport={() => setExportTableId(menuTable.id)}
          onClose={() => setMenuTableId(null)}
        />
      )}
      {exportTable && (
        <TableExportSheet
          table={exportTable}
          onClose={() => setExportTableId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
