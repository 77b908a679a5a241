import { createGrants } from '../../../dev/fakes/phoneState';
import { createNode, createWorkflow } from '../../../dev/testing/factories';
import type { JsonObject } from '../../../src/model/json';
import { getCenter } from '../../support/touch';
import {
  fillInput,
  openNode,
  pressBack,
  scrollToEnd,
  setAiMode,
  setPhoneState,
  waitForText,
} from '../actions';
import type { Action, Scenes } from '../scene';

const MESSAGE = '{{Alert.text}}';
const GRID_COLUMN_COUNT = 3;

/** One node per form; the labels name the views. */
const NODE_ROWS: [label: string, type: string, config?: JsonObject][] = [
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

const openNodeCatalog: Action = ({ editor }) => {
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

function longPressNode(label: string): Action {
  return async ({ editor, touch }) => {
    await editor.fitToScreen();
    await touch.longPress(editor.getCard(label));
  };
}

const tapFirstEdge: Action = async ({ editor, touch }) => {
  await editor.fitToScreen();
  const port = await getCenter(editor.getPort('Bank alert'));
  const card = await editor.getCard('Spending words').boundingBox();
  await touch.tap({ x: port.x, y: (port.y + card!.y) / 2 });
};

function setAppListMode(mode: 'pending' | 'rejected'): Action {
  return ({ page }) =>
    page.evaluate(isPending => {
      window.cuewirePreview.platform.installedApps.listApps = () =>
        isPending
          ? new Promise(() => {})
          : Promise.reject(new Error('Package manager has died'));
    }, mode === 'pending');
}

export const EDITOR_SCENES: Scenes = {
  blank: {
    views: {
      canvas: [({ editor }) => editor.createWorkflow()],
      triggers: ['Add a trigger'],
      palette: ['Manual', 'Add node'],
      noResults: [fillInput('Search nodes', 'teleport')],
      added: [fillInput('Search nodes', 'torch'), 'Flashlight'],
      leave: [pressBack],
    },
  },
  editor: {
    dataset: 'sample',
    views: {
      canvas: ['Log my spending'],
      nodeMenu: [longPressNode('Find amount')],
      connect: ['Connect to'],
      disconnect: [pressBack, longPressNode('Find amount'), 'Disconnect'],
      edgeMenu: [pressBack, tapFirstEdge],
      rename: [pressBack, 'Rename'],
      tested: [
        'Cancel',
        'Test run',
        'Start test',
        waitForText('Succeeded'),
        pressBack,
      ],
    },
  },
  forms: {
    dataset: 'sample',
    views: {
      canvas: [openNodeCatalog],
      find: ['Find a node'],
      ...Object.fromEntries(
        NODE_ROWS.map(([label]) => [label, [pressBack, openNode(label)]]),
      ),
    },
  },
  aiForm: {
    dataset: 'sample',
    views: {
      tokens: [
        openNodeCatalog,
        openNode('Category'),
        'Insert a value into Text',
      ],
      costWarning: [pressBack, 'Try it'],
      result: ['Continue', waitForText('Result')],
      loading: [setAiMode('noResponse'), 'Try it'],
      options: [pressBack, openNode('Category'), 'More options', scrollToEnd],
      offline: [
        setPhoneState({ isConnected: false }),
        'Try it',
        waitForText('No connection'),
      ],
      fields: [pressBack, openNode('Details'), 'Add amount'],
      fieldType: ['Type of field 1'],
      discard: [pressBack, pressBack],
    },
  },
  appList: {
    dataset: 'sample',
    views: {
      error: [
        setAppListMode('rejected'),
        'Log my spending',
        openNode('Bank alert'),
        'Choose apps',
      ],
      loading: [setAppListMode('pending'), 'Try again'],
    },
  },
  pickers: {
    dataset: 'sample',
    views: {
      apps: [openNodeCatalog, openNode('Alert'), 'Choose apps'],
      noResults: [fillInput('Search apps', 'zzzz')],
      permissionDenied: [
        pressBack,
        setPhoneState({ grants: createGrants(false) }),
        'Choose apps',
      ],
      app: [pressBack, pressBack, openNode('App'), 'Choose an app'],
      time: [pressBack, pressBack, openNode('Schedule'), 'Time:'],
      jsonPath: [
        pressBack,
        pressBack,
        openNode('JSON'),
        'Pick from the sample',
      ],
      requestOptions: [
        pressBack,
        pressBack,
        openNode('Request'),
        'More options',
        scrollToEnd,
      ],
      errors: [pressBack, openNode('If'), 'Save'],
      condition: [pressBack, openNode('Query'), 'Add condition'],
    },
  },
};
