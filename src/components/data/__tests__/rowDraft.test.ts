import {
  createRowValues,
  getCellNameProblem,
  type CellDraft,
} from '../rowDraft';

it.each([
  ['42.50', 'new', 42.5],
  [' -3 ', 'text', -3],
  ['42,50', 'number', 42.5],
  ['1,250', 'number', '1,250'],
  ['1,5', 'text', '1,5'],
  ['007', 'new', '007'],
  ['+4915112345678', 'new', '+4915112345678'],
  ['9007199254740993', 'number', '9007199254740993'],
] as const)('stores %j in a %s column as %j', (text, kind, expected) => {
  expect(createRowValues([{ name: 'value', text, kind }])).toEqual({
    value: expected,
  });
});

it('refuses a new column that is named like another', () => {
  const cells: CellDraft[] = [
    { name: 'amount', text: '1', kind: 'number' },
    { name: 'Amount ', text: '2', kind: 'new' },
  ];
  expect(getCellNameProblem(cells[1]!, cells)).toBe(
    'Another column has this name',
  );
});
