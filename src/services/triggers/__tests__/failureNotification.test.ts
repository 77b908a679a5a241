import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { createDelayNode } from '../../../../dev/testing/sampleNodes';
import {
  restartApp,
  startApp,
  startRun,
} from '../../../../dev/testing/testApp';
import {
  deliverNotification,
  listRuns,
  startNotificationApp,
} from '../../../../dev/testing/triggers';
import { createAppServices } from '../../../app/createAppServices';

const HOUR_MS = 3_600_000;
const FAILING = createNode('device.launchApp', 'Open', { package: 'absent' });

describe('the failure notification', () => {
  it('is updated per workflow, and opens the latest failed run', async () => {
    const { app, phone } = await startNotificationApp({}, FAILING);
    await deliverNotification(app, { title: 'First' });
    await deliverNotification(app, { title: 'Second' });
    expect(phone.getState().postedNotifications).toMatchObject([
      {
        channel: 'failure',
        title: '“Test workflow” failed',
        text: expect.stringContaining("isn't installed"),
        runId: (await listRuns(app))[1]?.id,
      },
    ]);
  });

  it('is posted before the headless task ends', async () => {
    const { app, clock } = await startNotificationApp({}, FAILING);
    const { platform } = app;
    await platform.killProcess();
    await deliverNotification(app);
    const postNotification = () =>
      new Promise<boolean>(resolve => {
        clock.startTimer(100, () => resolve(true));
      });
    const onTaskEnd = jest.fn();
    void createAppServices({
      ...platform,
      notificationPoster: { ...platform.notificationPoster, postNotification },
    })
      .runInBackground()
      .then(onTaskEnd);
    await clock.advance(99);
    expect(onTaskEnd).not.toHaveBeenCalled();
    await clock.advance(1);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('reports a run that a process death interrupted', async () => {
    const { app, clock, phone } = await startNotificationApp(
      {},
      createNode('device.flashlight', 'Light'),
    );
    app.platform.deviceControls.setFlashlight = () => new Promise(() => {});
    await deliverNotification(app);
    await restartApp(app);
    await clock.advance(0);
    expect(phone.getState().postedNotifications).toMatchObject([
      { text: expect.stringContaining('Interrupted') },
    ]);
  });

  it.each([
    [1000, 0],
    [HOUR_MS, 1],
  ])(
    'for a manual run that fails after %i ms is posted %i times',
    async (durationMs, expectedCount) => {
      const app = await startApp();
      await startRun(
        app,
        createManualWorkflow(createDelayNode('Wait', durationMs), FAILING),
      );
      await app.platform.clock.advance(durationMs);
      expect(app.platform.phone.getState().postedNotifications).toHaveLength(
        expectedCount,
      );
    },
  );
});
