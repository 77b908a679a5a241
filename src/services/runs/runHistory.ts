import {
  getRunSummary,
  type Run,
  type RunStatus,
  type RunSummary,
} from '../../model/run';
import { getLoggedStep } from '../../storage/runs/runRecords';
import type {
  RunRepository,
  RunSummaryPage,
} from '../../storage/runs/runRepository';

const PAGE_SIZE = 50;

export interface RunFilter {
  workflowId?: string;
  status?: RunStatus;
  isTest?: boolean;
}

/** Reads runs, stored or live. Step values are truncated as in the stored log. */
export interface RunHistory {
  /** Resolves to `null` for a run that was pruned or is corrupt. */
  getRun(runId: string): Promise<Run | null>;
  /** Lists matching runs newest first, about 50 per call. */
  listRuns(filter: RunFilter, cursor?: number | null): Promise<RunSummaryPage>;
  findLatestRun(filter: RunFilter): Promise<Run | null>;
  /** Calls `listener` with each new state of any run, until the result is called. */
  subscribe(listener: (run: Run) => void): () => void;
}

interface RunPublisher {
  /** Announces `run`. Unless `isStored`, it also overrides the stored state in reads. */
  publishRun(run: Run, isStored: boolean): void;
  clearLiveRuns(): void;
}

function matchesRunFilter(
  summary: RunSummary,
  { workflowId, status, isTest }: RunFilter,
): boolean {
  return (
    (workflowId === undefined || summary.workflowId === workflowId) &&
    (status === undefined || summary.status === status) &&
    (isTest === undefined || summary.isTest === isTest)
  );
}

export function createRunHistory(
  repository: RunRepository,
): RunHistory & RunPublisher {
  const liveRuns = new Map<string, Run>();
  const listeners = new Set<(run: Run) => void>();

  function getCurrentSummary(storedSummary: RunSummary): RunSummary {
    const liveRun = liveRuns.get(storedSummary.id);
    return liveRun ? getRunSummary(liveRun) : storedSummary;
  }

  async function collectRuns(
    filter: RunFilter,
    cursor: number | null,
    minCount: number,
  ): Promise<RunSummaryPage> {
    const summaries: RunSummary[] = [];
    let nextCursor = cursor;
    do {
      const page = await repository.listSummaries(nextCursor, PAGE_SIZE);
      summaries.push(
        ...page.summaries
          .map(getCurrentSummary)
          .filter(summary => matchesRunFilter(summary, filter)),
      );
      nextCursor = page.nextCursor;
    } while (nextCursor !== null && summaries.length < minCount);
    return { summaries, nextCursor };
  }

  async function getRun(runId: string): Promise<Run | null> {
    return liveRuns.get(runId) ?? repository.getRun(runId);
  }

  return {
    getRun,
    listRuns: (filter, cursor = null) => collectRuns(filter, cursor, PAGE_SIZE),
    async findLatestRun(filter) {
      const [summary] = (await collectRuns(filter, null, 1)).summaries;
      return summary ? getRun(summary.id) : null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publishRun(run, isStored) {
      const loggedRun = { ...run, steps: run.steps.map(getLoggedStep) };
      if (isStored) {
        liveRuns.delete(run.id);
      } else {
        liveRuns.set(run.id, loggedRun);
      }
      listeners.forEach(listener => listener(loggedRun));
    },
    clearLiveRuns: () => liveRuns.clear(),
  };
}
