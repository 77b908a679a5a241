import { createManualWorkflow } from '../../../../dev/testing/factories';
import {
  runNode,
  startRun,
  type TestApp,
} from '../../../../dev/testing/testApp';
import {
  createRequestNode,
  redirectTo,
  respondWith,
  startOnlineApp,
  startServer,
  startSecretServer,
} from './httpHarness';

const VALUE = 'Zq7/k+9 "x&é"Wm4Tz';
const ASCII_VALUE = 'Zq7kWm4TzPl0';
let app: TestApp;

beforeEach(async () => {
  app = await startOnlineApp();
});

describe('a named secret', () => {
  it('is encoded for the URL and the body', async () => {
    const server = await startSecretServer(app, VALUE);
    await runNode(
      app,
      createRequestNode({
        method: 'POST',
        url: `${server.origin}/?q={{secrets.key}}`,
        body: '["{{secrets.key}}"]',
      }),
    );
    expect(server.requests[0]).toMatchObject({
      url: `/?q=${encodeURIComponent(VALUE)}`,
      body: JSON.stringify([VALUE]),
    });
  });

  it('is sent to no other host', async () => {
    await startSecretServer(app, VALUE);
    const other = await startServer();
    const node = createRequestNode({
      url: '{{T.url}}',
      headers: { 'X-Id': '{{secrets.key}}' },
    });
    const step = await runNode(app, node, { url: other.origin });
    expect(step).toMatchObject({
      errorCode: 'web.secretHostMismatch',
      recoveryAction: { kind: 'secrets' },
    });
    expect(other.requests).toEqual([]);
  });

  it('is not resolved from the text of a value', async () => {
    const server = await startSecretServer(app, VALUE);
    const node = createRequestNode({
      method: 'POST',
      url: server.origin,
      bodyType: 'text',
      body: '{{T.text}}',
    });
    await runNode(app, node, { text: '{{secrets.key}}' });
    expect(server.requests[0]?.body).toBe('{{secrets.key}}');
  });

  it('refuses the run when it is missing', async () => {
    const node = createRequestNode({
      url: 'https://api.example.com/{{secrets.absent}}',
    });
    await expect(
      startRun(app, createManualWorkflow(node)),
    ).rejects.toMatchObject({
      parameters: {
        reason: expect.stringContaining('no secret named “absent”'),
      },
    });
  });

  it('fails the step when it cannot be decrypted', async () => {
    const server = await startSecretServer(app, VALUE);
    app.platform.secretStore.makeUndecryptable();
    const step = await runNode(
      app,
      createRequestNode({ url: `${server.origin}/{{secrets.key}}` }),
    );
    expect([step.errorCode, server.requests]).toEqual([
      'web.secretUnreadable',
      [],
    ]);
  });

  it('becomes Basic authorization as the password of a URL', async () => {
    const server = await startSecretServer(app, VALUE);
    await runNode(
      app,
      createRequestNode({ url: `http://ada:{{secrets.key}}@${server.host}/` }),
    );
    expect(server.requests[0]?.headers.authorization).toBe(
      `Basic ${Buffer.from(`ada:${VALUE}`).toString('base64')}`,
    );
  });
});

describe('a redirect', () => {
  const headers = {
    Authorization: 'Bearer {{T.session}}',
    'X-Id': '{{secrets.key}}',
    'X-Plain': '1',
  };

  it('keeps the credentials on the same host', async () => {
    const server = await startSecretServer(
      app,
      ASCII_VALUE,
      redirectTo('/next'),
      respondWith(200),
    );
    await runNode(app, createRequestNode({ url: server.origin, headers }), {
      session: 'abc',
    });
    expect(server.requests[1]?.headers).toMatchObject({
      authorization: 'Bearer abc',
      'x-id': ASCII_VALUE,
    });
  });

  it('drops the credential and secret headers for another host', async () => {
    const other = await startServer();
    const server = await startSecretServer(
      app,
      ASCII_VALUE,
      redirectTo(other.origin),
    );
    await runNode(app, createRequestNode({ url: server.origin, headers }), {
      session: 'abc',
    });
    const names = Object.keys(other.requests[0]!.headers);
    expect(names.filter(name => /^(x-|authorization)/.test(name))).toEqual([
      'x-plain',
    ]);
  });

  it.each([
    [
      'URL',
      (origin: string) =>
        redirectTo(`${origin}/?k=${encodeURIComponent(VALUE)}`),
    ],
    ['body', (origin: string) => redirectTo(origin, 307)],
  ])(
    'stops when its %s would carry a secret to another host',
    async (_name, createResponder) => {
      const other = await startServer();
      const server = await startSecretServer(
        app,
        VALUE,
        createResponder(other.origin),
      );
      const node = createRequestNode({
        method: 'POST',
        url: server.origin,
        body: '"{{secrets.key}}"',
      });
      expect([(await runNode(app, node)).errorCode, other.requests]).toEqual([
        'web.secretRedirect',
        [],
      ]);
    },
  );
});
