import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { createFingerprint } from '../model/fingerprint';
import type { IncomingNotification } from '../platform/notifications';
import type { Clock } from '../platform/scheduling';
import { createPersistedState } from './persistedState';
import type { RecordStore } from './recordStore';

export const MAX_COOLDOWN_MS = millisecondsInWeek;
/** How long after a reply a post with the same text counts as its echo. */
const ECHO_WINDOW_MS = millisecondsInMinute;

/** The latest reply, by fingerprint of the conversation's notification key. */
const repliesSchema = z.record(
  z.string(),
  z.object({ sentAtMs: z.number(), textFingerprint: z.string() }),
);

export interface ReplyReservation {
  /** Ends the cooldown that the reservation began, after a refused send. */
  cancel(): Promise<void>;
}

/** The reply cooldowns, shared by all workflows. */
export interface ReplyRepository {
  load(): Promise<void>;
  /**
   * Atomically stores a reply that is about to be sent.
   * Resolves to `null` when the conversation got one within `cooldownMs`.
   */
  reserveReply(
    notificationKey: string,
    text: string,
    cooldownMs: number,
  ): Promise<ReplyReservation | null>;
  /** Detects a messenger that reposts our reply without marking it as the user's. */
  isReplyEcho(notification: IncomingNotification): boolean;
}

export function createReplyRepository(
  records: RecordStore,
  clock: Clock,
): ReplyRepository {
  const { state, load, update } = createPersistedState(
    records,
    'replies',
    repliesSchema,
    {},
  );

  return {
    load,
    async reserveReply(notificationKey, text, cooldownMs) {
      const conversationId = createFingerprint(notificationKey);
      const reply = {
        sentAtMs: clock.now(),
        textFingerprint: createFingerprint(text.trim()),
      };
      // The distance is absolute, so that setting the clock back cannot block replies for long.
      const isWithin = (sentAtMs: number, durationMs: number): boolean =>
        Math.abs(reply.sentAtMs - sentAtMs) < durationMs;
      let isReserved = false;
      let previous: z.infer<typeof repliesSchema>[string] | undefined;

      await update(replies => {
        previous = replies[conversationId];
        if (previous && isWithin(previous.sentAtMs, cooldownMs)) {
          return replies;
        }
        isReserved = true;
        const recentEntries = Object.entries(replies).filter(
          ([, { sentAtMs }]) => isWithin(sentAtMs, MAX_COOLDOWN_MS),
        );
        return {
          ...Object.fromEntries(recentEntries),
          [conversationId]: reply,
        };
      });
      const cancel = (): Promise<void> =>
        update(({ [conversationId]: _cancelled, ...others }) =>
          previous ? { ...others, [conversationId]: previous } : others,
        );
      return isReserved ? { cancel } : null;
    },
    isReplyEcho({ key, text, postedAtMs }) {
      const reply = state.getState()[createFingerprint(key)];
      return (
        reply !== undefined &&
        postedAtMs >= reply.sentAtMs &&
        postedAtMs < reply.sentAtMs + ECHO_WINDOW_MS &&
        reply.textFingerprint === createFingerprint(text.trim())
      );
    },
  };
}
