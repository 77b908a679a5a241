import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import { listNumericColumns } from '../../storage/tables/tableTotals';
import type { FieldProps } from '../fields/fieldProps';
import { NamePicker } from './NamePicker';
import { useNamedTable } from './useNamedTable';

/** Picks a numeric column of the node's table, or none. */
export function ColumnField({
  field,
  value,
  onChange,
  error,
  config,
}: FieldProps): ReactElement {
  const table = useNamedTable(config.table);
  return (
    <NamePicker
      label={field.label}
      names={table ? listNumericColumns(table).map(({ name }) => name) : []}
      value={formatValue(value)}
      onChange={onChange}
      noneLabel={t('data.columnField.none')}
      otherLabel={t('data.columnField.other')}
      example={t('data.columnExample')}
      hint={field.hint}
      error={error}
    />
  );
}
