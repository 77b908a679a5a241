import type { Page } from '@playwright/test';
import { createGrants } from '../dev/fakes/phoneState';
import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../dev/testing/factories';
import type { Workflow } from '../src/model/workflow';
import { openTab, saveWorkflow, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { saveForm } from './support/forms';
import { submitSamplePayload } from './support/runs';

async function listWorkflows(page: Page): Promise<Workflow[]> {
  return JSON.parse(
    await page.evaluate(() =>
      JSON.stringify(window.cuewirePreview.services.workflows.state.getState()),
    ),
  );
}

test(
  'starts with no workflows, runs or tables',
  { tag: '@acceptance' },
  async ({ page }) => {
    await expect(page.getByText('No workflows yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Create' })).toBeVisible();
    await openTab(page, 'Runs');
    await expect(page.getByText('No runs yet')).toBeVisible();
    await openTab(page, 'Data');
    await expect(page.getByText('No tables yet')).toBeVisible();
  },
);

test(
  'restores exported workflows after Clear all data, disabled and with identical nodes',
  { tag: '@acceptance' },
  async ({ page, app }) => {
    await saveWorkflow(page, {
      ...createManualWorkflow(createNode('device.flashlight', 'Light')),
      name: 'Torch',
    });
    await saveWorkflow(
      page,
      createWorkflow(
        [
          createNode('trigger.notification', 'Alert', {
            packages: ['com.example.northbank'],
          }),
          createNode('device.notify', 'Echo', { text: '{{Alert.text}}' }),
        ],
        { name: 'Echo alerts', enabled: true },
      ),
    );
    await expect(page.getByText('2 saved · 1 on')).toBeVisible();
    const savedWorkflows = await listWorkflows(page);

    await openTab(page, 'Settings');
    await tapButton(page, /^Export workflows/);
    const download = page.waitForEvent('download');
    await tapButton(page, /^Save to a file/);
    const filePath = await (await download).path();

    await tapButton(page, /^Clear all data/);
    await tapButton(page, 'Clear everything');
    await expect(page.getByText('All data cleared')).toBeVisible();
    await openTab(page, 'Workflows');
    await expect(page.getByText('No workflows yet')).toBeVisible();

    await openTab(page, 'Settings');
    const fileChooser = page.waitForEvent('filechooser');
    await tapButton(page, /^Import workflows/);
    await (await fileChooser).setFiles(filePath);
    await expect(
      page.getByRole('dialog', { name: 'Import 2 workflows?' }),
    ).toContainText('Northbank');
    await tapButton(page, 'Import');
    await expect(page.getByText('2 saved · 0 on')).toBeVisible();

    await app.launch();
    await expect(page.getByTestId('workflow-card')).toHaveCount(2);
    expect(await listWorkflows(page)).toEqual(
      savedWorkflows.map(workflow => ({ ...workflow, enabled: false })),
    );
  },
);

test('leads from first launch through a template to a working automation', async ({
  page,
  app,
}) => {
  await app.setPhoneState({ grants: createGrants(true) });
  await tapButton(page, /^Log my spending/);
  await tapButton(page, 'Use this template');

  await tapButton(page, /^Choose apps/);
  await page.getByRole('checkbox', { name: 'Northbank' }).tap();
  await tapButton(page, 'Done');
  await saveForm(page);

  await tapButton(page, 'Test it');
  await submitSamplePayload(page);
  await tapButton(page, 'Delete test row');
  await expect(page.getByText('Test row deleted')).toBeVisible();

  await app.pressBackButton();
  await tapButton(page, 'Keep it');
  await tapButton(page, 'Switch on');
  await app.pressBackButton();
  await expect(page.getByText('1 saved · 1 on')).toBeVisible();

  await app.receiveNotification({
    packageName: 'com.example.northbank',
    text: 'You paid $6.80 at City Rail',
  });
  await expect
    .poll(async () => (await app.getPhoneState()).postedNotifications.at(-1))
    .toMatchObject({ title: 'Logged 6.8', text: 'Spent this month: 6.8' });
});

test('deletes a workflow from its menu after a confirmation', async ({
  page,
}) => {
  await saveWorkflow(page, createManualWorkflow());
  await tapButton(page, 'More actions: Test workflow');
  await tapButton(page, 'Delete');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .tap();
  await expect(page.getByText('No workflows yet')).toBeVisible();
});
