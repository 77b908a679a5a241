import { createNode, createWorkflow } from '../../../../dev/testing/factories';
import {
  delayNotifySteps,
  listPostedTitles,
} from '../../../../dev/testing/sampleNodes';
import { startApp } from '../../../../dev/testing/testApp';
import {
  createNotificationWorkflow,
  enableWorkflowTrigger,
} from '../../../../dev/testing/triggers';

const EVENT_COUNT_PER_KIND = 1000;
const STEP_DURATION_MS = 1000;
const QUEUE_LIMIT = 1000;
const CONCURRENCY_LIMIT = 3;

/** Sends the events faster than runs finish, so that the queue overflows. */
async function sendBurst() {
  const app = await startApp();
  const { clock, notificationListener, tcpServer } = app.platform;
  const notifyNode = createNode('device.notify', 'Notify', {
    title: 'Event {{T.text}}{{T.body}}',
    text: 'text',
  });
  delayNotifySteps(app.platform, STEP_DURATION_MS);
  await enableWorkflowTrigger(app, createNotificationWorkflow({}, notifyNode));
  await enableWorkflowTrigger(
    app,
    createWorkflow([
      createNode('trigger.webhook', 'T', { path: 'burst' }),
      notifyNode,
    ]),
  );
  await app.webhooks.setEnabled(true);

  const executingIds = new Set<string>();
  const refusedTexts = new Set<string>();
  let maxExecutingCount = 0;
  app.runs.subscribe(run => {
    executingIds[run.status === 'running' ? 'add' : 'delete'](run.id);
    maxExecutingCount = Math.max(maxExecutingCount, executingIds.size);
    if (run.error?.includes('already queued')) {
      refusedTexts.add(String(run.triggerPayload.text));
    }
  });

  const sentTexts: string[] = [];
  for (let index = 0; index < EVENT_COUNT_PER_KIND; index++) {
    const [text, body] = [`notification ${index}`, `webhook ${index}`];
    sentTexts.push(text, body);
    notificationListener.receiveNotification({ key: text, text });
    const client = tcpServer.connect(app.settings.state.getState().webhookPort);
    client.send(
      `POST /burst?token=${app.webhooks.state.getState().token} HTTP/1.1\r\nHost: phone\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
    await clock.advance(0);
    if (client.receivedText.startsWith('HTTP/1.1 429')) {
      refusedTexts.add(body);
    }
    client.close();
  }
  await clock.advance(sentTexts.length * STEP_DURATION_MS);
  const executedTexts = listPostedTitles(app.platform).flatMap(
    title => /^Event (.*)/.exec(title)?.[1] ?? [],
  );
  return { sentTexts, executedTexts, refusedTexts, maxExecutingCount };
}

describe('a burst of 1,000 notifications and 1,000 webhooks', () => {
  let burst: Awaited<ReturnType<typeof sendBurst>>;

  beforeAll(async () => {
    burst = await sendBurst();
  }, 120_000);

  it('executes at most 3 runs at once', () => {
    expect(burst.maxExecutingCount).toBe(CONCURRENCY_LIMIT);
  });

  it('runs each event once, or refuses it visibly', () => {
    expect([...burst.executedTexts, ...burst.refusedTexts].sort()).toEqual(
      burst.sentTexts.sort(),
    );
  });

  it('refuses only what exceeds the queue', () => {
    expect(burst.executedTexts).toHaveLength(QUEUE_LIMIT + CONCURRENCY_LIMIT);
  });
});
