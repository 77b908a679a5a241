import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { renderInApp } from '../../../../dev/testing/renderApp';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import { startApp, type TestApp } from '../../../../dev/testing/testApp';
import { SecretsScreen } from '../SecretsScreen';

const SECRET = { name: 'weather', host: 'api.example.com' };
let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

async function submitForm(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressControl('Save secret');
}

function saveUsingWorkflow() {
  const node = createNode('http.request', 'Request', {
    url: 'https://api.example.com/?key={{secrets.weather}}',
  });
  return app.workflows.saveWorkflow(createManualWorkflow(node));
}

beforeEach(resetDialogs);

it('adds a secret for the host of a pasted URL', async () => {
  await renderInApp(<SecretsScreen />, app);
  await pressControl('New secret');
  await submitForm({
    Name: 'weather',
    Value: ' abc\n',
    'Send only to': 'https://api.example.com/v1',
  });
  await screen.findByText(/Not used by a workflow/);
  expect(await app.secrets.readValue(SECRET)).toBe('abc');
});

it('shows each problem beside its field, and overwrites no secret', async () => {
  await app.secrets.saveSecret({ ...SECRET, value: 'abc' });
  await renderInApp(<SecretsScreen />, app);
  await pressControl('New secret');
  await submitForm({ Name: 'Weather', 'Send only to': 'not a host' });
  expect(
    await screen.findByText('Another secret has this name'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter the value')).toBeOnTheScreen();
  expect(
    screen.getByText('Enter a host, like api.example.com'),
  ).toBeOnTheScreen();
  expect(await app.secrets.readValue(SECRET)).toBe('abc');
});

it('keeps the typed value when the save fails', async () => {
  await renderInApp(<SecretsScreen />, app);
  app.platform.keyValueStore.setDiskFull(true);
  await pressControl('New secret');
  await submitForm({
    Name: 'weather',
    Value: 'abc',
    'Send only to': SECRET.host,
  });
  await screen.findByText(/Couldn't save to this phone/);
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('abc');
});

it('asks for a secret that a workflow names, with its host filled in', async () => {
  await saveUsingWorkflow();
  await renderInApp(<SecretsScreen />, app);
  await pressControl(/Needs a value/);
  await submitForm({ Value: 'abc' });
  await waitFor(() => expect(screen.queryByText(/Needs a value/)).toBeNull());
  expect(await app.secrets.readValue(SECRET)).toBe('abc');
});

it('marks a secret that cannot be decrypted, until it is replaced', async () => {
  await app.secrets.saveSecret({ ...SECRET, value: 'abc' });
  app.platform.secretStore.makeUndecryptable();
  await renderInApp(<SecretsScreen />, app);
  await pressControl(/Needs a value/);
  await pressControl('Replace value');
  await submitForm({ Value: 'def' });
  await waitFor(() => expect(screen.queryByText(/Needs a value/)).toBeNull());
  expect(await app.secrets.readValue(SECRET)).toBe('def');
});

it('names the affected workflow before deleting a secret', async () => {
  await app.secrets.saveSecret({ ...SECRET, value: 'abc' });
  await saveUsingWorkflow();
  await renderInApp(<SecretsScreen />, app);
  await pressControl(/weather/);
  await pressControl('Delete');
  await screen.findByText(/^Used by Test workflow\. /);
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
  await screen.findByText(/Needs a value/);
  expect(app.secrets.state.getState()).toEqual([]);
});
