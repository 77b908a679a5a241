import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { fillTemplate } from '../../../../dev/sampleData/fillTemplate';
import {
  runWorkflow,
  saveEnabledWorkflow,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { validateWorkflow } from '../../../workflow/validateWorkflow';
import { formatRequest } from '../../webhooks/__tests__/webhookHarness';
import {
  createTemplateDraft,
  getTemplateWorkflow,
  TEMPLATE_IDS,
  type TemplateId,
} from '../templates';

const BANK_PACKAGE = 'com.example.northbank';
const MESSAGE_CONFIGS = { Message: { packages: ['com.example.messages'] } };

async function enableTemplate(
  templateId: TemplateId,
  configsByLabel = {},
  platform = createFakePlatform(),
) {
  const app = await startApp(platform);
  await app.ai.saveKey('openai', 'test-key');
  await saveEnabledWorkflow(
    app,
    await fillTemplate(app, templateId, configsByLabel),
  );
  await app.platform.clock.advance(0);
  return app;
}

async function receiveNotification(app: TestApp, fields: object) {
  app.platform.notificationListener.receiveNotification(fields);
  await app.platform.clock.advance(5_000);
}

function listPosted({ platform }: TestApp) {
  return platform.phone
    .getState()
    .postedNotifications.map(({ title, text }) => ({ title, text }));
}

describe('the templates', () => {
  it.each(TEMPLATE_IDS)('name no URL in %s', templateId => {
    expect(JSON.stringify(getTemplateWorkflow(templateId))).not.toMatch(
      /https?:/,
    );
  });

  it('refer to nodes by their translated labels', () => {
    expect(getTemplateWorkflow('summarizeMessages').nodes.at(-1)).toMatchObject(
      {
        label: 'Show summary',
        config: {
          title: '{{Message.title}}, in short',
          text: '{{Summary.text}}',
        },
      },
    );
  });

  it('lack only what the user must choose, and have no warning', () => {
    const labelsById = TEMPLATE_IDS.map(templateId => {
      const workflow = getTemplateWorkflow(templateId);
      const labels = validateWorkflow(workflow, {
        secrets: [],
      }).map(
        ({ nodeId }) => workflow.nodes.find(({ id }) => id === nodeId)?.label,
      );
      return [templateId, labels];
    });
    expect(Object.fromEntries(labelsById)).toEqual({
      logSpending: ['Bank alert'],
      summarizeMessages: ['Message'],
      sortMessages: ['Message'],
      replyWhileDriving: ['Message'],
      morningBriefing: ['Fetch'],
      webhookToNotification: [],
      flashlightSwitch: [],
    });
  });

  it('give a second copy its own id and name', async () => {
    const app = await startApp();
    const first = await createTemplateDraft(app, 'flashlightSwitch');
    await app.workflows.saveWorkflow(first);
    const second = await createTemplateDraft(app, 'flashlightSwitch');
    expect(second.id).not.toBe(first.id);
    expect(second.name).toBe('Flashlight switch 2');
  });

  it('use the AI provider that has a key', async () => {
    const app = await startApp();
    await app.ai.saveKey('openai', 'test-key');
    const { nodes } = await createTemplateDraft(app, 'sortMessages');
    expect(nodes[1]?.config.provider).toBe('openai');
  });

  it.each(['summarizeMessages', 'sortMessages'] as const)(
    'give %s a sample that reaches its notification',
    async templateId => {
      const app = await enableTemplate(templateId, MESSAGE_CONFIGS);
      const workflow = app.workflows.state.getState()[0]!;
      const { samplePayload } = await app.workflows.getLocalState(workflow.id);
      await runWorkflow(app, workflow, samplePayload!);
      expect(listPosted(app)).toHaveLength(1);
    },
  );
});

describe('Log my spending', () => {
  async function receiveAlerts(...texts: string[]) {
    const app = await enableTemplate('logSpending', {
      'Bank alert': { packages: [BANK_PACKAGE] },
    });
    for (const text of texts) {
      await receiveNotification(app, {
        packageName: BANK_PACKAGE,
        title: 'Card ending 4821',
        text,
      });
    }
    return app;
  }

  it('saves each absolute amount and shows the total of the month', async () => {
    const app = await receiveAlerts(
      'Spent 42.50 at Cafe',
      'Payment to Wexley Tailors: -$84.25',
    );
    expect(app.tables.findTable('expenses')?.rowCount).toBe(2);
    expect(listPosted(app).at(-1)).toEqual({
      title: 'Logged 84.25',
      text: 'Spent this month: 126.75',
    });
  });

  it.each([
    'Your salary of $2,100.00 has arrived',
    'Refund of your $27.35 purchase',
    'Payment of $12.00 was declined',
    'You received a payment of $50.00',
    'Your payment of $310.00 is due on Friday',
    'Your prepaid balance is $14.00',
  ])('ignores "%s"', async text => {
    const app = await receiveAlerts(text);
    expect((await app.runs.findLatestRun({}))?.status).toBe('succeeded');
    expect(app.tables.findTable('expenses')).toBeUndefined();
  });
});

describe('Summarize long messages', () => {
  it('posts a summary that is shorter than the message', async () => {
    const app = await enableTemplate('summarizeMessages', MESSAGE_CONFIGS);
    const text = `The meeting moved to Friday. ${'More details follow. '.repeat(12)}`;
    await receiveNotification(app, { title: 'Team', text });
    const [summary] = listPosted(app);
    expect(summary).toEqual({
      title: 'Team, in short',
      text: expect.stringContaining('The meeting moved to Friday'),
    });
    expect(summary!.text.length).toBeLessThan(text.length);
  });

  it('sends no short message to the provider', async () => {
    const app = await enableTemplate('summarizeMessages', MESSAGE_CONFIGS);
    await receiveNotification(app, { text: 'See you at 8' });
    expect((await app.runs.findLatestRun({}))?.status).toBe('succeeded');
    expect(app.platform.aiProviders.exchanges).toEqual([]);
  });
});

describe('Sort my messages', () => {
  it('alerts on an urgent message', async () => {
    const app = await enableTemplate('sortMessages', MESSAGE_CONFIGS);
    await receiveNotification(app, { title: 'Work', text: 'Urgent: call me' });
    expect(listPosted(app)).toEqual([
      { title: 'Urgent: Work', text: 'Urgent: call me' },
    ]);
  });

  it('saves a request that can wait, without an alert', async () => {
    const app = await enableTemplate('sortMessages', MESSAGE_CONFIGS);
    await receiveNotification(app, { text: 'One thing to do: buy milk' });
    expect(app.tables.findTable('tasks')?.rowCount).toBe(1);
    expect(listPosted(app)).toEqual([]);
  });
});

describe('Reply while driving', () => {
  it('replies once to a conversation', async () => {
    const app = await enableTemplate('replyWhileDriving', MESSAGE_CONFIGS);
    await receiveNotification(app, { text: 'Where are you?' });
    await receiveNotification(app, { text: 'Hello?' });
    expect(app.platform.phone.getState().replies).toMatchObject([
      { text: "Automatic reply: I'm driving and will answer when I stop." },
    ]);
  });

  it('skips a notification that accepts no reply, without failing', async () => {
    const app = await enableTemplate('replyWhileDriving', MESSAGE_CONFIGS);
    await receiveNotification(app, { canReply: false });
    expect((await app.runs.findLatestRun({}))?.status).toBe('succeeded');
    expect(app.platform.phone.getState().replies).toEqual([]);
  });
});

describe('Morning briefing', () => {
  async function waitForMorning(status: number) {
    const platform = createFakePlatform({
      httpAdapter: async config => ({
        status,
        statusText: '',
        headers: { 'content-type': 'text/plain' },
        data: 'Rain until noon.',
        config,
      }),
    });
    platform.clock.setTime(new Date(2027, 0, 11, 7, 0));
    const app = await enableTemplate(
      'morningBriefing',
      { Fetch: { url: 'https://weather.example/today' } },
      platform,
    );
    await platform.clock.advance(31 * 60_000);
    return app;
  }

  it('posts a summary of the response at 07:30', async () => {
    expect(listPosted(await waitForMorning(200))).toEqual([
      {
        title: 'Good morning',
        text: expect.stringContaining('Rain until noon'),
      },
    ]);
  });

  it('fails rather than summarize an error page', async () => {
    const app = await waitForMorning(404);
    expect((await app.runs.findLatestRun({}))?.status).toBe('failed');
    expect(app.platform.aiProviders.exchanges).toEqual([]);
  });
});

describe('Webhook to notification', () => {
  it.each([
    ['application/json', '{"message": "Backup done"}', 'Backup done'],
    ['application/json', '{"disk": 91}', '{"disk":91}'],
    ['text/plain', 'Door open', 'Door open'],
  ])('shows the %s body %s as "%s"', async (contentType, body, text) => {
    const app = await enableTemplate('webhookToNotification');
    await app.webhooks.setEnabled(true);
    const { token } = app.webhooks.state.getState();
    const request = formatRequest(
      `POST /notify?token=${token}`,
      [`Content-Type: ${contentType}`, `Content-Length: ${body.length}`],
      body,
    );
    app.platform.tcpServer.connect(8787).send(request);
    await app.platform.clock.advance(0);
    expect(listPosted(app)).toEqual([{ title: 'Webhook received', text }]);
  });
});

describe('Flashlight switch', () => {
  it('toggles the flashlight on each run', async () => {
    const app = await startApp();
    const workflow = await fillTemplate(app, 'flashlightSwitch');
    await runWorkflow(app, workflow);
    expect(app.platform.phone.getState().flashlight).toBe('on');
    await runWorkflow(app, workflow);
    expect(app.platform.phone.getState().flashlight).toBe('off');
  });
});
