import { createFakeClock } from '../clocks';

describe('fake clock', () => {
  it('fires timers by due time, and equal ones in creation order', async () => {
    const clock = createFakeClock(0);
    const firings: string[] = [];
    for (const [name, delayMs] of [
      ['c', 20],
      ['a', 10],
      ['b', 10],
      ['d', 31],
    ] as const) {
      clock.startTimer(delayMs, () => firings.push(`${name}@${clock.now()}`));
    }
    await clock.advance(30);
    expect(firings).toEqual(['a@10', 'b@10', 'c@20']);
    expect(clock.now()).toBe(30);
  });

  it('fires a timer that a promise chain starts during the same advance', async () => {
    const clock = createFakeClock(0);
    const sleep = () =>
      new Promise<void>(resolve => clock.startTimer(10, resolve));
    const endTime = sleep().then(sleep).then(clock.now);
    await clock.advance(100);
    expect(await endTime).toBe(20);
  });

  it('moves alarms, but not timers, with the wall clock', async () => {
    const clock = createFakeClock(0);
    const firings: string[] = [];
    clock.startTimer(100, () => firings.push('timer'));
    clock.startAlarm(100, () => firings.push('alarm'));
    clock.setTime(500);
    await clock.advance(99);
    expect(firings).toEqual(['alarm']);
  });
});
