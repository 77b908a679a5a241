import { createNode } from '../../../../dev/testing/factories';
import { runNode, startApp } from '../../../../dev/testing/testApp';
import type { JsonValue } from '../../../model/json';
import { ifNode } from '../if';

async function runCondition(
  left: JsonValue,
  operator: string,
  right: JsonValue,
  isCaseSensitive = false,
) {
  const config = {
    left: '{{T.left}}',
    operator,
    right: operator === 'matchesRegex' ? right : '{{T.right}}',
    isCaseSensitive,
  };
  return runNode(await startApp(), createNode('logic.if', 'If', config), {
    left,
    right,
    literal: 'a.c',
  });
}

describe('logic.if', () => {
  it.each<[JsonValue, string, JsonValue, boolean]>([
    ['100', '>', '40', true],
    [-2, '<', '-1.5', true],
    [5, '>', '5.0', false],
    [200, 'equals', '200', true],
    ['42.50', 'equals', 42.5, true],
    ['007', 'equals', '7', false],
    ['9007199254740993', 'equals', '9007199254740992', false],
    ['9007199254740993', '>', '9007199254740992', true],
    [' Food ', 'equals', 'food', true],
    ['Cafe\u0301', 'equals', 'CAFÉ', true],
    ['STRASSE', 'equals', 'Straße', true],
    ['ALIŞVERİŞ', 'equals', 'alışveriş', true],
    ['ΠΟΣΟ', 'contains', 'ΠΟΣ', true],
    ['5\u00a0€', 'contains', '5 €', true],
    ['cafe', 'equals', 'café', false],
    [true, 'equals', 'true', true],
    ['', 'equals', 0, false],
    ['a', 'notEquals', 'b', true],
    ['Spent 5', 'contains', 'SPENT', true],
    [[12, 3], 'contains', 1, false],
    [['red wine'], 'contains', 'wine', true],
    ['2027-03-28', '>', '2027-01-10T10:00:00Z', true],
    ['2027-01-10T10:00:00+02:00', '<', '2027-01-10T09:00:00Z', true],
    ['9:05', '<', '18:30', true],
    [' ', 'isEmpty', '', true],
    [[], 'isEmpty', '', true],
    [0, 'isEmpty', '', false],
    [false, 'isEmpty', '', false],
    ['Code 123456', 'matchesRegex', '^code \\d{6}$', true],
    ['abc', 'matchesRegex', '{{T.literal}}', false],
    ['a.c', 'matchesRegex', '{{T.literal}}', true],
  ])('finds that %j %s %j is %s', async (left, operator, right, result) => {
    expect((await runCondition(left, operator, right)).output).toEqual({
      result,
    });
  });

  it('distinguishes case on request', async () => {
    expect((await runCondition('Food', 'equals', 'food', true)).output).toEqual(
      { result: false },
    );
  });

  it.each([
    ['', '5', '“” isn'],
    ['5', 'many', '“many” isn'],
    ['18:30', '5', "“18:30” can't be compared with “5”"],
  ])('fails on %j < %j, naming the value', async (left, right, message) => {
    expect((await runCondition(left, '<', right)).error).toContain(message);
  });

  it.each([
    ['matchesRegex', "False: the text doesn't match the pattern"],
    ['contains', `False: “${'a'.repeat(23)}…” doesn't contain “b”`],
  ])(
    'keeps the outcome of %s in a short summary',
    async (operator, expectedSummary) => {
      const step = await runCondition('a'.repeat(200), operator, 'b');
      expect(ifNode.getStepSummary(step)).toBe(expectedSummary);
    },
  );

  it.each<[JsonValue, string, JsonValue, string]>([
    [42.5, '>', '100', 'False: 42.5 ≤ 100'],
    ['Hello', 'isEmpty', '', "False: “Hello” isn't empty"],
    ['Food', 'equals', 'food', 'True: “Food” = “food”'],
  ])(
    'summarizes %j %s %j as "%s"',
    async (left, operator, right, expectedSummary) => {
      expect(
        ifNode.getStepSummary(await runCondition(left, operator, right)),
      ).toBe(expectedSummary);
    },
  );

  it('finishes a pattern on which a backtracking matcher would hang', async () => {
    expect(
      (await runCondition(`${'a'.repeat(20_000)}!`, 'matchesRegex', '(a+)+$'))
        .output,
    ).toEqual({ result: false });
  });

  it('refuses to run with a typed operand that cannot be ordered', async () => {
    const config = { left: '{{T.amount}}', operator: '>', right: '$40' };
    await expect(
      runNode(await startApp(), createNode('logic.if', 'If', config)),
    ).rejects.toThrow("“$40” isn't a number");
  });

  it('refuses to run with an invalid pattern', async () => {
    await expect(runCondition('a', 'matchesRegex', '(')).rejects.toThrow(
      'Check the pattern',
    );
  });
});
