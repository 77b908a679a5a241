import type { NativeEventQueue } from '../scheduling';
import type { Spec as EventQueueModule } from '../specs/NativeEventQueue';
import { parseStoredEvent } from './storedEvents';

/** @param onSystemChange Called before a `systemChange` event is returned to its handler. */
export function createNativeEventQueue(
  queueModule: EventQueueModule,
  onSystemChange: () => void,
): NativeEventQueue {
  return {
    async readEvents() {
      const events = (await queueModule.readEvents()).map(parseStoredEvent);
      if (events.some(({ type }) => type === 'systemChange')) {
        onSystemChange();
      }
      return events;
    },
    acknowledgeEvents: eventIds => queueModule.deleteEvents(eventIds),
    subscribe(listener) {
      const subscription = queueModule.onAppend(listener);
      return () => subscription.remove();
    },
  };
}
