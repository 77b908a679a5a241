import { createNode, createWorkflow } from '../dev/testing/factories';
import type { WorkflowNode } from '../src/model/workflow';
import { PHONE_SIZES } from './support/browser';
import type { EditorDriver } from './support/editor';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getField,
  getForm,
  getTryResult,
  insertToken,
  saveForm,
  tapFormButton,
} from './support/forms';

test.use({ viewport: PHONE_SIZES.small });

/** Opens a workflow of a notification trigger labelled `Alert` and `nodes`, and the first one's form. */
async function openForm(editor: EditorDriver, ...nodes: WorkflowNode[]) {
  await editor.openWorkflow(
    createWorkflow([createNode('trigger.notification', 'Alert'), ...nodes]),
  );
  await editor.openNode(nodes[0]!.label);
}

test('inserts a token at the cursor, and typing continues behind it', async ({
  page,
  editor,
}) => {
  await openForm(editor, createNode('data.set', 'Set', { name: 'note' }));
  const input = getField(page, 'Value');
  await input.pressSequentially('From .');
  await input.press('ArrowLeft');
  await tapFormButton(page, 'Insert Alert title');
  await input.pressSequentially(' on ');
  await insertToken(page, 'Value', 'Date and time', 'weekday');
  await expect(input).toHaveValue('From {{Alert.title}} on {{now.weekday}}.');
});

test('scrolls to an error that is out of view', async ({ page, editor }) => {
  await openForm(
    editor,
    createNode('ai.prompt', 'Summary', { prompt: 'Hi', maxTokens: 0 }),
  );
  await tapFormButton(page, 'Save');
  await expect(getForm(page).getByText(/^Enter a whole number/)).toBeInViewport(
    { ratio: 1 },
  );
});

test('closes the picker on back, then asks before discarding edits', async ({
  page,
  editor,
  app,
}) => {
  await openForm(editor, createNode('data.set', 'Set', { name: 'note' }));
  await fillField(page, 'Value', 'Edited');
  await tapFormButton(page, 'Insert a value into Value');
  await expect(
    page.getByRole('dialog', { name: 'Insert a value' }),
  ).toBeVisible();
  await app.pressBackButton();
  await expect(getField(page, 'Value')).toBeVisible();
  await app.pressBackButton();
  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await expect(getField(page, 'Value')).toHaveValue('Edited');
});

test('scrolls to the result of Try it, and offers its output downstream', async ({
  page,
  editor,
}) => {
  await openForm(
    editor,
    createNode('json.parse', 'Parse', { source: '{"shop":"{{Alert.title}}"}' }),
    createNode('data.set', 'Set', { name: 'note' }),
  );
  await tapFormButton(page, 'Try it');
  await expect(getTryResult(page)).toBeInViewport({ ratio: 0.9 });
  await saveForm(page);

  await editor.openNode('Set');
  await insertToken(page, 'Value', 'Parse', 'value.shop');
  await expect(getField(page, 'Value')).toHaveValue('{{Parse.value.shop}}');
});
