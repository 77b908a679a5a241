import { URLSearchParams } from 'whatwg-url-minimum';
import { decodePercent } from '../../model/url';
import { normalizeWebhookPath } from '../../nodes/trigger/webhook';

export interface RequestHead {
  method: string;
  /** Decoded and normalized. */
  path: string;
  query: URLSearchParams;
  /** The names are in lower case; the values of a repeated header are joined. */
  headers: Map<string, string>;
  shouldKeepAlive: boolean;
}

/** Splits a request target, which a proxy's client sends as an absolute URL. */
export function parseTarget(
  target: string,
): Pick<RequestHead, 'path' | 'query'> {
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
