import type { JsonObject, JsonValue } from './json';
import { exceedsByteCount, getByteCount, truncateText } from './text';

// Below this, a truncated value would show nothing useful.
const MIN_BYTE_COUNT = 32;

function measureJson(value: JsonValue): number {
  return getByteCount(JSON.stringify(value));
}

/** Subtracts a lower bound of the JSON length of `value`, and stops once the result is negative. */
function subtractMinLength(value: JsonValue, length: number): number {
  if (typeof value !== 'object' || value === null) {
    return length - (typeof value === 'string' ? value.length : 1);
  }
  const items = Array.isArray(value) ? value : Object.values(value);
  let remainingLength = length;
  for (let index = 0; index < items.length && remainingLength >= 0; index++) {
    remainingLength = subtractMinLength(
      items[index] ?? null,
      remainingLength - 1,
    );
  }
  return remainingLength;
}

/** Returns `null` for a value that is certainly longer than `maxLength`, without serializing it. */
function stringifyWithin(value: JsonValue, maxLength: number): string | null {
  return subtractMinLength(value, maxLength) < 0 ? null : JSON.stringify(value);
}

function truncateString(text: string, maxByteCount: number): string {
  let prefix = truncateText(text, maxByteCount);
  for (
    let byteCount = measureJson(prefix);
    byteCount > maxByteCount;
    byteCount = measureJson(prefix)
  ) {
    prefix = truncateText(
      prefix,
      Math.floor((prefix.length * maxByteCount) / byteCount),
    );
  }
  return prefix;
}

/** Keeps the leading items. */
function truncateArray(items: JsonValue[], maxByteCount: number): JsonValue[] {
  const keptItems: JsonValue[] = [];
  let remainingByteCount = maxByteCount - '[]'.length;
  for (const item of items) {
    if (remainingByteCount < MIN_BYTE_COUNT) {
      break;
    }
    const keptItem = truncateJson(item, remainingByteCount - ','.length);
    keptItems.push(keptItem);
    remainingByteCount =
      keptItem === item
        ? remainingByteCount - measureJson(item) - ','.length
        : 0;
  }
  return keptItems;
}

/** Keeps small properties whole, and divides the rest among the large ones. */
function truncateObject(object: JsonObject, maxByteCount: number): JsonObject {
  const entries = Object.entries(object)
    .map(([key, value]) => ({
      key,
      value,
      length: stringifyWithin(value, maxByteCount)?.length ?? maxByteCount,
    }))
    .sort((first, second) => first.length - second.length);
  const keptValues = new Map<string, JsonValue>();
  let remainingByteCount = maxByteCount - '{}'.length;
  entries.forEach(({ key, value }, index) => {
    const keyByteCount = measureJson(key) + ':,'.length;
    const byteCount = Math.max(
      MIN_BYTE_COUNT,
      Math.floor(remainingByteCount / (entries.length - index)) - keyByteCount,
    );
    if (keyByteCount + byteCount <= remainingByteCount) {
      const keptValue = truncateJson(value, byteCount);
      keptValues.set(key, keptValue);
      remainingByteCount -= keyByteCount + measureJson(keptValue);
    }
  });
  return Object.fromEntries(
    Object.keys(object)
      .filter(key => keptValues.has(key))
      .map(key => [key, keptValues.get(key) ?? null]),
  );
}

/**
 * Shortens `value` to at most `maxByteCount` bytes of JSON while keeping its
 * structure. A value that fits is returned itself.
 */
export function truncateJson<Value extends JsonValue>(
  value: Value,
  maxByteCount: number,
): Value {
  const text = stringifyWithin(value, maxByteCount);
  if (text !== null && !exceedsByteCount(text, maxByteCount)) {
    return value;
  }
  if (typeof value === 'string') {
    return truncateString(value, maxByteCount) as Value;
  }
  return (
    Array.isArray(value)
      ? truncateArray(value, maxByteCount)
      : truncateObject(value as JsonObject, maxByteCount)
  ) as Value;
}
