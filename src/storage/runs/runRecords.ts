import { z } from 'zod';
import { MAX_LOGGED_VALUE_BYTES } from '../../model/limits';
import { memoizeByIdentity } from '../../model/memoize';
import {
  RUN_ORIGINS,
  RUN_STATUSES,
  STEP_STATUSES,
  type RunSummary,
  type Step,
} from '../../model/run';
import { truncateJson } from '../../model/truncateJson';
import { jsonObjectSchema } from '../../model/workflow';

export const INDEX_KEY = 'runs';
export const SUMMARY_KEY_PREFIX = 'run-summary:';

/** Runs are numbered in start order, so that a list can page without an id index. */
export function getSummaryKey(sequenceNumber: number): string {
  return SUMMARY_KEY_PREFIX + sequenceNumber;
}

export function getLastRunKey(workflowId: string): string {
  return `last-run:${workflowId}`;
}

/** The records that exist only while a run is unfinished. */
export const RESUME_RECORD_KINDS = [
  'snapshot',
  'checkpoint',
  'largeValues',
] as const;
export type ResumeRecordKind = (typeof RESUME_RECORD_KINDS)[number];

export function getRunKeys(
  runId: string,
): Record<'log' | 'payload' | ResumeRecordKind, string> {
  return {
    log: `run-log:${runId}`,
    payload: `run-payload:${runId}`,
    snapshot: `run-snapshot:${runId}`,
    checkpoint: `run-checkpoint:${runId}`,
    largeValues: `run-large-values:${runId}`,
  };
}

export const summarySchema: z.ZodType<RunSummary> = z.object({
  id: z.string(),
  workflowId: z.string(),
  workflowName: z.string(),
  triggerType: z.string(),
  origin: z.enum(RUN_ORIGINS),
  isTest: z.boolean(),
  status: z.enum(RUN_STATUSES),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  resumeAt: z.string().nullable(),
  executedStepCount: z.int(),
  error: z.string().nullable(),
  warning: z.string().nullable(),
});

const stepShapeSchema = z.object({
  nodeId: z.string(),
  label: z.string(),
  type: z.string(),
  status: z.enum(STEP_STATUSES),
  input: jsonObjectSchema,
  output: jsonObjectSchema,
  warnings: z.array(z.string()),
  ms: z.number(),
});

export const logSchema = z.object({
  sequenceNumber: z.int(),
  steps: z.array(
    z.custom<Step>(step => stepShapeSchema.safeParse(step).success),
  ),
});

/** Returns `step` as the log keeps it, with its values truncated and marked. */
export const getLoggedStep = memoizeByIdentity((step: Step): Step => {
  const input = truncateJson(step.input, MAX_LOGGED_VALUE_BYTES);
  const output = truncateJson(step.output, MAX_LOGGED_VALUE_BYTES);
  return input === step.input && output === step.output
    ? step
    : { ...step, input, output, isTruncated: true };
});
