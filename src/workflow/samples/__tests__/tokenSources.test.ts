import {
  createEdge,
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import { runWorkflow, startApp } from '../../../../dev/testing/testApp';
import type { Workflow } from '../../../model/workflow';
import { listTokenSuggestions, listUpstreamOptions } from '../suggestions';
import {
  listTokenSources,
  resolveSample,
  type SampleData,
} from '../tokenSources';

const alertNode = createNode('trigger.notification', 'Alert');
const amountNode = createNode('data.extractNumber', 'Amount', {
  source: '{{T.text}}',
});
const targetNode = createNode('device.notify', 'Target');

function listSources(workflow: Workflow, data: Partial<SampleData> = {}) {
  return listTokenSources(workflow, 'Target', {
    triedOutputs: new Map(),
    latestRun: null,
    samplePayload: null,
    summaryContext: { getAppLabel: name => name, nowMs: 0 },
    nowValue: { date: '2027-01-11' },
    ...data,
  });
}

async function runAmountWorkflow(text: string) {
  const workflow = createManualWorkflow(amountNode);
  return runWorkflow(await startApp(), workflow, { text });
}

describe('listTokenSources', () => {
  const workflow = createManualWorkflow(amountNode, targetNode);

  it('lists upstream nodes nearest first, then now, and no downstream node', () => {
    const sources = listSources(
      createManualWorkflow(
        amountNode,
        targetNode,
        createNode('logic.delay', 'Later'),
      ),
    );
    expect(sources.map(({ name }) => name)).toEqual(['Amount', 'T', 'now']);
  });

  it('takes values from the latest run by node id, also after a rename', async () => {
    const latestRun = await runAmountWorkflow('Paid $7.25');
    const sources = listSources(
      createManualWorkflow({ ...amountNode, label: 'Price' }, targetNode),
      { latestRun },
    );
    expect(resolveSample(sources, '{{Price.value}}')).toBe(7.25);
  });

  it('marks a value that the log of the latest run truncated', async () => {
    const latestRun = await runAmountWorkflow(
      `Paid $7.25 ${'x'.repeat(40_000)}`,
    );
    const sources = listSources(workflow, { latestRun });
    expect(sources.find(({ name }) => name === 'T')?.origin).toBe(
      'truncatedRun',
    );
  });

  it('prefers the output of Try it to the latest run', async () => {
    const sources = listSources(workflow, {
      latestRun: await runAmountWorkflow('Paid $7.25'),
      triedOutputs: new Map([['Amount', { value: 3 }]]),
    });
    expect(sources[0]).toMatchObject({ origin: 'tried', value: { value: 3 } });
  });

  it('uses examples for a node that failed in the latest run', async () => {
    const latestRun = await runAmountWorkflow('No number');
    const [source] = listSources(workflow, { latestRun });
    expect(source).toMatchObject({
      origin: 'example',
      value: { value: expect.any(Number) },
    });
  });

  it('adds a declared field that an older output lacks', () => {
    const extractNode = createNode('ai.prompt', 'Details', {
      mode: 'extract',
      fields: [
        { name: 'shop', type: 'text' },
        { name: 'total', type: 'number' },
      ],
    });
    const [source] = listSources(
      createManualWorkflow(extractNode, targetNode),
      { triedOutputs: new Map([['Details', { fields: { shop: null } }]]) },
    );
    expect(source?.value).toMatchObject({
      fields: { shop: null, total: expect.any(Number) },
    });
  });

  it('uses the remembered sample payload for the trigger', () => {
    const sources = listSources(createWorkflow([alertNode, targetNode]), {
      samplePayload: { text: 'Remembered' },
    });
    expect(resolveSample(sources, 'Got: {{alert.text}}')).toBe(
      'Got: Remembered',
    );
  });

  it('offers only error and errorCode behind an error edge', () => {
    const [source] = listSources({
      ...workflow,
      edges: [createEdge('Amount', 'Target', 'error')],
    });
    expect(Object.keys(source?.value ?? {})).toEqual(['error', 'errorCode']);
  });

  it('offers no error when the error edge leads elsewhere', () => {
    const [source] = listSources({
      ...workflow,
      edges: [...workflow.edges, createEdge('Amount', 'Other', 'error')],
    });
    expect(source?.value).not.toHaveProperty('error');
  });

  it('gives a variable the value of its nearest setter', () => {
    const sources = listSources(
      createManualWorkflow(
        createNode('data.set', 'First', { name: 'total' }),
        createNode('data.set', 'Second', { name: 'Total' }),
        targetNode,
      ),
      {
        triedOutputs: new Map([
          ['First', { value: 1 }],
          ['Second', { value: 2 }],
        ]),
      },
    );
    expect(resolveSample(sources, '{{total}}')).toBe(2);
  });
});

describe('listTokenSuggestions', () => {
  function listLabels(...nodes: Workflow['nodes']) {
    const sources = listSources(createWorkflow([...nodes, targetNode]));
    return listTokenSuggestions(sources).map(({ label }) => label);
  }

  it('names a result by its node, and a trigger field by its key', () => {
    expect(listLabels(alertNode, amountNode)).toEqual(
      expect.arrayContaining(['Amount', 'text', 'title']),
    );
  });

  it('offers a classification once', () => {
    expect(
      listLabels(createNode('ai.prompt', 'Category', { mode: 'classify' })),
    ).toEqual(['Category']);
  });

  it('names other outputs by node and key, and omits a row id', () => {
    expect(
      listLabels(createNode('store.insert', 'Save', { values: { total: 1 } })),
    ).toEqual(['Save.total']);
  });

  it('offers a variable in place of the nodes that set it', () => {
    expect(
      listLabels(
        createNode('data.set', 'First', { name: 'total' }),
        createNode('data.set', 'Second', { name: 'total' }),
      ),
    ).toEqual(['total']);
  });
});

describe('listUpstreamOptions', () => {
  it('lists the classification labels that are not in use', () => {
    const classifyNode = createNode('ai.prompt', 'Category', {
      mode: 'classify',
      labels: ['Food', 'Bills'],
    });
    const sources = listSources(createManualWorkflow(classifyNode, targetNode));
    expect(listUpstreamOptions(sources, ['food'])).toEqual(['Bills']);
  });
});
