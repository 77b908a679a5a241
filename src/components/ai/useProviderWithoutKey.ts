import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { AiProvider } from '../../model/aiProvider';
import type { Workflow } from '../../model/workflow';
import { hasUsableKey } from '../../storage/ai/providerKeyRepository';
import { listAiSteps } from './aiSteps';

/** Returns the first provider that `workflow` uses and that has no usable key. */
export function useProviderWithoutKey({
  nodes,
}: Workflow): AiProvider | undefined {
  const steps = listAiSteps(nodes);
  return useStore(
    useServices().ai.state,
    states =>
      steps.find(({ provider }) => !hasUsableKey(states[provider]))?.provider,
  );
}
