import { insertToken } from '../insertToken';

describe('insertToken', () => {
  it.each([
    ['appends without a selection', 'ab', null, 'ab{{X}}', 7],
    ['inserts at the cursor', 'ab', [1, 1], 'a{{X}}b', 6],
    ['replaces the selection', 'abc', [1, 2], 'a{{X}}c', 6],
    ['accepts a backward selection', 'abc', [2, 1], 'a{{X}}c', 6],
    ['clamps a selection beyond the text', 'a', [5, 9], 'a{{X}}', 6],
    [
      'inserts behind the token at the cursor',
      '{{A}}!',
      [2, 2],
      '{{A}}{{X}}!',
      10,
    ],
    ['replaces a partly selected token', 'a{{A}}!', [3, 7], 'a{{X}}', 6],
  ] as const)('%s', (_name, template, offsets, text, cursorOffset) => {
    const selection = offsets && { start: offsets[0], end: offsets[1] };
    expect(insertToken(template, selection, '{{X}}')).toEqual({
      text,
      cursorOffset,
    });
  });
});
