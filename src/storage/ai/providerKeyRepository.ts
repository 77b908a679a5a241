import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  AI_PROVIDERS,
  PROVIDER_PROFILES,
  type AiProvider,
} from '../../model/aiProvider';
import type { SecretStore } from '../../platform/storage';
import { createMutex } from '../../model/mutex';
import type { RecordStore } from '../recordStore';
import { applyKeystoreChange } from '../secretRepository';

const KEY_SUFFIX_LENGTH = 4;
/** The suffix of a shorter key would disclose too much of it. */
const MIN_LENGTH_FOR_SUFFIX = 12;

const keyRecordSchema = z.object({
  /** `null` follows the app's default, which an update can replace. */
  model: z.string().nullable(),
  verifiedAt: z.string().nullable(),
});
type KeyRecord = z.infer<typeof keyRecordSchema>;

/** `unreadable` means that the Keystore can no longer decrypt a saved key. */
export type KeyStatus = 'missing' | 'unreadable' | 'unverified' | 'verified';

export interface ProviderState {
  keyStatus: KeyStatus;
  /** The key's last characters, held in memory only. Empty for a short key. */
  keySuffix: string;
  model: string;
  verifiedAt: string | null;
}

export type ProviderStates = Record<AiProvider, ProviderState>;

/** Keys in the Keystore; their model name and `verifiedAt` in a record. */
interface ProviderKeyRepository {
  state: StoreApi<ProviderStates>;
  load(): Promise<void>;
  /** Resolves to `null` when the key is missing or unreadable. */
  readKey(provider: AiProvider): Promise<string | null>;
  saveKey(provider: AiProvider, key: string): Promise<void>;
  removeKey(provider: AiProvider): Promise<void>;
  /** Does nothing without a saved key. */
  setModel(provider: AiProvider, model: string): Promise<void>;
  /** Does nothing if `key` has been replaced or removed since it was used. */
  setVerifiedAt(
    provider: AiProvider,
    key: string,
    verifiedAt: string | null,
  ): Promise<void>;
}

export function hasUsableKey({ keyStatus }: ProviderState): boolean {
  return keyStatus === 'unverified' || keyStatus === 'verified';
}

function getStorageKey(provider: AiProvider): string {
  return `ai-provider:${provider}`;
}

function getKeyStatus(record: KeyRecord | null, key: string | null): KeyStatus {
  if (key === null) {
    return record ? 'unreadable' : 'missing';
  }
  return record?.verifiedAt ? 'verified' : 'unverified';
}

function createProviderState(
  provider: AiProvider,
  record: KeyRecord | null,
  key: string | null,
): ProviderState {
  return {
    keyStatus: getKeyStatus(record, key),
    keySuffix:
      key !== null && key.length >= MIN_LENGTH_FOR_SUFFIX
        ? key.slice(-KEY_SUFFIX_LENGTH)
        : '',
    model: record?.model ?? PROVIDER_PROFILES[provider].defaultModel,
    verifiedAt: record?.verifiedAt ?? null,
  };
}

export function createProviderKeyRepository(
  records: RecordStore,
  secretStore: SecretStore,
): ProviderKeyRepository {
  const state = createStore<ProviderStates>(() => ({
    gemini: createProviderState('gemini', null, null),
    openai: createProviderState('openai', null, null),
  }));
  const runExclusively = createMutex();

  function readRecord(provider: AiProvider): Promise<KeyRecord | null> {
    return records.readRecord(getStorageKey(provider), keyRecordSchema);
  }

  async function updateRecord(
    provider: AiProvider,
    changes: Partial<KeyRecord>,
  ): Promise<void> {
    const record = await readRecord(provider);
    await records.writeRecord(getStorageKey(provider), {
      model: null,
      verifiedAt: null,
      ...record,
      ...changes,
    });
  }

  /** Reads both stores and publishes their state. Resolves to the key. */
  async function refreshProvider(provider: AiProvider): Promise<string | null> {
    const [record, key] = await Promise.all([
      readRecord(provider),
      // A failing Keystore must not keep the app from starting.
      secretStore.getSecret(getStorageKey(provider)).catch(() => null),
    ]);
    state.setState({ [provider]: createProviderState(provider, record, key) });
    return key;
  }

  function applyChange(
    provider: AiProvider,
    change: (storageKey: string) => Promise<void>,
  ): Promise<void> {
    return runExclusively(async () => {
      try {
        await applyKeystoreChange(change(getStorageKey(provider)));
      } finally {
        await refreshProvider(provider);
      }
    });
  }

  return {
    state,
    load: () =>
      runExclusively(async () => {
        await Promise.all(AI_PROVIDERS.map(refreshProvider));
      }),
    readKey: provider => runExclusively(() => refreshProvider(provider)),
    saveKey: (provider, key) =>
      applyChange(provider, async storageKey => {
        const isFirstKey = (await readRecord(provider)) === null;
        // In this order, a failure cannot leave a new key marked as verified.
        await updateRecord(provider, { verifiedAt: null });
        try {
          await secretStore.setSecret(storageKey, key);
        } catch (error) {
          // A record without a key would be reported as an unreadable key.
          if (isFirstKey) {
            await records.removeRecords([storageKey]);
          }
          throw error;
        }
      }),
    removeKey: provider =>
      applyChange(provider, async storageKey => {
        await secretStore.deleteSecret(storageKey);
        await records.removeRecords([storageKey]);
      }),
    setModel: (provider, model) =>
      applyChange(provider, async () => {
        if (state.getState()[provider].keyStatus !== 'missing') {
          const { defaultModel } = PROVIDER_PROFILES[provider];
          await updateRecord(provider, {
            model: model === defaultModel ? null : model,
          });
        }
      }),
    setVerifiedAt: (provider, key, verifiedAt) =>
      applyChange(provider, async storageKey => {
        if ((await secretStore.getSecret(storageKey)) === key) {
          await updateRecord(provider, { verifiedAt });
        }
      }),
  };
}
