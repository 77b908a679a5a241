import { t } from '../../i18n';
import { getProviderName, type AiProvider } from '../../model/aiProvider';
import { AppError } from '../../model/appError';
import { truncateText } from '../../model/text';
import { redactKeyFragments, redactWholeKey } from './apiKey';
import { geminiProtocol } from './geminiProtocol';
import { openAiProtocol } from './openAiProtocol';
import type {
  Completion,
  CompletionParameters,
  FailureKind,
  ModelOption,
  ProviderProtocol,
  ProviderRequest,
  ProviderResponse,
} from './providerProtocol';
import { getReasoningSetting } from './reasoning';
import { sendWithRetry, type TransportOptions } from './transport';

const PROTOCOLS: Record<AiProvider, ProviderProtocol> = {
  gemini: geminiProtocol,
  openai: openAiProtocol,
};
const FAILURES_RESOLVED_IN_SETTINGS: FailureKind[] = [
  'keyRefused',
  'noCredit',
  'dailyQuota',
  'unknownModel',
];
const MAX_DETAIL_LENGTH = 400;
/** Bounds pagination when `nextCursor` never becomes null. */
const MAX_MODEL_PAGE_COUNT = 20;

export type GenerationRequest = Omit<
  CompletionParameters,
  'outputTokenLimit' | 'reasoningLevel'
> & { maxTokens: number };

/** Calls one provider with one key. No result or error holds the key. */
export interface ProviderClient {
  generateCompletion(request: GenerationRequest): Promise<Completion>;
  /** Resolves if the provider accepts a one-token request for `model`. */
  verifyKey(model: string): Promise<void>;
  listModels(): Promise<ModelOption[]>;
}

interface ProviderClientOptions {
  platform: TransportOptions['platform'];
  provider: AiProvider;
  key: string;
  signal?: AbortSignal;
}

export function createProviderClient({
  platform,
  provider,
  key,
  signal,
}: ProviderClientOptions): ProviderClient {
  const protocol = PROTOCOLS[provider];
  const providerName = getProviderName(provider);

  function sendRequest(request: ProviderRequest): Promise<ProviderResponse> {
    const headers = protocol.createAuthHeaders(key);
    return sendWithRetry(request, { platform, providerName, headers, signal });
  }

  function formatDetail(message: string): string {
    const line = redactKeyFragments(message, key).replace(/\s+/g, ' ').trim();
    return truncateText(line, MAX_DETAIL_LENGTH);
  }

  function createFailureError(
    response: ProviderResponse,
    model = '',
  ): AppError {
    const { status } = response;
    const { kind, message, retryDelaySeconds } =
      protocol.parseFailure(response);
    const parameters = {
      provider: providerName,
      model,
      status,
      detail: formatDetail(message) || t('ai.statusDetail', { status }),
    };
    if (kind === 'rateLimited' && retryDelaySeconds !== undefined) {
      return new AppError('ai.rateLimitedWithDelay', {
        ...parameters,
        seconds: Math.ceil(retryDelaySeconds),
      });
    }
    return new AppError(
      kind === 'reasoningRejected' ? 'ai.requestRejected' : `ai.${kind}`,
      parameters,
      FAILURES_RESOLVED_IN_SETTINGS.includes(kind)
        ? { kind: 'providerSettings', provider }
        : undefined,
    );
  }

  function parseResponse<Result>(
    response: ProviderResponse,
    parseBody: (body: unknown) => Result | null,
    model?: string,
  ): Result {
    if (response.status !== 200) {
      throw createFailureError(response, model);
    }
    const result = parseBody(response.body);
    if (result === null) {
      throw new AppError('ai.invalidResponse', { provider: providerName });
    }
    return result;
  }

  function hasFailureKind(
    response: ProviderResponse,
    kind: FailureKind,
  ): boolean {
    return (
      response.status !== 200 && protocol.parseFailure(response).kind === kind
    );
  }

  /** Resends without the reasoning level if the model rejects it. */
  async function sendCompletionRequest(
    parameters: CompletionParameters,
  ): Promise<ProviderResponse> {
    const response = await sendRequest(
      protocol.createCompletionRequest(parameters),
    );
    return parameters.reasoningLevel &&
      hasFailureKind(response, 'reasoningRejected')
      ? sendCompletionRequest({ ...parameters, reasoningLevel: null })
      : response;
  }

  return {
    async generateCompletion({ maxTokens, ...request }) {
      const { level, extraTokenCount } = getReasoningSetting(request.model);
      const response = await sendCompletionRequest({
        ...request,
        outputTokenLimit: maxTokens + extraTokenCount,
        reasoningLevel: level,
      });
      const completion = parseResponse(
        response,
        protocol.parseCompletion,
        request.model,
      );
      return {
        ...completion,
        text: redactWholeKey(completion.text, key),
        refusal: completion.refusal && formatDetail(completion.refusal),
      };
    },

    async verifyKey(model) {
      const response = await sendCompletionRequest({
        model,
        userMessage: 'Hi',
        systemMessage: null,
        responseSchema: null,
        outputTokenLimit: 1,
        reasoningLevel: getReasoningSetting(model).level,
      });
      // OpenAI reports a spent limit as a 400, after it has accepted the key.
      if (!hasFailureKind(response, 'tokenLimitReached')) {
        parseResponse(response, protocol.parseCompletion, model);
      }
    },

    async listModels() {
      const modelsById = new Map<string, ModelOption>();
      let cursor: string | null = null;
      for (let index = 0; index < MAX_MODEL_PAGE_COUNT; index++) {
        const response = await sendRequest(
          protocol.createModelListRequest(cursor),
        );
        const page = parseResponse(response, protocol.parseModelPage);
        page.models.forEach(model => modelsById.set(model.id, model));
        cursor = page.nextCursor;
        if (cursor === null) {
          break;
        }
      }
      return [...modelsById.values()];
    },
  };
}
