import { createHttpClient } from '../api/http/httpClient';
import type { ValidationContext } from '../nodes/definition';
import type { Platform } from '../platform/platform';
import { createAiService } from '../services/ai/aiService';
import type { AppServices } from '../services/appServices';
import { createInstalledAppService } from '../services/installedAppService';
import { createPermissionService } from '../services/permissionService';
import { createRunService } from '../services/runs/runService';
import { createTableService } from '../services/tables/tableService';
import { createTriggerService } from '../services/triggers/triggerService';
import { createValidationContext } from '../services/validationContext';
import { createWebhookService } from '../services/webhooks/webhookService';
import { createWorkflowService } from '../services/workflowService';
import { createRecordStore } from '../storage/recordStore';
import { createReplyRepository } from '../storage/replyRepository';
import { createSecretRepository } from '../storage/secretRepository';
import { createSettingsRepository } from '../storage/settingsRepository';
import { createTableRepository } from '../storage/tables/tableRepository';
import { createAppLifecycle } from './appLifecycle';

/** The composition root. It touches no storage until `start` is called. */
export function createAppServices(platform: Platform): AppServices {
  const { clock } = platform;
  const records = createRecordStore(platform.keyValueStore);
  const settings = createSettingsRepository(records);
  const secrets = createSecretRepository(records, platform.secretStore);
  const replies = createReplyRepository(records, clock);
  const tableRepository = createTableRepository(records, clock);

  function getValidationContext(): ValidationContext {
    return createValidationContext(secrets.state.getState());
  }

  function getListenerPort(): number | null {
    const { webhookEnabled, webhookPort } = settings.state.getState();
    return webhookEnabled ? webhookPort : null;
  }

  const ai = createAiService({ platform, records, settings });
  const httpClient = createHttpClient({ platform, getListenerPort });
  const nodeServices = {
    platform,
    aiClient: ai.client,
    httpClient,
    secrets,
    tables: tableRepository,
    replies,
  };
  const runs = createRunService({
    records,
    settings,
    nodeServices,
    getValidationContext,
  });
  const workflows = createWorkflowService({
    records,
    clock,
    runs,
    getValidationContext,
  });
  const tables = createTableService({
    platform,
    repository: tableRepository,
    workflows,
  });
  const permissions = createPermissionService(platform);
  const installedApps = createInstalledAppService(platform, workflows);
  const triggers = createTriggerService({
    platform,
    records,
    workflows,
    runs,
    replies,
  });
  const webhooks = createWebhookService({
    platform,
    records,
    settings,
    workflows,
    runs,
  });
  const services = {
    platform,
    nodeServices,
    storageHealth: records.health,
    settings,
    secrets,
    workflows,
    runs,
    ai,
    tables,
    permissions,
    installedApps,
    triggers,
    webhooks,
  };

  return { ...services, ...createAppLifecycle(services, records) };
}
