import { format } from 'date-fns/format';
import type { StoreApi } from 'zustand/vanilla';
import { assertNotAborted } from '../../api/abortableTimer';
import type { AiClient, AiRequest, AiResult } from '../../api/ai/aiClient';
import { parseApiKey } from '../../api/ai/apiKey';
import {
  createProviderClient,
  type ProviderClient,
} from '../../api/ai/providerClient';
import type { ModelOption } from '../../api/ai/providerProtocol';
import { createTask } from '../../api/ai/task';
import {
  AI_PROVIDERS,
  getProviderName,
  isValidModelId,
  normalizeModelId,
  type AiProvider,
} from '../../model/aiProvider';
import { AppError, type ErrorCode } from '../../model/appError';
import type { JsonObject } from '../../model/json';
import { getTokenCount } from '../../model/run';
import type { Platform } from '../../platform/platform';
import {
  createProviderKeyRepository,
  hasUsableKey,
  type ProviderStates,
} from '../../storage/ai/providerKeyRepository';
import {
  createUsageRepository,
  type UsageLog,
} from '../../storage/ai/usageRepository';
import type { RecordStore } from '../../storage/recordStore';
import type { SettingsRepository } from '../../storage/settingsRepository';

interface AiServiceDependencies {
  platform: Platform;
  records: RecordStore;
  settings: SettingsRepository;
}

export interface AiService {
  client: AiClient;
  state: StoreApi<ProviderStates>;
  usage: StoreApi<UsageLog>;
  load(): Promise<void>;
  /** Stores `key` without its outer whitespace, as not yet verified. */
  saveKey(provider: AiProvider, key: string): Promise<void>;
  removeKey(provider: AiProvider): Promise<void>;
  /**
   * Sends a one-token request, outside the daily limit, and sets `verifiedAt` on success.
   * @param newKey Tested in place of the saved key, which it replaces only once the provider has accepted it.
   */
  testKey(provider: AiProvider, newKey?: string): Promise<void>;
  setModel(provider: AiProvider, model: string): Promise<void>;
  /** Lists the text models that have not been shut down. */
  listModels(
    provider: AiProvider,
    signal?: AbortSignal,
  ): Promise<ModelOption[]>;
  /** Returns what a new AI node starts with: a provider that has a key. */
  getNewNodeConfig(): JsonObject;
}

interface Connection {
  provider: AiProvider;
  key: string;
  client: ProviderClient;
}

function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

/** For bookkeeping that must not replace a call's outcome. `storageHealth` reports the failure. */
function ignoreWriteFailure(): void {}

export function createAiService({
  platform,
  records,
  settings,
}: AiServiceDependencies): AiService {
  const { clock } = platform;
  const keys = createProviderKeyRepository(records, platform.secretStore);
  const usage = createUsageRepository(records, clock);

  function getPreferredProvider(): AiProvider {
    const states = keys.state.getState();
    return (
      AI_PROVIDERS.find(name => states[name].keyStatus === 'verified') ??
      AI_PROVIDERS.find(name => hasUsableKey(states[name])) ??
      AI_PROVIDERS[0]
    );
  }

  async function openConnection(
    provider: AiProvider,
    { signal, newKey }: { signal?: AbortSignal; newKey?: string },
  ): Promise<Connection> {
    if (!(await platform.networkStatus.isConnected())) {
      throw new AppError('engine.noConnection');
    }
    const key = newKey ?? (await keys.readKey(provider));
    if (key === null) {
      const { keyStatus } = keys.state.getState()[provider];
      throw new AppError(
        keyStatus === 'unreadable' ? 'ai.keyUnreadable' : 'ai.noKey',
        { provider: getProviderName(provider) },
        { kind: 'providerSettings', provider },
      );
    }
    assertNotAborted(signal);
    const client = createProviderClient({ platform, provider, key, signal });
    return { provider, key, client };
  }

  /** Passes on the outcome of `call`; a refused key loses its verified status first. */
  async function trackKeyRefusal<Result>(
    { provider, key }: Connection,
    call: Promise<Result>,
  ): Promise<Result> {
    try {
      return await call;
    } catch (error) {
      if (hasErrorCode(error, 'ai.keyRefused')) {
        await keys.setVerifiedAt(provider, key, null).catch(ignoreWriteFailure);
      }
      throw error;
    }
  }

  async function complete(request: AiRequest): Promise<AiResult> {
    const provider = request.provider ?? getPreferredProvider();
    const connection = await openConnection(provider, {
      signal: request.signal,
    });
    const task = createTask(request, clock.now());
    const nodeModel = normalizeModelId(request.model ?? '');
    const model = nodeModel || keys.state.getState()[provider].model;
    await usage.reserveCall(
      provider,
      settings.state.getState().dailyAiCallLimit,
    );

    const completion = await trackKeyRefusal(
      connection,
      connection.client.generateCompletion({ ...task.request, model }),
    ).catch(error => {
      // Settings cannot replace a model that the node itself names.
      throw nodeModel && hasErrorCode(error, 'ai.unknownModel')
        ? new AppError('ai.unknownNodeModel', error.parameters)
        : error;
    });
    const { inputTokenCount, outputTokenCount } = completion;
    const modelUsage = { model, inputTokenCount, outputTokenCount };
    request.onUsage?.(modelUsage);
    await usage
      .addTokens(provider, getTokenCount(modelUsage))
      .catch(ignoreWriteFailure);
    return task.parseResult(completion, getProviderName(provider));
  }

  async function testKey(
    provider: AiProvider,
    newKeyText?: string,
  ): Promise<void> {
    const newKey =
      newKeyText === undefined ? undefined : parseApiKey(newKeyText);
    const connection = await openConnection(provider, { newKey });
    const { model } = keys.state.getState()[provider];
    try {
      await trackKeyRefusal(connection, connection.client.verifyKey(model));
    } catch (error) {
      // The key itself was accepted, and picking another model requires a saved key.
      if (newKey !== undefined && hasErrorCode(error, 'ai.unknownModel')) {
        await keys.saveKey(provider, newKey);
      }
      throw error;
    }
    if (newKey !== undefined) {
      await keys.saveKey(provider, newKey);
    }
    const verifiedAt = new Date(clock.now()).toISOString();
    await keys.setVerifiedAt(provider, connection.key, verifiedAt);
  }

  return {
    client: { complete },
    state: keys.state,
    usage: usage.state,
    async load() {
      await Promise.all([keys.load(), usage.load()]);
    },
    saveKey: async (provider, key) => keys.saveKey(provider, parseApiKey(key)),
    removeKey: keys.removeKey,
    testKey,
    async setModel(provider, model) {
      const modelId = normalizeModelId(model);
      if (!isValidModelId(modelId)) {
        throw new AppError('ai.invalidModelId');
      }
      await keys.setModel(provider, modelId);
    },
    async listModels(provider, signal) {
      const { client } = await openConnection(provider, { signal });
      const today = format(clock.now(), 'yyyy-MM-dd');
      return (await client.listModels()).filter(
        ({ shutdownDate }) => !shutdownDate || shutdownDate > today,
      );
    },
    getNewNodeConfig: () => ({ provider: getPreferredProvider() }),
  };
}
