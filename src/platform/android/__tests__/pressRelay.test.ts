import { createPressRelay } from '../pressRelay';

function recordPresses(relay) {
  const runIds = [];
  const unsubscribe = relay.subscribe(runId => runIds.push(runId));
  return { runIds, unsubscribe };
}

describe('createPressRelay', () => {
  it('delivers a press from before the first subscription once', () => {
    const relay = createPressRelay();
    relay.reportPress('run');

    expect(recordPresses(relay).runIds).toEqual(['run']);
    expect(recordPresses(relay).runIds).toEqual([]);
  });

  it('retains a press that arrives between two subscriptions', () => {
    const relay = createPressRelay();
    const { runIds, unsubscribe } = recordPresses(relay);
    unsubscribe();
    relay.reportPress('run');

    expect(runIds).toEqual([]);
    expect(recordPresses(relay).runIds).toEqual(['run']);
  });

  it('delivers the launching press when no event reported it', () => {
    const relay = createPressRelay();
    const { runIds } = recordPresses(relay);

    relay.reportLaunchPress('run');

    expect(runIds).toEqual(['run']);
  });

  it('ignores the launching press when an event already reported it', () => {
    const relay = createPressRelay();
    const { runIds } = recordPresses(relay);

    relay.reportPress('run');
    relay.reportLaunchPress('run');

    expect(runIds).toEqual(['run']);
  });
});
