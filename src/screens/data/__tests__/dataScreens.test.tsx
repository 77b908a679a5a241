import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { fillInput, getInput } from '../../../../dev/testing/nodeForm';
import { renderApp } from '../../../../dev/testing/renderApp';
import { runWorkflow, startApp } from '../../../../dev/testing/testApp';

const WORKFLOW = createManualWorkflow(
  createNode('store.insert', 'Save', {
    table: 'expenses',
    values: { amount: '{{T.amount}}' },
  }),
);

async function openExpenses() {
  const app = await startApp();
  await app.workflows.saveWorkflow(WORKFLOW);
  await app.tables.insertRow('expenses', { id: 7, amount: 42.5, items: 3 });
  await app.tables.createTable('notes');
  await renderApp(app);
  await pressControl('Data', 'tab');
  await pressControl(/^expenses/);
  return app;
}

it('updates the sum and the chart when a run inserts', async () => {
  const app = await openExpenses();
  await act(() => runWorkflow(app, WORKFLOW, { amount: -50 }));
  expect(screen.getByTestId('table-sum')).toHaveTextContent('−7.50');
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    text: 'Today: −7.50',
  });
});

it('shows the sum of the tapped day', async () => {
  await openExpenses();
  const chart = screen.getByRole('slider');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 250 } });
  expect(screen.getByText('Yesterday: 0')).toBeOnTheScreen();
});

it("moves to the previous day on a screen reader's decrement action", async () => {
  await openExpenses();
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByText('Yesterday: 0')).toBeOnTheScreen();
});

it('sums the chosen column', async () => {
  await openExpenses();
  await pressControl(/^Sum of amount/);
  await pressControl(/^items/, 'radio');
  expect(screen.getByTestId('table-sum')).toHaveTextContent('3');
});

it('refuses to rename a table to the name of another', async () => {
  await openExpenses();
  await pressControl('More actions');
  await pressControl('Rename table');
  fillInput('Table name', 'NOTES');
  await pressControl('Rename');
  expect(screen.getByText('Another table has this name')).toBeOnTheScreen();
  await pressControl('Cancel');
});

it('names the workflows that use a table before deleting it, then returns to the list', async () => {
  await openExpenses();
  await pressControl('More actions');
  await pressControl('Delete table');
  expect(
    screen.getByText(/The workflow “Test workflow” uses this table/),
  ).toBeOnTheScreen();
  await pressControl('Delete');
  expect(screen.getByText('1 table')).toBeOnTheScreen();
});

it('keeps the typed row and says why when it cannot be saved', async () => {
  const app = await openExpenses();
  await pressControl('Add row');
  fillInput('amount', '9');
  app.platform.keyValueStore.setDiskFull(true);
  await pressControl('Save');
  expect(screen.getByText(/^Couldn't save to this phone/)).toBeOnTheScreen();
  expect(getInput('amount').props.value).toBe('9');
});

it('shares the table as JSON', async () => {
  const app = await openExpenses();
  await pressControl('Export');
  await pressControl('JSON', 'radio');
  await pressControl('Share');
  const [sharedDocument] = app.platform.phone.getState().sharedDocuments;
  expect(JSON.parse(sharedDocument!.content)).toMatchObject([{ amount: 42.5 }]);
});
