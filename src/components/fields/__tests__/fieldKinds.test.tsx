import { fireEvent, screen } from '@testing-library/react-native';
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
import type { WorkflowNode } from '../../../model/workflow';
import { getConfig, getDefinition } from '../../../nodes/registry';

/** Opens the last node's form, and returns the descriptor of its field of `kind`. */
async function renderField(kind: string, ...nodes: WorkflowNode[]) {
  const node = nodes.at(-1)!;
  const form = await renderNodeForm(createManualWorkflow(...nodes));
  const field = getDefinition(node.type)
    .getFields(getConfig(node))
    .find(candidate => candidate.kind === kind)!;

  async function saveConfig() {
    await pressControl('Save');
    return form.savedNodes[0]?.config;
  }

  return { field, label: field.label, saveConfig };
}

describe('a duration field', () => {
  function renderDuration(durationMs: number) {
    const node = createNode('logic.delay', 'Wait', { durationMs });
    return renderField('duration', node);
  }

  it('shows the largest unit that divides the value', async () => {
    const { label } = await renderDuration(90 * 60_000);
    expect(getInput(label)).toHaveDisplayValue('90');
    expect(screen.getByRole('radio', { name: 'minutes' })).toBeChecked();
  });

  it('saves milliseconds from a decimal comma and a unit', async () => {
    const { label, saveConfig } = await renderDuration(5000);
    fillInput(label, '1,5');
    await pressControl('hours', 'radio');
    expect(await saveConfig()).toEqual({ durationMs: 5_400_000 });
  });

  it.each(['', 'soon', '0.5', '90000'])('refuses "%s" seconds', async text => {
    const { label, saveConfig } = await renderDuration(5000);
    fillInput(label, text);
    expect(await saveConfig()).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 s to 24 h/);
  });
});

describe('a number field', () => {
  async function renderNumber() {
    const node = createNode('ai.prompt', 'AI', { prompt: 'Hi' });
    const result = await renderField('number', node);
    await pressControl(/^More options/);
    return result;
  }

  it('saves a number', async () => {
    const { label, saveConfig } = await renderNumber();
    fillInput(label, '256');
    expect(await saveConfig()).toMatchObject({ maxTokens: 256 });
  });

  it.each(['', '1.5', '4001'])('refuses "%s" and keeps it', async text => {
    const { label, saveConfig } = await renderNumber();
    fillInput(label, text);
    expect(await saveConfig()).toBeUndefined();
    expect(getInput(label)).toHaveDisplayValue(text);
  });
});

describe('a text list field', () => {
  function renderCases(cases: string[], ...upstreamNodes: WorkflowNode[]) {
    const node = createNode('logic.switch', 'Route', { value: 'x', cases });
    return renderField('textList', ...upstreamNodes, node);
  }

  it('adds a submitted item and clears the input', async () => {
    const { label, saveConfig } = await renderCases(['A', 'B']);
    fillInput(label, ' C ');
    fireEvent(getInput(label), 'submitEditing');
    expect(getInput(label)).toHaveDisplayValue('');
    expect(await saveConfig()).toMatchObject({ cases: ['A', 'B', 'C'] });
  });

  it('splits classification labels at commas', async () => {
    const { label, saveConfig } = await renderField(
      'textList',
      createNode('ai.prompt', 'Category', {
        mode: 'classify',
        prompt: 'Coffee',
        labels: [],
      }),
    );
    fillInput(label, 'Food, Bills,, food,Travel ');
    fireEvent(getInput(label), 'submitEditing');
    expect(await saveConfig()).toMatchObject({
      labels: ['Food', 'Bills', 'Travel'],
    });
  });

  it('keeps a comma inside a Switch case', async () => {
    const { label, saveConfig } = await renderCases(['A']);
    fillInput(label, '1,000');
    expect(await saveConfig()).toMatchObject({ cases: ['A', '1,000'] });
  });

  it('removes an item', async () => {
    const { saveConfig } = await renderCases(['A', 'B']);
    await pressControl('Remove A');
    expect(await saveConfig()).toMatchObject({ cases: ['B'] });
  });

  it('saves an item that was typed but not added', async () => {
    const { label, saveConfig } = await renderCases(['A']);
    fillInput(label, 'B');
    expect(await saveConfig()).toMatchObject({ cases: ['A', 'B'] });
  });

  it('refuses an item that differs only in case', async () => {
    const { label } = await renderCases(['Food']);
    fillInput(label, 'food');
    await pressControl(`Add to ${label}`);
    expect(screen.getByRole('alert')).toHaveTextContent(/already in the list/);
  });

  it('names the limit in place of the input when it is full', async () => {
    const { label } = await renderCases([...'ABCDEF']);
    expect(screen.queryByLabelText(label)).toBeNull();
    expect(screen.getByText(/limit of 6/)).toBeOnTheScreen();
  });

  it('offers the labels of an upstream classify node', async () => {
    const labels = ['Food', 'Bills'];
    const { saveConfig } = await renderCases(
      [],
      createNode('ai.prompt', 'Category', { mode: 'classify', labels }),
    );
    await pressControl('Add all');
    expect(await saveConfig()).toMatchObject({ cases: labels });
  });
});

describe('a key-value field', () => {
  async function renderWithSecondRow(name: string, value: string) {
    const result = await renderField(
      'keyValue',
      createNode('store.insert', 'Row', { table: 'log', values: { a: '1' } }),
    );
    await pressControl(result.field.addLabel);
    fillInput(`${result.label}, name 2`, name);
    fillInput(`${result.label}, value 2`, value);
    return result;
  }

  it('saves its rows as a map with trimmed names', async () => {
    const { saveConfig } = await renderWithSecondRow(' b.c ', '2');
    expect((await saveConfig())?.values).toEqual({ a: '1', 'b.c': '2' });
  });

  it('ignores a blank row', async () => {
    const { label, saveConfig } = await renderWithSecondRow('', '');
    fillInput(`${label}, value 1`, '3');
    expect((await saveConfig())?.values).toEqual({ a: '3' });
  });

  it.each([
    ['a', '“a” is already used above'],
    ['', 'Give this value a name'],
  ])('refuses the name "%s" and loses neither row', async (name, message) => {
    const { label, saveConfig } = await renderWithSecondRow(name, '2');
    expect(await saveConfig()).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    fillInput(`${label}, name 2`, 'b');
    expect((await saveConfig())?.values).toEqual({ a: '1', b: '2' });
  });

  it('asks before discarding a value that has no name', async () => {
    const { label } = await renderWithSecondRow('', '2');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(getInput(`${label}, value 2`)).toHaveDisplayValue('2');
  });

  it('removes a row', async () => {
    const { label, saveConfig } = await renderWithSecondRow('b', '2');
    await pressControl(`Remove ${label}, row 1`);
    expect((await saveConfig())?.values).toEqual({ b: '2' });
  });
});
