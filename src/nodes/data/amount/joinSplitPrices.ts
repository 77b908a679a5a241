import { matchCurrencyPrefix, matchCurrencySuffix } from './currencies';

const MAX_BARE_PRICE_LENGTH = 40;
/** 12€99, where the symbol stands for the decimal mark; but not the two prices `€79 €99`. */
const SYMBOL_AS_MARK_PATTERN =
  /(?<![.,]\d\d|€\s?\d{1,6})(?<=\d)(?:€|\s?€\s?(?=\d\d\s?(?:$|ttc|ht|\*)))(\d\d)(?![.,]?\d|\s?[€%])/g;
const BARE_PRICE_PATTERN = /^(\D*)(\d[\d.,\s]*\d)(\D*)$/;

function joinDigits(digits: string, hasCurrency: boolean): string {
  const joined = digits.replace(/\s?([.,])\s?/g, '$1');
  return hasCurrency
    ? joined.replace(
        /^(\d+|\d{1,3}(?:[ .,]\d{3})+)\s(\d\d)$/,
        (_, units: string, cents: string) =>
          units.includes('.') ? `${units},${cents}` : `${units}.${cents}`,
      )
    : joined;
}

/**
 * Shops style the cents apart from the units, so that their text reads `12€99`,
 * `$12 99` or `49. 99`. Spaces are removed only when `text` is nothing but a price.
 */
export function joinSplitPrices(text: string): string {
  const joined = text.replace(SYMBOL_AS_MARK_PATTERN, ',$1€');
  const match =
    joined.length <= MAX_BARE_PRICE_LENGTH && BARE_PRICE_PATTERN.exec(joined);
  if (!match) {
    return joined;
  }
  const [, before = '', digits = '', after = ''] = match;
  const isBare =
    before === matchCurrencyPrefix(before) &&
    after === matchCurrencySuffix(after);
  return isBare
    ? before + joinDigits(digits, before + after !== '') + after
    : joined;
}
