import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { formatValue } from '../../../model/json';
import { spacing } from '../../../theme';
import {
  Card,
  Chip,
  ChipRow,
  Field,
  IconButton,
  TextField,
} from '../../shared';
import type { FieldKindProps } from '../fieldProps';
import { TemplateInput } from '../TemplateInput';
import {
  convertMapToRows,
  convertRowsToMap,
  listRowProblems,
  RowDraftsContext,
  type KeyValueRow,
} from './keyValueRows';

const BLANK_ROW: KeyValueRow = { name: '', value: '' };

export function KeyValueField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'keyValue'>): ReactElement {
  const { rowDrafts, setRowDraft } = useContext(RowDraftsContext);
  const savedRows = convertMapToRows(value);
  const rows =
    rowDrafts[field.name] ??
    (savedRows.length === 0 && field.requiredMessage ? [BLANK_ROW] : savedRows);
  const rowProblems = listRowProblems(rows);
  const isRowError = error !== undefined && rowProblems.includes(error);

  function updateRows(newRows: KeyValueRow[]): void {
    setRowDraft(field.name, newRows);
    onChange(convertRowsToMap(newRows));
  }

  function updateRow(rowIndex: number, changes: Partial<KeyValueRow>): void {
    updateRows(
      rows.map((row, index) =>
        index === rowIndex ? { ...row, ...changes } : row,
      ),
    );
  }

  function renderRow(row: KeyValueRow, rowIndex: number): ReactElement {
    const position = { label: field.label, number: rowIndex + 1 };
    return (
      <Card key={rowIndex} style={styles.row}>
        <TextField
          aria-label={t('forms.entries.name', position)}
          placeholder={field.keyExample}
          isMono
          error={isRowError ? rowProblems[rowIndex] : undefined}
          value={row.name}
          onChangeText={name => updateRow(rowIndex, { name })}
          trailing={
            <IconButton
              variant="plain"
              tone="muted"
              icon={X}
              label={t('common.removeItem', {
                label: t('forms.entries.row', position),
              })}
              onPress={() =>
                updateRows(rows.filter((_, index) => index !== rowIndex))
              }
            />
          }
        />
        <TemplateInput
          isCompact
          label={t('forms.entries.value', position)}
          example={field.valueExample}
          value={formatValue(row.value)}
          onChange={text => updateRow(rowIndex, { value: text })}
        />
      </Card>
    );
  }

  return (
    <Field
      label={field.label}
      hint={field.hint}
      error={isRowError ? undefined : error}
    >
      {rows.map(renderRow)}
      <ChipRow>
        <Chip
          icon={Plus}
          tone="primary"
          label={field.addLabel}
          onPress={() => updateRows([...rows, BLANK_ROW])}
        />
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.sm },
});
