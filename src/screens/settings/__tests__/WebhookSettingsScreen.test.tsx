import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { createNode, createWorkflow } from '../../../../dev/testing/factories';
import { renderApp, renderInApp } from '../../../../dev/testing/renderApp';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import {
  listRouteNames,
  pressAfterDoubleTapTimeout,
} from '../../../../dev/testing/runScreens';
import { startApp } from '../../../../dev/testing/testApp';
import { navigationRef } from '../../../app/navigationRef';
import { WebhookSettingsScreen } from '../WebhookSettingsScreen';

function pressSwitch() {
  fireEvent.press(screen.getByRole('switch', { name: 'Listen for webhooks' }));
}

async function submitPort(text: string) {
  fireEvent.changeText(await screen.findByDisplayValue(/^\d+$/), text);
  await pressControl('Save');
}

beforeEach(resetDialogs);

it('shows the address once it listens', async () => {
  await renderInApp(<WebhookSettingsScreen />);
  pressSwitch();
  expect(await screen.findByText('127.0.0.1, port 8787')).toBeVisible();
});

it('moves from a port in use to the one that the user picks', async () => {
  const { platform } = await renderInApp(<WebhookSettingsScreen />);
  platform.tcpServer.occupiedPorts.add(8787);
  pressSwitch();
  await screen.findByText('Another app is using port 8787');
  await pressControl('Change port');
  await submitPort('9000');
  await screen.findByText('Listening');
  expect(platform.tcpServer.isListening(9000)).toBe(true);
});

it('refuses a port below 1024', async () => {
  await renderInApp(<WebhookSettingsScreen />);
  await pressControl(/^Port/);
  await submitPort('80');
  expect(
    await screen.findByText('Enter a whole number from 1024 to 65535'),
  ).toBeOnTheScreen();
});

it("returns to a workflow's open editor from the list of routes", async () => {
  const workflow = createWorkflow([createNode('trigger.webhook', 'Hook')]);
  const app = await startApp();
  await app.workflows.saveWorkflow(workflow);
  await renderApp(app);
  await act(async () =>
    navigationRef.navigate('Editor', { workflowId: workflow.id }),
  );
  await act(async () => navigationRef.navigate('WebhookSettings'));
  await pressAfterDoubleTapTimeout(app, /^Test workflow/);
  expect(listRouteNames()).toEqual(['Tabs', 'Editor']);
});

it('copies the token without showing it', async () => {
  const { platform, webhooks } = await renderInApp(<WebhookSettingsScreen />);
  await pressControl('Copy token');
  const token = webhooks.state.getState().token!;
  expect(platform.phone.getState().clipboardText).toBe(token);
  expect(screen.queryByText(token, { exact: false })).toBeNull();
});

it('replaces the token after a confirmation', async () => {
  const { webhooks } = await renderInApp(<WebhookSettingsScreen />);
  await pressControl('Make a new token');
  const { token } = webhooks.state.getState();
  await pressControl('Replace');
  await screen.findByText('New token made');
  expect(webhooks.state.getState().token).not.toBe(token);
});

it('says when the phone has no local network', async () => {
  const app = await startApp();
  app.platform.phone.setState({ isConnected: false });
  await renderInApp(<WebhookSettingsScreen />, app);
  expect(await screen.findByText(/isn't on a local network/)).toBeVisible();
});
