import type { RecoveryAction } from './appError';
import type { JsonObject } from './json';
import type { Port } from './workflow';

export const RUN_STATUSES = [
  'queued',
  'running',
  'succeeded',
  'failed',
  'cancelled',
  'timed_out',
] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];
export const STEP_STATUSES = [
  'pending',
  'running',
  'ok',
  'error',
  'skipped',
] as const;
export type StepStatus = (typeof STEP_STATUSES)[number];

/** What started a run: a live trigger, Run now, Test run, or Run again. */
export const RUN_ORIGINS = ['trigger', 'manual', 'test', 'replay'] as const;
export type RunOrigin = (typeof RUN_ORIGINS)[number];

export interface ModelUsage {
  model: string;
  inputTokenCount: number;
  outputTokenCount: number;
}

export function getTokenCount(usage: ModelUsage): number {
  return usage.inputTokenCount + usage.outputTokenCount;
}

export interface Step {
  nodeId: string;
  label: string;
  type: string;
  /** The palette entry of the node, such as its AI mode. */
  variantId: string;
  status: StepStatus;
  input: JsonObject;
  output: JsonObject;
  /** The user-facing message. */
  error: string | null;
  errorCode: string | null;
  warnings: readonly string[];
  ms: number;
  /** The output port whose edges were taken. */
  takenPort: Port | null;
  recoveryAction?: RecoveryAction;
  usage?: ModelUsage;
  /** True when the log holds only part of `input` or `output`. */
  isTruncated?: boolean;
}

/** What a list shows of a run; stored apart from the steps. */
export interface RunSummary {
  id: string;
  workflowId: string;
  workflowName: string;
  triggerType: string;
  origin: RunOrigin;
  isTest: boolean;
  status: RunStatus;
  startedAt: string;
  endedAt: string | null;
  /** Set while a `running` run waits for a delay. */
  resumeAt: string | null;
  executedStepCount: number;
  /** The user-facing reason why the run failed or timed out. */
  error: string | null;
  /** The first warning of any step, prefixed with the step's label. */
  warning: string | null;
}

export interface Run extends RunSummary {
  triggerPayload: JsonObject;
  steps: Step[];
}

export function isRunFinished({ status }: Pick<RunSummary, 'status'>): boolean {
  return status !== 'queued' && status !== 'running';
}

export function getRunSummary(run: Run): RunSummary {
  const { triggerPayload, steps, ...summary } = run;
  return summary;
}
