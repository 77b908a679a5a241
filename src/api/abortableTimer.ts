import { AppError } from '../model/appError';
import type { Clock } from '../platform/scheduling';

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('engine.cancelled');
  }
}

/** Calls `onSettle` after `delayMs` or on abort. Returns a function that prevents both. */
export function startAbortableTimer(
  clock: Clock,
  delayMs: number,
  signal: AbortSignal | undefined,
  onSettle: () => void,
): () => void {
  const cancelTimer = clock.startTimer(delayMs, settle);
  signal?.addEventListener('abort', settle);

  function stopTimer(): void {
    cancelTimer();
    signal?.removeEventListener('abort', settle);
  }
  function settle(): void {
    stopTimer();
    onSettle();
  }
  return stopTimer;
}

/** Resolves after `delayMs`, or rejects with `engine.cancelled` on abort. */
export async function waitForDelay(
  clock: Clock,
  delayMs: number,
  signal: AbortSignal | undefined,
): Promise<void> {
  assertNotAborted(signal);
  await new Promise<void>(resolve => {
    startAbortableTimer(clock, delayMs, signal, resolve);
  });
  assertNotAborted(signal);
}

/** Runs `task` with a controller that aborts after `timeoutMs`, or when `signal` does. */
export async function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  signal: AbortSignal | undefined,
  task: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  assertNotAborted(signal);
  const controller = new AbortController();
  const stopTimer = startAbortableTimer(clock, timeoutMs, signal, () =>
    controller.abort(),
  );
  try {
    return await task(controller);
  } finally {
    stopTimer();
  }
}
