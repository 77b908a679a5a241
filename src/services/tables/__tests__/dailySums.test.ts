import { getTable } from '../../../../dev/testing/tables';
import { startApp } from '../../../../dev/testing/testApp';
import { listDailySums } from '../dailySums';

it('sums each of the last 14 local days, and leaves older rows to the total', async () => {
  const app = await startApp();
  const rowIds: string[] = [];
  for (let day = 1; day <= 30; day++) {
    app.platform.clock.setTime(new Date(2027, 2, day, 23, 30));
    rowIds.push(
      (await app.tables.insertRow('ledger', { amount: day % 2 ? -day : day }))
        .id,
    );
  }
  await app.tables.deleteRow('ledger', rowIds[1]!);
  const column = getTable(app, 'ledger').columns[0]!;
  const sums = listDailySums(column, new Date(2027, 2, 31, 0, 30).getTime());
  expect(sums.map(({ sum }) => sum.toNumber())).toEqual([
    18, -19, 20, -21, 22, -23, 24, -25, 26, -27, 28, -29, 30, 0,
  ]);
  expect(column.sum).toBe('13');
});
