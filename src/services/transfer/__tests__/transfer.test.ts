import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import {
  runWorkflow,
  saveEnabledWorkflow,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { MAX_IMPORT_BYTES } from '../../../model/limits';
import type { Workflow } from '../../../model/workflow';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { getConfig, getDefinition } from '../../../nodes/registry';
import {
  createExportDocument,
  saveWorkflowsToFile,
  shareWorkflows,
} from '../exportWorkflows';
import { pickImportFile } from '../importWorkflows';

const WORKFLOW = createWorkflow(
  [
    createNode('trigger.manual', '開始'),
    createNode('data.set', 'Цена', { name: 'price', expression: '7' }),
    createNode('device.notify', 'تنبيه 🔔', { text: '{{Цена.value}}\nend' }),
  ],
  { name: 'Überblick' },
);

let app: TestApp;
beforeEach(async () => {
  app = await startApp();
});

function exportText(...workflows: Workflow[]) {
  return createExportDocument(app, workflows).content;
}

function reviewText(text: string) {
  app.platform.documentStorage.setNextPick(text);
  return pickImportFile(app);
}

async function importText(text: string) {
  return app.workflows.addWorkflows((await reviewText(text))!.workflows);
}

describe('export', () => {
  it('names the file of one workflow after it', async () => {
    await shareWorkflows(app, [WORKFLOW]);
    expect(app.platform.phone.getState().sharedDocuments).toMatchObject([
      { fileName: 'Überblick.cuewire.json', mimeType: 'application/json' },
    ]);
  });

  it('reports a dismissed save dialog', async () => {
    app.platform.documentStorage.shouldDismissSave = true;
    expect(await saveWorkflowsToFile(app, [WORKFLOW])).toBe(false);
  });

  it('includes the status of the last run', async () => {
    await runWorkflow(app, WORKFLOW);
    expect(JSON.parse(exportText(WORKFLOW)).workflows[0].lastRunStatus).toBe(
      'succeeded',
    );
  });

  it('refuses to write a file that the import would refuse', () => {
    const text = 'x'.repeat(MAX_IMPORT_BYTES);
    const workflow = createManualWorkflow(
      createNode('device.notify', 'Notify', { text }),
    );
    expect(() => exportText(workflow)).toThrow(
      expect.objectContaining({ code: 'transfer.exportTooLarge' }),
    );
  });

  describe.each([
    ['a header', { headers: { Authorization: 'Bearer hunter2-credential' } }],
    ['a cookie', { headers: { Cookie: 'session=hunter2-credential' } }],
    ['a query', { url: 'https://api.example/v1?api_key=hunter2-credential' }],
    ['user info', { url: 'https://me:hunter2-credential@api.example/v1' }],
  ])('with a credential typed into %s', (_name, overrides) => {
    const node = createNode('http.request', 'Call', {
      url: 'https://api.example/v1',
      ...overrides,
    });

    it('holds only the name of its secret after the form is saved', async () => {
      const config = await getDefinition(node.type).prepareConfig!(
        getConfig(node),
        app.nodeServices,
      );
      const text = exportText(createManualWorkflow({ ...node, config }));
      expect(text).toContain('{{secrets.');
      expect(text).not.toContain('hunter2');
    });

    it('omits it when the node never passed through the form', () => {
      expect(exportText(createManualWorkflow(node))).not.toContain('hunter2');
    });
  });
});

describe('import', () => {
  it('restores workflows disabled, in order and otherwise identical', async () => {
    await saveEnabledWorkflow(app, WORKFLOW);
    await app.workflows.saveWorkflow(createManualWorkflow());
    const savedWorkflows = app.workflows.state.getState();
    const text = exportText(...savedWorkflows);
    await app.clearAllData();

    await importText(text);

    expect(app.workflows.state.getState()).toEqual(
      savedWorkflows.map(workflow => ({ ...workflow, enabled: false })),
    );
  });

  it.each<[string, (text: string) => string]>([
    ['a byte-order mark', text => `\uFEFF${text}`],
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['tabs', text => JSON.stringify(JSON.parse(text), null, '\t')],
    ['no indentation', text => JSON.stringify(JSON.parse(text))],
    [
      'reversed keys',
      text =>
        JSON.stringify(JSON.parse(text), (_key, value) =>
          value?.constructor?.name === 'Object'
            ? Object.fromEntries(Object.entries(value).reverse())
            : value,
        ),
    ],
  ])('reads a file with %s identically', async (_name, rewrite) => {
    expect(await importText(rewrite(exportText(WORKFLOW)))).toEqual([WORKFLOW]);
  });

  it.each<[string, () => string, RegExp]>([
    ['truncated', () => exportText(WORKFLOW).slice(0, -40), /cut off/],
    ['empty', () => '', /is empty/],
    ['too deeply nested', () => '['.repeat(101) + ']'.repeat(101), /100/],
    ['unrelated', () => '{"name": "left-pad"}', /isn't a Cuewire export/],
    ['workflow-free', () => exportText(), /no workflows/],
    [
      'partly invalid',
      () =>
        exportText(createManualWorkflow(), WORKFLOW).replace(
          'device.notify',
          'device.teleport',
        ),
      /“Überblick”, nodes\[2\]\.type/,
    ],
  ])(
    'refuses a %s file and changes nothing',
    async (_name, getText, reason) => {
      const entries = new Map(app.platform.keyValueStore.entries);
      expect(await importText(getText()).catch(getErrorMessage)).toMatch(
        reason,
      );
      expect(app.platform.keyValueStore.entries).toEqual(entries);
    },
  );

  it('gives each name in use a number that no other workflow has', async () => {
    const workflows = ['Log', 'Log 2', 'Log 3'].map(name => ({
      ...WORKFLOW,
      id: name,
      name,
    }));
    await app.workflows.addWorkflows(workflows.slice(0, 2));
    const review = await reviewText(exportText(...workflows));
    expect(review?.workflows.map(({ name }) => name)).toEqual([
      'Log 4',
      'Log 5',
      'Log 3',
    ]);
  });

  it('accepts a file of exactly the size limit', async () => {
    const text = exportText(createManualWorkflow()).padEnd(MAX_IMPORT_BYTES);
    expect((await reviewText(text))?.workflows).toHaveLength(1);
  });

  it('refuses an oversized file without reading it', async () => {
    const readText = jest.fn();
    app.platform.documentStorage.pickDocument = async () => ({
      fileName: 'video.mp4',
      byteCount: MAX_IMPORT_BYTES + 1,
      readText,
    });
    expect(await pickImportFile(app).catch(getErrorMessage)).toMatch(/10 MB/);
    expect(readText).not.toHaveBeenCalled();
  });

  it('resolves to null when the picker is dismissed', async () => {
    expect(await pickImportFile(app)).toBeNull();
  });

  it('lists each app, host and provider once, and stores nothing', async () => {
    const workflow = createWorkflow([
      createNode('trigger.notification', 'Alert', {
        packages: ['com.example.northbank', 'org.example.absent'],
      }),
      createNode('http.request', 'A', { url: 'https://api.example/a' }),
      createNode('http.request', 'B', { url: 'https://api.example/b' }),
      createNode('ai.prompt', 'Summary', { provider: 'openai' }),
    ]);
    expect(await reviewText(exportText(workflow))).toMatchObject({
      apps: [
        { label: 'Northbank' },
        { packageName: 'org.example.absent', label: null },
      ],
      hosts: ['api.example'],
      providers: ['OpenAI'],
    });
    expect(app.workflows.state.getState()).toEqual([]);
  });

  describe('of an enabled webhook workflow that was edited since', () => {
    const original = createWorkflow(
      [
        createNode('trigger.webhook', 'Hook', { path: '/door' }),
        createNode('device.notify', 'Notify', { title: 'Before' }),
      ],
      { name: 'Front door' },
    );
    const editedNodes = [
      original.nodes[0]!,
      { ...original.nodes[1]!, config: { title: 'After' } },
    ];
    let copy: Workflow;

    beforeEach(async () => {
      await saveEnabledWorkflow(app, original);
      const text = exportText(...app.workflows.state.getState());
      await app.workflows.saveWorkflow({ ...original, nodes: editedNodes });
      copy = (await importText(text))[0]!;
    });

    it('keeps the edit, and adds a numbered, disabled copy', () => {
      expect(app.workflows.state.getState()).toMatchObject([
        { name: 'Front door 2', enabled: false, nodes: original.nodes },
        { id: original.id, enabled: true, nodes: editedNodes },
      ]);
    });

    it("refuses to enable the copy, naming the path's owner", async () => {
      expect(
        await app.workflows.setEnabled(copy.id, true).catch(getErrorMessage),
      ).toMatch(/^“Front door” already listens on \/door/);
    });
  });
});
