import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatDayHeading } from '../../i18n/formatTime';
import type { DataRow, DataTable } from '../../storage/tables/tableRecords';
import { listNumericColumns } from '../../storage/tables/tableTotals';
import { spacing } from '../../theme';
import { IconButton, SearchField, Section } from '../shared';
import { groupByDay } from '../shared/groupByDay';
import { RowDetailSheet } from './RowDetailSheet';
import { RowItem } from './RowItem';
import { RowListFooter } from './RowListFooter';
import { SummaryCard } from './SummaryCard';
import { useRowList } from './useRowList';

// A new row at the top should come into view, not push the list's start away.
const KEEP_SCROLL_OFFSET = { disabled: true };
/** Columns that hold numbers which nobody adds up. */
const IDENTIFIER_NAME_PATTERN =
  /(?:^|[ _-])id$|[a-z]Id$|^(?:ID|code|phone|status|year|zip)$/;

interface TableRowsProps {
  table: DataTable;
  onAddRow(): void;
}

/** A table's summary, search field and rows. */
export function TableRows({ table, onAddRow }: TableRowsProps): ReactElement {
  const nowMs = useNow();
  const [typedText, setTypedText] = useState('');
  const [columnName, setColumnName] = useState<string | null>(null);
  const [openRow, setOpenRow] = useState<DataRow | null>(null);
  const searchText = typedText.trim();
  const { loadMore, ...list } = useRowList(table.id, searchText);
  const items = useMemo(
    () => groupByDay(list.rows, row => row.createdAt),
    [list.rows],
  );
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
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <Section
              title={formatDayHeading(item.timestamp, nowMs)}
              style={styles.heading}
            />
          ) : (
            <RowItem
              row={item.entry}
              position={item.position}
              amountColumnName={column?.name}
              onPress={setOpenRow}
            />
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={
          <RowListFooter
            list={list}
            searchText={searchText}
            onRetry={loadMore}
          />
        }
        onEndReached={list.status === 'failed' ? undefined : loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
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
  heading: { paddingTop: spacing.md },
});
