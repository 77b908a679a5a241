import type { Page } from '@playwright/test';
import { createGrants } from '../dev/fakes/phoneState';
import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../dev/testing/factories';
import {
  openTab,
  saveWorkflow,
  scrollToText,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';
import {
  expandStep,
  expectStepStatus,
  getRunRows,
  getStep,
  getSteps,
  submitSamplePayload,
  waitForRunStatus,
} from './support/runs';

const LIGHT = createNode('device.flashlight', 'Light');

test.beforeEach(({ app }) => app.setPhoneState({ grants: createGrants(true) }));

async function runEditedSample(page: Page): Promise<void> {
  await saveWorkflow(
    page,
    createWorkflow([
      createNode('trigger.notification', 'Alert', {
        packages: ['com.example.northbank'],
      }),
      createNode('data.extractNumber', 'Amount', { source: '{{Alert.text}}' }),
    ]),
  );
  await tapButton(page, /^Run now/);
  await submitSamplePayload(page, { Text: 'Paid 12.75 at the bakery' });
  await waitForRunStatus(page, 'Succeeded');
}

test('runs an edited sample', async ({ page }) => {
  await runEditedSample(page);
  await expect(await expandStep(page, 'Amount')).toContainText('value: 12.75');
});

test('copies the output of a step', async ({ page, app }) => {
  await runEditedSample(page);
  await expandStep(page, 'Amount');
  await tapButton(page, 'Copy output');
  expect((await app.getPhoneState()).clipboardText).toContain('"value": 12.75');
});

test('goes back from a run to the list, past the sample', async ({
  page,
  app,
}) => {
  await runEditedSample(page);
  await app.pressBackButton();
  await expect(page.getByTestId('workflow-card')).toBeVisible();
});

test('repeats the test of an unsaved draft, and fixes its step in the same editor', async ({
  page,
  app,
  editor,
}) => {
  await app.setPhoneState({ flashlight: 'busy' });
  await editor.createWorkflow();
  await editor.addNode('Manual');
  await editor.addNodeAfter('Manual', 'Flashlight');
  await editor.startTestRun();
  await waitForRunStatus(page, 'Failed');
  await tapButton(page, 'Run again with this input');
  await expect
    .poll(() =>
      page.evaluate(
        () => window.cuewirePreview.services.runs.state.getState().runCount,
      ),
    )
    .toBe(2);
  await waitForRunStatus(page, 'Failed');

  await tapButton(page, 'Fix in editor');
  await expect(page.getByRole('dialog', { name: 'Flashlight' })).toBeVisible();
  await expect(editor.getCard('Manual')).toBeAttached();
});

test('cancels a waiting run once on a double tap', async ({ page }) => {
  await saveWorkflow(
    page,
    createManualWorkflow(
      createNode('logic.delay', 'Wait', { durationMs: 3_600_000 }),
      LIGHT,
    ),
  );
  await tapButton(page, /^Run now/);
  await expect(page.getByText(/^Waiting until/)).toBeVisible();
  await page
    .getByRole('button', { name: 'Cancel', exact: true })
    .dblclick({ delay: 40 });
  await waitForRunStatus(page, 'Cancelled');
  await expectStepStatus(page, 'Light', 'Skipped');

  await tapButton(page, 'Back');
  await openTab(page, 'Runs');
  await expect(getRunRows(page)).toHaveText([/Cancelled/]);
});

/** Runs 500 steps, of which the 152nd fails. */
async function runLongWorkflow(page: Page, app: PreviewApp): Promise<void> {
  await app.setPhoneState({ flashlight: 'busy' });
  const nodes = Array.from({ length: 499 }, (_, index) =>
    index === 150
      ? LIGHT
      : createNode('data.set', `Set ${index}`, {
          name: `value${index}`,
          expression: '1',
        }),
  );
  await saveWorkflow(page, createManualWorkflow(...nodes));
  await tapButton(page, /^Run now/);
  await waitForRunStatus(page, 'Failed');
}

test('scrolls to the failed step of a long run', async ({ page, app }) => {
  await runLongWorkflow(page, app);
  await tapButton(page, 'Show the failed step');
  await expect(getStep(page, 'Light')).toBeInViewport();
});

test('mounts only a few of 500 steps', async ({ page, app }) => {
  await runLongWorkflow(page, app);
  expect(await getSteps(page).count()).toBeLessThan(60);
});

test('pages to the oldest run while scrolling', async ({ page }) => {
  await page.evaluate(async json => {
    const { runs } = window.cuewirePreview.services;
    for (let index = 0; index < 120; index++) {
      const workflow = { ...JSON.parse(json), name: `Run ${index}` };
      await runs.startRun({ workflow, origin: 'manual', triggerPayload: {} });
    }
  }, JSON.stringify(createManualWorkflow()));
  await openTab(page, 'Runs');
  await expect(getRunRows(page).filter({ hasText: 'Run 119' })).toBeVisible();

  await scrollToText(page, 'Run 0');
});
