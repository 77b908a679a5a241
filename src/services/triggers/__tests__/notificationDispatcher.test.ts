import { restartApp, startApp } from '../../../../dev/testing/testApp';
import {
  createNotificationWorkflow,
  deliverNotification,
  enableWorkflowTrigger,
  listRuns,
  MESSAGES_PACKAGE,
  startNotificationApp,
} from '../../../../dev/testing/triggers';
import type { JsonObject } from '../../../model/json';
import { MAX_SEEN_NOTIFICATION_COUNT } from '../../../storage/triggers/seenNotificationRepository';

async function startDispatcher(config?: JsonObject) {
  const context = await startNotificationApp(config);
  const getSeenRecord = () =>
    context.keyValueStore.entries.get(
      `seenNotifications:${context.workflow.id}`,
    );
  return { ...context, getSeenRecord };
}

describe('matching', () => {
  it('starts a run whose first step outputs the notification', async () => {
    const { app } = await startDispatcher();
    await deliverNotification(app, { key: 'k', title: 'Ana', text: 'Lunch?' });
    expect((await app.runs.findLatestRun({}))?.steps[0]?.output).toEqual({
      app: MESSAGES_PACKAGE,
      appName: 'Messages',
      title: 'Ana',
      text: 'Lunch?',
      postedAt: '2027-01-11T09:00:00.000Z',
      key: 'k',
      canReply: true,
    });
  });

  it('runs only the workflows that watch the package', async () => {
    const { app, workflow } = await startDispatcher();
    await enableWorkflowTrigger(
      app,
      createNotificationWorkflow({ packages: ['com.example.mail'] }),
    );
    await deliverNotification(app);
    expect(await listRuns(app)).toMatchObject([{ workflowId: workflow.id }]);
  });

  it.each([
    [{ titleContains: 'PAYMENT' }, 1],
    [{ titleContains: 'payment', textContains: 'refund' }, 0],
    [{ titleContains: 'spent' }, 0],
    [{ textContains: '42 € AT CAFÉ' }, 1],
    [{ textContains: '.*' }, 0],
  ])('with the filters %j starts %i runs', async (config, expectedCount) => {
    const { app } = await startDispatcher(config);
    await deliverNotification(app, {
      title: 'Card payment',
      text: 'Spent 42\u00a0€ at Cafe\u0301',
    });
    expect(await listRuns(app)).toHaveLength(expectedCount);
  });

  it.each(['isOngoing', 'hasProgress', 'isGroupSummary', 'isFromUser'])(
    'drops a notification with %s',
    async flag => {
      const { app } = await startDispatcher();
      await deliverNotification(app, { [flag]: true });
      expect(await listRuns(app)).toEqual([]);
      expect(app.platform.phone.getState().nativeEvents).toEqual([]);
    },
  );

  it('touches no storage for a notification that none of 100 workflows matches', async () => {
    const app = await startApp();
    for (let index = 0; index < 100; index++) {
      await enableWorkflowTrigger(
        app,
        createNotificationWorkflow({ textContains: `code ${index}` }),
      );
    }
    app.platform.keyValueStore.resetMetrics();
    await deliverNotification(app, { text: 'Hello' });
    expect(app.platform.keyValueStore.metrics).toMatchObject({
      readKeys: [],
      writeCount: 0,
    });
  });
});

describe('deduplication', () => {
  it('runs once for a message and its group summary 5 ms later', async () => {
    const { app, clock } = await startDispatcher();
    await deliverNotification(app);
    await clock.advance(5);
    await deliverNotification(app, { key: 'summary', isGroupSummary: true });
    expect(await listRuns(app)).toHaveLength(1);
  });

  it.each([
    ['a new text and timestamp', 1000, 'Second', 2, 2],
    ['a new text only', 1000, 'Second', 1, 1],
    ['a new timestamp only', 2000, 'First', 2, 1],
    ['a new timestamp only', 2001, 'First', 2, 2],
    ['a new text only', 2001, 'Second', 1, 2],
    ['nothing new', 3_600_000, 'First', 1, 1],
  ])(
    'handles the same key with %s after %i ms',
    async (_change, delayMs, text, contentTimestampMs, expectedCount) => {
      const { app, clock } = await startDispatcher();
      await deliverNotification(app, { text: 'First', contentTimestampMs: 1 });
      await clock.advance(delayMs);
      await deliverNotification(app, { text, contentTimestampMs });
      expect(await listRuns(app)).toHaveLength(expectedCount);
    },
  );

  it('ignores a later repost of a suppressed update', async () => {
    const { app, clock } = await startDispatcher();
    await deliverNotification(app, { text: 'Photo', contentTimestampMs: 1 });
    const update = { text: 'Photo: beach', contentTimestampMs: 1 };
    await deliverNotification(app, update);
    await clock.advance(60_000);
    await deliverNotification(app, update);
    expect(await listRuns(app)).toHaveLength(1);
  });

  it('ignores a repost after a restart', async () => {
    const { app, clock } = await startDispatcher();
    const { contentTimestampMs } = await deliverNotification(app);
    const restartedApp = await restartApp(app);
    await clock.advance(60_000);
    await deliverNotification(restartedApp, { contentTimestampMs });
    expect(await listRuns(restartedApp)).toHaveLength(1);
  });

  it('does not count a post that the filters rejected', async () => {
    const { app } = await startDispatcher({ textContains: 'paid' });
    await deliverNotification(app, { text: 'Processing' });
    await deliverNotification(app, { text: 'Paid 12.00' });
    expect(await listRuns(app)).toHaveLength(1);
  });

  it('runs each matching workflow', async () => {
    const { app } = await startDispatcher();
    await enableWorkflowTrigger(app, createNotificationWorkflow());
    await deliverNotification(app);
    expect(await listRuns(app)).toHaveLength(2);
  });

  it('stores a bounded number of fingerprints', async () => {
    const { app, getSeenRecord } = await startDispatcher();
    for (let index = 0; index <= MAX_SEEN_NOTIFICATION_COUNT; index++) {
      await deliverNotification(app, {
        title: `Private ${index}`,
        text: 'Private',
      });
    }
    expect(JSON.parse(getSeenRecord() ?? '')).toHaveLength(
      MAX_SEEN_NOTIFICATION_COUNT,
    );
  });

  it('stores no text with the fingerprints', async () => {
    const { app, getSeenRecord } = await startDispatcher();
    await deliverNotification(app, { title: 'Private', text: 'Private' });
    expect(getSeenRecord()).not.toContain('Private');
  });

  it('deletes the fingerprints with their workflow', async () => {
    const { app, clock, workflow, getSeenRecord } = await startDispatcher();
    await deliverNotification(app);
    expect(getSeenRecord()).toBeDefined();
    await app.workflows.deleteWorkflow(workflow.id);
    await clock.advance(0);
    expect(getSeenRecord()).toBeUndefined();
  });
});
