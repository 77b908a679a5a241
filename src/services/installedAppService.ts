// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Platform } from '../platform/platform';
import type { WorkflowService } from '../services/workflowService';

export interface InstalledAppService {
  load(): Promise<void>;
}

export function createInstalledAppService(
  _platform: Platform,
  _workflows: WorkflowService,
): InstalledAppService {
  return { load: async () => undefined };
}
