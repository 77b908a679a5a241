import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  findLatestRun,
  listRouteNames,
  openRun,
  pressAfterDoubleTapTimeout,
  resetDialogs,
} from '../../../../dev/testing/runScreens';
import {
  restartApp,
  runWorkflow,
  startApp,
  startRun,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { AppError } from '../../../model/appError';
import type { JsonObject } from '../../../model/json';
import type { Workflow } from '../../../model/workflow';

const DELAY = createNode('logic.delay', 'Wait', { durationMs: 60_000 });
const AMOUNT = createNode('data.extractNumber', 'Amount', {
  source: '{{T.text}}',
});
const SUMMARY = createNode('ai.prompt', 'Summary', {
  provider: 'gemini',
  mode: 'summarize',
  prompt: 'A long day.',
});

async function renderRun(
  workflow: Workflow,
  payload: JsonObject = {},
  testApp?: TestApp,
) {
  const app = testApp ?? (await startApp());
  await app.workflows.saveWorkflow(workflow);
  const runId = await startRun(app, workflow, payload);
  await app.platform.clock.advance(0);
  await renderApp(app);
  await openRun(app, runId);
  return app;
}

function expectRunStatus(status: string) {
  expect(screen.getByTestId('run-status')).toHaveTextContent(status);
}

beforeEach(resetDialogs);

test('follows a waiting run to its end', async () => {
  const app = await renderRun(createManualWorkflow(DELAY, AMOUNT), {
    text: 'Paid 42.50',
  });
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText(/^Waiting until \d\d:\d\d$/)).toBeOnTheScreen();

  await act(() => app.platform.clock.advance(60_000));
  expectRunStatus('Succeeded');
  expect(screen.getByText('42.5')).toBeOnTheScreen();
});

test('keeps an update that arrives before the first read resolves', async () => {
  const app = await renderApp();
  const runId = await act(() => startRun(app, createManualWorkflow(DELAY)));
  const staleRun = await app.runs.getRun(runId);
  jest.spyOn(app.runs, 'getRun').mockImplementationOnce(async () => {
    await app.runs.cancelRun(runId);
    return staleRun;
  });
  await openRun(app, runId);
  expectRunStatus('Cancelled');
});

test('shows a cancelled step as cancelled, with nothing to fix', async () => {
  const app = await renderRun(createManualWorkflow(DELAY));
  await pressAfterDoubleTapTimeout(app, 'Cancel');
  expectRunStatus('Cancelled');
  expect(screen.getByRole('button', { name: 'Wait' })).toHaveTextContent(
    /Cancelled/,
  );
  expect(screen.queryByText('Fix in editor')).toBeNull();
});

test('ignores a tap on Cancel just after the run opens', async () => {
  const app = await renderRun(createManualWorkflow(DELAY));
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await act(() => app.platform.clock.advance(0));
  expectRunStatus('Running');
});

test('copies the side of a step that is shown', async () => {
  const app = await renderRun(createManualWorkflow(AMOUNT), { text: 'Paid 7' });
  await pressAfterDoubleTapTimeout(app, /^Amount/);
  await pressAfterDoubleTapTimeout(app, 'Input', 'radio');
  await pressAfterDoubleTapTimeout(app, 'Copy input');
  expect(JSON.parse(app.platform.phone.getState().clipboardText)).toMatchObject(
    { source: 'Paid 7' },
  );
});

test('marks a truncated value', async () => {
  const app = await renderRun(createManualWorkflow(), {
    text: 'x'.repeat(100_000),
  });
  await pressAfterDoubleTapTimeout(app, 'T');
  expect(screen.getByText(/only the first 32 KB/)).toBeOnTheScreen();
});

test('replays the whole payload, although its log is truncated', async () => {
  const triggerPayload = { text: 'x'.repeat(100_000) };
  const app = await renderRun(createManualWorkflow(), triggerPayload);
  await pressAfterDoubleTapTimeout(app, 'Run again with this input');
  expect(await findLatestRun(app)).toMatchObject({
    origin: 'replay',
    triggerPayload,
  });
  expect(listRouteNames()).toEqual(['Tabs', 'Run']);
});

test('refuses a replay after the trigger type changed, before any cost warning', async () => {
  const workflow = createManualWorkflow();
  const app = await renderRun(workflow);
  const { nodes, edges } = createWorkflow([
    createNode('trigger.schedule', 'T'),
    SUMMARY,
  ]);
  await act(() => app.workflows.saveWorkflow({ ...workflow, nodes, edges }));
  await pressAfterDoubleTapTimeout(app, 'Run again with this input');
  expect(screen.getByText('The trigger has changed')).toBeOnTheScreen();
  expect(app.runs.state.getState().runCount).toBe(1);
});

