import type { IncomingNotification } from './notifications';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
  /**
   * Calls `onExpire` once after `delayMs`, also in the background.
   * @returns A function that cancels the timer.
   */
  startTimer(delayMs: number, onExpire: () => void): () => void;
}

export interface AlarmScheduler {
  /**
   * Replaces the app's single alarm, which survives process death and queues
   * an `alarm` event at `triggerAtMs`. `null` cancels the alarm.
   */
  setAlarm(triggerAtMs: number | null): Promise<void>;
}

/** `systemChange` is a boot, an app update, or a time or time zone change. */
export type NativeEvent =
  | { id: string; type: 'notification'; notification: IncomingNotification }
  | { id: string; type: 'alarm' | 'systemChange' };

/** Persistent queue of the events that Android delivered to the app. */
export interface NativeEventQueue {
  /** Returns every unacknowledged event, oldest first. */
  readEvents(): Promise<NativeEvent[]>;
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  /** Calls `listener` after each append, until the result is called. */
  subscribe(listener: () => void): () => void;
}

export interface BackgroundExecution {
  /**
   * Holds the headless task, the wake lock and, where Android allows it, the
   * foreground service while `isExecuting` is true.
   */
  setExecuting(isExecuting: boolean): void;
  /** Keeps the process alive for the webhook listener, also after a reboot. */
  setListening(isListening: boolean): void;
}
