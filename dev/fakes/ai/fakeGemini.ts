import type { JsonObject } from '../../../src/model/json';
import type { AnswerSchema } from './fakeModel';
import {
  createCompletion,
  MODEL_PAGE_SIZE,
  type FailureMode,
  type FakeProvider,
  type FakeRequest,
  type FakeResponse,
} from './fakeProvider';

interface Content {
  parts: { text: string }[];
}

interface RequestBody {
  contents: Content[];
  systemInstruction?: Content;
  generationConfig: {
    maxOutputTokens: number;
    responseJsonSchema?: AnswerSchema;
  };
}

const MODELS: [id: string, displayName: string, method?: string][] = [
  ['gemini-3.1-flash-lite', 'Gemini 3.1 Flash-Lite'],
  ['gemini-3.1-flash-image', 'Gemini 3.1 Flash Image'],
  ['gemini-3.1-pro-preview', 'Gemini 3.1 Pro Preview'],
  ['gemini-3.5-flash-lite', 'Gemini 3.5 Flash-Lite'],
  ['gemini-3.6-flash', 'Gemini 3.6 Flash'],
  ['gemini-3.8-flash', 'Gemini 3.8 Flash'],
  ['gemini-embedding-001', 'Gemini Embedding', 'embedContent'],
  ['gemma-3-27b-it', 'Gemma 3 27B'],
  ['gemini-flash-latest', 'Gemini Flash Latest'],
  ['gemini-flash-lite-latest', 'Gemini Flash-Lite Latest'],
  ['gemini-helium', 'Gemini Helium'],
];

/** @param details Maps a `google.rpc` message name, such as `RetryInfo`, to its fields. */
export function createGeminiError(
  code: number,
  status: string,
  message: string,
  details: Record<string, JsonObject> = {},
): FakeResponse {
  const typedDetails = Object.entries(details).map(([type, fields]) => ({
    '@type': `type.googleapis.com/google.rpc.${type}`,
    ...fields,
  }));
  return {
    status: code,
    body: { error: { code, message, status, details: typedDetails } },
  };
}

function createFailure(mode: FailureMode): FakeResponse {
  switch (mode) {
    // Gemini reports an invalid key with status 400.
    case '401':
      return createGeminiError(
        400,
        'INVALID_ARGUMENT',
        'API key not valid. Please pass a valid API key.',
        {
          ErrorInfo: { reason: 'API_KEY_INVALID', domain: 'googleapis.com' },
        },
      );
    case '429':
      return createGeminiError(
        429,
        'RESOURCE_EXHAUSTED',
        'You exceeded your current quota, please check your plan and billing details.',
        { RetryInfo: { retryDelay: '36s' } },
      );
    case 'noCredit':
      return createGeminiError(
        429,
        'RESOURCE_EXHAUSTED',
        'Your prepayment credits are depleted.',
      );
    case '500':
      return createGeminiError(500, 'INTERNAL', 'Internal error encountered.');
  }
}

function listModels(query: URLSearchParams): FakeResponse {
  const start = Number(query.get('pageToken'));
  const end = start + MODEL_PAGE_SIZE;
  return {
    status: 200,
    body: {
      models: MODELS.slice(start, end).map(
        ([id, displayName, method = 'generateContent']) => ({
          name: `models/${id}`,
          displayName,
          supportedGenerationMethods: [method],
        }),
      ),
      ...(end < MODELS.length && { nextPageToken: String(end) }),
    },
  };
}

function completePrompt(
  request: FakeRequest,
  isBlocked: boolean,
): FakeResponse {
  const model = request.url.pathname.match(/models\/(.*):/)?.[1] ?? '';
  if (!MODELS.some(([id]) => id === model)) {
    return createGeminiError(
      404,
      'NOT_FOUND',
      `models/${model} is not found for API version v1beta, or is not supported for generateContent.`,
    );
  }
  if (isBlocked) {
    return { status: 200, body: { promptFeedback: { blockReason: 'SAFETY' } } };
  }
  const { contents, systemInstruction, generationConfig } =
    request.body as RequestBody;
  const { text, isTruncated, inputTokenCount, outputTokenCount } =
    createCompletion(
      {
        systemMessage: systemInstruction?.parts[0]?.text ?? '',
        userMessage: contents[0]?.parts[0]?.text ?? '',
        schema: generationConfig.responseJsonSchema,
      },
      generationConfig.maxOutputTokens,
    );
  return {
    status: 200,
    body: {
      candidates: [
        {
          content: { role: 'model', ...(text !== '' && { parts: [{ text }] }) },
          finishReason: isTruncated ? 'MAX_TOKENS' : 'STOP',
          index: 0,
        },
      ],
      usageMetadata: {
        promptTokenCount: inputTokenCount,
        candidatesTokenCount: outputTokenCount,
        totalTokenCount: inputTokenCount + outputTokenCount,
      },
      modelVersion: model,
    },
  };
}

export const fakeGemini: FakeProvider = {
  getKey: ({ headers }) => headers['x-goog-api-key'] ?? '',
  createFailure,
  listModels,
  completePrompt,
};
