import { getTable } from '../../../../dev/testing/tables';
import { startApp } from '../../../../dev/testing/testApp';
import { listDailySums } from '../dailySums';

/** Inserts one row on each of 30 days: -1, 2, -3 and so on. */
async function startAppWithLedger() {
  const app = await startApp();
  const rowIds: string[] = [];
  for (let day = 1; day <= 30; day++) {
    app.platform.clock.setTime(new Date(2027, 2, day, 23, 30));
    const amount = day % 2 ? -day : day;
    rowIds.push((await app.tables.insertRow('ledger', { amount })).id);
  }
  return { app, rowIds };
}

it('sums each of the last 14 local days', async () => {
  const { app } = await startAppWithLedger();
  const column = getTable(app, 'ledger').columns[0]!;
  const sums = listDailySums(column, new Date(2027, 2, 31, 0, 30).getTime());
  expect(sums.map(({ sum }) => sum.toNumber())).toEqual([
    18, -19, 20, -21, 22, -23, 24, -25, 26, -27, 28, -29, 30, 0,
  ]);
});

it('changes only the total when a row of an evicted day is deleted', async () => {
  const { app, rowIds } = await startAppWithLedger();
  const { id, columns } = getTable(app, 'ledger');
  await app.tables.deleteRow(id, rowIds[1]!);
  const column = getTable(app, 'ledger').columns[0]!;
  expect(column.sum).toBe('13');
  expect(column.dailySums).toEqual(columns[0]!.dailySums);
});
