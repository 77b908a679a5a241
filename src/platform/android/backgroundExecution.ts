import type { BackgroundExecution } from '../scheduling';

export interface AndroidBackgroundExecution extends BackgroundExecution {
  /** Resolves once `setExecuting(false)` is the latest call. The headless task awaits it. */
  waitUntilReleased(): Promise<void>;
}

export function createBackgroundExecution(nativeModule: BackgroundExecution): AndroidBackgroundExecution {
  let released = Promise.resolve();
  let resolveReleased: (() => void) | null = null;

  return {
    setExecuting(isExecuting) {
      nativeModule.setExecuting(isExecuting);
      if (!isExecuting) {
        resolveReleased?.();
        resolveReleased = null;
      } else if (resolveReleased === null) {
        released = new Promise(resolve => {
          resolveReleased = resolve;
        });
      }
    },
    setListening: isListening => nativeModule.setListening(isListening),
    waitUntilReleased: () => released,
  };
}
