import { act, screen } from '@testing-library/react-native';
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
import { pressBackButton } from '../../../../dev/testing/renderInShell';
import { t } from '../../../i18n';
import { getConfig, NODE_DEFINITIONS } from '../../../nodes/registry';

const VARIABLE_LABEL = t('logic.set.name');

function renderVariableForm(config = { name: 'total' }, options = {}) {
  const node = createNode('data.set', 'Set', config);
  return renderNodeForm(createManualWorkflow(node), options);
}

function renderAiForm(label: string) {
  const node = createNode('ai.prompt', label, { prompt: 'Hi' });
  return renderNodeForm(createManualWorkflow(node));
}

describe('NodeConfigSheet', () => {
  it('saves the trimmed label and the config, then closes', async () => {
    const form = await renderVariableForm();
    fillInput('Node name', ' Sum ');
    fillInput(VARIABLE_LABEL, 'price');
    await pressControl('Save');
    expect(form.savedNodes).toMatchObject([
      { id: 'Set', label: 'Sum', config: { name: 'price' } },
    ]);
    expect(form.closeCount).toBe(1);
  });

  it('closes without saving when nothing changed', async () => {
    const form = await renderVariableForm();
    await pressControl('Save');
    expect(form).toMatchObject({ savedNodes: [], closeCount: 1 });
  });

  it('shows an error from Save until the field is valid', async () => {
    const form = await renderVariableForm({ name: '' });
    expect(screen.queryByRole('alert')).toBeNull();
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      t('logic.set.nameRequired'),
    );
    expect(form.closeCount).toBe(0);
    fillInput(VARIABLE_LABEL, 'total');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the errors at once with shouldShowErrors', async () => {
    await renderVariableForm({ name: '' }, { shouldShowErrors: true });
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it.each([
    ['Node name', 't', 'Another node has this name'],
    ['Node name', 'Total', 'A variable has this name'],
    [VARIABLE_LABEL, 't', "A node already has this variable's name"],
  ])('refuses the %s "%s"', async (label, text, message) => {
    const form = await renderVariableForm();
    fillInput(label, text);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(form.savedNodes).toEqual([]);
  });

  it('opens More options when a field in it has an error', async () => {
    const node = createNode('ai.prompt', 'AI', { prompt: 'Hi', maxTokens: 0 });
    await renderNodeForm(createManualWorkflow(node));
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 4,?000/);
  });

  it('keeps More options open while a field in it has an error', async () => {
    const node = createNode('ai.prompt', 'AI', { prompt: 'Hi', maxTokens: 0 });
    await renderNodeForm(createManualWorkflow(node), {
      shouldShowErrors: true,
    });
    await pressControl(/^More options/);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('shows its position in a guided setup', async () => {
    const progress = { stepNumber: 1, stepCount: 2 };
    await renderVariableForm(undefined, { progress });
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('closes at once when dismissed without edits', async () => {
    const form = await renderVariableForm();
    await pressControl('Close');
    expect(form.closeCount).toBe(1);
  });

  it('keeps the edits when the user declines to discard them', async () => {
    const form = await renderVariableForm();
    fillInput(VARIABLE_LABEL, 'price');
    await act(async () => pressBackButton());
    await pressControl('Keep editing');
    expect(form.closeCount).toBe(0);
    expect(getInput(VARIABLE_LABEL)).toHaveDisplayValue('price');
  });

  it('closes without saving when the user discards the edits', async () => {
    const form = await renderVariableForm();
    fillInput(VARIABLE_LABEL, 'price');
    await pressControl('Close');
    await pressControl('Discard');
    expect(form).toMatchObject({ savedNodes: [], closeCount: 1 });
  });

  it('changes a default label along with the variant', async () => {
    const [summarize, classify] = NODE_DEFINITIONS.find(
      ({ type }) => type === 'ai.prompt',
    )!.getVariants();
    await renderAiForm(`${summarize.label ?? summarize.title} 2`);
    await pressControl('Classify', 'radio');
    expect(getInput('Node name')).toHaveDisplayValue(
      classify.label ?? classify.title,
    );
  });

  it("keeps the user's label when the variant changes", async () => {
    await renderAiForm('My step');
    await pressControl('Classify', 'radio');
    expect(getInput('Node name')).toHaveDisplayValue('My step');
  });
});

describe.each(
  NODE_DEFINITIONS.flatMap(definition =>
    definition.getVariants().map(variant => ({ ...variant, definition })),
  ),
)('the form of $title', ({ definition, config }) => {
  const node = createNode(definition.type, 'Node', config);
  const fields = definition.getFields(getConfig(node));

  it('shows every field', async () => {
    await renderNodeForm(createManualWorkflow(node));
    if (fields.some(({ isAdvanced }) => isAdvanced)) {
      await pressControl(/^More options/);
    }
    const missingLabels = fields
      // The preview of an empty source has nothing to show.
      .filter(({ kind }) => kind !== 'amountPreview')
      .map(({ label }) => label)
      .filter(label => screen.queryAllByText(label).length === 0);
    expect(missingLabels).toEqual([]);
    expect(getInput('Node name')).toHaveDisplayValue('Node');
  });

  it('gives each field its own label', () => {
    const labels = ['Node name', ...fields.map(({ label }) => label)];
    expect(labels).toEqual([...new Set(labels)]);
  });
});
