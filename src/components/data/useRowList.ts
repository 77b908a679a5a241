import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { RowList, RowListState } from '../../services/tables/rowList';

/** Follows the rows that match `searchText`. A new search cancels the previous scan. */
export function useRowList(
  tableId: string,
  searchText: string,
): RowListState & Pick<RowList, 'loadMore'> {
  const { tables } = useServices();
  const rowList = useMemo(
    () => tables.createRowList(tableId, searchText),
    [tables, tableId, searchText],
  );
  useEffect(() => rowList.open(), [rowList]);
  return { ...useStore(rowList.state), loadMore: rowList.loadMore };
}
