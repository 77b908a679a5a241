import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createAiNode,
  startAppWithKeys,
  TEST_KEYS,
} from '../../../../dev/testing/aiTesting';
import { createManualWorkflow } from '../../../../dev/testing/factories';
import { renderInApp } from '../../../../dev/testing/renderApp';
import type { TestApp } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';
import { NodeConfigSheet } from '../../fields/NodeConfigSheet';

async function renderForm(config: JsonObject, app?: TestApp) {
  const onSave = jest.fn();
  const services = await renderInApp(
    <NodeConfigSheet
      workflow={createManualWorkflow(createAiNode(config))}
      nodeId="AI"
      onSave={onSave}
      onClose={jest.fn()}
    />,
    app,
  );
  return { services, getSavedConfig: () => onSave.mock.calls[0]?.[0].config };
}

function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

it('offers to add a key until the provider has one', async () => {
  const { services } = await renderForm({ provider: 'openai' });
  expect(
    screen.getByRole('button', { name: 'Add OpenAI key' }),
  ).toBeOnTheScreen();

  await act(() => services.ai.saveKey('openai', TEST_KEYS.openai));
  expect(screen.queryByRole('button', { name: 'Add OpenAI key' })).toBeNull();
});

it("drops the step's model when the provider changes", async () => {
  const { getSavedConfig } = await renderForm({ model: 'gemini-helium' });
  await pressControl('radio', 'OpenAI');
  await pressControl('button', 'Save');

  expect(getSavedConfig()).toMatchObject({ provider: 'openai', model: '' });
});

it('picks a model for one step', async () => {
  const { getSavedConfig } = await renderForm({}, await startAppWithKeys());
  await pressControl('button', /More options/);
  await pressControl('button', 'Model: Same as in Settings');
  await pressControl('radio', /gemini-helium/);
  await pressControl('button', 'Save');

  expect(getSavedConfig().model).toBe('gemini-helium');
});

it('adds, edits and removes the fields to extract', async () => {
  const { getSavedConfig } = await renderForm({
    mode: 'extract',
    fields: [{ name: 'old' }],
  });
  await pressControl('button', 'Add amount');
  await pressControl('button', 'Add field');
  fireEvent.changeText(screen.getByLabelText('Name of field 3'), 'due');
  await pressControl('button', 'Type of field 3: Text');
  await pressControl('radio', /^Date/);
  await pressControl('button', 'Remove field 1');
  await pressControl('button', 'Save');

  expect(getSavedConfig().fields).toMatchObject([
    { name: 'amount', type: 'number' },
    { name: 'due', type: 'date' },
  ]);
});

it('refuses to save a repeated field name, and says so once', async () => {
  const { getSavedConfig } = await renderForm({
    mode: 'extract',
    fields: [{ name: 'a' }, { name: 'a' }],
  });
  await pressControl('button', 'Save');

  expect(screen.getByText('Two fields are named “a”')).toBeOnTheScreen();
  expect(getSavedConfig()).toBeUndefined();
});
