import type { NodeDefinition } from '../definition';
import { promptNode } from './prompt';

export const AI_NODES: NodeDefinition[] = [promptNode];
