import fc from 'fast-check';
import { parseJson, type JsonValue } from '../json';
import { getByteCount } from '../text';
import { truncateJson } from '../truncateJson';

const createNestedJson = (depth: number) =>
  '['.repeat(depth) + ']'.repeat(depth);

describe('parseJson', () => {
  it('keeps every digit of an integer beyond 2^53', () => {
    expect(
      parseJson('{"id":9007199254740993,"list":[-12345678901234567890]}'),
    ).toEqual({ id: '9007199254740993', list: ['-12345678901234567890'] });
  });

  it('keeps safe numbers beside a large integer as numbers', () => {
    expect(parseJson('[9007199254740993, 9007199254740991, 0.5]')).toEqual([
      '9007199254740993',
      9007199254740991,
      0.5,
    ]);
  });

  it('keeps a __proto__ key beside a large integer as data', () => {
    const text = '{"__proto__":{"a":1},"id":9007199254740993}';
    expect(JSON.stringify(parseJson(text))).toBe(
      '{"__proto__":{"a":1},"id":"9007199254740993"}',
    );
  });

  it('ignores a byte-order mark', () => {
    expect(parseJson('\uFEFF{"a":1}')).toEqual({ a: 1 });
  });

  it('accepts 100 levels of nesting', () => {
    expect(JSON.stringify(parseJson(createNestedJson(100)))).toBe(
      createNestedJson(100),
    );
  });

  it.each([101, 100_000])('refuses %i levels of nesting', depth => {
    expect(() => parseJson(createNestedJson(depth))).toThrow(
      'engine.jsonTooDeep',
    );
  });

  it('reports invalid JSON with a typed error', () => {
    expect(() => parseJson('{"a":')).toThrow('engine.invalidJson');
  });
});

describe('truncateJson', () => {
  it('returns a value that fits unchanged', () => {
    const value = { a: [1, 2] };
    expect(truncateJson(value, 100)).toBe(value);
  });

  it('keeps small properties beside a large one', () => {
    expect(truncateJson({ body: 'x'.repeat(5000), status: 200 }, 200)).toEqual({
      body: expect.stringMatching(/^x+…$/),
      status: 200,
    });
  });

  it('keeps the leading items of a list', () => {
    const items = Array.from({ length: 1000 }, (_, id) => ({ id }));
    expect(truncateJson(items, 100).slice(0, 2)).toEqual([
      { id: 0 },
      { id: 1 },
    ]);
  });

  it('never exceeds the byte count', () => {
    fc.assert(
      fc.property(
        fc.jsonValue({ stringUnit: 'binary' }),
        fc.integer({ min: 32, max: 200 }),
        (value, maxByteCount) => {
          const text = JSON.stringify(
            truncateJson(value as JsonValue, maxByteCount),
          );
          expect(getByteCount(text)).toBeLessThanOrEqual(maxByteCount);
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });
});
