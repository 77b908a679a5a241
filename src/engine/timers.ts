import { AppError } from '../model/appError';
import type { Step } from '../model/run';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { findWrappedIndexes } from './executionPlan';
import type { Deadline, RunProgress, Suspension } from './runProgress';
import { formatStepMessage, markStepFailed } from './steps';

function findEarliest<Timer>(
  timers: Timer[],
  getTime: (timer: Timer) => number,
): Timer | undefined {
  return [...timers].sort(
    (first, second) => getTime(first) - getTime(second),
  )[0];
}

/** Takes `out` of the node at `nodeIndex`, and defers `timeout` until the deadline settles. */
export function startDeadline(
  progress: RunProgress,
  nodeIndex: number,
  expiresAtMs: number,
): void {
  const wrappedIndexes = findWrappedIndexes(progress.plan, nodeIndex);
  progress.traversal.deadlines.push({ nodeIndex, expiresAtMs, wrappedIndexes });
  progress.takePort(nodeIndex, 'out', 'timeout');
}

/** Returns the first deadline to expire among those that wrap `nodeIndex`. */
export function findWrappingDeadline(
  progress: RunProgress,
  nodeIndex: number,
): Deadline | undefined {
  const deadlines = progress.traversal.deadlines.filter(({ wrappedIndexes }) =>
    wrappedIndexes.includes(nodeIndex),
  );
  return findEarliest(deadlines, ({ expiresAtMs }) => expiresAtMs);
}

/** Extends the deadlines that had to wait `elapsedMs` for an unwrapped step. */
export function extendDeadlines(
  progress: RunProgress,
  nodeIndex: number,
  elapsedMs: number,
): void {
  for (const deadline of progress.traversal.deadlines) {
    if (
      deadline.nodeIndex !== nodeIndex &&
      !deadline.wrappedIndexes.includes(nodeIndex)
    ) {
      deadline.expiresAtMs += elapsedMs;
    }
  }
}

function removeDeadline(
  progress: RunProgress,
  deadline: Deadline,
  hasExpired: boolean,
): void {
  const { traversal } = progress;
  traversal.deadlines = traversal.deadlines.filter(other => other !== deadline);
  progress.resolveDeferredPort(deadline.nodeIndex, 'timeout', hasExpired);
}

function removeSuspension(
  progress: RunProgress,
  suspension: Suspension,
  endedAtMs: number,
): Step {
  const { traversal } = progress;
  traversal.suspensions = traversal.suspensions.filter(
    other => other !== suspension,
  );
  const step = progress.getStartedStep(suspension.nodeIndex);
  step.ms = endedAtMs - suspension.startedAtMs;
  return step;
}

/** Aborts the running wrapped steps, skips the others, and takes `timeout`. */
export function expireDeadline(
  progress: RunProgress,
  deadline: Deadline,
): void {
  const { nodeIndex, wrappedIndexes, expiresAtMs } = deadline;
  const isWrapped = (timer: Suspension | Deadline): boolean =>
    wrappedIndexes.includes(timer.nodeIndex);
  const error = new AppError('engine.timedOut');

  for (const suspension of progress.traversal.suspensions.filter(isWrapped)) {
    removeSuspension(progress, suspension, expiresAtMs);
  }
  for (const index of wrappedIndexes) {
    const step = progress.findStep(index);
    if (!step) {
      progress.skipStep(index);
    } else if (step.status === 'running') {
      markStepFailed(step, error);
      progress.setOutput(index, step.output);
      progress.takePort(index, null);
    }
  }
  for (const nestedDeadline of progress.traversal.deadlines.filter(isWrapped)) {
    removeDeadline(progress, nestedDeadline, false);
  }
  const timeoutStep = progress.replaceTakenPort(nodeIndex, 'timeout');
  progress.recordFailure(
    nodeIndex,
    'timeout',
    formatStepMessage(timeoutStep, getErrorMessage(error)),
  );
  removeDeadline(progress, deadline, true);
}

function findNextTimer({
  traversal,
}: RunProgress): { timer: Deadline | Suspension; dueAtMs: number } | undefined {
  return findEarliest(
    [
      ...traversal.deadlines.map(timer => ({
        timer,
        dueAtMs: timer.expiresAtMs,
      })),
      ...traversal.suspensions.map(timer => ({
        timer,
        dueAtMs: timer.resumeAtMs,
      })),
    ],
    ({ dueAtMs }) => dueAtMs,
  );
}

/** Returns when the next delay ends or deadline expires, or `null` without one. */
export function getNextTimerMs(progress: RunProgress): number | null {
  return findNextTimer(progress)?.dueAtMs ?? null;
}

/** Removes the deadlines that were met, and applies due timers in time order. */
export function settleTimers(progress: RunProgress, nowMs: number): void {
  while (true) {
    for (const deadline of progress.traversal.deadlines) {
      if (deadline.wrappedIndexes.every(index => progress.isFinished(index))) {
        removeDeadline(progress, deadline, false);
      }
    }
    const next = findNextTimer(progress);
    if (!next || next.dueAtMs > nowMs) {
      return;
    }
    if ('expiresAtMs' in next.timer) {
      expireDeadline(progress, next.timer);
    } else {
      removeSuspension(progress, next.timer, nowMs).status = 'ok';
      progress.takePort(next.timer.nodeIndex, 'out');
    }
  }
}
