import { createNode } from '../../../../dev/testing/factories';
import { runNode, startApp } from '../../../../dev/testing/testApp';
import type { JsonValue } from '../../../model/json';

const ORDER = { data: { items: [{ price: 42.5, note: null }] }, 'a.b': 0 };

async function runParse(source: JsonValue, path: string) {
  const node = createNode('json.parse', 'JSON', {
    source: '{{T.source}}',
    path,
  });
  return runNode(await startApp(), node, { source });
}

it.each([
  ['JSON text', JSON.stringify(ORDER)],
  ['a parsed value', ORDER],
])('reads a path from %s', async (_name, source) => {
  expect((await runParse(source, 'data.items[0].price')).output).toEqual({
    value: 42.5,
  });
});

it.each([
  ['', ORDER],
  ['data.items[0].note', null],
  ['["a.b"]', 0],
  ['data.items.length', 1],
])('reads "%s" as %j', async (path, value) => {
  expect((await runParse(ORDER, path)).output).toEqual({ value });
});

it('keeps every digit of a large integer', async () => {
  const step = await runParse('{"id":9007199254740993}', 'id');
  expect(step.output).toEqual({ value: '9007199254740993' });
});

it.each([
  ['data.total', 'The JSON has nothing at data.total'],
  ['constructor', 'The JSON has nothing at constructor'],
  [
    'data.items[1].price',
    'The JSON has nothing at data.items[1].price, because data.items[1] is missing',
  ],
])(
  'fails for the absent path %s, and names it',
  async (path, expectedMessage) => {
    expect((await runParse(ORDER, path)).error).toBe(expectedMessage);
  },
);

it.each(['<html>', ''])('fails for the text %j', async source => {
  expect((await runParse(source, '')).error).toContain("This isn't valid JSON");
});

it('refuses a malformed path before the run', async () => {
  await expect(runParse(ORDER, 'items[0')).rejects.toMatchObject({
    code: 'validation.refused',
  });
});
