import type { NodeDefinition } from '../definition';

export const WEB_NODES: NodeDefinition[] = [];
