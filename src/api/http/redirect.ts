import { URL } from 'whatwg-url-minimum';
import { AppError } from '../../model/appError';
import { isCredentialName } from '../../model/credentials';
import { parseHttpUrl } from '../../model/url';
import { filterHeaders, type HttpRequest, type HttpResponse } from './message';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface RedirectPolicy {
  allowInsecureHttp: boolean;
  /** The headers that hold a secret under a name that does not show it. */
  secretHeaderNames: readonly string[];
  containsSecret(text: string): boolean;
}

function parseLocation(location: string, baseUrl: URL): URL {
  const url = parseHttpUrl(URL.parse(location, baseUrl.href)?.href ?? '');
  if (!url) {
    throw new AppError('web.invalidRedirect', { host: baseUrl.host });
  }
  url.username = '';
  url.password = '';
  url.hash = '';
  return url;
}

/** True for the same origin, and for its upgrade from http to https. */
function canReceiveCredentials(url: URL, originalUrl: URL): boolean {
  return (
    url.host === originalUrl.host &&
    (url.protocol === originalUrl.protocol || url.protocol === 'https:')
  );
}

/** Follows the Fetch standard, as browsers and curl do. */
function shouldSwitchToGet(method: string, status: number): boolean {
  return status === 303
    ? method !== 'HEAD'
    : status <= 302 && method === 'POST';
}

/**
 * Returns the request that follows a redirect, or `null` for any other response.
 * @param originalUrl The URL for which the request's credentials were resolved.
 */
export function getRedirectedRequest(
  request: HttpRequest,
  { status, headers: { location } }: HttpResponse,
  originalUrl: URL,
  policy: RedirectPolicy,
): HttpRequest | null {
  if (!REDIRECT_STATUSES.includes(status) || location === undefined) {
    return null;
  }
  const url = parseLocation(location, request.url);
  if (url.protocol === 'http:' && !policy.allowInsecureHttp) {
    throw new AppError('web.insecureRedirect', { host: url.host });
  }
  const nextRequest = shouldSwitchToGet(request.method, status)
    ? {
        method: 'GET',
        url,
        headers: filterHeaders(
          request.headers,
          name => !/^content-/i.test(name),
        ),
        body: undefined,
      }
    : { ...request, url };
  if (canReceiveCredentials(url, originalUrl)) {
    return nextRequest;
  }
  if (
    policy.containsSecret(url.href) ||
    policy.containsSecret(nextRequest.body ?? '')
  ) {
    throw new AppError('web.secretRedirect', { host: url.host });
  }
  return {
    ...nextRequest,
    headers: filterHeaders(
      nextRequest.headers,
      name =>
        !isCredentialName(name) &&
        !policy.secretHeaderNames.includes(name) &&
        name.toLowerCase() !== 'host',
    ),
  };
}
