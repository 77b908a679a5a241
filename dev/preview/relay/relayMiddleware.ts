import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { relayHttpRequest } from './httpRelay';
import { RELAY_ROUTES, type RelayedRequest, type TcpCommand } from './protocol';
import { executeTcpCommand, relayTcpListener } from './tcpRelay';

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost):\d+$/;

type RouteHandler = (body: unknown, response: ServerResponse) => Promise<void>;

const HANDLERS_BY_ROUTE = new Map<string | undefined, RouteHandler>([
  [
    RELAY_ROUTES.httpRequest,
    (body, response) => relayHttpRequest(body as RelayedRequest, response),
  ],
  [
    RELAY_ROUTES.tcpListen,
    (body, response) => relayTcpListener(body as { port: number }, response),
  ],
  [
    RELAY_ROUTES.tcpCommand,
    (body, response) => executeTcpCommand(body as TcpCommand, response),
  ],
]);

/** The check of `Host` also stops a foreign page that resolves to loopback. */
function isSameOrigin({
  headers: { host = '', origin },
}: IncomingMessage): boolean {
  return LOOPBACK_HOST_PATTERN.test(host) && origin === `http://${host}`;
}

/** Gives the preview page the network access that a phone has and a browser lacks. */
export function relayMiddleware(
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: unknown) => void,
): void {
  const handleRoute = HANDLERS_BY_ROUTE.get(request.url);
  if (!handleRoute) {
    next();
  } else if (isSameOrigin(request)) {
    json(request)
      .then(body => handleRoute(body, response))
      .catch(next);
  } else {
    response.writeHead(403).end('The relay accepts same-origin requests only.');
  }
}
