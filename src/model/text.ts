import { Buffer } from 'buffer';

const MAX_BYTES_PER_CODE_UNIT = 3;

export function getByteCount(text: string): number {
  return Buffer.byteLength(text);
}

/** Tells whether `text` takes more than `maxByteCount` bytes as UTF-8. */
export function exceedsByteCount(text: string, maxByteCount: number): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxByteCount) {
    return false;
  }
  return text.length > maxByteCount || getByteCount(text) > maxByteCount;
}

/** Returns the first `maxLength` code units without splitting a surrogate pair. */
export function getTextPrefix(text: string, maxLength: number): string {
  const isSplittingPair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, isSplittingPair ? maxLength - 1 : maxLength);
}

/** Shortens `text` to at most `maxLength` code units, ending in an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${getTextPrefix(text, maxLength - 1)}…`;
}

/** Returns the form under which names and texts compare as equal. */
export function normalizeText(text: string): string {
  return text.trim().toLowerCase();
}
