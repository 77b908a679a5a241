import type { Page } from '@playwright/test';
import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { findFreePort } from '../dev/node/findFreePort';
import {
  startHttpServer,
  type LoopbackServer,
} from '../dev/node/startHttpServer';
import { openTab, tapButton } from './support/actions';
import { PHONE_SIZES } from './support/browser';
import { expect, test } from './support/fixtures';
import {
  addListItems,
  chooseOption,
  fillField,
  getField,
  getForm,
  getTryResult,
  insertToken,
  saveForm,
  tapFormButton,
} from './support/forms';
import type { PreviewApp } from './support/previewApp';
import {
  expectStepStatus,
  getRunRows,
  submitSamplePayload,
  waitForRunStatus,
} from './support/runs';

// Each test builds a workflow from a fresh install, with no permission or key.
test.use({ viewport: PHONE_SIZES.small });
test.slow();

let server: LoopbackServer | undefined;

test.afterEach(() => server?.close());

function getLastNotification(app: PreviewApp) {
  return app
    .getPhoneState()
    .then(({ postedNotifications }) => postedNotifications.at(-1));
}

async function allowNotifications(page: Page) {
  await page
    .getByRole('alertdialog', { name: 'Allow notifications' })
    .getByRole('button', { name: 'Allow' })
    .tap();
}

test('logs an expense with an AI category, starting without a key', async ({
  page,
  app,
  editor,
}) => {
  await editor.createWorkflowWithTrigger('Notification');
  await tapFormButton(page, 'Choose apps');
  await tapFormButton(page, 'Open settings');
  await page.getByRole('checkbox', { name: /Northbank/ }).tap();
  await tapFormButton(page, 'Done');
  await expect(getForm(page)).toHaveAccessibleName('Notification');
  await saveForm(page);
  await editor.addNodeAfter('Notification', 'Extract number');

  await editor.addNodeAfter('Amount', 'Classify');
  await tapFormButton(page, 'Add Gemini key');
  await page.getByRole('textbox', { name: 'API key' }).fill('test-key');
  await tapButton(page, 'Test key');
  await expect(page.getByText(/^Your key works/)).toBeVisible();
  await tapButton(page, 'Back');
  await addListItems(page, 'Labels', ['Food', 'Travel']);
  await tapFormButton(page, 'Try it');
  await tapButton(page, 'Continue');
  await expect(getTryResult(page)).toContainText('Food');
  await saveForm(page);

  await editor.addNodeAfter('Category', 'Save row');
  await fillField(page, 'Table', 'expenses');
  await tapFormButton(page, 'Add amount');
  await tapFormButton(page, 'Add category');
  await saveForm(page);

  await editor.startTestRun();
  await submitSamplePayload(page);
  await waitForRunStatus(page, 'Succeeded');
  await tapButton(page, 'Back');
  await editor.save();
  await tapButton(page, 'Switch on');
  await allowNotifications(page);
  await editor.goBack();

  await app.receiveNotification({
    packageName: 'com.example.northbank',
    text: 'Spent 18.20 at City Travel',
  });
  await openTab(page, 'Data');
  await tapButton(page, /^expenses 2 rows/);
  await expect(page.getByTestId('table-row').first()).toContainText(
    /18\.2.*Travel|Travel.*18\.2/,
  );
});

