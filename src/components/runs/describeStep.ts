import type { Step, StepStatus } from '../../model/run';
import { findDefinition } from '../../nodes/registry';

export type StepDisplayStatus = StepStatus | 'waiting' | 'cancelled';

export function hasStepStarted({ status }: Step): boolean {
  return status !== 'pending' && status !== 'skipped';
}

/** Refines the stored status: a running delay is `waiting`, and a step aborted by Cancel is no `error`. */
export function getDisplayStatus({
  status,
  type,
  errorCode,
}: Step): StepDisplayStatus {
  if (status === 'running' && findDefinition(type)?.canSuspend) {
    return 'waiting';
  }
  return errorCode === 'engine.cancelled' ? 'cancelled' : status;
}

export function getStepSummary(step: Step): string {
  if (step.status !== 'ok') {
    return '';
  }
  try {
    return findDefinition(step.type)?.getStepSummary(step) ?? '';
  } catch {
    // A truncated or older log can lack the values that the summary reads; the tree still shows the rest.
    return '';
  }
}
