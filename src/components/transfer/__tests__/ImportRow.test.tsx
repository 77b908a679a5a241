import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { createManualWorkflow } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressBackButton } from '../../../../dev/testing/renderInShell';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import { startApp } from '../../../../dev/testing/testApp';
import { saveWorkflowsToFile } from '../../../services/transfer/exportWorkflows';

/** Opens Settings, with a file of two workflows as the picker's next result. */
async function openSettings() {
  const app = await startApp();
  await saveWorkflowsToFile(app, [
    { ...createManualWorkflow(), id: 'first' },
    { ...createManualWorkflow(), id: 'second' },
  ]);
  const [file] = app.platform.phone.getState().savedDocuments;
  app.platform.documentStorage.setNextPick(file!.content);
  await renderApp(app);
  await pressControl('Settings', 'tab');
  return app;
}

beforeEach(resetDialogs);

it('adds nothing when the review is cancelled', async () => {
  const app = await openSettings();
  await pressControl(/^Import workflows/);
  await pressControl('Cancel');
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  expect(app.workflows.state.getState()).toEqual([]);
});

it('keeps the review open on Back while the import is being written', async () => {
  const app = await openSettings();
  await pressControl(/^Import workflows/);
  app.platform.keyValueStore.haltAtWrite(1);
  await pressControl('Import');
  pressBackButton();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('shows the checked share of a file that takes longer than a frame', async () => {
  const { clock } = (await openSettings()).platform;
  let nowMs = clock.now();
  const nowSpy = jest
    .spyOn(clock, 'now')
    .mockImplementation(() => (nowMs += 100));
  await pressControl(/^Import workflows/);
  expect(screen.getByText(/50%/)).toBeOnTheScreen();

  nowSpy.mockRestore();
  await act(() => clock.advance(1000));
  expect(screen.queryByText(/\d%/)).toBeNull();
});
