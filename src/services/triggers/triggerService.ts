// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Platform } from '../../platform/platform';
import type { RecordStore } from '../../storage/recordStore';
import type { WorkflowService } from '../../services/workflowService';
import type { RunService } from '../../services/runs/runService';
import type { ReplyRepository } from '../../storage/replyRepository';

export interface TriggerService {
  start(): Promise<void>;
  stop(): Promise<void>;
  drainEvents(): Promise<void>;
}

export function createTriggerService(_dependencies: {
  platform: Platform;
  records: RecordStore;
  workflows: WorkflowService;
  runs: RunService;
  replies: ReplyRepository;
}): TriggerService {
  return {
    start: async () => undefined,
    stop: async () => undefined,
    drainEvents: async () => undefined,
  };
}
