import { createGrants } from '../dev/fakes/phoneState';
import { createNode, createWorkflow } from '../dev/testing/factories';
import { saveWorkflow, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { fillField, saveForm } from './support/forms';
import { expectStepStatus } from './support/runs';

const BANK_ALERT = createNode('trigger.notification', 'Alert', {
  packages: ['com.example.northbank'],
});

test(
  'posts the summary of a notification from the chosen app',
  { tag: '@acceptance' },
  async ({ page, app, editor }) => {
    await app.setPhoneState({ grants: createGrants(true) });
    await page.evaluate(() =>
      window.cuewirePreview.services.ai.saveKey('gemini', 'test-key'),
    );
    await editor.createWorkflow();
    await editor.addNode('Notification');
    await tapButton(page, 'Choose apps');
    await page.getByRole('searchbox', { name: 'Search apps' }).fill('chat');
    await page.getByRole('checkbox', { name: 'Chat' }).tap();
    await tapButton(page, 'Done');
    await expect(
      page.getByRole('dialog', { name: 'Choose apps' }),
    ).toBeHidden();
    await saveForm(page);
    await editor.addNodeAfter('Notification', 'Summarize');
    await saveForm(page);
    await editor.addNodeAfter('Summary', 'Notify');
    await fillField(page, 'Title', '{{Notification.title}}');
    await saveForm(page);
    await editor.save();
    await editor.goBack();
    await page.getByRole('switch', { name: 'New workflow' }).tap();
    await tapButton(page, 'Switch on anyway');
    await tapButton(page, 'Continue');
    await expect(page.getByRole('switch')).toBeChecked();

    await app.receiveNotification({ packageName: 'com.example.mail' });
    await app.receiveNotification({
      packageName: 'com.example.chat',
      title: 'Dinner',
      text: 'We moved it to 8 pm.',
    });
    await expect
      .poll(() => app.getPhoneState(), { timeout: 5000 })
      .toMatchObject({
        postedNotifications: [
          { title: 'Dinner', text: 'In short: We moved it to 8 pm.' },
        ],
      });
    await expect(page.getByTestId('workflow-card')).toContainText('Succeeded');
  },
);

test(
  'shows "Permission needed" without notification access, which opens the explainer',
  { tag: '@acceptance' },
  async ({ page, app }) => {
    await app.setPhoneState({ grants: createGrants(true) });
    await saveWorkflow(page, createWorkflow([BANK_ALERT], { enabled: true }));
    const card = page.getByTestId('workflow-card');
    await expect(card).toContainText('When Northbank notifies');
    await expect(card).not.toContainText('Permission needed');

    await app.setPermission('notificationAccess', false);
    await tapButton(page, 'Permission needed');
    await expect(
      page.getByRole('heading', { name: 'Allow notification access' }),
    ).toBeVisible();

    await tapButton(page, 'Open settings');
    await tapButton(page, 'Done');
    await expect(card).toBeVisible();
    await expect(card).not.toContainText('Permission needed');
  },
);

test('asks for the permissions of a schedule on enabling, and shows its next run', async ({
  page,
  app,
}) => {
  const schedule = createNode('trigger.schedule', 'Morning', { time: '07:30' });
  const light = createNode('device.flashlight', 'Light');
  await saveWorkflow(page, createWorkflow([schedule, light]));
  await page.getByRole('switch', { name: 'Test workflow' }).tap();
  await tapButton(page, 'Switch on anyway');
  await tapButton(page, 'Not now');
  await tapButton(page, 'Open settings');

  await expect(page.getByTestId('workflow-card')).toContainText(
    /Next: (Today|Tomorrow) at 07:30/,
  );
  expect(await app.getPhoneState()).toMatchObject({
    requestedPermissions: ['exactAlarms'],
    alarmAtMs: expect.any(Number),
  });
});

test('opens the failed run from its notification', async ({ page, app }) => {
  await app.setPhoneState({ grants: createGrants(true), flashlight: 'busy' });
  const light = createNode('device.flashlight', 'Light');
  const workflow = createWorkflow([BANK_ALERT, light], { enabled: true });
  await saveWorkflow(page, workflow);
  await app.receiveNotification({ packageName: 'com.example.northbank' });
  await expect
    .poll(() => app.getPhoneState())
    .toMatchObject({ postedNotifications: [{ channel: 'failure' }] });

  await page.evaluate(
    id =>
      window.cuewirePreview.platform.notificationPoster.pressNotification(id),
    `failure.${workflow.id}`,
  );
  await expectStepStatus(page, 'Light', 'Error');
});
