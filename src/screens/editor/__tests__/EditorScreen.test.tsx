import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  getCard,
  navigateToEditor,
  openEditor,
  performAction,
  saveAndGetWorkflow,
} from '../../../../dev/testing/editorScreen';
import {
  createEdge,
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createConditionNode,
  createFailingNode,
  createNotifyNode,
  createValueNode,
} from '../../../../dev/testing/sampleNodes';
import { saveEnabledWorkflow, startApp } from '../../../../dev/testing/testApp';
import { navigationRef } from '../../../app/navigationRef';

const SCHEDULE = createNode('trigger.schedule', 'Morning');

describe('with a screen reader', () => {
  it('connects a chosen port', async () => {
    const app = await openEditor(
      createWorkflow([createConditionNode('If', true), createValueNode('A')], {
        edges: [],
      }),
    );
    performAction('If', 'connect');
    fireEvent.press(screen.getByRole('radio', { name: 'false' }));
    await pressControl(/^A/);
    expect((await saveAndGetWorkflow(app)).edges).toMatchObject([
      { fromNodeId: 'If', fromPort: 'false', toNodeId: 'A' },
    ]);
  });

  it('removes a connection', async () => {
    const app = await openEditor(
      createManualWorkflow(createValueNode('A'), createValueNode('B')),
    );
    performAction('A', 'longpress');
    await pressControl('Disconnect…');
    await pressControl(/A → B/);
    expect((await saveAndGetWorkflow(app)).edges).toEqual([
      createEdge('T', 'A'),
    ]);
  });
});

