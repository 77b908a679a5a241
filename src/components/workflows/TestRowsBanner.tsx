import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { isRunFinished, type Run } from '../../model/run';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { Banner } from '../shared';

interface TestRowsBannerProps {
  run: Run;
  style?: StyleProp<ViewStyle>;
}

interface InsertedRow {
  tableName: string;
  rowId: string;
}

function listInsertedRows({ steps }: Run): InsertedRow[] {
  return steps.flatMap(({ type, status, input, output }) =>
    type === 'store.insert' && status === 'ok'
      ? [{ tableName: String(input.table), rowId: String(output.id) }]
      : [],
  );
}

/** Offers to delete the rows that a finished test run added; renders nothing otherwise. */
export function TestRowsBanner({ run, style }: TestRowsBannerProps): ReactNode {
  const { tables } = useServices();
  const [cleanedRunId, setCleanedRunId] = useState<string | null>(null);
  const rows = run.isTest && isRunFinished(run) ? listInsertedRows(run) : [];
  const count = rows.length;

  async function deleteRows(): Promise<void> {
    for (const { tableName, rowId } of rows) {
      // The table may have been renamed since the run.
      const table = tables.findTable(tableName, run.startedAt);
      if (table) {
        await tables.deleteRow(table.id, rowId);
      }
    }
    setCleanedRunId(run.id);
    showToast({ message: t('workflows.testRows.deleted', { count }) });
  }

  if (count === 0 || cleanedRunId === run.id) {
    return null;
  }
  const tableNames = [...new Set(rows.map(row => row.tableName))].join(', ');
  return (
    <Banner
      tone="data"
      icon={Table2}
      text={t('workflows.testRows.added', { count, tableNames })}
      action={{
        label: t('workflows.testRows.delete', { count }),
        onPress: () => deleteRows().catch(showErrorToast),
      }}
      style={style}
    />
  );
}
