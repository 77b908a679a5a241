/** Arabic-Indic, Persian, the Indic scripts, Thai, Lao, Myanmar and Khmer. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0x1040, 0x17e0,
];
const FULL_WIDTH_OFFSET = 0xfee0;

const REPLACEMENTS = new Map([
  ...ZERO_CODE_POINTS.flatMap(zero =>
    Array.from({ length: 10 }, (_, digit): [string, string] => [
      String.fromCharCode(zero + digit),
      String(digit),
    ]),
  ),
  ['٫', '.'],
  ['٬', "'"],
  ['،', ','],
  ['٪', '%'],
  ['’', "'"],
  ['‘', "'"],
  ['´', "'"],
  ['ʼ', "'"],
  ['−', '-'],
  ['–', '-'],
  ['￥', '¥'],
  ['￦', '₩'],
  ['￡', '£'],
]);
const INVISIBLE_PATTERN =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Chat apps mark bold text as *500*, which is no masked card number.
const BOLD_MARKUP_PATTERN =
  /(?<![\w*])\*([^\s*][^\n*]{0,30}(?<! ))\*(?![\w*])/g;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUPERSCRIPT_CENTS_PATTERN = /(\d)[.,]? ?([⁰¹²³⁴-⁹]{2})/g;

function replaceCharacter(character: string): string {
  return character >= '！' && character <= '～'
    ? String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET)
    : (REPLACEMENTS.get(character) ?? character);
}

/** Rewrites digits, separators, signs and spaces in ASCII, and drops invisible marks and bold markup. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/&nbsp;|&#160;/g, ' ')
    .replace(/\s+/g, spaces => (spaces.includes('\n') ? '\n' : ' '))
    .replace(/[^\n -~]/g, replaceCharacter)
    .replace(BOLD_MARKUP_PATTERN, '$1')
    .replace(SUPERSCRIPT_CENTS_PATTERN, (_, digit: string, cents: string) => {
      const digits = [...cents].map(cent => SUPERSCRIPT_DIGITS.indexOf(cent));
      return `${digit}.${digits.join('')}`;
    });
}
