import type { NodeDefinition } from '../definition';

export const DATA_NODES: NodeDefinition[] = [];
