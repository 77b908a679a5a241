import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../dev/testing/factories';
import { createValueNode } from '../../../dev/testing/sampleNodes';
import {
  restartApp,
  saveEnabledWorkflow,
  startApp,
} from '../../../dev/testing/testApp';

const validWorkflow = createManualWorkflow(createValueNode('Set'));
const twoTriggerWorkflow = {
  ...validWorkflow,
  nodes: [...validWorkflow.nodes, createNode('trigger.manual', 'Second')],
};

describe('saving', () => {
  it('keeps an incomplete workflow across a restart', async () => {
    const app = await startApp();
    const { workflow } = await app.workflows.saveWorkflow(
      createWorkflow([createNode('logic.if', 'If')]),
    );
    expect((await restartApp(app)).workflows.state.getState()).toEqual([
      workflow,
    ]);
  });

  it('disables an enabled workflow that became invalid, with the reason', async () => {
    const app = await startApp();
    await saveEnabledWorkflow(app, validWorkflow);
    expect(await app.workflows.saveWorkflow(twoTriggerWorkflow)).toMatchObject({
      workflow: { enabled: false },
      disabledReason: 'Only one trigger allowed',
    });
  });

  it('keeps a valid workflow enabled, whatever the draft says', async () => {
    const app = await startApp();
    await saveEnabledWorkflow(app, validWorkflow);
    expect(
      (await app.workflows.saveWorkflow({ ...validWorkflow, enabled: false }))
        .workflow.enabled,
    ).toBe(true);
  });

  it('does not show a workflow as saved when the write fails', async () => {
    const app = await startApp();
    app.platform.keyValueStore.setDiskFull(true);
    await expect(app.workflows.saveWorkflow(validWorkflow)).rejects.toThrow(
      'engine.writeFailed',
    );
    expect(app.workflows.state.getState()).toEqual([]);
  });

  it.each(['', ' ', 'x'.repeat(61)])('refuses the name "%s"', async name => {
    await expect(
      (await startApp()).workflows.saveWorkflow({ ...validWorkflow, name }),
    ).rejects.toThrow('validation.refused');
  });
});

describe('enabling', () => {
  it('is refused with the reason for an invalid workflow', async () => {
    await expect(
      saveEnabledWorkflow(await startApp(), twoTriggerWorkflow),
    ).rejects.toThrow('Only one trigger allowed');
  });
});

describe('duplicating', () => {
  it('adds a disabled copy with its own name', async () => {
    const app = await startApp();
    await saveEnabledWorkflow(app, validWorkflow);
    await app.workflows.duplicateWorkflow(validWorkflow.id);
    expect(
      await app.workflows.duplicateWorkflow(validWorkflow.id),
    ).toMatchObject({
      name: 'Test workflow copy 2',
      enabled: false,
      nodes: validWorkflow.nodes,
    });
  });
});

describe('deleting', () => {
  it('lasts across a restart', async () => {
    const app = await startApp();
    await app.workflows.saveWorkflow(validWorkflow);
    await app.workflows.deleteWorkflow(validWorkflow.id);
    expect((await restartApp(app)).workflows.state.getState()).toEqual([]);
  });

  it('drops the id from the stored index, also after a restart', async () => {
    const app = await startApp();
    await app.workflows.saveWorkflow(validWorkflow);
    await app.workflows.deleteWorkflow(validWorkflow.id);
    const restartedApp = await restartApp(app);
    await restartedApp.workflows.saveWorkflow({ ...validWorkflow, id: 'new' });
    expect(restartedApp.platform.keyValueStore.entries.get('workflows')).toBe(
      '["new"]',
    );
  });

  it('forgets the cost acknowledgements', async () => {
    const app = await startApp();
    await app.workflows.saveWorkflow(validWorkflow);
    await app.workflows.updateLocalState(validWorkflow.id, {
      costAcknowledgements: ['Set'],
    });
    await app.workflows.deleteWorkflow(validWorkflow.id);
    expect(
      (await app.workflows.getLocalState(validWorkflow.id))
        .costAcknowledgements,
    ).toEqual([]);
  });
});
