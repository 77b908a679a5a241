import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import {
  getStep,
  restartApp,
  startApp,
  startRun,
  type TestApp,
} from '../../../../dev/testing/testApp';
import {
  createNotificationWorkflow,
  deliverNotification,
  enableWorkflowTrigger,
  listRuns,
} from '../../../../dev/testing/triggers';
import type { WorkflowNode } from '../../../model/workflow';

const MINUTE_MS = 60_000;
const DELAY = createNode('logic.delay', 'Wait', { durationMs: 1000 });

function createReply(text = 'Driving') {
  return createNode('device.replyToNotification', 'Reply', { text });
}

async function startResponder(nodes: WorkflowNode[] = [createReply()]) {
  const app = await startApp();
  const workflow = await enableWorkflowTrigger(
    app,
    createNotificationWorkflow({}, ...nodes),
  );
  const { clock, phone } = app.platform;
  const listReplyTexts = () => phone.getState().replies.map(({ text }) => text);
  return { app, workflow, clock, listReplyTexts };
}

async function getLatestReplyStep(app: TestApp) {
  return getStep((await app.runs.findLatestRun({}))!, 'Reply');
}

describe('device.replyToNotification', () => {
  it('replies to the conversation that started the run', async () => {
    const { app } = await startResponder([createReply('Later, {{T.title}}')]);
    await deliverNotification(app, { key: 'chat', title: 'Ana' });
    expect(app.platform.phone.getState().replies).toEqual([
      { notificationKey: 'chat', text: 'Later, Ana' },
    ]);
    expect((await getLatestReplyStep(app)).output).toEqual({ isSent: true });
  });

  it('replies once per conversation per cooldown, also across a restart', async () => {
    const { app, clock, listReplyTexts } = await startResponder([
      createReply('Re: {{T.text}}'),
    ]);
    await deliverNotification(app, { title: 'Ana', text: '1' });
    const restartedApp = await restartApp(app);
    await clock.advance(9 * MINUTE_MS);
    await deliverNotification(restartedApp, { title: 'Ana', text: '2' });
    await deliverNotification(restartedApp, { title: 'Ben', text: '3' });
    await clock.advance(MINUTE_MS);
    await deliverNotification(restartedApp, { title: 'Ana', text: '4' });
    expect(listReplyTexts()).toEqual(['Re: 1', 'Re: 3', 'Re: 4']);
  });

  it('shares the cooldown between workflows that run at once', async () => {
    const { app, listReplyTexts } = await startResponder();
    await enableWorkflowTrigger(
      app,
      createNotificationWorkflow({}, createReply('Busy')),
    );
    await deliverNotification(app);
    expect(listReplyTexts()).toHaveLength(1);
    expect(await getLatestReplyStep(app)).toMatchObject({
      output: { isSent: false },
      warnings: [expect.stringContaining('in the last 10 min')],
    });
  });

  it('does not loop with another auto-responder', async () => {
    const { app, clock, listReplyTexts } = await startResponder();
    await deliverNotification(app);
    for (
      let answerCount = 0;
      answerCount < listReplyTexts().length && answerCount < 10;
      answerCount++
    ) {
      await clock.advance(3000);
      await deliverNotification(app, { text: 'I am away too' });
    }
    expect(listReplyTexts()).toEqual(['Driving']);
  });

  it('starts no run from the echo of its own reply', async () => {
    const { app, clock } = await startResponder();
    await deliverNotification(app);
    await clock.advance(3000);
    await deliverNotification(app, { text: 'Driving', isFromUser: false });
    expect(await listRuns(app)).toHaveLength(1);
  });

  it('sends nothing when the cooldown cannot be stored', async () => {
    const { app, listReplyTexts } = await startResponder();
    app.platform.keyValueStore.beforeWrite = changes => {
      if (changes.some(([key]) => key === 'replies')) {
        throw new Error('disk full');
      }
    };
    await deliverNotification(app);
    expect(listReplyTexts()).toEqual([]);
    expect((await getLatestReplyStep(app)).status).toBe('error');
  });

  it('fails for a dismissed notification, without starting the cooldown', async () => {
    const { app, clock, listReplyTexts } = await startResponder([
      DELAY,
      createReply(),
    ]);
    const { key } = await deliverNotification(app);
    app.platform.notificationListener.dismissNotification(key);
    await clock.advance(1000);
    expect((await getLatestReplyStep(app)).errorCode).toBe(
      'device.replyDismissed',
    );
    await deliverNotification(app, { text: 'Hello again' });
    await clock.advance(1000);
    expect(listReplyTexts()).toEqual(['Driving']);
  });

  it('offers the permission when access was revoked meanwhile', async () => {
    const { app, clock } = await startResponder([DELAY, createReply()]);
    await deliverNotification(app);
    app.platform.permissions.setGranted('notificationAccess', false);
    await clock.advance(1000);
    expect((await getLatestReplyStep(app)).recoveryAction).toEqual({
      kind: 'permission',
      permission: 'notificationAccess',
    });
  });

  it.each([
    ['device.replyUnsupported', { canReply: false }],
    ['device.replyEmpty', { text: ' ' }],
    ['device.replyTooLong', { text: 'x'.repeat(20_001) }],
  ])('fails with %s', async (errorCode, fields) => {
    const { app } = await startResponder([createReply('{{T.text}}')]);
    await deliverNotification(app, fields);
    expect((await getLatestReplyStep(app)).errorCode).toBe(errorCode);
  });

  it.each(['test', 'replay', 'manual'] as const)(
    'only notes the reply in a %s run',
    async origin => {
      const { app, workflow, clock, listReplyTexts } = await startResponder();
      const { key } = await deliverNotification(app, { packageName: 'other' });
      const triggerPayload = { key, canReply: true };
      await app.runs.startRun({ workflow, origin, triggerPayload });
      await clock.advance(0);
      expect(listReplyTexts()).toEqual([]);
      expect((await getLatestReplyStep(app)).warnings).toEqual([
        expect.stringContaining('would have replied “Driving”'),
      ]);
    },
  );

  it('needs a notification trigger', async () => {
    await expect(
      startRun(await startApp(), createManualWorkflow(createReply())),
    ).rejects.toThrow('Needs the Notification trigger');
  });
});
