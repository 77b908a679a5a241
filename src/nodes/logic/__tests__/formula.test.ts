import fc from 'fast-check';
import { AppError } from '../../../model/appError';
import type { JsonValue } from '../../../model/json';
import { evaluateFormula, isValidFormula } from '../formula';

const evaluate = (formula: string, operand?: JsonValue) =>
  evaluateFormula(formula, () => operand);

describe('evaluateFormula', () => {
  it.each([
    ['0.1 + 0.2', 0.3],
    ['100.1 - 100', 0.1],
    ['1.1 * 3', 3.3],
    ['2 + 3 * 4', 14],
    ['(2 + 3) * -4', -20],
    ['7.5 % 2', 1.5],
    ['1 / 3 * 3', 1],
    ['round(1.005, 2)', 1.01],
    ['round(2.5)', 3],
    ['max(1, min(5, 3), abs(-2))', 3],
    ['-0', 0],
    ['9007199254740992 + 1', '9007199254740993'],
  ])('evaluates %s to %j', (formula, expected) => {
    expect(evaluate(formula)).toBe(expected);
  });

  it('binds a token as one operand', () => {
    expect(evaluate('10 - {{a}}', '-2')).toBe(12);
  });

  it.each(['1 + 1', '', undefined, true])(
    'fails on the operand %j',
    operand => {
      expect(() => evaluate('{{a}} * 2', operand)).toThrow('logic.notANumber');
    },
  );

  it.each(['1 / 0', '1 % 0'])('fails on %s', formula => {
    expect(() => evaluate(formula)).toThrow('logic.divisionByZero');
  });

  it.each([
    '',
    '1 +',
    'a',
    '"1"',
    'alert(1)',
    '1 == 1',
    'abs(1, 2)',
    '1 2',
    '1e9999',
    'a.b()',
  ])('rejects "%s"', formula => {
    expect(isValidFormula(formula)).toBe(false);
  });

  it('gives a result or a typed error for any formula', () => {
    const fragment = fc.constantFrom(
      '1',
      '0',
      '.5',
      '1e90',
      '+',
      '-',
      '*',
      '/',
      '%',
      '(',
      ')',
      ',',
      'round(',
      'min(',
      '{{a}}',
    );
    function getOutcome(formula: string) {
      try {
        return Number.isNaN(Number(evaluate(formula, 7))) ? 'NaN' : 'result';
      } catch (error) {
        return error instanceof AppError ? 'typed error' : String(error);
      }
    }
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 9 }), fragments => {
        expect(['result', 'typed error']).toContain(
          getOutcome(fragments.join('')),
        );
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});
