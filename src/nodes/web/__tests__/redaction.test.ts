import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import {
  getStep,
  runNode,
  runWorkflow,
  startRun,
  type TestApp,
} from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';
import {
  createRequestNode,
  respondWith,
  startOnlineApp,
  startServer,
  startSecretServer,
  type Responder,
} from './httpHarness';

const VALUE = 'Zq7/k+9 "x&é"Wm4Tz';
const ASCII_VALUE = 'Zq7kWm4TzPl0';
const echoRequest: Responder = (response, request) =>
  respondWith(200, request)(response, request);
let app: TestApp;

beforeEach(async () => {
  app = await startOnlineApp();
});

/** Resolves to all that the step logged and passed on. */
async function collectDisclosedText(config: JsonObject): Promise<string> {
  const run = await runWorkflow(
    app,
    createManualWorkflow(
      createRequestNode(config),
      createNode('data.set', 'Later', {
        name: 'copy',
        expression: '{{Request}}',
      }),
    ),
  );
  expect(run.status).toBe('succeeded');
  return JSON.stringify(run.steps);
}

describe('redaction', () => {
  it('covers a secret that the server echoes from the URL, a header and the body', async () => {
    const server = await startSecretServer(app, VALUE, echoRequest);
    const text = await collectDisclosedText({
      method: 'POST',
      url: `${server.origin}/{{secrets.key}}?q={{secrets.key}}`,
      headers: { 'X-Id': `${'a'.repeat(35)} {{secrets.key}}` },
      body: '{"{{secrets.key}}": "{{secrets.key}}"}',
    });
    expect(text).not.toMatch(/Zq7|Wm4Tz|=\?UTF-8/);
    expect(text).toContain('?q=[redacted]');
  });

  it.each<[string, (value: string) => string]>([
    [
      'form encoding',
      value => String(new URLSearchParams({ value })).slice('value='.length),
    ],
    [
      'double percent encoding',
      value => encodeURIComponent(encodeURIComponent(value)),
    ],
    [
      'JSON escapes',
      value =>
        JSON.stringify(value)
          .slice(1, -1)
          .replace('/', '\\/')
          .replace('é', '\\u00E9'),
    ],
    [
      'HTML entities',
      value => value.replace('&', '&amp;').replaceAll('"', '&#34;'),
    ],
    ['base64', value => Buffer.from(value).toString('base64')],
    ['hex', value => Buffer.from(value).toString('hex')],
  ])('covers an echo in %s', async (_name, encode) => {
    const server = await startSecretServer(
      app,
      VALUE,
      respondWith(200, `got ${encode(VALUE)}.`),
    );
    const step = await runNode(
      app,
      createRequestNode({ url: `${server.origin}/{{secrets.key}}` }),
    );
    expect(step.output.body).toBe('got [redacted].');
  });

  it('covers an echo of Basic authorization', async () => {
    const server = await startSecretServer(app, 'pw1', echoRequest);
    const text = await collectDisclosedText({
      url: `http://ada:{{secrets.key}}@${server.host}/`,
    });
    expect(text).not.toContain('pw1');
    expect(text).not.toContain(Buffer.from('ada:pw1').toString('base64'));
  });

  it('covers the path of a secret that is a whole URL', async () => {
    const server = await startServer(echoRequest);
    const value = `${server.origin}/hooks/${ASCII_VALUE}`;
    await app.secrets.saveSecret({ name: 'key', host: server.host, value });
    expect(
      await collectDisclosedText({ url: '{{secrets.key}}' }),
    ).not.toContain(ASCII_VALUE);
  });

  it('covers a secret of the host that this request did not send', async () => {
    const server = await startSecretServer(
      app,
      ASCII_VALUE,
      respondWith(200, { lastKey: ASCII_VALUE }),
    );
    expect(await collectDisclosedText({ url: server.origin })).not.toContain(
      ASCII_VALUE,
    );
  });

  it('covers a secret that is echoed as a number', async () => {
    const server = await startSecretServer(
      app,
      '482913',
      respondWith(200, { pin: 482913, total: 7 }),
    );
    const step = await runNode(
      app,
      createRequestNode({ url: `${server.origin}/{{secrets.key}}` }),
    );
    expect(step.output.body).toEqual({ pin: '[redacted]', total: 7 });
  });

  it.each([
    ['8,000 characters', '{"é'.repeat(2666)],
    ['many backslashes', `${'\\'.repeat(60)}x`],
  ])('covers a secret of %s', async (_name, value) => {
    const nearMiss = '\\'.repeat(100);
    const server = await startSecretServer(
      app,
      value,
      respondWith(200, `${value} ${nearMiss}`),
    );
    const { output } = await runNode(
      app,
      createRequestNode({ url: server.origin }),
    );
    expect(output.body).toMatch(/^(\[redacted\])+ \\{100}$/);
  });

  it('covers a very short secret only as a whole word', async () => {
    const server = await startSecretServer(
      app,
      'on',
      respondWith(200, 'London is on'),
    );
    const step = await runNode(
      app,
      createRequestNode({ url: `${server.origin}/{{secrets.key}}` }),
    );
    expect(step.output.body).toBe('London is [redacted]');
  });

  it('leaves the keys and longer words of a response that contain a short secret', async () => {
    const body = { name: 'Ada', username: 'nameless' };
    const server = await startSecretServer(app, 'name', respondWith(200, body));
    const step = await runNode(app, createRequestNode({ url: server.origin }));
    expect([step.output.body, step.warnings]).toEqual([body, []]);
  });

  it('warns when it changes what later steps read', async () => {
    const server = await startSecretServer(
      app,
      ASCII_VALUE,
      respondWith(200, [ASCII_VALUE]),
    );
    const step = await runNode(app, createRequestNode({ url: server.origin }));
    expect(step.warnings).toEqual([
      expect.stringContaining('repeats a secret'),
    ]);
  });

  it('covers the error of a failed step, and all that is stored', async () => {
    const server = await startSecretServer(
      app,
      ASCII_VALUE,
      respondWith(401, `Bad key ${ASCII_VALUE}`),
    );
    const node = createRequestNode({
      url: `${server.origin}/{{secrets.key}}`,
      shouldFailOnErrorStatus: true,
    });
    expect((await runNode(app, node)).error).toContain('Bad key [redacted]');
    expect(
      JSON.stringify([...app.platform.keyValueStore.entries]),
    ).not.toContain(ASCII_VALUE);
  });

  it('covers the checkpoint of a waiting run', async () => {
    const server = await startSecretServer(app, ASCII_VALUE, echoRequest);
    await startRun(
      app,
      createManualWorkflow(
        createRequestNode({ url: `${server.origin}/{{secrets.key}}` }),
        createNode('logic.delay', 'Wait', { durationMs: 60_000 }),
      ),
    );
    await app.runs.waitUntilIdle();
    const storedText = JSON.stringify([...app.platform.keyValueStore.entries]);
    expect(storedText).toContain('/[redacted]');
    expect(storedText).not.toContain(ASCII_VALUE);
  });

  it('covers a credential that arrived typed in an imported node', async () => {
    const server = await startServer(echoRequest);
    const config = {
      url: `${server.origin}/?api_key=${ASCII_VALUE}1`,
      headers: { Cookie: `a=b; sid=${ASCII_VALUE}2` },
    };
    expect(await collectDisclosedText(config)).not.toContain(ASCII_VALUE);
  });

  it("hides a response's cookie from the log, and lets a later request send it", async () => {
    const server = await startServer(
      respondWith(200, '', { 'set-cookie': `sid=${ASCII_VALUE}` }),
      echoRequest,
    );
    const run = await runWorkflow(
      app,
      createManualWorkflow(
        createRequestNode({ url: server.origin }, 'Login'),
        createRequestNode({
          url: server.origin,
          headers: { Cookie: '{{Login.headers.set-cookie}}' },
        }),
      ),
    );
    expect(server.requests[1]?.headers.cookie).toBe(`sid=${ASCII_VALUE}`);
    expect(getStep(run, 'Request').input.headers).toEqual({
      Cookie: '[redacted]',
    });
    expect(JSON.stringify(run)).not.toContain(ASCII_VALUE);
  });
});
