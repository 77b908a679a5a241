import { AppError } from '../../model/appError';

const MAX_KEY_LENGTH = 1000;
const REDACTED_KEY = '••••';
/** Shorter runs of a key's characters also occur in ordinary words. */
const MIN_FRAGMENT_LENGTH = 8;
const KEY_SUFFIX_LENGTH = 4;
/** A run of key and mask characters, without the period that ends its sentence. */
const WORD_PATTERN = /[\w*…%+/=-]+(?:\.+[\w*…%+/=-]+)*(?:\.{2,})?/g;

/** Returns a pasted key without its outer whitespace, or throws if no header can carry it. */
export function parseApiKey(text: string): string {
  const key = text.trim();
  if (key === '') {
    throw new AppError('ai.keyEmpty');
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw new AppError('ai.keyTooLong', { limit: MAX_KEY_LENGTH });
  }
  if (/\s/.test(key)) {
    throw new AppError('ai.keyHasWhitespace');
  }
  if (/[^!-~]/.test(key)) {
    throw new AppError('ai.keyHasInvalidCharacter');
  }
  return key;
}

/** Replaces each whole occurrence of `key`, and leaves all other text intact. */
export function redactWholeKey(text: string, key: string): string {
  return key.length < MIN_FRAGMENT_LENGTH
    ? text
    : text.replaceAll(key, REDACTED_KEY);
}

function isMaskedKey(word: string, key: string): boolean {
  const pieces = word.split(/\.{2,}|…|\*+/);
  return (
    pieces.length > 1 &&
    pieces.some(
      piece => piece !== '' && (key.startsWith(piece) || key.endsWith(piece)),
    )
  );
}

function hasKeyFragment(word: string, key: string): boolean {
  for (let start = 0; start + MIN_FRAGMENT_LENGTH <= word.length; start++) {
    if (key.includes(word.slice(start, start + MIN_FRAGMENT_LENGTH))) {
      return true;
    }
  }
  return (
    word === key ||
    word === key.slice(-KEY_SUFFIX_LENGTH) ||
    isMaskedKey(word, key)
  );
}

/** Removes `key` from a provider's message, also where it is masked or cut short. */
export function redactKeyFragments(message: string, key: string): string {
  return redactWholeKey(message, key).replace(WORD_PATTERN, word =>
    hasKeyFragment(word, key) ? REDACTED_KEY : word,
  );
}
