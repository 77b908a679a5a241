import fc from 'fast-check';
import { AI_MODES, EXTRACTION_TYPES } from '../../../../src/api/ai/aiClient';
import { AI_PROVIDERS } from '../../../../src/model/aiProvider';
import { runAiNode, startAppWithKeys } from '../../../testing/aiTesting';
import type { TestApp } from '../../../testing/testApp';
import { listContractViolations } from '../contracts';

const MODELS = {
  gemini: [
    '',
    'gemini-2.5-flash-lite',
    'gemini-3.8-flash',
    'gemini-helium',
    'unknown',
  ],
  openai: ['', 'gpt-6.2-sol', 'gpt-4o-mini', 'unknown'],
};
const FIELDS = EXTRACTION_TYPES.map(type => ({ name: type, type }));

function expectValidExchanges({ platform }: TestApp) {
  const { exchanges } = platform.aiProviders;
  expect(exchanges.length).toBeGreaterThan(0);
  expect(exchanges.flatMap(listContractViolations)).toEqual([]);
}

describe.each(AI_PROVIDERS)('the %s contract', provider => {
  it.each(AI_MODES)(
    'holds in %s mode, for each model family and token limit',
    async mode => {
      const app = await startAppWithKeys();
      for (const model of MODELS[provider]) {
        for (const maxTokens of [1, 3, 4000]) {
          await runAiNode(app, {
            provider,
            mode,
            model,
            maxTokens,
            instructions: 'Be brief',
            labels: ['Food', 'Other'],
            fields: FIELDS,
          });
        }
      }
      expectValidExchanges(app);
    },
  );

  it.each(['ok', '401', '429', '500', 'noCredit', 'blocked'] as const)(
    'holds for a step, Test key and the model list when the fake is in mode %s',
    async fakeMode => {
      const app = await startAppWithKeys();
      app.platform.aiProviders.setMode(fakeMode);
      const calls = Promise.allSettled([
        app.ai.testKey(provider),
        app.ai.listModels(provider),
      ]);
      await runAiNode(app, { provider });
      await calls;
      expectValidExchanges(app);
    },
  );

  it('holds for any prompt, labels and field names', async () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary', minLength: 1 }),
      fc.string({
        unit: fc.constantFrom('"', "'", '\\', '\n', ' ', 'a', 'A', '_', '1'),
      }),
    );
    await fc.assert(
      fc.asyncProperty(
        textArbitrary,
        fc.uniqueArray(textArbitrary, { selector: text => text.trim() }),
        async (text, names) => {
          const app = await startAppWithKeys();
          const labels = ['first', 'second', ...names];
          const request = {
            provider,
            prompt: `Text: ${text}`,
            labels,
            maxTokens: 4000,
          };
          const { label } = await app.ai.client.complete({
            ...request,
            mode: 'classify',
          });
          const { fields = {} } = await app.ai.client.complete({
            ...request,
            mode: 'extract',
            fields: labels.map(name => ({
              name,
              type: 'number',
              description: text,
            })),
          });

          const trimmedLabels = labels.map(name => name.trim());
          expect(trimmedLabels).toContain(label);
          expect(Object.keys(fields).sort()).toEqual(trimmedLabels.sort());
          expectValidExchanges(app);
        },
      ),
      { seed: 3, numRuns: 40 },
    );
  });
});

it('reports a request that breaks its contract', () => {
  const request = {
    method: 'POST',
    url: new URL('https://api.openai.com/v1/chat/completions'),
    headers: {},
    body: {
      model: 'gpt-6-luna',
      messages: [{ role: 'user', content: 'Hi' }],
      max_tokens: 5,
    },
  };
  expect(listContractViolations({ request })).toEqual([
    'Request: data must NOT have additional properties',
  ]);
});
