import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { isJsonObject, parseJson, type JsonObject } from '../../model/json';
import type { AiRequest, AiResult } from './aiClient';
import { createClassificationOutput } from './classification';
import { createExtractionOutput } from './extraction';
import type { GenerationRequest } from './providerClient';
import type { Completion } from './providerProtocol';
import type { StructuredOutput } from './structuredOutput';
import { createSystemMessage } from './systemMessage';

/** What one request asks of any provider, and how its answer is checked. */
interface AiTask {
  request: Omit<GenerationRequest, 'model'>;
  /** Throws an `AppError` for a blocked, empty or invalid answer. */
  parseResult(completion: Completion, providerName: string): AiResult;
}

function createStructuredOutput({
  mode,
  labels,
  fields = [],
}: AiRequest): StructuredOutput | null {
  if (mode === 'classify') {
    return createClassificationOutput(labels);
  }
  return mode === 'extract' ? createExtractionOutput(fields) : null;
}

function assertAnswered(completion: Completion, provider: string): void {
  const { text, isTruncated, blockReason, refusal } = completion;
  if (refusal) {
    throw new AppError('ai.contentRefused', { provider, detail: refusal });
  }
  if (blockReason) {
    const reasons: Record<string, string> = t('ai.blockReasons', {
      returnObjects: true,
    });
    throw new AppError('ai.contentBlocked', {
      provider,
      reason: reasons[blockReason] ?? t('ai.blockReasons.other'),
    });
  }
  if (text.trim() === '') {
    throw new AppError(
      isTruncated ? 'ai.tokenLimitReached' : 'ai.emptyAnswer',
      {
        provider,
      },
    );
  }
}

function parseJsonObject(text: string): JsonObject | null {
  try {
    const value = parseJson(text);
    return isJsonObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** Throws an `AppError` if `request` could only produce a meaningless answer. */
export function createTask(request: AiRequest, nowMs: number): AiTask {
  if (request.prompt.trim() === '') {
    throw new AppError('ai.emptyPrompt');
  }
  const structuredOutput = createStructuredOutput(request);
  return {
    request: {
      userMessage: request.prompt,
      systemMessage: createSystemMessage(request, nowMs),
      responseSchema: structuredOutput?.schema ?? null,
      maxTokens: request.maxTokens,
    },
    parseResult(completion, provider) {
      assertAnswered(completion, provider);
      const { text, isTruncated } = completion;
      if (!structuredOutput) {
        return { text: text.trim(), isTruncated };
      }
      const answer = parseJsonObject(text);
      if (!answer) {
        throw new AppError(
          isTruncated ? 'ai.truncatedData' : 'ai.invalidResponse',
          { provider },
        );
      }
      return structuredOutput.parseAnswer(answer);
    },
  };
}
