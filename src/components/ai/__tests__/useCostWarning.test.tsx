import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAiNode } from '../../../../dev/testing/aiTesting';
import { createNode } from '../../../../dev/testing/factories';
import { renderInApp } from '../../../../dev/testing/renderApp';
import type { WorkflowNode } from '../../../model/workflow';
import { useCostWarning } from '../useCostWarning';

const geminiNode = createAiNode({ provider: 'gemini' }, 'Summary');
const openAiNode = createAiNode({ provider: 'openai' }, 'Category');
let confirmCosts: ReturnType<typeof useCostWarning>;

function HookHost() {
  confirmCosts = useCostWarning();
  return null;
}

/** Resolves to the outcome, and to the dialog's message if one appeared. */
async function answerWarning(
  nodes: WorkflowNode[],
  buttonName = 'Continue',
  workflowId = 'first',
) {
  let outcome = Promise.resolve(false);
  await act(async () => {
    outcome = confirmCosts(workflowId, nodes);
  });
  const message = screen.queryByText(/receives the text/)?.props.children;
  if (message) {
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: buttonName })),
    );
  }
  return { message, isConfirmed: await outcome };
}

beforeEach(() => renderInApp(<HookHost />));

it("names each recipient in one dialog, and Gemini's free tier", async () => {
  const { message } = await answerWarning([geminiNode, openAiNode]);

  expect(message).toMatch(
    /Gemini receives the text of “Summary”.*free tier[^]*OpenAI receives the text of “Category”/,
  );
});

it('asks once per node', async () => {
  await answerWarning([geminiNode]);

  expect(await answerWarning([geminiNode])).toEqual({ isConfirmed: true });
  expect((await answerWarning([geminiNode, openAiNode])).message).not.toContain(
    'Gemini',
  );
});

it('asks again after Cancel', async () => {
  expect((await answerWarning([geminiNode], 'Cancel')).isConfirmed).toBe(false);
  expect((await answerWarning([geminiNode])).message).toBeDefined();
});

it('asks again when the node changes its provider', async () => {
  await answerWarning([geminiNode]);

  expect(
    (await answerWarning([{ ...geminiNode, config: openAiNode.config }]))
      .message,
  ).toContain('OpenAI');
});

it('asks again for the same node in another workflow', async () => {
  await answerWarning([geminiNode]);

  expect(
    (await answerWarning([geminiNode], 'Continue', 'second')).message,
  ).toBeDefined();
});

it('asks nothing without an AI node', async () => {
  expect(await answerWarning([createNode('trigger.manual', 'T')])).toEqual({
    isConfirmed: true,
  });
});
