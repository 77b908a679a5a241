import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  findLatestRun,
  listRouteNames,
  pressAfterDoubleTapTimeout,
  resetDialogs,
} from '../../../../dev/testing/runScreens';
import { runWorkflow, startApp } from '../../../../dev/testing/testApp';
import { navigationRef } from '../../../app/navigationRef';
import type { Workflow } from '../../../model/workflow';

const RUN_NOW = /^Run now/;
const DELAYED_WORKFLOW = createManualWorkflow(
  createNode('logic.delay', 'Wait', { durationMs: 60_000 }),
);
const NOTIFICATION_WORKFLOW = createWorkflow([
  createNode('trigger.notification', 'Alert', {
    packages: ['com.example.northbank'],
  }),
]);
const WEBHOOK_WORKFLOW = createWorkflow([
  createNode('trigger.webhook', 'Hook'),
]);

async function renderWorkflow(workflow: Workflow) {
  const app = await startApp();
  await app.workflows.saveWorkflow(workflow);
  return renderApp(app);
}

beforeEach(resetDialogs);

describe('Run now', () => {
  test('starts one run on a double tap', async () => {
    const app = await renderWorkflow(createManualWorkflow());
    const button = screen.getByRole('button', { name: RUN_NOW });
    fireEvent.press(button);
    fireEvent.press(button);
    await act(() => app.platform.clock.advance(0));
    expect(app.runs.state.getState().runCount).toBe(1);
  });

  test.each([
    ['a schedule', createWorkflow([createNode('trigger.schedule', 'Morning')])],
    ['a delay', DELAYED_WORKFLOW],
  ])('asks for no sample with %s', async (_name, workflow) => {
    await pressAfterDoubleTapTimeout(await renderWorkflow(workflow), RUN_NOW);
    expect(listRouteNames()).toEqual(['Tabs', 'Run']);
  });

  test('refuses an invalid workflow with the reason, and offers the editor', async () => {
    const app = await renderWorkflow(
      createManualWorkflow(createNode('trigger.manual', 'Second')),
    );
    await pressAfterDoubleTapTimeout(app, RUN_NOW);
    expect(screen.getByText('Only one trigger allowed')).toBeOnTheScreen();
    await pressAfterDoubleTapTimeout(app, 'Open editor');
    expect(listRouteNames()).toEqual(['Tabs', 'Editor']);
  });

  test('starts nothing when the cost warning is declined', async () => {
    const app = await renderWorkflow(
      createManualWorkflow(
        createNode('ai.prompt', 'Summary', { prompt: 'Text' }),
      ),
    );
    await pressAfterDoubleTapTimeout(app, RUN_NOW);
    await pressAfterDoubleTapTimeout(app, 'Cancel');
    expect(await findLatestRun(app)).toBeNull();
  });
});

describe('the sample form', () => {
  test('runs the edited payload, and remembers it', async () => {
    const app = await renderWorkflow(NOTIFICATION_WORKFLOW);
    await pressAfterDoubleTapTimeout(app, RUN_NOW);
    fireEvent.changeText(screen.getByLabelText('Text'), 'Paid 5');
    await pressAfterDoubleTapTimeout(app, 'Start run');
    expect((await findLatestRun(app))?.triggerPayload).toMatchObject({
      text: 'Paid 5',
      app: 'com.example.northbank',
    });

    await pressAfterDoubleTapTimeout(app, 'Back');
    await pressAfterDoubleTapTimeout(app, RUN_NOW);
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Paid 5');
  });

  test('fills from the latest run that was not a test', async () => {
    const app = await renderWorkflow(NOTIFICATION_WORKFLOW);
    await act(async () => {
      await runWorkflow(app, NOTIFICATION_WORKFLOW, { text: 'Real' });
      await app.runs.startRun({
        workflow: NOTIFICATION_WORKFLOW,
        origin: 'test',
        triggerPayload: { text: 'Test' },
      });
    });
    await pressAfterDoubleTapTimeout(app, RUN_NOW);
    await pressAfterDoubleTapTimeout(app, 'Fill from the latest run');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Real');
  });

  test('refuses to fill from a run whose input is over 32 KB', async () => {
    const app = await renderWorkflow(NOTIFICATION_WORKFLOW);
    await act(() =>
      runWorkflow(app, NOTIFICATION_WORKFLOW, { text: 'x'.repeat(40_000) }),
    );
    await pressAfterDoubleTapTimeout(app, RUN_NOW);
    await pressAfterDoubleTapTimeout(app, 'Fill from the latest run');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(
      'Spent 42.50 at Cafe',
    );
  });

  test('asks before discarding edits', async () => {
    const app = await renderWorkflow(NOTIFICATION_WORKFLOW);
    await pressAfterDoubleTapTimeout(app, RUN_NOW);
    fireEvent.changeText(screen.getByLabelText('Text'), 'Paid 5');
    await pressAfterDoubleTapTimeout(app, 'Back');
    expect(listRouteNames()).toEqual(['Tabs', 'SamplePayload']);
    await pressAfterDoubleTapTimeout(app, 'Discard');
    expect(listRouteNames()).toEqual(['Tabs']);
  });
});

describe('the JSON editor', () => {
  test.each([
    ['{"body": ', /isn't valid JSON/],
    ['[1]', /in one object/],
  ])('refuses %s', async (text, message) => {
    await pressAfterDoubleTapTimeout(
      await renderWorkflow(WEBHOOK_WORKFLOW),
      RUN_NOW,
    );
    fireEvent.changeText(screen.getByLabelText('Sample JSON'), text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start run' })).toBeDisabled();
  });

  test('keeps every digit of a large integer', async () => {
    const app = await renderWorkflow(WEBHOOK_WORKFLOW);
    await pressAfterDoubleTapTimeout(app, RUN_NOW);
    fireEvent.changeText(
      screen.getByLabelText('Sample JSON'),
      '{"body": 12345678901234567891}',
    );
    await pressAfterDoubleTapTimeout(app, 'Start run');
    expect((await findLatestRun(app))?.triggerPayload).toEqual({
      body: '12345678901234567891',
    });
  });
});

describe('a test of an unsaved draft with a delay', () => {
  async function openTest() {
    const app = await renderApp();
    act(() =>
      navigationRef.navigate('Editor', {
        workflowId: DELAYED_WORKFLOW.id,
        draft: DELAYED_WORKFLOW,
      }),
    );
    await pressAfterDoubleTapTimeout(app, 'Test run');
    return app;
  }

  test('skips the delay, also when run again', async () => {
    const app = await openTest();
    await pressAfterDoubleTapTimeout(app, 'Start test');
    await pressAfterDoubleTapTimeout(app, 'Run again with this input');
    expect(app.runs.state.getState().runCount).toBe(2);
    expect(await findLatestRun(app)).toMatchObject({
      isTest: true,
      status: 'succeeded',
    });
    expect(listRouteNames()).toEqual(['Tabs', 'Editor', 'Run']);
  });

  test('waits when Skip delays is off', async () => {
    const app = await openTest();
    await pressAfterDoubleTapTimeout(app, 'Skip delays', 'switch');
    await pressAfterDoubleTapTimeout(app, 'Start test');
    expect(screen.getByText(/^Waiting until/)).toBeOnTheScreen();
  });
});
