/** A notification of another app, as Android describes it. */
export interface IncomingNotification {
  /** Android reuses one key for a whole conversation. */
  key: string;
  packageName: string;
  appName: string;
  title: string;
  text: string;
  /** When Android posted or reposted the notification. */
  postedAtMs: number;
  /** The latest message's own timestamp, or else `Notification.when`. */
  contentTimestampMs: number;
  canReply: boolean;
  /** Also true for the notification of a foreground service. */
  isOngoing: boolean;
  hasProgress: boolean;
  isGroupSummary: boolean;
  /** True when the phone's user wrote the latest message. */
  isFromUser: boolean;
}

export type ReplyOutcome = 'sent' | 'dismissed' | 'unsupported';

export interface NotificationListener {
  /**
   * Sets the persistent package filter, and rebinds a disconnected listener.
   * Notifications of other packages, and the app's own, are never queued.
   */
  setWatchedPackages(packageNames: string[]): Promise<void>;
  sendReply(notificationKey: string, text: string): Promise<ReplyOutcome>;
}

export interface OutgoingNotification {
  /** A notification with the same id is updated instead of repeated. */
  id: string;
  channel: 'workflow' | 'failure';
  /** The channel's name in Android's settings. */
  channelName: string;
  /** Plain text, never markup. */
  title: string;
  /** Plain text, never markup. */
  text: string;
  /** The run that a press opens. Without one, a press only opens the app. */
  runId?: string;
}

export interface NotificationPoster {
  /** Resolves to `false` when the permission or the channel is blocked. */
  postNotification(notification: OutgoingNotification): Promise<boolean>;
  /** Also reports the press that launched the app. */
  subscribeToPresses(listener: (runId: string) => void): () => void;
}
