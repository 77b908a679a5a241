import { t } from '../../i18n';
import { formatValue, isJsonObject, type JsonValue } from '../../model/json';
import {
  getSoleToken,
  parseTemplate,
  replaceTokens,
  type Token,
} from '../../model/template';
import { encodePercent, toWellFormed } from '../../model/url';
import type { BodyType } from './httpConfig';
import type { TokenResolver } from './urlTemplate';

export const CONTENT_TYPES: Record<BodyType, string> = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  text: 'text/plain; charset=utf-8',
};

function replaceJsonTokens(
  template: string,
  renderToken: (token: Token, isQuoted: boolean) => string,
): string {
  let json = '';
  let isQuoted = false;
  for (const part of parseTemplate(template)) {
    if (typeof part === 'string') {
      const quoteCount = part.replace(/\\[^]|[^"]/g, '').length;
      isQuoted = isQuoted !== (quoteCount % 2 === 1);
      json += toWellFormed(part);
    } else {
      json += renderToken(part, isQuoted);
    }
  }
  return json;
}

function resolveJsonBody(
  template: string,
  resolveToken: TokenResolver,
): string {
  return replaceJsonTokens(template, (token, isQuoted) => {
    const value = resolveToken(token);
    return isQuoted
      ? JSON.stringify(formatValue(value)).slice(1, -1)
      : JSON.stringify(value === undefined ? '' : value);
  });
}

/** True when the template yields valid JSON for every value of its tokens. */
function isValidJsonTemplate(template: string): boolean {
  try {
    // "x" cannot complete an escape sequence, and null cannot be a key or part of a number.
    JSON.parse(
      replaceJsonTokens(template, (_token, isQuoted) =>
        isQuoted ? 'x' : 'null',
      ),
    );
    return true;
  } catch {
    return false;
  }
}

/** Encodes typed text, and keeps its separators and its percent escapes. */
function encodeFormLiteral(text: string): string {
  return text
    .replace(/\s*\n\s*/g, '&')
    .replace(/%(?![\da-f]{2})|[^%&=]+/gi, encodePercent);
}

function encodeFormField([name, value]: [string, JsonValue]): string[] {
  return (Array.isArray(value) ? value : [value]).map(
    item => `${encodePercent(name)}=${encodePercent(formatValue(item))}`,
  );
}

function replaceFormTokens(
  template: string,
  renderToken: (token: Token) => string,
): string {
  return parseTemplate(template.trim())
    .map(part =>
      typeof part === 'string' ? encodeFormLiteral(part) : renderToken(part),
    )
    .join('')
    .split('&')
    .filter(Boolean)
    .join('&');
}

function resolveFormBody(
  template: string,
  resolveToken: TokenResolver,
): string {
  const soleToken = getSoleToken(template);
  const fields = soleToken && resolveToken(soleToken);
  return isJsonObject(fields)
    ? Object.entries(fields).flatMap(encodeFormField).join('&')
    : replaceFormTokens(template, token =>
        encodePercent(formatValue(resolveToken(token))),
      );
}

function isValidFormTemplate(template: string): boolean {
  return (
    getSoleToken(template) !== null ||
    replaceFormTokens(template, () => 'x')
      .split('&')
      .every(field => field.indexOf('=') > 0)
  );
}

/** Returns the user-facing reason why `template` cannot be a body of `bodyType`, or `null`. */
export function getBodyProblem(
  template: string,
  bodyType: BodyType,
): string | null {
  if (bodyType === 'json' && !isValidJsonTemplate(template)) {
    return t(
      /[“”]/.test(template)
        ? 'web.request.curlyQuotes'
        : 'web.request.invalidJson',
    );
  }
  return bodyType === 'form' && !isValidFormTemplate(template)
    ? t('web.request.invalidForm')
    : null;
}

/** Resolves a template that `getBodyProblem` accepts, and encodes each value for `bodyType`. */
export function resolveBody(
  template: string,
  bodyType: BodyType,
  resolveToken: TokenResolver,
): string {
  switch (bodyType) {
    case 'json':
      return resolveJsonBody(template, resolveToken);
    case 'form':
      return resolveFormBody(template, resolveToken);
    case 'text':
      return toWellFormed(
        replaceTokens(template, token => formatValue(resolveToken(token))),
      );
  }
}
