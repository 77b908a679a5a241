import type { Workflow } from '../../../model/workflow';
import { spacing, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import {
  getCardRect,
  type Rect,
  type Size,
} from '../../../workflow/layout/cardLayout';
import { getWorkflowBounds } from './scene';
import {
  fitRect,
  getBounds,
  isIntersecting,
  toCanvasRect,
  type ViewportTransform,
} from './viewportTransform';

/** From this size on, a workflow may not fit on the screen, and a search button joins Fit to screen and Tidy up. */
export const MIN_FINDABLE_NODE_COUNT = 7;

/** Returns the screen rect of the buttons that float over the top right corner. */
function getButtonsRect(nodeCount: number, size: Size): Rect {
  const buttonCount = nodeCount >= MIN_FINDABLE_NODE_COUNT ? 3 : 2;
  const width = spacing.sm + TOUCH_TARGET_SIZE;
  const height = spacing.sm + buttonCount * TOUCH_TARGET_SIZE;
  return { x: size.width - width, y: 0, width, height };
}

/**
 * Shows `workflow` and `extraRects`, beside or below the buttons if they would cover a card.
 * @param workflow Must have a node.
 */
export function fitWorkflow(
  workflow: Workflow,
  size: Size,
  extraRects: Rect[] = [],
): ViewportTransform {
  const bounds = getBounds([getWorkflowBounds(workflow), ...extraRects]);
  const buttons = getButtonsRect(workflow.nodes.length, size);
  const fitted = fitRect(bounds, size);
  const coveredRect = toCanvasRect(buttons, fitted);
  if (
    !workflow.nodes.some(node => isIntersecting(getCardRect(node), coveredRect))
  ) {
    return fitted;
  }
  const beside = fitRect(bounds, { ...size, width: buttons.x });
  const below = fitRect(bounds, {
    ...size,
    height: size.height - buttons.height,
  });
  return beside.scale >= below.scale
    ? beside
    : { ...below, y: below.y + buttons.height };
}
