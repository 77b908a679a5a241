import { createNode, createWorkflow } from '../../../../dev/testing/factories';
import {
  saveEnabledWorkflow,
  type TestApp,
} from '../../../../dev/testing/testApp';
import type { Workflow, WorkflowNode } from '../../../model/workflow';
import type { AppServices } from '../../appServices';

export const PORT = 8787;

interface WebhookSetup {
  token: string;
  workflow: Workflow;
}

/** Enables the listener, and a workflow on /hook. */
export async function enableWebhook(
  app: AppServices,
  ...nodes: WorkflowNode[]
): Promise<WebhookSetup> {
  const workflow = createWorkflow([
    createNode('trigger.webhook', 'Hook', { path: '/hook' }),
    ...nodes,
  ]);
  await saveEnabledWorkflow(app, workflow);
  await app.webhooks.setEnabled(true);
  return { token: app.webhooks.state.getState().token!, workflow };
}

export function formatRequest(
  requestLine: string,
  headers: string[] = [],
  body = '',
): string {
  return [`${requestLine} HTTP/1.1`, 'Host: phone', ...headers, '', body].join(
    '\r\n',
  );
}

/** Opens a connection, sends each piece as one read, and waits for the response. */
export async function sendPieces(
  { platform }: TestApp,
  ...pieces: (string | Uint8Array)[]
) {
  const client = platform.tcpServer.connect(PORT);
  pieces.forEach(piece => client.send(piece));
  await platform.clock.advance(0);
  return client;
}

export function listStatuses(responseText: string): number[] {
  return [...responseText.matchAll(/^HTTP\/1\.1 (\d{3})/gm)].map(([, status]) =>
    Number(status),
  );
}

/** Resolves to the payload of the run whose id is in `responseText`. */
export async function getPayload(app: AppServices, responseText: string) {
  const { runId } = JSON.parse(/\{.*\}/.exec(responseText)![0]);
  return (await app.runs.waitForRun(runId)).triggerPayload;
}
