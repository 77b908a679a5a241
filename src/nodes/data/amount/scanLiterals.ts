import { AppError } from '../../../model/appError';
import { parseLiteral, type DecimalSeparator } from './numberFormats';
import { createWordSource } from './wordPatterns';

const MAX_LITERAL_COUNT = 20_000;

/** Digits and separators that form one number. */
export interface Literal {
  text: string;
  start: number;
  /** Part of a date, a time, a masked card, an address or a version. */
  isIdentifier: boolean;
}

const MONTH = createWordSource(`
  jan january feb february mar march apr april may jun june jul july aug august
  sep sept september oct october nov november dec december`);
const END = '(?![.,]?\\d)';
// In "$20 Jan 9" and "$12.30 AM PM Market", the number is an amount.
const NO_CURRENCY_BEFORE = '(?<![$£¥\\u20a0-\\u20c0\\d])';
const IDENTIFIER_SOURCES = [
  '(?:https?://|www\\.)\\S+',
  // 2027-01-09, 09/01/27, 09.01.2027, 01/09
  '(?:19|20)\\d\\d[-/.][01]?\\d[-/.][0-3]?\\d(?!\\d)',
  '[0-3]?\\d(?:/[0-3]?\\d/|-[0-3]?\\d-|\\.[01]?\\d\\.)(?:20)?\\d\\d(?!\\d)',
  `[0-3]\\d/[0-3]\\d${END}`,
  '[0-3]\\d\\.(?:0[1-9]|1[0-2])\\.(?= \\d\\d?:| um )',
  // 9 Jan 2027, 09-Jan-27, Jan 9, 2027
  `${NO_CURRENCY_BEFORE}[0-3]?\\d(?:st|nd|rd|th)?[- ]?${MONTH}(?:(?:[- ]?20\\d\\d|-?\\d\\d)${END})?`,
  `${MONTH} [0-3]?\\d${END}(?:,? 20\\d\\d${END})?`,
  '\\d{1,4}[年月日时時分秒년월일]',
  // 18:05:30, 19h32, 18.05 Uhr, 9.30am
  '[0-2]?\\d[:h][0-5]\\d(?::[0-5]\\d)?(?!\\d)',
  `${NO_CURRENCY_BEFORE}[0-2]?\\d(?:\\.[0-5]\\d)? ?(?:uhr|am|pm)(?![a-z]| \\d)`,
  // XX1234, *1234, •••• 1234, 5***2291, #1234
  `\\d{0,6}(?:[*•x]{2,16} ?|[*•#№]|\\.{2,4})\\d{2,20}${END}`,
  '\\d{1,6} ?[*•x]{3}',
  // A card or an IBAN in groups of four
  `\\d{4}(?:[ -]\\d{4}){2,7}(?: \\d{1,2})?${END}`,
];
const NUMBER_SOURCES = [
  '[1-9]\\d{0,2}(?: \\d{3}){1,6}(?![\\d:/]\\d|\\d)(?:[.,]\\d+)?',
  "\\d[\\d.,']*\\d|\\d",
  // .50, but not the full stop of "Rs.50"
  '(?<=^|[\\s$£€(=-])\\.\\d+(?![.,]?\\d)',
];
const LITERAL_PATTERN = new RegExp(
  `(${IDENTIFIER_SOURCES.join('|')})|${NUMBER_SOURCES.join('|')}`,
  'g',
);

/** Lists the numbers in `text`, which is normalized and in lower case. */
export function scanLiterals(
  text: string,
  decimalSeparator: DecimalSeparator,
): Literal[] {
  const literals: Literal[] = [];

  function addLiteral(literal: Literal): void {
    if (literals.push(literal) > MAX_LITERAL_COUNT) {
      throw new AppError('data.tooManyNumbers', { limit: MAX_LITERAL_COUNT });
    }
  }

  function addIdentifier(source: string, start: number): void {
    for (const { 0: digits, index } of source.matchAll(/\d+/g)) {
      addLiteral({ text: digits, start: start + index, isIdentifier: true });
    }
  }

  function addNumber(source: string, start: number): void {
    if (parseLiteral(source, decimalSeparator) !== null) {
      addLiteral({ text: source, start, isIdentifier: false });
    } else if (source.includes(',')) {
      // A list without spaces, such as `1.5,2.25,3`.
      for (const { 0: item, index } of source.matchAll(/\d[^,]*/g)) {
        addNumber(item, start + index);
      }
    } else {
      addIdentifier(source, start);
    }
  }

  for (const { 0: source, 1: identifier, index } of text.matchAll(
    LITERAL_PATTERN,
  )) {
    (identifier ? addIdentifier : addNumber)(source, index);
  }
  return literals;
}
