import {
  createAmountRows,
  getTable,
  insertRows,
  readAllRows,
} from '../../../../dev/testing/tables';
import {
  restartApp,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { MAX_ROW_BYTES } from '../../../model/limits';
import { getPageKey, getTableKey, TABLE_INDEX_KEY } from '../tableRecords';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

async function readAmounts(tableName = 'expenses') {
  return (await readAllRows(app, tableName)).map(row => row.values.amount);
}

async function measureStorage(action: () => Promise<unknown>) {
  app.platform.keyValueStore.resetMetrics();
  await action();
  return app.platform.keyValueStore.metrics;
}

describe('tables', () => {
  it('finds a table whatever the case and outer spaces of its name', async () => {
    await app.tables.insertRow('Expenses', { amount: 1 });
    await app.tables.insertRow(' EXPENSES ', { amount: 2 });
    expect(app.tables.state.getState()).toMatchObject([
      { name: 'Expenses', rowCount: 2 },
    ]);
  });

  it.each(['', ' ', 'EXPENSES', 'x'.repeat(61), '{{T.name}}'])(
    'refuses the name "%s"',
    async name => {
      await app.tables.createTable('expenses');
      await expect(app.tables.createTable(name)).rejects.toMatchObject({
        code: 'data.invalidTableName',
      });
    },
  );

  it('renames a table to another case of its own name', async () => {
    const { id } = await app.tables.createTable('expenses');
    await app.tables.renameTable(id, 'Expenses');
    expect(getTable(await restartApp(app), 'expenses').name).toBe('Expenses');
  });

  it('leaves no key of a deleted table', async () => {
    const { id } = await insertRows(app, 'expenses', createAmountRows(120));
    await app.tables.deleteTable(id);
    expect(
      JSON.stringify([...app.platform.keyValueStore.entries]),
    ).not.toContain(id);
  });
});

describe('rows', () => {
  it('lists rows newest first across pages and restarts', async () => {
    await insertRows(app, 'expenses', createAmountRows(70));
    app = await restartApp(app);
    await app.tables.insertRow('expenses', { amount: 71 });
    expect(await readAmounts()).toEqual(
      Array.from({ length: 71 }, (_, index) => 71 - index),
    );
  });

  it('loses no row of concurrent inserts into a new table', async () => {
    await Promise.all(
      createAmountRows(120).map(values =>
        app.tables.insertRow('expenses', values),
      ),
    );
    expect(new Set(await readAmounts()).size).toBe(120);
    expect(app.tables.state.getState()).toMatchObject([{ rowCount: 120 }]);
  });

  it('writes nothing for an insert that is cancelled while it waits', async () => {
    const controller = new AbortController();
    const insert = app.tables.insertRow(
      'expenses',
      { amount: 1 },
      { signal: controller.signal },
    );
    controller.abort();
    await expect(insert).rejects.toMatchObject({ code: 'engine.cancelled' });
    expect(app.tables.state.getState()).toEqual([]);
  });

  it('keeps columns named like object properties', async () => {
    const json = '{"__proto__":5,"constructor":"a","id":"b","createdAt":"c"}';
    await app.tables.insertRow('expenses', JSON.parse(json));
    app = await restartApp(app);
    const [row] = await readAllRows(app, 'expenses');
    expect(JSON.stringify(row?.values)).toBe(json);
    expect(getTable(app, 'expenses').columns[0]).toMatchObject({
      name: '__proto__',
      sum: '5',
    });
  });

  it('accepts a row of 64 KB and refuses one more byte', async () => {
    const text = 'x'.repeat(MAX_ROW_BYTES - '{"text":""}'.length);
    await app.tables.insertRow('notes', { text });
    await expect(
      app.tables.insertRow('notes', { text: `${text}x` }),
    ).rejects.toMatchObject({
      code: 'data.rowTooLarge',
      parameters: { limit: 64 },
    });
    expect(getTable(app, 'notes').rowCount).toBe(1);
  });

  it.each([1, 50, 51, 130])(
    'deletes row %i of 130 and subtracts it from the totals',
    async amount => {
      await insertRows(app, 'expenses', createAmountRows(130));
      const row = (await readAllRows(app, 'expenses'))[130 - amount]!;
      await app.tables.deleteRow(getTable(app, 'expenses').id, row.id);
      expect(await readAmounts()).not.toContain(amount);
      const sum = String(8515 - amount);
      expect(getTable(app, 'expenses')).toMatchObject({
        rowCount: 129,
        columns: [{ sum, dailySums: { [row.day]: sum } }],
      });
    },
  );

  it('counts a row that is deleted twice at once only once', async () => {
    await app.tables.insertRow('expenses', { amount: 1 });
    const { id } = await app.tables.insertRow('expenses', { amount: 2 });
    await Promise.all([
      app.tables.deleteRow(getTable(app, 'expenses').id, id),
      app.tables.deleteRow(getTable(app, 'expenses').id, id),
    ]);
    expect(getTable(app, 'expenses').rowCount).toBe(1);
  });

  it('removes a column with its last row', async () => {
    await app.tables.insertRow('expenses', { amount: 1 });
    const { id } = await app.tables.insertRow('expenses', { amuont: 2 });
    await app.tables.deleteRow(getTable(app, 'expenses').id, id);
    expect(getTable(app, 'expenses').columns).toMatchObject([
      { name: 'amount' },
    ]);
  });

  it('keeps sums free of floating-point error', async () => {
    const table = await insertRows(app, 'expenses', [
      { amount: 0.1 },
      { amount: '0.2' },
      { amount: 'n/a' },
    ]);
    expect(table.columns).toMatchObject([
      { sum: '0.3', numberCount: 2, textCount: 1 },
    ]);
  });
});

describe('cost', () => {
  it('reads no rows at launch', async () => {
    await insertRows(app, 'expenses', createAmountRows(200));
    const { readKeys } = await measureStorage(() => restartApp(app));
    expect(readKeys.filter(key => key.startsWith('table-page:'))).toEqual([]);
  });

  it('writes as much per insert into a large table as into an empty one', async () => {
    const rows = Array(50).fill({ amount: 1 });
    const first = await measureStorage(() => insertRows(app, 'expenses', rows));
    await insertRows(app, 'expenses', Array(2000).fill({ amount: 1 }));
    const later = await measureStorage(() => insertRows(app, 'expenses', rows));
    expect(later.writeCount).toBe(50);
    expect(later.bytesWritten / first.bytesWritten).toBeLessThan(1.05);
  });
});

describe('scans', () => {
  it('yields through the clock once it has blocked for a frame, and can be cancelled there', async () => {
    const { clock } = app.platform;
    const { id } = await insertRows(app, 'expenses', createAmountRows(200));
    const controller = new AbortController();
    const visitRows = jest.fn(() => {
      clock.setTime(clock.now() + 20);
      clock.startTimer(0, () => controller.abort());
      return true;
    });
    const outcome = app.nodeServices.tables
      .scanRows(id, { signal: controller.signal, visitRows })
      .catch(error => error.code);
    await clock.advance(100);
    expect(await outcome).toBe('engine.cancelled');
    expect(visitRows).toHaveBeenCalledTimes(1);
  });

  it('fails when its table is deleted meanwhile', async () => {
    const { id } = await insertRows(app, 'expenses', createAmountRows(700));
    const scan = app.nodeServices.tables
      .scanRows(id, { visitRows: () => true })
      .catch(error => error.code);
    await app.tables.deleteTable(id);
    expect(await scan).toBe('data.tableMissing');
  });
});

describe('faults', () => {
  it('reports a failed insert and shows nothing as saved', async () => {
    app.platform.keyValueStore.setDiskFull(true);
    await expect(
      app.tables.insertRow('expenses', { amount: 1 }),
    ).rejects.toMatchObject({ code: 'engine.writeFailed' });
    expect(app.tables.state.getState()).toEqual([]);
  });

  it.each([1, 2, 3])(
    'keeps rows and totals in step when killed at insert %i',
    async writeNumber => {
      await insertRows(app, 'expenses', createAmountRows(49));
      app.platform.keyValueStore.haltAtWrite(writeNumber);
      void insertRows(app, 'expenses', createAmountRows(3));
      await app.platform.clock.advance(0);
      app = await restartApp(app);
      const amounts = (await readAmounts()) as number[];
      expect(amounts).toHaveLength(48 + writeNumber);
      expect(getTable(app, 'expenses')).toMatchObject({
        rowCount: amounts.length,
        columns: [
          { sum: String(amounts.reduce((sum, amount) => sum + amount)) },
        ],
      });
    },
  );

  it.each([2, 3])(
    'finishes a deletion that was killed at write %i',
    async writeNumber => {
      const { id } = await insertRows(app, 'expenses', createAmountRows(120));
      app.platform.keyValueStore.haltAtWrite(writeNumber);
      void app.tables.deleteTable(id);
      await app.platform.clock.advance(0);
      app = await restartApp(app);
      expect(app.tables.state.getState()).toEqual([]);
      expect(
        JSON.stringify([...app.platform.keyValueStore.entries]),
      ).not.toContain(id);
    },
  );

  async function insertAfterCorruptPage() {
    const { id } = await insertRows(app, 'expenses', createAmountRows(60));
    const key = getPageKey(id, 1);
    app.platform.keyValueStore.entries.set(key, '{"rows":[');
    await app.tables.insertRow('expenses', { amount: 61 });
    return key;
  }

  it('keeps and reports a corrupt page', async () => {
    const key = await insertAfterCorruptPage();
    expect(app.storageHealth.getState().corruptKeys).toEqual([key]);
    expect(app.platform.keyValueStore.entries.get(key)).toBe('{"rows":[');
  });

  it('reads and appends around a corrupt page', async () => {
    await insertAfterCorruptPage();
    expect((await readAmounts()).slice(0, 2)).toEqual([61, 50]);
  });

  it.each([
    ['table record', getTableKey],
    ['index', () => TABLE_INDEX_KEY],
  ])('rebuilds a corrupt %s', async (_, getKey) => {
    const table = await insertRows(app, 'expenses', createAmountRows(60));
    app.platform.keyValueStore.entries.set(getKey(table.id), '?');
    app = await restartApp(app);
    expect(app.tables.state.getState()).toEqual([table]);
    expect(app.storageHealth.getState().corruptKeys).toEqual([
      getKey(table.id),
    ]);
  });

  it('has a row until it is deleted', async () => {
    const row = await app.tables.insertRow('expenses', { amount: 1 });
    const { id } = await insertRows(app, 'expenses', createAmountRows(60));
    expect(await app.tables.hasRow(id, row.id)).toBe(true);
    await app.tables.deleteRow(id, row.id);
    expect(await app.tables.hasRow(id, row.id)).toBe(false);
  });

  it('holds no table after Clear all data', async () => {
    await app.tables.insertRow('expenses', { amount: 1 });
    await app.clearAllData();
    expect(app.tables.state.getState()).toEqual([]);
  });
});
