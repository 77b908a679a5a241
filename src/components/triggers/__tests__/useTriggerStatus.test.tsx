import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createNode, createWorkflow } from '../../../../dev/testing/factories';
import { renderInApp } from '../../../../dev/testing/renderApp';
import { startApp } from '../../../../dev/testing/testApp';
import type { Workflow } from '../../../model/workflow';
import { useTriggerStatus } from '../useTriggerStatus';

function ProblemLabel({ workflow }: { workflow: Workflow }) {
  return <Text>{useTriggerStatus(workflow).problem?.label ?? 'None'}</Text>;
}

describe('useTriggerStatus', () => {
  it.each([
    ['trigger.webhook', true, 'off', 'Listener off'],
    ['trigger.webhook', true, 'portInUse', 'Port in use'],
    ['trigger.webhook', true, 'listening', 'None'],
    ['trigger.webhook', false, 'off', 'None'],
    ['trigger.manual', true, 'off', 'None'],
  ] as const)(
    'reports for %s with enabled %s and listener %s the problem "%s"',
    async (type, enabled, status, expectedLabel) => {
      const app = await startApp();
      app.webhooks.state.setState({ status });
      const workflow = createWorkflow([createNode(type, 'T')], { enabled });
      await renderInApp(<ProblemLabel workflow={workflow} />, app);
      expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    },
  );
});
