import { createClock } from '../clock';

function createTimerModule() {
  const resolvers = new Map<number, () => void>();
  const timerModule = {
    startTimer: jest.fn(
      (timerId: number) => new Promise<void>(resolve => resolvers.set(timerId, resolve)),
    ),
    cancelTimer: (timerId: number) => resolvers.get(timerId)?.(),
  };
  const expireTimers = () => resolvers.forEach(resolve => resolve());
  return { timerModule, expireTimers };
}

describe('createClock', () => {
  it('calls only the timers that were not cancelled', async () => {
    const { timerModule, expireTimers } = createTimerModule();
    const clock = createClock(timerModule);
    const expiredNames: string[] = [];
    clock.startTimer(10, () => expiredNames.push('cancelled'))();
    clock.startTimer(10, () => expiredNames.push('active'));

    expireTimers();
    await Promise.resolve();

    expect(expiredNames).toEqual(['active']);
  });

  it('ignores an expiry that was already in transit when the timer was cancelled', async () => {
    const { timerModule, expireTimers } = createTimerModule();
    const onExpire = jest.fn();
    const cancelTimer = createClock(timerModule).startTimer(10, onExpire);

    expireTimers();
    cancelTimer();
    await Promise.resolve();

    expect(onExpire).not.toHaveBeenCalled();
  });

  it('rounds a fractional delay up', () => {
    const { timerModule } = createTimerModule();

    createClock(timerModule).startTimer(10.2, jest.fn());

    expect(timerModule.startTimer).toHaveBeenCalledWith(0, 11);
  });
});
