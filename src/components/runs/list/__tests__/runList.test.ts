import { createManualWorkflow } from '../../../../../dev/testing/factories';
import {
  runWorkflow,
  startApp,
  type TestApp,
} from '../../../../../dev/testing/testApp';
import { createRunList, REFRESH_DELAY_PER_PAGE_MS } from '../runList';

const WORKFLOW = createManualWorkflow();

async function addRuns(app: TestApp, runCount: number) {
  for (let index = 0; index < runCount; index++) {
    await runWorkflow(app, WORKFLOW);
  }
}

async function startList(runCount: number) {
  const app = await startApp();
  await addRuns(app, runCount);
  const list = createRunList(app, {});
  const stopList = list.start();
  await app.platform.clock.advance(0);
  const getRowCount = () => list.state.getState().summaries.length;
  return { app, list, stopList, getRowCount };
}

test('loads one page at a time', async () => {
  const { list, getRowCount } = await startList(120);
  expect(getRowCount()).toBe(50);
  await Promise.all([list.loadNextPage(), list.loadNextPage()]);
  expect(getRowCount()).toBe(100);
  await list.loadNextPage();
  expect(getRowCount()).toBe(120);
});

test('keeps the loaded pages when a new run arrives', async () => {
  const { app, list, getRowCount } = await startList(120);
  await list.loadNextPage();
  const { id } = await runWorkflow(app, WORKFLOW);
  await app.platform.clock.advance(2 * REFRESH_DELAY_PER_PAGE_MS);
  expect(getRowCount()).toBe(100);
  expect(list.state.getState().summaries[0]?.id).toBe(id);
});

test('updates once for a burst of 1,000 runs, without the pruned ones', async () => {
  const { app, list } = await startList(0);
  const listener = jest.fn();
  list.state.subscribe(listener);
  await addRuns(app, 1000);
  await app.platform.clock.advance(REFRESH_DELAY_PER_PAGE_MS);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(list.state.getState().runCount).toBe(500);
});

test('does nothing while stopped, and catches up when started again', async () => {
  const { app, list, stopList, getRowCount } = await startList(1);
  await addRuns(app, 1);
  stopList();
  await addRuns(app, 1);
  await app.platform.clock.advance(REFRESH_DELAY_PER_PAGE_MS);
  expect(getRowCount()).toBe(1);

  list.start();
  await app.platform.clock.advance(0);
  expect(getRowCount()).toBe(3);
});

test('reports a failed read, and recovers on refresh', async () => {
  const { app, list } = await startList(1);
  const error = new Error('Read failed');
  jest.spyOn(app.runs, 'listRuns').mockRejectedValueOnce(error);
  await list.refresh();
  expect(list.state.getState()).toMatchObject({ status: 'failed', error });
  await list.refresh();
  expect(list.state.getState().status).toBe('loaded');
});
