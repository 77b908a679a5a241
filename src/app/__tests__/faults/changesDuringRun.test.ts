import { createValueNode } from '../../../../dev/testing/sampleNodes';
import { restartApp, startApp } from '../../../../dev/testing/testApp';
import {
  createLoggingWorkflow,
  injectAtEachWrite,
  listInsertedLabels,
  TABLE_NAME,
} from '../../../../dev/testing/faults';
import { getTable } from '../../../../dev/testing/tables';
import {
  createNotificationWorkflow,
  deliverNotification,
  enableWorkflowTrigger,
  listRuns,
} from '../../../../dev/testing/triggers';

const workflow = createLoggingWorkflow();
const scenario = {
  async prepare(app) {
    await app.tables.createTable(TABLE_NAME);
    await enableWorkflowTrigger(app, workflow);
  },
  act: app => deliverNotification(app),
};

describe('at each write of a run', () => {
  it('an edit leaves the run on its snapshot', async () => {
    const edited = {
      ...createNotificationWorkflow({}, createValueNode('Other')),
      id: workflow.id,
    };
    for (const app of await injectAtEachWrite(scenario, ({ workflows }) =>
      workflows.saveWorkflow(edited),
    )) {
      expect(await listInsertedLabels(app)).toEqual(['A', 'B']);
    }
  });

  it.each([
    ['disabling', ({ workflows }) => workflows.setEnabled(workflow.id, false)],
    ['deleting', ({ workflows }) => workflows.deleteWorkflow(workflow.id)],
  ])(
    '%s the workflow lets the run do all of its steps or none',
    async (_name, injectFault) => {
      for (const app of await injectAtEachWrite(scenario, injectFault)) {
        const [{ status }] = await listRuns(app);
        expect([
          ['succeeded', ['A', 'B']],
          ['cancelled', []],
        ]).toContainEqual([status, await listInsertedLabels(app)]);
      }
    },
  );

  it('deleting the table leaves a row count that matches the rows', async () => {
    for (const app of await injectAtEachWrite(scenario, current =>
      current.tables.deleteTable(getTable(current, TABLE_NAME).id),
    )) {
      const restartedApp = await restartApp(app);
      expect(await listInsertedLabels(restartedApp)).toHaveLength(
        restartedApp.tables.findTable(TABLE_NAME)?.rowCount ?? 0,
      );
    }
  });

  it('Clear all data leaves the storage of a fresh install', async () => {
    const { entries } = (await startApp()).platform.keyValueStore;
    for (const app of await injectAtEachWrite(scenario, ({ clearAllData }) =>
      clearAllData(),
    )) {
      expect(app.platform.keyValueStore.entries).toEqual(entries);
    }
  });
});
