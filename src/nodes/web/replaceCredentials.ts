import {
  isCredentialName,
  removeAuthorizationScheme,
} from '../../model/credentials';
import { listTokens, replaceTokens } from '../../model/template';
import { decodePercent } from '../../model/url';
import type { HttpConfig } from './httpConfig';

const TOKEN_MASK = '\0';
// Group 2 is the password, or the user name where there is none; group 1 precedes it.
const USER_INFO_PATTERN =
  /^(\s*[a-z]+:\/\/(?:[^/?#:]*:(?!@))?)([^/?#]*[^/?#:]):?@/i;
// Each match of these ends with the field's value; the groups are its name and its value.
const QUERY_FIELD_PATTERN = /[?&]([^?&#=]+)=([^&#]*)/g;
const FORM_FIELD_PATTERN = /(?:^|[&\n])([^&\n=]+)=([^&\r\n]*)/g;
const COOKIE_FIELD_PATTERN = /(?:^|;)([^;=]+)=([^;]*)/g;
const JSON_FIELD_PATTERN = /"([\w -]+)"\s*:\s*"([^"\\]*(?:\\.[^"\\]*)*)(?=")/g;
// A body has ordinary fields such as "key", "issueKey" and "signature".
const BODY_PASSWORD_NAME_PATTERN = /password|passwd|pwd|secret/i;
const BODY_KEY_NAME_PATTERN = /token|(?:api|access|app|auth|private)[ _-]?key/i;
/** A shorter value, as in `"token": "ETH"`, is data. */
const MIN_BODY_KEY_LENGTH = 8;

/** A credential that was typed into a request, as opposed to inserted by a token. */
export interface TypedCredential {
  /** The name of the header, cookie, query parameter or body field. */
  fieldName: string;
  value: string;
}

type CredentialReplacer = (credential: TypedCredential) => string;

/** A field's value, still encoded, and its offset in the template. */
interface FieldRange {
  fieldName: string;
  start: number;
  text: string;
}

/** Masking keeps the offsets, and hides the delimiters inside tokens. */
function maskTokens(template: string): string {
  return replaceTokens(template, ({ source }) =>
    TOKEN_MASK.repeat(source.length),
  ).trimEnd();
}

function listFieldRanges(template: string, pattern: RegExp): FieldRange[] {
  return [...maskTokens(template).matchAll(pattern)].map(match => {
    const [field, name = '', text = ''] = match;
    return {
      fieldName: decodePercent(name).trim(),
      start: match.index + field.length - text.length,
      text,
    };
  });
}

/** Replaces the `ranges` that hold no token. */
function replaceRanges(
  template: string,
  ranges: FieldRange[],
  decodeValue: (text: string) => string,
  replaceCredential: CredentialReplacer,
): string {
  return ranges
    .filter(({ text }) => text.trim() !== '' && !text.includes(TOKEN_MASK))
    .reduceRight(
      (result, { fieldName, start, text }) =>
        result.slice(0, start) +
        replaceCredential({ fieldName, value: decodeValue(text) }) +
        result.slice(start + text.length),
      template,
    );
}

function replaceInUrl(
  url: string,
  replaceCredential: CredentialReplacer,
): string {
  const [, userPrefix = '', password = ''] =
    USER_INFO_PATTERN.exec(maskTokens(url)) ?? [];
  const ranges = [
    { fieldName: 'password', start: userPrefix.length, text: password },
    ...listFieldRanges(url, QUERY_FIELD_PATTERN).filter(({ fieldName }) =>
      isCredentialName(fieldName),
    ),
  ];
  return replaceRanges(url, ranges, decodePercent, replaceCredential);
}

function replaceInHeader(
  name: string,
  template: string,
  replaceCredential: CredentialReplacer,
): string {
  const text = template.trim();
  if (!isCredentialName(name) || text === '') {
    return template;
  }
  if (listTokens(text).length > 0) {
    const cookies = /cookie/i.test(name)
      ? listFieldRanges(template, COOKIE_FIELD_PATTERN)
      : [];
    return replaceRanges(template, cookies, String, replaceCredential);
  }
  const value = removeAuthorizationScheme(text);
  return (
    text.slice(0, -value.length) + replaceCredential({ fieldName: name, value })
  );
}

function isBodyCredential({ fieldName, text }: FieldRange): boolean {
  return (
    isCredentialName(fieldName) &&
    (BODY_PASSWORD_NAME_PATTERN.test(fieldName) ||
      (BODY_KEY_NAME_PATTERN.test(fieldName) &&
        text.length >= MIN_BODY_KEY_LENGTH))
  );
}

/** Keeps a malformed string, which a draft can hold, as it is. */
function decodeJsonString(text: string): string {
  try {
    return JSON.parse(`"${text}"`);
  } catch {
    return text;
  }
}

function replaceInBody(
  { body, bodyType }: HttpConfig,
  replaceCredential: CredentialReplacer,
): string {
  if (bodyType === 'text') {
    return body;
  }
  const isJson = bodyType === 'json';
  return replaceRanges(
    body,
    listFieldRanges(
      body,
      isJson ? JSON_FIELD_PATTERN : FORM_FIELD_PATTERN,
    ).filter(isBodyCredential),
    isJson ? decodeJsonString : decodePercent,
    replaceCredential,
  );
}

/** Returns the request's templates, with the result of `replaceCredential` for each typed credential. */
export function replaceCredentials(
  config: HttpConfig,
  replaceCredential: CredentialReplacer,
): Pick<HttpConfig, 'url' | 'headers' | 'body'> {
  return {
    url: replaceInUrl(config.url, replaceCredential),
    headers: Object.fromEntries(
      Object.entries(config.headers).map(([name, template]) => [
        name,
        replaceInHeader(name, template, replaceCredential),
      ]),
    ),
    body: replaceInBody(config, replaceCredential),
  };
}
