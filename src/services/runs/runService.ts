import type { StoreApi } from 'zustand/vanilla';
import {
  executeSingleNode,
  type SingleNodeRequest,
} from '../../engine/executeSingleNode';
import { stopRun } from '../../engine/executeWorkflow';
import { AppError } from '../../model/appError';
import {
  getRunSummary,
  isRunFinished,
  type Run,
  type Step,
} from '../../model/run';
import type { Workflow } from '../../model/workflow';
import type { ValidationContext } from '../../nodes/definition';
import type { NodeServices } from '../../nodes/execution';
import {
  createRunRepository,
  type RunHistoryState,
} from '../../storage/runs/runRepository';
import type { RecordStore } from '../../storage/recordStore';
import type { SettingsRepository } from '../../storage/settingsRepository';
import { getRunRefusal } from '../../workflow/validateWorkflow';
import { waitForState } from '../waitForState';
import { createRunExecutor } from './runExecutor';
import { createRunHistory, type RunHistory } from './runHistory';
import { createRunJob, getUpdatedRun, type RunRequest } from './runJob';
import { createRunQueue, type RunQueueState } from './runQueue';

interface RunServiceDependencies {
  records: RecordStore;
  settings: SettingsRepository;
  nodeServices: NodeServices;
  getValidationContext(): ValidationContext;
}

export interface RunService extends RunHistory {
  state: StoreApi<RunHistoryState>;
  queueState: StoreApi<RunQueueState>;
  /** Loads the history's index, and resumes or fails the unfinished runs. */
  start(workflows: readonly Workflow[]): Promise<void>;
  /**
   * Resolves to the run's id once it is stored; a repeated `eventId` starts nothing.
   * Rejects with `validation.refused`, `engine.queueFull` or `engine.writeFailed`.
   */
  startRun(request: RunRequest): Promise<string>;
  /** Stores a `failed` run for an event that could not run, such as a missed schedule. */
  recordFailedRun(request: RunRequest, error: AppError): Promise<void>;
  tryNode(request: SingleNodeRequest): Promise<Step>;
  /** Resolves to the run once it has finished. */
  waitForRun(runId: string): Promise<Run>;
  /** Resolves once no run is queued or executing. */
  waitUntilIdle(): Promise<void>;
  resumeDueRuns(): void;
  cancelRun(runId: string): Promise<void>;
  cancelAllRuns(): Promise<void>;
  /** Cancels the workflow's queued and waiting runs. */
  cancelPendingRuns(workflowId: string): Promise<void>;
  deleteLastRun(workflowId: string): Promise<void>;
}

export function createRunService({
  records,
  settings,
  nodeServices,
  getValidationContext,
}: RunServiceDependencies): RunService {
  const { platform } = nodeServices;
  const repository = createRunRepository(records);
  const { publishRun, clearLiveRuns, ...history } =
    createRunHistory(repository);
  const executeRun = createRunExecutor({
    repository,
    nodeServices,
    onProgress: run => publishRun(run, false),
  });

  /** Finished runs whose final write failed. Until stored, they could resume at launch. */
  const unstoredRuns = new Set<Run>();

  function pruneRuns(): Promise<void> {
    // The record store reports a failure, and the next pruning repeats the work.
    return repository
      .pruneRuns(settings.state.getState().maxRunsKept)
      .catch(() => undefined);
  }

  const queue = createRunQueue({
    platform,
    async executeRun(summary, loadedJob, signal) {
      const { run, isStored } = await executeRun(summary, loadedJob, signal);
      publishRun(run, isStored);
      if (!isStored) {
        unstoredRuns.add(run);
      }
      await pruneRuns();
      return getRunSummary(run);
    },
  });

  records.health.subscribe((current, previous) => {
    if (previous.hasWriteFailed && !current.hasWriteFailed) {
      for (const run of unstoredRuns) {
        repository.finishRun(run).then(
          () => unstoredRuns.delete(run),
          // The record store reports the failure, and its next recovery repeats the write.
          () => undefined,
        );
      }
    }
  });

  settings.state.subscribe((current, previous) => {
    if (current.maxRunsKept < previous.maxRunsKept) {
      void pruneRuns();
    }
  });

  async function insertRun(run: Run, snapshot: unknown): Promise<boolean> {
    const isInserted = await repository.insertRun(run, snapshot);
    if (isInserted) {
      publishRun(run, true);
    }
    return isInserted;
  }

  return {
    ...history,
    state: repository.state,
    queueState: queue.state,
    resumeDueRuns: queue.resumeDueRuns,
    deleteLastRun: repository.deleteLastRun,
    async start(workflows) {
      clearLiveRuns();
      const unfinishedRuns = await repository.load(
        workflows.map(({ id }) => id),
      );
      await pruneRuns();
      // The process may have died between disabling a workflow and cancelling its runs.
      const enabledIds = new Set(
        workflows.filter(({ enabled }) => enabled).map(({ id }) => id),
      );
      queue.restoreRuns(
        unfinishedRuns,
        ({ origin, workflowId }) =>
          origin === 'trigger' && !enabledIds.has(workflowId),
      );
    },
    async startRun(request) {
      const reason = getRunRefusal(request.workflow, getValidationContext());
      if (reason !== null) {
        throw new AppError('validation.refused', { reason });
      }
      const job = createRunJob(request, platform.clock.now());
      await queue.addJob(job, () => insertRun(job.run, job.snapshot));
      return job.run.id;
    },
    async recordFailedRun(request, error) {
      const nowMs = platform.clock.now();
      const job = createRunJob(request, nowMs);
      await insertRun(
        getUpdatedRun(job, stopRun(job.progress, 'failed', error), nowMs),
        null,
      );
      await pruneRuns();
    },
    tryNode: request => executeSingleNode(request, nodeServices),
    waitForRun: runId =>
      new Promise((resolve, reject) => {
        function resolveIfFinished(run: Run | null): void {
          if (run?.id === runId && isRunFinished(run)) {
            unsubscribe();
            resolve(run);
          }
        }
        const unsubscribe = history.subscribe(resolveIfFinished);
        history.getRun(runId).then(resolveIfFinished, reject);
      }),
    waitUntilIdle: () => waitForState(queue.state, ({ isIdle }) => isIdle),
    cancelRun: runId => queue.cancelRuns(({ id }) => id === runId),
    async cancelAllRuns() {
      await queue.cancelRuns(() => true);
      // Clearing the data follows, and a retried write would outlive it.
      unstoredRuns.clear();
    },
    cancelPendingRuns: workflowId =>
      queue.cancelPendingRuns(summary => summary.workflowId === workflowId),
  };
}
