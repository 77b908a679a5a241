import {
  createEdge,
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import {
  createNotifyNode,
  createValueNode,
} from '../../../../dev/testing/sampleNodes';
import type { JsonObject } from '../../../model/json';
import type { Workflow } from '../../../model/workflow';
import { getConfig } from '../../../nodes/registry';
import { getCardRect } from '../../layout/cardLayout';
import { getNode } from '../nodeEdits';
import { updateNode } from '../updateNode';

function renameNode(workflow: Workflow, id: string, label: string) {
  return updateNode(workflow, { ...getNode(workflow, id), label });
}

function changeConfig(workflow: Workflow, id: string, changes: JsonObject) {
  const node = getNode(workflow, id);
  return updateNode(workflow, {
    ...node,
    config: { ...node.config, ...changes },
  });
}

describe('renaming a label', () => {
  const workflow = createManualWorkflow(
    createValueNode('Price'),
    createValueNode('Price 2'),
    createNotifyNode(
      'Notify',
      'Price {{Price.value}} {{ price }} {{Price 2.value}} {{Price 2.Price}}',
    ),
    createNode('store.insert', 'Save', {
      table: 'prices',
      values: { Price: '{{Price.value}}' },
    }),
  );
  const renamed = renameNode(workflow, 'Price', "Today's price");

  it('rewrites only its own tokens', () => {
    expect(getNode(renamed, 'Notify').config.text).toBe(
      "Price {{Today's price.value}} {{ Today's price }} {{Price 2.value}} {{Price 2.Price}}",
    );
  });

  it('rewrites tokens in the values of a map, and not its keys', () => {
    expect(getNode(renamed, 'Save').config.values).toEqual({
      Price: "{{Today's price.value}}",
    });
  });

  it('keeps the identity of nodes without such a token', () => {
    expect(getNode(renamed, 'Price 2')).toBe(getNode(workflow, 'Price 2'));
  });

  it('leaves a plain text field alone', () => {
    const filtered = createWorkflow([
      createNode('trigger.notification', 'Alert', {
        textContains: '{{Price}}',
      }),
      createValueNode('Price'),
    ]);
    expect(renameNode(filtered, 'Price', 'Cost').nodes[0]).toBe(
      filtered.nodes[0],
    );
  });

  it.each(['price 2', 'Price variable', 'now', 'a.b', ' '])(
    'refuses "%s"',
    label => {
      expect(() => renameNode(workflow, 'Price', label)).toThrow(
        'validation.refused',
      );
    },
  );
});

describe('renaming a variable', () => {
  const setter = createNode('data.set', 'Set', { name: 'total' });
  const reader = createNotifyNode('Notify', '{{total}} {{Set.value}}');

  it('rewrites its tokens', () => {
    const edited = changeConfig(createManualWorkflow(setter, reader), 'Set', {
      name: 'sum',
    });
    expect(getNode(edited, 'Notify').config.text).toBe('{{sum}} {{Set.value}}');
  });

  it('keeps the tokens while another node sets the old name', () => {
    const workflow = createManualWorkflow(
      setter,
      createNode('data.set', 'Other', { name: 'Total' }),
      reader,
    );
    expect(
      getNode(changeConfig(workflow, 'Set', { name: 'sum' }), 'Notify').config
        .text,
    ).toBe('{{total}} {{Set.value}}');
  });

  it('swaps a label and a variable in one edit', () => {
    const edited = updateNode(createManualWorkflow(setter, reader), {
      id: 'Set',
      label: 'total',
      config: { name: 'Set' },
    });
    expect(getNode(edited, 'Notify').config.text).toBe(
      '{{Set}} {{total.value}}',
    );
  });
});

it("keeps a switch's edges on their cases when one is removed", () => {
  const workflow = createWorkflow(
    [
      createNode('logic.switch', 'S', { cases: ['a', 'b', 'c'] }),
      ...['A', 'C', 'D'].map(label => createValueNode(label)),
    ],
    {
      edges: [
        createEdge('S', 'A', 'case:0'),
        createEdge('S', 'C', 'case:2'),
        createEdge('S', 'D', 'default'),
      ],
    },
  );
  expect(
    changeConfig(workflow, 'S', { cases: ['b', 'c'] }).edges,
  ).toMatchObject([
    { fromPort: 'case:1', toNodeId: 'C' },
    { fromPort: 'default', toNodeId: 'D' },
  ]);
});

it('moves the cards beside a switch outward when new cases widen it', () => {
  const row = [
    createValueNode('Left'),
    createNode('logic.switch', 'S', { cases: ['a'] }),
    createValueNode('Near'),
    createValueNode('Far'),
  ].map((node, index) => ({ ...node, x: 200 * index, y: 0 }));
  const { nodes } = changeConfig(createWorkflow([], { nodes: row }), 'S', {
    cases: ['a', 'b', 'c', 'd', 'e'],
  });
  const rects = nodes.map(getCardRect);
  const gaps = rects
    .slice(1)
    .map(({ x }, index) => x - rects[index]!.x - rects[index]!.width);
  expect(gaps).toEqual([32, 32, 16]);
});

it('changes nothing when the config only gains its defaults', () => {
  const workflow = createManualWorkflow(createValueNode('A'));
  expect(changeConfig(workflow, 'A', getConfig(getNode(workflow, 'A')))).toBe(
    workflow,
  );
});
