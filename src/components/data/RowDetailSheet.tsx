import Copy from 'lucide-react-native/icons/copy';
import Table2 from 'lucide-react-native/icons/table-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/formatTime';
import { formatValue, type JsonValue } from '../../model/json';
import { flattenRow, getMetadataNames } from '../../storage/tables/flatRows';
import type { DataRow, DataTable } from '../../storage/tables/tableRecords';
import { isBlankValue } from '../../storage/tables/tableTotals';
import { showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { spacing } from '../../theme';
import { JsonTree } from '../json/JsonTree';
import { AppText, Button, ButtonRow, ListGroup, Sheet } from '../shared';

interface RowDetailSheetProps {
  table: DataTable;
  row: DataRow;
  nowMs: number;
  onClose(): void;
}

function CellValue({ value }: { value: JsonValue }): ReactElement {
  if (isBlankValue(value)) {
    return <AppText tone="muted">{t('data.row.emptyValue')}</AppText>;
  }
  return typeof value === 'object' ? (
    <JsonTree value={value} />
  ) : (
    <AppText selectable>{formatValue(value)}</AppText>
  );
}

export function RowDetailSheet({
  table,
  row,
  nowMs,
  onClose,
}: RowDetailSheetProps): ReactElement {
  const { tables } = useServices();
  const copyText = useCopyText();

  function copyRow(): void {
    const flatRow = flattenRow(row, getMetadataNames(table));
    copyText(JSON.stringify(flatRow, null, 2));
  }

  async function deleteRow(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('data.row.deleteTitle'),
      message: t('data.row.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      await tables.deleteRow(table.id, row.id);
      showToast({ message: t('data.row.deleted') });
    }
  }

  return (
    <Sheet
      isOpen
      onRequestClose={onClose}
      title={t('data.row.title', { table: table.name })}
      subtitle={formatDateTime(row.createdAt, nowMs)}
      icon={Table2}
      tone="data"
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon={Copy}
            label={t('common.copy')}
            onPress={copyRow}
          />
          <Button
            variant="destructive"
            icon={Trash}
            label={t('data.row.delete')}
            onPress={() => deleteRow().catch(showErrorToast)}
          />
        </ButtonRow>
      }
    >
      <ListGroup>
        {Object.entries(row.values).map(([name, value]) => (
          <View key={name} style={styles.cell}>
            <AppText variant="caption" tone="muted">
              {name}
            </AppText>
            <CellValue value={value} />
          </View>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});
