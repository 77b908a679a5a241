import { createWordPattern, createWordSource } from './wordPatterns';

// ISO 4217, without the codes that are also common words, such as ALL and TOP.
const CODES = `
  aed afn amd aoa ars aud azn bam bbd bdt bgn bhd bif bnd bob brl bsd bwp byn
  bzd cad cdf chf clp cny cop crc cve czk djf dkk dop dzd egp etb eur fjd gbp
  gel ghs gmd gnf gtq gyd hkd hnl hrk htg huf idr ils inr iqd irr isk jmd jod
  jpy kes kgs khr krw kwd kzt lak lbp lkr lrd lyd mad mdl mga mkd mmk mnt mop
  mur mvr mwk mxn myr mzn nad ngn nio nok npr nzd omr pen pgk php pkr pln pyg
  qar ron rsd rub rur rwf sar scr sdg sek sgd sle srd syp thb tjs tmt tnd try
  ttd twd tzs uah ugx usd uyu uzs ves vnd xaf xcd xof xpf yer zar zmw
  btc eth usdt usdc rmb`;

const ABBREVIATIONS = `
  rs rp rm kr kč kc zł zl ft lei tl kn din fr sfr ksh kshs tsh ush shs tk gs bs
  s/ fcfa cfa dh dhs sr qr kd bd jd ro dt nis n r đ р руб грн лв дин ден тг сум
  сом ر.س د.إ د.ك د.ب ر.ع ر.ق ج.م د.أ ش"ח ש"ח रु`;

const NAMES = `
  dollar* dólar* bucks euro euros pound pounds rupee* rupiah peso pesos reais
  franc francs franken kronor kroner yen yuan won naira cedi* shilling* rand
  dirham* riyal* dinar* lira baht ringgit birr taka đồng soles рубл* гривен
  тенге евро ريال ریال درهم دينار جنيه دولار تومان रुपये रुपए টাকা บาท
  元 円 圆 块 人民币 원`;

// A symbol can carry a country prefix, as in US$ and R$.
const SYMBOL = '(?:(?<![a-z])[a-z]{1,3}(?=[$¢₵]))?[$¢£¥฿৳֏៛﷼\\u20a0-\\u20c0]';
const CURRENCY = `${SYMBOL}|${createWordSource(CODES + ABBREVIATIONS + NAMES)}`;
const MAX_CURRENCY_LENGTH = 16;

const PREFIX_PATTERN = new RegExp(`(?:${CURRENCY})\\.?:?\\s?[+-]?$`);
const SUFFIX_PATTERN = new RegExp(`^(?:[.,:/]?-{1,2})?\\s?(?:${CURRENCY})`);

// These are divided into thousandths, or are never written with a grouping point.
const DECIMAL_POINT_PATTERN = createWordPattern(`
  kwd bhd omr jod tnd lyd kd bd jd ro dt د.ك د.ب ر.ع د.أ دينار btc eth £ gbp`);
const DECIMAL_COMMA_PATTERN = createWordPattern('tnd dt btc eth');

/** Returns the currency that ends `text`, with what follows it, or empty text. */
export function matchCurrencyPrefix(text: string): string {
  return PREFIX_PATTERN.exec(text.slice(-MAX_CURRENCY_LENGTH))?.[0] ?? '';
}

/** Returns the currency that starts `text`, with what precedes it, or empty text. */
export function matchCurrencySuffix(text: string): string {
  return SUFFIX_PATTERN.exec(text)?.[0] ?? '';
}

/** Tells whether `separator` before three digits is a decimal mark in `currency`. */
export function hasThreeDecimals(currency: string, separator: string): boolean {
  const pattern =
    separator === '.' ? DECIMAL_POINT_PATTERN : DECIMAL_COMMA_PATTERN;
  return pattern.test(currency);
}
