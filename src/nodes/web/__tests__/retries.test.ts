import { AxiosError, type AxiosAdapter } from 'axios';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createManualWorkflow } from '../../../../dev/testing/factories';
import { getStep, startApp, startRun } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';
import { createRequestNode } from './httpHarness';

/** A status with headers, an error code, or `hang` for no response. */
type Reply = number | [number, Record<string, string>] | string;

async function startRequest(config: JsonObject, ...replies: Reply[]) {
  const attempts: { method?: string; url?: string; atMs: number }[] = [];
  const httpAdapter: AxiosAdapter = async request => {
    const reply = replies[attempts.length] ?? replies.at(-1)!;
    attempts.push({
      method: request.method,
      url: request.url,
      atMs: clock.now() - startMs,
    });
    if (reply === 'hang') {
      await new Promise(resolve =>
        request.signal!.addEventListener!('abort', resolve),
      );
    }
    if (typeof reply === 'string') {
      throw new AxiosError('Failed', reply);
    }
    const [status, headers] = typeof reply === 'number' ? [reply, {}] : reply;
    return { status, statusText: '', headers, data: '', config: request };
  };
  const app = await startApp(createFakePlatform({ httpAdapter }));
  const { clock } = app.platform;
  const startMs = clock.now();
  const node = createRequestNode({
    url: 'https://api.example.com/',
    retryCount: 3,
    ...config,
  });
  return {
    app,
    attempts,
    runId: await startRun(app, createManualWorkflow(node)),
  };
}

async function runRequest(config: JsonObject, ...replies: Reply[]) {
  const { app, attempts, runId } = await startRequest(config, ...replies);
  await app.platform.clock.advance(300_000);
  const step = getStep(await app.runs.waitForRun(runId), 'Request');
  return { step, attempts, attemptTimesMs: attempts.map(({ atMs }) => atMs) };
}

it('does not retry by default', async () => {
  expect((await runRequest({ retryCount: 0 }, 503)).attempts).toHaveLength(1);
});

it('waits 1, 2 and 4 s, then returns the last response', async () => {
  const { step, attemptTimesMs } = await runRequest({}, 500);
  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000]);
  expect(step.output.status).toBe(500);
});

it('stops at the first success, and notes the retry', async () => {
  const { step } = await runRequest({}, 'ECONNRESET', 200);
  expect(step).toMatchObject({
    output: { status: 200 },
    warnings: ['Attempt 1 failed, so the request was sent again'],
  });
});

it('gives each attempt the whole time limit', async () => {
  const { step, attemptTimesMs } = await runRequest(
    { timeoutMs: 5000, retryCount: 2 },
    'hang',
  );
  expect([attemptTimesMs, step.error]).toEqual([
    [0, 6000, 13_000],
    'Timed out',
  ]);
});

it.each([404, 'ERR_TLS'])('does not retry after %s', async reply => {
  expect((await runRequest({}, reply)).attempts).toHaveLength(1);
});

it.each(['30', 'Mon, 11 Jan 2027 09:00:30 GMT'])(
  'honors Retry-After: %s',
  async value => {
    const { attemptTimesMs } = await runRequest(
      {},
      [429, { 'retry-after': value }],
      200,
    );
    expect(attemptTimesMs).toEqual([0, 30_000]);
  },
);

it('does not retry when Retry-After exceeds a minute', async () => {
  const { step, attempts } = await runRequest({}, [
    429,
    { 'retry-after': '61' },
  ]);
  expect(attempts).toHaveLength(1);
  expect(step.warnings[0]).toContain('more than a minute');
});

it.each(['ECONNREFUSED', 429, 503])('repeats a POST after %s', async reply => {
  expect(
    (await runRequest({ method: 'POST' }, reply, 200)).attempts,
  ).toHaveLength(2);
});

it.each(['hang', 'ECONNRESET', 500, 504])(
  'does not repeat a POST after %s, and says so',
  async reply => {
    const { step, attempts } = await runRequest({ method: 'POST' }, reply, 200);
    expect(attempts).toHaveLength(1);
    expect(step.warnings[0]).toContain('may already have acted on this POST');
  },
);

it('repeats only the failed hop of a redirected POST', async () => {
  const { attempts } = await runRequest(
    { method: 'POST' },
    [303, { location: '/result' }],
    503,
    200,
  );
  expect(attempts.map(({ method }) => method)).toEqual(['post', 'get', 'get']);
});

it('sends nothing more once the run is cancelled during a wait', async () => {
  const { app, attempts, runId } = await startRequest({}, 503);
  await app.platform.clock.advance(500);
  await app.runs.cancelRun(runId);
  await app.platform.clock.advance(60_000);
  expect(attempts).toHaveLength(1);
});
