import type { Clock } from '../platform/scheduling';

const MAX_BLOCKING_MS = 12;

/** Returns a function that lets the UI run, if it has been blocked for a frame. */
export function createYielder(clock: Clock): () => Promise<void> {
  let lastYieldMs = clock.now();
  return async () => {
    if (clock.now() - lastYieldMs >= MAX_BLOCKING_MS) {
      await new Promise<void>(resolve => clock.startTimer(0, resolve));
      lastYieldMs = clock.now();
    }
  };
}
