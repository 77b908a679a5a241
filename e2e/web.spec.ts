import type { Page } from '@playwright/test';
import { exec } from 'node:child_process';
import type { RequestListener } from 'node:http';
import { promisify } from 'node:util';
import { createGrants } from '../dev/fakes/phoneState';
import { findFreePort } from '../dev/node/findFreePort';
import {
  startHttpServer,
  type LoopbackServer,
} from '../dev/node/startHttpServer';
import type { EditorDriver } from './support/editor';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  fillField,
  fillKeyValueRow,
  getField,
  getForm,
  getTryResult,
  openMoreOptions,
  saveForm,
  setNodeName,
  tapFormButton,
} from './support/forms';
import { expectStepStatus, getStep, waitForRunStatus } from './support/runs';

const INSECURE_LABEL = 'Allow http:// without encryption';
let server: LoopbackServer | undefined;

test.afterEach(() => server?.close());

/** Builds a manual trigger and a request to a new server, and leaves the request's form open. */
async function addRequest(
  page: Page,
  editor: EditorDriver,
  handleRequest: RequestListener,
) {
  server = await startHttpServer(handleRequest);
  await editor.createWorkflow();
  await editor.addNode('Manual');
  await editor.addNodeAfter('Manual', 'HTTP request');
  await fillField(page, 'URL', server.origin);
  await getForm(page).getByRole('checkbox', { name: INSECURE_LABEL }).tap();
}

test(
  'takes the true branch after a GET whose status equals 200',
  { tag: '@acceptance' },
  async ({ page, editor, app }) => {
    await addRequest(page, editor, (_request, response) =>
      response.end('Hello'),
    );
    await saveForm(page);
    await editor.addNodeAfter('Request', 'If');
    await fillField(page, 'Value to check', '{{Request.status}}');
    await fillField(page, 'Compare with', '200');
    await saveForm(page);
    for (const [port, action] of [
      ['true', 'on'],
      ['false', 'off'],
    ] as const) {
      await editor.addNodeAfter('If', 'Flashlight', port);
      await editor.openNode('Flashlight');
      await chooseOption(page, 'Action', `Turn ${action}`);
      await setNodeName(page, `Light ${action}`);
      await saveForm(page);
    }
    await editor.startTestRun();

    await waitForRunStatus(page, 'Succeeded');
    await expect(getStep(page, 'Request')).toContainText('200 OK');
    await expectStepStatus(page, 'Light on', 'OK');
    await expectStepStatus(page, 'Light off', 'Skipped');
    expect((await app.getPhoneState()).flashlight).toBe('on');
  },
);

test(
  'fails the run with "Timed out" when the endpoint is slower than the time limit',
  { tag: '@acceptance' },
  async ({ page, editor }) => {
    await addRequest(page, editor, () => undefined);
    await openMoreOptions(page);
    await fillField(page, 'Time limit', '1');
    await saveForm(page);
    await editor.startTestRun();

    await waitForRunStatus(page, 'Failed');
    await expectStepStatus(page, 'Request', 'Error');
    await expect(getStep(page, 'Request')).toContainText('Timed out');
  },
);

async function tryRequestWithKey(page: Page, editor: EditorDriver) {
  await addRequest(page, editor, ({ headers }, response) =>
    response.end(
      JSON.stringify({
        total: 7,
        isKnown: headers['x-api-key'] === 'hunter2',
        key: 'hunter2',
      }),
    ),
  );
  await tapFormButton(page, 'Add header');
  await fillKeyValueRow(page, 'Headers', 1, {
    name: 'X-Api-Key',
    value: 'hunter2',
  });
  await tapFormButton(page, 'Try it');
  await expect(getTryResult(page)).toContainText('200 OK');
}

test('moves a typed key into a secret', async ({ page, editor }) => {
  await tryRequestWithKey(page, editor);
  await expect(getField(page, 'Headers, value 1')).toHaveValue(
    '{{secrets.api_key}}',
  );
});

test('picks a path from the response of a tried request', async ({
  page,
  editor,
}) => {
  await tryRequestWithKey(page, editor);
  await saveForm(page);
  await editor.addNodeAfter('Request', 'Parse JSON');
  await tapFormButton(page, 'Pick from the sample');
  await expect(getForm(page)).toContainText('isKnown: true');
  await expect(getForm(page)).toContainText('[redacted]');
  await tapFormButton(page, 'Use total');
  await expect(
    page.getByRole('textbox', { name: 'Value to pick' }),
  ).toHaveValue('total');
});

test("starts a workflow with the curl command from the trigger's form", async ({
  page,
  editor,
  app,
}) => {
  await page.evaluate(
    port => window.cuewirePreview.services.webhooks.setPort(port),
    await findFreePort(),
  );
  await app.setPhoneState({ grants: createGrants(true) });
  await editor.createWorkflow();
  await editor.addNode('Webhook');
  await fillField(page, 'Path', 'doorbell');
  // The sheet resizes for the URL, and again for the listener. A tap during a resize can miss.
  const form = getForm(page);
  const saveButton = form.getByRole('button', { name: 'Save', exact: true });
  await expect(form.getByText('/doorbell').first()).toBeVisible();
  await expect(saveButton).toBeInViewport({ ratio: 1 });
  await tapFormButton(page, 'Turn on');
  await expect(form.getByRole('button', { name: 'Turn on' })).toBeHidden();
  await expect(saveButton).toBeInViewport({ ratio: 1 });
  await tapFormButton(page, 'Copy curl command');
  await saveForm(page);
  await editor.addNodeAfter('Webhook', 'Flashlight');
  await editor.save();
  await editor.goBack();
  await page.getByTestId('workflow-card').getByRole('switch').tap();
  await page.getByRole('button', { name: 'Switch on anyway' }).tap();
  await expect(
    page.getByTestId('workflow-card').getByRole('switch'),
  ).toBeChecked();

  const { clipboardText } = await app.getPhoneState();
  const { stdout } = await promisify(exec)(
    `${clipboardText} --silent --show-error --noproxy '*'`,
  );
  expect(JSON.parse(stdout)).toEqual({ runId: expect.any(String) });
  await expect
    .poll(() => app.getPhoneState())
    .toMatchObject({ flashlight: 'on' });
});
