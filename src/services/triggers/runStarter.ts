import { AppError, type ErrorCode } from '../../model/appError';
import type { JsonObject } from '../../model/json';
import type { RunRequest } from '../runs/runJob';
import type { RunService } from '../runs/runService';
import type { WorkflowService } from '../workflowService';

/** Failures that a retry would not resolve. */
const REFUSAL_CODES: ErrorCode[] = ['validation.refused', 'engine.queueFull'];

export interface TriggerEvent {
  workflowId: string;
  /** An event with the same id stores no second run of the workflow. */
  eventId: string;
  triggerPayload: JsonObject;
}

/**
 * Both methods resolve once the event has a stored run, or at once if its
 * workflow was disabled meanwhile. They reject only when the storage fails.
 */
export interface RunStarter {
  /** Records a refusal, such as a full queue, as a failed run. */
  startRun(event: TriggerEvent): Promise<void>;
  recordFailedRun(event: TriggerEvent, error: AppError): Promise<void>;
}

export function createRunStarter(
  workflows: WorkflowService,
  runs: RunService,
): RunStarter {
  function createRequest({
    workflowId,
    ...event
  }: TriggerEvent): RunRequest | null {
    const workflow = workflows.findWorkflow(workflowId);
    return workflow?.enabled ? { ...event, workflow, origin: 'trigger' } : null;
  }

  return {
    async startRun(event) {
      const request = createRequest(event);
      if (!request) {
        return;
      }
      try {
        await runs.startRun(request);
      } catch (error) {
        if (!(
          error instanceof AppError && REFUSAL_CODES.includes(error.code)
        )) {
          throw error;
        }
        await runs.recordFailedRun(request, error);
      }
    },
    async recordFailedRun(event, error) {
      const request = createRequest(event);
      if (request) {
        await runs.recordFailedRun(request, error);
      }
    },
  };
}
