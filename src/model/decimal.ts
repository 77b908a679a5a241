import Big from 'big.js';

const DECIMAL_PATTERN = /^[+-]?(?:(?:0|[1-9]\d*)(?:\.\d+)?|\.\d+)$/;

/** True for text such as `-42.50`; false for `007`, `1e3` and `1,000`. */
function isPlainDecimal(text: string): boolean {
  return DECIMAL_PATTERN.test(text);
}

/** Returns a number itself, the value of a plain decimal text, or `null`. */
export function toNumber(value: unknown): number | null {
  if (typeof value === 'number') {
    return value;
  }
  return typeof value === 'string' && isPlainDecimal(value.trim())
    ? Number(value)
    : null;
}

/** Like `toNumber`, but exact: arithmetic on the result carries no floating-point error. */
export function toBig(value: unknown): Big | null {
  return toNumber(value) === null
    ? null
    : new Big(String(value).trim().replace(/^\+/, ''));
}

/** Converts an exact result to JSON. An integer beyond 2^53 becomes a string. */
export function fromBig(value: Big): number | string {
  // Adding 0 turns -0 into 0.
  const number = value.toNumber() + 0;
  return Math.abs(number) > Number.MAX_SAFE_INTEGER ? value.toFixed() : number;
}
