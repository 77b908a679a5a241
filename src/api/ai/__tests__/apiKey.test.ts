import fc from 'fast-check';
import { TEST_KEYS } from '../../../../dev/testing/aiTesting';
import { parseApiKey, redactKeyFragments } from '../apiKey';

const key = TEST_KEYS.openai;

describe('parseApiKey', () => {
  it('trims the whitespace that a paste brings along', () => {
    expect(parseApiKey(`\u00a0 ${key}\r\n`)).toBe(key);
  });

  it.each([
    ['ai.keyEmpty', ' '],
    ['ai.keyHasWhitespace', 'first\nsecond'],
    ['ai.keyHasWhitespace', `Bearer ${key}`],
    ['ai.keyHasInvalidCharacter', 'fake…9c7e'],
    ['ai.keyHasInvalidCharacter', `${key}\u200b`],
    ['ai.keyTooLong', 'k'.repeat(1001)],
  ])('refuses text that is no key with %s', (code, text) => {
    expect(() => parseApiKey(text)).toThrow(code);
  });
});

describe('redactKeyFragments', () => {
  it.each([
    key,
    'fake-ope************9c7e',
    'fak...7e',
    'fake…',
    'fake-o...',
    '9c7e',
    key.slice(5, 20),
  ])('hides %s', echo => {
    expect(redactKeyFragments(`Bad key: ${echo}, sorry.`, key)).toBe(
      'Bad key: ••••, sorry.',
    );
  });

  it('hides every run of 8 or more of the key’s characters, wherever it stands', () => {
    fc.assert(
      fc.property(
        fc.nat(key.length - 8),
        fc.nat(20),
        fc.string(),
        fc.string(),
        (start, extraLength, before, after) => {
          const fragment = key.slice(start, start + 8 + extraLength);
          expect(
            redactKeyFragments(before + fragment + after, key),
          ).not.toContain(fragment.slice(0, 8));
        },
      ),
      { seed: 3, numRuns: 500 },
    );
  });

  it('keeps the rest of the message, also with a one-letter key', () => {
    const message =
      'Find your key at https://platform.openai.com/account/api-keys.';
    expect(redactKeyFragments(message, key)).toBe(message);
    expect(redactKeyFragments(message, 'k')).toBe(message);
  });
});
