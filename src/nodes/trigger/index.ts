import type { NodeDefinition } from '../definition';
import { manualTriggerNode } from './manual';
import { notificationTriggerNode } from './notification';
import { scheduleTriggerNode } from './schedule';
import { webhookTriggerNode } from './webhook';

export const TRIGGER_NODES: NodeDefinition[] = [
  manualTriggerNode,
  notificationTriggerNode,
  webhookTriggerNode,
  scheduleTriggerNode,
];
