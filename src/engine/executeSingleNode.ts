import type { JsonObject } from '../model/json';
import type { Step } from '../model/run';
import { normalizeText } from '../model/text';
import type { WorkflowNode } from '../model/workflow';
import type { NodeServices } from '../nodes/execution';
import { executeWorkflow } from './executeWorkflow';
import { planNode } from './executionPlan';
import { RunProgress } from './runProgress';

export interface SingleNodeRequest {
  workflowId: string;
  node: WorkflowNode;
  /** What the node's tokens resolve from, by node label or variable name. */
  values: JsonObject;
  signal: AbortSignal;
}

/** Executes one node as a test, without storing a run. A failure is in the step. */
export async function executeSingleNode(
  { workflowId, node, values, signal }: SingleNodeRequest,
  services: NodeServices,
): Promise<Step> {
  const progress = new RunProgress([planNode(node)]);
  for (const [name, value] of Object.entries(values)) {
    progress.values.set(normalizeText(name), value);
  }
  await executeWorkflow(progress, {
    services,
    run: {
      id: node.id,
      workflowId,
      origin: 'test',
      startedAt: new Date(services.platform.clock.now()).toISOString(),
      triggerPayload: {},
    },
    signal,
    shouldSkipDelays: true,
    onProgress: () => undefined,
    saveCheckpoint: () => Promise.resolve(),
  });
  // The list has one step per node, started or not.
  return progress.listSteps('skipped')[0] as Step;
}
