import { act, screen } from '@testing-library/react-native';
import {
  createAiNode,
  startAppWithKeys,
  TEST_KEYS,
} from '../../../../dev/testing/aiTesting';
import { pressControl } from '../../../../dev/testing/controls';
import { createManualWorkflow } from '../../../../dev/testing/factories';
import { fillInput, renderNodeForm } from '../../../../dev/testing/nodeForm';
import type { TestApp } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';

function renderForm(config: JsonObject, app?: TestApp) {
  return renderNodeForm(createManualWorkflow(createAiNode(config)), { app });
}

it('offers to add a key until the provider has one', async () => {
  const { app } = await renderForm({ provider: 'openai' });
  expect(
    screen.getByRole('button', { name: 'Add OpenAI key' }),
  ).toBeOnTheScreen();

  await act(() => app.ai.saveKey('openai', TEST_KEYS.openai));
  expect(screen.queryByRole('button', { name: 'Add OpenAI key' })).toBeNull();
});

it("drops the step's model when the provider changes", async () => {
  const { savedNodes } = await renderForm({ model: 'gemini-helium' });
  await pressControl('OpenAI', 'radio');
  await pressControl('Save');

  expect(savedNodes[0]?.config).toMatchObject({
    provider: 'openai',
    model: '',
  });
});

it('picks a model for one step', async () => {
  const { savedNodes } = await renderForm({}, await startAppWithKeys());
  await pressControl(/More options/);
  await pressControl('Model: Same as in Settings');
  await pressControl(/gemini-helium/, 'radio');
  await pressControl('Save');

  expect(savedNodes[0]?.config.model).toBe('gemini-helium');
});

it('adds a suggested field with its type', async () => {
  const { savedNodes } = await renderForm({ mode: 'extract' });
  await pressControl('Add amount');
  await pressControl('Save');

  expect(savedNodes[0]?.config.fields).toMatchObject([
    { name: 'amount', type: 'number' },
  ]);
});

it('adds a field with a typed name and a picked type', async () => {
  const { savedNodes } = await renderForm({ mode: 'extract' });
  await pressControl('Add field');
  fillInput('Name of field 1', 'due');
  await pressControl('Type of field 1: Text');
  await pressControl(/^Date/, 'radio');
  await pressControl('Save');

  expect(savedNodes[0]?.config.fields).toMatchObject([
    { name: 'due', type: 'date' },
  ]);
});

it('removes a field', async () => {
  const { savedNodes } = await renderForm({
    mode: 'extract',
    fields: [{ name: 'old' }, { name: 'kept' }],
  });
  await pressControl('Remove field 1');
  await pressControl('Save');

  expect(savedNodes[0]?.config.fields).toMatchObject([{ name: 'kept' }]);
});

it('refuses to save a repeated field name, and says so once', async () => {
  const { savedNodes } = await renderForm({
    mode: 'extract',
    fields: [{ name: 'a' }, { name: 'a' }],
  });
  await pressControl('Save');

  expect(screen.getByText('Two fields are named “a”')).toBeOnTheScreen();
  expect(savedNodes).toEqual([]);
});
