import { createNode } from '../../../../dev/testing/factories';
import { createAmountRows, insertRows } from '../../../../dev/testing/tables';
import {
  runNode,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

function runQuery(config: JsonObject, payload?: JsonObject) {
  return runNode(
    app,
    createNode('store.query', 'Find', { table: 'expenses', ...config }),
    payload,
  );
}

async function insertAt(time: Date, rows: JsonObject[]) {
  app.platform.clock.setTime(time);
  await insertRows(app, 'expenses', rows);
}

it('treats a table that does not exist as empty, and does not create it', async () => {
  const { output } = await runQuery({ sumField: 'amount' });
  expect(output).toEqual({
    rows: [],
    firstRow: null,
    rowCount: 0,
    sum: 0,
    rowsText: '',
  });
  expect(app.tables.state.getState()).toEqual([]);
});

it('returns rows newest first with their id and time, and one line of text each', async () => {
  await insertAt(new Date(2027, 0, 12, 9, 37), [
    { amount: 1, shop: 'A\nB' },
    { amount: 0, shop: '' },
  ]);
  const { output } = await runQuery({});
  expect(output.firstRow).toEqual({
    amount: 0,
    shop: '',
    id: expect.any(String),
    createdAt: expect.any(String),
  });
  expect(output.rowsText).toBe(
    '2027-01-12 09:37 · amount: 0\n2027-01-12 09:37 · amount: 1, shop: A B',
  );
});

describe.each(['all', 'today'])('with the period %s', period => {
  it('counts and sums every match, whatever the limit', async () => {
    await insertRows(app, 'expenses', createAmountRows(120));
    const { output } = await runQuery({ period, limit: 2, sumField: 'Amount' });
    expect(output).toMatchObject({
      rows: [{ amount: 120 }, { amount: 119 }],
      rowCount: 120,
      sum: 7260,
    });
  });

  it('sums exactly, and warns of the rows without a number', async () => {
    await insertRows(app, 'expenses', [
      { amount: 0.1 },
      { amount: '0.20' },
      { amount: 'n/a' },
      { shop: 'A' },
    ]);
    const step = await runQuery({ period, sumField: 'amount' });
    expect(step.output.sum).toBe(0.3);
    expect(step.warnings).toEqual([
      'The sum skips 2 rows with no number in “amount”',
    ]);
  });
});

it('matches the rows that meet every condition, and none that cannot be compared', async () => {
  await insertRows(app, 'expenses', [
    { amount: 100, category: 'Food' },
    { amount: 5, category: 'Food' },
    { amount: 'n/a', category: 'Food' },
    { amount: 100, category: 'Travel' },
  ]);
  const filter = [
    { field: 'amount', operator: '>', value: '{{T.minimum}}' },
    { field: 'category', operator: 'equals', value: 'food' },
  ];
  const { output } = await runQuery({ filter }, { minimum: 40 });
  expect(output.rows).toMatchObject([{ amount: 100, category: 'Food' }]);
});

it('reads an absent column as empty, and warns that no row has it', async () => {
  await insertRows(app, 'expenses', [{ amount: 1 }]);
  const step = await runQuery({
    filter: [{ field: 'constructor', operator: 'isEmpty' }],
  });
  expect(step.output.rowCount).toBe(1);
  expect(step.warnings).toEqual(['No row has a column named “constructor”']);
});

it("prefers a column named id, and offers the row's own id as _id", async () => {
  const row = await app.tables.insertRow('expenses', { id: 7 });
  const { output } = await runQuery({
    filter: [{ field: 'id', operator: 'equals', value: '7' }],
  });
  expect(output.firstRow).toMatchObject({ id: 7, _id: row.id });
});

it.each([
  ['today', 1],
  ['last24Hours', 2],
  ['last7Days', 3],
  ['thisMonth', 4],
  ['all', 5],
])(
  'counts the rows of the period %s in local time',
  async (period, expectedCount) => {
    const times = [
      new Date(2027, 0, 31, 23, 59),
      new Date(2027, 1, 1),
      new Date(2027, 1, 13, 12),
      new Date(2027, 1, 19, 23, 59),
      new Date(2027, 1, 20),
    ];
    for (const time of times) {
      await insertAt(time, [{ amount: 1 }]);
    }
    app.platform.clock.setTime(new Date(2027, 1, 20, 12));
    expect((await runQuery({ period })).output.rowCount).toBe(expectedCount);
  },
);

it('stops reading at the start of the period', async () => {
  await insertAt(new Date(2027, 1, 1), createAmountRows(1000));
  await insertAt(new Date(2027, 1, 2), createAmountRows(3));
  app.platform.keyValueStore.resetMetrics();
  await runQuery({ period: 'today' });
  const { readKeys } = app.platform.keyValueStore.metrics;
  expect(readKeys.filter(key => key.startsWith('table-page:'))).toHaveLength(2);
});

it('finds the rows of a period behind rows from a clock that was set back', async () => {
  await insertAt(new Date(2027, 1, 2, 8), [{ amount: 1 }]);
  await insertAt(new Date(2020, 0, 1), createAmountRows(200));
  await insertAt(new Date(2027, 1, 2, 9), [{ amount: 2 }]);
  expect(
    (await runQuery({ period: 'today', sumField: 'amount' })).output.sum,
  ).toBe(3);
});

it('fails when the returned rows exceed 5 MB', async () => {
  await insertRows(
    app,
    'expenses',
    Array(90).fill({ text: 'x'.repeat(60_000) }),
  );
  expect((await runQuery({})).errorCode).toBe('data.resultTooLarge');
});

it.each([
  [{ field: '', operator: 'equals' }, 'Choose a column'],
  [{ field: 'amount', operator: '>' }, 'Add a value to compare'],
  [
    { field: 'shop', operator: 'matchesRegex', value: '(' },
    'Check the pattern',
  ],
])(
  'refuses to run with the condition %j',
  async (condition, expectedReason) => {
    await expect(runQuery({ filter: [condition] })).rejects.toThrow(
      expectedReason,
    );
  },
);
