import { createNode, createWorkflow } from '../../../../dev/testing/factories';
import {
  restartApp,
  saveEnabledWorkflow,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { MAX_PENDING_RUN_COUNT } from '../../../model/limits';
import {
  enableWebhook,
  formatRequest,
  listStatuses,
  PORT,
} from './webhookHarness';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

function getState() {
  return app.webhooks.state.getState();
}

async function getStatus(token: string, port = PORT) {
  const client = app.platform.tcpServer.connect(port);
  client.send(
    formatRequest(`POST /hook?token=${token}`, ['Connection: close']),
  );
  await app.platform.clock.advance(0);
  return listStatuses(client.receivedText)[0];
}

it('is off on a fresh install', () => {
  expect([getState().status, app.platform.tcpServer.isListening(PORT)]).toEqual(
    ['off', false],
  );
});

it('listens and keeps the process alive once enabled', async () => {
  await app.webhooks.setEnabled(true);
  expect(getState()).toMatchObject({
    status: 'listening',
    wasTokenLost: false,
  });
  expect(app.platform.phone.getState().isListening).toBe(true);
});

it('listens again after a restart, with the same token, and never reports otherwise', async () => {
  const { token } = await enableWebhook(app);
  const setListening = jest.spyOn(
    app.platform.backgroundExecution,
    'setListening',
  );
  app = await restartApp(app);
  expect(await getStatus(token)).toBe(202);
  expect(setListening.mock.calls).toEqual([[true]]);
});

it.each([
  ['being switched off', () => app.webhooks.setEnabled(false)],
  ['stop', () => app.webhooks.stop()],
  ['Clear all data', () => app.clearAllData()],
])('closes the port and its connections on %s', async (_name, stop) => {
  await enableWebhook(app);
  const client = app.platform.tcpServer.connect(PORT);
  await stop();
  expect(getState().status).toBe('off');
  expect(client.isClosed).toBe(true);
  expect(app.platform.tcpServer.isListening(PORT)).toBe(false);
  expect(app.platform.phone.getState().isListening).toBe(false);
});

it('ends in the last state of rapid switching', async () => {
  await Promise.all(
    [true, false, true].map(isEnabled => app.webhooks.setEnabled(isEnabled)),
  );
  expect([getState().status, app.platform.tcpServer.isListening(PORT)]).toEqual(
    ['listening', true],
  );
});

it('ends off when switched off right after being switched on', async () => {
  await Promise.all(
    [true, false].map(isEnabled => app.webhooks.setEnabled(isEnabled)),
  );
  expect([getState().status, app.platform.tcpServer.isListening(PORT)]).toEqual(
    ['off', false],
  );
});

describe('the port', () => {
  it('moves when it is changed', async () => {
    const { token } = await enableWebhook(app);
    await app.webhooks.setPort(9000);
    expect([
      await getStatus(token, 9000),
      app.platform.tcpServer.isListening(PORT),
    ]).toEqual([202, false]);
  });

  it.each([1023, 65_536, 8080.5, NaN])('cannot be %d', async port => {
    await expect(app.webhooks.setPort(port)).rejects.toMatchObject({
      code: 'validation.refused',
    });
  });

  it('is reported while in use, and taken once it is free', async () => {
    app.platform.tcpServer.occupiedPorts.add(PORT);
    await app.webhooks.setEnabled(true);
    expect(getState().status).toBe('portInUse');
    app.platform.tcpServer.occupiedPorts.clear();
    await app.platform.clock.advance(10_000);
    expect(getState().status).toBe('listening');
  });
});

describe('the token', () => {
  it('has 32 bytes, and is stored in the Keystore only', async () => {
    const { token } = await enableWebhook(app);
    await getStatus(token);
    expect(token).toMatch(/^[\da-f]{64}$/);
    expect(
      JSON.stringify([...app.platform.keyValueStore.entries]),
    ).not.toContain(token);
  });

  it('stops working when it is regenerated', async () => {
    const { token } = await enableWebhook(app);
    await app.webhooks.regenerateToken();
    expect([
      await getStatus(token),
      await getStatus(getState().token!),
    ]).toEqual([401, 202]);
  });

  it('stays valid when its successor cannot be stored', async () => {
    const { token } = await enableWebhook(app);
    app.platform.secretStore.setSecret = () =>
      Promise.reject(new Error('Keystore busy'));
    await expect(app.webhooks.regenerateToken()).rejects.toMatchObject({
      code: 'engine.keystoreFailed',
    });
    expect(await getStatus(token)).toBe(202);
  });

  it('is replaced, with a notice, when it cannot be decrypted', async () => {
    await enableWebhook(app);
    app.platform.secretStore.makeUndecryptable();
    app = await restartApp(app);
    expect([
      getState().wasTokenLost,
      await getStatus(getState().token!),
    ]).toEqual([true, 202]);
  });

  it('keeps the notice of its replacement through a restart', async () => {
    await enableWebhook(app);
    app.platform.secretStore.makeUndecryptable();
    app = await restartApp(await restartApp(app));
    expect(getState().wasTokenLost).toBe(true);
  });

  it('is a new one after Clear all data', async () => {
    const { token } = await enableWebhook(app);
    await app.clearAllData();
    await enableWebhook(app);
    expect(await getStatus(token)).toBe(401);
  });
});

describe('a request', () => {
  it('gets 404 once its workflow is disabled', async () => {
    const { token, workflow } = await enableWebhook(app);
    await app.workflows.setEnabled(workflow.id, false);
    expect(await getStatus(token)).toBe(404);
  });

  it('gets 503, and not 202, when its run cannot be stored', async () => {
    const { token } = await enableWebhook(app);
    app.platform.keyValueStore.setDiskFull(true);
    expect(await getStatus(token)).toBe(503);
  });

  it('leaves a failed run when its workflow has lost a secret', async () => {
    await app.secrets.saveSecret({
      name: 'key',
      host: 'api.example.com',
      value: 'abc',
    });
    const node = createNode('http.request', 'Request', {
      url: 'https://api.example.com/{{secrets.key}}',
    });
    const { token } = await enableWebhook(app, node);
    await app.secrets.deleteSecret('key');
    const handleRun = jest.fn();
    app.runs.subscribe(handleRun);
    expect(await getStatus(token)).toBe(503);
    expect(handleRun).toHaveBeenCalledWith(
      expect.objectContaining({
        status: 'failed',
        error: expect.stringContaining('no secret named'),
      }),
    );
  });

  it('gets 429 while 1,000 runs are waiting', async () => {
    const { token } = await enableWebhook(
      app,
      createNode('logic.delay', 'Wait', { durationMs: 60_000 }),
    );
    const statuses = new Set<number | undefined>();
    for (let index = 0; index < MAX_PENDING_RUN_COUNT; index++) {
      statuses.add(await getStatus(token));
    }
    expect([[...statuses], await getStatus(token)]).toEqual([[202], 429]);
  });
});

it.each([
  ['hook/', 'already listens on /hook'],
  ['/a b', 'Use the letters'],
  ['/a/../b', 'Use the letters'],
  ['/', 'Use the letters'],
])(
  'refuses to enable a second workflow on "%s"',
  async (path, expectedReason) => {
    await enableWebhook(app);
    const workflow = createWorkflow([
      createNode('trigger.webhook', 'Hook', { path }),
    ]);
    await expect(saveEnabledWorkflow(app, workflow)).rejects.toMatchObject({
      parameters: { reason: expect.stringContaining(expectedReason) },
    });
  },
);
