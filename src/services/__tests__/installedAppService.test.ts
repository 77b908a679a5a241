import { restartApp, startApp } from '../../../dev/testing/testApp';
import {
  createNotificationWorkflow,
  MESSAGES_PACKAGE,
} from '../../../dev/testing/triggers';

async function restartWithWorkflow(packages: string[]) {
  const app = await startApp();
  await app.workflows.saveWorkflow(createNotificationWorkflow({ packages }));
  const listApps = jest.spyOn(app.platform.installedApps, 'listApps');
  return { app: await restartApp(app), listApps };
}

describe('installedAppService', () => {
  it('reads at launch only the labels that workflows name', async () => {
    const { app, listApps } = await restartWithWorkflow([
      MESSAGES_PACKAGE,
      'absent',
    ]);
    expect([...app.installedApps.state.getState().labels]).toEqual([
      [MESSAGES_PACKAGE, 'Messages'],
      ['absent', null],
    ]);
    expect(listApps).not.toHaveBeenCalled();
  });

  it('notices an uninstalled app when it lists the apps', async () => {
    const { app } = await restartWithWorkflow([MESSAGES_PACKAGE]);
    app.platform.phone.setState({ installedApps: [] });
    await app.installedApps.loadApps();
    expect(
      app.installedApps.state.getState().labels.get(MESSAGES_PACKAGE),
    ).toBeNull();
  });

  it('requests a label again after its request failed', async () => {
    const { installedApps, platform } = await startApp();
    jest
      .spyOn(platform.installedApps, 'getAppLabel')
      .mockRejectedValueOnce(new Error('PackageManager is unavailable'));
    await installedApps.loadLabels([MESSAGES_PACKAGE]);
    await installedApps.loadLabels([MESSAGES_PACKAGE]);
    expect(installedApps.state.getState().labels.get(MESSAGES_PACKAGE)).toBe(
      'Messages',
    );
  });

  it('keeps the identity of the labels while none changes', async () => {
    const { installedApps } = await startApp();
    await installedApps.loadApps();
    const { labels } = installedApps.state.getState();
    await installedApps.loadApps();
    expect(installedApps.state.getState().labels).toBe(labels);
  });
});
