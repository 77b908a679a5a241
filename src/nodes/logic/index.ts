import type { NodeDefinition } from '../definition';
import { delayNode } from './delay';
import { ifNode } from './if';
import { setVariableNode } from './setVariable';
import { switchNode } from './switch';
import { timeoutNode } from './timeout';

export const LOGIC_NODES: NodeDefinition[] = [
  ifNode,
  switchNode,
  delayNode,
  timeoutNode,
  setVariableNode,
];
