import { createGeminiError } from '../../../../dev/fakes/ai/fakeGemini';
import type { FakeResponse } from '../../../../dev/fakes/ai/fakeProvider';
import {
  createGeminiAnswer,
  getLastRequestBody,
  runAiNode,
  runWithResponse,
  startAppWithKeys,
  TEST_KEYS,
} from '../../../../dev/testing/aiTesting';

type FailureCase = [description: string, response: FakeResponse, error: string];

const provider = 'gemini';
const NO_CREDIT =
  'Your Gemini account is out of credit or over its spending limit. Check its billing, then try again.';
const LIMIT_SPENT =
  'The model reached its limit before it answered. Raise “Longest answer” under More options.';
const EMPTY_ANSWER =
  'Gemini sent an empty answer. Try again, or reword the text.';
const QUOTA_MESSAGE =
  'You exceeded your current quota, please check your plan and billing details.';

function formatBlocked(reason: string) {
  return `Gemini blocked this text (${reason}). Reword it, or try the other provider.`;
}

function createQuotaError(quotaId: string) {
  return createGeminiError(429, 'RESOURCE_EXHAUSTED', QUOTA_MESSAGE, {
    QuotaFailure: { violations: [{ quotaId }] },
    RetryInfo: { retryDelay: '35.2s' },
  });
}

describe('a Gemini request', () => {
  it('carries the key in its header only', async () => {
    const app = await startAppWithKeys();
    await runAiNode(app, { provider, mode: 'custom', prompt: 'Hello' });

    const { request } = app.platform.aiProviders.exchanges[0]!;
    expect(request.url.href).toBe(
      'https://generativelanguage.googleapis.com/v1beta/models/gemini-3.5-flash-lite:generateContent',
    );
    expect(request.headers['x-goog-api-key']).toBe(TEST_KEYS.gemini);
    expect(request.body).toEqual({
      contents: [{ role: 'user', parts: [{ text: 'Hello' }] }],
      generationConfig: {
        maxOutputTokens: 500,
        thinkingConfig: { thinkingLevel: 'MINIMAL' },
      },
    });
  });

  it.each([
    ['gemini-2.5-flash-lite', { thinkingBudget: 0 }, 500],
    ['models/gemini-3.1-flash-lite', { thinkingLevel: 'MINIMAL' }, 500],
    ['gemini-3.6-flash', { thinkingLevel: 'MINIMAL' }, 1524],
    ['gemini-helium', { thinkingLevel: 'MINIMAL' }, 33_268],
    ['gemini-flash-latest', { thinkingLevel: 'LOW' }, 4596],
    ['gemini-3.1-pro-preview', { thinkingLevel: 'LOW' }, 4596],
    ['gemini-4-argon', { thinkingLevel: 'LOW' }, 33_268],
    ['gemini-9', undefined, 500],
  ])(
    'sets the thinking of %s to %j',
    async (model, thinkingConfig, maxOutputTokens) => {
      const app = await startAppWithKeys();
      await runAiNode(app, { provider, model });

      expect(getLastRequestBody(app)).toHaveProperty('generationConfig', {
        thinkingConfig,
        maxOutputTokens,
      });
    },
  );

  it('is resent without the thinking level that the model rejects', async () => {
    const app = await startAppWithKeys();
    app.platform.aiProviders.enqueueResponses(
      createGeminiError(
        400,
        'INVALID_ARGUMENT',
        'Thinking level MINIMAL is not supported.',
      ),
    );

    expect((await runAiNode(app, { provider })).status).toBe('ok');
    expect(getLastRequestBody(app)).not.toHaveProperty(
      'generationConfig.thinkingConfig',
    );
  });
});

describe('a Gemini answer', () => {
  it('joins its parts without the thoughts, which count as output tokens', async () => {
    const parts = [
      { text: 'Hmm', thought: true },
      { text: 'You spent ', thoughtSignature: 'c2ln' },
      { text: '42.50.' },
    ];
    const body = {
      candidates: [{ content: { parts }, finishReason: 'STOP' }],
      usageMetadata: {
        promptTokenCount: 30,
        candidatesTokenCount: 5,
        thoughtsTokenCount: 7,
      },
      novelty: true,
    };
    const step = await runWithResponse({ status: 200, body }, { provider });

    expect(step.output).toEqual({ text: 'You spent 42.50.' });
    expect(step.usage).toMatchObject({
      inputTokenCount: 30,
      outputTokenCount: 12,
    });
  });

  it('is accepted with an unknown finish reason and no token counts', async () => {
    expect(
      await runWithResponse(createGeminiAnswer('Lunch.', 'NOVEL'), {
        provider,
      }),
    ).toMatchObject({
      output: { text: 'Lunch.' },
      usage: { inputTokenCount: 0, outputTokenCount: 0 },
    });
  });

  it.each(['MAX_TOKENS', 'CONTINUATION'])(
    'is ok with a warning when %s cuts the prose off',
    async reason => {
      expect(
        await runWithResponse(createGeminiAnswer('You spent', reason), {
          provider,
        }),
      ).toMatchObject({
        status: 'ok',
        warnings: [expect.stringContaining('cut off')],
      });
    },
  );
});

