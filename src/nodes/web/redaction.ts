import { Buffer } from 'buffer';
import { REDACTED, removeAuthorizationScheme } from '../../model/credentials';
import {
  isJsonObject,
  type JsonObject,
  type JsonValue,
} from '../../model/json';
import { encodePercent, parseHttpUrl } from '../../model/url';

/** A shorter value is redacted as a whole word only, because it occurs in unrelated text. */
const MIN_SUBSTRING_LENGTHS = { request: 4, response: 8 };
/** A shorter part or encoding of a value does not disclose it. */
const MIN_DERIVED_LENGTH = 8;
/** A longer encoding is matched in chunks, because a long pattern overflows the regex compiler's stack. */
const CHUNK_PATTERN = /[^]{1,1000}/gu;
const HTML_ENTITIES: Record<string, string> = {
  '&': 'amp',
  '<': 'lt',
  '>': 'gt',
  '"': 'quot',
  "'": 'apos',
};

export type TextRedactor = (text: string) => string;

function identityRedactor(text: string): string {
  return text;
}

/** Returns the base64 characters that depend on `text` alone, at each offset in a longer text. */
function listBase64Fragments(text: string): string[] {
  return [0, 1, 2].flatMap(offset => {
    const bytes = Buffer.from(' '.repeat(offset) + text);
    const fragment = bytes
      .toString('base64')
      .slice(Math.ceil((offset * 4) / 3), Math.floor((bytes.length * 4) / 3));
    return [fragment, fragment.replaceAll('+', '-').replaceAll('/', '_')];
  });
}

/** Lists what a server may echo of a composite value: a cookie's value, or a URL's path. */
function listParts(value: string): string[] {
  const url = parseHttpUrl(value);
  return url
    ? [
        url.href,
        url.pathname + url.search,
        url.pathname,
        ...url.searchParams.values(),
      ]
    : value
        .split(';')
        .map(cookie => cookie.slice(cookie.indexOf('=') + 1).trim());
}

function splitIntoChunks(encoding: string): string[] {
  return (encoding.match(CHUNK_PATTERN) ?? []).filter(
    (chunk, index) => index === 0 || chunk.length >= MIN_DERIVED_LENGTH,
  );
}

function listEncodings(value: string): string[] {
  const credential = removeAuthorizationScheme(value);
  const bytes = Buffer.from(credential);
  const derivedEncodings = [
    ...listParts(credential),
    bytes.toString('base64'),
    bytes.toString('hex'),
    ...listBase64Fragments(credential),
  ];
  return [
    credential,
    JSON.stringify(credential).slice(1, -1),
    ...derivedEncodings.filter(
      encoding => encoding.length >= MIN_DERIVED_LENGTH,
    ),
  ].flatMap(splitIntoChunks);
}

/** Matches `character` itself, or its percent, Unicode or HTML escape. */
function getCharacterPattern(character: string): string {
  if (/^[a-z\d]$/i.test(character)) {
    return character;
  }
  const codePoint = character.codePointAt(0) ?? 0;
  const unitEscapes = character
    .split('')
    .map(unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
  const percentEscapes =
    codePoint < 0x80
      ? `%${codePoint.toString(16).padStart(2, '0')}`
      : encodePercent(character);
  const alternatives = [
    percentEscapes.replaceAll('%', '%(?:25)?'),
    unitEscapes.map(escape => `\\${escape}`).join(''),
    `&#0*${codePoint};`,
    `&#x0*${codePoint.toString(16)};`,
    HTML_ENTITIES[character] && `&${HTML_ENTITIES[character]};`,
    character === ' ' && '\\+',
    character === '/' && '\\\\/',
    unitEscapes.join(''),
  ];
  return `(?:${alternatives.filter(Boolean).join('|')})`;
}

function getEncodingPattern(
  encoding: string,
  minSubstringLength: number,
): string {
  const pattern = [...encoding].map(getCharacterPattern).join('');
  return encoding.length < minSubstringLength
    ? `(?<![a-z\\d])${pattern}(?![a-z\\d])`
    : pattern;
}

/** Returns a function that replaces each of `values`, also escaped, or as base64 or hex. */
export function createTextRedactor(
  values: readonly string[],
  subject: keyof typeof MIN_SUBSTRING_LENGTHS,
): TextRedactor {
  const encodings = [...new Set(values.filter(Boolean).flatMap(listEncodings))];
  if (encodings.length === 0) {
    return identityRedactor;
  }
  // The longest encoding wins where one is a prefix of another.
  encodings.sort((first, second) => second.length - first.length);
  const pattern = new RegExp(
    encodings
      .map(encoding =>
        getEncodingPattern(encoding, MIN_SUBSTRING_LENGTHS[subject]),
      )
      .join('|'),
    'gi',
  );
  return text => text.replace(pattern, REDACTED);
}

function redactItems(
  items: JsonValue[],
  redactText: TextRedactor,
): JsonValue[] {
  const redactedItems = items.map(item => redactJson(item, redactText));
  return redactedItems.every((item, index) => item === items[index])
    ? items
    : redactedItems;
}

function redactObject(
  object: JsonObject,
  redactText: TextRedactor,
): JsonObject {
  const keys = Object.keys(object);
  // A short key that equals a secret, such as "name", is part of the structure.
  const redactedKeys = keys.map(key =>
    key.length < MIN_SUBSTRING_LENGTHS.response ? key : redactText(key),
  );
  const values = Object.values(object);
  const redactedValues = redactItems(values, redactText);
  return redactedValues === values &&
    redactedKeys.every((key, index) => key === keys[index])
    ? object
    : Object.fromEntries(
        redactedKeys.map((key, index) => [key, redactedValues[index] ?? null]),
      );
}

/**
 * Redacts the strings, keys and numbers of `value`. An affected number becomes
 * text. A value without a secret is returned itself.
 */
export function redactJson(
  value: JsonValue,
  redactText: TextRedactor,
): JsonValue {
  if (redactText === identityRedactor) {
    return value;
  }
  if (Array.isArray(value)) {
    return redactItems(value, redactText);
  }
  if (isJsonObject(value)) {
    return redactObject(value, redactText);
  }
  if (typeof value !== 'string' && typeof value !== 'number') {
    return value;
  }
  const text = String(value);
  const redactedText = redactText(text);
  return redactedText === text ? value : redactedText;
}
