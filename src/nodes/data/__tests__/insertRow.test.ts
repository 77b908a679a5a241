import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { readAllRows } from '../../../../dev/testing/tables';
import {
  restartApp,
  runNode,
  runWorkflow,
  startApp,
} from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';

function createInsert(values: JsonObject, table = 'expenses') {
  return createNode('store.insert', 'Save', { table, values });
}

it('creates the table, and keeps the type of a token that fills a value', async () => {
  const app = await startApp();
  const node = createInsert({
    amount: '{{T.amount}}',
    note: 'Paid {{T.amount}}',
    count: 1,
  });
  const step = await runNode(app, node, { amount: 42.5 });
  const [row] = await readAllRows(app, 'expenses');
  expect(row?.values).toEqual({ amount: 42.5, note: 'Paid 42.5', count: 1 });
  expect(step.output).toEqual({ id: row?.id, values: row?.values });
});

it('loses no row when three runs insert at once', async () => {
  const app = await startApp();
  const workflow = createManualWorkflow(
    createInsert({ amount: '{{T.amount}}' }),
  );
  await Promise.all(
    [1, 2, 3].map(amount => runWorkflow(app, workflow, { amount })),
  );
  const rows = await readAllRows(await restartApp(app), 'expenses');
  expect(rows.map(row => row.values.amount).sort()).toEqual([1, 2, 3]);
});

it('keeps a column named __proto__ through a save and a restart', async () => {
  const firstApp = await startApp();
  await firstApp.workflows.saveWorkflow(
    createManualWorkflow(createInsert(JSON.parse('{"__proto__":"a"}'))),
  );
  const app = await restartApp(firstApp);
  await runWorkflow(app, app.workflows.state.getState()[0]!);
  const [row] = await readAllRows(app, 'expenses');
  expect(JSON.stringify(row?.values)).toBe('{"__proto__":"a"}');
});

it('fails on a row over the limit, and names the limit', async () => {
  const step = await runNode(
    await startApp(),
    createInsert({ text: '{{T.text}}' }),
    { text: 'é'.repeat(33_000) },
  );
  expect(step.error).toBe('This row is over the limit of 64 KB');
});

it('fails when the table name resolves to nothing', async () => {
  const step = await runNode(
    await startApp(),
    createInsert({ a: '1' }, '{{T.table}}'),
  );
  expect(step.errorCode).toBe('data.invalidTableName');
});
