import { createGrants } from '../../../dev/fakes/phoneState';
import { startHttpServer } from '../../../dev/node/startHttpServer';
import {
  fillInput,
  openNode,
  performAction,
  pressBack,
  scrollToEnd,
  setPhoneState,
  tapRole,
  waitForText,
} from '../actions';
import type { Action, SceneFunction, Scenes } from '../scene';
import {
  MESSAGE,
  NODE_ROWS,
  openChain,
  openNodeCatalog,
} from './editorWorkflows';

function setAppListMode(mode: 'pending' | 'rejected'): Action {
  return ({ page }) =>
    page.evaluate(isPending => {
      window.cuewirePreview.platform.installedApps.listApps = () =>
        isPending
          ? new Promise(() => {})
          : Promise.reject(new Error('Package manager has died'));
    }, mode === 'pending');
}

/** Points the open request form at a loopback server that answers with JSON. */
const fillServerUrl: SceneFunction = async context => {
  const server = await startHttpServer((_request, response) => {
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ total: 1284.3, currency: 'USD' }));
  });
  context.page.once('close', () => server.close());
  await performAction(fillInput('URL', `${server.origin}/spend`), context);
};

function openNodeByPrefix(labelPrefix: string): Action {
  return ({ page, touch }) =>
    touch.tap(page.getByTestId(new RegExp(`^node-${labelPrefix}`)));
}

export const FORM_SCENES: Scenes = {
  forms: {
    dataset: 'sample',
    views: {
      canvas: [openNodeCatalog],
      find: ['Find a node'],
      findNoResults: [fillInput('Search nodes', 'zzzz')],
      ...Object.fromEntries(
        NODE_ROWS.map(([label]) => [label, [pressBack, openNode(label)]]),
      ),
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
      rangeError: [
        pressBack,
        openNode('Delay'),
        fillInput('Wait for', '0'),
        'Save',
      ],
      condition: [pressBack, 'Discard', openNode('Query'), 'Add condition'],
    },
  },
  formStates: {
    views: {
      canvas: [
        openChain(
          ['Hook', 'trigger.webhook'],
          ['Notify', 'device.notify', { title: 'Paid', text: MESSAGE }],
          [
            'Request',
            'http.request',
            { url: 'https://api.example/spend?key={{secrets.api_key}}' },
          ],
          [
            'Total',
            'data.set',
            { name: 'sum', mode: 'formula', expression: '2 * (3' },
          ],
          ['Row', 'store.insert'],
          ['App', 'device.launchApp', { package: 'com.example.removed' }],
        ),
      ],
      listenerOff: [openNode('Hook')],
      deletedStep: [pressBack, openNode('Notify')],
      formula: [pressBack, openNode('Total')],
      noTables: [pressBack, openNode('Row')],
      uninstalledApp: [pressBack, openNode('App')],
      missingSecret: [pressBack, openNode('Request')],
      enterSecret: ['Enter “api_key”'],
      secrets: [
        fillInput('Value', 'test-key'),
        'Save secret',
        'Insert a value into URL',
        scrollToEnd,
      ],
      insecureUrl: [
        pressBack,
        fillInput('URL', 'http://192.168.1.20/light'),
        tapRole('radio', 'OPTIONS'),
        'Save',
      ],
    },
  },
  tryIt: {
    dataset: 'sample',
    views: {
      json: [
        openNodeCatalog,
        openNode('JSON'),
        'Try it',
        waitForText('Result'),
      ],
      rows: [pressBack, openNode('Query'), 'Try it', waitForText('Result')],
      offline: [
        pressBack,
        setPhoneState({ isConnected: false }),
        openNode('Request'),
        'Try it',
        waitForText('No connection'),
      ],
      response: [
        setPhoneState({ isConnected: true }),
        fillServerUrl,
        tapRole('checkbox', 'Allow http'),
        'Try it',
        waitForText('Result'),
      ],
    },
  },
  longForms: {
    dataset: 'longContent',
    views: {
      apps: ['Log every', openNodeByPrefix('Any payment')],
      menu: ['Actions for'],
      chips: [
        pressBack,
        'Back',
        'Download the complete',
        ({ editor }) => editor.addNode('Notify'),
        'Connect after',
      ],
      tokens: [
        'Insert a value into Title',
        waitForText('Latest run, shortened'),
      ],
    },
  },
};
