import { createNode } from './factories';
import { createNotifyNode } from './sampleNodes';
import { readAllRows } from './tables';
import { restartApp, startApp, type TestApp } from './testApp';
import { createNotificationWorkflow } from './triggers';

interface FaultScenario {
  prepare?(app: TestApp): Promise<unknown>;
  /** The operation whose writes the fault hits. */
  act(app: TestApp): Promise<unknown>;
}

export const TABLE_NAME = 'log';

export function createInsertNode(label: string) {
  return createNode('store.insert', label, {
    table: TABLE_NAME,
    values: { step: label, text: '{{T.text}}' },
  });
}

/** Notification → insert `A` → notify → insert `B`. */
export function createLoggingWorkflow() {
  return createNotificationWorkflow(
    {},
    createInsertNode('A'),
    createNotifyNode('Notify'),
    createInsertNode('B'),
  );
}

/** Lists the labels of the steps that inserted a row, oldest first. */
export async function listInsertedLabels(app: TestApp) {
  const rows = app.tables.findTable(TABLE_NAME)
    ? await readAllRows(app, TABLE_NAME)
    : [];
  return rows.map(({ values }) => values.step).reverse();
}

/** Resolves to one app per write of the scenario, restarted after dying at that write. */
export async function killAtEachWrite({ prepare, act }: FaultScenario) {
  const outcomes: { app: TestApp; isAcknowledged: boolean }[] = [];
  for (let isHalted = true; isHalted;) {
    const app = await startApp();
    await prepare?.(app);
    await app.platform.clock.advance(0);
    app.platform.keyValueStore.haltAtWrite(outcomes.length + 1);
    let isAcknowledged = false;
    void act(app).then(() => (isAcknowledged = true));
    await app.platform.clock.advance(0);
    await app.platform.clock.advance(0);
    isHalted = app.platform.keyValueStore.isHalted();
    const restartedApp = await restartApp(app);
    await app.platform.clock.advance(0);
    outcomes.push({ app: restartedApp, isAcknowledged });
  }
  return outcomes;
}

/** Resolves to one app per write of the scenario, with `injectFault` called during that write. */
export async function injectAtEachWrite(
  { prepare, act }: FaultScenario,
  injectFault: (app: TestApp) => Promise<unknown> | void,
) {
  const apps: TestApp[] = [];
  while (true) {
    const app = await startApp();
    await prepare?.(app);
    await app.platform.clock.advance(0);
    let remainingWriteCount = apps.length + 1;
    let faultResult: unknown;
    app.platform.keyValueStore.beforeWrite = () => {
      if (--remainingWriteCount === 0) {
        faultResult = injectFault(app);
      }
    };
    await act(app);
    await app.platform.clock.advance(60_000);
    await faultResult;
    if (remainingWriteCount > 0) {
      return apps;
    }
    apps.push(app);
  }
}
