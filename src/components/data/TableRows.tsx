import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import type { DataRow, DataTable } from '../../storage/tables/tableRecords';
import { listNumericColumns } from '../../storage/tables/tableTotals';
import { spacing } from '../../theme';
import { IconButton, SearchField } from '../shared';
import { DayGroupedList } from '../shared/DayGroupedList';
import { RowDetailSheet } from './RowDetailSheet';
import { RowItem } from './RowItem';
import { RowListFooter } from './RowListFooter';
import { SummaryCard } from './SummaryCard';
import { useRowList } from './useRowList';

/** Matches identifier columns, which are not summed by default. */
const IDENTIFIER_NAME_PATTERN =
  /(?:^|[ _-])id$|[a-z]Id$|^(?:ID|code|phone|status|year|zip)$/;

interface TableRowsProps {
  table: DataTable;
  onAddRow(): void;
}

function getCreationTime({ createdAt }: DataRow): string {
  return createdAt;
}

/** A table's summary, search field and rows. */
export function TableRows({ table, onAddRow }: TableRowsProps): ReactElement {
  const nowMs = useNow();
  const [typedText, setTypedText] = useState('');
  const [columnName, setColumnName] = useState<string | null>(null);
  const [openRow, setOpenRow] = useState<DataRow | null>(null);
  const searchText = typedText.trim();
  const { loadMore, ...list } = useRowList(table.id, searchText);
  const numericColumns = listNumericColumns(table);
  const column =
    numericColumns.find(({ name }) => name === columnName) ??
    numericColumns.find(({ name }) => !IDENTIFIER_NAME_PATTERN.test(name)) ??
    numericColumns[0];

  const header = (
    <View style={styles.header}>
      {column && searchText === '' && (
        <SummaryCard
          column={column}
          numericColumns={numericColumns}
          nowMs={nowMs}
          onSelectColumn={setColumnName}
        />
      )}
      <View style={styles.toolbar}>
        <SearchField
          style={styles.search}
          placeholder={t('data.search.placeholder')}
          value={typedText}
          onChangeText={setTypedText}
        />
        <IconButton
          icon={Plus}
          tone="primary"
          label={t('data.addRow.title')}
          onPress={onAddRow}
        />
      </View>
    </View>
  );

  return (
    <>
      <DayGroupedList
        entries={list.rows}
        nowMs={nowMs}
        getTimestamp={getCreationTime}
        renderEntry={(row, position) => (
          <RowItem
            row={row}
            position={position}
            amountColumnName={column?.name}
            onPress={setOpenRow}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <RowListFooter
            list={list}
            searchText={searchText}
            onRetry={loadMore}
          />
        }
        onEndReached={list.status === 'failed' ? undefined : loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {openRow && (
        <RowDetailSheet
          table={table}
          row={openRow}
          nowMs={nowMs}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
