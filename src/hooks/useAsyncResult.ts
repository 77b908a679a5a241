import { useEffect, useState } from 'react';
import { getErrorMessage } from '../i18n/getErrorMessage';

interface AsyncResult<Value> {
  /** `null` until a load succeeds, and after one fails. */
  value: Value | null;
  errorMessage: string | null;
  retry(): void;
}

/**
 * Calls `load` on mount and whenever its identity changes. A superseded call
 * is aborted through `signal`, and its result is ignored.
 */
export function useAsyncResult<Value>(
  load: (signal: AbortSignal) => Promise<Value>,
): AsyncResult<Value> {
  const [result, setResult] = useState<Omit<AsyncResult<Value>, 'retry'>>({
    value: null,
    errorMessage: null,
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    function applyResult(
      value: Value | null,
      errorMessage: string | null,
    ): void {
      if (!controller.signal.aborted) {
        setResult({ value, errorMessage });
      }
    }
    load(controller.signal).then(
      value => applyResult(value, null),
      error => applyResult(null, getErrorMessage(error)),
    );
    return () => controller.abort();
  }, [load, attemptCount]);

  return {
    ...result,
    retry() {
      setResult({ value: null, errorMessage: null });
      setAttemptCount(count => count + 1);
    },
  };
}
