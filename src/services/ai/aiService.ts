// SCAFFOLD: `client` is not connected yet.
import type { AiClient } from '../../api/ai/aiClient';
import { AI_PROVIDERS, type AiProvider } from '../../model/aiProvider';
import { AppError } from '../../model/appError';
import type { JsonObject } from '../../model/json';
import type { Platform } from '../../platform/platform';
import {
  createProviderKeyRepository,
  hasUsableKey,
} from '../../storage/ai/providerKeyRepository';
import type { RecordStore } from '../../storage/recordStore';
import type { SettingsRepository } from '../../storage/settingsRepository';

export interface AiService {
  client: AiClient;
  load(): Promise<void>;
  saveKey(provider: AiProvider, key: string): Promise<void>;
  /** Returns what a new AI node starts with: a provider that has a key. */
  getNewNodeConfig(): JsonObject;
}

export function createAiService({
  platform,
  records,
}: {
  platform: Platform;
  records: RecordStore;
  settings: SettingsRepository;
}): AiService {
  const keys = createProviderKeyRepository(records, platform.secretStore);
  return {
    client: { complete: () => Promise.reject(new AppError('ai.noKey')) },
    load: keys.load,
    saveKey: keys.saveKey,
    getNewNodeConfig: () => ({
      provider:
        AI_PROVIDERS.find(provider =>
          hasUsableKey(keys.state.getState()[provider]),
        ) ?? 'gemini',
    }),
  };
}
