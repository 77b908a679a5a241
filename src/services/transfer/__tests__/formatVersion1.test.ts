// The fixtures are what version 1 wrote. Every later version must open them unchanged.
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import {
  getStep,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { parseExportFile } from '../../../workflow/exportFile';
import exportFile from './fixtures/exportV1.json';
import storage from './fixtures/storageV1.json';

describe('an export file of version 1', () => {
  it('opens with every node and edge unchanged', () => {
    expect(parseExportFile(JSON.stringify(exportFile))).toEqual(
      exportFile.workflows.map(({ lastRunStatus, ...workflow }) => workflow),
    );
  });
});

describe('stored data of version 1', () => {
  let app: TestApp;

  beforeEach(async () => {
    const platform = createFakePlatform();
    await platform.keyValueStore.setMany(storage.entries);
    platform.phone.setState({ secrets: storage.secrets });
    app = await startApp(platform);
  });

  afterEach(() => {
    expect(app.storageHealth.getState().corruptKeys).toEqual([]);
  });

  it('opens the workflows, each of them still valid', () => {
    const workflows = app.workflows.state.getState();
    expect(workflows.map(({ name, enabled }) => [name, enabled])).toEqual([
      ['Price check', false],
      ['Log my spending', true],
      ['Reply while driving', false],
      ['Morning briefing', false],
      ['Front door', true],
      ['Flashlight switch', false],
    ]);
    expect(workflows.map(app.workflows.getEnableRefusal).join('')).toBe('');
  });

  it('opens every run with its steps', async () => {
    const { summaries } = await app.runs.listRuns({});
    const runs = await Promise.all(
      summaries.map(({ id }) => app.runs.getRun(id)),
    );
    expect(runs.filter(run => run?.steps.length)).toHaveLength(13);
    expect(getStep(runs[0]!, 'Find amount').output.value).toBe(42.5);
  });

  it('resumes the waiting run when its delay ends', async () => {
    const run = await app.runs.findLatestRun({ status: 'running' });
    await app.platform.clock.advance(40 * 60_000);
    expect((await app.runs.getRun(run!.id))?.status).toBe('succeeded');
    expect(app.platform.phone.getState().postedNotifications).toMatchObject([
      { title: 'Did you lock the door?' },
    ]);
  });

  it('adds a new row to the stored ones', async () => {
    app.platform.notificationListener.receiveNotification({
      packageName: 'com.example.northbank',
      text: 'Spent 10.00 at Cafe',
    });
    await app.platform.clock.advance(0);
    expect(app.platform.phone.getState().postedNotifications).toMatchObject([
      { text: 'Spent this month: 200.42' },
    ]);
  });

  it('opens the settings', () => {
    expect(app.settings.state.getState()).toMatchObject({
      theme: 'dark',
      maxRunsKept: 250,
      webhookEnabled: true,
    });
  });

  it('finds the stored provider key', async () => {
    await app.ai.testKey('gemini');
    expect(
      app.platform.aiProviders.exchanges[0]?.request.headers,
    ).toMatchObject({
      'x-goog-api-key': 'sample-key-4f2a',
    });
  });
});
