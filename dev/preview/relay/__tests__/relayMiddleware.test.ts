import axios from 'axios';
import { nodeHttpAdapter } from '../../../node/nodeHttpAdapter';
import {
  startHttpServer,
  type LoopbackServer,
} from '../../../node/startHttpServer';
import { RELAY_ROUTES } from '../protocol';
import { relayMiddleware } from '../relayMiddleware';

let relay: LoopbackServer;
let target: LoopbackServer;

beforeAll(async () => {
  relay = await startHttpServer((request, response) =>
    relayMiddleware(request, response, () => response.writeHead(404).end()),
  );
  target = await startHttpServer((_request, response) =>
    response.end('relayed'),
  );
});
afterAll(() => Promise.all([relay.close(), target.close()]));

function callRelay(headers: Record<string, string>) {
  return axios.post(
    relay.origin + RELAY_ROUTES.httpRequest,
    { url: target.origin, headers: {} },
    { adapter: nodeHttpAdapter, validateStatus: null, headers },
  );
}

describe('relayMiddleware', () => {
  it('serves a same-origin caller', async () => {
    expect(await callRelay({ origin: relay.origin })).toMatchObject({
      status: 200,
      data: 'relayed',
    });
  });

  it.each([
    ['no origin', {}],
    ['another origin', { origin: 'http://site.test' }],
    [
      'a foreign host name',
      { origin: 'http://site.test:5173', host: 'site.test:5173' },
    ],
  ])('refuses a caller with %s', async (_name, headers) => {
    expect((await callRelay(headers)).status).toBe(403);
  });
});
