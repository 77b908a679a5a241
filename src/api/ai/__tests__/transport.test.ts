import { AxiosError, type AxiosAdapter } from 'axios';
import { createGeminiError } from '../../../../dev/fakes/ai/fakeGemini';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import {
  createAiNode,
  runAiNode,
  startAppWithKeys,
  TEST_KEYS,
} from '../../../../dev/testing/aiTesting';
import { createManualWorkflow } from '../../../../dev/testing/factories';
import { runNode, startApp, startRun } from '../../../../dev/testing/testApp';

async function startAppWithAdapter(httpAdapter: AxiosAdapter) {
  const platform = createFakePlatform({ httpAdapter });
  platform.aiProviders.setMode('real');
  const app = await startApp(platform);
  await app.ai.saveKey('gemini', TEST_KEYS.gemini);
  return app;
}

it.each([429, 500, 529])(
  'retries status %d after exactly 2 s',
  async status => {
    const app = await startAppWithKeys();
    const { aiProviders, clock } = app.platform;
    aiProviders.enqueueResponses(createGeminiError(status, 'UNAVAILABLE', ''));
    const step = runNode(app, createAiNode());

    await clock.advance(1999);
    expect(aiProviders.exchanges).toHaveLength(1);
    await clock.advance(1);
    expect((await step).status).toBe('ok');
  },
);

it.each([
  ['429', 2],
  ['500', 2],
  ['noCredit', 2],
  ['401', 1],
  ['networkFailure', 1],
] as const)(
  'fails in mode %s after %d request(s)',
  async (mode, requestCount) => {
    const app = await startAppWithKeys();
    app.platform.aiProviders.setMode(mode);

    expect((await runAiNode(app)).status).toBe('error');
    expect(app.platform.aiProviders.exchanges).toHaveLength(requestCount);
  },
);

it('times out after 60 s', async () => {
  const app = await startAppWithKeys();
  app.platform.aiProviders.setMode('noResponse');
  const step = runNode(app, createAiNode());
  await app.platform.clock.advance(60_000);

  expect(await step).toMatchObject({
    ms: 60_000,
    error:
      "Timed out: Gemini didn't answer within 60 seconds. Try again, or pick a faster model.",
  });
});

it.each(['noResponse', '500'] as const)(
  'leaves no request or retry pending after a cancel in mode %s',
  async mode => {
    const app = await startAppWithKeys();
    const { aiProviders, clock } = app.platform;
    aiProviders.setMode(mode);
    const runId = await startRun(app, createManualWorkflow(createAiNode()));
    await clock.advance(1000);
    await app.runs.cancelRun(runId);
    await clock.advance(0);

    expect((await app.runs.waitForRun(runId)).status).toBe('cancelled');
    expect(clock.getTimerCount()).toBe(0);
    expect(aiProviders.exchanges).toHaveLength(1);
  },
);

it.each([
  ['ENOTFOUND', 'No connection to Gemini. Check your internet and try again.'],
  [
    'ERR_TLS',
    "No secure connection to Gemini. Sign in to your Wi-Fi, or check the phone's date and time.",
  ],
])('explains the transport failure %s', async (code, message) => {
  const app = await startAppWithAdapter(async config => {
    throw new AxiosError(`Failed with ${TEST_KEYS.gemini}`, code, config);
  });

  expect((await runAiNode(app)).error).toBe(message);
});

function createRedirectAdapter() {
  return jest.fn(async config => ({
    status: 307,
    statusText: '',
    headers: { location: 'https://elsewhere.test/' },
    data: '',
    config,
  }));
}

it('reports a 307 as a rejected request', async () => {
  const step = await runAiNode(
    await startAppWithAdapter(createRedirectAdapter()),
  );

  expect(step.error).toBe('Gemini rejected the request: error 307');
});

it('sends no cookies', async () => {
  const adapter = createRedirectAdapter();
  await runAiNode(await startAppWithAdapter(adapter));

  expect(adapter.mock.calls).toEqual([
    [expect.objectContaining({ withCredentials: false })],
  ]);
});
