import type { JsonValue } from './json';

/** Property names and list indexes, from the outermost value inward. */
export type Path = string[];

const SEGMENT_PATTERN =
  /\.([^.[\]]+)|\[("(?:[^"\\]|\\.)*")\]|\['([^']*)'\]|\[([^"'[\]]+)\]/y;
const BARE_KEY_PATTERN = /^[^.[\]{}\s](?:[^.[\]{}]*[^.[\]{}\s])?$/;

function parseQuotedKey(literal: string): string | null {
  try {
    return JSON.parse(literal);
  } catch {
    return null;
  }
}

/**
 * Parses dot and index notation, such as `items[0]["unit.price"]`.
 * Empty text is the root. Returns `null` for malformed text.
 */
export function parsePath(source: string): Path | null {
  const trimmed = source.trim();
  const text =
    trimmed === '' || /^[.[]/.test(trimmed) ? trimmed : `.${trimmed}`;
  const path: Path = [];
  SEGMENT_PATTERN.lastIndex = 0;
  while (SEGMENT_PATTERN.lastIndex < text.length) {
    const match = SEGMENT_PATTERN.exec(text);
    if (!match) {
      return null;
    }
    const [, dotted, doubleQuoted, singleQuoted, bracketed] = match;
    const key = doubleQuoted
      ? parseQuotedKey(doubleQuoted)
      : (singleQuoted ?? (dotted ?? bracketed ?? '').trim());
    if (key === null) {
      return null;
    }
    path.push(key);
  }
  return path;
}

/** Formats `path` so that it can follow a name: `.items[0]["unit.price"]`. */
export function formatPathSuffix(path: Path): string {
  return path
    .map(key => {
      if (/^\d+$/.test(key)) {
        return `[${key}]`;
      }
      return BARE_KEY_PATTERN.test(key)
        ? `.${key}`
        : `[${JSON.stringify(key)}]`;
    })
    .join('');
}

export function formatPath(path: Path): string {
  return formatPathSuffix(path).replace(/^\./, '');
}

/** Reads own properties only, plus the `length` of text and lists. */
export function readPath(
  root: JsonValue | undefined,
  path: Path,
): JsonValue | undefined {
  let value = root;
  for (const key of path) {
    if (
      typeof value === 'object' &&
      value !== null &&
      Object.hasOwn(value, key)
    ) {
      value = (value as Record<string, JsonValue>)[key];
    } else if (typeof value === 'string' && key === 'length') {
      value = value.length;
    } else {
      return undefined;
    }
  }
  return value;
}
