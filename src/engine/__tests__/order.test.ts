import fc from 'fast-check';
import {
  createEdge,
  createNode,
  createWorkflow,
} from '../../../dev/testing/factories';
import {
  createConditionNode,
  createDelayNode,
  createFailingNode,
  createValueNode,
} from '../../../dev/testing/sampleNodes';
import {
  getStep,
  getStepStatuses,
  runWorkflow,
  startApp,
  startRun,
} from '../../../dev/testing/testApp';
import type { Edge, WorkflowNode } from '../../model/workflow';

async function runGraph(nodes: WorkflowNode[], edges: Edge[]) {
  const workflow = createWorkflow(
    [createNode('trigger.manual', 'T'), ...nodes],
    { edges },
  );
  return runWorkflow(await startApp(), workflow);
}

const createValueNodes = (...labels: string[]) =>
  labels.map(label => createValueNode(label));

describe('order', () => {
  it('runs breadth-first, with siblings in edge creation order', async () => {
    const run = await runGraph(createValueNodes('A', 'A2', 'B'), [
      createEdge('A', 'A2'),
      createEdge('T', 'B'),
      createEdge('T', 'A'),
    ]);
    expect(run.steps.map(({ label }) => label)).toEqual(['T', 'B', 'A', 'A2']);
  });

  it('skips the false branch when the condition is true', async () => {
    const run = await runGraph(
      [
        createConditionNode('If', true),
        ...createValueNodes('Yes', 'No', 'After no'),
      ],
      [
        createEdge('T', 'If'),
        createEdge('If', 'Yes', 'true'),
        createEdge('If', 'No', 'false'),
        createEdge('No', 'After no'),
      ],
    );
    expect(getStepStatuses(run)).toMatchObject({
      Yes: 'ok',
      No: 'skipped',
      'After no': 'skipped',
    });
  });

  it('skips an unreachable node, even an invalid one', async () => {
    const run = await runGraph([createNode('logic.if', 'Loose')], []);
    expect(getStepStatuses(run)).toEqual({ T: 'ok', Loose: 'skipped' });
  });
});

describe('join', () => {
  it.each([true, false])('runs once when the condition is %s', async result => {
    const run = await runGraph(
      [createConditionNode('If', result), ...createValueNodes('A', 'Join')],
      [
        createEdge('T', 'If'),
        createEdge('If', 'A', 'true'),
        createEdge('A', 'Join'),
        createEdge('If', 'Join', 'false'),
      ],
    );
    expect(run.steps.filter(({ label }) => label === 'Join')).toMatchObject([
      { status: 'ok' },
    ]);
  });

  it('waits for the longer branch', async () => {
    const run = await runGraph(createValueNodes('A', 'B', 'Join'), [
      createEdge('T', 'Join'),
      createEdge('T', 'A'),
      createEdge('A', 'B'),
      createEdge('B', 'Join'),
    ]);
    expect(run.steps.map(({ label }) => label)).toEqual([
      'T',
      'A',
      'B',
      'Join',
    ]);
  });

  it('does not wait for an unreachable predecessor', async () => {
    const run = await runGraph(createValueNodes('Loose', 'Join'), [
      createEdge('T', 'Join'),
      createEdge('Loose', 'Join'),
    ]);
    expect(getStep(run, 'Join').status).toBe('ok');
  });
});

describe('errors', () => {
  it('stops only the failed branch, and fails the run', async () => {
    const run = await runGraph(
      [createFailingNode('Bad'), ...createValueNodes('After', 'Other')],
      [
        createEdge('T', 'Bad'),
        createEdge('Bad', 'After'),
        createEdge('T', 'Other'),
      ],
    );
    expect(getStepStatuses(run)).toMatchObject({
      Bad: 'error',
      After: 'skipped',
      Other: 'ok',
    });
    expect(run).toMatchObject({
      status: 'failed',
      error: "Bad: Can't divide by zero",
    });
  });

  it('succeeds when the error port is connected', async () => {
    const run = await runGraph(
      [createFailingNode('Bad'), createValueNode('Handler')],
      [createEdge('T', 'Bad'), createEdge('Bad', 'Handler', 'error')],
    );
    expect(run.status).toBe('succeeded');
  });

  it('gives the handler the error and its code', async () => {
    const run = await runGraph(
      [createFailingNode('Bad'), createValueNode('Handler', '{{Bad}}')],
      [createEdge('T', 'Bad'), createEdge('Bad', 'Handler', 'error')],
    );
    expect(getStep(run, 'Handler').output.value).toEqual({
      error: "Can't divide by zero",
      errorCode: 'logic.divisionByZero',
    });
  });
});

