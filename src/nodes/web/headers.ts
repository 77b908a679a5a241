import { Buffer } from 'buffer';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { getByteCount } from '../../model/text';

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
// The transport sets these. With its own Accept-Encoding, OkHttp would not decompress.
const TRANSPORT_HEADER_PATTERN =
  /^(?:accept-encoding|content-length|transfer-encoding)$/i;
// As base64 between its delimiters, this stays within the 75 characters of an encoded word.
const MAX_ENCODED_WORD_BYTES = 45;

/** Lists the name and value template of each header to send. */
export function listHeaderTemplates(
  headers: Record<string, string>,
): [string, string][] {
  return Object.entries(headers)
    .map(([name, template]): [string, string] => [name.trim(), template.trim()])
    .filter(
      ([name, template]) =>
        name + template !== '' && !TRANSPORT_HEADER_PATTERN.test(name),
    );
}

/** Returns the user-facing reason why `headers` cannot be sent, or `null`. */
export function getHeadersProblem(
  headers: Record<string, string>,
): string | null {
  const usedKeys = new Set<string>();
  for (const [name] of listHeaderTemplates(headers)) {
    if (!HEADER_NAME_PATTERN.test(name)) {
      return t('web.request.invalidHeaderName');
    }
    if (usedKeys.has(name.toLowerCase())) {
      return t('web.request.duplicateHeader', { name });
    }
    usedKeys.add(name.toLowerCase());
  }
  return null;
}

function splitIntoWords(text: string): string[] {
  const words: string[] = [];
  let word = '';
  for (const character of text) {
    if (getByteCount(word + character) > MAX_ENCODED_WORD_BYTES) {
      words.push(word);
      word = '';
    }
    word += character;
  }
  return [...words, word];
}

/** Returns printable ASCII itself, and any other text as RFC 2047 encoded words. */
export function encodeHeaderValue(name: string, value: string): string {
  if (/[\r\n]/.test(value)) {
    throw new AppError('web.headerLineBreak', { name });
  }
  return /^[\t -~]*$/.test(value)
    ? value
    : splitIntoWords(value)
        .map(word => `=?UTF-8?B?${Buffer.from(word).toString('base64')}?=`)
        .join(' ');
}
