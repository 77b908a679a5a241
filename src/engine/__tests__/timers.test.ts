import {
  createEdge,
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../dev/testing/factories';
import {
  createDelayNode,
  createNotifyNode,
  createValueNode,
  delayNotifySteps,
} from '../../../dev/testing/sampleNodes';
import {
  getStep,
  getStepStatuses,
  runWorkflow,
  startApp,
  startRun,
} from '../../../dev/testing/testApp';
import type { Edge, WorkflowNode } from '../../model/workflow';

const createTimeoutNode = (label: string, limitMs: number) =>
  createNode('logic.timeout', label, { limitMs });

/** Runs the graph for `durationMs`. Each notify step takes 10 s. */
async function runGraphFor(
  durationMs: number,
  nodes: WorkflowNode[],
  edges: Edge[],
) {
  const app = await startApp();
  delayNotifySteps(app.platform, 10_000);
  const runId = await startRun(
    app,
    createWorkflow([createNode('trigger.manual', 'T'), ...nodes], { edges }),
  );
  await app.platform.clock.advance(durationMs);
  return (await app.runs.getRun(runId))!;
}

describe('delay', () => {
  const nodes = [
    createDelayNode('Wait', 60_000),
    createValueNode('After'),
    createValueNode('Other'),
  ];
  const edges = [
    createEdge('T', 'Wait'),
    createEdge('Wait', 'After'),
    createEdge('T', 'Other'),
  ];

  it('suspends only its own branch', async () => {
    const run = await runGraphFor(59_999, nodes, edges);
    expect(getStepStatuses(run)).toMatchObject({
      Wait: 'running',
      After: 'pending',
      Other: 'ok',
    });
  });

  it('leaves the run running, with the time at which it resumes', async () => {
    expect(await runGraphFor(0, nodes, edges)).toMatchObject({
      status: 'running',
      resumeAt: '2027-01-11T09:01:00.000Z',
    });
  });

  it('continues once the duration has passed', async () => {
    expect(await runGraphFor(60_000, nodes, edges)).toMatchObject({
      status: 'succeeded',
      resumeAt: null,
    });
  });

  it('is skipped on request in a test run', async () => {
    const app = await startApp();
    const workflow = createManualWorkflow(createDelayNode('Wait', 60_000));
    const runId = await app.runs.startRun({
      workflow,
      origin: 'test',
      triggerPayload: {},
      shouldSkipDelays: true,
    });
    expect((await app.runs.waitForRun(runId)).status).toBe('succeeded');
  });
});

describe('timeout', () => {
  const handledEdges = [
    createEdge('T', 'Limit'),
    createEdge('Limit', 'Slow'),
    createEdge('Slow', 'Next'),
    createEdge('Limit', 'Late', 'timeout'),
  ];
  const createNodes = (
    limitMs: number,
    slowNode = createNotifyNode('Slow'),
  ) => [
    createTimeoutNode('Limit', limitMs),
    slowNode,
    createValueNode('Next'),
    createValueNode('Late'),
  ];

  it('leaves the timeout port untaken when the branch is in time', async () => {
    const run = await runGraphFor(10_000, createNodes(15_000), handledEdges);
    expect(getStepStatuses(run)).toMatchObject({
      Slow: 'ok',
      Next: 'ok',
      Late: 'skipped',
    });
  });

  it('aborts the current step, skips the rest and takes the timeout port', async () => {
    const run = await runGraphFor(5000, createNodes(5000), handledEdges);
    expect(run.steps.slice(2)).toMatchObject([
      { label: 'Slow', status: 'error', error: 'Timed out' },
      { label: 'Next', status: 'skipped' },
      { label: 'Late', status: 'ok' },
    ]);
  });

  it('succeeds on expiry when the timeout port is connected', async () => {
    expect(
      (await runGraphFor(5000, createNodes(5000), handledEdges)).status,
    ).toBe('succeeded');
  });

  it('fails on expiry when the timeout port is unconnected', async () => {
    const run = await runGraphFor(
      5000,
      createNodes(5000),
      handledEdges.slice(0, 3),
    );
    expect(run).toMatchObject({ status: 'failed', error: 'Limit: Timed out' });
  });

  it('does not take the error port of the aborted step', async () => {
    const run = await runGraphFor(
      5000,
      [...createNodes(5000), createValueNode('Handler')],
      [...handledEdges, createEdge('Slow', 'Handler', 'error')],
    );
    expect(getStep(run, 'Handler').status).toBe('skipped');
  });

  it('interrupts a wrapped delay', async () => {
    const run = await runGraphFor(
      5000,
      createNodes(5000, createDelayNode('Slow', 60_000)),
      handledEdges,
    );
    expect(getStepStatuses(run)).toMatchObject({ Slow: 'error', Late: 'ok' });
  });

  it('is extended by the time that an unwrapped step takes', async () => {
    const run = await runGraphFor(
      20_000,
      [...createNodes(15_000), createNotifyNode('Unwrapped')],
      [...handledEdges, createEdge('T', 'Unwrapped')],
    );
    expect(getStepStatuses(run)).toMatchObject({
      Unwrapped: 'ok',
      Slow: 'ok',
      Late: 'skipped',
    });
  });

  it('does not wrap a node that the timeout port also reaches', async () => {
    const run = await runGraphFor(5000, createNodes(5000), [
      ...handledEdges,
      createEdge('Late', 'Next'),
    ]);
    expect(getStep(run, 'Next').status).toBe('ok');
  });

  it.each([
    ['inner', 8000, 3000, { Late: 'ok', 'Outer late': 'skipped' }],
    ['outer', 3000, 8000, { Late: 'skipped', 'Outer late': 'ok' }],
  ])(
    'takes only the port of the %s timeout when that expires first',
    async (_name, outerMs, innerMs, expected) => {
      const run = await runGraphFor(
        20_000,
        [
          createTimeoutNode('Outer', outerMs),
          createValueNode('Outer late'),
          ...createNodes(innerMs),
        ],
        [
          createEdge('T', 'Outer'),
          createEdge('Outer', 'Limit'),
          createEdge('Outer', 'Outer late', 'timeout'),
          ...handledEdges.slice(1),
        ],
      );
      expect(getStepStatuses(run)).toMatchObject(expected);
    },
  );
});

describe('limits', () => {
  const createChain = (stepCount: number) =>
    createManualWorkflow(
      ...Array.from({ length: stepCount - 1 }, (_, index) =>
        createValueNode(`N${index}`),
      ),
    );

  it.each([
    [200, 'succeeded'],
    [201, 'timed_out'],
  ])('ends a chain of %i steps as %s', async (stepCount, status) => {
    expect(
      await runWorkflow(await startApp(), createChain(stepCount)),
    ).toMatchObject({ status, executedStepCount: 200 });
  });

  it('times out after 10 minutes of execution, summed across a delay', async () => {
    const app = await startApp();
    delayNotifySteps(app.platform, 6 * 60_000);
    const runId = await startRun(
      app,
      createManualWorkflow(
        createNotifyNode('A'),
        createDelayNode('Wait', 60_000),
        createNotifyNode('B'),
      ),
    );
    await app.platform.clock.advance(11 * 60_000);
    expect(await app.runs.getRun(runId)).toMatchObject({
      status: 'timed_out',
      endedAt: '2027-01-11T09:11:00.000Z',
    });
  });

  it('does not count waiting toward the time limit', async () => {
    const run = await runGraphFor(
      3_600_000,
      [createDelayNode('Wait', 3_600_000), createValueNode('After')],
      [createEdge('T', 'Wait'), createEdge('Wait', 'After')],
    );
    expect(run.status).toBe('succeeded');
  });
});
