import type { Clock } from '../scheduling';
import type { Spec as TimerModule } from '../specs/NativeTimer';

export function createClock(timerModule: TimerModule): Clock {
  let nextTimerId = 0;
  return {
    now: () => Date.now(),
    startTimer(delayMs, onExpire) {
      const timerId = nextTimerId++;
      let isCancelled = false;
      // The native timer counts whole milliseconds, and must not expire early.
      void timerModule.startTimer(timerId, Math.ceil(delayMs)).then(() => {
        if (!isCancelled) {
          onExpire();
        }
      });
      return () => {
        isCancelled = true;
        timerModule.cancelTimer(timerId);
      };
    },
  };
}
