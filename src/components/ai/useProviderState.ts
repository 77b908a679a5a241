import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { AiProvider } from '../../model/aiProvider';
import type { ProviderState } from '../../storage/ai/providerKeyRepository';

export function useProviderState(provider: AiProvider): ProviderState {
  return useStore(useServices().ai.state, states => states[provider]);
}
