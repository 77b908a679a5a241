import type { Page } from '@playwright/test';
import { createManualWorkflow } from '../dev/testing/factories';
import { createValueNode } from '../dev/testing/sampleNodes';
import type { Workflow } from '../src/model/workflow';
import { expect, test } from './support/fixtures';
import { getSteps, waitForRunStatus } from './support/runs';
import { getCenter } from './support/touch';

/** T → A → B, saved as "Test workflow". */
const CHAIN = createManualWorkflow(createValueNode('A'), createValueNode('B'));

function getSavedWorkflow(page: Page) {
  return page.evaluate(
    () =>
      window.cuewirePreview.services.workflows.state.getState()[0] as Workflow,
  );
}

test(
  'runs a manual workflow that toggles the flashlight',
  { tag: '@acceptance' },
  async ({ page, app, editor }) => {
    await editor.createWorkflow();
    await editor.addNode('Manual');
    await editor.addNode('Flashlight');
    await editor.connect('Manual', 'Flashlight');
    await editor.save();
    await editor.goBack();
    await page.getByRole('button', { name: /^Run now/ }).tap();

    await expect
      .poll(() => app.getPhoneState())
      .toMatchObject({ flashlight: 'on' });
    await waitForRunStatus(page, 'Succeeded');
    await expect(getSteps(page)).toHaveCount(2);
  },
);

test(
  'refuses to enable a workflow with two triggers',
  { tag: '@acceptance' },
  async ({ page, editor }) => {
    await editor.createWorkflow();
    await editor.addNode('Manual');
    await editor.addNode('Manual');
    await expect(editor.getCard('Manual 2')).toHaveAccessibleName(
      /Only one trigger allowed/,
    );
    await editor.save();
    await editor.goBack();
    await page.getByRole('switch', { name: 'New workflow' }).tap();

    await expect(
      page
        .getByText('Only one trigger allowed')
        .filter({ visible: true })
        .last(),
    ).toBeVisible();
    expect((await getSavedWorkflow(page)).enabled).toBe(false);
  },
);

test(
  'rejects an edge that would make a cycle',
  { tag: '@acceptance' },
  async ({ page, editor }) => {
    await editor.openWorkflow(CHAIN);
    await editor.connect('B', 'A');

    await expect(page.getByRole('alert')).toContainText('cycle');
    await expect(editor.getToolbarButton('Undo')).toBeDisabled();
  },
);

test(
  'asks before leaving with unsaved changes, and Discard restores the saved version',
  { tag: '@acceptance' },
  async ({ page, app, editor }) => {
    await editor.openWorkflow(CHAIN);
    await editor.addNode('Flashlight');
    await editor.goBack();
    await expect(page.getByRole('button')).toHaveText([
      'Save',
      'Discard',
      'Cancel',
    ]);
    await page.getByRole('button', { name: 'Cancel' }).tap();
    await expect(editor.getCard('Flashlight')).toBeVisible();

    await app.pressBackButton();
    await page.getByRole('button', { name: 'Discard' }).tap();
    await page.getByTestId('workflow-card').getByText(CHAIN.name).tap();
    await expect(editor.getCard('B')).toBeVisible();
    await expect(editor.getCard('Flashlight')).toHaveCount(0);
  },
);

test('moves a card with the finger, snaps it to the grid, and undoes the move', async ({
  page,
  editor,
  touch,
}) => {
  await editor.openWorkflow(CHAIN);
  const start = await getCenter(editor.getCard('B'));
  const end = { x: start.x - 63, y: start.y + 204 };
  await touch.drag(start, end, async () => {
    const { x, y } = await getCenter(
      page.getByTestId('dragged-card').getByTestId('node-B'),
    );
    expect(Math.hypot(x - end.x, y - end.y)).toBeLessThan(1);
  });
  await expect
    .poll(() => getCenter(editor.getCard('B')))
    .toEqual({ x: start.x - 60, y: start.y + 200 });

  await editor.getToolbarButton('Undo').tap();
  await expect.poll(() => getCenter(editor.getCard('B'))).toEqual(start);
});

test('pinches around the focal point, and fits the workflow again', async ({
  editor,
  touch,
}) => {
  await editor.openWorkflow(CHAIN);
  const card = editor.getCard('A');
  const center = await getCenter(card);
  await touch.pinch(card, 100, 220);
  const zoomedCenter = await getCenter(card);
  expect((await card.boundingBox())?.width).toBeGreaterThan(250);
  expect(
    Math.hypot(zoomedCenter.x - center.x, zoomedCenter.y - center.y),
  ).toBeLessThan(12);
  await expect(editor.getToolbarButton('Undo')).toBeDisabled();

  await editor.fitToScreen();
  await expect.poll(() => getCenter(card)).toEqual(center);
});

test('scrolls while a dragged card rests at the border', async ({
  editor,
  touch,
}) => {
  await editor.openWorkflow(CHAIN);
  const { y } = await getCenter(editor.getCard('B'));
  await touch.drag(editor.getCard('B'), { x: 405, y }, () =>
    expect(editor.getCard('T')).not.toBeInViewport(),
  );
  await expect(editor.getCard('B')).toBeInViewport();
});

test('outlines the valid targets, and adds a connected node on a drop on empty canvas', async ({
  page,
  editor,
  touch,
}) => {
  await editor.openWorkflow(CHAIN);
  await touch.drag(editor.getPort('T'), { x: 120, y: 600 }, () =>
    expect(page.getByTestId('valid-target')).toHaveCount(1),
  );
  await editor.pickPaletteEntry('Flashlight');
  await editor.save();

  const { nodes, edges } = await getSavedWorkflow(page);
  expect(edges[2]).toMatchObject({ fromNodeId: 'T', toNodeId: nodes[3]?.id });
});

test('deletes a tapped edge', async ({ page, editor, touch }) => {
  await editor.openWorkflow(CHAIN);
  const { x, y } = await getCenter(editor.getPort('A'));
  await touch.tap({ x, y: y + 32 });
  await page.getByRole('button', { name: 'Delete connection' }).tap();

  await expect(editor.getCard('B')).toHaveAccessibleName(/Not connected/);
});

test('duplicates a card from its long-press menu', async ({
  page,
  editor,
  touch,
}) => {
  await editor.openWorkflow(CHAIN);
  await touch.longPress(editor.getCard('B'));
  await page.getByRole('button', { name: 'Duplicate' }).tap();

  await expect(editor.getCard('B 2')).toBeInViewport({ ratio: 0.99 });
});
