import type { JsonObject } from '../../model/json';

export interface ProviderRequest {
  method: 'GET' | 'POST';
  url: string;
  query?: Record<string, string | number>;
  body?: JsonObject;
}

export interface ProviderResponse {
  status: number;
  /** The parsed JSON, or `undefined` for any other body. */
  body: unknown;
  retryAfterHeader: string | undefined;
}

export interface CompletionParameters {
  model: string;
  userMessage: string;
  systemMessage: string | null;
  /** A JSON Schema that the answer must follow. */
  responseSchema: JsonObject | null;
  /** Includes hidden reasoning. */
  outputTokenLimit: number;
  /** `null` leaves reasoning at the model's default. */
  reasoningLevel: ReasoningLevel | null;
}

export type ReasoningLevel = 'none' | 'minimal' | 'low';

export interface Completion {
  text: string;
  isTruncated: boolean;
  /** The provider's code for withholding the answer, in lower case. */
  blockReason: string | null;
  /** The model's own words for declining. */
  refusal: string | null;
  inputTokenCount: number;
  /** Includes hidden reasoning, which is billed as output. */
  outputTokenCount: number;
}

export type FailureKind =
  | 'keyRefused'
  | 'rateLimited'
  | 'noCredit'
  | 'dailyQuota'
  | 'unknownModel'
  | 'unsupportedRegion'
  | 'unavailable'
  | 'tokenLimitReached'
  | 'reasoningRejected'
  | 'requestRejected';

export interface ProviderFailure {
  kind: FailureKind;
  /** The provider's message. It can hold the key. */
  message: string;
  retryDelaySeconds?: number;
}

export interface ModelOption {
  id: string;
  displayName?: string;
  /** The announced last day, as `yyyy-MM-dd`. */
  shutdownDate?: string;
}

export interface ModelPage {
  /** Only the models that answer text with text. */
  models: ModelOption[];
  nextCursor: string | null;
}

/** One provider's wire format, as pure functions. A `null` result is an unknown shape. */
export interface ProviderProtocol {
  createAuthHeaders(key: string): Record<string, string>;
  createCompletionRequest(parameters: CompletionParameters): ProviderRequest;
  parseCompletion(body: unknown): Completion | null;
  createModelListRequest(cursor: string | null): ProviderRequest;
  parseModelPage(body: unknown): ModelPage | null;
  parseFailure(response: ProviderResponse): ProviderFailure;
}

/** Classifies a failure whose body names no more specific cause. */
export function getFailureKindByStatus(status: number): FailureKind {
  switch (status) {
    case 401:
    case 403:
      return 'keyRefused';
    case 402:
      return 'noCredit';
    case 404:
      return 'unknownModel';
    case 429:
      return 'rateLimited';
    default:
      return status >= 500 ? 'unavailable' : 'requestRejected';
  }
}
