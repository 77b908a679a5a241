import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { createDelayNode } from '../../../../dev/testing/sampleNodes';
import { restartApp, startRun } from '../../../../dev/testing/testApp';
import {
  createNotificationWorkflow,
  createScheduleWorkflow,
  deliverNotification,
  enableWorkflowTrigger,
  listRuns,
  MESSAGES_PACKAGE,
  startNotificationApp,
} from '../../../../dev/testing/triggers';
import { createAppServices } from '../../../app/createAppServices';
import { MAX_PENDING_RUN_COUNT } from '../../../model/limits';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const NOTIFY = createNode('device.notify', 'Notify', { title: '{{T.text}}' });

describe('the event queue', () => {
  it('is handled by the headless task with no screen mounted', async () => {
    const { app, phone } = await startNotificationApp({}, NOTIFY);
    await app.platform.killProcess();
    await deliverNotification(app, { text: 'While closed' });
    await createAppServices(app.platform).runInBackground();
    expect(phone.getState()).toMatchObject({
      postedNotifications: [{ title: 'While closed' }],
      nativeEvents: [],
    });
  });

  it('runs each event once, in order, under concurrent drains', async () => {
    const { app, phone } = await startNotificationApp({}, NOTIFY);
    const texts = ['a', 'b', 'c', 'd', 'e'];
    await Promise.all(
      texts.map(text => {
        app.platform.notificationListener.receiveNotification({
          title: text,
          text,
        });
        return app.runInBackground();
      }),
    );
    expect(
      phone.getState().postedNotifications.map(({ title }) => title),
    ).toEqual(texts);
  });

  it('runs each event once per workflow when the process dies at any write', async () => {
    let isHalted = true;
    let writeNumber = 0;
    while (isHalted) {
      const { app, clock, phone, keyValueStore } = await startNotificationApp();
      await enableWorkflowTrigger(app, createNotificationWorkflow());
      keyValueStore.haltAtWrite(++writeNumber);
      await deliverNotification(app, { text: 'a', contentTimestampMs: 1 });
      await deliverNotification(app, { text: 'b', contentTimestampMs: 2 });
      isHalted = keyValueStore.isHalted();
      const restartedApp = await restartApp(app);
      await clock.advance(0);
      expect((await listRuns(restartedApp)).map(run => run.status)).toEqual(
        Array(4).fill('succeeded'),
      );
      expect(phone.getState().nativeEvents).toEqual([]);
    }
    expect(writeNumber).toBeGreaterThan(8);
  });

  it('keeps an event through a failed write, and retries it with a backoff', async () => {
    const { app, clock, phone, keyValueStore } = await startNotificationApp();
    let attemptCount = 0;
    keyValueStore.beforeWrite = () => {
      attemptCount++;
      throw new Error('disk full');
    };
    await deliverNotification(app);
    await clock.advance(HOUR_MS);
    expect(phone.getState().nativeEvents).toHaveLength(1);
    expect(phone.getState().alarmAtMs).toBeGreaterThan(clock.now());
    expect(attemptCount).toBeLessThan(15);
  });

  it('tells the user once that an event cannot be stored', async () => {
    const { app, clock, phone, keyValueStore } = await startNotificationApp();
    keyValueStore.setDiskFull(true);
    await deliverNotification(app);
    expect(phone.getState().postedNotifications).toMatchObject([
      { title: "Workflows can't start" },
    ]);

    phone.setState({ postedNotifications: [] });
    await clock.advance(HOUR_MS);
    expect(phone.getState().postedNotifications).toEqual([]);
  });

  it('runs a kept event once writes succeed again', async () => {
    const { app, clock, phone, keyValueStore } = await startNotificationApp();
    keyValueStore.setDiskFull(true);
    await deliverNotification(app);
    keyValueStore.setDiskFull(false);
    await clock.advance(HOUR_MS);
    expect(await listRuns(app)).toMatchObject([{ status: 'succeeded' }]);
    expect(phone.getState()).toMatchObject({
      nativeEvents: [],
      alarmAtMs: null,
    });
  });

  it('records a failed run for an event that finds the queue full', async () => {
    const { app, clock, phone } = await startNotificationApp();
    const waitingWorkflow = createManualWorkflow(
      createDelayNode('Wait', DAY_MS),
    );
    for (let index = 0; index < MAX_PENDING_RUN_COUNT; index++) {
      await startRun(app, waitingWorkflow);
    }
    await clock.advance(0);
    await deliverNotification(app);
    expect(await app.runs.findLatestRun({})).toMatchObject({
      status: 'failed',
      error: 'Not started: 1000 runs are already queued or waiting',
    });
    expect(phone.getState().nativeEvents).toEqual([]);
  });

  it('records a failed run for an enabled workflow that became invalid', async () => {
    const { app, workflow } = await startNotificationApp({}, NOTIFY);
    await app.workflows.rewriteWorkflows(
      saved => ({
        ...saved,
        nodes: [workflow.nodes[0]!, { ...NOTIFY, config: {} }],
      }),
      [],
    );
    await deliverNotification(app);
    expect(await listRuns(app)).toMatchObject([
      { status: 'failed', error: 'Notify: Add a title' },
    ]);
  });
});

