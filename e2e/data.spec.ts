import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createGrants } from '../dev/fakes/phoneState';
import { openTab, scrollToText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { fillField, getForm, saveForm, tapFormButton } from './support/forms';
import { submitSamplePayload, waitForRunStatus } from './support/runs';

/** Opens a table of the rows "Shop 1" to "Shop `rowCount`", with amounts to match. */
async function openExpenses(page: Page, rowCount: number): Promise<void> {
  await openTab(page, 'Data');
  await page.evaluate(async count => {
    const { tables } = window.cuewirePreview.services;
    for (let amount = 1; amount <= count; amount++) {
      await tables.insertRow('expenses', { shop: `Shop ${amount}`, amount });
    }
  }, rowCount);
  await tapButton(page, /^expenses/);
}

test(
  'logs the amount of a test notification as a row of "expenses"',
  { tag: '@acceptance' },
  async ({ page, app, editor }) => {
    await app.setPhoneState({ grants: createGrants(true) });
    await editor.createWorkflow();
    await editor.addNode('Notification');
    await tapFormButton(page, 'Choose apps');
    await page.getByRole('checkbox', { name: /Northbank/ }).tap();
    await tapFormButton(page, 'Done');
    await expect(getForm(page)).toHaveAccessibleName('Notification');
    await saveForm(page);
    await editor.addNodeAfter('Notification', 'Extract number');
    await editor.addNodeAfter('Amount', 'Save row');
    await fillField(page, 'Table', 'expenses');
    await tapFormButton(page, 'Add amount');
    await saveForm(page);
    await editor.save();

    await editor.startTestRun();
    await submitSamplePayload(page, { Text: 'Spent 42.50 at Cafe' });
    await waitForRunStatus(page, 'Succeeded');

    await app.launch();
    await openTab(page, 'Data');
    await tapButton(page, /^expenses 1 row/);
    await expect(page.getByTestId('table-row')).toHaveText([/^amount.*42\.5$/]);
  },
);

test('adds a row to a new table', async ({ page }) => {
  await openTab(page, 'Data');
  await tapButton(page, 'New table');
  await page.getByRole('textbox', { name: 'Table name' }).fill('Weights');
  await tapButton(page, 'Create');
  await tapButton(page, 'Add row');
  await fillField(page, 'New column', 'kg');
  await fillField(page, 'Value', '71.4');
  await saveForm(page);
  await expect(page.getByTestId('table-sum')).toHaveText('71.40');
});

test('deletes a row', async ({ page }) => {
  await openExpenses(page, 1);
  await page.getByTestId('table-row').tap();
  await tapButton(page, 'Delete row');
  await tapButton(page, 'Delete');
  await expect(page.getByText('No rows yet')).toBeVisible();
});

test('mounts only a few of many rows', async ({ page }) => {
  await openExpenses(page, 240);
  await expect(page.getByText('Shop 240')).toBeVisible();
  expect(await page.getByTestId('table-row').count()).toBeLessThan(60);
});

test('scrolls to the oldest of many rows', async ({ page }) => {
  await openExpenses(page, 240);
  await expect(page.getByText('Shop 240')).toBeVisible();
  await scrollToText(page, 'Shop 1');
});

test('keeps the focus while a search narrows the rows', async ({ page }) => {
  await openExpenses(page, 120);
  await page.getByPlaceholder('Search rows').pressSequentially('shop 117');
  await expect(
    page.getByTestId('table-row').filter({ visible: true }),
  ).toHaveText([/^Shop 117/]);
});

test('exports a table as a CSV file', async ({ page }) => {
  await openExpenses(page, 2);
  await tapButton(page, 'Export');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Save file');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\uFEFFshop,amount,createdAt,id\r\nShop 2,2,.+\r\nShop 1,1,.+\r\n$/,
  );
});
