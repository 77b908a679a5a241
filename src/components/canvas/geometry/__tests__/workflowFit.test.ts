import { createWorkflow } from '../../../../../dev/testing/factories';
import { createValueNode } from '../../../../../dev/testing/sampleNodes';
import { CARD_WIDTH } from '../../../../workflow/layout/cardLayout';
import { getWorkflowBounds } from '../scene';
import { fitRect } from '../viewportTransform';
import { fitWorkflow } from '../workflowFit';

const SIZE = { width: 400, height: 700 };
/** The bottom left corner of two buttons. */
const BUTTONS_CORNER = { x: 344, y: 104 };

function createWorkflowAt(...positions: [x: number, y: number][]) {
  return createWorkflow(
    positions.map(([x, y], index) => ({
      ...createValueNode(`N${index}`),
      x,
      y,
    })),
    { edges: [] },
  );
}

describe('fitWorkflow', () => {
  it('uses the whole screen when the buttons cover no card', () => {
    const workflow = createWorkflowAt([100, 0], [0, 140], [200, 140]);
    expect(fitWorkflow(workflow, SIZE)).toEqual(
      fitRect(getWorkflowBounds(workflow), SIZE),
    );
  });

  it('shows a wide workflow below the buttons', () => {
    const { y, scale } = fitWorkflow(createWorkflowAt([0, 0], [200, 0]), SIZE);
    expect(y).toBeGreaterThan(BUTTONS_CORNER.y);
    expect(scale).toBe(1);
  });

  it('shows a tall workflow beside the buttons', () => {
    const workflow = createWorkflowAt([0, 0], [200, 0], [0, 600]);
    const { x, y, scale } = fitWorkflow(workflow, SIZE);
    expect(x + (200 + CARD_WIDTH) * scale).toBeLessThan(BUTTONS_CORNER.x);
    expect(y).toBeLessThan(BUTTONS_CORNER.y);
  });
});
