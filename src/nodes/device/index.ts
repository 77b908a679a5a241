import type { NodeDefinition } from '../definition';

export const DEVICE_NODES: NodeDefinition[] = [];
