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
import type { Port, Workflow } from '../../../model/workflow';
import { getCardCenter } from '../../layout/cardLayout';
import {
  addNodeAfter,
  connectNodes,
  deleteEdge,
  insertNode,
  listValidTargets,
} from '../edgeEdits';
import { getNode } from '../nodeEdits';

function createSource(fromNodeId: string, fromPort: Port = 'out') {
  return { fromNodeId, fromPort };
}

const CHAIN = createManualWorkflow(
  ...['A', 'B', 'C'].map(label => createValueNode(label)),
);

describe('connectNodes', () => {
  it('appends the edge', () => {
    expect(
      connectNodes(CHAIN, createSource('A', 'error'), 'C').edges[3],
    ).toMatchObject({ fromNodeId: 'A', fromPort: 'error', toNodeId: 'C' });
  });

  it.each([
    ['to the previous node', 'B', 'out', 'A', 'canvas.cycle'],
    ['to a distant ancestor', 'C', 'out', 'A', 'canvas.cycle'],
    ['to the node itself', 'A', 'out', 'A', 'canvas.cycle'],
    ['back to the trigger as a cycle', 'A', 'out', 'T', 'canvas.cycle'],
    ['that exists', 'A', 'out', 'B', 'canvas.alreadyConnected'],
    ['from a port that the node lacks', 'A', 'true', 'C', 'canvas.unknownPort'],
  ] as const)('refuses an edge %s', (_, from, port, to, code) => {
    expect(() => connectNodes(CHAIN, createSource(from, port), to)).toThrow(
      code,
    );
  });

  it('refuses an edge into a trigger', () => {
    expect(() =>
      connectNodes({ ...CHAIN, edges: [] }, createSource('A'), 'T'),
    ).toThrow('canvas.triggerTarget');
  });
});

it('lists only the targets that would be accepted', () => {
  expect(
    listValidTargets(CHAIN, createSource('A')).map(({ id }) => id),
  ).toEqual(['C']);
});

it('adds nodes below the ports of an If, in port order', () => {
  let workflow = createManualWorkflow(createConditionNode('If', true));
  workflow = addNodeAfter(
    workflow,
    createValueNode('No'),
    createSource('If', 'false'),
  );
  workflow = addNodeAfter(
    workflow,
    createValueNode('Yes'),
    createSource('If', 'true'),
  );
  expect(getNode(workflow, 'Yes')).toMatchObject({ x: -100, y: 260 });
  expect(getNode(workflow, 'No')).toMatchObject({ x: 100, y: 260 });
});

describe('insertNode', () => {
  const edited = insertNode(CHAIN, createValueNode('New'), CHAIN.edges[1]!);

  it('routes the edge through the node, keeping its index', () => {
    expect(
      edited.edges.map(edge => `${edge.fromNodeId} ${edge.toNodeId}`),
    ).toEqual(['T A', 'A New', 'B C', 'New B']);
  });

  it('moves the later cards down to make room', () => {
    expect(['A', 'New', 'B', 'C'].map(id => getNode(edited, id).y)).toEqual([
      120, 240, 360, 480,
    ]);
  });

  it("moves another branch's card that a moved card would cover", () => {
    const workflow = deleteEdge(CHAIN, CHAIN.edges[2]!.id);
    const result = insertNode(
      workflow,
      createValueNode('New'),
      CHAIN.edges[1]!,
    );
    expect(['B', 'C'].map(id => getNode(result, id).y)).toEqual([360, 480]);
  });
});

describe('prefilling', () => {
  const alert = createNode('trigger.notification', 'Alert');
  const request = createNode('http.request', 'Request');
  const labels = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
  const classify = createNode('ai.prompt', 'Kind', {
    mode: 'classify',
    labels,
  });

  function addAfterLast(
    workflow: Workflow,
    type: string,
    port?: Port,
    config = {},
  ) {
    const source = createSource(workflow.nodes.at(-1)!.id, port);
    return getNode(
      addNodeAfter(workflow, createNode(type, 'New', config), source),
      'New',
    );
  }

  it('takes the nearest output of the type, past nodes that have none', () => {
    const workflow = createWorkflow([alert, createConditionNode('If', true)]);
    expect(
      addAfterLast(workflow, 'data.extractNumber', 'true').config.source,
    ).toBe('{{Alert.text}}');
  });

  it.each([
    ['json.parse', 'source', '{{Request.body}}'],
    ['ai.prompt', 'prompt', '{{Request.body}}'],
    ['logic.if', 'left', '{{Request.status}}'],
  ])('fills %s after a request', (type, fieldName, expected) => {
    expect(
      addAfterLast(createManualWorkflow(request), type).config[fieldName],
    ).toBe(expected);
  });

  it('takes the error message after an error port', () => {
    expect(
      addAfterLast(createManualWorkflow(request), 'device.notify', 'error')
        .config.text,
    ).toBe('{{Request.error}}');
  });

  it('keeps a field that has a value', () => {
    expect(
      addAfterLast(createWorkflow([alert]), 'data.extractNumber', 'out', {
        source: '5',
      }).config.source,
    ).toBe('5');
  });

  it("gives a switch a classification's label, and as many cases as it allows", () => {
    expect(
      addAfterLast(createWorkflow([alert, classify]), 'logic.switch').config,
    ).toEqual({ value: '{{Kind.label}}', cases: labels.slice(0, 6) });
  });

  it('keeps the center of a card that it widens', () => {
    const route = createNode('logic.switch', 'Route');
    const workflow = createWorkflow([alert, classify, route], {
      edges: [createEdge('Alert', 'Kind')],
    });
    const edited = connectNodes(workflow, createSource('Kind'), 'Route');
    expect(getCardCenter(getNode(edited, 'Route'))).toEqual(
      getCardCenter(getNode(workflow, 'Route')),
    );
  });
});
