import { useEffect, useState } from 'react';
import type { ModelOption } from '../../api/ai/providerProtocol';
import { useServices } from '../../hooks/useServices';
import type { AiProvider } from '../../model/aiProvider';
import { getErrorMessage } from '../../nodes/getErrorMessage';

export interface ModelList {
  /** `null` while loading and after a failure. */
  models: ModelOption[] | null;
  errorMessage: string | null;
  reloadModels(): void;
}

/** Loads the provider's models on mount, and aborts the request on unmount. */
export function useModelList(provider: AiProvider): ModelList {
  const { ai } = useServices();
  const [models, setModels] = useState<ModelOption[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    ai.listModels(provider, controller.signal).then(setModels, error => {
      if (!controller.signal.aborted) {
        setErrorMessage(getErrorMessage(error));
      }
    });
    return () => controller.abort();
  }, [ai, provider, attemptCount]);

  return {
    models,
    errorMessage,
    reloadModels() {
      setErrorMessage(null);
      setAttemptCount(attemptCount + 1);
    },
  };
}
