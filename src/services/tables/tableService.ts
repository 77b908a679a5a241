import type { Workflow } from '../../model/workflow';
import type { Platform } from '../../platform/platform';
import type { TextDocument } from '../../platform/storage';
import type { DataTable } from '../../storage/tables/tableRecords';
import type { TableRepository } from '../../storage/tables/tableRepository';
import type { WorkflowService } from '../workflowService';
import { createRowList, type RowList } from './rowList';
import {
  createTableDocument,
  type ExportFormat,
  type ExportOptions,
} from './tableExport';
import { isUsingTable, renameTableReferences } from './tableReferences';

interface TableServiceDependencies {
  platform: Platform;
  repository: TableRepository;
  workflows: WorkflowService;
}

export interface TableService extends Pick<
  TableRepository,
  | 'state'
  | 'load'
  | 'findTable'
  | 'createTable'
  | 'deleteTable'
  | 'insertRow'
  | 'hasRow'
> {
  /** Renames the table and rewrites the workflows that name it, in one write. */
  renameTable(tableId: string, name: string): Promise<void>;
  /** Does nothing if the table or the row is absent. */
  deleteRow(tableId: string, rowId: string): Promise<void>;
  listWorkflowsUsing(tableName: string): Workflow[];
  createRowList(tableId: string, searchText: string): RowList;
  exportTable(
    table: DataTable,
    format: ExportFormat,
    options?: ExportOptions,
  ): Promise<TextDocument>;
}

export function createTableService({
  platform,
  repository,
  workflows,
}: TableServiceDependencies): TableService {
  const { state, load, findTable, createTable, deleteTable, insertRow } =
    repository;
  return {
    state,
    load,
    findTable,
    createTable,
    deleteTable,
    insertRow,
    hasRow: repository.hasRow,
    renameTable: (tableId, name) =>
      repository.renameTable(tableId, name, (entries, oldName) =>
        workflows.rewriteWorkflows(
          workflow => renameTableReferences(workflow, oldName, name.trim()),
          entries,
        ),
      ),
    async deleteRow(tableId, rowId) {
      if (state.getState().some(({ id }) => id === tableId)) {
        await repository.deleteRow(tableId, rowId);
      }
    },
    listWorkflowsUsing: tableName =>
      workflows.state
        .getState()
        .filter(workflow => isUsingTable(workflow, tableName)),
    createRowList: (tableId, searchText) =>
      createRowList(repository, tableId, searchText),
    exportTable: (table, format, options = {}) =>
      createTableDocument(
        repository,
        table,
        format,
        platform.clock.now(),
        options,
      ),
  };
}
