import type { URL } from 'whatwg-url-minimum';
import { parseHttpUrl } from './url';

/** A named secret without its value. */
export interface Secret {
  name: string;
  /** The only host that receives the value. With a port, only that port does. */
  host: string;
}

export interface SecretWithValue extends Secret {
  value: string;
}

/** Reads a host, or the host of a pasted URL. Returns `null` for anything else. */
export function parseSecretHost(text: string): string | null {
  const address = text.trim().replace(/^https?:\/\//i, '');
  const url = parseHttpUrl(`https://${address}`);
  if (
    !url ||
    /^[^/?#]*:\/\//.test(address) ||
    !/^[\w.:[\]-]+$/.test(url.host)
  ) {
    return null;
  }
  // The parser drops a scheme's default port, so a typed 443 shows only under http.
  const port = url.port || parseHttpUrl(`http://${address}`)?.port;
  return port ? `${url.hostname}:${port}` : url.hostname;
}

export function canSendSecret({ host }: Secret, url: URL): boolean {
  const port = url.port || (url.protocol === 'https:' ? '443' : '80');
  return host === url.hostname || host === `${url.hostname}:${port}`;
}
