import type { Buffer } from 'buffer';
import { URLSearchParams } from 'whatwg-url-minimum';
import { AppError } from '../../model/appError';
import { REDACTED, redactCredentialHeaders } from '../../model/credentials';
import { parseJson, type JsonObject, type JsonValue } from '../../model/json';
import { decodePercent } from '../../model/url';
import { normalizeWebhookPath } from '../../nodes/trigger/webhook';
import { isJsonContentType } from '../../nodes/web/response';
import type { RequestHead } from './requestParser';

export const TOKEN_PARAMETER = 'token';

/** Splits a request target, which a proxy's client sends as an absolute URL. */
export function parseTarget(target: string): {
  path: string;
  query: URLSearchParams;
} {
  const [, path = '', query = ''] =
    /^(?:https?:\/\/[^/?]*)?([^?]*)\??(.*)$/is.exec(target) ?? [];
  return {
    path: normalizeWebhookPath(decodePercent(path)),
    query: new URLSearchParams(query),
  };
}

export function getBearerToken({ headers }: RequestHead): string | undefined {
  return /^bearer +(.+)$/i.exec(headers.get('authorization') ?? '')?.[1];
}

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

function decodeBody({ headers }: RequestHead, body: Buffer): string {
  const encoding = headers.get('content-encoding') ?? 'identity';
  if (body.length > 0 && encoding.toLowerCase() !== 'identity') {
    throw new AppError('webhooks.unsupportedEncoding');
  }
  const isLatin1 = /charset="?(?:iso-8859-1|latin1)\b/i.test(
    headers.get('content-type') ?? '',
  );
  return body.toString(isLatin1 ? 'latin1' : 'utf8');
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
  const query = [...parseTarget(head.target).query]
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
