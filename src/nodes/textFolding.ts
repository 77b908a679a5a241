// ASCII text skips normalization, because a table filter folds every row.
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Composes accents (NFC), and replaces the no-break spaces that apps put in amounts. */
export function normalizeUnicode(text: string): string {
  return NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFC').replace(/[\u00a0\u202f]/g, ' ')
    : text;
}

/**
 * Returns the form under which texts that differ only in case are equal.
 * Lower case alone fails for "ß" and "SS", the Greek final sigma and the Turkish "İ" and "ı".
 */
export function foldCase(text: string): string {
  return NON_ASCII_PATTERN.test(text)
    ? normalizeUnicode(text.toUpperCase().toLowerCase())
        .replaceAll('ς', 'σ')
        .replaceAll('i\u0307', 'i')
    : text.toLowerCase();
}
