import fc from 'fast-check';
import { findNumber, SELECTION_MODES } from '../findNumber';
import { DECIMAL_SEPARATORS, type DecimalSeparator } from '../numberFormats';
import modelLabelledAmounts from './modelLabelledAmounts.json';

function findAmount(text: string, decimalSeparator: DecimalSeparator = 'auto') {
  return findNumber(text, { selectionMode: 'amount', decimalSeparator }).value;
}

it.each(modelLabelledAmounts)(
  'reads a bank message of the form $form as $expected',
  ({ text, expected }) => {
    expect(findAmount(text)).toBe(expected);
  },
);

it.each([
  ['1.299,00 €', 1299],
  ['$1,234', 1234],
  ['Rp 15.000', 15_000],
  ['1 299,-', 1299],
  ['12€99', 12.99],
  ['$12 99', 12.99],
  ['49. 99 $', 49.99],
  ['12,⁹⁹ €', 12.99],
  ['¥1,280', 1280],
  ['1万5000円', 15_000],
  ['IDR 35K', 35_000],
  ['$.50', 0.5],
  ['99¢', 0.99],
  ['1,859 €/l', 1.859],
  ['KWD 1,250', 1250],
  ['{"rate":1.234}', 1.234],
  ['$10.00-$20.00', 10],
  ['10 - 20 €', 10],
  ['Was $20 Now $15', 15],
  ['from £9.99/month', 9.99],
  ['2 for $5', 5],
  ['Gel 500 ml 4,99 €', 4.99],
  ['€79 €99', 79],
  ['(2,60 €/kg) 1,30 €', 1.3],
  ['$3.99/lb (was $4.99)', 3.99],
  ['50% off', null],
])('reads the price %j as %j', (text, expected) => {
  expect(findAmount(text)).toBe(expected);
});

it.each([
  ['a fee', 'A fee of $2.00 applied to your $250.00 withdrawal', 250],
  ['what remains', '$12.40 left after $68.12 at FreshCo', 68.12],
  ['a balance that directly follows', 'Покупка 540р Баланс: 12 430.55р', 540],
  ['an abbreviated balance', 'Avl. Bal. Rs 900, debit Rs 40', 40],
  ['a time with a point', 'At 10.30 you paid 900', 900],
  ['a masked card', 'Visa •••• 4242 22.10 Corner Shop', 22.1],
  ['a date directly after the amount', 'You paid $20 Jan 9 at Cafe', 20],
  ['a shop named like a time', 'Paid $12.30 AM PM Market. Bal $80.00', 12.3],
  ['bold markup', 'Paid Rs *500* to Ravi. Bal Rs 9,000', 500],
  ['an IBAN', 'DE89 3704 0044 0532 0130 00: 75', 75],
  ['a shop number beside the currency', 'Pantry 24 EUR 41', 41],
])('passes over %s', (_, text, expected) => {
  expect(findAmount(text)).toBe(expected);
});

it('finds no amount in a message with a one-time code', () => {
  expect(findAmount('Your OTP is 482913')).toBeNull();
});

it('takes a balance when the text holds no other sum', () => {
  expect(findAmount('Balance of card 4412: £512.08')).toBe(512.08);
});

it.each([
  ['1.234', '.', 1.234],
  ['1,234', ',', 1.234],
  ['KWD 1.234', ',', 1234],
] as const)(
  'reads %j with the decimal separator %j as %j',
  (text, separator, expected) => {
    expect(findAmount(text, separator)).toBe(expected);
  },
);

it('keeps every digit of an integer beyond 2^53', () => {
  expect(findAmount('9007199254740993')).toBe('9007199254740993');
});

it('accepts 20,000 numbers and refuses one more', () => {
  expect(findAmount('7; '.repeat(20_000))).toBe(7);
  expect(() => findAmount('7; '.repeat(20_001))).toThrow('data.tooManyNumbers');
});

it('reads back any amount in the common formats', () => {
  const formats = fc.constantFrom(
    [',', '.'],
    ['.', ','],
    ['\u00a0', ','],
    ['’', '.'],
    ['', ','],
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 2e9 }),
      formats,
      (cents, [group, mark]) => {
        const [units = '', fraction] = (cents / 100).toFixed(2).split('.');
        const text = `${units.replace(/\B(?=(\d{3})+$)/g, group)}${mark}${fraction}`;
        expect(findAmount(`Card *4412 paid ${text} EUR on 09/01/2027`)).toBe(
          cents / 100,
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

it('returns one of the finite candidates, or nothing, for any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ..."0 1 12 000 . , ' - / : € $ kwd 万 ٣ ⁹⁹ x* % k /l".split(' '),
      ' ',
      '\n',
    ),
    fc.fullUnicodeString({ maxLength: 3 }),
  );
  const options = fc.record({
    selectionMode: fc.constantFrom(...SELECTION_MODES),
    decimalSeparator: fc.constantFrom(...DECIMAL_SEPARATORS),
  });
  fc.assert(
    fc.property(
      fc.array(fragment, { maxLength: 20, size: 'max' }),
      options,
      (fragments, numberOptions) => {
        const { value, candidates } = findNumber(
          fragments.join(''),
          numberOptions,
        );
        expect([null, ...candidates]).toContain(value);
        expect(candidates.map(Number).every(Number.isFinite)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
