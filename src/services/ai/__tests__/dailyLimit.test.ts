import {
  createAiNode,
  runAiNode,
  startAppWithKeys,
} from '../../../../dev/testing/aiTesting';
import {
  restartApp,
  runNode,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { sumUsage } from '../../../storage/ai/usageRepository';
import { getTokenCount } from '../../../model/run';

async function startAppWithLimit(dailyAiCallLimit: number) {
  const app = await startAppWithKeys();
  await app.settings.update(settings => ({ ...settings, dailyAiCallLimit }));
  return app;
}

function getUsage(app: TestApp, period: 'day' | 'month') {
  return sumUsage(
    app.ai.usage.getState(),
    period,
    app.platform.clock.now(),
    'gemini',
  );
}

it('lets exactly the limit through when runs of both providers compete', async () => {
  const app = await startAppWithLimit(4);
  const steps = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      runNode(app, createAiNode({ provider: index % 2 ? 'gemini' : 'openai' })),
    ),
  );

  expect(steps.filter(({ status }) => status === 'ok')).toHaveLength(4);
  expect(app.platform.aiProviders.exchanges).toHaveLength(4);
});

it('says where to raise the limit', async () => {
  expect(await runAiNode(await startAppWithLimit(0))).toMatchObject({
    error:
      "Today's limit of 0 AI calls is used up. Raise “Daily call limit” in Settings.",
    recoveryAction: { kind: 'settings' },
  });
});

it('counts a call during which the process died', async () => {
  const app = await startAppWithLimit(1);
  app.platform.aiProviders.setMode('noResponse');
  void runNode(app, createAiNode());
  await app.platform.clock.advance(0);

  expect((await runAiNode(await restartApp(app))).errorCode).toBe(
    'ai.dailyLimit',
  );
});

it('starts again at local midnight', async () => {
  const app = await startAppWithLimit(1);
  app.platform.clock.setTime(new Date(2027, 0, 11, 23, 59));
  await runAiNode(app);
  expect((await runAiNode(app)).status).toBe('error');

  app.platform.clock.setTime(new Date(2027, 0, 12, 0, 0));
  expect((await runAiNode(app)).status).toBe('ok');
});

it('does not apply to Test key', async () => {
  const app = await startAppWithLimit(0);

  await expect(app.ai.testKey('gemini')).resolves.toBeUndefined();
});

it("sums each provider's calls and tokens by day and month", async () => {
  const app = await startAppWithKeys();
  const tokenCounts = [];
  for (const date of [
    new Date(2026, 11, 31),
    new Date(2027, 0, 1),
    new Date(2027, 0, 2),
  ]) {
    app.platform.clock.setTime(date);
    await runAiNode(app, { provider: 'openai' });
    const { usage } = await runAiNode(app);
    tokenCounts.push(getTokenCount(usage!));
  }

  expect(getUsage(app, 'day')).toEqual({
    callCount: 1,
    tokenCount: tokenCounts[2],
  });
  expect(getUsage(app, 'month')).toEqual({
    callCount: 2,
    tokenCount: tokenCounts[1]! + tokenCounts[2]!,
  });
});
