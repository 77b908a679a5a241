import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { Agent, get, type IncomingMessage } from 'node:http';
import { promisify } from 'node:util';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { findFreePort } from '../../../../dev/node/findFreePort';
import { nodeTcpServer } from '../../../../dev/node/nodeTcpServer';
import { startHttpServer } from '../../../../dev/node/startHttpServer';
import { startApp } from '../../../../dev/testing/testApp';
import { MAX_WEBHOOK_BODY_BYTES } from '../../../model/limits';
import type { AppServices } from '../../appServices';
import { enableWebhook, getPayload, listStatuses } from './webhookHarness';

let app: AppServices;
let token: string;
let url: string;

beforeEach(async () => {
  app = await startApp(createFakePlatform({ tcpServer: nodeTcpServer }));
  const port = await findFreePort();
  await app.webhooks.setPort(port);
  ({ token } = await enableWebhook(app));
  url = `http://127.0.0.1:${port}/hook`;
});

afterEach(() => app.webhooks.stop());

async function runCurl(...curlArguments: string[]): Promise<string> {
  const options = [
    '--silent',
    '--include',
    '--noproxy',
    '*',
    '-H',
    `Authorization: Bearer ${token}`,
  ];
  return (await promisify(execFile)('curl', [...options, ...curlArguments]))
    .stdout;
}

function post(body: string | Uint8Array, headers: Record<string, string> = {}) {
  return fetch(`${url}?token=${token}`, {
    method: 'POST',
    body: Buffer.from(body),
    headers,
  });
}

describe('with curl', () => {
  it('starts a run with the method, headers, body and query, and without the token', async () => {
    const response = await runCurl(
      `${url}?room=hall&tag=a&tag=b&hub.challenge=Café`,
      ...[
        '-H',
        'X-Event: Türklingel',
        '-H',
        'Content-Type: application/json',
        '-d',
        '{"amount":42.5}',
      ],
    );
    const payload = await getPayload(app, response);
    expect(listStatuses(response)).toEqual([202]);
    expect(payload).toEqual({
      method: 'POST',
      headers: expect.objectContaining({ 'x-event': 'Türklingel' }),
      body: { amount: 42.5 },
      query: { room: 'hall', tag: ['a', 'b'], 'hub.challenge': 'Café' },
    });
    expect(payload.headers).not.toHaveProperty('authorization');
  });

  it.each([
    ['a form', ['-d', 'name=a+b%26c&n=1'], { name: 'a b&c', n: '1' }],
    ['JSON under the default form type', ['-d', '{"a":"b=c"}'], { a: 'b=c' }],
    [
      'a chunked body',
      ['-H', 'Transfer-Encoding: chunked', '-d', 'a=1'],
      { a: '1' },
    ],
    ['an HTTP/1.0 request', ['--http1.0', '-d', 'a=1'], { a: '1' }],
    ['a GET', [], ''],
  ])('reads %s', async (_name, curlArguments, expectedBody) => {
    expect(
      (await getPayload(app, await runCurl(url, ...curlArguments))).body,
    ).toEqual(expectedBody);
  });

  it('answers Expect: 100-continue', async () => {
    const response = await runCurl(
      url,
      '-H',
      'Expect: 100-continue',
      '-d',
      'a=1',
    );
    expect(listStatuses(response)).toEqual([100, 202]);
  });
});

describe('with fetch', () => {
  it.each([
    [
      'application/cloudevents+json; charset=utf-8',
      '{"id":9007199254740993}',
      { id: '9007199254740993' },
    ],
    [undefined, '{"raw": "é"}', '{"raw": "é"}'],
    ['application/json', '', ''],
    ['text/plain; charset=ISO-8859-1', Buffer.from('é', 'latin1'), 'é'],
  ])('reads a body of type %s', async (contentType, body, expectedBody) => {
    const response = await post(
      body,
      contentType ? { 'content-type': contentType } : {},
    );
    expect((await getPayload(app, await response.text())).body).toEqual(
      expectedBody,
    );
  });

  it('stores neither the token nor a credential header', async () => {
    const response = await post(`echo ${token}`, {
      authorization: 'Basic hunter2',
      cookie: 'session=hunter2',
      'x-api-key': 'hunter2',
      'x-original-uri': `/hook?token=${token}`,
    });
    const payload = await getPayload(app, await response.text());
    expect(JSON.stringify(payload)).not.toMatch(new RegExp(`${token}|hunter2`));
    expect(payload.query).toEqual({});
  });

  it('accepts a body of exactly 1 MB', async () => {
    const response = await post('a'.repeat(MAX_WEBHOOK_BODY_BYTES));
    expect((await getPayload(app, await response.text())).body).toHaveLength(
      MAX_WEBHOOK_BODY_BYTES,
    );
  });

  it.each([MAX_WEBHOOK_BODY_BYTES + 1, 8 * MAX_WEBHOOK_BODY_BYTES])(
    'delivers its 413 to a client that is sending %i bytes',
    async byteCount => {
      const response = await post('a'.repeat(byteCount));
      expect([response.status, await response.json()]).toEqual([
        413,
        { error: 'The body is over the limit of 1 MB' },
      ]);
    },
  );

  it('starts one run for each of 30 concurrent requests', async () => {
    const bodies = Array.from({ length: 30 }, (_, index) => `request ${index}`);
    const payloads = await Promise.all(
      bodies.map(async body =>
        getPayload(app, await (await post(body)).text()),
      ),
    );
    expect(payloads.map(({ body }) => body)).toEqual(bodies);
  });
});

it('keeps a connection alive for further requests', async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const sockets = new Set<unknown>();
  for (let index = 0; index < 3; index++) {
    const [response] = (await once(
      get(`${url}?token=${token}`, { agent }),
      'response',
    )) as IncomingMessage[];
    sockets.add(response!.socket);
    await once(response!.resume(), 'end');
  }
  agent.destroy();
  expect(sockets.size).toBe(1);
});

it('reports a port that another server holds', async () => {
  const server = await startHttpServer(() => undefined);
  await app.webhooks.setPort(server.port);
  await server.close();
  expect(app.webhooks.state.getState().status).toBe('portInUse');
});
