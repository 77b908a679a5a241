import { createManualWorkflow } from '../../../../dev/testing/factories';
import {
  createDelayNode,
  createNotifyNode,
  createValueNode,
  delayNotifySteps,
  listPostedTitles,
} from '../../../../dev/testing/sampleNodes';
import {
  getStep,
  restartApp,
  runWorkflow,
  saveEnabledWorkflow,
  startApp,
  startRun,
} from '../../../../dev/testing/testApp';
import type { TestApp } from '../../../../dev/testing/testApp';

const notifyWorkflow = createManualWorkflow(createNotifyNode('Notify'));
const delayWorkflow = createManualWorkflow(
  createDelayNode('Wait', 3_600_000),
  createNotifyNode('Notify'),
);

async function startSlowApp() {
  const app = await startApp();
  delayNotifySteps(app.platform, 10_000);
  return app;
}

async function startRuns(
  app: TestApp,
  runCount: number,
  workflow = notifyWorkflow,
) {
  const runIds = await Promise.all(
    Array.from({ length: runCount }, () => startRun(app, workflow)),
  );
  await app.platform.clock.advance(0);
  return runIds;
}

async function getStatuses(app: TestApp, runIds: string[]) {
  return Promise.all(
    runIds.map(async runId => (await app.runs.getRun(runId))?.status),
  );
}

describe('concurrency', () => {
  it('executes 3 runs at once and queues the rest', async () => {
    const app = await startSlowApp();
    expect(await getStatuses(app, await startRuns(app, 4))).toEqual([
      'running',
      'running',
      'running',
      'queued',
    ]);
  });

  it('starts a queued run when a slot frees', async () => {
    const app = await startSlowApp();
    const runIds = await startRuns(app, 4);
    await app.platform.clock.advance(10_000);
    expect(await getStatuses(app, runIds)).toEqual([
      'succeeded',
      'succeeded',
      'succeeded',
      'running',
    ]);
  });

  it('gives a waiting run no slot', async () => {
    const app = await startApp();
    await startRuns(app, 3, delayWorkflow);
    expect((await runWorkflow(app, notifyWorkflow)).status).toBe('succeeded');
  });

  it('accepts 1,000 waiting runs and refuses the next', async () => {
    const app = await startApp();
    await startRuns(app, 1000, delayWorkflow);
    await expect(startRun(app, delayWorkflow)).rejects.toThrow(
      'engine.queueFull',
    );
  });

  it('runs one event once', async () => {
    const app = await startApp();
    const request = {
      workflow: notifyWorkflow,
      origin: 'trigger',
      triggerPayload: {},
      eventId: 'event',
    } as const;
    await Promise.all([app.runs.startRun(request), app.runs.startRun(request)]);
    await app.runs.waitUntilIdle();
    expect(app.runs.state.getState().runCount).toBe(1);
  });
});

describe('background execution', () => {
  it('is held while a run executes', async () => {
    const app = await startSlowApp();
    await startRuns(app, 1);
    expect(app.platform.phone.getState().isExecuting).toBe(true);
  });

  it('is held during a short delay', async () => {
    const app = await startApp();
    await startRuns(
      app,
      1,
      createManualWorkflow(createDelayNode('Wait', 5000)),
    );
    expect(app.platform.phone.getState().isExecuting).toBe(true);
  });

  it('is released during a long delay', async () => {
    const app = await startApp();
    await startRuns(app, 1, delayWorkflow);
    expect(app.platform.phone.getState().isExecuting).toBe(false);
  });
});

describe('cancel', () => {
  it('ends an executing run without waiting for its step', async () => {
    const app = await startSlowApp();
    const runIds = await startRuns(app, 1);
    await app.runs.cancelRun(runIds[0]);
    expect(await getStatuses(app, runIds)).toEqual(['cancelled']);
  });

  it('ends a queued run before any of its steps', async () => {
    const app = await startSlowApp();
    const runIds = await startRuns(app, 4);
    await app.runs.cancelRun(runIds[3]);
    expect(await app.runs.getRun(runIds[3])).toMatchObject({
      status: 'cancelled',
      executedStepCount: 0,
    });
  });

  it('keeps a waiting run from resuming', async () => {
    const app = await startApp();
    const [runId] = await startRuns(app, 1, delayWorkflow);
    await app.runs.cancelRun(runId);
    await app.platform.clock.advance(3_600_000);
    expect(listPostedTitles(app.platform)).toEqual([]);
  });

  it.each([
    [
      'disabling',
      (app: TestApp) => app.workflows.setEnabled(delayWorkflow.id, false),
    ],
    [
      'deleting',
      (app: TestApp) => app.workflows.deleteWorkflow(delayWorkflow.id),
    ],
  ])(
    'follows from %s the workflow of a waiting run',
    async (_name, changeWorkflow) => {
      const app = await startApp();
      await saveEnabledWorkflow(app, delayWorkflow);
      const runIds = await startRuns(app, 1, delayWorkflow);
      await changeWorkflow(app);
      expect(await getStatuses(app, runIds)).toEqual(['cancelled']);
    },
  );

  it('follows when a run of a disabled workflow reaches a delay', async () => {
    const app = await startSlowApp();
    const workflow = createManualWorkflow(
      createNotifyNode('Notify'),
      createDelayNode('Wait', 3_600_000),
    );
    await saveEnabledWorkflow(app, workflow);
    const runIds = await startRuns(app, 1, workflow);
    await app.workflows.setEnabled(workflow.id, false);
    await app.platform.clock.advance(10_000);
    expect(await getStatuses(app, runIds)).toEqual(['cancelled']);
  });
});

describe('recovery', () => {
  it('fails a run with an unfinished effect as interrupted', async () => {
    const app = await startSlowApp();
    const [runId] = await startRuns(app, 1);
    const restartedApp = await restartApp(app);
    expect(await restartedApp.runs.waitForRun(runId)).toMatchObject({
      status: 'failed',
      error: 'Interrupted',
    });
  });

  it('executes a run that was still queued', async () => {
    const app = await startSlowApp();
    const runIds = await startRuns(app, 4);
    const restartedApp = await restartApp(app);
    await app.platform.clock.advance(10_000);
    expect((await restartedApp.runs.getRun(runIds[3]))?.status).toBe(
      'succeeded',
    );
  });

  it('resumes a delay with the whole values of earlier steps', async () => {
    const app = await startApp();
    const workflow = createManualWorkflow(
      createDelayNode('Wait', 3_600_000),
      createValueNode('Length', '{{T.text.length}}'),
    );
    const runId = await startRun(app, workflow, { text: '😀'.repeat(600_000) });
    await app.runs.waitUntilIdle();
    const restartedApp = await restartApp(app);
    await app.platform.clock.advance(3_600_000);
    expect(
      getStep(await restartedApp.runs.waitForRun(runId), 'Length').output.value,
    ).toBe(1_200_000);
  });

  it('resumes with the workflow as it was at the start', async () => {
    const app = await startApp();
    await app.workflows.saveWorkflow(delayWorkflow);
    await startRuns(app, 1, delayWorkflow);
    await app.workflows.saveWorkflow({
      ...createManualWorkflow(createNotifyNode('Edited')),
      id: delayWorkflow.id,
    });
    await restartApp(app);
    await app.platform.clock.advance(3_600_000);
    expect(listPostedTitles(app.platform)).toEqual(['Notify']);
  });
});
