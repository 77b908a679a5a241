import { AppError, toAppError } from '../model/appError';
import { MAX_EXECUTED_STEP_COUNT, MAX_EXECUTION_MS } from '../model/limits';
import type { RunStatus } from '../model/run';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { executeStep, type ExecutionHost } from './executeStep';
import type { RunProgress } from './runProgress';
import { markStepFailed } from './steps';
import { extendDeadlines, getNextTimerMs, settleTimers } from './timers';

export interface ExecutionOutcome {
  /** `running` means that the run waits until `resumeAtMs`. */
  status: Exclude<RunStatus, 'queued'>;
  resumeAtMs: number | null;
  /** The user-facing reason for `failed` and `timed_out`. */
  error: string | null;
}

/** Ends the run early: its running steps fail with `error`. */
export function stopRun(
  progress: RunProgress,
  status: 'failed' | 'cancelled' | 'timed_out',
  error: AppError,
): ExecutionOutcome {
  for (const step of progress.listRunningSteps()) {
    markStepFailed(step, error);
  }
  return {
    status,
    resumeAtMs: null,
    error: status === 'cancelled' ? null : getErrorMessage(error),
  };
}

function stopAbortedRun(
  progress: RunProgress,
  { signal }: ExecutionHost,
): ExecutionOutcome {
  return signal.aborted
    ? stopRun(progress, 'cancelled', new AppError('engine.cancelled'))
    : stopRun(
        progress,
        'timed_out',
        new AppError('engine.timeLimit', { limit: MAX_EXECUTION_MS / 60_000 }),
      );
}

function getIdleOutcome(progress: RunProgress): ExecutionOutcome {
  const resumeAtMs = getNextTimerMs(progress);
  if (resumeAtMs !== null) {
    return { status: 'running', resumeAtMs, error: null };
  }
  const { failure } = progress.traversal;
  return {
    status: failure === null ? 'succeeded' : 'failed',
    resumeAtMs,
    error: failure,
  };
}

async function executeReadySteps(
  progress: RunProgress,
  host: ExecutionHost,
): Promise<ExecutionOutcome> {
  const { traversal } = progress;
  const { clock } = host.services.platform;
  let nowMs = clock.now();
  const limitAtMs = nowMs + MAX_EXECUTION_MS - traversal.executionMs;

  while (!host.signal.aborted) {
    if (traversal.suspensions.length + traversal.deadlines.length > 0) {
      settleTimers(progress, nowMs);
    }
    const index = traversal.readyIndexes.shift();
    if (index === undefined) {
      return getIdleOutcome(progress);
    }
    // An expired deadline has already skipped its nodes.
    if (progress.findStep(index)) {
      continue;
    }
    if (!traversal.hasTakenEdge[index]) {
      progress.skipStep(index);
      continue;
    }
    if (traversal.executedStepCount >= MAX_EXECUTED_STEP_COUNT) {
      return stopRun(
        progress,
        'timed_out',
        new AppError('engine.stepLimit', { limit: MAX_EXECUTED_STEP_COUNT }),
      );
    }
    if (nowMs >= limitAtMs) {
      break;
    }

    const { hasEffect } = progress.getNode(index).definition;
    const previousMs = nowMs;
    const step = progress.startStep(index);
    if (hasEffect) {
      await host.saveCheckpoint();
      nowMs = clock.now();
      if (host.signal.aborted) {
        break;
      }
    }
    const execution = executeStep(progress, host, index, limitAtMs);
    const isCompleted =
      typeof execution === 'boolean' ? execution : await execution;
    const endedAtMs = clock.now();
    step.ms = endedAtMs - nowMs;
    if (!isCompleted) {
      break;
    }
    nowMs = endedAtMs;
    traversal.executionMs += nowMs - previousMs;
    if (nowMs > previousMs) {
      extendDeadlines(progress, index, nowMs - previousMs);
    }
    if (hasEffect) {
      await host.saveCheckpoint();
    }
  }
  return stopAbortedRun(progress, host);
}

/**
 * Executes steps breadth-first, one at a time, until the run ends or only
 * waits. Call it again with the same or a restored `progress` to resume.
 */
export async function executeWorkflow(
  progress: RunProgress,
  host: ExecutionHost,
): Promise<ExecutionOutcome> {
  // A stored step that is running but not suspended is an effect that may have happened.
  if (
    progress.listRunningSteps().length > progress.traversal.suspensions.length
  ) {
    return stopRun(progress, 'failed', new AppError('engine.interrupted'));
  }
  try {
    return await executeReadySteps(progress, host);
  } catch (error) {
    return stopRun(progress, 'failed', toAppError(error));
  }
}
