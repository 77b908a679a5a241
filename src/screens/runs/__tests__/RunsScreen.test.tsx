import { act, screen } from '@testing-library/react-native';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  pressAfterDoubleTapTimeout,
  resetDialogs,
} from '../../../../dev/testing/runScreens';
import { runWorkflow, startApp } from '../../../../dev/testing/testApp';
import { navigationRef } from '../../../app/navigationRef';
import { REFRESH_DELAY_PER_PAGE_MS } from '../../../components/runs/list/runList';

const GREETER = {
  ...createManualWorkflow(
    createNode('data.set', 'Set', { name: 'a', expression: '{{T.absent}}' }),
  ),
  name: 'Greeter',
};
const SPENDING = {
  ...createManualWorkflow(
    createNode('data.extractNumber', 'Amount', { source: 'None' }),
  ),
  name: 'Spending',
};

async function renderRuns(workflowId?: string) {
  const app = await startApp();
  for (const workflow of [GREETER, SPENDING]) {
    await app.workflows.saveWorkflow(workflow);
    await runWorkflow(app, workflow);
  }
  await renderApp(app);
  act(() =>
    navigationRef.navigate('Tabs', { screen: 'Runs', params: { workflowId } }),
  );
  await act(() => app.platform.clock.advance(0));
  return app;
}

function expectRows(...patterns: RegExp[]) {
  const rows = screen.queryAllByTestId('run-row');
  expect(rows).toHaveLength(patterns.length);
  patterns.forEach((pattern, index) =>
    expect(rows[index]).toHaveTextContent(pattern),
  );
}

beforeEach(resetDialogs);

test('replaces "No runs yet" with a new run, marked as a test', async () => {
  const app = await renderApp();
  await pressAfterDoubleTapTimeout(app, 'Runs', 'tab');
  expect(screen.getByText('No runs yet')).toBeOnTheScreen();

  await act(async () => {
    await app.runs.startRun({
      workflow: createManualWorkflow(),
      origin: 'test',
      triggerPayload: {},
    });
    await app.platform.clock.advance(REFRESH_DELAY_PER_PAGE_MS);
  });
  expectRows(/Test run · 1 step/);
});

test('lists runs newest first, with their errors and warnings', async () => {
  await renderRuns();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expectRows(/Amount: .*Failed/, /Warning · Set: .*Succeeded/);
});

test('combines the status filter with the workflow filter', async () => {
  const app = await renderRuns();
  await pressAfterDoubleTapTimeout(app, /^Filter by status/);
  await pressAfterDoubleTapTimeout(app, 'Failed', 'radio');
  expectRows(/Spending/);

  await pressAfterDoubleTapTimeout(app, /^Filter by workflow/);
  await pressAfterDoubleTapTimeout(app, 'Greeter', 'radio');
  expect(screen.getByText('No matching runs')).toBeOnTheScreen();
});

test('clears both filters when nothing matches', async () => {
  const app = await renderRuns(GREETER.id);
  await pressAfterDoubleTapTimeout(app, /^Filter by status/);
  await pressAfterDoubleTapTimeout(app, 'Failed', 'radio');
  await pressAfterDoubleTapTimeout(app, 'Clear filters');
  expectRows(/Spending/, /Greeter/);
});

test("filters by the route's workflow", async () => {
  await renderRuns(GREETER.id);
  expectRows(/Greeter/);
});

test('filters by a deleted workflow whose runs are kept', async () => {
  const app = await renderRuns();
  await act(() => app.workflows.deleteWorkflow(GREETER.id));
  await pressAfterDoubleTapTimeout(app, /^Filter by workflow/);
  await pressAfterDoubleTapTimeout(app, /Deleted or never saved/, 'radio');
  expectRows(/Greeter/);
});

test('keeps the filter when its workflow is deleted', async () => {
  const app = await renderRuns(GREETER.id);
  await act(() => app.workflows.deleteWorkflow(GREETER.id));
  expect(
    screen.getByRole('button', { name: 'Filter by workflow: Greeter' }),
  ).toBeOnTheScreen();
});

test('clears the filter of a workflow that is neither saved nor in the history', async () => {
  await renderRuns('unknown-id');
  expectRows(/Spending/, /Greeter/);
});
