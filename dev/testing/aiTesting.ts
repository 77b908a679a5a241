import type { AiProvider } from '../../src/model/aiProvider';
import type { JsonObject } from '../../src/model/json';
import type { Step } from '../../src/model/run';
import type { WorkflowNode } from '../../src/model/workflow';
import type { FakeResponse } from '../fakes/ai/fakeProvider';
import { createNode } from './factories';
import { runNode, startApp, type TestApp } from './testApp';

export const TEST_KEYS: Record<AiProvider, string> = {
  gemini: 'fake-gemini-Zq81LmVx03TrPw5s4f2a',
  openai: 'fake-openai-Hb72KdNc94YeUj6g9c7e',
};

export async function startAppWithKeys(): Promise<TestApp> {
  const app = await startApp();
  await app.ai.saveKey('gemini', TEST_KEYS.gemini);
  await app.ai.saveKey('openai', TEST_KEYS.openai);
  return app;
}

export function createAiNode(
  config: JsonObject = {},
  label = 'AI',
): WorkflowNode {
  return createNode('ai.prompt', label, {
    prompt: 'Spent 42.50 at Cafe',
    ...config,
  });
}

/** Runs one AI node to its end, through the retry delay if there is one. */
export async function runAiNode(
  app: TestApp,
  config: JsonObject = {},
  triggerPayload: JsonObject = {},
): Promise<Step> {
  const pendingStep = runNode(app, createAiNode(config), triggerPayload);
  await app.platform.clock.advance(2000);
  return pendingStep;
}

/** Runs one AI node against a provider that gives `response`, also to the retry. */
export async function runWithResponse(
  response: FakeResponse,
  config: JsonObject,
): Promise<Step> {
  const app = await startAppWithKeys();
  app.platform.aiProviders.enqueueResponses(response, response);
  return runAiNode(app, config);
}

export function createOpenAiAnswer(
  message: JsonObject,
  finishReason = 'stop',
): FakeResponse {
  return {
    status: 200,
    body: {
      choices: [{ message, finish_reason: finishReason }],
      usage: { prompt_tokens: 30, completion_tokens: 12, total_tokens: 42 },
    },
  };
}

export function createGeminiAnswer(
  text: string | null,
  finishReason = 'STOP',
): FakeResponse {
  const content = text === null ? null : { content: { parts: [{ text }] } };
  return { status: 200, body: { candidates: [{ ...content, finishReason }] } };
}

export function getLastRequestBody({ platform }: TestApp): unknown {
  return platform.aiProviders.exchanges.at(-1)?.request.body;
}
