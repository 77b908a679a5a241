import Table2 from 'lucide-react-native/icons/table-2';
import { useCallback, type ReactNode } from 'react';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { isRunFinished, type Run } from '../../model/run';
import { insertRowNode } from '../../nodes/data/insertRow';
import type { TableService } from '../../services/tables/tableService';
import type { DataTable } from '../../storage/tables/tableRecords';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { Banner } from '../shared';
import { formatNameList } from './formatNameList';

interface TestRow {
  table: DataTable;
  rowId: string;
}

/** Lists the rows that a finished test run inserted and that still exist. */
async function listTestRows(
  tables: TableService,
  run: Run,
): Promise<TestRow[]> {
  if (!run.isTest || !isRunFinished(run)) {
    return [];
  }
  const rows: TestRow[] = [];
  for (const { type, status, input, output } of run.steps) {
    if (type === insertRowNode.type && status === 'ok') {
      // The table may have been renamed since the run.
      const table = tables.findTable(String(input.table), run.startedAt);
      const rowId = String(output.id);
      if (table && (await tables.hasRow(table.id, rowId))) {
        rows.push({ table, rowId });
      }
    }
  }
  return rows;
}

/** Offers to delete the rows that a finished test run added; renders nothing otherwise. */
export function TestRowsBanner({ run }: { run: Run }): ReactNode {
  const { tables } = useServices();
  const { value, retry: reloadRows } = useAsyncResult(
    useCallback(() => listTestRows(tables, run), [tables, run]),
  );
  const rows = value ?? [];
  const count = rows.length;

  async function deleteRows(): Promise<void> {
    for (const { table, rowId } of rows) {
      await tables.deleteRow(table.id, rowId);
    }
    reloadRows();
    showToast({ message: t('workflows.testRows.deleted', { count }) });
  }

  if (count === 0) {
    return null;
  }
  const tableNames = formatNameList([
    ...new Set(rows.map(row => row.table.name)),
  ]);
  return (
    <Banner
      tone="data"
      icon={Table2}
      text={t('workflows.testRows.added', { count, tableNames })}
      action={{
        label: t('workflows.testRows.delete', { count }),
        onPress: () => deleteRows().catch(showErrorToast),
      }}
    />
  );
}
