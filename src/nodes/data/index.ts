import type { NodeDefinition } from '../definition';
import { extractNumberNode } from './extractNumber';
import { insertRowNode } from './insertRow';
import { queryTableNode } from './queryTable';

export const DATA_NODES: NodeDefinition[] = [
  extractNumberNode,
  insertRowNode,
  queryTableNode,
];
