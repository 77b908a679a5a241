import type { NodeDefinition } from '../definition';
import { httpRequestNode } from './httpRequest';
import { parseJsonNode } from './parseJson';

export const WEB_NODES: NodeDefinition[] = [httpRequestNode, parseJsonNode];
