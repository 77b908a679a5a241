import { z } from 'zod';
import { normalizeModelId } from '../../model/aiProvider';
import type { JsonObject } from '../../model/json';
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
  type ReasoningLevel,
} from './providerProtocol';

const MODELS_URL = 'https://generativelanguage.googleapis.com/v1beta/models';
const MAX_PAGE_SIZE = 1000;
const NON_TEXT_MODEL_PATTERN =
  /-(image|banana|tts|transcribe|live|audio|omni|robotics|decision|computer-use)\b/;
const TRUNCATING_FINISH_REASONS = ['MAX_TOKENS', 'CONTINUATION'];
const BLOCKING_FINISH_REASONS = [
  'SAFETY',
  'RECITATION',
  'LANGUAGE',
  'OTHER',
  'BLOCKLIST',
  'PROHIBITED_CONTENT',
  'SPII',
  'MALFORMED_RESPONSE',
  'ESCALATION',
  'PUP_LIMITED_DISABLED',
];

const THINKING_CONFIGS: Record<ReasoningLevel, JsonObject> = {
  none: { thinkingBudget: 0 },
  minimal: { thinkingLevel: 'MINIMAL' },
  low: { thinkingLevel: 'LOW' },
};

// The API omits every property that has its default value.
const partSchema = z
  .object({ text: z.string(), thought: z.boolean() })
  .partial();
const completionSchema = z
  .object({
    candidates: z.array(
      z
        .object({
          content: z.object({ parts: z.array(partSchema).optional() }),
          finishReason: z.string(),
        })
        .partial(),
    ),
    promptFeedback: z.object({ blockReason: z.string().optional() }),
    usageMetadata: z.object({
      promptTokenCount: z.number().default(0),
      candidatesTokenCount: z.number().default(0),
      thoughtsTokenCount: z.number().default(0),
    }),
  })
  .partial();

const modelPageSchema = z.object({
  models: z
    .array(
      z.object({
        name: z.string(),
        displayName: z.string().optional(),
        supportedGenerationMethods: z.array(z.string()).default([]),
      }),
    )
    .default([]),
  nextPageToken: z.string().optional(),
});

const errorSchema = z.object({
  message: z.string().default(''),
  status: z.string().optional(),
  details: z
    .array(
      z.object({
        reason: z.string().optional(),
        retryDelay: z.string().optional(),
        violations: z
          .array(z.object({ quotaId: z.string().optional() }))
          .default([]),
      }),
    )
    .catch([]),
});
const errorBodySchema = z.object({ error: errorSchema });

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
    url: `${MODELS_URL}/${encodeURIComponent(model)}:generateContent`,
    body: {
      contents: [{ role: 'user', parts: [{ text: userMessage }] }],
      ...(systemMessage && {
        systemInstruction: { parts: [{ text: systemMessage }] },
      }),
      generationConfig: {
        maxOutputTokens: outputTokenLimit,
        ...(reasoningLevel && {
          thinkingConfig: THINKING_CONFIGS[reasoningLevel],
        }),
        ...(responseSchema && {
          responseMimeType: 'application/json',
          responseJsonSchema: responseSchema,
        }),
      },
    },
  };
}

function parseCompletion(body: unknown): Completion | null {
  const { data } = completionSchema.safeParse(body);
  if (!data) {
    return null;
  }
  const { content, finishReason = '' } = data.candidates?.[0] ?? {};
  const usage = data.usageMetadata;
  const blockReason = BLOCKING_FINISH_REASONS.includes(finishReason)
    ? finishReason
    : data.promptFeedback?.blockReason;
  return {
    text: (content?.parts ?? [])
      .map(({ text = '', thought }) => (thought ? '' : text))
      .join(''),
    isTruncated: TRUNCATING_FINISH_REASONS.includes(finishReason),
    blockReason: blockReason?.toLowerCase() ?? null,
    refusal: null,
    inputTokenCount: usage?.promptTokenCount ?? 0,
    outputTokenCount: usage
      ? usage.candidatesTokenCount + usage.thoughtsTokenCount
      : 0,
  };
}

function parseModelPage(body: unknown): ModelPage | null {
  const { data: page } = modelPageSchema.safeParse(body);
  if (!page) {
    return null;
  }
  return {
    models: page.models
      .filter(model =>
        model.supportedGenerationMethods.includes('generateContent'),
      )
      .map(({ name, displayName }) => ({
        id: normalizeModelId(name),
        displayName,
      }))
      .filter(
        ({ id }) =>
          id.startsWith('gemini-') && !NON_TEXT_MODEL_PATTERN.test(id),
      ),
    nextCursor: page.nextPageToken || null,
  };
}

function getFailureKind(
  status: number,
  error: z.infer<typeof errorSchema>,
): FailureKind {
  const { message, details } = error;
  const violations = details.flatMap(detail => detail.violations);
  if (details.some(({ reason }) => reason?.startsWith('API_KEY_'))) {
    return 'keyRefused';
  }
  if (violations.some(({ quotaId }) => quotaId?.includes('PerDay'))) {
    return 'dailyQuota';
  }
  if (status === 429 && /prepay|spending cap/i.test(message)) {
    return 'noCredit';
  }
  if (error.status === 'FAILED_PRECONDITION' && status === 400) {
    return 'unsupportedRegion';
  }
  if (status === 400 && /thinking/i.test(message)) {
    return 'reasoningRejected';
  }
  return getFailureKindByStatus(status);
}

function parseFailure({ status, body }: ProviderResponse): ProviderFailure {
  const error = errorBodySchema.safeParse(body).data?.error ?? {
    message: '',
    details: [],
  };
  const retryDelay = error.details.find(
    detail => detail.retryDelay,
  )?.retryDelay;
  return {
    kind: getFailureKind(status, error),
    message: error.message,
    retryDelaySeconds: parseFloat(retryDelay ?? '') || undefined,
  };
}

export const geminiProtocol: ProviderProtocol = {
  createAuthHeaders: key => ({ 'x-goog-api-key': key }),
  createCompletionRequest,
  parseCompletion,
  createModelListRequest: cursor => ({
    method: 'GET',
    url: MODELS_URL,
    query: {
      pageSize: MAX_PAGE_SIZE,
      ...(cursor !== null && { pageToken: cursor }),
    },
  }),
  parseModelPage,
  parseFailure,
};
