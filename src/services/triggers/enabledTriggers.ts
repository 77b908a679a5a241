import type { z } from 'zod';
import type { Workflow } from '../../model/workflow';
import { getConfig, isTriggerNode } from '../../nodes/registry';

export interface EnabledTrigger<Config> {
  workflowId: string;
  config: Config;
}

/** Lists the enabled workflows whose trigger has `triggerType`. */
export function listEnabledTriggers<Config>(
  workflows: readonly Workflow[],
  triggerType: string,
  configSchema: z.ZodType<Config>,
): EnabledTrigger<Config>[] {
  return workflows.flatMap(({ id, enabled, nodes }) => {
    const trigger = enabled ? nodes.find(isTriggerNode) : undefined;
    return trigger?.type === triggerType
      ? [{ workflowId: id, config: configSchema.parse(getConfig(trigger)) }]
      : [];
  });
}
