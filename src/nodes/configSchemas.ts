import { z } from 'zod';
import type { JsonObject } from '../model/json';

/** Text, for which a file may hold a bare number, a boolean or `null`. */
export const textSchema = z.preprocess(
  value =>
    value === null || typeof value === 'number' || typeof value === 'boolean'
      ? String(value ?? '')
      : value,
  z.string(),
);

/** Serializes `value`, and leaves the quotes in a token such as `{{Hook["a.b"]}}` unescaped. */
function formatJsonTemplate(value: object): string {
  return JSON.stringify(value, null, 2).replace(/\{\{[^{}]*\}\}/g, token =>
    token.replaceAll('\\"', '"'),
  );
}

/** JSON text, for which a file may hold the value itself. */
export const jsonTextSchema = z.preprocess(
  value =>
    typeof value === 'object' && value !== null
      ? formatJsonTemplate(value)
      : value,
  textSchema,
);

/** A file may write an absent config property as `null`. */
export function omitNullProperties(config: JsonObject): JsonObject {
  return Object.fromEntries(
    Object.entries(config).filter(([, value]) => value !== null),
  );
}
