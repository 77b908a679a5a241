import type { Buffer } from 'buffer';
import { URLSearchParams } from 'whatwg-url-minimum';
import { REDACTED, redactCredentialHeaders } from '../../model/credentials';
import { parseJson, type JsonObject, type JsonValue } from '../../model/json';
import { isJsonContentType } from '../../nodes/web/response';
import { decodeBody } from './decodeBody';
import { getBearerToken, type RequestHead } from './requestHead';

export const TOKEN_PARAMETER = 'token';

/** A repeated name holds the list of its values. */
function groupFields(fields: Iterable<[string, string]>): JsonObject {
  const valuesByName = new Map<string, string[]>();
  for (const [name, value] of fields) {
    const values = valuesByName.get(name) ?? [];
    values.push(value);
    valuesByName.set(name, values);
  }
  return Object.fromEntries(
    [...valuesByName].map(([name, values]) => [
      name,
      values.length > 1 ? values : values.join(),
    ]),
  );
}

/** `curl -d` labels JSON as a form, unless it is given a content type. */
function parseForm(text: string): JsonValue {
  if (/^\s*[[{]/.test(text)) {
    try {
      return parseJson(text);
    } catch {
      // A form field's name can start with a bracket too.
    }
  }
  return groupFields(new URLSearchParams(text));
}

function parseBody(text: string, contentType: string): JsonValue {
  if (text === '') {
    return '';
  }
  if (isJsonContentType(contentType)) {
    return parseJson(text);
  }
  return /^application\/x-www-form-urlencoded/i.test(contentType)
    ? parseForm(text)
    : text;
}

/** The payload is stored with its run, so it holds neither `token` nor a credential header. */
export function createWebhookPayload(
  head: RequestHead,
  body: Buffer,
  token: string,
): JsonObject {
  const redactToken = (text: string): string =>
    text.replaceAll(token, REDACTED);
  const redactField = ([name, value]: [string, string]): [string, string] => [
    redactToken(name),
    redactToken(value),
  ];
  const headers = [...head.headers]
    .filter(
      ([name]) => name !== 'authorization' || getBearerToken(head) !== token,
    )
    .map(redactField);
  const query = [...head.query]
    .filter(([name, value]) => name !== TOKEN_PARAMETER || value !== token)
    .map(redactField);
  return {
    method: head.method,
    headers: redactCredentialHeaders(Object.fromEntries(headers)),
    body: parseBody(
      redactToken(decodeBody(head, body)),
      head.headers.get('content-type') ?? '',
    ),
    query: groupFields(query),
  };
}
