import { act, screen, within } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import { fillInput, renderNodeForm } from '../../../../dev/testing/nodeForm';
import { startApp } from '../../../../dev/testing/testApp';
import { t } from '../../../i18n';

async function renderClassifyForm({ hasKey = true } = {}) {
  const app = await startApp();
  if (hasKey) {
    await app.ai.saveKey('gemini', 'test-key');
  }
  const workflow = createWorkflow([
    createNode('trigger.notification', 'Alert'),
    createNode('ai.prompt', 'Category', {
      provider: 'gemini',
      mode: 'classify',
      prompt: 'Payment: {{Alert.text}}',
      labels: ['Food', 'Travel'],
    }),
  ]);
  await app.workflows.saveWorkflow(workflow);
  return renderNodeForm(workflow, { app });
}

async function tryAndAcknowledgeCost() {
  await pressControl('Try it');
  await pressControl(t('ai.costWarning.confirm'));
}

async function findResult() {
  return within(await screen.findByLabelText('Result'));
}

/** Opens the form of "Parse", which the node "Set" follows. */
function renderParseForm(source: string) {
  return renderNodeForm(
    createManualWorkflow(
      createNode('json.parse', 'Parse', { source }),
      createNode('data.set', 'Set'),
    ),
    { nodeId: 'Parse' },
  );
}

describe('Try it', () => {
  it('shows the resolved prompt, the answer and the token count', async () => {
    await renderClassifyForm();
    await pressControl(/^Sample values/);
    fillInput('Sample for Alert · text', 'Travel card');
    await tryAndAcknowledgeCost();
    const result = await findResult();
    expect(result.getByText('Payment: Travel card')).toBeOnTheScreen();
    expect(result.getByText('Travel')).toBeOnTheScreen();
    expect(result.getByText(/· \d+ tokens$/)).toBeOnTheScreen();
  });

  it('does not run when the cost warning is declined', async () => {
    await renderClassifyForm();
    await pressControl('Try it');
    await pressControl('Cancel');
    expect(screen.queryByLabelText('Result')).toBeNull();
    expect(screen.queryByText('Trying this step…')).toBeNull();
  });

  it('shows why the step failed', async () => {
    await renderClassifyForm({ hasKey: false });
    await tryAndAcknowledgeCost();
    expect((await findResult()).getByRole('alert')).toHaveTextContent(
      'Add an API key in Settings',
    );
  });

  it('marks the result as earlier after an edit', async () => {
    await renderClassifyForm();
    await tryAndAcknowledgeCost();
    await findResult();
    await pressControl('Remove Food');
    expect(screen.getByText('Earlier result')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'closing'])('aborts the request on %s', async action => {
    const form = await renderClassifyForm();
    const { aiProviders, clock } = form.app.platform;
    const idleTimerCount = clock.getTimerCount();
    aiProviders.setMode('noResponse');
    await tryAndAcknowledgeCost();
    await act(() => clock.advance(0));
    // The request's timeout timer lasts as long as the request.
    expect(clock.getTimerCount()).toBeGreaterThan(idleTimerCount);
    await (action === 'Cancel' ? pressControl('Cancel') : form.openNode(null));
    await act(() => clock.advance(0));
    expect(clock.getTimerCount()).toBe(idleTimerCount);
    expect(screen.queryByLabelText('Result')).toBeNull();
  });

  it('shows each extracted field as a name and a value', async () => {
    const app = await startApp();
    await app.ai.saveKey('gemini', 'test-key');
    const node = createNode('ai.prompt', 'Details', {
      mode: 'extract',
      prompt: 'Spent 42.50 at Cafe',
      fields: [{ name: 'amount', type: 'number' }],
    });
    await renderNodeForm(createManualWorkflow(node), { app });
    await tryAndAcknowledgeCost();
    const result = await findResult();
    expect(result.getByText('amount')).toBeOnTheScreen();
    expect(result.getByText('42.5')).toBeOnTheScreen();
  });

  it('validates the form first', async () => {
    await renderNodeForm(createManualWorkflow(createNode('json.parse', 'P')));
    await pressControl('Try it');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Result')).toBeNull();
  });

  it("offers the output in a downstream node's picker", async () => {
    const form = await renderParseForm('{"total":7}');
    await pressControl('Try it');
    await findResult();
    await form.openNode('Set');
    await pressControl(/^Insert a value/);
    expect(screen.getByText('From Try it')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Use value.total' }),
    ).toHaveTextContent('total: 7');
  });

  it('does not offer the output of a config that was not saved', async () => {
    const form = await renderParseForm('{"kept":1}');
    fillInput('JSON to read', '{"discarded":2}');
    await pressControl('Try it');
    await findResult();
    await form.openNode('Set');
    await pressControl(/^Insert a value/);
    expect(screen.getByText('Example values')).toBeOnTheScreen();
    expect(screen.queryByText('From Try it')).toBeNull();
  });
});
