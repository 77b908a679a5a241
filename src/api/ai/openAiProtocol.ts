import { z } from 'zod';
import {
  getFailureKindByStatus,
  type Completion,
  type CompletionParameters,
  type FailureKind,
  type ModelPage,
  type ProviderFailure,
  type ProviderProtocol,
  type ProviderRequest,
  type ProviderResponse,
} from './providerProtocol';

const BASE_URL = 'https://api.openai.com/v1';
const NON_CHAT_MODEL_PATTERN =
  /-(audio|realtime|tts|transcribe|image|search|codex|pro|cyber|healthcare|instruct)\b/;
const NO_CREDIT_PATTERN =
  /insufficient_quota|credit_balance_exhausted|_(spend|usage)_limit_exceeded/;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({
        content: z.string().nullish(),
        refusal: z.string().nullish(),
      }),
    }),
  ),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .partial()
    .nullish(),
});

const modelPageSchema = z.object({
  data: z.array(
    z.object({ id: z.string(), shutdown_date: z.string().nullish() }),
  ),
  has_more: z.boolean().nullish(),
  last_id: z.string().nullish(),
});

const errorSchema = z.object({
  message: z.string(),
  type: z.string().nullish(),
  code: z.string().nullish().catch(null),
  param: z.string().nullish(),
});

const errorBodySchema = z.object({
  // A 403 of the model list can hold the bare message.
  error: z.preprocess(
    error => (typeof error === 'string' ? { message: error } : error),
    errorSchema,
  ),
});

function createCompletionRequest({
  model,
  userMessage,
  systemMessage,
  responseSchema,
  outputTokenLimit,
  reasoningLevel,
}: CompletionParameters): ProviderRequest {
  return {
    method: 'POST',
    url: `${BASE_URL}/chat/completions`,
    body: {
      model,
      messages: [
        ...(systemMessage
          ? [{ role: 'developer', content: systemMessage }]
          : []),
        { role: 'user', content: userMessage },
      ],
      max_completion_tokens: outputTokenLimit,
      store: false,
      ...(reasoningLevel && { reasoning_effort: reasoningLevel }),
      ...(responseSchema && {
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: responseSchema },
        },
      }),
    },
  };
}

function parseCompletion(body: unknown): Completion | null {
  const { data } = completionSchema.safeParse(body);
  if (!data) {
    return null;
  }
  const [choice] = data.choices;
  return {
    text: choice?.message.content ?? '',
    isTruncated: choice?.finish_reason === 'length',
    blockReason: choice?.finish_reason === 'content_filter' ? 'safety' : null,
    refusal: choice?.message.refusal || null,
    inputTokenCount: data.usage?.prompt_tokens ?? 0,
    outputTokenCount: data.usage?.completion_tokens ?? 0,
  };
}

function parseModelPage(body: unknown): ModelPage | null {
  const { data: page } = modelPageSchema.safeParse(body);
  if (!page) {
    return null;
  }
  return {
    models: page.data
      .filter(
        ({ id }) => /^gpt-\d/.test(id) && !NON_CHAT_MODEL_PATTERN.test(id),
      )
      .map(({ id, shutdown_date }) => ({
        id,
        shutdownDate: shutdown_date?.match(/^\d{4}-\d\d-\d\d/)?.[0],
      })),
    nextCursor: (page.has_more && page.last_id) || null,
  };
}

function getFailureKind(
  status: number,
  { message, type, code, param }: z.infer<typeof errorSchema>,
): FailureKind {
  if (NO_CREDIT_PATTERN.test(`${type} ${code}`)) {
    return 'noCredit';
  }
  if (code === 'model_not_found') {
    return 'unknownModel';
  }
  if (code === 'unsupported_country_region_territory') {
    return 'unsupportedRegion';
  }
  if (status === 400 && param === 'reasoning_effort') {
    return 'reasoningRejected';
  }
  if (status === 400 && message.includes('model output limit was reached')) {
    return 'tokenLimitReached';
  }
  return getFailureKindByStatus(status);
}

function parseFailure({
  status,
  body,
  retryAfterHeader,
}: ProviderResponse): ProviderFailure {
  const error = errorBodySchema.safeParse(body).data?.error ?? { message: '' };
  return {
    kind: getFailureKind(status, error),
    message: error.message,
    retryDelaySeconds: Number(retryAfterHeader) || undefined,
  };
}

export const openAiProtocol: ProviderProtocol = {
  createAuthHeaders: key => ({ Authorization: `Bearer ${key}` }),
  createCompletionRequest,
  parseCompletion,
  createModelListRequest: cursor => ({
    method: 'GET',
    url: `${BASE_URL}/models`,
    query: cursor === null ? undefined : { after: cursor },
  }),
  parseModelPage,
  parseFailure,
};
