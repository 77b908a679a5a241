import { createManualWorkflow } from '../../../../dev/testing/factories';
import {
  createDelayNode,
  createFailingNode,
  createValueNode,
} from '../../../../dev/testing/sampleNodes';
import {
  getStep,
  restartApp,
  runWorkflow,
  startApp,
  startRun,
} from '../../../../dev/testing/testApp';
import type { TestApp } from '../../../../dev/testing/testApp';

const workflow = createManualWorkflow(createValueNode('Set', '{{T.text}}'));

async function runRepeatedly(app: TestApp, runCount: number) {
  const runIds: string[] = [];
  for (let index = 0; index < runCount; index++) {
    runIds.push((await runWorkflow(app, workflow, { text: 'a' })).id);
  }
  await app.runs.waitUntilIdle();
  return runIds;
}

async function listRunIds(app: TestApp, filter = {}) {
  return (await app.runs.listRuns(filter)).summaries.map(({ id }) => id);
}

const setMaxRunsKept = (app: TestApp, maxRunsKept: number) =>
  app.settings.update(settings => ({ ...settings, maxRunsKept }));

describe('listing', () => {
  it('pages through every run, newest first', async () => {
    const app = await startApp();
    const runIds = await runRepeatedly(app, 70);
    const firstPage = await app.runs.listRuns({});
    const secondPage = await app.runs.listRuns({}, firstPage.nextCursor);
    expect(
      [...firstPage.summaries, ...secondPage.summaries].map(({ id }) => id),
    ).toEqual(runIds.reverse());
  });

  it('finds an old run by its status', async () => {
    const app = await startApp();
    const failedRun = await runWorkflow(
      app,
      createManualWorkflow(createFailingNode('Bad')),
    );
    await runRepeatedly(app, 60);
    expect(await listRunIds(app, { status: 'failed' })).toEqual([failedRun.id]);
  });

  it('remembers the last run of a workflow across a restart', async () => {
    const app = await startApp();
    await app.workflows.saveWorkflow(workflow);
    const runIds = await runRepeatedly(app, 2);
    expect(
      (await restartApp(app)).runs.state.getState().lastRuns.get(workflow.id)
        ?.id,
    ).toBe(runIds[1]);
  });

  it('reads no finished run at launch', async () => {
    const app = await startApp();
    await runRepeatedly(app, 5);
    app.platform.keyValueStore.resetMetrics();
    await restartApp(app);
    expect(
      app.platform.keyValueStore.metrics.readKeys.filter(key =>
        key.startsWith('run-'),
      ),
    ).toEqual([]);
  });
});

describe('step log', () => {
  it('truncates and marks a value over 32 KB', async () => {
    const step = getStep(
      await runWorkflow(await startApp(), workflow, {
        text: 'x'.repeat(40_000),
      }),
      'Set',
    );
    expect(step).toMatchObject({
      isTruncated: true,
      output: { value: expect.stringMatching(/^x{32000,32768}…$/) },
    });
  });

  it('keeps the trigger payload whole', async () => {
    const app = await startApp();
    const payload = { text: 'é'.repeat(900_000) };
    const { id } = await runWorkflow(app, workflow, payload);
    expect(
      (await (await restartApp(app)).runs.getRun(id))?.triggerPayload,
    ).toEqual(payload);
  });
});

describe('pruning', () => {
  it('keeps only the newest runs', async () => {
    const app = await startApp();
    await setMaxRunsKept(app, 3);
    const runIds = await runRepeatedly(app, 5);
    expect(await listRunIds(app)).toEqual(runIds.slice(2).reverse());
  });

  it('leaves no record of a pruned run', async () => {
    const app = await startApp();
    await setMaxRunsKept(app, 1);
    const { id } = await runWorkflow(app, workflow, {
      text: 'x'.repeat(700_000),
    });
    await runRepeatedly(app, 1);
    expect(
      [...app.platform.keyValueStore.entries.keys()].filter(key =>
        key.includes(id),
      ),
    ).toEqual([]);
  });

  it('spares an unfinished run', async () => {
    const app = await startApp();
    await setMaxRunsKept(app, 2);
    const waitingRunId = await startRun(
      app,
      createManualWorkflow(createDelayNode('Wait', 60_000)),
    );
    const runIds = await runRepeatedly(app, 4);
    expect(await listRunIds(app)).toEqual([runIds[3], runIds[2], waitingRunId]);
  });

  it('applies a lower limit at once', async () => {
    const app = await startApp();
    await runRepeatedly(app, 5);
    await setMaxRunsKept(app, 2);
    await app.platform.clock.advance(0);
    expect(app.runs.state.getState().runCount).toBe(2);
  });
});
