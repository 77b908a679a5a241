import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Run } from '../../../src/model/run';
import type { Workflow } from '../../../src/model/workflow';
import { formatExportFile } from '../../../src/workflow/exportFile';
import { startHttpServer } from '../../node/startHttpServer';
import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../testing/factories';

const PACKAGE_ROOT = join(__dirname, '../../..');
const inputDirectory = mkdtempSync(join(tmpdir(), 'cuewire-runner-'));
const doublingWorkflow = createManualWorkflow(
  createNode('data.set', 'Double', {
    name: 'doubled',
    mode: 'formula',
    expression: '{{T.count}} * 2',
  }),
);

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInputFile(fileName: string, content: string): string {
  writeFileSync(join(inputDirectory, fileName), content);
  return fileName;
}

function writeExportFile(...workflows: Workflow[]): string {
  const exportedWorkflows = workflows.map(workflow => ({
    ...workflow,
    lastRunStatus: null,
  }));
  return writeInputFile('export.json', formatExportFile(exportedWorkflows, 0));
}

function writePayloads(payloads: unknown): string[] {
  return [
    '--payloads',
    writeInputFile('payloads.json', JSON.stringify(payloads)),
  ];
}

/** Calls the npm script from `inputDirectory`, with paths relative to it. */
function spawnRunner(...args: string[]) {
  return new Promise<{ exitCode: unknown; runs: Run[]; stderr: string }>(
    resolve => {
      execFile(
        'npm',
        ['--prefix', PACKAGE_ROOT, 'run', '-s', 'workflow:run', '--', ...args],
        { cwd: inputDirectory, maxBuffer: Infinity },
        (error, stdout, stderr) => {
          const runs = stdout
            .split('\n')
            .filter(Boolean)
            .map(line => JSON.parse(line));
          resolve({ exitCode: error ? error.code : 0, runs, stderr });
        },
      );
    },
  );
}

describe('workflow runner', () => {
  it('runs the first workflow once with an empty payload by default', async () => {
    const workflow = createManualWorkflow(
      createNode('logic.delay', 'Wait', { durationMs: 1000 }),
    );
    expect(
      await spawnRunner(writeExportFile(workflow, doublingWorkflow)),
    ).toMatchObject({
      exitCode: 0,
      stderr: '',
      runs: [
        {
          workflowId: workflow.id,
          status: 'succeeded',
          isTest: false,
          triggerPayload: {},
        },
      ],
    });
  });

  it('prints one run per payload, failed ones too, and exits with 0', async () => {
    const payloadArgs = writePayloads([{ count: 'many' }, { count: 21 }]);
    expect(
      await spawnRunner(writeExportFile(doublingWorkflow), ...payloadArgs),
    ).toMatchObject({
      exitCode: 0,
      runs: [
        { status: 'failed' },
        { status: 'succeeded', steps: [{}, { output: { value: 42 } }] },
      ],
    });
  });

  it('prints a large run completely', async () => {
    const text = 'x'.repeat(2_000_000);
    const { runs } = await spawnRunner(
      writeExportFile(createManualWorkflow()),
      ...writePayloads([{ text }]),
    );
    expect(runs[0].triggerPayload.text).toHaveLength(text.length);
  });

  it('sends real HTTP requests', async () => {
    const server = await startHttpServer((_request, response) =>
      response.end('pong'),
    );
    const workflow = createManualWorkflow(
      createNode('http.request', 'Ping', {
        method: 'GET',
        url: server.origin,
        allowInsecureHttp: true,
      }),
    );
    const { runs } = await spawnRunner(writeExportFile(workflow)).finally(
      server.close,
    );
    expect(runs[0].steps[1].output).toMatchObject({
      status: 200,
      body: 'pong',
    });
  });

  it('stores --ai-key for both providers', async () => {
    const aiNodes = ['openai', 'gemini'].map(provider =>
      createNode('ai.prompt', provider, {
        provider,
        mode: 'summarize',
        prompt: 'Text',
      }),
    );
    const exportPath = writeExportFile(createManualWorkflow(...aiNodes));
    const { runs } = await spawnRunner(exportPath, '--ai-key', 'test-key');
    expect(runs[0].steps.map(({ status }) => status)).toEqual([
      'ok',
      'ok',
      'ok',
    ]);
  });

  const twoTriggerWorkflow = createWorkflow(
    [createNode('trigger.manual', 'A'), createNode('trigger.manual', 'B')],
    { edges: [] },
  );

  it.each([
    ['no file', () => [], /Usage/],
    ['a missing file', () => ['absent.json'], /absent\.json/],
    [
      'a file that is not JSON',
      () => [writeInputFile('export.json', '{')],
      /JSON/,
    ],
    ['a file without a workflow', () => [writeExportFile()], /no workflow/],
    [
      'payloads that are not objects',
      () => [writeExportFile(doublingWorkflow), ...writePayloads([1])],
      /array of objects/,
    ],
    [
      'an invalid workflow, even without payloads',
      () => [writeExportFile(twoTriggerWorkflow), ...writePayloads([])],
      /Only one trigger allowed/,
    ],
  ])('refuses %s', async (_name, createArgs, expectedReason) => {
    expect(await spawnRunner(...createArgs())).toEqual({
      exitCode: 1,
      runs: [],
      stderr: expect.stringMatching(expectedReason),
    });
  });
});
