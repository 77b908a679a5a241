import Big from 'big.js';
import { formatSum } from '../formatSum';

it.each([
  ['1284.3', '1,284.30'],
  ['38', '38'],
  ['-1000000.125', '−1,000,000.125'],
  ['-0.000000001', '0'],
  ['9007199254740993', '9,007,199,254,740,993'],
])('formats %s as %s', (sum, expected) => {
  expect(formatSum(new Big(sum))).toBe(expected);
});
