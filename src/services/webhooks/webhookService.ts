import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { isJsonObject } from '../../model/json';
import type { TcpListener } from '../../platform/network';
import type { Platform } from '../../platform/platform';
import { createMutex } from '../../model/mutex';
import { createPersistedState } from '../../storage/persistedState';
import type { RecordStore } from '../../storage/recordStore';
import { applyKeystoreChange } from '../../storage/secretRepository';
import type {
  Settings,
  SettingsRepository,
} from '../../storage/settingsRepository';
import type { RunService } from '../runs/runService';
import type { WorkflowService } from '../workflowService';
import { startListener } from './listener';
import { createRequestHandler } from './requestHandler';

const TOKEN_KEY = 'webhook-token';
const TOKEN_BYTE_COUNT = 32;
// Android lets no app bind a lower port.
const MIN_PORT = 1024;
const MAX_PORT = 65_535;
const LISTEN_RETRY_MS = 10_000;

export interface WebhookState {
  /** After `portInUse` and `failed`, the service keeps trying to listen. */
  status: 'off' | 'starting' | 'listening' | 'portInUse' | 'failed';
  /** `null` until the listener or `loadToken` needs it. */
  token: string | null;
  /** True when the token of a running setup could not be decrypted, and was replaced. Stored until the next `setEnabled` or `regenerateToken`. */
  wasTokenLost: boolean;
}

export interface WebhookService {
  state: StoreApi<WebhookState>;
  /** Listens if the settings say so, and follows their changes. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Stores the setting, and resolves once `status` reflects it. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Stores the setting, and resolves once `status` reflects it. */
  setPort(port: number): Promise<void>;
  /** Publishes the token in `state`, and creates it on first use. */
  loadToken(): Promise<void>;
  /** The old token stops working at once. */
  regenerateToken(): Promise<void>;
}

interface WebhookServiceDependencies {
  platform: Platform;
  records: RecordStore;
  settings: SettingsRepository;
  workflows: WorkflowService;
  runs: RunService;
}

const INITIAL_STATE: WebhookState = {
  status: 'off',
  token: null,
  wasTokenLost: false,
};

/** Returns the user-facing reason why the listener cannot use `port`, or `null`. */
export function getPortProblem(port: number): string | null {
  return Number.isInteger(port) && port >= MIN_PORT && port <= MAX_PORT
    ? null
    : t('validation.numberRange', { min: MIN_PORT, max: MAX_PORT });
}

function isPortInUseError(error: unknown): boolean {
  return isJsonObject(error) && error.code === 'EADDRINUSE';
}

export function createWebhookService({
  platform,
  records,
  settings,
  workflows,
  runs,
}: WebhookServiceDependencies): WebhookService {
  const { backgroundExecution, clock, secretStore, secureRandom } = platform;
  const state = createStore<WebhookState>(() => INITIAL_STATE);
  const handler = createRequestHandler(
    workflows,
    runs,
    () => state.getState().token,
  );
  const tokenLoss = createPersistedState(
    records,
    'webhook-token-lost',
    z.boolean(),
    false,
  );
  tokenLoss.state.subscribe(wasTokenLost => state.setState({ wasTokenLost }));
  const runExclusively = createMutex();
  let listener: TcpListener | null = null;
  let cancelRetry: (() => void) | null = null;
  let unsubscribe: (() => void) | null = null;

  async function createToken(): Promise<void> {
    const token = await secureRandom.getRandomHex(TOKEN_BYTE_COUNT);
    await applyKeystoreChange(secretStore.setSecret(TOKEN_KEY, token));
    state.setState({ token });
  }

  async function loadToken(): Promise<void> {
    const token =
      state.getState().token ?? (await secretStore.getSecret(TOKEN_KEY));
    if (token === null) {
      // `setEnabled` creates the token first, so an enabled listener has had one.
      await tokenLoss.update(() => settings.state.getState().webhookEnabled);
      await createToken();
    } else {
      state.setState({ token });
    }
  }

  async function closeListener(): Promise<void> {
    cancelRetry?.();
    await listener?.close();
    listener = null;
  }

  /** Never rejects: a failure is a `status`. */
  async function applySettings(): Promise<void> {
    const { webhookEnabled, webhookPort } = settings.state.getState();
    try {
      await closeListener();
      if (!webhookEnabled || !unsubscribe) {
        state.setState({ status: 'off' });
        return;
      }
      await loadToken();
      listener = await startListener(platform, webhookPort, handler);
      state.setState({ status: 'listening' });
    } catch (error) {
      state.setState({
        status: isPortInUseError(error) ? 'portInUse' : 'failed',
      });
      cancelRetry = clock.startTimer(LISTEN_RETRY_MS, () => {
        void runExclusively(applySettings);
      });
    }
  }

  function restartListener(): Promise<void> {
    const { webhookEnabled } = settings.state.getState();
    backgroundExecution.setListening(webhookEnabled);
    state.setState({ status: webhookEnabled ? 'starting' : 'off' });
    return runExclusively(applySettings);
  }

  function handleSettingsChange(current: Settings, previous: Settings): void {
    if (
      current.webhookEnabled !== previous.webhookEnabled ||
      current.webhookPort !== previous.webhookPort
    ) {
      void restartListener();
    }
  }

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await runExclusively(async () => {
      if (changes.webhookEnabled !== undefined) {
        await tokenLoss.update(() => false);
      }
      if (changes.webhookEnabled) {
        await loadToken();
      }
      await settings.update(current => ({ ...current, ...changes }));
    });
    // Waits for the restart that the subscription has queued.
    await runExclusively(async () => undefined);
  }

  return {
    state,
    loadToken: () => runExclusively(loadToken),
    regenerateToken: () =>
      runExclusively(async () => {
        await createToken();
        await tokenLoss.update(() => false);
      }),
    async start() {
      await tokenLoss.load();
      unsubscribe ??= settings.state.subscribe(handleSettingsChange);
      state.setState({
        ...INITIAL_STATE,
        wasTokenLost: tokenLoss.state.getState(),
      });
      return restartListener();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      backgroundExecution.setListening(false);
      // Refuses the requests that are still waiting behind another on their connection.
      state.setState({ token: null });
      return runExclusively(applySettings);
    },
    setEnabled: webhookEnabled => updateSettings({ webhookEnabled }),
    async setPort(webhookPort) {
      const reason = getPortProblem(webhookPort);
      if (reason !== null) {
        throw new AppError('validation.refused', { reason });
      }
      await updateSettings({ webhookPort });
    },
  };
}
