import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { formatValue } from '../../../model/json';
import { normalizeText } from '../../../model/text';
import { spacing } from '../../../theme';
import { listTokenSuggestions } from '../../../workflow/samples/suggestions';
import { Card, Field, TextField } from '../../shared';
import type { FieldKindProps } from '../fieldProps';
import { formatExample } from '../formatExample';
import { AddEntryChip, RemoveEntryButton } from '../listControls';
import { SuggestionChips } from '../SuggestionChips';
import { TemplateInput } from '../TemplateInput';
import { TokenScopeContext } from '../tokens/TokenScope';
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
  const { sources } = useContext(TokenScopeContext);
  const suggestions = field.shouldOfferUpstreamValues
    ? listTokenSuggestions(sources)
    : [];
  const savedRows = convertMapToRows(value);
  const needsBlankRow =
    savedRows.length === 0 && suggestions.length === 0 && field.requiredMessage;
  const rows =
    rowDrafts[field.name] ?? (needsBlankRow ? [BLANK_ROW] : savedRows);
  const unusedSuggestions = suggestions.filter(
    ({ token, columnName }, index) =>
      suggestions.findIndex(other => other.columnName === columnName) ===
        index &&
      rows.every(
        row =>
          row.value !== token &&
          normalizeText(row.name) !== normalizeText(columnName),
      ),
  );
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
    const labelParameters = { label: field.label, number: rowIndex + 1 };
    return (
      <Card key={rowIndex} style={styles.row}>
        <TextField
          aria-label={t('forms.entries.name', labelParameters)}
          placeholder={formatExample(field.keyExample)}
          isMono
          error={isRowError ? rowProblems[rowIndex] : undefined}
          value={row.name}
          onChangeText={name => updateRow(rowIndex, { name })}
          trailing={
            <RemoveEntryButton
              label={t('common.removeItem', {
                label: t('forms.entries.row', labelParameters),
              })}
              onPress={() =>
                updateRows(rows.filter((_, index) => index !== rowIndex))
              }
            />
          }
        />
        <TemplateInput
          isCompact
          label={t('forms.entries.value', labelParameters)}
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
      <SuggestionChips
        items={unusedSuggestions}
        getLabel={({ columnName }) => columnName}
        onAdd={({ columnName, token }) =>
          updateRows([...rows, { name: columnName, value: token }])
        }
      />
      <AddEntryChip
        label={field.addLabel}
        onPress={() => updateRows([...rows, BLANK_ROW])}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.sm },
});
