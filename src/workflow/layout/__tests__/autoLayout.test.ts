import {
  createEdge,
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import {
  createConditionNode,
  createValueNode,
} from '../../../../dev/testing/sampleNodes';
import type { Workflow } from '../../../model/workflow';
import { getNode } from '../../edits/nodeEdits';
import { autoLayout } from '../autoLayout';
import { getCardCenter } from '../cardLayout';

function sortLeftToRight(workflow: Workflow, ids: string[]) {
  return [...ids].sort(
    (first, second) => getNode(workflow, first).x - getNode(workflow, second).x,
  );
}

const BRANCHES = createWorkflow(
  [
    createNode('trigger.manual', 'T'),
    ...['Other', 'B', 'Failed', 'A'].map(label => createValueNode(label)),
    createNode('logic.switch', 'S', { cases: ['a', 'b'] }),
  ],
  {
    edges: [
      createEdge('S', 'Failed', 'error'),
      createEdge('S', 'B', 'case:1'),
      createEdge('S', 'Other', 'default'),
      createEdge('S', 'A', 'case:0'),
      createEdge('T', 'S'),
    ],
  },
);

it('orders siblings like their ports', () => {
  expect(
    sortLeftToRight(autoLayout(BRANCHES), ['Other', 'B', 'Failed', 'A']),
  ).toEqual(['A', 'B', 'Other', 'Failed']);
});

it('aligns cards of different widths below the trigger, which stays', () => {
  const workflow = autoLayout(BRANCHES);
  expect(workflow.nodes[0]).toBe(BRANCHES.nodes[0]);
  expect(getCardCenter(getNode(workflow, 'S'))).toEqual({ x: 92, y: 150 });
});

it('centers an If over its two branches', () => {
  const workflow = autoLayout(
    createWorkflow(
      [
        createConditionNode('If', true),
        createValueNode('No'),
        createValueNode('Yes'),
      ],
      {
        edges: [
          createEdge('If', 'No', 'false'),
          createEdge('If', 'Yes', 'true'),
        ],
      },
    ),
  );
  expect(workflow.nodes).toMatchObject([
    { x: 0, y: 0 },
    { x: 100, y: 140 },
    { x: -100, y: 140 },
  ]);
});

it('keeps the edges, whose order decides the execution order', () => {
  expect(autoLayout(BRANCHES).edges).toBe(BRANCHES.edges);
});

it('changes nothing the second time', () => {
  const workflow = autoLayout(BRANCHES);
  expect(autoLayout(workflow)).toEqual(workflow);
});

it('lays out a chain of 500 nodes', () => {
  const nodes = Array.from({ length: 499 }, (_, index) => ({
    ...createValueNode(`N${index}`),
    x: 7,
  }));
  expect(autoLayout(createManualWorkflow(...nodes)).nodes[499]).toMatchObject({
    x: 0,
    y: 499 * 120,
  });
});
