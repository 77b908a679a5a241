import { Buffer } from 'buffer';
import { URL } from 'whatwg-url-minimum';
import type { HttpRequest } from '../../api/http/message';
import { AppError } from '../../model/appError';
import { formatValue } from '../../model/json';
import { MAX_VALUE_BYTES } from '../../model/limits';
import { canSendSecret, type SecretWithValue } from '../../model/secret';
import { replaceTokens, SECRETS_KEY } from '../../model/template';
import { exceedsByteCount } from '../../model/text';
import { decodePercent, parseHttpUrl } from '../../model/url';
import type { ExecutionContext } from '../execution';
import { CONTENT_TYPES, resolveBody } from './bodyTemplate';
import { encodeHeaderValue, listHeaderTemplates } from './headers';
import { getBodyTemplate, type HttpConfig } from './httpConfig';
import { getSecretName } from './secretTokens';
import { resolveUrl, type TokenResolver } from './urlTemplate';

/** A request whose tokens are resolved, before it is checked. */
export interface ResolvedRequest {
  urlText: string;
  /** `null` when `urlText` is not an http or https URL. */
  url: URL | null;
  headers: Record<string, string>;
  body: string | undefined;
}

function createTokenResolver(
  context: ExecutionContext,
  secrets: readonly SecretWithValue[],
): TokenResolver {
  let resolvedLength = 0;
  return token => {
    const value =
      token.key === SECRETS_KEY
        ? secrets.find(({ name }) => name === getSecretName(token))?.value
        : context.resolveToken(token);
    // Checked before encoding, which can multiply the length.
    resolvedLength += formatValue(value).length;
    if (resolvedLength > MAX_VALUE_BYTES) {
      throw new AppError('engine.valueTooLarge');
    }
    return value;
  };
}

/** OkHttp ignores a URL's user name and password, so they become a header. */
function getBasicAuthorization(url: URL | null): string | undefined {
  if (!url || url.username + url.password === '') {
    return undefined;
  }
  const userInfo = decodePercent(`${url.username}:${url.password}`);
  return `Basic ${Buffer.from(userInfo).toString('base64')}`;
}

export function resolveRequest(
  config: HttpConfig,
  context: ExecutionContext,
  secrets: readonly SecretWithValue[],
): ResolvedRequest {
  const resolveToken = createTokenResolver(context, secrets);
  const urlText = resolveUrl(config.url, resolveToken);
  const url = parseHttpUrl(urlText);
  const headers = listHeaderTemplates(config.headers).map(
    ([name, template]): [string, string] => [
      name,
      replaceTokens(template, token => formatValue(resolveToken(token))),
    ],
  );
  const bodyTemplate = getBodyTemplate(config);
  const body =
    bodyTemplate === null
      ? undefined
      : resolveBody(bodyTemplate, config.bodyType, resolveToken);
  if (exceedsByteCount(body ?? '', MAX_VALUE_BYTES)) {
    throw new AppError('engine.valueTooLarge');
  }

  function addDefaultHeader(name: string, value: string | undefined): void {
    const isSet = headers.some(
      ([otherName]) => otherName.toLowerCase() === name.toLowerCase(),
    );
    if (value !== undefined && !isSet) {
      headers.push([name, value]);
    }
  }
  addDefaultHeader('Authorization', getBasicAuthorization(url));
  addDefaultHeader(
    'Content-Type',
    body === undefined ? undefined : CONTENT_TYPES[config.bodyType],
  );
  return { urlText, url, headers: Object.fromEntries(headers), body };
}

/** Checks the scheme, the confirmation and each secret's host, and encodes the headers. */
export function buildRequest(
  config: HttpConfig,
  resolved: ResolvedRequest,
  secrets: readonly SecretWithValue[],
): HttpRequest {
  if (!resolved.url) {
    throw new AppError('web.invalidUrl');
  }
  const { origin, pathname, search } = resolved.url;
  const url = new URL(origin + pathname + search);
  if (url.protocol === 'http:' && !config.allowInsecureHttp) {
    throw new AppError('web.insecureUrl');
  }
  const mismatchedSecret = secrets.find(secret => !canSendSecret(secret, url));
  if (mismatchedSecret) {
    throw new AppError(
      'web.secretHostMismatch',
      {
        name: mismatchedSecret.name,
        secretHost: mismatchedSecret.host,
        host: url.host,
      },
      { kind: 'secrets' },
    );
  }
  const headers = Object.entries(resolved.headers).map(([name, value]) => [
    name,
    encodeHeaderValue(name, value),
  ]);
  return {
    method: config.method,
    url,
    headers: Object.fromEntries(headers),
    body: resolved.body,
  };
}
