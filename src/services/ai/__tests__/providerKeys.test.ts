import { createGeminiError } from '../../../../dev/fakes/ai/fakeGemini';
import { createOpenAiError } from '../../../../dev/fakes/ai/fakeOpenAi';
import {
  createAiNode,
  createGeminiAnswer,
  createOpenAiAnswer,
  getLastRequestBody,
  runAiNode,
  startAppWithKeys,
  TEST_KEYS,
} from '../../../../dev/testing/aiTesting';
import { createManualWorkflow } from '../../../../dev/testing/factories';
import {
  restartApp,
  runWorkflow,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { AI_PROVIDERS } from '../../../model/aiProvider';

function getGeminiState(app: TestApp) {
  return app.ai.state.getState().gemini;
}

describe('a key', () => {
  it('survives a restart, with its model and verification', async () => {
    const app = await startAppWithKeys();
    await app.ai.testKey('gemini');
    await app.ai.setModel('gemini', ' models/gemini-helium ');

    expect(getGeminiState(await restartApp(app))).toEqual({
      keyStatus: 'verified',
      keySuffix: '4f2a',
      model: 'gemini-helium',
      verifiedAt: '2027-01-11T09:00:00.000Z',
    });
  });

  it.each(AI_PROVIDERS)(
    'of %s is in no stored value, run, error or URL, even when echoed',
    async provider => {
      const app = await startAppWithKeys();
      const { aiProviders, keyValueStore } = app.platform;
      const key = TEST_KEYS[provider];
      const echo = `Key ${key}, or ${key.slice(0, 20)}****${key.slice(-4)}.`;
      const responses = {
        gemini: [
          createGeminiError(403, 'PERMISSION_DENIED', echo),
          createGeminiError(404, 'NOT_FOUND', echo),
          createGeminiAnswer(key),
        ],
        openai: [
          createOpenAiError(401, null, echo),
          createOpenAiAnswer({ refusal: echo }),
          createOpenAiAnswer({ content: key }),
        ],
      }[provider];
      const outcomes: unknown[] = [];
      for (const response of responses) {
        aiProviders.enqueueResponses(response, response, response);
        outcomes.push(
          await runWorkflow(
            app,
            createManualWorkflow(createAiNode({ provider })),
          ),
          await app.ai.testKey(provider).catch(error => [error, error.stack]),
          await app.ai
            .listModels(provider)
            .catch(error => [error, error.stack]),
        );
      }

      const text = JSON.stringify([
        outcomes,
        [...keyValueStore.entries],
        aiProviders.exchanges.map(({ request }) => [request.url, request.body]),
      ]);
      expect(text).toContain('Key ••••, or ••••.');
      expect(text).not.toContain(key.slice(12, 20));
      expect(text).not.toContain(`*${key.slice(-4)}`);
    },
  );

  it('goes to its own provider only', async () => {
    const app = await startAppWithKeys();
    await runAiNode(app, { provider: 'openai' });

    expect(JSON.stringify(app.platform.aiProviders.exchanges)).not.toContain(
      TEST_KEYS.gemini,
    );
  });

  it('asks to be entered again once it cannot be decrypted', async () => {
    const app = await startAppWithKeys();
    app.platform.secretStore.makeUndecryptable();

    expect(await runAiNode(app)).toMatchObject({
      error:
        'Your Gemini key can no longer be read on this phone. Enter it again in Settings.',
      recoveryAction: { kind: 'providerSettings', provider: 'gemini' },
    });
  });

  it('keeps its model when it is entered again', async () => {
    const app = await startAppWithKeys();
    await app.ai.setModel('gemini', 'gemini-helium');
    app.platform.secretStore.makeUndecryptable();
    await runAiNode(app);
    await app.ai.saveKey('gemini', 'another-fake-key');
    expect(getGeminiState(app)).toMatchObject({
      keyStatus: 'unverified',
      model: 'gemini-helium',
    });
  });

  it('does not keep the app from starting when the Keystore fails', async () => {
    const app = await startAppWithKeys();
    app.platform.secretStore.getSecret = () =>
      Promise.reject(new Error('Keystore failure'));

    expect(getGeminiState(await restartApp(app)).keyStatus).toBe('unreadable');
  });

  it('loses its verification when a step finds it refused', async () => {
    const app = await startAppWithKeys();
    await app.ai.testKey('gemini');
    app.platform.aiProviders.setMode('401');
    const step = await runAiNode(app);

    expect(step.recoveryAction).toEqual({
      kind: 'providerSettings',
      provider: 'gemini',
    });
    expect(getGeminiState(app).keyStatus).toBe('unverified');
  });

  it('is not shown as saved when the write fails', async () => {
    const app = await startApp();
    app.platform.keyValueStore.setDiskFull(true);

    await expect(app.ai.saveKey('gemini', TEST_KEYS.gemini)).rejects.toThrow(
      'engine.writeFailed',
    );
    expect(getGeminiState(app).keyStatus).toBe('missing');
  });

  it('stays missing when the Keystore refuses to save the first one', async () => {
    const app = await startApp();
    app.platform.secretStore.setSecret = () =>
      Promise.reject(new Error('Keystore failure'));

    await expect(
      app.ai.saveKey('gemini', TEST_KEYS.gemini),
    ).rejects.toMatchObject({ code: 'engine.keystoreFailed' });
    expect(getGeminiState(await restartApp(app)).keyStatus).toBe('missing');
  });

  it('is deleted by Remove key', async () => {
    const app = await startAppWithKeys();
    await app.ai.removeKey('gemini');
    expect(Object.values(app.platform.phone.getState().secrets)).toEqual([
      TEST_KEYS.openai,
    ]);
  });

  it('is deleted by Clear all data', async () => {
    const app = await startAppWithKeys();
    await app.clearAllData();
    expect(app.ai.state.getState()).toMatchObject({
      gemini: { keyStatus: 'missing' },
      openai: { keyStatus: 'missing' },
    });
  });

  it('makes its provider the choice of a new node', async () => {
    const app = await startApp();
    await app.ai.saveKey('openai', TEST_KEYS.openai);

    expect(app.ai.getNewNodeConfig()).toEqual({ provider: 'openai' });
  });
});

describe('Test key', () => {
  it.each([
    ['gemini', 'generationConfig.maxOutputTokens', 200],
    ['openai', 'max_completion_tokens', 400],
  ] as const)(
    'verifies a %s key with one token and no text in reply',
    async (provider, limitPath, status) => {
      const app = await startAppWithKeys();
      await app.ai.testKey(provider);

      expect(getLastRequestBody(app)).toHaveProperty(limitPath, 1);
      expect(app.platform.aiProviders.exchanges[0]?.response?.status).toBe(
        status,
      );
      expect(app.ai.state.getState()[provider].keyStatus).toBe('verified');
    },
  );

  it('keeps the working key when its replacement is refused', async () => {
    const app = await startAppWithKeys();
    await app.ai.testKey('gemini');
    app.platform.aiProviders.setMode('401');

    await expect(app.ai.testKey('gemini', 'a-mistyped-key')).rejects.toThrow(
      'ai.keyRefused',
    );
    expect(getGeminiState(app)).toMatchObject({
      keyStatus: 'verified',
      keySuffix: '4f2a',
    });
  });

  it('saves a new key untested when only the model is unknown', async () => {
    const app = await startApp();
    app.platform.aiProviders.enqueueResponses(
      createGeminiError(404, 'NOT_FOUND', ''),
    );

    await expect(app.ai.testKey('gemini', TEST_KEYS.gemini)).rejects.toThrow(
      'ai.unknownModel',
    );
    expect(getGeminiState(app).keyStatus).toBe('unverified');
  });

  it('does not verify a key that was saved during the test', async () => {
    const app = await startAppWithKeys();
    app.platform.aiProviders.enqueueResponses(
      createGeminiError(503, 'UNAVAILABLE', ''),
    );
    const keyTest = app.ai.testKey('gemini');
    await app.platform.clock.advance(1000);
    await app.ai.saveKey('gemini', 'another-fake-key');
    await app.platform.clock.advance(1000);
    await keyTest;

    expect(getGeminiState(app).keyStatus).toBe('unverified');
  });
});

describe('the model list', () => {
  it.each([
    [
      'gemini',
      [
        'gemini-3.1-flash-lite',
        'gemini-3.1-pro-preview',
        'gemini-3.5-flash-lite',
        'gemini-3.6-flash',
        'gemini-3.8-flash',
        'gemini-flash-latest',
        'gemini-flash-lite-latest',
        'gemini-helium',
      ],
    ],
    [
      'openai',
      [
        'gpt-6-luna',
        'gpt-6-sol',
        'gpt-6.1-terra',
        'gpt-6.2-sol',
        'gpt-5.6-luna',
        'gpt-5.5',
        'gpt-5.4-nano',
        'gpt-4o-mini',
      ],
    ],
  ] as const)(
    'of %s holds the current text models of every page',
    async (provider, modelIds) => {
      const app = await startAppWithKeys();

      expect((await app.ai.listModels(provider)).map(({ id }) => id)).toEqual(
        modelIds,
      );
      expect(app.platform.aiProviders.exchanges).toHaveLength(2);
    },
  );
});
