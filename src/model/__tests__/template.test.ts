import fc from 'fast-check';
import {
  formatToken,
  listTokens,
  parseTemplate,
  renameTokens,
  replaceTokens,
} from '../template';

describe('parseTemplate', () => {
  it.each([
    ['{{Weather.body.list[0].temp}}', 'Weather', ['body', 'list', '0', 'temp']],
    ['{{Hook.query["hub.challenge"]}}', 'Hook', ['query', 'hub.challenge']],
    ['{{Hook.headers.x-event}}', 'Hook', ['headers', 'x-event']],
    ['{{ Bank alert.text }}', 'Bank alert', ['text']],
    ['{{ Rows[0] }}', 'Rows', ['0']],
    ["{{Today's price}}", "Today's price", []],
    ['{{天気.気温}}', '天気', ['気温']],
    ['{{A["}}"]}}', 'A', ['}}']],
  ])('reads the name and path of %s', (template, name, path) => {
    expect(parseTemplate(template)).toMatchObject([{ name, path }]);
  });

  it('finds a token that touches the braces of a JSON object', () => {
    expect(parseTemplate('{"a":{{T.a}}}')).toMatchObject([
      '{"a":',
      { name: 'T' },
      '}',
    ]);
  });

  it.each(['{{}}', '{{ }}', '{{a..b}}', '{{a', '{"a":{"b":1}}'])(
    'treats %s as text',
    template => {
      expect(parseTemplate(template)).toEqual([template]);
    },
  );

  it('loses no character of any text', () => {
    const fragment = fc.constantFrom(
      '{{',
      '}}',
      '{',
      '.',
      '[',
      ']',
      '"',
      "'",
      '\\',
      'a',
      ' ',
      '0',
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), fragments => {
        const text = fragments.join('');
        expect(replaceTokens(text, ({ source }) => source)).toBe(text);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('reads back any path that formatToken wrote', () => {
    fc.assert(
      fc.property(
        fc.array(fc.string({ unit: 'grapheme-ascii' }), { maxLength: 4 }),
        path => {
          expect(listTokens(formatToken('Node', path))).toMatchObject([
            { name: 'Node', path },
          ]);
        },
      ),
      { seed: 2, numRuns: 1000 },
    );
  });
});

describe('renameTokens', () => {
  it('rewrites only the tokens of the renamed node', () => {
    const template =
      'Price {{Price.value}} {{price}} {{Price 2.value}} {{Other.Price}}';
    expect(renameTokens(template, new Map([['price', "Today's price"]]))).toBe(
      "Price {{Today's price.value}} {{Today's price}} {{Price 2.value}} {{Other.Price}}",
    );
  });

  it('inserts a name with dollar signs literally', () => {
    expect(renameTokens('{{A.b}}', new Map([['a', '$& $1']]))).toBe(
      '{{$& $1.b}}',
    );
  });
});
