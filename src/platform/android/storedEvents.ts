import type { IncomingNotification } from '../notifications';
import type { NativeEvent } from '../scheduling';

interface Person {
  key?: string;
  name?: string;
}

interface Message {
  text?: string;
  timestampMs: number;
  sender?: Person;
  /** The phone's user, as the messenger describes them. */
  user?: Person;
}

/** What NotificationSerializer.kt writes. */
interface StoredNotification {
  key: string;
  packageName: string;
  appName?: string;
  postedAtMs: number;
  whenMs: number;
  flags: number;
  title?: string;
  text?: string;
  bigText?: string;
  textLines: string[];
  progressMax: number;
  isProgressIndeterminate: boolean;
  canReply: boolean;
  latestMessage?: Message;
}

type StoredEvent =
  | { id: string; type: 'notification'; notification: StoredNotification }
  | { id: string; type: 'alarm' | 'systemChange' };

// Constants of android.app.Notification.
const FLAG_ONGOING_EVENT = 0x2;
const FLAG_FOREGROUND_SERVICE = 0x40;
const FLAG_GROUP_SUMMARY = 0x200;

function hasFlag({ flags }: StoredNotification, flag: number): boolean {
  // eslint-disable-next-line no-bitwise -- Notification.flags is a bit field.
  return (flags & flag) !== 0;
}

/** Messengers mark the user's own message by omitting the sender or by naming the user. */
function isMessageFromUser({ sender, user }: Message): boolean {
  if (!sender) {
    return true;
  }
  return sender.key && user?.key ? sender.key === user.key : sender.name === user?.name;
}

function toIncomingNotification(stored: StoredNotification): IncomingNotification {
  const { latestMessage } = stored;
  return {
    key: stored.key,
    packageName: stored.packageName,
    appName: stored.appName ?? stored.packageName,
    title: stored.title ?? '',
    text: latestMessage?.text || stored.bigText || stored.text || stored.textLines.join('\n'),
    postedAtMs: stored.postedAtMs,
    contentTimestampMs: latestMessage?.timestampMs ?? stored.whenMs,
    canReply: stored.canReply,
    isOngoing: hasFlag(stored, FLAG_ONGOING_EVENT) || hasFlag(stored, FLAG_FOREGROUND_SERVICE),
    hasProgress: stored.progressMax > 0 || stored.isProgressIndeterminate,
    isGroupSummary: hasFlag(stored, FLAG_GROUP_SUMMARY),
    isFromUser: latestMessage !== undefined && isMessageFromUser(latestMessage),
  };
}

/** Parses a stored event without validation, because only EventQueue.kt writes one. */
export function parseStoredEvent(json: string): NativeEvent {
  const event: StoredEvent = JSON.parse(json);
  return event.type === 'notification'
    ? { ...event, notification: toIncomingNotification(event.notification) }
    : event;
}
