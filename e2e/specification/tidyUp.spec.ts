import { createManualWorkflow } from '../../dev/testing/factories';
import { createValueNode } from '../../dev/testing/sampleNodes';
import { tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getCenter } from '../support/touch';

test('aligns a chain on Tidy up, and restores it with one Undo', async ({
  page,
  editor,
}) => {
  async function getHorizontalOffset(): Promise<number> {
    const trigger = await getCenter(editor.getCard('T'));
    const step = await getCenter(editor.getCard('A'));
    return Math.round(step.x - trigger.x);
  }
  await editor.openWorkflow(
    createManualWorkflow({ ...createValueNode('A'), x: 100, y: 200 }),
  );

  await tapButton(page, 'Tidy up');
  await expect.poll(getHorizontalOffset).toBe(0);

  await editor.getToolbarButton('Undo').tap();
  await expect.poll(getHorizontalOffset).toBe(100);
});
