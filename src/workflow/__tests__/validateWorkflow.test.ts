import {
  createEdge,
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../dev/testing/factories';
import {
  createDelayNode,
  createValueNode,
} from '../../../dev/testing/sampleNodes';
import { getRunRefusal, validateWorkflow } from '../validateWorkflow';

const context = { secrets: [] };
const trigger = createNode('trigger.manual', 'T');

describe('getRunRefusal', () => {
  it('asks for a trigger', () => {
    expect(getRunRefusal(createWorkflow([]), context)).toMatch(
      /^Add a trigger/,
    );
  });

  it('reports the trigger count before a node error', () => {
    const workflow = createWorkflow(
      [
        trigger,
        createNode('logic.if', 'If'),
        createNode('trigger.manual', 'T2'),
      ],
      { edges: [createEdge('T', 'If')] },
    );
    expect(getRunRefusal(workflow, context)).toBe('Only one trigger allowed');
  });

  it('reports a cycle', () => {
    const workflow = createManualWorkflow(
      createValueNode('A'),
      createValueNode('B'),
    );
    expect(
      getRunRefusal(
        { ...workflow, edges: [...workflow.edges, createEdge('B', 'A')] },
        context,
      ),
    ).toMatch(/cycle/);
  });

  it('names the node with an incomplete field', () => {
    expect(
      getRunRefusal(
        createManualWorkflow(createNode('logic.if', 'Check')),
        context,
      ),
    ).toBe('Check: Add a value to check');
  });

  it.each([
    [999, 'Wait: Enter from 1 s to 24 h'],
    [1000, null],
    [86_400_000, null],
    [86_400_001, 'Wait: Enter from 1 s to 24 h'],
  ])('answers a delay of %i ms with %s', (durationMs, expected) => {
    expect(
      getRunRefusal(
        createManualWorkflow(createDelayNode('Wait', durationMs)),
        context,
      ),
    ).toBe(expected);
  });

  it('refuses a variable that has the name of a node', () => {
    expect(
      getRunRefusal(
        createManualWorkflow(createNode('data.set', 'Set', { name: 't' })),
        context,
      ),
    ).toMatch(/already has this variable's name/);
  });
});

describe('warnings', () => {
  it('marks an unconnected node, and downgrades its errors', () => {
    const workflow = createWorkflow([trigger, createNode('logic.if', 'If')], {
      edges: [],
    });
    expect(validateWorkflow(workflow, context)).toMatchObject([
      { severity: 'warning', message: 'Not connected' },
      { severity: 'warning' },
    ]);
  });

  it('marks a token that names no node', () => {
    expect(
      validateWorkflow(
        createManualWorkflow(createValueNode('A', '{{Gone.value}}')),
        context,
      ),
    ).toMatchObject([
      { severity: 'warning', nodeId: 'A', message: 'Nothing is named “Gone”' },
    ]);
  });

  it('marks a token that names a later node', () => {
    const workflow = createManualWorkflow(
      createValueNode('A', '{{B.value}}'),
      createValueNode('B'),
    );
    expect(validateWorkflow(workflow, context)).toMatchObject([
      { nodeId: 'A', message: "“B” doesn't run before this step" },
    ]);
  });

  it('marks a secret outside an HTTP request', () => {
    expect(
      validateWorkflow(
        createManualWorkflow(createValueNode('A', '{{secrets.key}}')),
        context,
      ),
    ).toMatchObject([{ message: 'Secrets work only in an HTTP request' }]);
  });

  it('accepts upstream nodes, variables and now', () => {
    const workflow = createManualWorkflow(
      createValueNode('A'),
      createValueNode('B', '{{T}} {{A variable}} {{now.iso}}'),
    );
    expect(validateWorkflow(workflow, context)).toEqual([]);
  });
});
