import type { NodeDefinition } from '../definition';
import { bluetoothNode } from './bluetooth';
import { flashlightNode } from './flashlight';
import { launchAppNode } from './launchApp';
import { notifyNode } from './notify';
import { replyNode } from './reply';
import { wifiNode } from './wifi';

export const DEVICE_NODES: NodeDefinition[] = [
  notifyNode,
  replyNode,
  flashlightNode,
  launchAppNode,
  wifiNode,
  bluetoothNode,
];
