import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import { createValueNode } from '../../../../dev/testing/sampleNodes';
import { MAX_NODE_COUNT } from '../../../model/limits';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { getCardCenter } from '../../layout/cardLayout';
import { getRunRefusal } from '../../validateWorkflow';
import {
  addNode,
  createNodeFromVariant,
  deleteNode,
  duplicateNode,
  getNode,
  moveNode,
} from '../nodeEdits';

const CENTER = { x: 492, y: 430 };

function createDelay() {
  return createNodeFromVariant('logic.delay', 'default');
}

describe('addNode', () => {
  it('centers the card on the given point', () => {
    const { nodes } = addNode(createWorkflow([]), createDelay(), CENTER);
    expect(getCardCenter(nodes[0]!)).toEqual(CENTER);
  });

  it('moves the card one row down when the point is taken', () => {
    const first = addNode(createWorkflow([]), createDelay(), CENTER);
    const { nodes } = addNode(first, createDelay(), CENTER);
    expect(getCardCenter(nodes[1]!)).toEqual({ x: 492, y: 550 });
  });

  it('numbers a label that a node or a variable has', () => {
    const workflow = createManualWorkflow(
      createNode('logic.delay', 'delay'),
      createNode('data.set', 'Set', { name: 'Delay 2' }),
    );
    expect(addNode(workflow, createDelay(), CENTER).nodes[3]?.label).toBe(
      'Delay 3',
    );
  });

  it('accepts a second trigger, which validation then reports', () => {
    const trigger = createNodeFromVariant('trigger.manual', 'default');
    const workflow = addNode(createManualWorkflow(), trigger, CENTER);
    expect(getRunRefusal(workflow, { secrets: [] })).toBe(
      'Only one trigger allowed',
    );
  });

  it('accepts the 500th node, and refuses the next by naming the limit', () => {
    const nodes = Array.from({ length: MAX_NODE_COUNT - 1 }, (_, index) =>
      createValueNode(`N${index}`),
    );
    const fullWorkflow = addNode(createWorkflow(nodes), createDelay(), CENTER);
    expect(fullWorkflow.nodes).toHaveLength(500);
    let message;
    try {
      addNode(fullWorkflow, createDelay(), CENTER);
    } catch (error) {
      message = getErrorMessage(error);
    }
    expect(message).toBe('A workflow can have at most 500 nodes');
  });
});

it('creates a node from its variant and the overrides', () => {
  expect(
    createNodeFromVariant('ai.prompt', 'classify', { provider: 'openai' })
      .config,
  ).toMatchObject({ mode: 'classify', provider: 'openai' });
});

it('duplicates a node beside the original, without its edges', () => {
  const workflow = createManualWorkflow(createValueNode('Price', '5'));
  const edited = duplicateNode(workflow, 'Price', 'copy');
  expect(getNode(edited, 'copy')).toMatchObject({
    label: 'Price 2',
    x: 200,
    y: 120,
    config: { expression: '5' },
  });
  expect(edited.edges).toEqual(workflow.edges);
});

describe('moveNode', () => {
  const workflow = createManualWorkflow(createValueNode('A'));
  const { nodes } = moveNode(workflow, 'A', { x: 33, y: -8 });

  it('snaps the node to the grid', () => {
    expect(nodes[1]).toMatchObject({ x: 40, y: 120 });
  });

  it('keeps the other nodes identical', () => {
    expect(nodes[0]).toBe(workflow.nodes[0]);
  });
});

it('deletes a node with its edges', () => {
  const workflow = createManualWorkflow(
    ...['A', 'B', 'C'].map(label => createValueNode(label)),
  );
  const { nodes, edges } = deleteNode(workflow, 'A');
  expect(nodes.map(({ id }) => id)).toEqual(['T', 'B', 'C']);
  expect(edges.map(({ id }) => id)).toEqual(['B/out/C']);
});
