import {
  createManualWorkflow,
  createWorkflow,
} from '../../../../dev/testing/factories';
import {
  createDelayNode,
  createValueNode,
  listPostedTitles,
} from '../../../../dev/testing/sampleNodes';
import { runWorkflow } from '../../../../dev/testing/testApp';
import {
  createInsertNode,
  createLoggingWorkflow,
  killAtEachWrite,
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

const listNames = app => app.workflows.state.getState().map(({ name }) => name);

describe('process death at each write', () => {
  it('of a save leaves the old or the acknowledged workflow', async () => {
    const workflow = createManualWorkflow(createValueNode('Set'));
    // Long enough to be stored in chunks.
    const edited = {
      ...createManualWorkflow(createValueNode('Set', 'x'.repeat(700_000))),
      id: workflow.id,
    };
    const outcomes = await killAtEachWrite({
      prepare: app => app.workflows.saveWorkflow(workflow),
      act: app => app.workflows.saveWorkflow(edited),
    });
    for (const { app, isAcknowledged } of outcomes) {
      expect(app.workflows.findWorkflow(workflow.id)?.nodes).toEqual(
        (isAcknowledged ? edited : workflow).nodes,
      );
    }
  });

  it('of an import adds all workflows or none', async () => {
    const workflows = ['A', 'B'].map(name => createWorkflow([], { name }));
    for (const { app, isAcknowledged } of await killAtEachWrite({
      act: ({ workflows: service }) => service.addWorkflows(workflows),
    })) {
      expect(listNames(app)).toEqual(isAcknowledged ? ['A', 'B'] : []);
    }
  });

  describe('of a triggered run with inserts', () => {
    const scenario = {
      prepare: app => enableWorkflowTrigger(app, createLoggingWorkflow()),
      act: app => deliverNotification(app),
    };

    it('leaves exactly one run, succeeded or interrupted', async () => {
      for (const { app } of await killAtEachWrite(scenario)) {
        expect(
          (await listRuns(app)).map(({ status, error }) => error ?? status),
        ).toEqual([expect.stringMatching(/^(succeeded|Interrupted)$/)]);
      }
    });

    it('repeats no effect', async () => {
      for (const { app } of await killAtEachWrite(scenario)) {
        expect([[], ['A'], ['A', 'B']]).toContainEqual(
          await listInsertedLabels(app),
        );
        expect(
          listPostedTitles(app.platform).filter(title => title === 'Notify')
            .length,
        ).toBeLessThanOrEqual(1);
      }
    });

    it('keeps the row of every step that is logged as ok', async () => {
      for (const { app } of await killAtEachWrite(scenario)) {
        const run = await app.runs.findLatestRun({});
        const loggedLabels = run!.steps
          .filter(
            ({ type, status }) => type === 'store.insert' && status === 'ok',
          )
          .map(({ label }) => label);
        expect(await listInsertedLabels(app)).toEqual(
          expect.arrayContaining(loggedLabels),
        );
      }
    });
  });

  it('before a delay ends leaves a run that resumes once', async () => {
    const outcomes = await killAtEachWrite({
      prepare: app =>
        enableWorkflowTrigger(
          app,
          createNotificationWorkflow(
            {},
            createDelayNode('Wait', 3_600_000),
            createInsertNode('A'),
          ),
        ),
      act: app => deliverNotification(app),
    });
    for (const { app } of outcomes) {
      await app.platform.clock.advance(7_200_000);
      expect(await listInsertedLabels(app)).toEqual(['A']);
    }
  });

  it('after a delay ends repeats no effect from before or after it', async () => {
    const outcomes = await killAtEachWrite({
      async prepare(app) {
        await enableWorkflowTrigger(
          app,
          createNotificationWorkflow(
            {},
            createInsertNode('A'),
            createDelayNode('Wait', 3_600_000),
            createInsertNode('B'),
          ),
        );
        await deliverNotification(app);
        app.platform.clock.setTime(app.platform.clock.now() + 3_599_999);
      },
      async act(app) {
        app.platform.clock.setTime(app.platform.clock.now() + 1);
        app.runs.resumeDueRuns();
      },
    });
    for (const { app } of outcomes) {
      const [{ status }] = await listRuns(app);
      expect(
        status === 'succeeded' ? [['A', 'B']] : [['A'], ['A', 'B']],
      ).toContainEqual(await listInsertedLabels(app));
    }
  });

  it('of pruning leaves a count that matches the readable runs', async () => {
    const workflow = createManualWorkflow(createValueNode('Set'));
    const outcomes = await killAtEachWrite({
      prepare: app =>
        Promise.all([1, 2, 3, 4, 5].map(() => runWorkflow(app, workflow))),
      act: app =>
        app.settings.update(settings => ({ ...settings, maxRunsKept: 2 })),
    });
    for (const { app, isAcknowledged } of outcomes) {
      const runs = await Promise.all(
        (await listRuns(app)).map(({ id }) => app.runs.getRun(id)),
      );
      const expectedCount = isAcknowledged ? 2 : 5;
      expect([
        runs.filter(Boolean).length,
        app.runs.state.getState().runCount,
      ]).toEqual([expectedCount, expectedCount]);
    }
  });

  it('of a table rename leaves the table and its workflow with one name', async () => {
    const workflow = createManualWorkflow(createInsertNode('A'));
    const outcomes = await killAtEachWrite({
      prepare: app =>
        Promise.all([
          app.workflows.saveWorkflow(workflow),
          app.tables.insertRow(TABLE_NAME, { step: 'A' }),
        ]),
      act: app =>
        app.tables.renameTable(getTable(app, TABLE_NAME).id, 'renamed'),
    });
    for (const { app, isAcknowledged } of outcomes) {
      const expectedName = isAcknowledged ? 'renamed' : TABLE_NAME;
      expect([
        app.tables.state.getState()[0].name,
        app.workflows.findWorkflow(workflow.id)?.nodes[1].config.table,
      ]).toEqual([expectedName, expectedName]);
    }
  });

  describe('of Clear all data', () => {
    const scenario = {
      async prepare(app) {
        await app.ai.saveKey('openai', 'test-key');
        await enableWorkflowTrigger(
          app,
          createNotificationWorkflow(
            {},
            createInsertNode('A'),
            createDelayNode('Wait', 60_000),
          ),
        );
        await deliverNotification(app);
      },
      act: app => app.clearAllData(),
    };

    it('leaves all data or none', async () => {
      for (const { app } of await killAtEachWrite(scenario)) {
        const counts = [
          listNames(app).length,
          (await listRuns(app)).length,
          (await listInsertedLabels(app)).length,
        ];
        expect([
          [0, 0, 0],
          [1, 1, 1],
        ]).toContainEqual(counts);
      }
    });

    it('leaves no key behind the deleted data', async () => {
      const outcomes = (await killAtEachWrite(scenario)).filter(
        ({ app }) => listNames(app).length === 0,
      );
      expect(
        new Set(
          outcomes.map(({ app }) =>
            JSON.stringify(app.platform.phone.getState().secrets),
          ),
        ),
      ).toEqual(new Set(['{}']));
    });
  });
});
