import { URL } from 'whatwg-url-minimum';
import { AppError } from '../../model/appError';
import { formatValue, type JsonValue } from '../../model/json';
import { parseTemplate, replaceTokens, type Token } from '../../model/template';
import { encodePercent, parseHttpUrl, toWellFormed } from '../../model/url';

export type TokenResolver = (token: Token) => JsonValue | undefined;

// URL parsers remove these segments, also when their dots are percent-encoded.
const DOT_SEGMENT_PATTERN = /^(?:\.|%2e){1,2}$/i;

function isInDotSegment(url: string, offset: number): boolean {
  const before = url.slice(0, offset);
  if (/[?#]/.test(before)) {
    return false;
  }
  const segmentStart =
    Math.max(before.lastIndexOf('/'), before.lastIndexOf('\\')) + 1;
  const [segment = ''] = url.slice(segmentStart).split(/[/\\?#]/, 1);
  return DOT_SEGMENT_PATTERN.test(segment);
}

/** Percent-encodes each token's value, except that of a token that starts the URL. */
export function resolveUrl(
  template: string,
  resolveToken: TokenResolver,
): string {
  const tokensByOffset = new Map<number, Token>();
  let url = '';
  parseTemplate(template.trim()).forEach((part, index) => {
    if (typeof part === 'string') {
      url += toWellFormed(part);
    } else if (index === 0) {
      url += toWellFormed(formatValue(resolveToken(part)).trim());
    } else {
      tokensByOffset.set(url.length, part);
      url += encodePercent(formatValue(resolveToken(part)));
    }
  });
  for (const [offset, { source }] of tokensByOffset) {
    if (isInDotSegment(url, offset)) {
      throw new AppError('web.dotSegment', { token: source });
    }
  }
  return url;
}

export function getLeadingToken(template: string): Token | null {
  const [part] = parseTemplate(template.trim());
  return typeof part === 'object' ? part : null;
}

/** Parses the URL with a digit, then a letter, for each token: a port and a domain need different ones. */
function listSampleUrls(template: string): (URL | null)[] {
  return ['1', 'a'].map(sample =>
    parseHttpUrl(replaceTokens(template.trim(), () => sample)),
  );
}

/** False when no values of its tokens can make `template` an http or https URL. */
export function isValidUrlTemplate(template: string): boolean {
  return (
    getLeadingToken(template) !== null || listSampleUrls(template).some(Boolean)
  );
}

/** Returns `null` when the host depends on a token, or the URL is invalid. */
export function getFixedOrigin(template: string): URL | null {
  const [firstUrl, secondUrl] = listSampleUrls(template);
  return firstUrl && firstUrl.host === secondUrl?.host
    ? new URL(firstUrl.origin)
    : null;
}

export function getFixedHost(template: string): string | null {
  return getFixedOrigin(template)?.host ?? null;
}

/** Returns the host and path as typed, without the parts that can hold a credential. */
export function getDisplayUrl(template: string): string {
  return template
    .trim()
    .replace(/^[a-z]+:\/\/(?:[^/?#]*@)?/i, '')
    .replace(/\/?(?:[?#][^]*)?$/, '');
}
