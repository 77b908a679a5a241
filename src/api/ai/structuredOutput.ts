import type { JsonObject } from '../../model/json';
import type { AiResult } from './aiClient';

/** A JSON answer: the schema that asks for it, and its local validation. */
export interface StructuredOutput {
  schema: JsonObject;
  /** Throws an `AppError` if `answer` does not follow the schema. */
  parseAnswer(answer: JsonObject): AiResult;
}

/** Builds the subset of JSON Schema that OpenAI's strict mode and Gemini both accept. */
export function createObjectSchema(properties: JsonObject): JsonObject {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}
