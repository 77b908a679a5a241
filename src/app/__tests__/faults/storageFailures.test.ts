import { createManualWorkflow } from '../../../../dev/testing/factories';
import { createDelayNode } from '../../../../dev/testing/sampleNodes';
import {
  restartApp,
  runWorkflow,
  startApp,
} from '../../../../dev/testing/testApp';
import {
  createInsertNode,
  createLoggingWorkflow,
  injectAtEachWrite,
  listInsertedLabels,
} from '../../../../dev/testing/faults';
import {
  createNotificationWorkflow,
  deliverNotification,
  enableWorkflowTrigger,
  listRuns,
} from '../../../../dev/testing/triggers';

describe('a disk that fills up at each write of a run', () => {
  const scenario = {
    prepare: app => enableWorkflowTrigger(app, createLoggingWorkflow()),
    act: app => deliverNotification(app),
  };

  function fillDisk({ platform }) {
    platform.keyValueStore.setDiskFull(true);
    throw new Error('SQLITE_FULL');
  }

  it('is reported', async () => {
    for (const app of await injectAtEachWrite(scenario, fillDisk)) {
      expect(app.storageHealth.getState().hasWriteFailed).toBe(true);
    }
  });

  it('loses no event and repeats no effect once there is space again', async () => {
    for (const app of await injectAtEachWrite(scenario, fillDisk)) {
      app.platform.keyValueStore.setDiskFull(false);
      const restartedApp = await restartApp(app);
      await app.platform.clock.advance(0);
      expect(await listRuns(restartedApp)).toMatchObject([
        { endedAt: expect.any(String) },
      ]);
      expect([[], ['A'], ['A', 'B']]).toContainEqual(
        await listInsertedLabels(restartedApp),
      );
    }
  });
});

describe('one corrupt record', () => {
  async function startUsedApp() {
    const app = await startApp();
    await app.settings.update(settings => ({ ...settings, theme: 'dark' }));
    await app.ai.saveKey('openai', 'test-key');
    await enableWorkflowTrigger(app, createLoggingWorkflow());
    await enableWorkflowTrigger(
      app,
      createNotificationWorkflow(
        {},
        createInsertNode('C'),
        createDelayNode('Wait', 60_000),
        createInsertNode('D'),
      ),
    );
    await deliverNotification(app);
    return app;
  }

  /** Resolves to one restarted and used app per stored record, with that record corrupt. */
  async function corruptEachRecord() {
    const recordCount = (await startUsedApp()).platform.keyValueStore.entries
      .size;
    const outcomes = [];
    for (let index = 0; index < recordCount; index++) {
      const usedApp = await startUsedApp();
      const { keyValueStore, clock } = usedApp.platform;
      const key = [...keyValueStore.entries.keys()][index];
      keyValueStore.entries.set(key, '{"truncated');
      keyValueStore.resetMetrics();
      const app = await restartApp(usedApp);
      await clock.advance(60_000);
      await deliverNotification(app, { text: 'A later message' });
      outcomes.push({
        app,
        key,
        wasRead: keyValueStore.metrics.readKeys.includes(key),
      });
    }
    return outcomes;
  }

  it('is reported when it is read', async () => {
    for (const { app, key, wasRead } of await corruptEachRecord()) {
      expect(app.storageHealth.getState().corruptKeys).toEqual(
        wasRead ? [key] : [],
      );
    }
  });

  it('hides no other workflow', async () => {
    for (const { app, key } of await corruptEachRecord()) {
      expect(app.workflows.state.getState()).toHaveLength(
        key.startsWith('workflow:') ? 1 : 2,
      );
    }
  });

  it('does not keep a new workflow from running', async () => {
    for (const { app } of await corruptEachRecord()) {
      expect(
        (await runWorkflow(app, createManualWorkflow(createInsertNode('New'))))
          .status,
      ).toBe('succeeded');
    }
  });

  it('repeats no effect', async () => {
    for (const { app } of await corruptEachRecord()) {
      // One row per notification.
      expect(
        (await listInsertedLabels(app)).filter(label => label === 'C').length,
      ).toBeLessThanOrEqual(2);
    }
  });

  it('leaves no run unfinished', async () => {
    for (const { app } of await corruptEachRecord()) {
      await app.platform.clock.advance(60_000);
      expect(
        (await listRuns(app)).filter(({ endedAt }) => endedAt === null),
      ).toEqual([]);
    }
  });
});
