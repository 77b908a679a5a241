import type { Page } from '@playwright/test';
import { AI_PROVIDERS, getProviderName } from '../src/model/aiProvider';
import { expect, test } from './support/fixtures';
import {
  addListItems,
  fillField,
  getField,
  getForm,
  getTryResult,
  insertToken,
  saveForm,
  tapFormButton,
} from './support/forms';
import { expectStepStatus, getStep, waitForRunStatus } from './support/runs';

async function enterAndTestKey(page: Page) {
  await page.getByLabel('API key').fill(' fake-key-for-end-to-end-4f2a ');
  await page.getByRole('button', { name: 'Test key' }).tap();
  await expect(page.getByText(/^Your key works/)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

async function addKeyInSettings(page: Page, providerName: string) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: providerName }).tap();
  await enterAndTestKey(page);
  await expect(page.getByRole('button', { name: providerName })).toContainText(
    'Verified',
  );
  await page.getByRole('tab', { name: 'Workflows' }).tap();
}

async function acknowledgeCost(page: Page, providerName: string) {
  await expect(
    page.getByText(`${providerName} receives the text`),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).tap();
}

for (const providerName of AI_PROVIDERS.map(getProviderName)) {
  test(`goes from no ${providerName} key to a notification routed by a classification`, async ({
    page,
    app,
    editor,
  }) => {
    test.slow();
    await addKeyInSettings(page, providerName);

    await editor.createWorkflow();
    await editor.addNode('Manual');
    await editor.addNodeAfter('Manual', 'Classify');
    await expect(
      getForm(page).getByRole('radio', { name: providerName }),
    ).toBeChecked();
    await fillField(page, 'Text to classify', 'Spent 6.80 at City Rail');
    await addListItems(page, 'Labels', ['Food', 'Travel', 'Other']);
    await saveForm(page);

    // The Switch takes the label as its value, and the labels as its cases.
    await editor.addNodeAfter('Category', 'Switch');
    await saveForm(page);
    await editor.addNodeAfter('Switch', 'Notify', 'case:1');
    await insertToken(page, 'Title', 'Category', 'label');
    await saveForm(page);

    await editor.startTestRun();
    await acknowledgeCost(page, providerName);
    await page.getByRole('button', { name: 'Allow', exact: true }).tap();
    await waitForRunStatus(page, 'Succeeded');
    await expect(getStep(page, 'Switch')).toContainText('Matched “Travel”');
    expect((await app.getPhoneState()).postedNotifications).toMatchObject([
      { title: 'Travel' },
    ]);
  });
}

test(
  'fails an AI step in airplane mode, after the local steps',
  { tag: '@acceptance' },
  async ({ page, app, editor }) => {
    await addKeyInSettings(page, 'Gemini');
    await editor.createWorkflow();
    await editor.addNode('Manual');
    await editor.addNodeAfter('Manual', 'Flashlight');
    await editor.addNodeAfter('Flashlight', 'Custom prompt');
    await fillField(page, 'Your prompt', 'Suggest a quick dinner');
    await saveForm(page);

    await app.setPhoneState({ isConnected: false });
    await editor.startTestRun();
    await acknowledgeCost(page, 'Gemini');

    await waitForRunStatus(page, 'Failed');
    await expectStepStatus(page, 'Manual', 'OK');
    await expectStepStatus(page, 'Flashlight', 'OK');
    await expectStepStatus(page, 'Answer', 'Error');
    await expect(getStep(page, 'Answer')).toContainText('No connection');
  },
);

test("adds a key from a node's form, and tries the step with its edits intact", async ({
  page,
  editor,
}) => {
  await editor.createWorkflow();
  await editor.addNode('Manual');
  await editor.addNodeAfter('Manual', 'Extract fields');
  await fillField(page, 'Text to read', 'Spent 42.50 at Cafe');
  await tapFormButton(page, 'Add amount');

  await tapFormButton(page, 'Add Gemini key');
  await enterAndTestKey(page);
  await expect(getField(page, 'Text to read')).toHaveValue(
    'Spent 42.50 at Cafe',
  );
  await tapFormButton(page, 'Try it');
  await acknowledgeCost(page, 'Gemini');

  await expect(getTryResult(page)).toContainText(/amount\W*42\.5/);
  await expect(getTryResult(page)).toContainText(/\d+ tokens/);
});
