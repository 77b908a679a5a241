import { Buffer } from 'buffer';
import { decodeBody } from '../decodeBody';

function decodeBytes(charset: string, bytes: number[]) {
  const headers = new Map([['content-type', `text/plain; charset=${charset}`]]);
  return decodeBody(
    {
      method: 'POST',
      path: '/',
      query: new URLSearchParams(),
      headers,
      shouldKeepAlive: false,
    },
    Buffer.from(bytes),
  );
}

it.each([
  ['Windows-1252', [0x80, 0x92, 0x9f, 0xe9], '€’Ÿé'],
  ['utf-16', [0xff, 0xfe, 0xac, 0x20], '€'],
  ['utf-16', [0xfe, 0xff, 0x20, 0xac], '€'],
  ['"UTF-16BE"', [0x20, 0xac], '€'],
  ['shift_jis', [0x6f, 0x6b], 'ok'],
])('decodes the charset %s from %j', (charset, bytes, expectedText) => {
  expect(decodeBytes(charset, bytes)).toBe(expectedText);
});

it('refuses non-ASCII bytes of another charset', () => {
  expect(() => decodeBytes('shift_jis', [0x89, 0x7e])).toThrow(
    'webhooks.unsupportedCharset',
  );
});
