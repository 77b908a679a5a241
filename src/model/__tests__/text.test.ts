import fc from 'fast-check';
import { getByteCount } from '../text';

it('counts the UTF-8 bytes of any text, lone surrogates included', () => {
  const codeUnit = fc.constantFrom(
    'a',
    '\x7F',
    '\x80',
    '\u07FF',
    '\u0800',
    '\uD83D',
    '\uDE00',
    '\uFFFF',
  );
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), text => {
      expect(getByteCount(text)).toBe(Buffer.byteLength(text));
    }),
    { seed: 7, numRuns: 500 },
  );
});
