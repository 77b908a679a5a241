import type { NodeDefinition } from '../definition';
import { manualTriggerNode } from './manual';
import { notificationTriggerNode } from './notification';
import { scheduleTriggerNode } from './schedule';

export const TRIGGER_NODES: NodeDefinition[] = [
  manualTriggerNode,
  notificationTriggerNode,
  scheduleTriggerNode,
];
