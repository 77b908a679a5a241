import { parse } from 'papaparse';
import { createAmountRows, insertRows } from '../../../../dev/testing/tables';
import { startApp } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';
import type { ExportFormat } from '../tableExport';

async function exportRows(format: ExportFormat, rows: JsonObject[]) {
  const app = await startApp();
  return app.tables.exportTable(
    await insertRows(app, 'expenses', rows),
    format,
  );
}

async function exportCells(rows: JsonObject[]) {
  const { content } = await exportRows('csv', rows);
  return parse<string[]>(content, { delimiter: ',', skipEmptyLines: true })
    .data;
}

describe('CSV', () => {
  it('has a header of every column, then the rows newest first', async () => {
    const cells = await exportCells([
      { amount: 1 },
      { shop: 'Café "A",\nB', tags: ['x'] },
    ]);
    expect(cells.map(line => line.slice(0, 4))).toEqual([
      ['amount', 'shop', 'tags', 'createdAt'],
      ['', 'Café "A",\nB', '["x"]', '2027-01-11T09:00:00.000Z'],
      ['1', '', '', '2027-01-11T09:00:00.000Z'],
    ]);
  });

  it.each([
    '=1+1',
    '+1+1',
    '-1+1',
    '@SUM(A1)',
    '\t=1',
    ' =1',
    '=A1\nB',
    '-5\n=1',
    '＝1',
  ])('keeps %j as text', async text => {
    const cells = await exportCells([{ [text]: text }]);
    expect(cells.map(line => line[0])).toEqual([`'${text}`, `'${text}`]);
  });

  it.each([-42.5, '-7', -1e-7])('keeps %j a number', async amount => {
    expect((await exportCells([{ amount }]))[1]?.[0]).toBe(String(amount));
  });

  it('quotes a cell that a semicolon separator would split', async () => {
    expect((await exportRows('csv', [{ note: 'a;=1' }])).content).toContain(
      '"a;=1"',
    );
  });

  it('has one line per row across pages', async () => {
    expect(await exportCells(createAmountRows(120))).toHaveLength(121);
  });
});

describe('JSON', () => {
  it('is an array of every row', async () => {
    const { content, fileName } = await exportRows(
      'json',
      createAmountRows(120),
    );
    expect(fileName).toMatch(/^expenses-2027-01-1\d\.json$/);
    expect(JSON.parse(content)).toMatchObject(createAmountRows(120).reverse());
  });

  it("keeps both a column named id and the row's own id", async () => {
    const { content } = await exportRows('json', [{ id: 7 }]);
    expect(JSON.parse(content)).toEqual([
      { id: 7, _id: expect.any(String), createdAt: expect.any(String) },
    ]);
  });
});
