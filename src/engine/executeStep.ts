import { startAbortableTimer } from '../api/abortableTimer';
import { toAppError } from '../model/appError';
import type { NodeResult, NodeServices, RunIdentity } from '../nodes/execution';
import type { RunProgress } from './runProgress';
import { StepContext } from './stepContext';
import { expireDeadline, findWrappingDeadline, startDeadline } from './timers';

/** What the engine needs from the owner of a run. */
export interface ExecutionHost {
  services: NodeServices;
  run: RunIdentity;
  /** Cancels the run. */
  signal: AbortSignal;
  shouldSkipDelays: boolean;
  /** Called whenever the engine is about to wait for a step. */
  onProgress(): void;
  /** Persists the progress. A rejection fails the run. */
  saveCheckpoint(): Promise<void>;
}

function applyResult(
  progress: RunProgress,
  host: ExecutionHost,
  index: number,
  result: NodeResult,
): void {
  const step = progress.getStartedStep(index);
  const { suspendMs, deadlineMs } = result;
  step.output = result.loggedOutput ?? result.output;
  progress.setOutput(index, result.output);

  if (suspendMs !== undefined && !host.shouldSkipDelays) {
    const startedAtMs = host.services.platform.clock.now();
    progress.traversal.suspensions.push({
      nodeIndex: index,
      startedAtMs,
      resumeAtMs: startedAtMs + suspendMs,
    });
    return;
  }
  step.status = 'ok';
  if (deadlineMs === undefined) {
    progress.takePort(index, result.port ?? 'out');
  } else {
    startDeadline(
      progress,
      index,
      host.services.platform.clock.now() + deadlineMs,
    );
  }
}

/** Resolves to the step's result, or to `null` on cancel or at `abortAtMs`. */
function waitForResult(
  pendingResult: Promise<NodeResult>,
  { services, signal }: ExecutionHost,
  abortAtMs: number,
): Promise<NodeResult | null> {
  const { clock } = services.platform;
  return new Promise((resolve, reject) => {
    const stopTimer = startAbortableTimer(
      clock,
      Math.max(0, abortAtMs - clock.now()),
      signal,
      () => resolve(null),
    );
    void pendingResult.then(resolve, reject).finally(stopTimer);
  });
}

async function finishAsyncStep(
  progress: RunProgress,
  host: ExecutionHost,
  index: number,
  context: StepContext,
  pendingResult: Promise<NodeResult>,
  limitAtMs: number,
): Promise<boolean> {
  const deadline = findWrappingDeadline(progress, index);
  const isDeadlineFirst =
    deadline !== undefined && deadline.expiresAtMs < limitAtMs;
  const outcome = waitForResult(
    pendingResult,
    host,
    isDeadlineFirst ? deadline.expiresAtMs : limitAtMs,
  );
  host.onProgress();
  try {
    const result = await outcome;
    if (result) {
      applyResult(progress, host, index, result);
      return true;
    }
  } catch (error) {
    progress.failStep(index, toAppError(error));
    return true;
  }
  context.abort();
  if (isDeadlineFirst && !host.signal.aborted) {
    expireDeadline(progress, deadline);
    return true;
  }
  return false;
}

/**
 * Executes the started step at `index`, and applies its result or failure.
 * A synchronous node allocates no promise, which keeps logic steps fast.
 * @param limitAtMs When the run reaches its execution time limit.
 * @returns False when cancel or `limitAtMs` aborted the step.
 */
export function executeStep(
  progress: RunProgress,
  host: ExecutionHost,
  index: number,
  limitAtMs: number,
): boolean | Promise<boolean> {
  const { definition, config } = progress.getNode(index);
  const context = new StepContext(
    host.services,
    host.run,
    progress.values,
    progress.getStartedStep(index),
  );
  try {
    const result = definition.executeNode(config, context);
    if ('then' in result) {
      return finishAsyncStep(progress, host, index, context, result, limitAtMs);
    }
    applyResult(progress, host, index, result);
  } catch (error) {
    progress.failStep(index, toAppError(error));
  }
  return true;
}