describe('random graphs', () => {
  const NODE_KINDS = [
    { create: createValueNode, ports: ['out', 'error'] },
    { create: createFailingNode, ports: ['out', 'error'] },
    {
      create: (label: string) => createConditionNode(label, true),
      ports: ['true', 'false'],
    },
    {
      create: (label: string) => createDelayNode(label, 2000),
      ports: ['out', 'error'],
    },
    {
      create: (label: string) =>
        createNode('logic.timeout', label, { limitMs: 3000 }),
      ports: ['out', 'timeout'],
    },
  ] as const;

  const graphArbitrary = fc
    .array(
      fc.record({
        kind: fc.constantFrom(...NODE_KINDS),
        inputs: fc.array(fc.tuple(fc.nat(), fc.nat(1)), { maxLength: 3 }),
      }),
      { minLength: 1, maxLength: 14 },
    )
    .map(specs => {
      const edges = specs.flatMap(({ inputs }, index) =>
        inputs.map(([seed, portIndex]) => {
          const sourceIndex = (seed % (index + 1)) - 1;
          return sourceIndex < 0
            ? createEdge('T', `N${index}`)
            : createEdge(
                `N${sourceIndex}`,
                `N${index}`,
                specs[sourceIndex].kind.ports[portIndex],
              );
        }),
      );
      const nodes = [
        createNode('trigger.manual', 'T'),
        ...specs.map(({ kind }, index) => kind.create(`N${index}`)),
      ];
      return createWorkflow(nodes, {
        edges: [...new Map(edges.map(edge => [edge.id, edge])).values()],
      });
    });

  async function assertForRandomRuns(assertRun) {
    await fc.assert(
      fc.asyncProperty(graphArbitrary, async workflow => {
        const app = await startApp();
        const runId = await startRun(app, workflow);
        await app.platform.clock.advance(60_000);
        assertRun(await app.runs.getRun(runId), workflow);
      }),
      { seed: 5, numRuns: 150 },
    );
  }

  it('ends with one finished step per node', () =>
    assertForRandomRuns((run, { nodes }) => {
      const finishedSteps = run.steps.filter(({ status }) =>
        ['ok', 'error', 'skipped'].includes(status),
      );
      expect(finishedSteps.map(({ nodeId }) => nodeId).sort()).toEqual(
        nodes.map(({ id }) => id).sort(),
      );
    }));

  it('runs a node only after its executed predecessors', () =>
    assertForRandomRuns((run, { edges }) => {
      const executedIds = run.steps
        .filter(({ status }) => status !== 'skipped')
        .map(({ nodeId }) => nodeId);
      const reversedEdges = edges.filter(
        ({ fromNodeId, toNodeId }) =>
          executedIds.includes(toNodeId) &&
          executedIds.indexOf(fromNodeId) > executedIds.indexOf(toNodeId),
      );
      expect(reversedEdges).toEqual([]);
    }));

  it('runs every node that has a taken edge, unless a timeout expired', () =>
    assertForRandomRuns((run, { edges }) => {
      fc.pre(run.steps.every(({ takenPort }) => takenPort !== 'timeout'));
      const takenEdges = edges.filter(
        ({ fromNodeId, fromPort }) =>
          getStep(run, fromNodeId).takenPort === fromPort,
      );
      const executedIds = run.steps
        .filter(({ status }) => status !== 'skipped')
        .map(({ nodeId }) => nodeId);
      expect(new Set(executedIds)).toEqual(
        new Set(['T', ...takenEdges.map(({ toNodeId }) => toNodeId)]),
      );
    }));
});
