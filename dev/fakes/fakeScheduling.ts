import type { IncomingNotification } from '../../src/platform/notifications';
import type {
  AlarmScheduler,
  BackgroundExecution,
  NativeEventQueue,
} from '../../src/platform/scheduling';
import type { PhoneClock } from './clocks';
import type { Phone } from './phoneState';

type NativeEventBody =
  | { type: 'notification'; notification: IncomingNotification }
  | { type: 'alarm' | 'systemChange' };

export interface FakeNativeEventQueue extends NativeEventQueue {
  appendEvent(body: NativeEventBody): void;
  removeSubscribers(): void;
}

export function createFakeNativeEventQueue(phone: Phone): FakeNativeEventQueue {
  const listeners = new Set<() => void>();

  return {
    readEvents: async () => phone.getState().nativeEvents,
    acknowledgeEvents: async eventIds =>
      phone.setState(({ nativeEvents }) => ({
        nativeEvents: nativeEvents.filter(({ id }) => !eventIds.includes(id)),
      })),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    appendEvent(body) {
      phone.setState(({ nativeEvents, nativeEventCount }) => ({
        nativeEvents: [
          ...nativeEvents,
          { id: `event-${nativeEventCount + 1}`, ...body },
        ],
        nativeEventCount: nativeEventCount + 1,
      }));
      listeners.forEach(listener => listener());
    },
    removeSubscribers: () => listeners.clear(),
  };
}

export function createFakeAlarmScheduler(
  phone: Phone,
  clock: PhoneClock,
  eventQueue: FakeNativeEventQueue,
): AlarmScheduler {
  let cancelAlarm: (() => void) | null = null;

  function fireAlarm(): void {
    phone.setState({ alarmAtMs: null });
    eventQueue.appendEvent({ type: 'alarm' });
  }

  function armAlarm(alarmAtMs: number | null): void {
    cancelAlarm?.();
    cancelAlarm =
      alarmAtMs === null ? null : clock.startAlarm(alarmAtMs, fireAlarm);
    phone.setState({ alarmAtMs });
  }

  // A phone restored from persisted state may already have an alarm.
  armAlarm(phone.getState().alarmAtMs);
  return { setAlarm: async triggerAtMs => armAlarm(triggerAtMs) };
}

export function createFakeBackgroundExecution(
  phone: Phone,
): BackgroundExecution {
  return {
    setExecuting: isExecuting => phone.setState({ isExecuting }),
    setListening: isListening => phone.setState({ isListening }),
  };
}
