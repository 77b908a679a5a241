import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../../model/appError';
import {
  MAX_EXECUTING_RUN_COUNT,
  MAX_PENDING_RUN_COUNT,
} from '../../model/limits';
import { getRunSummary, type RunSummary } from '../../model/run';
import type { Platform } from '../../platform/platform';
import type { RunJob } from './runJob';

// Alarms are too coarse for a wait this short, so the wake lock is held during it.
const MAX_WAKE_LOCK_WAIT_MS = 60_000;

export interface RunQueueState {
  /** True while no run is being stored, queued or executing. Waiting runs don't count. */
  isIdle: boolean;
  /** When the first waiting run is due. */
  nextResumeAtMs: number | null;
}

interface RunQueueDependencies {
  platform: Pick<Platform, 'clock' | 'backgroundExecution'>;
  /** Executes a run until it ends or waits, and resolves to its state. Never rejects. */
  executeRun(
    summary: RunSummary,
    loadedJob: RunJob | null,
    signal: AbortSignal,
  ): Promise<RunSummary>;
}

/** Decides when each unfinished run executes. */
interface RunQueue {
  state: StoreApi<RunQueueState>;
  /** Queues `job` once `storeJob` resolves to true. Rejects when the queue is full. */
  addJob(job: RunJob, storeJob: () => Promise<boolean>): Promise<void>;
  /** Ignores the runs that are in the queue already, as after a repeated start. */
  restoreRuns(
    summaries: RunSummary[],
    shouldCancel: (summary: RunSummary) => boolean,
  ): void;
  resumeDueRuns(): void;
  /** Resolves once the matching runs have ended. */
  cancelRuns(isMatch: (summary: RunSummary) => boolean): Promise<void>;
  /** Like `cancelRuns`, but an executing run continues until it would wait. */
  cancelPendingRuns(isMatch: (summary: RunSummary) => boolean): Promise<void>;
}

interface QueueEntry {
  summary: RunSummary;
  controller: AbortController;
  shouldCancelOnWait: boolean;
  /** Settles when the entry's current storing or execution does. */
  pendingOperation: Promise<unknown> | null;
}

