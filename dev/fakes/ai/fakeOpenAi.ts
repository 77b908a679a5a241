import type { AnswerSchema } from './fakeModel';
import {
  createCompletion,
  MODEL_PAGE_SIZE,
  type FailureMode,
  type FakeProvider,
  type FakeRequest,
  type FakeResponse,
} from './fakeProvider';

interface RequestBody {
  model: string;
  messages: { role: string; content: string }[];
  max_completion_tokens: number;
  response_format?: { json_schema: { schema: AnswerSchema } };
}

const CREATED_AT_SECONDS = 1_790_000_000;
const MODELS: [id: string, shutdownDate?: string][] = [
  ['gpt-6-luna'],
  ['gpt-6-sol'],
  ['gpt-6.1-terra'],
  ['gpt-6.2-sol'],
  ['text-embedding-3-small'],
  ['gpt-5.6-luna'],
  ['gpt-5.5'],
  ['gpt-5.5-pro'],
  ['gpt-5.4-nano', '2027-04-01'],
  ['gpt-5-mini', '2026-12-11'],
  ['gpt-4o-mini', '2027-01-14'],
  ['gpt-4o-mini-tts'],
];

export function createOpenAiError(
  status: number,
  code: string | null,
  message: string,
  {
    type = 'invalid_request_error',
    param,
  }: { type?: string; param?: string } = {},
): FakeResponse {
  return {
    status,
    body: { error: { message, type, param: param ?? null, code } },
  };
}

function createFailure(mode: FailureMode, key: string): FakeResponse {
  switch (mode) {
    case '401':
      return createOpenAiError(
        401,
        'invalid_api_key',
        `Incorrect API key provided: ${key.slice(0, 8)}************${key.slice(-4)}. You can find your API key at https://platform.openai.com/account/api-keys.`,
      );
    case '429':
      return createOpenAiError(
        429,
        'rate_limit_exceeded',
        'Rate limit reached for requests.',
        { type: 'requests' },
      );
    case 'noCredit':
      return createOpenAiError(
        429,
        'insufficient_quota',
        'You exceeded your current quota, please check your plan and billing details.',
        { type: 'insufficient_quota' },
      );
    case '500':
      return createOpenAiError(
        500,
        null,
        'The server had an error while processing your request.',
        { type: 'server_error' },
      );
  }
}

function listModels(query: URLSearchParams): FakeResponse {
  const start = MODELS.findIndex(([id]) => id === query.get('after')) + 1;
  const data = MODELS.slice(start, start + MODEL_PAGE_SIZE).map(
    ([id, shutdownDate = null]) => ({
      id,
      object: 'model',
      created: CREATED_AT_SECONDS,
      owned_by: 'system',
      shutdown_date: shutdownDate,
    }),
  );
  return {
    status: 200,
    body: {
      object: 'list',
      data,
      first_id: data[0]?.id ?? null,
      last_id: data.at(-1)?.id ?? null,
      has_more: start + data.length < MODELS.length,
    },
  };
}

function completePrompt(
  request: FakeRequest,
  isBlocked: boolean,
): FakeResponse {
  const body = request.body as RequestBody;
  if (!MODELS.some(([id]) => id === body.model)) {
    return createOpenAiError(
      404,
      'model_not_found',
      `The model \`${body.model}\` does not exist or you do not have access to it.`,
    );
  }
  const getMessage = (role: string): string =>
    body.messages.find(message => message.role === role)?.content ?? '';
  const { text, isTruncated, inputTokenCount, outputTokenCount } =
    createCompletion(
      {
        systemMessage: getMessage('developer'),
        userMessage: getMessage('user'),
        schema: body.response_format?.json_schema.schema,
      },
      body.max_completion_tokens,
    );
  if (text === '') {
    return createOpenAiError(
      400,
      null,
      'Could not finish the message because max_tokens or model output limit was reached. Please try again with higher max_tokens.',
    );
  }
  return {
    status: 200,
    body: {
      id: 'chatcmpl-fake',
      object: 'chat.completion',
      created: CREATED_AT_SECONDS,
      model: body.model,
      choices: [
        {
          index: 0,
          finish_reason: isTruncated ? 'length' : 'stop',
          message: {
            role: 'assistant',
            content: isBlocked ? null : text,
            refusal: isBlocked ? "I can't help with that request." : null,
          },
        },
      ],
      usage: {
        prompt_tokens: inputTokenCount,
        completion_tokens: outputTokenCount,
        total_tokens: inputTokenCount + outputTokenCount,
      },
    },
  };
}

export const fakeOpenAi: FakeProvider = {
  getKey: ({ headers }) =>
    headers.authorization?.replace(/^Bearer ?/, '') ?? '',
  createFailure,
  listModels,
  completePrompt,
};
