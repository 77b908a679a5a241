import type { AiProvider } from '../../model/aiProvider';
import type { JsonObject } from '../../model/json';
import type { ModelUsage } from '../../model/run';

export const AI_MODES = [
  'summarize',
  'classify',
  'reply',
  'analyze',
  'extract',
  'custom',
] as const;
export type AiMode = (typeof AI_MODES)[number];

export const EXTRACTION_TYPES = ['text', 'number', 'boolean', 'date'] as const;
export type ExtractionType = (typeof EXTRACTION_TYPES)[number];

export type ExtractionField = {
  name: string;
  type: ExtractionType;
  description: string;
};

export interface AiRequest {
  mode: AiMode;
  /** The text to work on; in `custom` mode, the whole request. */
  prompt: string;
  /** The possible answers of `classify`. */
  labels: string[];
  maxTokens: number;
  /** By default, a provider that has a key. */
  provider?: AiProvider;
  /** When absent or empty, the provider's model in Settings. */
  model?: string;
  /** Appended to the mode's system message. */
  instructions?: string;
  /** What `extract` looks for. */
  fields?: ExtractionField[];
  signal?: AbortSignal;
  /** Reports the billed tokens, also of an answer that is then rejected. */
  onUsage?(usage: ModelUsage): void;
}

export interface AiResult {
  text: string;
  /** Set by `classify`: one of `labels`, in the caller's spelling. */
  label?: string;
  /** Set by `extract`: a value or `null` for each field name. */
  fields?: JsonObject;
  /** True when the token limit cut `text` short. */
  isTruncated?: boolean;
}

export interface AiClient {
  /** Rejects with an `AppError`; never resolves to an empty answer. */
  complete(request: AiRequest): Promise<AiResult>;
}