it.each<FailureCase>([
  ...Object.entries({
    SAFETY: 'safety filter',
    OTHER: 'no reason given',
    BLOCKLIST: 'blocked terms',
    PROHIBITED_CONTENT: 'prohibited content',
    IMAGE_SAFETY: 'no reason given',
  }).map(([blockReason, text]): FailureCase => [
    `a prompt blocked for ${blockReason}`,
    { status: 200, body: { promptFeedback: { blockReason } } },
    formatBlocked(text),
  ]),
  ...Object.entries({
    SAFETY: 'safety filter',
    RECITATION: 'copied material',
    SPII: 'sensitive personal information',
    PROHIBITED_CONTENT: 'prohibited content',
  }).map(([reason, text]): FailureCase => [
    `an answer stopped for ${reason}`,
    createGeminiAnswer('Part', reason),
    formatBlocked(text),
  ]),
  [
    'a spent limit without content',
    createGeminiAnswer(null, 'MAX_TOKENS'),
    LIMIT_SPENT,
  ],
  [
    'a spent limit without parts',
    {
      status: 200,
      body: {
        candidates: [
          { content: { role: 'model' }, finishReason: 'MAX_TOKENS' },
        ],
      },
    },
    LIMIT_SPENT,
  ],
  ['blank text', createGeminiAnswer(' \n'), EMPTY_ANSWER],
  ['no candidates', { status: 200, body: {} }, EMPTY_ANSWER],
  [
    'an invalid key',
    createGeminiError(400, 'INVALID_ARGUMENT', 'API key not valid.', {
      ErrorInfo: { reason: 'API_KEY_INVALID' },
    }),
    'Gemini refused the key: API key not valid.',
  ],
  [
    'status 401',
    createGeminiError(401, 'UNAUTHENTICATED', 'Invalid credentials.'),
    'Gemini refused the key: Invalid credentials.',
  ],
  [
    'a suspended key',
    createGeminiError(
      403,
      'PERMISSION_DENIED',
      `Consumer 'api_key:${TEST_KEYS.gemini}' has been suspended.`,
      { ErrorInfo: { reason: 'CONSUMER_SUSPENDED' } },
    ),
    "Gemini refused the key: Consumer 'api_key:••••' has been suspended.",
  ],
  [
    'a rate limit',
    createQuotaError('GenerateRequestsPerMinutePerProjectPerModel'),
    'Gemini is getting too many requests from this key. Try again in 36 s.',
  ],
  [
    'a daily quota',
    createQuotaError('GenerateRequestsPerDayPerProjectPerModel-FreeTier'),
    "Today's Gemini quota for this model is used up. Try tomorrow, pick another model, or turn on billing.",
  ],
  [
    'depleted prepayment under status 402',
    createGeminiError(402, 'FAILED_PRECONDITION', 'Payment required.'),
    NO_CREDIT,
  ],
  [
    'depleted prepayment under status 429',
    createGeminiError(
      429,
      'RESOURCE_EXHAUSTED',
      'Your prepayment credits are depleted.',
    ),
    NO_CREDIT,
  ],
  [
    'a retired model',
    createGeminiError(404, 'NOT_FOUND', 'No longer available to new users.'),
    "Gemini doesn't offer the model gemini-3.5-flash-lite. Pick another in Settings. It said: No longer available to new users.",
  ],
  [
    'an unsupported region',
    createGeminiError(
      400,
      'FAILED_PRECONDITION',
      'User location is not supported.',
    ),
    "Gemini isn't available to this account in your region. Try the other provider. It said: User location is not supported.",
  ],
  ...[503, 529].map((status): FailureCase => [
    `an overload under status ${status}`,
    createGeminiError(status, 'UNAVAILABLE', 'Overloaded.'),
    `Gemini is busy or having trouble (error ${status}). Try again in a few minutes.`,
  ]),
  [
    'any other rejection',
    createGeminiError(400, 'INVALID_ARGUMENT', 'The input is too long.'),
    'Gemini rejected the request: The input is too long.',
  ],
])('fails the step with its own message on %s', async (_, response, error) => {
  expect(await runWithResponse(response, { provider })).toMatchObject({
    status: 'error',
    error,
  });
});