describe('the watched packages', () => {
  it('follow the enabled workflows', async () => {
    const { app, workflow, phone } = await startNotificationApp();
    expect(phone.getState().watchedPackages).toEqual([MESSAGES_PACKAGE]);
    await app.workflows.setEnabled(workflow.id, false);
    expect(phone.getState().watchedPackages).toEqual([]);
  });

  it('are set again at launch', async () => {
    const { app, phone } = await startNotificationApp();
    phone.setState({ watchedPackages: [] });
    await restartApp(app);
    expect(phone.getState().watchedPackages).toEqual([MESSAGES_PACKAGE]);
  });
});

describe('the alarm', () => {
  it('resumes a 24-hour delay after a process death', async () => {
    const { app, clock, phone } = await startNotificationApp(
      {},
      createDelayNode('Wait', DAY_MS),
      NOTIFY,
    );
    await deliverNotification(app, { text: 'A day later' });
    await app.platform.killProcess();
    await clock.advance(DAY_MS);
    expect(phone.getState().nativeEvents).toMatchObject([{ type: 'alarm' }]);
    await createAppServices(app.platform).runInBackground();
    expect(phone.getState()).toMatchObject({
      postedNotifications: [{ title: 'A day later' }],
      alarmAtMs: null,
    });
  });

  it('covers the earlier of a waiting run and a schedule', async () => {
    const { app, clock, phone } = await startNotificationApp(
      {},
      createDelayNode('Wait', 1000),
    );
    await enableWorkflowTrigger(app, createScheduleWorkflow({ time: '23:59' }));
    const scheduleAtMs = phone.getState().alarmAtMs;
    await deliverNotification(app);
    expect(phone.getState().alarmAtMs).toBe(clock.now() + 1000);
    await clock.advance(1000);
    expect(phone.getState().alarmAtMs).toBe(scheduleAtMs);
  });

  it('resumes a run that a clock change made due', async () => {
    const { app, clock } = await startNotificationApp(
      {},
      createDelayNode('Wait', HOUR_MS),
    );
    await deliverNotification(app);
    clock.setTime(clock.now() + 2 * HOUR_MS);
    await clock.advance(0);
    expect(await listRuns(app)).toMatchObject([{ status: 'succeeded' }]);
  });
});

describe('clearing all data', () => {
  it('cancels the alarm, clears the watched packages and drops queued events', async () => {
    const { app, clock, phone } = await startNotificationApp();
    await enableWorkflowTrigger(app, createScheduleWorkflow({}));
    app.platform.notificationListener.receiveNotification();
    await app.clearAllData();
    await clock.advance(0);
    expect(phone.getState()).toMatchObject({
      alarmAtMs: null,
      watchedPackages: [],
      nativeEvents: [],
    });
    expect(clock.getTimerCount()).toBe(0);
  });

  it('leaves the triggers working', async () => {
    const { app, workflow } = await startNotificationApp();
    await deliverNotification(app);
    await app.clearAllData();
    await enableWorkflowTrigger(app, workflow);
    await deliverNotification(app);
    expect(await listRuns(app)).toHaveLength(1);
  });
});
