import Big from 'big.js';

/** 1.2万, 1万5000 and 3만 5천: East Asian numbers count in ten thousands. */
const MYRIAD_PATTERN =
  /(?<![\d.,])(\d{1,4}(?:\.\d{1,4})?)[万萬만](?: ?(\d)[千천]|(\d,?\d{3}|\d{3})(?!\d))?/g;

/** Rewrites such numbers in digits alone. */
export function expandMyriads(text: string): string {
  return text.replace(
    MYRIAD_PATTERN,
    (_, myriads: string, thousands = '0', units = '0') =>
      new Big(myriads)
        .times(10_000)
        .plus(Number(thousands) * 1000)
        .plus(units.replace(',', ''))
        .toFixed(),
  );
}
