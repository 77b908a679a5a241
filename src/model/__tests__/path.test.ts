import fc from 'fast-check';
import { formatPath, parsePath, readPath } from '../path';

describe('parsePath', () => {
  it.each([
    ['', []],
    ['data.items[0].price', ['data', 'items', '0', 'price']],
    ['[1].name', ['1', 'name']],
    ["a['b.c']", ['a', 'b.c']],
  ])('parses "%s"', (text, expected) => {
    expect(parsePath(text)).toEqual(expected);
  });

  it.each(['a..b', 'a[', 'a[0]b', 'a.', 'a["\\x"]'])('rejects "%s"', text => {
    expect(parsePath(text)).toBeNull();
  });

  it('reads back any path that formatPath wrote', () => {
    fc.assert(
      fc.property(
        fc.array(fc.string({ unit: 'binary' }), { maxLength: 4 }),
        path => {
          expect(parsePath(formatPath(path))).toEqual(path);
        },
      ),
      { seed: 3, numRuns: 500 },
    );
  });
});

describe('readPath', () => {
  it.each(['constructor', '__proto__', 'toString'])(
    'ignores the inherited property %s',
    key => {
      expect(readPath({}, [key])).toBeUndefined();
    },
  );

  it.each([['abc'], [[1, 2, 3]]])('reads the length of %j', value => {
    expect(readPath(value, ['length'])).toBe(3);
  });
});
