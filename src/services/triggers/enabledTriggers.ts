import type { JsonObject } from '../../model/json';
import type { Workflow } from '../../model/workflow';
import { getConfig, isTriggerNode } from '../../nodes/registry';

export interface EnabledTrigger<Config> {
  workflowId: string;
  config: Config;
}

/** Lists the enabled workflows whose trigger has `triggerType`. `Config` is that type's config. */
export function listEnabledTriggers<Config extends JsonObject>(
  workflows: readonly Workflow[],
  triggerType: string,
): EnabledTrigger<Config>[] {
  return workflows.flatMap(({ id, enabled, nodes }) => {
    const trigger = enabled ? nodes.find(isTriggerNode) : undefined;
    return trigger?.type === triggerType
      ? [{ workflowId: id, config: getConfig(trigger) as Config }]
      : [];
  });
}
