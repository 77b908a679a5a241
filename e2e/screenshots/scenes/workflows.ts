import { createGrants } from '../../../dev/fakes/phoneState';
import { createNode, createWorkflow } from '../../../dev/testing/factories';
import { saveWorkflow } from '../../support/actions';
import {
  fillInput,
  openTab,
  pressBack,
  restartWithReadMode,
  scrollToEnd,
  setPhoneState,
  tapRole,
  waitForText,
} from '../actions';
import type { Action, Scenes } from '../scene';

const saveUntestedWorkflows: Action = async ({ page }) => {
  const trigger = createNode('trigger.schedule', 'Schedule');
  const light = createNode('device.flashlight', 'Light');
  await saveWorkflow(page, createWorkflow([trigger, light], { name: 'Wake' }));
  await saveWorkflow(page, createWorkflow([], { name: 'Draft' }));
};

const saveWebhookWorkflow: Action = ({ page }) => {
  const trigger = createNode('trigger.webhook', 'Webhook', { path: '/bell' });
  const ask = createNode('ai.prompt', 'Ask', { prompt: '{{Webhook.body}}' });
  return saveWorkflow(
    page,
    createWorkflow([trigger, ask], { name: 'Doorbell' }),
  );
};

const fillDisk: Action = ({ page }) =>
  page.evaluate(() =>
    window.cuewirePreview.platform.keyValueStore.setDiskFull(true),
  );

const reportCorruptRecord: Action = ({ page }) =>
  page.evaluate(() =>
    window.cuewirePreview.services.storageHealth.setState({
      corruptKeys: ['workflow'],
    }),
  );

/** Makes the list throw while it renders, and mutes React's report of that error. */
const throwRenderError: Action = ({ page }) =>
  page.evaluate(() => {
    console.error = () => {};
    window.cuewirePreview.services.storageHealth.setState({
      corruptKeys: undefined,
    });
  });

export const WORKFLOW_SCENES: Scenes = {
  install: {
    views: {
      workflows: [],
      create: ['Create'],
      runs: [pressBack, openTab('Runs')],
      data: [openTab('Data')],
      settings: [openTab('Settings')],
    },
  },
  startup: {
    views: {
      crash: [throwRenderError],
      loading: [restartWithReadMode('pending')],
      error: [restartWithReadMode('rejected')],
    },
  },
  templates: {
    views: {
      gallery: ['Create', 'From a template'],
      detail: ['Sort my messages'],
      steps: [scrollToEnd],
      webhook: [pressBack, 'Webhook to notification'],
      webhookSteps: [scrollToEnd],
      guidedForm: [
        pressBack,
        'Log my spending',
        'Use this template',
        waitForText('Choose apps'),
      ],
      guide: [pressBack],
    },
  },
  workflows: {
    dataset: 'sample',
    views: {
      list: [],
      end: [scrollToEnd],
      search: ['Search', fillInput('Search workflows', 'door')],
      noResults: [fillInput('Search workflows', 'garage')],
      menu: ['Close search', 'More actions: Log my spending'],
      rename: ['Rename'],
      renameError: [fillInput('Name', ''), 'Rename'],
      delete: ['Cancel', 'More actions: Log my spending', 'Delete'],
      export: ['Cancel', 'More actions: Log my spending', 'Export'],
      permissionDenied: [
        pressBack,
        setPhoneState({ grants: createGrants(false) }),
      ],
      permission: ['Permission needed'],
      toast: [pressBack, 'More actions: Log my spending', 'Duplicate'],
    },
  },
  refusals: {
    views: {
      list: [saveUntestedWorkflows],
      enable: [tapRole('switch', 'Draft')],
      run: ['Close', 'Run now: Draft'],
      untested: ['Close', tapRole('switch', 'Wake')],
      permission: ['Switch on anyway'],
      corrupt: ['Not now', 'Not now', reportCorruptRecord],
      diskFull: [fillDisk, tapRole('switch', 'Wake')],
    },
  },
  missingSetup: {
    views: {
      listenerPrompt: [
        setPhoneState({ grants: createGrants(true) }),
        saveWebhookWorkflow,
        tapRole('switch', 'Doorbell'),
        'Switch on anyway',
        'Continue',
        waitForText('Listen for webhooks?'),
      ],
      keyNeeded: ['Turn on', waitForText('Key needed')],
      longToast: [
        'More actions',
        'Rename',
        fillInput('Name', 'W'.repeat(60)),
        'Rename',
        'More actions',
        'Duplicate',
      ],
    },
  },
  longWorkflows: {
    dataset: 'longContent',
    views: {
      list: [],
      menu: ['More actions: Log every'],
      delete: ['Delete'],
      editor: ['Cancel', 'Log every'],
      form: [
        ({ touch, page }) =>
          touch.tap(page.getByTestId(/^node-Add the payment/)),
      ],
    },
  },
};
