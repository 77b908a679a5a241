import { createNode, createWorkflow } from '../../../dev/testing/factories';
import type { JsonObject } from '../../../src/model/json';
import type { Action } from '../scene';

type NodeRow = [label: string, type: string, config?: JsonObject];

export const MESSAGE = '{{Alert.text}}';
const GRID_COLUMN_COUNT = 3;

/** One node per form; the labels name the views. */
export const NODE_ROWS: NodeRow[] = [
  ['Alert', 'trigger.notification', { packages: ['com.example.northbank'] }],
  ['Amount', 'data.extractNumber', { source: MESSAGE }],
  [
    'Category',
    'ai.prompt',
    {
      mode: 'classify',
      provider: 'gemini',
      prompt: `A card payment: ${MESSAGE}`,
      labels: ['Food', 'Travel', 'Bills'],
    },
  ],
  [
    'Details',
    'ai.prompt',
    { mode: 'extract', provider: 'openai', prompt: MESSAGE },
  ],
  [
    'Request',
    'http.request',
    { method: 'POST', url: 'https://api.example/spend' },
  ],
  ['JSON', 'json.parse', { source: '{"total": 7, "items": [{"price": 3}]}' }],
  ['Variable', 'data.set'],
  [
    'Insert',
    'store.insert',
    { table: 'expenses', values: { amount: '{{Amount.value}}' } },
  ],
  ['Query', 'store.query', { table: 'expenses' }],
  ['Delay', 'logic.delay'],
  ['Timeout', 'logic.timeout'],
  ['Notify', 'device.notify'],
  ['Reply', 'device.replyToNotification'],
  ['Wifi', 'device.wifi'],
  ['Bluetooth', 'device.bluetooth'],
  ['Flashlight', 'device.flashlight'],
  ['App', 'device.launchApp'],
  ['If', 'logic.if'],
  ['Switch', 'logic.switch'],
  ['Schedule', 'trigger.schedule'],
  ['Webhook', 'trigger.webhook'],
  ['Manual', 'trigger.manual'],
];

export const openNodeCatalog: Action = ({ editor }) => {
  const nodes = NODE_ROWS.map(([label, type, config], index) => ({
    ...createNode(type, label, config),
    x: 220 * (1 + (index % GRID_COLUMN_COUNT)),
    y: 140 * Math.floor(index / GRID_COLUMN_COUNT),
  }));
  const workflow = createWorkflow(nodes, { name: 'Card payments' });
  const chainLength = NODE_ROWS.findIndex(([label]) => label === 'If');
  return editor.openWorkflow({
    ...workflow,
    edges: workflow.edges.slice(0, chainLength),
  });
};

/** Opens a workflow that connects `rows` in order. */
export function openChain(...rows: NodeRow[]): Action {
  const nodes = rows.map(([label, type, config]) =>
    createNode(type, label, config),
  );
  return ({ editor }) =>
    editor.openWorkflow(createWorkflow(nodes, { name: 'Card payments' }));
}
