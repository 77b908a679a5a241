import {
  createAiNode,
  createGeminiAnswer,
  getLastRequestBody,
  runAiNode,
  runWithResponse,
  startAppWithKeys,
} from '../../../../dev/testing/aiTesting';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import {
  getStep,
  restartApp,
  runWorkflow,
} from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';

const SCHEMA_PATH = 'generationConfig.responseJsonSchema';

function classifyAs(label: string, labels: string[]) {
  return runWithResponse(createGeminiAnswer(JSON.stringify({ label })), {
    mode: 'classify',
    labels,
  });
}

function extractFrom(answerText: string, fields: JsonObject[]) {
  return runWithResponse(createGeminiAnswer(answerText), {
    mode: 'extract',
    fields,
  });
}

describe('classify', () => {
  it.each([
    [' fOOd ', 'Food'],
    ["27' screen", '27" screen'],
    ["27' screen (2)", "27' screen"],
    ['two lines', 'two\nlines'],
    ['食べ物', '食べ物'],
    ['cafe\u0301', 'Café'],
    ['__proto__', '__proto__'],
  ])("returns the answer %j in the user's spelling", async (answer, label) => {
    const labels = [
      'Food',
      'FOOD',
      '27" screen',
      "27' screen",
      'two\nlines',
      '食べ物',
      'Café',
      '__proto__',
    ];

    expect((await classifyAs(answer, labels)).output).toEqual({
      text: label,
      label,
    });
  });

  it('offers each label once, with its tokens resolved', async () => {
    const app = await startAppWithKeys();
    await runAiNode(
      app,
      { mode: 'classify', labels: ['Food', ' food', '', '{{T.topic}}'] },
      { topic: 'Bills' },
    );

    expect(getLastRequestBody(app)).toHaveProperty(
      `${SCHEMA_PATH}.properties.label.enum`,
      ['Food', 'Bills'],
    );
  });

  it('fails without a call when its labels resolve to fewer than two', async () => {
    const app = await startAppWithKeys();
    const step = await runAiNode(app, {
      mode: 'classify',
      labels: ['Food', '{{T.topic}}'],
    });

    expect(step.error).toBe('This step needs at least two different labels');
    expect(app.platform.aiProviders.exchanges).toEqual([]);
  });

  it.each(['Drinks', 'constructor'])(
    'fails on the unknown label %s',
    async answer => {
      expect((await classifyAs(answer, ['Food', 'Bills'])).error).toBe(
        `The model answered “${answer}”, which isn't one of your labels. Try again, or pick another model.`,
      );
    },
  );

  it.each([
    [
      '{"label":"Fo',
      'MAX_TOKENS',
      'The answer was cut off before it was complete. Raise “Longest answer” under More options.',
    ],
    [
      'Food',
      'STOP',
      "Gemini sent an answer that can't be read. Try again, or pick another model.",
    ],
  ])('fails on the incomplete JSON %s', async (text, reason, error) => {
    const step = await runWithResponse(createGeminiAnswer(text, reason), {
      mode: 'classify',
      labels: ['Food', 'Bills'],
    });

    expect(step.error).toBe(error);
  });
});

describe('extract', () => {
  it("resolves the tokens of a field's description", async () => {
    const step = await extractFrom('{"due":null}', [
      { name: 'due', type: 'date', description: 'After {{now.date}}' },
    ]);

    expect(step.input.fields).toMatchObject([
      { description: 'After 2027-01-11' },
    ]);
  });

  it('returns typed values, and null for what the text lacks', async () => {
    const step = await extractFrom(
      '{"amount":0,"shop":" Cafe ","isPaid":false,"due":"2027-02-01T09:00:00Z","note":"","extra":1}',
      [
        { name: 'amount', type: 'number' },
        { name: 'shop', type: 'text' },
        { name: 'isPaid', type: 'boolean' },
        { name: 'due', type: 'date' },
        { name: 'note', type: 'text' },
      ],
    );

    expect(step.output).toEqual({
      fields: {
        amount: 0,
        shop: 'Cafe',
        isPaid: false,
        due: '2027-02-01',
        note: null,
      },
      text: 'amount: 0\nshop: Cafe\nisPaid: false\ndue: 2027-02-01\nnote: –',
    });
  });

  it('keeps every digit of a long integer', async () => {
    const step = await extractFrom('{"id":12345678901234567890}', [
      { name: 'id', type: 'number' },
    ]);

    expect(step.output.fields).toEqual({ id: '12345678901234567890' });
  });

  it.each([
    ['number', '{"value":"about 40"}'],
    ['boolean', '{"value":"yes"}'],
    ['date', '{"value":"next Friday"}'],
    ['date', '{"value":"2027-02-30"}'],
    ['text', '{}'],
  ])('fails when a %s field gets %s', async (type, answerText) => {
    expect(
      (await extractFrom(answerText, [{ name: 'value', type }])).error,
    ).toBe(
      'The model gave no usable value for “value”. Describe that field, or change its type.',
    );
  });

  it('warns when it finds nothing', async () => {
    const step = await extractFrom('{"amount":null}', [
      { name: 'amount', type: 'number' },
    ]);

    expect(step.warnings).toEqual([
      'None of the fields were found in the text',
    ]);
  });

  it("gives the model today's local date", async () => {
    const app = await startAppWithKeys();
    app.platform.clock.setTime(new Date(2027, 0, 31, 23, 30));
    const step = await runAiNode(app, {
      mode: 'extract',
      prompt: 'Dentist tomorrow',
      fields: [{ name: 'day', type: 'date' }],
    });

    expect(step.output.fields).toEqual({ day: '2027-02-01' });
  });

  it('passes awkward field names on to later steps and to the stored log', async () => {
    const app = await startAppWithKeys();
    const names = [
      '__proto__',
      'constructor',
      '金額',
      'a "b".c',
      'Total',
      'total',
      '_1',
    ];
    const fields = names.map(name => ({ name, type: 'number' }));
    const expression = names
      .map(name => `{{AI.fields[${JSON.stringify(name)}]}}`)
      .join(' ');
    const { id } = await runWorkflow(
      app,
      createManualWorkflow(
        createAiNode({ mode: 'extract', fields }),
        createNode('data.set', 'Set', { name: 'all', expression }),
      ),
    );

    const run = await (await restartApp(app)).runs.waitForRun(id);
    expect(getStep(run, 'Set').output.value).toBe(
      names.map(() => '42.5').join(' '),
    );
    expect(Object.keys(getStep(run, 'AI').output.fields as JsonObject)).toEqual(
      names,
    );
  });
});
