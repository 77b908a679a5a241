import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RunSummary } from '../../../model/run';
import type { AppServices } from '../../../services/appServices';
import type { RunFilter } from '../../../services/runs/runHistory';
import { createCoalescedTask } from '../../../services/triggers/coalescedTask';

/** The delay grows with the loaded pages, so a long list reads storage no faster than a short one. */
export const REFRESH_DELAY_PER_PAGE_MS = 300;

export interface RunListState {
  status: 'loading' | 'loaded' | 'failed';
  summaries: RunSummary[];
  /** The number of kept runs, whatever the filter. */
  runCount: number;
  error?: unknown;
}

export interface RunList {
  state: StoreApi<RunListState>;
  /** Reads the list and keeps it current, until the result is called. */
  start(): () => void;
  loadNextPage(): Promise<void>;
  /** Reads the loaded pages again. */
  refresh(): Promise<void>;
}

/** The runs that match `filter`, newest first. Its promises never reject. */
export function createRunList(
  { runs, platform }: AppServices,
  filter: RunFilter,
): RunList {
  const state = createStore<RunListState>(() => ({
    status: 'loading',
    summaries: [],
    runCount: runs.state.getState().runCount,
  }));
  let requestedPageCount = 1;
  let loadedPageCount = 0;
  let nextCursor: number | null = null;
  let isStale = true;

  async function readPages(): Promise<void> {
    const summaries = isStale ? [] : [...state.getState().summaries];
    let pageCount = isStale ? 0 : loadedPageCount;
    let cursor = isStale ? null : nextCursor;
    isStale = false;
    while (
      pageCount === 0 ||
      (pageCount < requestedPageCount && cursor !== null)
    ) {
      const page = await runs.listRuns(filter, cursor);
      summaries.push(...page.summaries);
      cursor = page.nextCursor;
      pageCount += 1;
    }
    loadedPageCount = pageCount;
    nextCursor = cursor;
    state.setState({
      status: 'loaded',
      summaries,
      runCount: runs.state.getState().runCount,
    });
  }

  const requestRead = createCoalescedTask(() =>
    readPages().catch(error => state.setState({ status: 'failed', error })),
  );

  function refresh(): Promise<void> {
    isStale = true;
    return requestRead();
  }

  return {
    state,
    refresh,
    async loadNextPage() {
      if (nextCursor !== null) {
        requestedPageCount = loadedPageCount + 1;
        await requestRead();
      }
    },
    start() {
      let cancelTimer: (() => void) | null = null;
      function scheduleRefresh(): void {
        cancelTimer ??= platform.clock.startTimer(
          REFRESH_DELAY_PER_PAGE_MS * Math.max(1, loadedPageCount),
          () => {
            cancelTimer = null;
            void refresh();
          },
        );
      }
      const unsubscribeFromRuns = runs.subscribe(scheduleRefresh);
      // Pruning changes only the history's state.
      const unsubscribeFromHistory = runs.state.subscribe(scheduleRefresh);
      void refresh();
      return () => {
        unsubscribeFromRuns();
        unsubscribeFromHistory();
        cancelTimer?.();
      };
    },
  };
}

/** Resolves to the newest kept run of each workflow, newest first. */
export async function listLatestRunPerWorkflow(
  runs: AppServices['runs'],
): Promise<RunSummary[]> {
  const runsByWorkflowId = new Map<string, RunSummary>();
  let cursor: number | null = null;
  do {
    const page = await runs.listRuns({}, cursor);
    for (const summary of page.summaries) {
      if (!runsByWorkflowId.has(summary.workflowId)) {
        runsByWorkflowId.set(summary.workflowId, summary);
      }
    }
    cursor = page.nextCursor;
  } while (cursor !== null);
  return [...runsByWorkflowId.values()];
}
