import { createGrants } from '../../../dev/fakes/phoneState';
import { startHttpServer } from '../../../dev/node/startHttpServer';
import { createNode, createWorkflow } from '../../../dev/testing/factories';
import { getTemplateWorkflow } from '../../../src/services/templates/templates';
import { formatExportFile } from '../../../src/workflow/exportFile';
import {
  fillInput,
  importFile,
  openTab,
  pressBack,
  scrollBy,
  scrollToEnd,
  setAiMode,
  setPhoneState,
  waitForText,
} from '../actions';
import { SCENE_TIME_MS } from '../datasets';
import type { Action, Scenes } from '../scene';

const openSettings = openTab('Settings');

const LONG_NAME =
  'Forward every delivery update to the shared household server';
const LONG_HOST = 'notifications.eu-central.household-automation.example';
const EXPORT_FILE = formatExportFile(
  [getTemplateWorkflow('sortMessages')],
  SCENE_TIME_MS,
);
const LONG_EXPORT_FILE = formatExportFile(
  [
    createWorkflow(
      [
        createNode('trigger.notification', 'Update', {
          packages: ['com.example.mail', 'com.example.absent'],
        }),
        createNode('http.request', 'Send', {
          url: `https://${LONG_HOST}/updates`,
          headers: {
            Authorization: '{{secrets.household_server_access_token}}',
          },
        }),
      ],
      { name: LONG_NAME },
    ),
  ],
  SCENE_TIME_MS,
);

const listenOnOccupiedPort: Action = async ({ page }) => {
  const server = await startHttpServer((_request, response) => response.end());
  page.once('close', () => server.close());
  await page.evaluate(
    port => window.cuewirePreview.services.webhooks.setPort(port),
    Number(new URL(server.origin).port),
  );
};

const makeKeysUnreadable: Action = ({ page }) =>
  page.evaluate(async () => {
    const { platform, services } = window.cuewirePreview;
    platform.secretStore.makeUndecryptable();
    await services.ai.load();
  });

export const SETTINGS_SCENES: Scenes = {
  settings: {
    dataset: 'sample',
    views: {
      top: [openSettings],
      dailyLimit: ['Daily call limit'],
      middle: ['Cancel', scrollBy(0.9)],
      end: [scrollToEnd],
      runsKept: ['Runs kept'],
      export: [pressBack, 'Export workflows'],
      import: [pressBack, importFile(EXPORT_FILE)],
      importError: [pressBack, importFile('{"workflows": 3}')],
      clear: [pressBack, 'Clear all data'],
      about: [pressBack, 'About Cuewire'],
      aboutEnd: [scrollToEnd],
      licenses: ['Open source licenses'],
      license: ['@dagrejs'],
      licenseEnd: [scrollToEnd],
    },
  },
  permissions: {
    views: {
      list: [openSettings, scrollBy(1.1)],
      notificationAccess: ['Notification access'],
      notes: [scrollToEnd],
      battery: [pressBack, 'Unrestricted battery'],
      granted: [setPhoneState({ grants: createGrants(true) })],
    },
  },
  unreadableKey: {
    dataset: 'sample',
    views: {
      settings: [makeKeysUnreadable, openSettings],
      provider: ['Gemini'],
    },
  },
  provider: {
    dataset: 'sample',
    views: {
      noKey: [openSettings, 'OpenAI'],
      refused: [
        setAiMode('401'),
        fillInput('API key', 'sample-key'),
        'Test key',
      ],
      verified: [setAiMode('ok'), 'Test key', waitForText('Your key works')],
      end: [scrollToEnd],
      removeKey: ['Remove key'],
      models: ['Cancel', 'Model'],
      modelSearch: [fillInput('Search, or type a model name', 'no such model')],
      modelsOffline: [
        pressBack,
        pressBack,
        setPhoneState({ isConnected: false }),
        'Gemini',
        'Model',
      ],
      offline: [pressBack, 'Test key'],
      testing: [
        setPhoneState({ isConnected: true }),
        setAiMode('noResponse'),
        'Test key',
      ],
      modelsLoading: ['Model'],
    },
  },
  webhooks: {
    dataset: 'sample',
    views: {
      listening: [openSettings, 'Address'],
      end: [scrollToEnd],
      newToken: ['Make a new token'],
      port: ['Cancel', 'Port'],
      portInUse: ['Cancel', listenOnOccupiedPort, scrollBy(-100)],
    },
  },
  listener: {
    views: {
      offline: [setPhoneState({ isConnected: false }), openSettings, 'Address'],
      noWorkflows: [scrollToEnd],
    },
  },
  longImport: {
    views: {
      review: [openSettings, importFile(LONG_EXPORT_FILE)],
      done: ['Import'],
      missingSecret: [openSettings, 'Secrets'],
    },
  },
  secrets: {
    views: {
      empty: [openSettings, 'Secrets'],
      errors: ['New secret', 'Save secret'],
      list: [
        fillInput('Name', 'weather_key'),
        fillInput('Value', 'sample-value'),
        fillInput('Send only to', 'weather.example'),
        'Save secret',
      ],
      menu: ['weather_key'],
      delete: ['Delete'],
    },
  },
};
