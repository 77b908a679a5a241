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
  const trimmed = text.trim();
  const host = parseHttpUrl(
    trimmed.includes('://') ? trimmed : `https://${trimmed}`,
  )?.host;
  return host !== undefined && /^[\w.:[\]-]+$/.test(host) ? host : null;
}

export function canSendSecret({ host }: Secret, url: URL): boolean {
  return host === url.host || host === url.hostname;
}
