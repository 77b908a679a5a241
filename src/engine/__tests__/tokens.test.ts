import {
  createManualWorkflow,
  createNode,
} from '../../../dev/testing/factories';
import { createValueNode } from '../../../dev/testing/sampleNodes';
import {
  getStep,
  runNode,
  runWorkflow,
  startApp,
} from '../../../dev/testing/testApp';
import type { JsonObject } from '../../model/json';

async function resolveTemplate(template: string, payload: JsonObject = {}) {
  return runNode(await startApp(), createValueNode('Set', template), payload);
}

describe('tokens', () => {
  it.each([[42.5], [0], [false], [{ a: [1] }]])(
    'keeps the type of %j in a whole field',
    async value => {
      expect(
        (await resolveTemplate('{{T.value}}', { value })).output.value,
      ).toEqual(value);
    },
  );

  it.each([
    [{ a: 1 }, '<{"a":1}>'],
    [0, '<0>'],
    [false, '<false>'],
    [null, '<>'],
  ])(
    'renders %j inside text as %s, with no warning',
    async (value, expected) => {
      expect(await resolveTemplate('<{{T.value}}>', { value })).toMatchObject({
        output: { value: expected },
        warnings: [],
      });
    },
  );

  it('renders a missing value as empty text, with a warning', async () => {
    expect(await resolveTemplate('{{T.absent}}')).toMatchObject({
      output: { value: '' },
      warnings: [expect.stringContaining('{{T.absent}}')],
    });
  });

  it('never scans a resolved value for tokens', async () => {
    const step = await resolveTemplate('<{{T.text}}>', {
      text: '{{T.other}}',
      other: 'leaked',
    });
    expect(step.output.value).toBe('<{{T.other}}>');
  });

  it('ignores the case of a label', async () => {
    expect((await resolveTemplate('{{t.a}}', { a: 1 })).output.value).toBe(1);
  });

  it('resolves a variable by its name', async () => {
    const workflow = createManualWorkflow(
      createNode('data.set', 'Define', { name: 'city', expression: 'Oslo' }),
      createValueNode('Use', '{{city}}'),
    );
    expect(
      getStep(await runWorkflow(await startApp(), workflow), 'Use').output
        .value,
    ).toBe('Oslo');
  });

  it('resolves now in local time', async () => {
    const app = await startApp();
    app.platform.clock.setTime(new Date(2027, 0, 11, 7, 5));
    const step = await runNode(
      app,
      createValueNode('Set', '{{now.weekday}} {{now.date}} {{now.time}}'),
    );
    expect(step.output.value).toBe('Monday 2027-01-11 07:05');
  });

  it('resolves a value of exactly 5 MB', async () => {
    const step = await resolveTemplate('{{T.half}}{{T.half}}', {
      half: 'x'.repeat(2.5 * 1024 * 1024),
    });
    expect(step.status).toBe('ok');
  });

  it('fails on a value one byte over 5 MB', async () => {
    const step = await resolveTemplate('{{T.half}}{{T.half}}!', {
      half: 'x'.repeat(2.5 * 1024 * 1024),
    });
    expect(step.error).toContain('5 MB');
  });
});
