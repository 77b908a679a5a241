import { createNode } from '../../../../dev/testing/factories';
import type { TokenSource } from '../tokenSources';
import { createTryValues, listTrySamples } from '../trySamples';

const output = { text: 'Hi', total: 7, items: [{ id: 1 }, { id: 2 }] };
const sources: TokenSource[] = [
  {
    name: 'T',
    key: 't',
    category: 'trigger',
    iconName: 'pointer',
    origin: 'run',
    value: output,
    fields: [],
  },
];

function listSamples(expression: string) {
  return listTrySamples(createNode('data.set', 'N', { expression }), sources);
}

function editSample(token: string, text: string) {
  const samples = listSamples(token);
  return createTryValues(sources, samples, { [samples[0].id]: text });
}

describe('listTrySamples', () => {
  it('lists each token once, without now and secrets', () => {
    const samples = listSamples(
      '{{T.text}} {{t.text}} {{now.date}} {{secrets.key}} {{T.total}}',
    );
    expect(samples.map(({ value }) => value)).toEqual(['Hi', 7]);
  });

  it('offers the text itself for a token that reads its length', () => {
    expect(listSamples('{{T.text.length}}')).toMatchObject([
      { label: 'T · text', value: 'Hi' },
    ]);
  });
});

describe('createTryValues', () => {
  it('keeps the type of unedited values', () => {
    const samples = listSamples('{{T.total}} {{T.items}}');
    expect(createTryValues(sources, samples, {})).toEqual({ t: output });
  });

  it('keeps an edited number a number', () => {
    expect(editSample('{{T.total}}', '8.5')).toMatchObject({
      t: { total: 8.5 },
    });
  });

  it('keeps edited text as text, even when it is valid JSON', () => {
    expect(editSample('{{T.text}}', '42')).toMatchObject({ t: { text: '42' } });
  });

  it('takes text that is not JSON in place of a number', () => {
    expect(editSample('{{T.total}}', 'none')).toMatchObject({
      t: { total: 'none' },
    });
  });

  it('edits a copy of one list item', () => {
    expect(editSample('{{T.items[1].id}}', '9')).toMatchObject({
      t: { items: [{ id: 1 }, { id: 9 }] },
    });
    expect(output.items[1].id).toBe(2);
  });

  it('creates the value of a token that has no source', () => {
    expect(editSample('{{Gone.a.b}}', 'x')).toMatchObject({
      gone: { a: { b: 'x' } },
    });
  });
});
