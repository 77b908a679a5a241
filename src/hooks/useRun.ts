import { useEffect, useState } from 'react';
import type { Run } from '../model/run';
import { useServices } from './useServices';

type RunLoadState =
  | { status: 'loading' | 'missing' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; run: Run };

/** Loads a run and follows its updates. */
export function useRun(runId: string): { state: RunLoadState; retry(): void } {
  const { runs } = useServices();
  const [state, setState] = useState<RunLoadState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isReadStale = false;
    function applyRead(readState: RunLoadState): void {
      if (!isReadStale) {
        setState(readState);
      }
    }
    // Subscribing first means that no update can fall between the read and the subscription.
    const unsubscribe = runs.subscribe(run => {
      if (run.id === runId) {
        isReadStale = true;
        setState({ status: 'loaded', run });
      }
    });
    setState({ status: 'loading' });
    runs.getRun(runId).then(
      run => applyRead(run ? { status: 'loaded', run } : { status: 'missing' }),
      error => applyRead({ status: 'failed', error }),
    );
    return () => {
      isReadStale = true;
      unsubscribe();
    };
  }, [runs, runId, attemptCount]);

  return { state, retry: () => setAttemptCount(count => count + 1) };
}
