import { createNode } from '../../../../dev/testing/factories';
import { runNode, startApp } from '../../../../dev/testing/testApp';
import { switchNode } from '../switch';

const config = { value: '{{T.label}}', cases: ['Food', 'Travel', 'Bills'] };

describe('logic.switch', () => {
  it('takes the port of the matching case', async () => {
    const step = await runNode(
      await startApp(),
      createNode('logic.switch', 'Route', config),
      { label: ' travel' },
    );
    expect(step).toMatchObject({
      takenPort: 'case:1',
      output: { matchedCase: 'Travel' },
    });
  });

  it('takes the default port without a match', async () => {
    const step = await runNode(
      await startApp(),
      createNode('logic.switch', 'Route', config),
      { label: 'Fun' },
    );
    expect(step).toMatchObject({
      takenPort: 'default',
      output: { matchedCase: null },
    });
  });

  it.each([
    ['case:0', null],
    ['case:2', 'case:1'],
    ['default', 'default'],
  ] as const)(
    'maps %s to %s when the first case is removed',
    (port, expected) => {
      expect(
        switchNode.mapPort?.(port, config, {
          ...config,
          cases: ['Travel', 'Bills'],
        }),
      ).toBe(expected);
    },
  );
});
