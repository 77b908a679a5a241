export const DECIMAL_SEPARATORS = ['auto', '.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** Groups of three, or Indian groups of two, with one kind of separator. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,3}([.,' ])(?:\d{2,3}\1){0,6}\d{3})$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Returns the separator of a literal such as `1.234`, which has two readings. */
export function getAmbiguousSeparator(literal: string): '.' | ',' | null {
  return (
    (AMBIGUOUS_PATTERN.exec(literal)?.[1] as '.' | ',' | undefined) ?? null
  );
}

function findDecimalIndex(literal: string): number {
  const index = Math.max(literal.lastIndexOf('.'), literal.lastIndexOf(','));
  const isGrouping =
    literal.length - index === 4 &&
    (literal.indexOf(literal.charAt(index)) < index ||
      getAmbiguousSeparator(literal) !== null);
  return isGrouping ? -1 : index;
}

/**
 * Reads digits with grouping and a decimal mark, such as `1.234,56`.
 * @returns A plain decimal such as `1234.56`, or `null` if `literal` is not one number.
 */
export function parseLiteral(
  literal: string,
  decimalSeparator: DecimalSeparator,
): string | null {
  const index =
    decimalSeparator === 'auto'
      ? findDecimalIndex(literal)
      : literal.indexOf(decimalSeparator);
  const integer = index < 0 ? literal : literal.slice(0, index);
  const fraction = index < 0 ? '' : literal.slice(index + 1);
  const isValid = INTEGER_PATTERN.test(integer) && /^\d*$/.test(fraction);
  if (!isValid) {
    return null;
  }
  const digits = integer.replace(/\D/g, '') || '0';
  return fraction === '' ? digits : `${digits}.${fraction}`;
}
