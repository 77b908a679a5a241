import {
  executeWorkflow,
  stopRun,
  type ExecutionOutcome,
} from '../../engine/executeWorkflow';
import { AppError, toAppError } from '../../model/appError';
import { isRunFinished, type Run, type RunSummary } from '../../model/run';
import type { NodeServices } from '../../nodes/execution';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { RunRepository } from '../../storage/runs/runRepository';
import { createCheckpointWriter } from './checkpoint';
import { getUpdatedRun, loadRunJob, type RunJob } from './runJob';

const EXECUTING: ExecutionOutcome = {
  status: 'running',
  resumeAtMs: null,
  error: null,
};

interface RunExecutorDependencies {
  repository: RunRepository;
  nodeServices: NodeServices;
  /** Receives each state of a run while it executes. */
  onProgress(run: Run): void;
}

interface ExecutionResult {
  /** Finished, or waiting until `resumeAt`. */
  run: Run;
  /** False when the storage refused the final write. */
  isStored: boolean;
}

/**
 * Executes a stored run until it ends or waits, and stores the result. Never rejects.
 * @param loadedJob Saves reading back a run that was just stored.
 */
type RunExecutor = (
  summary: RunSummary,
  loadedJob: RunJob | null,
  signal: AbortSignal,
) => Promise<ExecutionResult>;

export function createRunExecutor({
  repository,
  nodeServices,
  onProgress,
}: RunExecutorDependencies): RunExecutor {
  const { clock } = nodeServices.platform;

  async function storeFinishedRun(run: Run): Promise<ExecutionResult> {
    // The record store reports the failure to the user.
    const isStored = await repository.finishRun(run).then(
      () => true,
      () => false,
    );
    return { run, isStored };
  }

  async function failUnreadableRun(
    summary: RunSummary,
  ): Promise<ExecutionResult> {
    const storedRun = await repository.getRun(summary.id).catch(() => null);
    return storeFinishedRun({
      ...summary,
      triggerPayload: storedRun?.triggerPayload ?? {},
      steps:
        storedRun?.steps.filter(
          ({ status }) => status !== 'pending' && status !== 'running',
        ) ?? [],
      status: 'failed',
      error: getErrorMessage(new AppError('engine.runCorrupt')),
      resumeAt: null,
      endedAt: new Date(clock.now()).toISOString(),
    });
  }

  async function executeJob(
    job: RunJob,
    signal: AbortSignal,
  ): Promise<ExecutionResult> {
    const { progress } = job;
    const getRun = (outcome: ExecutionOutcome): Run =>
      getUpdatedRun(job, outcome, clock.now());
    const writeCheckpoint = createCheckpointWriter(repository, progress);
    const outcome = await executeWorkflow(progress, {
      services: nodeServices,
      run: job.run,
      signal,
      shouldSkipDelays: job.snapshot.shouldSkipDelays,
      onProgress: () => onProgress(getRun(EXECUTING)),
      saveCheckpoint: () => writeCheckpoint(getRun(EXECUTING)),
    });
    const run = getRun(outcome);
    if (isRunFinished(run)) {
      return storeFinishedRun(run);
    }
    try {
      await writeCheckpoint(run);
      return { run, isStored: true };
    } catch (error) {
      return storeFinishedRun(
        getRun(stopRun(progress, 'failed', toAppError(error))),
      );
    }
  }

  return async (summary, loadedJob, signal) => {
    const job =
      loadedJob ?? (await loadRunJob(repository, summary.id).catch(() => null));
    return job ? executeJob(job, signal) : failUnreadableRun(summary);
  };
}
