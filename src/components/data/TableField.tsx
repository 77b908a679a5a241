import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import type { DataTable } from '../../storage/tables/tableRecords';
import type { FieldProps } from '../fields/fieldProps';
import { NamePicker } from './NamePicker';
import { useNamedTable } from './useNamedTable';

function getHint(table: DataTable | undefined): string {
  if (!table) {
    return t('data.tableField.newHint');
  }
  const columnNames = table.columns.map(({ name }) => name).join(', ');
  return columnNames
    ? t('data.tableField.columns', { columnNames })
    : t('data.table.emptyTitle');
}

export function TableField({
  field,
  value,
  onChange,
  error,
}: FieldProps): ReactElement {
  const tables = useStore(useServices().tables.state);
  const table = useNamedTable(value);
  return (
    <NamePicker
      label={field.label}
      names={tables.map(({ name }) => name)}
      value={formatValue(value)}
      onChange={onChange}
      otherLabel={t('data.table.new')}
      example={t('data.table.nameExample')}
      hint={value === '' ? undefined : getHint(table)}
      error={error}
    />
  );
}
