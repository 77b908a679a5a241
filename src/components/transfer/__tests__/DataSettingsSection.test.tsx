import { act, fireEvent, screen } from '@testing-library/react-native';
import { createManualWorkflow } from '../../../../dev/testing/factories';
import { renderInApp } from '../../../../dev/testing/renderApp';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import { runWorkflow, startApp } from '../../../../dev/testing/testApp';
import { DataSettingsSection } from '../DataSettingsSection';

const WORKFLOW = createManualWorkflow();

async function renderSection(runCount = 0) {
  const app = await startApp();
  await app.workflows.saveWorkflow(WORKFLOW);
  for (let index = 0; index < runCount; index++) {
    await runWorkflow(app, WORKFLOW);
  }
  return renderInApp(<DataSettingsSection />, app);
}

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}

beforeEach(resetDialogs);

describe('DataSettingsSection', () => {
  it('saves an export before clearing, and then asks again', async () => {
    const app = await renderSection();
    await pressText('Clear all data');
    await pressText('Export first');
    expect(app.platform.phone.getState().savedDocuments).toHaveLength(1);
    expect(app.workflows.state.getState()).toHaveLength(1);
    await pressText('Clear everything');
    expect(await screen.findByText('All data cleared')).toBeOnTheScreen();
    expect(app.workflows.state.getState()).toEqual([]);
  });

  it('offers the export again when its save dialog is dismissed', async () => {
    const app = await renderSection();
    app.platform.documentStorage.shouldDismissSave = true;
    await pressText('Clear all data');
    await pressText('Export first');
    expect(screen.getByText('Export first')).toBeOnTheScreen();
    await pressText('Cancel');
    expect(app.workflows.state.getState()).toHaveLength(1);
  });

  it('shows why a file is refused', async () => {
    const app = await renderSection();
    app.platform.documentStorage.setNextPick('[]');
    await pressText('Import workflows');
    expect(screen.getByText(/isn't a Cuewire export/)).toBeOnTheScreen();
    await pressText('OK');
  });

  it('asks before a lower limit deletes runs', async () => {
    const app = await renderSection(52);
    await pressText('Runs kept');
    await pressText('The latest 50');
    expect(screen.getByText('Delete the 2 oldest runs?')).toBeOnTheScreen();
    await pressText('Delete');
    expect(app.settings.state.getState().maxRunsKept).toBe(50);
  });
});
