import type Big from 'big.js';

const MAX_DECIMAL_COUNT = 8;

/** "1,284.30" or "38": grouped, and with at least two decimals if it has any. */
export function formatSum(sum: Big): string {
  const rounded = sum.round(MAX_DECIMAL_COUNT);
  const [integer = '', fraction] = rounded.abs().toFixed().split('.');
  const groups = [];
  for (let end = integer.length; end > 0; end -= 3) {
    groups.push(integer.slice(Math.max(0, end - 3), end));
  }
  const sign = rounded.lt(0) ? '−' : '';
  const decimals = fraction ? `.${fraction.padEnd(2, '0')}` : '';
  return sign + groups.reverse().join(',') + decimals;
}
