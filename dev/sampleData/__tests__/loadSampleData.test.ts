import { restartApp, startApp, type TestApp } from '../../testing/testApp';
import { loadSampleData } from '../loadSampleData';

describe('loadSampleData', () => {
  let app: TestApp;
  beforeAll(async () => {
    const emptyApp = await startApp();
    await loadSampleData(emptyApp);
    app = await restartApp(emptyApp);
  });

  it('stores workflows that can all be enabled', () => {
    expect(
      app.workflows.state.getState().map(app.workflows.getEnableRefusal),
    ).toEqual([null, null, null, null, null]);
  });

  it('stores a run of each lasting status', async () => {
    const { summaries } = await app.runs.listRuns({});
    expect(new Set(summaries.map(({ status }) => status))).toEqual(
      new Set(['running', 'succeeded', 'failed', 'cancelled', 'timed_out']),
    );
  });

  it('stores a row for each purchase', () => {
    expect(app.tables.findTable('expenses')?.rowCount).toBe(21);
  });
});
