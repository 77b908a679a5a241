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
