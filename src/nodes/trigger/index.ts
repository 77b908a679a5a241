import type { NodeDefinition } from '../definition';
import { manualTriggerNode } from './manual';

export const TRIGGER_NODES: NodeDefinition[] = [manualTriggerNode];
