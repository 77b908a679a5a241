import type { StoreApi } from 'zustand/vanilla';
import type { NodeServices } from '../nodes/execution';
import type { Platform } from '../platform/platform';
import type { StorageHealth } from '../storage/recordStore';
import type { SecretRepository } from '../storage/secretRepository';
import type { SettingsRepository } from '../storage/settingsRepository';
import type { AiService } from './ai/aiService';
import type { InstalledAppService } from './installedAppService';
import type { PermissionService } from './permissionService';
import type { RunService } from './runs/runService';
import type { TableService } from './tables/tableService';
import type { TriggerService } from './triggers/triggerService';
import type { WebhookService } from './webhooks/webhookService';
import type { WorkflowService } from './workflowService';

/** The whole app without its screens. */
export interface AppServices {
  platform: Platform;
  nodeServices: NodeServices;
  storageHealth: StoreApi<StorageHealth>;
  settings: SettingsRepository;
  secrets: SecretRepository;
  workflows: WorkflowService;
  runs: RunService;
  ai: AiService;
  tables: TableService;
  permissions: PermissionService;
  installedApps: InstalledAppService;
  triggers: TriggerService;
  webhooks: WebhookService;
  /** Loads the stored data and starts the triggers, once. A failed start can be repeated. */
  start(): Promise<void>;
  /** The headless task: handles the queued native events, until no run executes. */
  runInBackground(): Promise<void>;
  /** Cancels runs and alarms, stops the listener, and deletes all data and keys. */
  clearAllData(): Promise<void>;
}
