const MAX_BYTES_PER_CODE_UNIT = 3;
// Runs are bounded, so that the regex engine's backtracking stack stays small.
const ONE_BYTE_PATTERN = /[^\u0080-\uFFFF]{1,4096}/g;
// Up to 2 bytes per code unit: a surrogate pair takes 4.
const SHORT_SEQUENCE_PATTERN =
  /[^\u0800-\uFFFF]{1,4096}|[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Measures `text` as UTF-8. The `buffer` package would build an array of every byte. */
export function getByteCount(text: string): number {
  const multiByteUnits = text.replace(ONE_BYTE_PATTERN, '');
  if (multiByteUnits === '') {
    return text.length;
  }
  const threeByteUnits = text.replace(SHORT_SEQUENCE_PATTERN, '');
  return text.length + multiByteUnits.length + threeByteUnits.length;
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
