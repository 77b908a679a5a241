/** Each route takes a POST with a JSON body. */
export const RELAY_ROUTES = {
  httpRequest: '/__relay/http',
  tcpListen: '/__relay/tcp/listen',
  tcpCommand: '/__relay/tcp/command',
} as const;

export interface RelayedRequest {
  method?: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

/**
 * Holds an `HttpOutcome` as URI-encoded JSON. The relay itself always answers
 * 200, so that the browser neither follows a redirect nor logs an error status.
 */
export const OUTCOME_HEADER = 'x-relay-outcome';

export type HttpOutcome =
  | { status: number; statusText: string; headers: Record<string, string> }
  | { errorCode?: string; errorMessage: string };

/** The response of `tcpListen` streams these, one JSON text per line. */
export type TcpEvent =
  | { type: 'listening'; listenerId: string }
  | { type: 'error'; code?: string; message: string }
  | { type: 'open' | 'close'; connectionId: string }
  | { type: 'data'; connectionId: string; base64: string };

export type TcpCommand =
  | { type: 'write' | 'end'; connectionId: string; text: string }
  | { type: 'destroy'; connectionId: string }
  | { type: 'closeListener'; listenerId: string };
