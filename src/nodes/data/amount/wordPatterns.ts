/** Lower-case Latin, Greek and Cyrillic. Words in other scripts match anywhere. */
export const LETTER = '[a-zß-öø-ɏά-ώа-џґ\\u1e00-\\u1eff]';

/**
 * Returns a regular expression source that matches any whole word of `words`.
 * @param words Separated by white space. `_` is a space, and a final `*` any ending.
 */
export function createWordSource(words: string): string {
  const alternatives = words
    .trim()
    .split(/\s+/)
    .sort((left, right) => right.length - left.length)
    .map(word =>
      word
        .replace(/[$.+?()]/g, '\\$&')
        .replace(/_/g, ' ')
        .replace(/\*$/, `${LETTER}{0,12}`),
    );
  return `(?<!${LETTER})(?:${alternatives.join('|')})(?!${LETTER})`;
}

export function createWordPattern(words: string): RegExp {
  return new RegExp(createWordSource(words));
}

/** Matches a text that ends with one of `words`, apart from punctuation. */
export function createLastWordPattern(words: string): RegExp {
  return new RegExp(`${createWordSource(words)}[\\s.:]{0,3}$`);
}
