import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { getTable, insertRows } from '../../../../dev/testing/tables';
import {
  restartApp,
  runWorkflow,
  startApp,
  startRun,
  type TestApp,
} from '../../../../dev/testing/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

function createInsert(table: string, label = 'Save') {
  return createNode('store.insert', label, {
    table,
    values: { note: 'expenses' },
  });
}

function listRowCounts() {
  return app.tables.state
    .getState()
    .map(({ name, rowCount }) => [name, rowCount]);
}

async function startDelayedInsert() {
  const delay = createNode('logic.delay', 'Wait', { durationMs: 5000 });
  const runId = await startRun(
    app,
    createManualWorkflow(delay, createInsert('expenses')),
  );
  await app.platform.clock.advance(1000);
  return runId;
}

async function finishRun(runId: string) {
  await app.platform.clock.advance(5000);
  return app.runs.waitForRun(runId);
}

describe('renameTable', () => {
  it('rewrites only the fields that name the table, in one write', async () => {
    const { id } = await app.tables.createTable('expenses');
    const query = createNode('store.query', 'Find', { table: 'EXPENSES' });
    await app.workflows.saveWorkflow(
      createManualWorkflow(
        createInsert('expenses'),
        query,
        createInsert('other', 'Log'),
      ),
    );
    app.platform.keyValueStore.resetMetrics();
    await app.tables.renameTable(id, ' spending ');
    expect(app.platform.keyValueStore.metrics.writeCount).toBe(1);
    expect(
      app.workflows.state.getState()[0]?.nodes.map(node => node.config),
    ).toEqual([
      {},
      { table: 'spending', values: { note: 'expenses' } },
      { table: 'spending' },
      { table: 'other', values: { note: 'expenses' } },
    ]);
  });

  it('changes neither the table nor its workflows when the write fails', async () => {
    const { id } = await app.tables.createTable('expenses');
    await app.workflows.saveWorkflow(
      createManualWorkflow(createInsert('expenses')),
    );
    app.platform.keyValueStore.setDiskFull(true);
    await expect(app.tables.renameTable(id, 'spending')).rejects.toMatchObject({
      code: 'engine.writeFailed',
    });
    expect(listRowCounts()).toEqual([['expenses', 0]]);
    expect(app.tables.listWorkflowsUsing('expenses')).toHaveLength(1);
  });

  it('sends the insert of a waiting run to the renamed table, also after a restart', async () => {
    const { id } = await app.tables.createTable('expenses');
    const runId = await startDelayedInsert();
    await app.tables.renameTable(id, 'spending');
    await app.tables.createTable('expenses');
    app = await restartApp(app);
    await finishRun(runId);
    expect(listRowCounts()).toEqual([
      ['expenses', 0],
      ['spending', 1],
    ]);
  });

  it('frees the old name for later runs', async () => {
    const { id } = await app.tables.createTable('expenses');
    await app.tables.renameTable(id, 'spending');
    await app.platform.clock.advance(1);
    await runWorkflow(app, createManualWorkflow(createInsert('expenses')));
    expect(listRowCounts()).toEqual([
      ['expenses', 1],
      ['spending', 0],
    ]);
  });
});

describe('deleteTable', () => {
  it('lets a run in flight create the table again', async () => {
    await insertRows(app, 'expenses', [{ amount: 1 }, { amount: 2 }]);
    const runId = await startDelayedInsert();
    await app.tables.deleteTable(getTable(app, 'expenses').id);
    expect((await finishRun(runId)).status).toBe('succeeded');
    expect(listRowCounts()).toEqual([['expenses', 1]]);
  });
});
