import { createOpenAiError } from '../../../../dev/fakes/ai/fakeOpenAi';
import type { FakeResponse } from '../../../../dev/fakes/ai/fakeProvider';
import {
  createOpenAiAnswer,
  getLastRequestBody,
  runAiNode,
  runWithResponse,
  startAppWithKeys,
  TEST_KEYS,
} from '../../../../dev/testing/aiTesting';

const provider = 'openai';
const NO_CREDIT =
  'Your OpenAI account is out of credit or over its spending limit. Check its billing, then try again.';
const RATE_LIMITED =
  'OpenAI is getting too many requests from this key. Wait a minute and try again.';
const LIMIT_SPENT =
  'The model reached its limit before it answered. Raise “Longest answer” under More options.';

describe('an OpenAI request', () => {
  it('carries the key in its header only, and asks not to be stored', async () => {
    const app = await startAppWithKeys();
    await runAiNode(app, { provider, mode: 'custom', prompt: 'Hello' });

    const { request } = app.platform.aiProviders.exchanges[0]!;
    expect(request.url.href).toBe('https://api.openai.com/v1/chat/completions');
    expect(request.headers).toMatchObject({
      authorization: `Bearer ${TEST_KEYS.openai}`,
      'content-type': 'application/json',
    });
    expect(request.body).toEqual({
      model: 'gpt-6-luna',
      messages: [{ role: 'user', content: 'Hello' }],
      max_completion_tokens: 500,
      reasoning_effort: 'none',
      store: false,
    });
  });

  it.each([
    ['gpt-6-sol', 'none', 500],
    ['gpt-6.1-terra', 'none', 500],
    ['gpt-5.6-luna', 'none', 500],
    ['gpt-5.4-nano-2026-03-17', 'none', 500],
    ['gpt-6.1-sol', 'low', 4596],
    ['gpt-6-astra', 'low', 4596],
    ['gpt-4o-mini', undefined, 500],
    ['gpt-7', undefined, 500],
  ])('sets the reasoning of %s to %s', async (model, effort, tokenLimit) => {
    const app = await startAppWithKeys();
    await runAiNode(app, { provider, model });

    const body = getLastRequestBody(app) as Record<string, unknown>;
    expect([body.reasoning_effort, body.max_completion_tokens]).toEqual([
      effort,
      tokenLimit,
    ]);
  });

  it('is resent without the reasoning effort that the model rejects', async () => {
    const app = await startAppWithKeys();
    app.platform.aiProviders.enqueueResponses(
      createOpenAiError(400, 'unsupported_value', 'Unsupported value', {
        param: 'reasoning_effort',
      }),
    );

    expect((await runAiNode(app, { provider })).status).toBe('ok');
    expect(getLastRequestBody(app)).not.toHaveProperty('reasoning_effort');
  });
});

describe('an OpenAI answer', () => {
  it('is read with its tokens, whatever unknown fields it has', async () => {
    const step = await runWithResponse(
      createOpenAiAnswer({ content: ' Lunch. ', novelty: [1] }, 'novel_reason'),
      { provider },
    );

    expect(step.output).toEqual({ text: 'Lunch.' });
    expect(step.usage).toEqual({
      model: 'gpt-6-luna',
      inputTokenCount: 30,
      outputTokenCount: 12,
    });
  });

  it('is ok with a warning when the prose is cut off', async () => {
    expect(
      await runWithResponse(
        createOpenAiAnswer({ content: 'You spent' }, 'length'),
        { provider },
      ),
    ).toMatchObject({
      status: 'ok',
      output: { text: 'You spent' },
      warnings: [
        'The answer was cut off. Raise “Longest answer” under More options.',
      ],
    });
  });

  it('logs the tokens that were billed for no text', async () => {
    const step = await runWithResponse(
      createOpenAiAnswer({ content: '' }, 'length'),
      { provider },
    );

    expect(step).toMatchObject({
      status: 'error',
      usage: { outputTokenCount: 12 },
    });
  });
});

