import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createGeminiError } from '../../../../dev/fakes/ai/fakeGemini';
import {
  runAiNode,
  startAppWithKeys,
  TEST_KEYS,
} from '../../../../dev/testing/aiTesting';
import { pressControl } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import type { TestApp } from '../../../../dev/testing/testApp';

async function openSettings(app?: TestApp) {
  const services = await renderApp(app);
  await pressControl('Settings', 'tab');
  return services;
}

async function openGeminiSettings(app?: TestApp) {
  const services = await openSettings(app);
  await pressControl(/^Gemini/);
  return services;
}

function enterKey(key: string) {
  fireEvent.changeText(screen.getByLabelText('API key'), key);
}

function getGeminiState(app: TestApp) {
  return app.ai.state.getState().gemini;
}

beforeEach(resetDialogs);

describe('the key', () => {
  it("is created on the provider's own page", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openGeminiSettings();
    await pressControl('Open Google AI Studio');

    expect(openUrl).toHaveBeenCalledWith('https://aistudio.google.com/apikey');
  });

  it('is pasted trimmed and masked', async () => {
    const { platform } = await openGeminiSettings();
    platform.clipboard.setText(` ${TEST_KEYS.gemini}\n`);
    await pressControl('Paste');

    const input = screen.getByLabelText('API key');
    expect(input).toHaveDisplayValue(TEST_KEYS.gemini);
    expect(input).toHaveProp('secureTextEntry', true);
  });

  it('is shown as testing, and then as verified', async () => {
    const { platform } = await openGeminiSettings();
    platform.aiProviders.enqueueResponses(
      createGeminiError(503, 'UNAVAILABLE', ''),
    );
    enterKey(TEST_KEYS.gemini);
    await pressControl('Test key');
    expect(screen.getByText('Testing')).toBeOnTheScreen();
    await act(() => platform.clock.advance(2000));
    expect(screen.getByText('Verified')).toBeOnTheScreen();
    expect(screen.getByText('Key ending in 4f2a')).toBeOnTheScreen();
  });

  it("stays in the field, with the provider's message, when it is refused", async () => {
    const { platform } = await openGeminiSettings();
    platform.aiProviders.setMode('401');
    enterKey(TEST_KEYS.gemini);
    await pressControl('Test key');

    expect(screen.getByText('Refused')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/API key not valid/);
    expect(screen.getByLabelText('API key')).toHaveDisplayValue(
      TEST_KEYS.gemini,
    );
  });

  it('is refused with an explanation when it holds a line break', async () => {
    await openGeminiSettings();
    enterKey('first\nsecond');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/space or line break/);
  });

  it('can be saved untested while offline', async () => {
    const { platform } = await openGeminiSettings();
    platform.phone.setState({ isConnected: false });
    enterKey(TEST_KEYS.gemini);
    await pressControl('Save');

    expect(screen.getByText('Not tested')).toBeOnTheScreen();
  });

  it('is not discarded by Back without a question', async () => {
    await openGeminiSettings();
    enterKey(TEST_KEYS.gemini);
    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('API key')).toHaveDisplayValue(
      TEST_KEYS.gemini,
    );
  });

  it('is removed after a confirmation', async () => {
    const app = await openGeminiSettings(await startAppWithKeys());
    await pressControl('Remove key');
    await pressControl('Remove');

    expect(getGeminiState(app).keyStatus).toBe('missing');
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('');
  });

  it('is asked for again when it cannot be decrypted', async () => {
    const app = await startAppWithKeys();
    app.platform.secretStore.makeUndecryptable();
    await app.ai.load();
    await openGeminiSettings(app);

    expect(
      screen.getByText(/can no longer read your saved key/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('API key')).toBeOnTheScreen();
  });
});

describe('the model picker', () => {
  async function searchModels(query: string) {
    await pressControl(/^Model: /);
    fireEvent.changeText(
      screen.getByLabelText('Search, or type a model name'),
      query,
    );
  }

  it("finds a model of the provider's list by several words", async () => {
    const app = await openGeminiSettings(await startAppWithKeys());
    await searchModels('Lite Latest');
    await pressControl(/latest/, 'radio');

    expect(getGeminiState(app).model).toBe('gemini-flash-lite-latest');
  });

  it('accepts a typed id when the list cannot be loaded', async () => {
    const app = await openGeminiSettings(await startAppWithKeys());
    app.platform.phone.setState({ isConnected: false });
    await searchModels('gemini-9');
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    await pressControl(/^Use “gemini-9”/, 'radio');

    expect(getGeminiState(app).model).toBe('gemini-9');
  });
});

it("shows the provider's calls of today", async () => {
  const app = await startAppWithKeys();
  await runAiNode(app);
  await runAiNode(app);
  await runAiNode(app, { provider: 'openai' });
  await openGeminiSettings(app);

  expect(
    within(screen.getByTestId('ai-usage-day')).getByText('2'),
  ).toBeOnTheScreen();
});

it('changes the daily call limit to a whole number only', async () => {
  await openSettings();
  await pressControl(/^Daily call limit/);
  fireEvent.changeText(screen.getByLabelText('Calls per day'), '-1');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Calls per day'), '2000');
  await pressControl('Save');
  expect(screen.getByText('0 of 2,000 used today')).toBeOnTheScreen();
});
