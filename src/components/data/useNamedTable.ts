import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { formatValue, type JsonValue } from '../../model/json';
import { findTableByName } from '../../storage/tables/tableNames';
import type { DataTable } from '../../storage/tables/tableRecords';

/** Returns the table that a node's `table` property names, if it exists. */
export function useNamedTable(
  name: JsonValue | undefined,
): DataTable | undefined {
  return useStore(useServices().tables.state, tables =>
    findTableByName(tables, formatValue(name)),
  );
}
