import { screen, userEvent } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { createNode, createWorkflow } from '../../../../dev/testing/factories';
import { renderNodeForm } from '../../../../dev/testing/nodeForm';
import { startApp, type TestApp } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';

const MAIL = 'com.example.mail';

/** Opens the form of a node, and returns a function that saves it and resolves to its config. */
async function renderForm(type: string, config: JsonObject, app?: TestApp) {
  const { savedNodes } = await renderNodeForm(
    createWorkflow([createNode(type, 'Node', config)]),
    { app },
  );
  return async () => {
    await pressControl('Save');
    return savedNodes[0]?.config;
  };
}

describe('AppsField', () => {
  it('lists the selected apps first, uninstalled ones included', async () => {
    await renderForm('trigger.notification', {
      packages: [MAIL, 'com.example.gone'],
    });
    await pressControl('Choose apps');
    const [first, second, third] = await screen.findAllByRole('checkbox');
    expect(first).toHaveTextContent('Mail');
    expect(second).toHaveTextContent(/Not installed/);
    expect(second).toBeChecked();
    expect(third).not.toBeChecked();
  });

  it('finds an app despite a typo, and adds it', async () => {
    const saveConfig = await renderForm('trigger.notification', {
      packages: [MAIL],
    });
    await pressControl('Choose apps');
    await userEvent.paste(screen.getByLabelText('Search apps'), 'nortbank');
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    await pressControl('Northbank', 'checkbox');
    await pressControl('Done');
    expect(await saveConfig()).toMatchObject({
      packages: [MAIL, 'com.example.northbank'],
    });
  });

  it('shows the explainer in place of the list until access is granted', async () => {
    const app = await startApp();
    app.platform.permissions.setGranted('notificationAccess', false);
    await app.permissions.load();
    await renderForm('trigger.notification', { packages: [] }, app);
    await pressControl('Choose apps');
    expect(screen.queryByRole('checkbox')).toBeNull();
    await pressControl('Open settings');
    expect(await screen.findByRole('checkbox', { name: 'Mail' })).toBeTruthy();
  });

  it('offers a retry when the apps cannot be listed', async () => {
    const app = await startApp();
    jest
      .spyOn(app.platform.installedApps, 'listApps')
      .mockRejectedValueOnce(new Error('Package manager has died'));
    await renderForm('trigger.notification', { packages: [] }, app);
    await pressControl('Choose apps');
    await pressControl('Try again');
    expect(await screen.findByRole('checkbox', { name: 'Mail' })).toBeTruthy();
  });
});

describe('AppField', () => {
  it('takes the pressed app', async () => {
    const saveConfig = await renderForm('device.launchApp', {});
    await pressControl('Choose an app');
    await pressControl('Mail', 'radio');
    expect(await saveConfig()).toMatchObject({ package: MAIL });
  });
});

describe('TimeField', () => {
  it('combines the picked hour and minute', async () => {
    const saveConfig = await renderForm('trigger.schedule', { time: '08:00' });
    await pressControl(/: 08:00$/);
    await pressControl('Hour 07', 'radio');
    await pressControl('Minute 05', 'radio');
    await pressControl('Done');
    expect(await saveConfig()).toMatchObject({ time: '07:05' });
  });

  it('steps by one minute across midnight', async () => {
    const saveConfig = await renderForm('trigger.schedule', { time: '00:00' });
    await pressControl(/: 00:00$/);
    await pressControl('One minute earlier');
    await pressControl('Done');
    expect(await saveConfig()).toMatchObject({ time: '23:59' });
  });
});

describe('WeekdaysField', () => {
  it('toggles a day after a preset, with Sunday as 0', async () => {
    const saveConfig = await renderForm('trigger.schedule', { days: [] });
    await pressControl('Weekends', 'radio');
    await pressControl('Saturday', 'checkbox');
    await pressControl('Monday', 'checkbox');
    expect(await saveConfig()).toMatchObject({ days: [0, 1] });
  });
});
