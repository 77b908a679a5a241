// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Platform } from '../../platform/platform';
import type { TableRepository } from '../../storage/tables/tableRepository';
import type { WorkflowService } from '../../services/workflowService';

export interface TableService {
  load(): Promise<void>;
}

export function createTableService(_dependencies: {
  platform: Platform;
  repository: TableRepository;
  workflows: WorkflowService;
}): TableService {
  return { load: async () => undefined };
}
