import type { NativeEventQueue } from '../scheduling';
import { NativeEventQueue as EventQueueModule } from '../specs/NativeEventQueue';
import { parseStoredEvent } from './storedEvents';

export const nativeEventQueue: NativeEventQueue = {
  readEvents: async () => (await EventQueueModule.readEvents()).map(parseStoredEvent),
  acknowledgeEvents: eventIds => EventQueueModule.deleteEvents(eventIds),
  subscribe(listener) {
    const subscription = EventQueueModule.onAppend(listener);
    return () => subscription.remove();
  },
};
