import type { JsonObject } from '../../../src/model/json';
import { generateAnswer, type ModelInput } from './fakeModel';

const CHARACTERS_PER_TOKEN = 4;
export const MODEL_PAGE_SIZE = 8;

export interface FakeRequest {
  method: string;
  url: URL;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  /** Text is sent as it is. */
  body: JsonObject | string;
  headers?: Record<string, string>;
}

export type FailureMode = '401' | '429' | '500' | 'noCredit';

export interface FakeProvider {
  getKey(request: FakeRequest): string;
  createFailure(mode: FailureMode, key: string): FakeResponse;
  listModels(query: URLSearchParams): FakeResponse;
  completePrompt(request: FakeRequest, isBlocked: boolean): FakeResponse;
}

interface FakeCompletion {
  text: string;
  isTruncated: boolean;
  inputTokenCount: number;
  outputTokenCount: number;
}

function countTokens(text: string): number {
  return Math.ceil(text.length / CHARACTERS_PER_TOKEN);
}

export function createCompletion(
  input: ModelInput,
  tokenLimit: number,
): FakeCompletion {
  const answer = generateAnswer(input);
  // Both providers spend the first token on something other than text.
  const text = answer.slice(0, (tokenLimit - 1) * CHARACTERS_PER_TOKEN);
  return {
    text,
    isTruncated: text !== answer,
    inputTokenCount: countTokens(input.systemMessage + input.userMessage),
    outputTokenCount: countTokens(text),
  };
}
