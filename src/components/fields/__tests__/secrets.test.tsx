import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import {
  fillInput,
  getInput,
  renderNodeForm,
} from '../../../../dev/testing/nodeForm';
import { startApp, type TestApp } from '../../../../dev/testing/testApp';
import { t } from '../../../i18n';

const URL_PREFIX = 'https://api.example.com/';
const HEADER_VALUE_LABEL = `${t('web.request.headers')}, value 1`;

function renderRequestForm(authorization: string, app?: TestApp) {
  const node = createNode('http.request', 'Request', {
    url: URL_PREFIX,
    headers: { Authorization: authorization },
  });
  return renderNodeForm(createManualWorkflow(node), { app });
}

describe('secrets in a node form', () => {
  it('saves a token in place of a typed credential', async () => {
    const form = await renderRequestForm('');
    fillInput(HEADER_VALUE_LABEL, 'Bearer typed-credential');
    await pressControl('Save');
    expect(form.savedNodes[0].config.headers).toEqual({
      Authorization: expect.stringMatching(/\{\{secrets\.\w+\}\}$/),
    });
  });

  it('shows the token in the form after Try it', async () => {
    await renderRequestForm('');
    fillInput(HEADER_VALUE_LABEL, 'Bearer typed-credential');
    await pressControl('Try it');
    expect(getInput(HEADER_VALUE_LABEL)).toHaveDisplayValue(/\{\{secrets\./);
  });

  it('stays open with the reason when the secret cannot be stored', async () => {
    const form = await renderRequestForm('Bearer typed-credential');
    form.app.platform.keyValueStore.setDiskFull(true);
    await pressControl('Save');
    expect(screen.getByText("Couldn't save this node")).toBeOnTheScreen();
    expect(form).toMatchObject({ savedNodes: [], closeCount: 0 });
  });

  it('inserts an existing secret without showing its value', async () => {
    const app = await startApp();
    const secret = { name: 'key', host: 'api.example.com', value: 'hidden' };
    await app.secrets.saveSecret(secret);
    await renderRequestForm('Bearer ', app);
    await pressControl(`Insert a value into ${HEADER_VALUE_LABEL}`);
    expect(screen.queryByText(/hidden/)).toBeNull();
    await pressControl('Use key');
    expect(getInput(HEADER_VALUE_LABEL)).toHaveDisplayValue(
      'Bearer {{secrets.key}}',
    );
  });

  it('saves the node once its missing secret is entered', async () => {
    const form = await renderRequestForm('Bearer {{secrets.key}}');
    await pressControl('Enter “key”');
    fillInput(t('web.secrets.value'), 'new-credential');
    await pressControl(t('web.secrets.save'));
    await pressControl('Save');
    expect(form.closeCount).toBe(1);
  });

  it("creates a secret for the URL's host and inserts it", async () => {
    const { app } = await renderRequestForm('');
    await pressControl(`Insert a value into ${HEADER_VALUE_LABEL}`);
    await pressControl(t('web.secrets.new'));
    fillInput(t('web.secrets.name'), 'key');
    fillInput(t('web.secrets.value'), 'new-credential');
    await pressControl(t('web.secrets.save'));
    expect(getInput(HEADER_VALUE_LABEL)).toHaveDisplayValue('{{secrets.key}}');
    expect(app.secrets.findSecret('key')?.host).toBe('api.example.com');
  });
});
