// SCAFFOLD: the owner replaces this body and keeps the exported names.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecretStore } from '../platform/storage';
import type { RecordStore } from './recordStore';

export interface SecretRepository {
  state: StoreApi<readonly { name: string }[]>;
  load(): Promise<void>;
}

export function createSecretRepository(
  _records: RecordStore,
  _secretStore: SecretStore,
): SecretRepository {
  return {
    state: createStore<readonly { name: string }[]>(() => []),
    load: async () => undefined,
  };
}
