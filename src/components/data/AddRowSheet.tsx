import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { DataTable } from '../../storage/tables/tableRecords';
import { confirmDiscardChanges } from '../../store/dialogs';
import { showToast } from '../../store/toasts';
import { spacing } from '../../theme';
import { Banner, Button, Chip, ChipRow, Sheet, TextField } from '../shared';
import {
  createCellDrafts,
  createRowValues,
  getCellNameProblem,
  isCellFilled,
  NEW_CELL,
  type CellDraft,
} from './rowDraft';

interface AddRowSheetProps {
  table: DataTable;
  onClose(): void;
}

export function AddRowSheet({
  table,
  onClose,
}: AddRowSheetProps): ReactElement {
  const { tables } = useServices();
  const [cells, setCells] = useState(() => createCellDrafts(table));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const hasValue = cells.some(isCellFilled);

  function updateCell(cellIndex: number, changes: Partial<CellDraft>): void {
    setError(null);
    setCells(current =>
      current.map((cell, index) =>
        index === cellIndex ? { ...cell, ...changes } : cell,
      ),
    );
  }

  async function saveRow(): Promise<void> {
    setIsSubmitted(true);
    setError(hasValue ? null : t('data.addRow.valueRequired'));
    if (!hasValue || cells.some(cell => getCellNameProblem(cell, cells))) {
      return;
    }
    setIsSaving(true);
    try {
      await tables.insertRow(table.name, createRowValues(cells));
      showToast({ message: t('data.addRow.added') });
      onClose();
    } catch (saveError) {
      setError(getErrorMessage(saveError));
      setIsSaving(false);
    }
  }

  async function requestClose(): Promise<void> {
    if (!isSaving && (!hasValue || (await confirmDiscardChanges()))) {
      onClose();
    }
  }

  function renderCell(cell: CellDraft, index: number): ReactElement {
    const valueProps = {
      value: cell.text,
      onChangeText: (text: string) => updateCell(index, { text }),
    };
    if (cell.kind !== 'new') {
      return (
        <TextField
          key={index}
          label={cell.name}
          placeholder={t(
            cell.kind === 'number' ? 'common.enterNumber' : 'common.enterText',
          )}
          keyboardType={cell.kind === 'number' ? 'numeric' : 'default'}
          {...valueProps}
        />
      );
    }
    return (
      <View key={index} style={styles.newCell}>
        <TextField
          label={t('data.addRow.columnName')}
          placeholder={t('forms.example', { example: t('data.columnExample') })}
          autoCapitalize="none"
          value={cell.name}
          onChangeText={name => updateCell(index, { name })}
          error={isSubmitted ? getCellNameProblem(cell, cells) : null}
          style={styles.half}
        />
        <TextField
          label={t('data.addRow.value')}
          placeholder={t('forms.example', { example: '42.50' })}
          style={styles.half}
          {...valueProps}
        />
      </View>
    );
  }

  return (
    <Sheet
      isOpen
      onRequestClose={requestClose}
      title={t('data.addRow.title')}
      subtitle={table.name}
      icon={Table2}
      tone="data"
      footer={
        <View style={styles.footer}>
          {error && <Banner tone="error" text={error} />}
          <Button
            icon={Check}
            label={t('common.save')}
            isLoading={isSaving}
            onPress={saveRow}
          />
        </View>
      }
    >
      {cells.map(renderCell)}
      <ChipRow>
        <Chip
          icon={Plus}
          tone="primary"
          label={t('data.addColumn')}
          onPress={() => setCells([...cells, NEW_CELL])}
        />
      </ChipRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  newCell: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1 },
  footer: { gap: spacing.sm },
});
