import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { canSkipDelays } from '../workflowTrigger';

const WORKFLOW = createManualWorkflow(createNode('logic.delay', 'Wait'));

describe('canSkipDelays', () => {
  it('is true for a test of a workflow with a connected delay', () => {
    expect(canSkipDelays(WORKFLOW, 'test')).toBe(true);
  });

  it('is false when the delay is unreachable', () => {
    expect(canSkipDelays({ ...WORKFLOW, edges: [] }, 'test')).toBe(false);
  });
});
