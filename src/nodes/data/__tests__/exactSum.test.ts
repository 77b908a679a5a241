import Big from 'big.js';
import fc from 'fast-check';
import { createExactSum } from '../exactSum';

it('equals the decimal sum of any numbers and decimal texts', () => {
  const value = fc.oneof(
    fc.integer().map(cents => cents / 100),
    fc.integer({ min: 9e8, max: 1e9 }),
    fc.double({ min: -1e20, max: 1e20, noNaN: true }),
    fc.bigInt({ min: 0n, max: 10n ** 22n }).map(digits => `0.${digits}`),
  );
  fc.assert(
    fc.property(fc.array(value, { maxLength: 60, size: 'max' }), values => {
      const sum = createExactSum();
      values.forEach(sum.addValue);
      const expected = values.reduce<Big>(
        (total, item) => total.plus(item),
        new Big(0),
      );
      expect(sum.getTotal().eq(expected)).toBe(true);
    }),
    { seed: 1 },
  );
});
