import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import {
  fillInput,
  getInput,
  renderNodeForm,
} from '../../../../dev/testing/nodeForm';
import { startApp } from '../../../../dev/testing/testApp';

async function renderQueryForm(table = 'expenses') {
  const app = await startApp();
  await app.tables.insertRow('expenses', { shop: 'Cafe', amount: 4 });
  const node = createNode('store.query', 'Find', { table });
  return renderNodeForm(createManualWorkflow(node), { app });
}

describe('the form of Find rows', () => {
  it('saves a picked table, condition and column', async () => {
    const form = await renderQueryForm('');
    await pressControl('expenses', 'radio');
    await pressControl('amount', 'radio');
    await pressControl('Add condition');
    await pressControl(/^Condition 1, comparison/);
    await pressControl('Contains', 'radio');
    fillInput('Condition 1, value', 'caf');
    await pressControl('Save');
    expect(form.savedNodes[0]?.config).toMatchObject({
      table: 'expenses',
      sumField: 'amount',
      filter: [{ field: 'shop', operator: 'contains', value: 'caf' }],
    });
  });

  it('takes a new table name that starts with an existing one', async () => {
    const form = await renderQueryForm();
    await pressControl('New table', 'radio');
    fillInput('Table', 'expenses');
    fillInput('Table', 'expenses 2027');
    await pressControl('Save');
    expect(form.savedNodes[0]?.config.table).toBe('expenses 2027');
  });

  it("does not pass a removed condition's column input to the next one", async () => {
    await renderQueryForm();
    await pressControl('Add condition');
    await pressControl('Add condition');
    await pressControl(/^Condition 1, column/);
    await pressControl('Other', 'radio');
    await pressControl('Remove condition 1');
    expect(
      screen.getByRole('button', { name: 'Condition 1, column: shop' }),
    ).toBeOnTheScreen();
  });

  it('shows the error of an incomplete condition', async () => {
    await renderQueryForm('new');
    await pressControl('Add condition');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a column');
  });
});

describe('the preview of Extract number', () => {
  function renderExtractionForm() {
    const node = createNode('data.extractNumber', 'Amount', {
      source: 'Card 4412 paid $7.25',
    });
    return renderNodeForm(createManualWorkflow(node));
  }

  it('follows the chosen number', async () => {
    await renderExtractionForm();
    expect(screen.getByTestId('amount-preview')).toHaveTextContent(
      /^Result7\.25/,
    );
    await pressControl('First', 'radio');
    expect(screen.getByTestId('amount-preview')).toHaveTextContent(
      /^Result4412/,
    );
  });

  it('tries a typed sample without changing the node', async () => {
    const form = await renderExtractionForm();
    fillInput('Try it with this text', 'Declined');
    expect(screen.getByText('No number found')).toBeOnTheScreen();
    await pressControl('Restore the sample');
    expect(getInput('Try it with this text').props.value).toBe(
      'Card 4412 paid $7.25',
    );
    await pressControl('Save');
    expect(form.savedNodes).toEqual([]);
  });
});
