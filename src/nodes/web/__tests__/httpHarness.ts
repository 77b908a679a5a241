import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { settlePromises } from '../../../../dev/fakes/clocks';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { nodeHttpAdapter } from '../../../../dev/node/nodeHttpAdapter';
import {
  startHttpServer,
  type LoopbackServer,
} from '../../../../dev/node/startHttpServer';
import { createNode } from '../../../../dev/testing/factories';
import { startApp, type TestApp } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';

interface ReceivedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Responder = (
  response: ServerResponse,
  request: ReceivedRequest,
) => void;

export interface RecordingServer extends LoopbackServer {
  host: string;
  requests: ReceivedRequest[];
}

const servers: LoopbackServer[] = [];
afterEach(() => Promise.all(servers.splice(0).map(server => server.close())));

export function respondWith(
  status: number,
  body: unknown = '',
  headers = {},
): Responder {
  const isText = typeof body === 'string';
  return response =>
    response
      .writeHead(status, {
        'content-type': isText ? 'text/plain' : 'application/json',
        ...headers,
      })
      .end(isText ? body : JSON.stringify(body));
}

export function redirectTo(location: string, status = 302): Responder {
  return respondWith(status, '', { location });
}

/** Answers the nth request with the nth responder, and further ones with the last. */
export async function startServer(
  ...responders: Responder[]
): Promise<RecordingServer> {
  const requests: ReceivedRequest[] = [];
  const server = await startHttpServer(async (incoming, response) => {
    const { method = '', url = '', headers } = incoming;
    const request = {
      method,
      url,
      headers,
      body: (await buffer(incoming)).toString(),
    };
    const respond =
      responders[requests.length] ?? responders.at(-1) ?? respondWith(200);
    requests.push(request);
    respond(response, request);
  });
  servers.push(server);
  return { ...server, host: `127.0.0.1:${server.port}`, requests };
}

/** An app with a fake clock, whose requests use real sockets. */
export function startOnlineApp(): Promise<TestApp> {
  // Bypasses the fake network, because a phone reaches loopback in airplane mode too.
  return startApp({ ...createFakePlatform(), httpAdapter: nodeHttpAdapter });
}

/** Starts a server, and saves `value` as the secret "key" of its host. */
export async function startSecretServer(
  app: TestApp,
  value: string,
  ...responders: Responder[]
): Promise<RecordingServer> {
  const server = await startServer(...responders);
  await app.secrets.saveSecret({ name: 'key', host: server.host, value });
  return server;
}

export function createRequestNode(config: JsonObject, label = 'Request') {
  return createNode('http.request', label, {
    allowInsecureHttp: true,
    ...config,
  });
}

export async function waitUntil(
  isDone: () => boolean,
  timeoutMs = 20_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!isDone()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${isDone} is still false after ${timeoutMs} ms`);
    }
    await settlePromises();
  }
}
