import { createManualWorkflow } from '../../../../dev/testing/factories';
import {
  createDelayNode,
  createNotifyNode,
  createValueNode,
  listPostedTitles,
} from '../../../../dev/testing/sampleNodes';
import {
  getStep,
  restartApp,
  runWorkflow,
  startApp,
  startRun,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { getRunKeys } from '../../../storage/runs/runRecords';

const DELAY_MS = 3_600_000;
const LARGE_PAYLOAD = { text: 'x'.repeat(400_000) };
const delayWorkflow = createManualWorkflow(
  createDelayNode('Wait', DELAY_MS),
  createNotifyNode('Notify', '{{T.text.length}}'),
);

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

async function startWaitingRun(workflow = delayWorkflow) {
  const runId = await startRun(app, workflow, LARGE_PAYLOAD);
  await app.platform.clock.advance(0);
  return runId;
}

async function restartAndResume(runId: string) {
  app = await restartApp(app);
  await app.platform.clock.advance(DELAY_MS);
  return app.runs.waitForRun(runId);
}

describe('a large value', () => {
  it('is written once, however many effects follow', async () => {
    const writtenKeys: string[] = [];
    app.platform.keyValueStore.beforeWrite = changes =>
      writtenKeys.push(
        ...changes.filter(([, value]) => value !== null).map(([key]) => key),
      );
    const { id } = await runWorkflow(
      app,
      createManualWorkflow(createNotifyNode('A'), createNotifyNode('B')),
      LARGE_PAYLOAD,
    );
    expect(
      writtenKeys.filter(key => key === getRunKeys(id).largeValues),
    ).toHaveLength(1);
  });

  it('reaches a later step whole after a restart', async () => {
    const run = await restartAndResume(await startWaitingRun());
    expect(getStep(run, 'Notify').input.text).toBe('400000');
  });

  it('does not return after a restart once its variable holds a small one', async () => {
    const setLarge = createValueNode('Large', '{{T.text}}');
    const setSmall = createValueNode('Small', 'small');
    setSmall.config.name = 'Large variable';
    const runId = await startWaitingRun(
      createManualWorkflow(
        setLarge,
        createNotifyNode('First'),
        setSmall,
        createDelayNode('Wait', DELAY_MS),
        createNotifyNode('Second', '{{Large variable}}'),
      ),
    );
    const run = await restartAndResume(runId);
    expect(getStep(run, 'Second').input.text).toBe('small');
  });

  it('fails its run when its record is corrupt', async () => {
    const runId = await startWaitingRun();
    app.platform.keyValueStore.entries.set(getRunKeys(runId).largeValues, '?');
    expect((await restartAndResume(runId)).status).toBe('failed');
  });

  it('is deleted when its run ends', async () => {
    await restartAndResume(await startWaitingRun());
    expect([...app.platform.keyValueStore.entries.keys()].join()).not.toContain(
      'large-values',
    );
  });
});

it('executes a waiting run once after a repeated start', async () => {
  const runId = await startWaitingRun();
  await app.runs.start([]);
  await app.platform.clock.advance(DELAY_MS);
  expect((await app.runs.getRun(runId))?.status).toBe('succeeded');
  expect(listPostedTitles(app.platform)).toEqual(['Notify']);
});

describe('a run that was cancelled while writes failed', () => {
  it('is stored as cancelled once a write succeeds', async () => {
    const runId = await startWaitingRun();
    app.platform.keyValueStore.setDiskFull(true);
    await app.runs.cancelRun(runId);
    app.platform.keyValueStore.setDiskFull(false);
    await app.tables.createTable('expenses');
    await app.platform.clock.advance(0);
    expect((await restartAndResume(runId)).status).toBe('cancelled');
  });

  it('does not resume if only removals succeeded', async () => {
    const runId = await startWaitingRun();
    app.platform.keyValueStore.beforeWrite = changes => {
      if (changes.some(([, value]) => value !== null)) {
        throw new Error('SQLITE_FULL');
      }
    };
    await app.runs.cancelRun(runId);
    app.platform.keyValueStore.beforeWrite = null;
    await restartAndResume(runId);
    expect(listPostedTitles(app.platform)).not.toContain('Notify');
  });
});
