import { t } from '../../i18n';
import type { TableService } from '../../services/tables/tableService';
import { getTableNameProblem } from '../../storage/tables/tableNames';
import type { DataTable } from '../../storage/tables/tableRecords';
import { showConfirmation, showPrompt } from '../../store/dialogs';
import { showToast } from '../../store/toasts';
import { formatNameList } from '../workflows/formatNameList';

/** Returns the quoted names of the workflows that use `table`, and their count. */
function describeUsage(
  tables: TableService,
  table: DataTable,
): { count: number; names: string } {
  const workflows = tables.listWorkflowsUsing(table.name);
  return {
    count: workflows.length,
    names: formatNameList(workflows.map(({ name }) => name)),
  };
}

/** Resolves to the new table, or to `null` when cancelled. */
export async function promptToCreateTable(
  tables: TableService,
): Promise<DataTable | null> {
  const name = await showPrompt({
    title: t('data.table.new'),
    label: t('data.table.name'),
    placeholder: t('forms.example', { example: t('data.table.nameExample') }),
    confirmLabel: t('common.create'),
    validate: text => getTableNameProblem(text, tables.state.getState()),
  });
  return name === null ? null : tables.createTable(name);
}

export async function promptToRenameTable(
  tables: TableService,
  table: DataTable,
): Promise<void> {
  const usage = describeUsage(tables, table);
  const name = await showPrompt({
    title: t('data.table.rename'),
    message: usage.count > 0 ? t('data.table.renameUsage', usage) : undefined,
    label: t('data.table.name'),
    initialValue: table.name,
    confirmLabel: t('common.rename'),
    validate: text =>
      getTableNameProblem(
        text,
        tables.state.getState().filter(({ id }) => id !== table.id),
      ),
  });
  if (name !== null && name !== table.name) {
    await tables.renameTable(table.id, name);
  }
}

export async function promptToDeleteTable(
  tables: TableService,
  table: DataTable,
): Promise<void> {
  const usage = describeUsage(tables, table);
  const deletionMessage = t('data.table.deleteMessage', {
    count: table.rowCount,
  });
  const isConfirmed = await showConfirmation({
    title: t('data.table.deleteTitle', { name: table.name }),
    message:
      usage.count > 0
        ? `${deletionMessage}\n\n${t('data.table.deleteUsage', usage)}`
        : deletionMessage,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) {
    await tables.deleteTable(table.id);
    showToast({ message: t('data.table.deleted', { name: table.name }) });
  }
}
