import { formatValue, type JsonValue } from './json';
import { formatPathSuffix, parsePath, type Path } from './path';
import { normalizeText } from './text';

export interface Token {
  /** The token as typed, with its braces. */
  source: string;
  /** The node label, variable name, `now` or `secrets`, as typed. */
  name: string;
  /** `name` in normalized form, for look-ups. */
  key: string;
  path: Path;
}

type TemplatePart = string | Token;

export const NOW_KEY = 'now';
export const SECRETS_KEY = 'secrets';

// Braces end a token, except inside a quoted key such as ["a}b"].
const TOKEN_PATTERN =
  /\{\{([^.{}[\]]+)((?:\.[^.{}[\]]+|\[(?:"(?:[^"\\]|\\.)*"|[^"{}[\]]+)\] *)*)\}\}/g;
// The cache serves the fields of node configs, which are few and short.
const MAX_CACHED_TEMPLATE_COUNT = 5000;
const MAX_CACHED_TEMPLATE_LENGTH = 2000;
const partsByTemplate = new Map<string, readonly TemplatePart[]>();

function splitTemplate(template: string): TemplatePart[] {
  const parts: TemplatePart[] = [];
  let offset = 0;
  for (const match of template.matchAll(TOKEN_PATTERN)) {
    const [source, rawName = '', pathText = ''] = match;
    const name = rawName.trim();
    const path = parsePath(pathText);
    if (name !== '' && path) {
      parts.push(template.slice(offset, match.index), {
        source,
        name,
        key: normalizeText(name),
        path,
      });
      offset = match.index + source.length;
    }
  }
  parts.push(template.slice(offset));
  return parts.filter(part => part !== '');
}

/** Splits `template` into literal text and tokens. A malformed token is text. */
export function parseTemplate(template: string): readonly TemplatePart[] {
  const cachedParts = partsByTemplate.get(template);
  if (cachedParts) {
    return cachedParts;
  }
  const parts = splitTemplate(template);
  if (partsByTemplate.size >= MAX_CACHED_TEMPLATE_COUNT) {
    partsByTemplate.clear();
  }
  if (template.length <= MAX_CACHED_TEMPLATE_LENGTH) {
    partsByTemplate.set(template, parts);
  }
  return parts;
}

export function listTokens(template: string): Token[] {
  return parseTemplate(template).filter(part => typeof part !== 'string');
}

/** Returns the token that fills `template`, apart from outer spaces. */
export function getSoleToken(template: string): Token | null {
  const parts = parseTemplate(template.trim());
  const part = parts[0];
  return parts.length === 1 && typeof part === 'object' ? part : null;
}

export function formatToken(name: string, path: Path = []): string {
  return `{{${name}${formatPathSuffix(path)}}}`;
}

/** Replaces each token of `template` with the result of `renderToken`. */
export function replaceTokens(
  template: string,
  renderToken: (token: Token) => string,
): string {
  let text = '';
  for (const part of parseTemplate(template)) {
    text += typeof part === 'string' ? part : renderToken(part);
  }
  return text;
}

/**
 * Resolves a field's value: a sole token keeps its type, and any other template is text.
 * @param resolveText Replaces the default rendering of text, to enforce a limit.
 */
export function resolveTemplate(
  template: string,
  resolveToken: (token: Token) => JsonValue | undefined,
  resolveText = (): string =>
    replaceTokens(template, token => formatValue(resolveToken(token))),
): JsonValue {
  const soleToken = getSoleToken(template);
  return soleToken ? (resolveToken(soleToken) ?? '') : resolveText();
}

/** Rewrites the tokens whose key is in `newNamesByKey`, and no other text. */
export function renameTokens(
  template: string,
  newNamesByKey: ReadonlyMap<string, string>,
): string {
  return replaceTokens(template, ({ source, key, name }) =>
    source.replace(name, () => newNamesByKey.get(key) ?? name),
  );
}
