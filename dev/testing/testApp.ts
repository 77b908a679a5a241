import { createAppServices } from '../../src/app/createAppServices';
import type { JsonObject } from '../../src/model/json';
import type { Run, Step } from '../../src/model/run';
import type { Workflow, WorkflowNode } from '../../src/model/workflow';
import type { Platform } from '../../src/platform/platform';
import type { AppServices } from '../../src/services/appServices';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import { createManualWorkflow } from './factories';

export type TestApp<AppPlatform extends Platform = FakePlatform> =
  AppServices & { platform: AppPlatform };

export function startApp(): Promise<TestApp>;
export function startApp<AppPlatform extends Platform>(
  platform: AppPlatform,
): Promise<TestApp<AppPlatform>>;
export async function startApp(
  platform: Platform = createFakePlatform({}),
): Promise<TestApp<Platform>> {
  const services = createAppServices(platform);
  await services.start();
  return { ...services, platform };
}

/** Kills the process, and starts a new one on the same phone. */
export async function restartApp({ platform }: TestApp): Promise<TestApp> {
  await platform.killProcess();
  return startApp(platform);
}

export async function saveEnabledWorkflow(
  app: AppServices,
  workflow: Workflow,
): Promise<void> {
  await app.workflows.saveWorkflow(workflow);
  await app.workflows.setEnabled(workflow.id, true);
}

/** Starts a manual run, and resolves to its id. */
export function startRun(
  app: AppServices,
  workflow: Workflow,
  triggerPayload: JsonObject = {},
): Promise<string> {
  return app.runs.startRun({ workflow, triggerPayload, origin: 'manual' });
}

/** Resolves to the finished run. With a fake clock, the run must need no timer. */
export async function runWorkflow(
  app: AppServices,
  workflow: Workflow,
  triggerPayload: JsonObject = {},
): Promise<Run> {
  return app.runs.waitForRun(await startRun(app, workflow, triggerPayload));
}

/** Runs `node` after a manual trigger labelled `T`, and resolves to its step. */
export async function runNode(
  app: AppServices,
  node: WorkflowNode,
  triggerPayload: JsonObject = {},
): Promise<Step> {
  return getStep(
    await runWorkflow(app, createManualWorkflow(node), triggerPayload),
    node.label,
  );
}

export function getStep(run: Run, label: string): Step {
  const step = run.steps.find(candidate => candidate.label === label);
  if (!step) {
    throw new Error(`Run "${run.id}" has no step labelled "${label}"`);
  }
  return step;
}

export function getStepStatuses(run: Run): Record<string, Step['status']> {
  return Object.fromEntries(
    run.steps.map(({ label, status }) => [label, status]),
  );
}
