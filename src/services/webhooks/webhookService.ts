// SCAFFOLD: the owner replaces this body and keeps the exported names.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import type { SettingsRepository } from '../../storage/settingsRepository';
import type { WorkflowService } from '../../services/workflowService';
import type { RunService } from '../../services/runs/runService';

export interface WebhookState {
  status: 'off' | 'starting' | 'listening' | 'portInUse' | 'failed';
}

export interface WebhookService {
  state: StoreApi<WebhookState>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createWebhookService(_dependencies: {
  platform: Platform;
  settings: SettingsRepository;
  workflows: WorkflowService;
  runs: RunService;
}): WebhookService {
  return {
    state: createStore<WebhookState>(() => ({ status: 'off' })),
    start: async () => undefined,
    stop: async () => undefined,
  };
}