describe('the palette', () => {
  it('finds a node by a keyword', async () => {
    await openEditor(createManualWorkflow());
    await pressControl('Add node');
    fireEvent.changeText(screen.getByRole('searchbox'), 'Regex');
    expect(screen.getByRole('button', { name: 'If' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delay' })).toBeNull();
  });

  it('gives a new AI node the provider that has a key', async () => {
    const app = await startApp();
    await app.ai.saveKey('openai', 'test-key');
    await openEditor(createManualWorkflow(), {}, app);
    await pressControl('Add node');
    await pressControl('Summarize');
    expect((await saveAndGetWorkflow(app)).nodes[1]?.config.provider).toBe(
      'openai',
    );
  });
});

describe('saving', () => {
  it('reports a failed write and keeps the draft', async () => {
    const app = await openEditor(createManualWorkflow(createValueNode('A')));
    performAction('A', 'duplicate');
    app.platform.keyValueStore.setDiskFull(true);
    await pressControl('Save');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
    expect(getCard('A 2')).toBeOnTheScreen();
  });

  it('says why an enabled workflow was switched off', async () => {
    const app = await startApp();
    const workflow = createWorkflow([SCHEDULE]);
    await saveEnabledWorkflow(app, workflow);
    await openEditor(workflow, {}, app);
    performAction('Morning', 'duplicate');
    await pressControl('Save');
    expect(screen.getByText('Saved and switched off')).toBeOnTheScreen();
    expect(screen.getByText(/^Only one trigger allowed/)).toBeOnTheScreen();
    await pressControl('OK');
  });

  it('stores nothing when the cost warning of an enabled workflow is declined', async () => {
    const app = await startApp();
    const workflow = createWorkflow([
      SCHEDULE,
      createNode('ai.prompt', 'Summary', { prompt: 'text' }),
    ]);
    await saveEnabledWorkflow(app, workflow);
    await openEditor(workflow, {}, app);
    performAction('Summary', 'duplicate');
    await pressControl('Save');
    await pressControl('Cancel');
    expect(app.workflows.findWorkflow(workflow.id)?.nodes).toHaveLength(2);
  });

  it('offers to switch on a valid scheduled workflow', async () => {
    const app = await openEditor(
      createWorkflow([SCHEDULE, createValueNode('A')]),
    );
    await pressControl('Save');
    await pressControl('Switch on');
    await pressControl('Switch on anyway');
    expect(app.workflows.state.getState()[0]?.enabled).toBe(true);
  });
});

describe('leaving', () => {
  it('needs no prompt from an untouched blank draft', async () => {
    const draft = createWorkflow([]);
    await openEditor(draft, { draft });
    await pressControl('Back');
    expect(navigationRef.getCurrentRoute()?.name).toBe('Workflows');
  });

  it('deletes the local state of a discarded draft that was never saved', async () => {
    const draft = createManualWorkflow();
    const app = await openEditor(draft, { draft });
    await app.workflows.updateLocalState(draft.id, { samplePayload: { a: 1 } });
    await pressControl('Back');
    await pressControl('Discard');
    expect(await app.workflows.getLocalState(draft.id)).toMatchObject({
      samplePayload: null,
    });
  });

  it('keeps a saved workflow when its changes are discarded', async () => {
    const workflow = createManualWorkflow(createValueNode('A'));
    const app = await openEditor(workflow);
    performAction('A', 'delete');
    await pressControl('Back');
    await pressControl('Discard');
    expect(app.workflows.findWorkflow(workflow.id)?.nodes).toHaveLength(2);
  });

  it.each([
    ['stays when the save fails', true, 'Editor'],
    ['follows a successful save', false, 'Workflows'],
  ])('%s', async (_, isDiskFull, expectedRoute) => {
    const draft = createManualWorkflow();
    const app = await openEditor(draft, { draft });
    app.platform.keyValueStore.setDiskFull(isDiskFull);
    await pressControl('Back');
    await pressControl('Save');
    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
  });
});

it('says that a workflow no longer exists', async () => {
  await renderApp();
  await navigateToEditor({ workflowId: 'deleted' });
  expect(screen.getByText('This workflow no longer exists')).toBeOnTheScreen();
});

it('opens the form of a focused node on an open editor, keeping its draft', async () => {
  const draft = createManualWorkflow(createNotifyNode('A'));
  await openEditor(draft, { draft });
  performAction('A', 'duplicate');
  await navigateToEditor({ workflowId: draft.id, focusNodeId: 'A' });
  expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
  await pressControl('Close');
  expect(getCard('A 2')).toBeOnTheScreen();
});

it('goes through the problems from the chip', async () => {
  await openEditor(
    createManualWorkflow(
      createNode('device.notify', 'A'),
      createNode('device.notify', 'B'),
    ),
  );
  for (const label of ['A', 'B', 'A']) {
    await pressControl('2 to fix');
    expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
    await pressControl('Close');
  }
});

it('shows the statuses of a test run until the next edit', async () => {
  const workflow = createManualWorkflow(
    createFailingNode('A'),
    createValueNode('B'),
  );
  const app = await openEditor(workflow);
  await act(async () =>
    app.runs.waitForRun(
      await app.runs.startRun({ workflow, triggerPayload: {}, origin: 'test' }),
    ),
  );
  expect(getCard('T')).toHaveAccessibleName(/OK/);
  expect(getCard('A')).toHaveAccessibleName(/Error/);
  expect(getCard('B')).toHaveAccessibleName(/Skipped/);
  performAction('B', 'delete');
  expect(getCard('A')).not.toHaveAccessibleName(/Error/);
});

it("leads through a template's incomplete nodes to a test run", async () => {
  const draft = createManualWorkflow(
    createNode('device.notify', 'First'),
    createValueNode('Complete'),
    createNode('device.notify', 'Second'),
  );
  await openEditor(draft, { draft, isGuided: true });
  for (const [index, label] of ['First', 'Second'].entries()) {
    expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
    expect(
      screen.getByText(new RegExp(`Step ${index + 1} of 2`)),
    ).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Hello');
    await pressControl('Save');
  }
  expect(screen.getByRole('button', { name: 'Test it' })).toBeOnTheScreen();
});

it("opens a template's first form without an error", async () => {
  const draft = createManualWorkflow(createNode('device.notify', 'First'));
  await openEditor(draft, { draft, isGuided: true });
  expect(screen.getByRole('heading', { name: 'First' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});
