import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  openEditor,
  performAction,
  saveAndGetWorkflow,
} from '../../../../dev/testing/editorScreen';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { createConditionNode } from '../../../../dev/testing/sampleNodes';

async function addNode(title: string) {
  await pressControl('Add node');
  await pressControl(title);
}

describe('an unconnected step', () => {
  it('connects to the only free output in one tap', async () => {
    const app = await openEditor(createManualWorkflow());
    await addNode('Flashlight');
    await pressControl('Connect after T');
    const { nodes, edges } = await saveAndGetWorkflow(app);
    expect(edges).toMatchObject([{ fromNodeId: 'T', toNodeId: nodes[1]?.id }]);
  });

  it('offers a choice of several free outputs', async () => {
    const app = await openEditor(
      createManualWorkflow(createConditionNode('If', true)),
    );
    await addNode('Flashlight');
    await pressControl('Connect after…');
    await pressControl(/^If \(false\)/);
    expect((await saveAndGetWorkflow(app)).edges[1]).toMatchObject({
      fromNodeId: 'If',
      fromPort: 'false',
    });
  });

  it('opens its form once it is connected', async () => {
    await openEditor(createManualWorkflow());
    await addNode('Delay');
    await pressControl('Connect after T');
    expect(screen.getByRole('heading', { name: 'Delay' })).toBeOnTheScreen();
  });
});

it.each([
  ['Yes', true],
  ['No', false],
])(
  "applies the answer %s about error statuses to a request's first error branch",
  async (answer, expectedValue) => {
    const app = await openEditor(
      createManualWorkflow(
        createNode('http.request', 'Request', { url: 'https://example.com' }),
      ),
    );
    performAction('Request', 'connect');
    await pressControl('error', 'radio');
    await pressControl('New node');
    await pressControl('Flashlight');
    await pressControl(answer);
    const { nodes } = await saveAndGetWorkflow(app);
    expect(Boolean(nodes[1]?.config.shouldFailOnErrorStatus)).toBe(
      expectedValue,
    );
  },
);

it('fills a column from a suggested upstream value', async () => {
  const app = await openEditor(
    createManualWorkflow(
      createNode('data.extractNumber', 'Amount', { source: '5' }),
      createNode('store.insert', 'Row', { table: 'expenses' }),
    ),
  );
  performAction('Row', 'activate');
  await pressControl('Add amount');
  await pressControl('Save');
  expect((await saveAndGetWorkflow(app)).nodes[2]?.config.values).toEqual({
    amount: '{{Amount.value}}',
  });
});

it('suggests a column name once when two upstream steps share it', async () => {
  const config = { url: 'https://example.com' };
  await openEditor(
    createManualWorkflow(
      createNode('http.request', 'First', config),
      createNode('http.request', 'Second', config),
      createNode('store.insert', 'Row', { table: 'responses' }),
    ),
  );
  performAction('Row', 'activate');
  expect(screen.getAllByRole('button', { name: 'Add body' })).toHaveLength(1);
});

it('deletes a node from the menu in its form', async () => {
  const app = await openEditor(
    createManualWorkflow(createNode('logic.delay', 'Wait')),
  );
  performAction('Wait', 'activate');
  await pressControl('Actions for Wait');
  await pressControl('Delete');
  expect((await saveAndGetWorkflow(app)).nodes).toHaveLength(1);
});