export function createRunQueue({
  platform,
  executeRun,
}: RunQueueDependencies): RunQueue {
  const { clock, backgroundExecution } = platform;
  const state = createStore<RunQueueState>(() => ({
    isIdle: true,
    nextResumeAtMs: null,
  }));
  const entries = new Set<QueueEntry>();
  const queuedEntries = new Set<QueueEntry>();
  const resumeTimesByEntry = new Map<QueueEntry, number>();
  let executingCount = 0;
  let isWakeLockHeld = false;
  let cancelResumeTimer: (() => void) | null = null;

  function publishState(): void {
    const isIdle = entries.size === resumeTimesByEntry.size;
    const nextResumeAtMs =
      resumeTimesByEntry.size > 0
        ? Math.min(...resumeTimesByEntry.values())
        : null;
    const waitMs =
      nextResumeAtMs === null
        ? Infinity
        : Math.max(0, nextResumeAtMs - clock.now());
    cancelResumeTimer?.();
    cancelResumeTimer =
      nextResumeAtMs === null ? null : clock.startTimer(waitMs, resumeDueRuns);

    const previous = state.getState();
    if (
      previous.isIdle !== isIdle ||
      previous.nextResumeAtMs !== nextResumeAtMs
    ) {
      state.setState({ isIdle, nextResumeAtMs });
    }
    const shouldHoldWakeLock = !isIdle || waitMs <= MAX_WAKE_LOCK_WAIT_MS;
    if (isWakeLockHeld !== shouldHoldWakeLock) {
      isWakeLockHeld = shouldHoldWakeLock;
      backgroundExecution.setExecuting(isWakeLockHeld);
    }
  }

  function createEntry(summary: RunSummary): QueueEntry {
    const entry = {
      summary,
      controller: new AbortController(),
      shouldCancelOnWait: false,
      pendingOperation: null,
    };
    entries.add(entry);
    return entry;
  }

  async function executeEntry(
    entry: QueueEntry,
    loadedJob: RunJob | null,
  ): Promise<void> {
    // A cancelled run executes no step, so it needs no slot.
    const slotCount = entry.controller.signal.aborted ? 0 : 1;
    executingCount += slotCount;
    entry.summary = await executeRun(
      entry.summary,
      loadedJob,
      entry.controller.signal,
    );
    executingCount -= slotCount;
    entry.pendingOperation = null;
    if (entry.summary.resumeAt === null) {
      entries.delete(entry);
    } else {
      if (entry.shouldCancelOnWait) {
        entry.controller.abort();
      }
      scheduleEntry(entry);
    }
    startQueuedRuns();
  }

  function scheduleEntry(
    entry: QueueEntry,
    loadedJob: RunJob | null = null,
  ): void {
    const { resumeAt } = entry.summary;
    const hasFreeSlot =
      queuedEntries.size === 0 && executingCount < MAX_EXECUTING_RUN_COUNT;
    if (entry.controller.signal.aborted || (resumeAt === null && hasFreeSlot)) {
      entry.pendingOperation = executeEntry(entry, loadedJob);
    } else if (resumeAt === null) {
      // The job is dropped and read back later, so that a long queue holds no payloads.
      queuedEntries.add(entry);
    } else {
      resumeTimesByEntry.set(entry, Date.parse(resumeAt));
    }
  }

  function startQueuedRuns(): void {
    for (const entry of queuedEntries) {
      if (executingCount >= MAX_EXECUTING_RUN_COUNT) {
        break;
      }
      queuedEntries.delete(entry);
      entry.pendingOperation = executeEntry(entry, null);
    }
    publishState();
  }

  function resumeDueRuns(): void {
    const nowMs = clock.now();
    for (const [entry, resumeAtMs] of resumeTimesByEntry) {
      if (resumeAtMs <= nowMs) {
        resumeTimesByEntry.delete(entry);
        queuedEntries.add(entry);
      }
    }
    startQueuedRuns();
  }

  async function storeEntry(
    entry: QueueEntry,
    job: RunJob,
    storeJob: () => Promise<boolean>,
  ): Promise<void> {
    let isStored = false;
    try {
      isStored = await storeJob();
    } finally {
      entry.pendingOperation = null;
      if (isStored) {
        if (entry.shouldCancelOnWait) {
          entry.controller.abort();
        }
        scheduleEntry(entry, job);
      } else {
        entries.delete(entry);
      }
      publishState();
    }
  }

  async function cancelEntries(cancelledEntries: QueueEntry[]): Promise<void> {
    for (const entry of cancelledEntries) {
      entry.controller.abort();
      if (queuedEntries.delete(entry) || resumeTimesByEntry.delete(entry)) {
        scheduleEntry(entry);
      }
    }
    publishState();
    for (const entry of cancelledEntries) {
      while (entry.pendingOperation) {
        await Promise.allSettled([entry.pendingOperation]);
      }
    }
  }

  function findEntries(
    isMatch: (summary: RunSummary) => boolean,
  ): QueueEntry[] {
    return [...entries].filter(({ summary }) => isMatch(summary));
  }

  return {
    state,
    resumeDueRuns,
    async addJob(job, storeJob) {
      if (entries.size - executingCount >= MAX_PENDING_RUN_COUNT) {
        throw new AppError('engine.queueFull', {
          limit: MAX_PENDING_RUN_COUNT,
        });
      }
      const entry = createEntry(getRunSummary(job.run));
      publishState();
      entry.pendingOperation = storeEntry(entry, job, storeJob);
      await entry.pendingOperation;
    },
    restoreRuns(summaries, shouldCancel) {
      const knownIds = new Set([...entries].map(({ summary }) => summary.id));
      const newSummaries = summaries.filter(({ id }) => !knownIds.has(id));
      for (const entry of newSummaries.map(createEntry)) {
        if (shouldCancel(entry.summary)) {
          entry.controller.abort();
        }
        scheduleEntry(entry);
      }
      resumeDueRuns();
    },
    cancelRuns: isMatch => cancelEntries(findEntries(isMatch)),
    cancelPendingRuns(isMatch) {
      const matchingEntries = findEntries(isMatch);
      for (const entry of matchingEntries) {
        entry.shouldCancelOnWait = true;
      }
      return cancelEntries(
        matchingEntries.filter(
          ({ pendingOperation }) => pendingOperation === null,
        ),
      );
    },
  };
}
