import { parse } from 'lossless-json';
import { AppError } from './appError';
import { MAX_JSON_DEPTH } from './limits';

export type JsonValue =
  string | number | boolean | null | JsonValue[] | JsonObject;
export type JsonObject = { [key: string]: JsonValue };

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Renders `value` inside text: objects as JSON, `null` and absence as empty. */
export function formatValue(value: JsonValue | undefined): string {
  if (typeof value === 'string') {
    return value;
  }
  if (value === undefined || value === null) {
    return '';
  }
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Returns a copy of `value` with `mapText` applied to each nested string. */
export function mapStrings(
  value: JsonValue,
  mapText: (text: string) => string,
): JsonValue {
  if (typeof value === 'string') {
    return mapText(value);
  }
  if (Array.isArray(value)) {
    return value.map(item => mapStrings(item, mapText));
  }
  if (isJsonObject(value)) {
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [
        key,
        mapStrings(item, mapText),
      ]),
    );
  }
  return value;
}

/** Lists each string nested in `value`. */
export function listStrings(value: JsonValue | undefined): string[] {
  if (typeof value === 'string') {
    return [value];
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listStrings)
    : [];
}

/**
 * Tells whether `value` holds a number that `JSON.parse` may have rounded.
 * Throws when `value` is nested deeper than `remainingDepth`.
 */
function hasUnsafeNumber(value: JsonValue, remainingDepth: number): boolean {
  if (typeof value === 'number') {
    return Math.abs(value) > Number.MAX_SAFE_INTEGER;
  }
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  if (remainingDepth === 0) {
    throw new AppError('engine.jsonTooDeep', { limit: MAX_JSON_DEPTH });
  }
  let isFound = false;
  // No early return: the depth of every item is checked.
  for (const item of Array.isArray(value) ? value : Object.values(value)) {
    isFound = hasUnsafeNumber(item, remainingDepth - 1) || isFound;
  }
  return isFound;
}

function parseNumber(literal: string): number | string {
  const value = Number(literal);
  const isUnsafeInteger =
    /^-?\d+$/.test(literal) && !Number.isSafeInteger(value);
  return isUnsafeInteger || !Number.isFinite(value) ? literal : value;
}

function parseNatively(text: string): JsonValue {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw error instanceof RangeError
      ? new AppError('engine.jsonTooDeep', { limit: MAX_JSON_DEPTH })
      : new AppError('engine.invalidJson', {
          detail: (error as Error).message,
        });
  }
}

/**
 * Parses JSON from outside the app. A byte-order mark is ignored, and an
 * integer beyond 2^53 becomes a string with every digit.
 */
export function parseJson(source: string): JsonValue {
  const text = source.replace(/^\uFEFF/, '');
  const value = parseNatively(text);
  if (!hasUnsafeNumber(value, MAX_JSON_DEPTH)) {
    return value;
  }
  return parse(text, null, {
    parseNumber,
    onDuplicateKey: ({ newValue }) => newValue,
  }) as JsonValue;
}
