import type { Run } from '../../../model/run';
import { getCardStatuses } from '../cardStatus';

function getDelayStatus(step: object) {
  const steps = [{ nodeId: 'W', type: 'logic.delay', ...step }];
  return getCardStatuses([], { steps } as Run).get('W');
}

describe('getCardStatuses', () => {
  it('shows a cancelled step as cancelled, not as failed', () => {
    expect(
      getDelayStatus({ status: 'error', errorCode: 'engine.cancelled' }),
    ).toMatchObject({ tone: 'muted', label: 'Cancelled' });
  });

  it('shows a running delay as waiting', () => {
    expect(getDelayStatus({ status: 'running' })?.label).toBe('Waiting');
  });
});
