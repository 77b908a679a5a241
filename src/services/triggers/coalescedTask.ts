/**
 * Returns a function that runs `task`, never concurrently. Calls during a run
 * share one further run, and resolve after it. `task` must not reject.
 */
export function createCoalescedTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let activeLoop: Promise<void> | null = null;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      await task();
    }
    activeLoop = null;
  }

  return () => {
    isRequested = true;
    // Deferred, so that `activeLoop` is set even if `task` requests a run synchronously.
    activeLoop ??= Promise.resolve().then(runWhileRequested);
    return activeLoop;
  };
}