test('takes the error branch of an API call only while the server fails', async ({
  page,
  app,
  editor,
}) => {
  let responseStatus = 200;
  server = await startHttpServer((_request, response) =>
    response
      .writeHead(responseStatus, { 'Content-Type': 'application/json' })
      .end('{"temperature":4.5}'),
  );
  await editor.createWorkflow();
  await editor.addNode('Manual');
  await editor.addNodeAfter('Manual', 'HTTP request');
  await fillField(page, 'URL', server.origin);
  await getForm(page)
    .getByRole('checkbox', { name: /^Allow http/ })
    .tap();
  await tapFormButton(page, 'Try it');
  await expect(getTryResult(page)).toContainText('temperature: 4.5');
  await saveForm(page);

  await editor.addNodeAfter('Request', 'Notify', 'error');
  await tapButton(page, 'Yes');
  await fillField(page, 'Title', 'No forecast');
  await saveForm(page);
  await editor.addNodeAfter('Request', 'Notify');
  await insertToken(page, 'Title', 'Request', 'body.temperature');
  await saveForm(page);

  await editor.startTestRun();
  await allowNotifications(page);
  await waitForRunStatus(page, 'Succeeded');
  await expectStepStatus(page, 'Notify', 'Skipped');
  expect(await getLastNotification(app)).toMatchObject({ title: '4.5' });

  responseStatus = 503;
  await tapButton(page, 'Back');
  await editor.startTestRun();
  await expectStepStatus(page, 'Request', 'Error');
  await waitForRunStatus(page, 'Succeeded');
  expect(await getLastNotification(app)).toMatchObject({
    title: 'No forecast',
    text: expect.stringContaining('503'),
  });
});

test('times out the delayed branch of a webhook that curl starts', async ({
  page,
  app,
  editor,
}) => {
  // Tests run in parallel, so the default port may be in use.
  await page.evaluate(
    port => window.cuewirePreview.services.webhooks.setPort(port),
    await findFreePort(),
  );
  await editor.createWorkflow();
  await editor.addNode('Webhook');
  await tapFormButton(page, 'Turn on');
  await tapFormButton(page, 'Copy curl command');
  await saveForm(page);
  await editor.addNodeAfter('Webhook', 'Timeout');
  await fillField(page, 'Time limit', '1');
  await saveForm(page);
  await editor.addNodeAfter('Timeout', 'Delay');
  await chooseOption(page, 'Unit', 'minutes');
  await saveForm(page);
  await editor.addNodeAfter('Delay', 'Flashlight');
  await editor.addNodeAfter('Timeout', 'Notify', 'timeout');
  await fillField(page, 'Title', 'Too slow');
  await saveForm(page);
  await editor.save();
  await tapButton(page, 'Switch on');
  await tapButton(page, 'Switch on anyway');
  await allowNotifications(page);
  await editor.goBack();

  const { clipboardText } = await app.getPhoneState();
  await promisify(exec)(`${clipboardText} --fail --silent --noproxy '*'`);
  await expect
    .poll(() => getLastNotification(app))
    .toMatchObject({ title: 'Too slow' });
  await openTab(page, 'Runs');
  await getRunRows(page).first().tap();
  await waitForRunStatus(page, 'Succeeded');
  await expectStepStatus(page, 'Flashlight', 'Skipped');
});

test('builds a branching workflow by roles and labels, with no gesture but a tap', async ({
  page,
  app,
  editor,
}) => {
  await editor.createWorkflowWithTrigger('Manual');

  await editor.addNode('Set variable');
  await tapButton(page, 'Connect after Manual');
  await fillField(page, 'Variable name', 'total');
  await fillField(page, 'Value', '120');
  await saveForm(page);

  await editor.addNode('If');
  await tapButton(page, 'Connect after Set variable');
  await expect(getField(page, 'Value to check')).not.toBeEmpty();
  await getForm(page)
    .getByRole('textbox', { name: 'Compare with' })
    .fill('120');
  await saveForm(page);

  await editor.addNode('Flashlight');
  await tapButton(page, 'Connect after…');
  await tapButton(page, /^If \(true\)/);
  await editor.addNode('Wi-Fi');
  await tapButton(page, 'Connect after…');
  await tapButton(page, /^If \(false\)/);
  await expect(page.getByRole('button', { name: /Not connected/ })).toHaveCount(
    0,
  );

  await editor.startTestRun();
  await waitForRunStatus(page, 'Succeeded');
  await expectStepStatus(page, 'Wi-Fi', 'Skipped');
  expect(await app.getPhoneState()).toMatchObject({ flashlight: 'on' });
});
