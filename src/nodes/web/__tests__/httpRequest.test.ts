import { AxiosError } from 'axios';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { findFreePort } from '../../../../dev/node/findFreePort';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import {
  getStep,
  restartApp,
  runNode,
  runWorkflow,
  startApp,
  startRun,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { MAX_VALUE_BYTES } from '../../../model/limits';
import {
  createRequestNode,
  redirectTo,
  respondWith,
  startOnlineApp,
  startServer,
  waitUntil,
  type Responder,
} from './httpHarness';

let app: TestApp;

beforeEach(async () => {
  app = await startOnlineApp();
});

async function runAgainst(respond: Responder, config = {}) {
  const { origin } = await startServer(respond);
  return runNode(app, createRequestNode({ url: origin, ...config }));
}

describe('the response', () => {
  it('has the status, lower-case headers and a parsed JSON body', async () => {
    const step = await runAgainst(
      respondWith(201, { total: 7 }, { 'X-Request-Id': 'abc' }),
    );
    expect(step.output).toMatchObject({
      status: 201,
      headers: { 'x-request-id': 'abc' },
      body: { total: 7 },
    });
  });

  it.each([
    ['application/problem+json', '42', 42],
    ['text/plain', '{"a":1}', { a: 1 }],
    ['text/plain', '42', '42'],
    ['text/plain', '[INFO] ready', '[INFO] ready'],
    ['application/json', '', ''],
  ])('of type %s reads %j as %j', async (contentType, text, expectedBody) => {
    const step = await runAgainst(
      respondWith(200, text, { 'content-type': contentType }),
    );
    expect([step.output.body, step.warnings]).toEqual([expectedBody, []]);
  });

  it('keeps malformed JSON as text, with a warning', async () => {
    const step = await runAgainst(
      respondWith(200, '{"a":', { 'content-type': 'application/json' }),
    );
    expect(step).toMatchObject({
      output: { body: '{"a":' },
      warnings: [expect.stringContaining('kept as text')],
    });
  });

  it('is ok with a warning for an error status', async () => {
    expect(await runAgainst(respondWith(404))).toMatchObject({
      status: 'ok',
      warnings: ['The server answered 404 Not found'],
    });
  });

  it("fails with the server's explanation for an error status, if the node says so", async () => {
    const step = await runAgainst(respondWith(400, 'Unknown city'), {
      shouldFailOnErrorStatus: true,
    });
    expect(step.error).toBe(
      'The server answered 400 Bad request: Unknown city',
    );
  });

  it('can be exactly 5 MB', async () => {
    expect(
      (await runAgainst(respondWith(200, 'a'.repeat(MAX_VALUE_BYTES)))).status,
    ).toBe('ok');
  });

  it('fails one byte past 5 MB', async () => {
    const step = await runAgainst(
      respondWith(200, 'a'.repeat(MAX_VALUE_BYTES + 1)),
    );
    expect(step.error).toBe('The response is over the limit of 5 MB');
  });

  it('is aborted past 5 MB without waiting for its end', async () => {
    const step = await runAgainst(response =>
      response.write('a'.repeat(MAX_VALUE_BYTES + 1)),
    );
    expect(step.errorCode).toBe('web.responseTooLarge');
  });

  it('reaches later steps whole at 3 MB, while only its log is truncated', async () => {
    const { origin } = await startServer(
      respondWith(200, { filler: 'x'.repeat(3_000_000), total: 7 }),
    );
    const { id } = await runWorkflow(
      app,
      createManualWorkflow(
        createRequestNode({ url: origin }),
        createNode('json.parse', 'Total', {
          source: '{{Request.body}}',
          path: 'total',
        }),
      ),
    );
    const run = (await (await restartApp(app)).runs.getRun(id))!;
    expect(getStep(run, 'Total').output).toEqual({ value: 7 });
    expect(getStep(run, 'Request').isTruncated).toBe(true);
  });

  it('sets no cookie for the next request', async () => {
    const server = await startServer(
      respondWith(200, '', { 'set-cookie': 'session=1' }),
    );
    const node = createRequestNode({ url: server.origin });
    await runNode(app, node);
    await runNode(app, node);
    expect(server.requests[1]?.headers).not.toHaveProperty('cookie');
  });
});

describe('a failure', () => {
  it('reads "Timed out" at the time limit', async () => {
    const server = await startServer(() => undefined);
    const pendingStep = runNode(
      app,
      createRequestNode({ url: server.origin, timeoutMs: 1000 }),
    );
    await waitUntil(() => server.requests.length === 1);
    await app.platform.clock.advance(1000);
    expect((await pendingStep).error).toBe('Timed out');
  });

  it('names a refused connection', async () => {
    const host = `127.0.0.1:${await findFreePort()}`;
    const step = await runNode(
      app,
      createRequestNode({ url: `http://${host}` }),
    );
    expect(step.error).toContain(`${host} refused the connection`);
  });

  it('names a broken connection', async () => {
    expect((await runAgainst(response => response.destroy())).errorCode).toBe(
      'web.connectionLost',
    );
  });

  it.each([
    ['ENOTFOUND', "Couldn't find api.example.com"],
    ['EHOSTUNREACH', "Couldn't reach api.example.com"],
    ['ERR_TLS', "Couldn't connect securely to api.example.com"],
  ])('explains %s', async (code, expectedMessage) => {
    const httpAdapter = () => Promise.reject(new AxiosError('Failed', code));
    const step = await runNode(
      await startApp(createFakePlatform({ httpAdapter })),
      createRequestNode({ url: 'https://api.example.com' }),
    );
    expect(step.error).toContain(expectedMessage);
  });

  it('reads "No connection" offline, without a retry', async () => {
    const offlineApp = await startApp();
    offlineApp.platform.phone.setState({ isConnected: false });
    const node = createRequestNode({
      url: 'https://api.example.com',
      retryCount: 3,
    });
    expect((await runNode(offlineApp, node)).error).toBe('No connection');
  });
});

it('reaches loopback offline', async () => {
  app.platform.phone.setState({ isConnected: false });
  expect((await runAgainst(respondWith(200))).status).toBe('ok');
});

it('closes the connection when the run is cancelled', async () => {
  const handleClose = jest.fn();
  const server = await startServer(response =>
    response.on('close', handleClose),
  );
  const runId = await startRun(
    app,
    createManualWorkflow(createRequestNode({ url: server.origin })),
  );
  await waitUntil(() => server.requests.length === 1);
  await app.runs.cancelRun(runId);
  await waitUntil(() => handleClose.mock.calls.length > 0);
  expect((await app.runs.waitForRun(runId)).status).toBe('cancelled');
});

describe("the app's own listener", () => {
  beforeEach(async () => {
    app = await startApp();
    app.platform.deviceInfo.getLocalIpAddress = async () => '192.0.2.7';
    await app.webhooks.setEnabled(true);
  });

  it.each([
    '127.0.0.1',
    'localhost',
    'a.localhost.',
    '0x7f.1',
    '[::1]',
    '[::ffff:127.0.0.1]',
    '0',
    '192.0.2.7',
  ])('cannot be called as %s', async host => {
    const step = await runNode(
      app,
      createRequestNode({ url: `http://${host}:8787/hook` }),
    );
    expect(step.errorCode).toBe('web.ownListener');
  });

  it('cannot be reached by a redirect', async () => {
    const onlineApp = await startOnlineApp();
    const listener = await startServer();
    const server = await startServer(redirectTo(`${listener.origin}/hook`));
    await onlineApp.webhooks.setPort(listener.port);
    await onlineApp.webhooks.setEnabled(true);
    const step = await runNode(
      onlineApp,
      createRequestNode({ url: server.origin }),
    );
    expect([step.errorCode, listener.requests]).toEqual([
      'web.ownListener',
      [],
    ]);
  });

  it('does not block the same port of another host', async () => {
    const step = await runNode(
      app,
      createRequestNode({ url: 'http://192.0.2.8:8787/hook' }),
    );
    expect(step.errorCode).toBe('web.hostUnreachable');
  });
});
