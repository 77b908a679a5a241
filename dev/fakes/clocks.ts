import type { Clock } from '../../src/platform/scheduling';

export interface PhoneClock extends Clock {
  /** Like `startTimer`, but follows the wall clock and outlives the process. */
  startAlarm(triggerAtMs: number, onExpire: () => void): () => void;
  /** Cancels every timer of `startTimer`, as process death does. */
  cancelTimers(): void;
}

export interface FakeClock extends PhoneClock {
  /**
   * Moves time forward and fires the due timers in order. Pending promises
   * settle before and after each one, so `advance(0)` only settles them.
   */
  advance(durationMs: number): Promise<void>;
  /**
   * Sets the wall clock and fires nothing. Timers keep their remaining delay;
   * an alarm that is now overdue fires at the next `advance`.
   */
  setTime(time: number | string | Date): void;
  /** Counts the pending timers of `startTimer`. */
  getTimerCount(): number;
}

interface Timer {
  dueAtMs: number;
  isAlarm: boolean;
  onExpire(): void;
}

const DEFAULT_START_TIME = '2027-01-11T09:00:00.000Z';

/** Resolves once the microtask queue is empty. Unavailable in a browser. */
export function settlePromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

export function createFakeClock(
  startTime: number | string | Date = DEFAULT_START_TIME,
): FakeClock {
  let nowMs = new Date(startTime).getTime();
  const timers = new Set<Timer>();

  function addTimer(timer: Timer): () => void {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function listProcessTimers(): Timer[] {
    return [...timers].filter(timer => !timer.isAlarm);
  }

  function findEarliestTimer(): Timer | undefined {
    return [...timers].sort((left, right) => left.dueAtMs - right.dueAtMs)[0];
  }

  return {
    now: () => nowMs,
    startTimer: (delayMs, onExpire) =>
      addTimer({ dueAtMs: nowMs + delayMs, isAlarm: false, onExpire }),
    startAlarm: (triggerAtMs, onExpire) =>
      addTimer({ dueAtMs: triggerAtMs, isAlarm: true, onExpire }),
    cancelTimers: () =>
      listProcessTimers().forEach(timer => timers.delete(timer)),
    getTimerCount: () => listProcessTimers().length,
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await settlePromises();
      let timer = findEarliestTimer();
      while (timer && timer.dueAtMs <= endMs) {
        timers.delete(timer);
        nowMs = Math.max(nowMs, timer.dueAtMs);
        timer.onExpire();
        await settlePromises();
        timer = findEarliestTimer();
      }
      nowMs = Math.max(nowMs, endMs);
    },
    setTime(time) {
      const offsetMs = new Date(time).getTime() - nowMs;
      nowMs += offsetMs;
      for (const timer of listProcessTimers()) {
        timer.dueAtMs += offsetMs;
      }
    },
  };
}

export function createSystemClock(): PhoneClock {
  const cancelFunctions = new Set<() => void>();

  return {
    now: () => Date.now(),
    startTimer(delayMs, onExpire) {
      const handle = setTimeout(() => {
        cancelFunctions.delete(cancelTimer);
        onExpire();
      }, delayMs);
      function cancelTimer(): void {
        cancelFunctions.delete(cancelTimer);
        clearTimeout(handle);
      }
      cancelFunctions.add(cancelTimer);
      return cancelTimer;
    },
    startAlarm(triggerAtMs, onExpire) {
      const handle = setTimeout(
        onExpire,
        Math.max(0, triggerAtMs - Date.now()),
      );
      return () => clearTimeout(handle);
    },
    cancelTimers: () => cancelFunctions.forEach(cancelTimer => cancelTimer()),
  };
}
