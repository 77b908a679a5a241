type PressListener = (runId: string) => void;

interface PressRelay {
  reportPress(runId: string): void;
  /** Ignored after any other report, because the launching press also arrives as an event. */
  reportLaunchPress(runId: string): void;
  subscribe(listener: PressListener): () => void;
}

/** Retains the latest notification press until a screen is mounted to handle it. */
export function createPressRelay(): PressRelay {
  const listeners = new Set<PressListener>();
  let pendingRunId: string | null = null;
  let hasReportedPress = false;

  function reportPress(runId: string): void {
    hasReportedPress = true;
    pendingRunId = listeners.size === 0 ? runId : null;
    listeners.forEach(listener => listener(runId));
  }

  return {
    reportPress,
    reportLaunchPress(runId) {
      if (!hasReportedPress) {
        reportPress(runId);
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      if (pendingRunId !== null) {
        reportPress(pendingRunId);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
