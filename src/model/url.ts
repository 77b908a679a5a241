import { URL, URLSearchParams } from 'whatwg-url-minimum';

// The URL parser alone also accepts "https:host", and reads "https:///a" as the host "a".
const HTTP_URL_PATTERN = /^https?:\/\/[^/\\]/i;
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Returns `null` unless `text` is an absolute http or https URL. */
export function parseHttpUrl(text: string): URL | null {
  return HTTP_URL_PATTERN.test(text) ? URL.parse(text) : null;
}

/** Replaces each lone surrogate, which UTF-8 cannot encode, with U+FFFD. */
export function toWellFormed(text: string): string {
  return text.replace(SURROGATE_PATTERN, match =>
    match.length === 2 ? match : '\uFFFD',
  );
}

export function encodePercent(text: string): string {
  return encodeURIComponent(toWellFormed(text));
}

/** Unlike `decodeURIComponent`, keeps a malformed escape instead of throwing. */
export function decodePercent(text: string): string {
  const query = `value=${text.replace(/[+&]/g, encodeURIComponent)}`;
  return new URLSearchParams(query).get('value') ?? '';
}
