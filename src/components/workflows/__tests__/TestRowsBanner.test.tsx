import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { renderInApp } from '../../../../dev/testing/renderApp';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import { startApp } from '../../../../dev/testing/testApp';
import type { RunOrigin } from '../../../model/run';
import { TestRowsBanner } from '../TestRowsBanner';

const WORKFLOW = createManualWorkflow(
  createNode('store.insert', 'Save', {
    table: 'expenses',
    values: { amount: 5 },
  }),
);

async function runInsert(origin: RunOrigin) {
  const app = await startApp();
  await app.tables.insertRow('expenses', { amount: 1 });
  const run = await app.runs.waitForRun(
    await app.runs.startRun({ workflow: WORKFLOW, triggerPayload: {}, origin }),
  );
  return { app, run };
}

async function renderBanner(origin: RunOrigin) {
  const { app, run } = await runInsert(origin);
  return renderInApp(<TestRowsBanner run={run} />, app);
}

beforeEach(resetDialogs);

describe('TestRowsBanner', () => {
  it('deletes only the row that the test run added', async () => {
    const app = await renderBanner('test');
    await act(async () => {
      fireEvent.press(screen.getByText('Delete test row'));
    });
    expect(app.tables.findTable('expenses')).toMatchObject({
      rowCount: 1,
      columns: [{ name: 'amount', sum: '1' }],
    });
    expect(screen.queryByText('Delete test row')).toBeNull();
  });

  it('offers nothing for a row that is already deleted', async () => {
    const { app, run } = await runInsert('test');
    await app.tables.deleteRow(
      app.tables.findTable('expenses')!.id,
      String(run.steps[1]!.output.id),
    );
    await renderInApp(<TestRowsBanner run={run} />, app);
    expect(screen.queryByText('Delete test row')).toBeNull();
  });

  it('offers nothing for a real run', async () => {
    await renderBanner('manual');
    expect(screen.queryByText('Delete test row')).toBeNull();
  });
});
