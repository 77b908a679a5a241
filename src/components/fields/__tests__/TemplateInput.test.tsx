import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../dev/testing/factories';
import { getInput, renderNodeForm } from '../../../../dev/testing/nodeForm';
import { runWorkflow, startApp } from '../../../../dev/testing/testApp';
import { t } from '../../../i18n';
import { lightTheme } from '../../../theme/themes';

const LABEL = t('logic.set.value');

function createSetNode(expression: string) {
  return createNode('data.set', 'Set', { name: 'note', expression });
}

function renderAfterAlert(expression: string) {
  return renderNodeForm(
    createWorkflow([
      createNode('trigger.notification', 'Alert'),
      createSetNode(expression),
    ]),
  );
}

function getHighlight(token: string) {
  return screen.getByText(token, { includeHiddenElements: true });
}

describe('TemplateInput', () => {
  it("highlights a token in its source's category color", async () => {
    await renderAfterAlert('Got {{Alert.text}}');
    expect(getHighlight('{{Alert.text}}')).toHaveStyle({
      color: lightTheme.colors.trigger,
    });
  });

  it('names a token that has no upstream source', async () => {
    await renderAfterAlert('{{Gone.text}}');
    expect(screen.getByText(/is named “Gone”/)).toBeOnTheScreen();
  });

  it('marks a secret in a node that accepts none', async () => {
    await renderAfterAlert('{{secrets.key}}');
    expect(screen.getByText(/only in an HTTP request/)).toBeOnTheScreen();
  });

  it('inserts consecutive suggestions at the cursor', async () => {
    await renderAfterAlert('[]');
    fireEvent(getInput(LABEL), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    await pressControl('Insert Alert title');
    await pressControl('Insert Alert text');
    expect(getInput(LABEL)).toHaveDisplayValue(
      '[{{Alert.title}}{{Alert.text}}]',
    );
  });

  it('inserts a value of the latest run from the picker', async () => {
    const app = await startApp();
    const workflow = createManualWorkflow(createSetNode(''));
    await runWorkflow(app, workflow, { query: { 'hub.challenge': 'abc' } });
    await renderNodeForm(workflow, { app });
    await pressControl(`Insert a value into ${LABEL}`);
    expect(screen.getByText('hub.challenge: "abc"')).toBeOnTheScreen();
    await pressControl('Use query["hub.challenge"]');
    expect(getInput(LABEL)).toHaveDisplayValue('{{T.query["hub.challenge"]}}');
  });

  it('offers the date and time to a node without upstream output', async () => {
    await renderNodeForm(createManualWorkflow(createSetNode('')));
    await pressControl(`Insert a value into ${LABEL}`);
    await pressControl('Use weekday');
    expect(getInput(LABEL)).toHaveDisplayValue('{{now.weekday}}');
  });
});
