import type { URL } from 'whatwg-url-minimum';

export interface HttpRequest {
  method: string;
  /** Has no user name or password. */
  url: URL;
  /** The values are ASCII. */
  headers: Record<string, string>;
  /** Sent as it is. It requires a Content-Type header. */
  body: string | undefined;
}

export interface HttpResponse {
  status: number;
  /** The names are in lower case. */
  headers: Record<string, string>;
  text: string;
}

export function filterHeaders(
  headers: Record<string, string>,
  shouldKeep: (name: string) => boolean,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).filter(([name]) => shouldKeep(name)),
  );
}
