import { z } from 'zod';
import { getExecutionPlan } from '../../engine/executionPlan';
import type { ExecutionOutcome } from '../../engine/executeWorkflow';
import { RunProgress } from '../../engine/runProgress';
import { formatStepMessage } from '../../engine/steps';
import { createId } from '../../model/id';
import type { JsonObject } from '../../model/json';
import {
  isRunFinished,
  type Run,
  type RunOrigin,
  type Step,
} from '../../model/run';
import type { Workflow } from '../../model/workflow';
import type { RunRepository } from '../../storage/runs/runRepository';
import { workflowSchema } from '../../workflow/workflowSchema';
import { readCheckpoint } from './checkpoint';

export interface RunRequest {
  /** The run executes this snapshot, whatever happens to the workflow later. */
  workflow: Workflow;
  origin: RunOrigin;
  triggerPayload: JsonObject;
  /** Identifies the triggering event, so that it cannot run the workflow twice. */
  eventId?: string;
  shouldSkipDelays?: boolean;
}

const snapshotSchema = z.object({
  workflow: workflowSchema,
  shouldSkipDelays: z.boolean(),
});

/** An unfinished run with everything needed to execute it. */
export interface RunJob {
  run: Run;
  snapshot: z.infer<typeof snapshotSchema>;
  progress: RunProgress;
}

export function createRunJob(request: RunRequest, nowMs: number): RunJob {
  const {
    workflow,
    origin,
    triggerPayload,
    eventId,
    shouldSkipDelays = false,
  } = request;
  const progress = new RunProgress(getExecutionPlan(workflow));
  const run: Run = {
    id: eventId === undefined ? createId() : `${eventId}.${workflow.id}`,
    workflowId: workflow.id,
    workflowName: workflow.name,
    triggerType: progress.getNode(0).node.type,
    origin,
    isTest: origin === 'test',
    status: 'queued',
    startedAt: new Date(nowMs).toISOString(),
    endedAt: null,
    resumeAt: null,
    executedStepCount: 0,
    error: null,
    warning: null,
    triggerPayload,
    steps: progress.listSteps('pending'),
  };
  return { run, snapshot: { workflow, shouldSkipDelays }, progress };
}

/** Resolves to `null` when a record of the run is corrupt. */
export async function loadRunJob(
  repository: RunRepository,
  runId: string,
): Promise<RunJob | null> {
  const run = await repository.getRun(runId);
  const snapshot = await repository.readResumeRecord(
    runId,
    'snapshot',
    snapshotSchema,
  );
  const checkpoint = await readCheckpoint(repository, runId);
  // Only a run that never got a checkpoint can start over without repeating an effect.
  if (!run || !snapshot || (!checkpoint && run.status !== 'queued')) {
    return null;
  }
  return {
    run,
    snapshot,
    progress: new RunProgress(
      getExecutionPlan(snapshot.workflow),
      checkpoint,
      run.steps,
    ),
  };
}

function getFirstWarning(steps: Step[]): string | null {
  const step = steps.find(({ warnings }) => warnings.length > 0);
  return step ? formatStepMessage(step, step.warnings[0] ?? '') : null;
}

/** Returns the job's run as it stands after `outcome`. */
export function getUpdatedRun(
  { run, progress }: RunJob,
  outcome: ExecutionOutcome,
  nowMs: number,
): Run {
  const isFinished = isRunFinished(outcome);
  const steps = progress.listSteps(isFinished ? 'skipped' : 'pending');
  return {
    ...run,
    status: outcome.status,
    endedAt: isFinished ? new Date(nowMs).toISOString() : null,
    resumeAt:
      outcome.resumeAtMs === null
        ? null
        : new Date(outcome.resumeAtMs).toISOString(),
    executedStepCount: progress.traversal.executedStepCount,
    error: outcome.error,
    warning: getFirstWarning(steps),
    steps,
  };
}
