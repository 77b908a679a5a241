import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import { renderInApp } from '../../../../dev/testing/renderApp';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import {
  restartApp,
  runWorkflow,
  startApp,
} from '../../../../dev/testing/testApp';
import type { Workflow } from '../../../model/workflow';
import { WorkflowsScreen } from '../WorkflowsScreen';

const TORCH = {
  ...createManualWorkflow(createNode('device.flashlight', 'Flashlight')),
  name: 'Torch',
};

async function renderList(...workflows: Workflow[]) {
  const app = await startApp();
  await app.workflows.addWorkflows(workflows);
  return renderInApp(<WorkflowsScreen />, app);
}

async function pressSwitch(name: string) {
  await act(async () => {
    fireEvent.press(screen.getByRole('switch', { name }));
  });
}

async function searchWorkflows(query: string) {
  await pressControl('Search');
  await act(async () => {
    fireEvent.changeText(
      screen.getByPlaceholderText('Search workflows'),
      query,
    );
  });
}

beforeEach(resetDialogs);

describe('WorkflowsScreen', () => {
  it('shows the status and time of the last run', async () => {
    const app = await renderList(TORCH);
    expect(screen.getByText('Not run yet')).toBeOnTheScreen();
    await act(() => runWorkflow(app, TORCH));
    expect(screen.getByText('Succeeded')).toBeOnTheScreen();
    expect(screen.getByText('Just now')).toBeOnTheScreen();
  });

  it('refuses to enable an invalid workflow, with the reason', async () => {
    const workflow = createWorkflow(
      [createNode('trigger.manual', 'A'), createNode('trigger.manual', 'B')],
      { edges: [] },
    );
    const app = await renderList(workflow);
    await pressSwitch(workflow.name);
    expect(screen.getByText('Only one trigger allowed')).toBeOnTheScreen();
    await pressControl('Close');
    expect(app.workflows.findWorkflow(workflow.id)?.enabled).toBe(false);
  });

  it('offers a test run at the first enable only', async () => {
    const app = await renderList(TORCH);
    await pressSwitch('Torch');
    await pressControl('Switch on anyway');
    await pressSwitch('Torch');
    await pressSwitch('Torch');
    expect(screen.queryByText('Test it first?')).toBeNull();
    expect(app.workflows.findWorkflow(TORCH.id)?.enabled).toBe(true);
  });

  it('enables a workflow that has run without asking', async () => {
    const app = await renderList(TORCH);
    await act(() => runWorkflow(app, TORCH));
    await pressSwitch('Torch');
    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  it('renames a workflow', async () => {
    await renderList(TORCH);
    await pressControl('More actions: Torch');
    await pressControl('Rename');
    const input = screen.getByLabelText('Name');
    fireEvent.changeText(input, 'Lamp');
    await act(async () => {
      fireEvent(input, 'submitEditing');
    });
    expect(screen.getByRole('switch', { name: 'Lamp' })).toBeOnTheScreen();
  });

  it('duplicates a workflow', async () => {
    await renderList(TORCH);
    await pressControl('More actions: Torch');
    await pressControl('Duplicate');
    expect(screen.getByText('2 saved · 0 on')).toBeOnTheScreen();
  });

  it('keeps a workflow whose deletion is cancelled', async () => {
    const app = await renderList(TORCH);
    await pressControl('More actions: Torch');
    await pressControl('Delete');
    await pressControl('Cancel');
    expect(app.workflows.findWorkflow(TORCH.id)).toBeDefined();
  });

  it('finds workflows by the label of a step', async () => {
    await renderList(TORCH, createManualWorkflow());
    await searchWorkflows('FLASH');
    expect(screen.getAllByTestId('workflow-card')).toHaveLength(1);
  });

  it('says when no workflow matches a search', async () => {
    await renderList(TORCH);
    await searchWorkflows('zebra');
    expect(screen.getByText('No matching workflows')).toBeOnTheScreen();
  });

  it('asks once when a switch is tapped twice', async () => {
    await renderList(TORCH);
    const control = screen.getByRole('switch', { name: TORCH.name });
    await act(async () => {
      fireEvent.press(control);
      fireEvent.press(control);
    });
    await pressControl('Cancel');
    expect(screen.queryByText('Test it first?')).toBeNull();
  });

  it.each([
    { answer: 'Turn on', isListening: true },
    { answer: 'Not now', isListening: false },
  ])(
    'applies "$answer" to the listener after enabling a webhook workflow',
    async ({ answer, isListening }) => {
      const trigger = createNode('trigger.webhook', 'Hook', { path: '/door' });
      const app = await renderList(createWorkflow([trigger], { name: 'Door' }));
      await pressSwitch('Door');
      await pressControl('Switch on anyway');
      await pressControl(answer);
      expect(app.settings.state.getState().webhookEnabled).toBe(isListening);
    },
  );

  it('shows "Key needed" on an enabled workflow whose provider has no key', async () => {
    const workflow = createManualWorkflow(
      createNode('ai.prompt', 'Ask', { prompt: 'Hello' }),
    );
    const app = await renderList(workflow);
    await act(() => app.workflows.setEnabled(workflow.id, true));
    expect(screen.getByText('Key needed')).toBeOnTheScreen();
  });

  it('lists a workflow whose file gave `null` as the provider', async () => {
    const nodes = [createNode('ai.prompt', 'Ask', { provider: null })];
    await renderList(createWorkflow(nodes, { name: 'Imported' }));
    expect(screen.getByText('Imported')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const app = await renderList(TORCH);
    app.platform.keyValueStore.setDiskFull(true);
    await act(() => runWorkflow(app, TORCH).catch(() => undefined));
    expect(screen.getByText(/wasn't saved/)).toBeOnTheScreen();
  });

  it('shows no toast that repeats the banner of a failed write', async () => {
    const app = await renderList(TORCH);
    app.platform.keyValueStore.setDiskFull(true);
    await pressControl('More actions: Torch');
    await pressControl('Duplicate');
    expect(screen.getByRole('alert')).toHaveTextContent(/wasn't saved/);
    expect(screen.queryByText(/^Couldn't save/)).toBeNull();
  });

  it('reports a corrupt record, and lists the other workflows', async () => {
    const app = await startApp();
    await app.workflows.addWorkflows([TORCH, { ...TORCH, id: 'damaged' }]);
    await app.platform.keyValueStore.setMany({ 'workflow:damaged': '{' });
    await renderInApp(<WorkflowsScreen />, await restartApp(app));
    expect(screen.getByText(/1 saved item is damaged/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('workflow-card')).toHaveLength(1);
  });
});