test("shows a step's warning", async () => {
  await renderRun(
    createManualWorkflow(
      createNode('data.set', 'Set', { name: 'a', expression: '{{T.absent}}' }),
    ),
  );
  expect(screen.getByText(/has no value/)).toBeOnTheScreen();
});

test('shows the model and tokens of an AI step', async () => {
  const app = await startApp();
  await app.ai.saveKey('gemini', 'test-key');
  await renderRun(createManualWorkflow(SUMMARY), {}, app);
  expect(screen.getByText(/^gemini-.* · \d+ in, \d+ out$/)).toBeOnTheScreen();
  expect(screen.getByText(/ · \d+ tokens$/)).toBeOnTheScreen();
});

test("leads from a missing key to the provider's settings", async () => {
  const app = await renderRun(createManualWorkflow(SUMMARY));
  expect(screen.getByText('Add an API key in Settings')).toBeOnTheScreen();
  await pressAfterDoubleTapTimeout(app, 'Open Gemini settings');
  expect(listRouteNames()).toEqual(['Tabs', 'Run', 'ProviderSettings']);
});

describe('Fix in editor', () => {
  const workflow = createManualWorkflow(AMOUNT);

  test('opens the editor', async () => {
    const app = await renderRun(workflow);
    await pressAfterDoubleTapTimeout(app, 'Fix in editor');
    expect(listRouteNames()).toEqual(['Tabs', 'Run', 'Editor']);
  });

  test('explains that the workflow was deleted', async () => {
    const app = await renderRun(workflow);
    await act(() => app.workflows.deleteWorkflow(workflow.id));
    await pressAfterDoubleTapTimeout(app, 'Fix in editor');
    expect(screen.getByText('This workflow is gone')).toBeOnTheScreen();
  });

  test('explains that the node was deleted', async () => {
    const app = await renderRun(workflow);
    await act(() =>
      app.workflows.saveWorkflow({
        ...createManualWorkflow(),
        id: workflow.id,
      }),
    );
    await pressAfterDoubleTapTimeout(app, 'Fix in editor');
    expect(screen.getByText('This step is gone')).toBeOnTheScreen();
  });
});

test('shows an error that belongs to no step', async () => {
  const app = await startApp();
  await app.runs.recordFailedRun(
    { workflow: createManualWorkflow(), origin: 'trigger', triggerPayload: {} },
    new AppError('engine.queueFull', { limit: 1000 }),
  );
  await renderApp(app);
  await openRun(app, (await findLatestRun(app))!.id);
  expect(screen.getByText('No step ran')).toBeOnTheScreen();
  expect(screen.getByText(/^Not started/)).toBeOnTheScreen();
});

test('explains a run that the death of the process interrupted', async () => {
  const app = await startApp(
    createFakePlatform({ httpAdapter: () => new Promise(() => {}) }),
  );
  const request = createNode('http.request', 'Fetch', {
    url: 'https://example.com',
  });
  const runId = await startRun(app, createManualWorkflow(request));
  await app.platform.clock.advance(0);
  await openRun(await renderApp(await restartApp(app)), runId);
  expect(screen.getByText(/^Android closed Cuewire/)).toBeOnTheScreen();
  expect(screen.queryByText('Fix in editor')).toBeNull();
});

test('lists a step of an unknown type', async () => {
  const app = await startApp();
  const run = await runWorkflow(app, createManualWorkflow());
  const steps = run.steps.map(step => ({
    ...step,
    type: 'removed.type',
    label: 'Old step',
  }));
  jest.spyOn(app.runs, 'getRun').mockResolvedValue({ ...run, steps });
  await renderApp(app);
  await openRun(app, run.id);
  expect(screen.getByText('Old step')).toBeOnTheScreen();
});

test('retries a failed read', async () => {
  const app = await startApp();
  const run = await runWorkflow(app, createManualWorkflow());
  await renderApp(app);
  jest
    .spyOn(app.runs, 'getRun')
    .mockRejectedValueOnce(new Error('Read failed'));
  await openRun(app, run.id);
  await pressAfterDoubleTapTimeout(app, 'Try again');
  expect(screen.getByTestId('run-status')).toHaveTextContent('Succeeded');
});

test('explains a pruned run', async () => {
  await openRun(await renderApp(), 'pruned');
  expect(screen.getByText('This run is no longer kept')).toBeOnTheScreen();
});
