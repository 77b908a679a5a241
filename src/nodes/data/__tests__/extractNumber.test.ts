import { createNode } from '../../../../dev/testing/factories';
import { runNode, startApp } from '../../../../dev/testing/testApp';
import type { JsonObject, JsonValue } from '../../../model/json';

async function runExtraction(text: JsonValue, config: JsonObject = {}) {
  const node = createNode('data.extractNumber', 'Amount', {
    source: '{{T.text}}',
    ...config,
  });
  return runNode(await startApp(), node, { text });
}

it.each([
  ['amount', 42.5],
  ['first', 4412],
  ['last', 900],
])('selects the %s number and lists all', async (selectionMode, value) => {
  const { output } = await runExtraction(
    'Card 4412: spent $42.50, balance $900',
    { selectionMode },
  );
  expect(output).toEqual({ value, candidates: [4412, 42.5, 900] });
});

it('passes a number through unchanged', async () => {
  expect((await runExtraction(1.234)).output.value).toBe(1.234);
});

it.each([
  ['', 'data.emptySource'],
  ['Payment declined', 'data.noNumber'],
  ['Card ending in 4412 was blocked on 09/01/2027', 'data.noAmount'],
])('fails on %j', async (text, errorCode) => {
  expect(await runExtraction(text)).toMatchObject({
    status: 'error',
    errorCode,
  });
});
