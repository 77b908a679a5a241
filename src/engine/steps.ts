import { t } from '../i18n';
import type { AppError } from '../model/appError';
import type { JsonObject } from '../model/json';
import { memoizeByIdentity } from '../model/memoize';
import type { Step, StepStatus } from '../model/run';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { PlannedNode } from './executionPlan';

const EMPTY_OBJECT: JsonObject = Object.freeze({});
const NO_WARNINGS: readonly string[] = Object.freeze([]);

export function createStep(
  { node, variantId }: PlannedNode,
  status: StepStatus,
): Step {
  return {
    nodeId: node.id,
    label: node.label,
    type: node.type,
    variantId,
    status,
    input: EMPTY_OBJECT,
    output: EMPTY_OBJECT,
    error: null,
    errorCode: null,
    warnings: NO_WARNINGS,
    ms: 0,
    takenPort: null,
  };
}

/** A pending step never changes, so the runs of a workflow share it. */
export const getPendingStep = memoizeByIdentity((node: PlannedNode) =>
  createStep(node, 'pending'),
);

export function markStepFailed(step: Step, error: AppError): void {
  step.status = 'error';
  step.error = getErrorMessage(error);
  step.errorCode = error.code;
  step.output = { error: step.error, errorCode: error.code };
  if (error.recoveryAction) {
    step.recoveryAction = error.recoveryAction;
  }
}

/** Prefixes `message` with the step's label: "Weather: No connection". */
export function formatStepMessage({ label }: Step, message: string): string {
  return t('engine.labelledMessage', { label, message });
}
