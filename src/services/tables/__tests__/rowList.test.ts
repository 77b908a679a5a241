import {
  createAmountRows,
  getTable,
  insertRows,
} from '../../../../dev/testing/tables';
import { startApp, type TestApp } from '../../../../dev/testing/testApp';
import type { RowList } from '../rowList';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

async function openList(searchText = '') {
  const list = app.tables.createRowList(
    getTable(app, 'expenses').id,
    searchText,
  );
  list.open();
  await app.platform.clock.advance(0);
  return list;
}

function listAmounts(list: RowList) {
  return list.state.getState().rows.map(row => row.values.amount);
}

it('reads two pages to show the first rows of a large table', async () => {
  await insertRows(app, 'expenses', createAmountRows(1000));
  app.platform.keyValueStore.resetMetrics();
  const list = await openList();
  expect(listAmounts(list)[0]).toBe(1000);
  expect(app.platform.keyValueStore.metrics.readKeys).toHaveLength(2);
});

it('lists every row once when a run inserts between two loads', async () => {
  await insertRows(app, 'expenses', createAmountRows(100));
  const list = await openList();
  await app.tables.insertRow('expenses', { amount: 101 });
  await list.loadMore();
  expect(listAmounts(list)).toEqual(
    createAmountRows(101)
      .map(row => row.amount)
      .reverse(),
  );
  expect(list.state.getState().status).toBe('complete');
});

it('finds rows with every word of the search in any column, ignoring case', async () => {
  await insertRows(app, 'expenses', [
    { amount: 4.5, shop: 'Café', category: 'Food' },
    { amount: 9, shop: 'Café', category: 'Gifts' },
    ...createAmountRows(200),
  ]);
  expect(listAmounts(await openList('food CAFÉ'))).toEqual([4.5]);
});

it('finds a number by its form with trailing zeros', async () => {
  await insertRows(app, 'expenses', [{ amount: 42.5 }, { amount: 42 }]);
  expect(listAmounts(await openList('42.50'))).toEqual([42.5]);
});

it('adds only those new rows that belong to its table and search', async () => {
  await app.tables.createTable('expenses');
  const list = await openList('cafe');
  await app.tables.insertRow('other', { amount: 1, shop: 'Cafe' });
  await insertRows(app, 'expenses', [
    { amount: 2, shop: 'Cafe' },
    { amount: 3, shop: 'Rail' },
  ]);
  expect(listAmounts(list)).toEqual([2]);
});

it('drops a deleted row', async () => {
  const { id } = await app.tables.insertRow('expenses', { amount: 1 });
  const list = await openList();
  await app.tables.deleteRow(getTable(app, 'expenses').id, id);
  expect(listAmounts(list)).toEqual([]);
});

it('stops reading once it is closed', async () => {
  const table = await insertRows(app, 'expenses', createAmountRows(500));
  app.platform.keyValueStore.resetMetrics();
  app.tables.createRowList(table.id, 'absent').open()();
  await app.platform.clock.advance(0);
  expect(app.platform.keyValueStore.metrics.readKeys).toHaveLength(2);
});

it('loads again after a failed read', async () => {
  await app.tables.insertRow('expenses', { amount: 1 });
  jest
    .spyOn(app.platform.keyValueStore, 'getMany')
    .mockRejectedValueOnce(new Error('I/O error'));
  const list = await openList();
  expect(list.state.getState().status).toBe('failed');
  await list.loadMore();
  expect(listAmounts(list)).toEqual([1]);
});

it('finds only the equal number for a search with trailing zeros', async () => {
  await insertRows(app, 'expenses', [{ amount: 5 }, { amount: 15.75 }]);
  expect(listAmounts(await openList('5.00'))).toEqual([5]);
});
