import type { JsonObject } from '../../../model/json';
import type { Workflow } from '../../../model/workflow';
import type { SummaryContext } from '../../../nodes/definition';
import type { AppServices } from '../../../services/appServices';
import { createSamplePayload, getTrigger } from '../workflowTrigger';

export interface SamplePayloads {
  initialPayload: JsonObject;
  /** The payload of the latest run that was not a test, if it had the same trigger type. */
  latestPayload: JsonObject | null;
}

export async function loadPayloads(
  { workflows, runs }: AppServices,
  workflow: Workflow,
  context: SummaryContext,
): Promise<SamplePayloads> {
  const { node, trigger } = getTrigger(workflow);
  const defaultPayload = createSamplePayload(workflow, context);
  if (trigger.payloadEditor === 'none') {
    return { initialPayload: defaultPayload, latestPayload: null };
  }
  const [{ samplePayload }, latestRun] = await Promise.all([
    workflows.getLocalState(workflow.id),
    runs.findLatestRun({ workflowId: workflow.id, isTest: false }),
  ]);
  // A payload that shares no property with the default was remembered for another trigger type.
  const rememberedPayload =
    samplePayload &&
    Object.keys(defaultPayload).some(name => name in samplePayload)
      ? samplePayload
      : null;
  return {
    initialPayload:
      trigger.payloadEditor === 'form'
        ? { ...defaultPayload, ...rememberedPayload }
        : (rememberedPayload ?? defaultPayload),
    latestPayload:
      latestRun?.triggerType === node.type ? latestRun.triggerPayload : null,
  };
}
