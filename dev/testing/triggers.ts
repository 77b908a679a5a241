import type { JsonObject } from '../../src/model/json';
import type { RunSummary } from '../../src/model/run';
import type { Workflow, WorkflowNode } from '../../src/model/workflow';
import type { IncomingNotification } from '../../src/platform/notifications';
import { createNode, createWorkflow } from './factories';
import { saveEnabledWorkflow, startApp, type TestApp } from './testApp';

export const MESSAGES_PACKAGE = 'com.example.messages';

/** A notification trigger labelled `T` that watches Messages, followed by a chain of `nodes`. */
export function createNotificationWorkflow(
  config: JsonObject = {},
  ...nodes: WorkflowNode[]
): Workflow {
  return createWorkflow([
    createNode('trigger.notification', 'T', {
      packages: [MESSAGES_PACKAGE],
      ...config,
    }),
    ...nodes,
  ]);
}

/** A schedule trigger labelled `T`, followed by a chain of `nodes`. */
export function createScheduleWorkflow(
  config: JsonObject,
  ...nodes: WorkflowNode[]
): Workflow {
  return createWorkflow([
    createNode('trigger.schedule', 'T', config),
    ...nodes,
  ]);
}

/** Saves and enables `workflow`, and waits until its trigger is registered. */
export async function enableWorkflowTrigger(
  app: TestApp,
  workflow: Workflow,
): Promise<Workflow> {
  await saveEnabledWorkflow(app, workflow);
  await app.platform.clock.advance(0);
  return workflow;
}

/** Starts an app with an enabled notification workflow that runs a chain of `nodes`. */
export async function startNotificationApp(
  config: JsonObject = {},
  ...nodes: WorkflowNode[]
) {
  const app = await startApp();
  const workflow = await enableWorkflowTrigger(
    app,
    createNotificationWorkflow(config, ...nodes),
  );
  const { clock, phone, keyValueStore } = app.platform;
  return { app, workflow, clock, phone, keyValueStore };
}

/** Posts a notification of another app, and waits for the runs that need no timer. */
export async function deliverNotification(
  { platform }: TestApp,
  fields?: Partial<IncomingNotification>,
): Promise<IncomingNotification> {
  const notification =
    platform.notificationListener.receiveNotification(fields);
  await platform.clock.advance(0);
  return notification;
}

/** Lists up to 50 runs, oldest first. */
export async function listRuns(app: TestApp): Promise<RunSummary[]> {
  return (await app.runs.listRuns({})).summaries.reverse();
}
