import { createStore, type StoreApi } from 'zustand/vanilla';
import { toAppError, type AppError } from '../../model/appError';
import { toNumber } from '../../model/decimal';
import { formatValue } from '../../model/json';
import { normalizeText } from '../../model/text';
import type { DataRow } from '../../storage/tables/tableRecords';
import type {
  RowChange,
  TableRepository,
} from '../../storage/tables/tableRepository';

const MIN_LOADED_ROW_COUNT = 40;

export interface RowListState {
  /** Newest first. */
  rows: readonly DataRow[];
  status: 'loading' | 'partial' | 'complete' | 'failed';
  /** The scanned share of the table, from 0 to 1. */
  progress: number;
  error: AppError | null;
}

/** The rows of a table that match a search, loaded on demand and kept current. */
export interface RowList {
  state: StoreApi<RowListState>;
  /** Loads the first rows and follows changes, until the result is called. */
  open(): () => void;
  /** Loads further rows, or repeats a failed load. Never rejects. */
  loadMore(): Promise<void>;
}

/** A row matches when each word of `searchText` occurs in one of its values. */
function createSearchPredicate(searchText: string): (row: DataRow) => boolean {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return () => true;
  }
  const numbers = words.map(toNumber);
  return ({ values }) => {
    const cells = Object.values(values);
    const text = cells.map(formatValue).join('\n').toLowerCase();
    // A stored 42.5 is found as 42.50 too.
    return words.every(
      (word, index) =>
        text.includes(word) ||
        (numbers[index] !== null &&
          cells.some(cell => toNumber(cell) === numbers[index])),
    );
  };
}

export function createRowList(
  repository: TableRepository,
  tableId: string,
  searchText: string,
): RowList {
  const state = createStore<RowListState>(() => ({
    rows: [],
    status: 'loading',
    progress: 0,
    error: null,
  }));
  const isMatch = createSearchPredicate(searchText);
  /** Rows that were listed or deleted: a scan can race with a change event. */
  const seenIds = new Set<string>();
  let controller = new AbortController();
  let cursor: number | undefined;

  function takeUnseenMatches(rows: DataRow[]): DataRow[] {
    const matches = rows.filter(row => isMatch(row) && !seenIds.has(row.id));
    matches.forEach(({ id }) => seenIds.add(id));
    return matches;
  }

  function applyChange(change: RowChange): void {
    if (change.tableId !== tableId) {
      return;
    }
    const { rows } = state.getState();
    const { row } = change;
    state.setState({
      rows:
        change.type === 'insert'
          ? [...takeUnseenMatches([row]), ...rows]
          : rows.filter(({ id }) => id !== row.id),
    });
    seenIds.add(row.id);
  }

  async function loadRows(): Promise<void> {
    const { signal } = controller;
    let loadedCount = 0;
    state.setState({ status: 'loading', error: null });
    try {
      cursor = await repository.scanRows(tableId, {
        cursor,
        signal,
        // Whole percents, so that a long scan causes few renders.
        onProgress: fraction =>
          state.setState(current => {
            const progress = Math.floor(fraction * 100) / 100;
            return progress === current.progress ? current : { progress };
          }),
        visitRows(pageRows) {
          const matches = takeUnseenMatches(pageRows);
          if (matches.length > 0) {
            state.setState(({ rows }) => ({ rows: [...rows, ...matches] }));
          }
          loadedCount += matches.length;
          return loadedCount < MIN_LOADED_ROW_COUNT;
        },
      });
      state.setState({ status: cursor === 0 ? 'complete' : 'partial' });
    } catch (error) {
      if (!signal.aborted) {
        state.setState({ status: 'failed', error: toAppError(error) });
      }
    }
  }

  return {
    state,
    open() {
      controller = new AbortController();
      const unsubscribe = repository.subscribeToRows(applyChange);
      void loadRows();
      return () => {
        controller.abort();
        unsubscribe();
      };
    },
    async loadMore() {
      const { status } = state.getState();
      if (status === 'partial' || status === 'failed') {
        await loadRows();
      }
    },
  };
}
