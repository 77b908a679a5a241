import type { NodeDefinition } from '../definition';

export const AI_NODES: NodeDefinition[] = [];