it.each<[string, FakeResponse, string]>([
  [
    'a refusal',
    createOpenAiAnswer({ content: null, refusal: 'I cannot help.' }),
    'OpenAI declined to answer. Reword the text, or try the other provider. It said: I cannot help.',
  ],
  [
    'a content filter',
    createOpenAiAnswer({ content: 'Part' }, 'content_filter'),
    'OpenAI blocked this text (safety filter). Reword it, or try the other provider.',
  ],
  [
    'a spent limit under status 200',
    createOpenAiAnswer({ content: '' }, 'length'),
    LIMIT_SPENT,
  ],
  [
    'a spent limit under status 400',
    createOpenAiError(
      400,
      null,
      'Could not finish the message because max_tokens or model output limit was reached.',
    ),
    LIMIT_SPENT,
  ],
  ...['stop', 'tool_calls', 'function_call'].map(
    (reason): [string, FakeResponse, string] => [
      `null content that ends in ${reason}`,
      createOpenAiAnswer({ content: null }, reason),
      'OpenAI sent an empty answer. Try again, or reword the text.',
    ],
  ),
  [
    'a body that is not JSON',
    { status: 200, body: '<html>' },
    "OpenAI sent an answer that can't be read. Try again, or pick another model.",
  ],
  [
    'an invalid key, labelled as plain text',
    {
      ...createOpenAiError(
        401,
        'invalid_api_key',
        'Incorrect API key provided: fake-ope****9c7e.',
      ),
      headers: { 'content-type': 'text/plain' },
    },
    'OpenAI refused the key: Incorrect API key provided: ••••.',
  ],
  [
    'an error that is a string',
    { status: 403, body: { error: 'Missing scopes: api.model.read' } },
    'OpenAI refused the key: Missing scopes: api.model.read',
  ],
  [
    'a rate limit',
    createOpenAiError(429, 'rate_limit_exceeded', 'Too fast'),
    RATE_LIMITED,
  ],
  ['slow_down', createOpenAiError(429, 'slow_down', 'Too fast'), RATE_LIMITED],
  [
    'Retry-After',
    {
      ...createOpenAiError(429, 'rate_limit_exceeded', 'Too fast'),
      headers: { 'retry-after': '20' },
    },
    'OpenAI is getting too many requests from this key. Try again in 20 s.',
  ],
  [
    'a quota error by type',
    createOpenAiError(429, null, 'Quota', { type: 'insufficient_quota' }),
    NO_CREDIT,
  ],
  ...[
    'insufficient_quota',
    'credit_balance_exhausted',
    'project_spend_limit_exceeded',
    'organization_usage_limit_exceeded',
  ].map((code): [string, FakeResponse, string] => [
    code,
    createOpenAiError(429, code, 'Quota'),
    NO_CREDIT,
  ]),
  [
    'an unknown model',
    createOpenAiError(404, 'model_not_found', 'No such model.'),
    "OpenAI doesn't offer the model gpt-6-luna. Pick another in Settings. It said: No such model.",
  ],
  [
    'an unsupported region',
    createOpenAiError(
      403,
      'unsupported_country_region_territory',
      'Not supported.',
    ),
    "OpenAI isn't available to this account in your region. Try the other provider. It said: Not supported.",
  ],
  [
    'an overload',
    createOpenAiError(503, 'server_is_overloaded', 'Busy'),
    'OpenAI is busy or having trouble (error 503). Try again in a few minutes.',
  ],
  [
    "a gateway's error page",
    { status: 502, body: '<html>' },
    'OpenAI is busy or having trouble (error 502). Try again in a few minutes.',
  ],
  [
    'any other rejection',
    createOpenAiError(400, 'context_length_exceeded', 'The input is too long.'),
    'OpenAI rejected the request: The input is too long.',
  ],
])('fails the step with its own message on %s', async (_, response, error) => {
  expect(await runWithResponse(response, { provider })).toMatchObject({
    status: 'error',
    error,
  });
});
