import type {
  IncomingNotification,
  NotificationListener,
  NotificationPoster,
} from '../../src/platform/notifications';
import type { Clock } from '../../src/platform/scheduling';
import { findInstalledApp } from './fakeDevice';
import { isGranted } from './fakePermissions';
import type { FakeNativeEventQueue } from './fakeScheduling';
import { appendItem, type Phone } from './phoneState';

export interface FakeNotificationListener extends NotificationListener {
  /**
   * Posts a notification of another app (by default a repliable one of
   * `com.example.messages`, keyed by package and title). It reaches the event
   * queue only if access is granted and its package is watched.
   */
  receiveNotification(
    fields?: Partial<IncomingNotification>,
  ): IncomingNotification;
  dismissNotification(key: string): void;
}

export function createFakeNotificationListener(
  phone: Phone,
  clock: Clock,
  eventQueue: FakeNativeEventQueue,
): FakeNotificationListener {
  function createNotification(
    fields: Partial<IncomingNotification>,
  ): IncomingNotification {
    const { packageName = 'com.example.messages', title = 'New message' } =
      fields;
    return {
      key: `0|${packageName}|${title}`,
      packageName,
      appName: findInstalledApp(phone, packageName)?.label ?? packageName,
      title,
      text: 'Hello',
      postedAtMs: clock.now(),
      contentTimestampMs: clock.now(),
      canReply: true,
      isOngoing: false,
      hasProgress: false,
      isGroupSummary: false,
      isFromUser: false,
      ...fields,
    };
  }

  function dismissNotification(key: string): void {
    phone.setState(({ activeNotifications }) => ({
      activeNotifications: activeNotifications.filter(
        active => active.key !== key,
      ),
    }));
  }

  return {
    dismissNotification,
    setWatchedPackages: async watchedPackages =>
      phone.setState({ watchedPackages }),
    receiveNotification(fields = {}) {
      const notification = createNotification(fields);
      dismissNotification(notification.key);
      appendItem(phone, 'activeNotifications', notification);
      if (
        isGranted(phone, 'notificationAccess') &&
        phone.getState().watchedPackages.includes(notification.packageName)
      ) {
        eventQueue.appendEvent({ type: 'notification', notification });
      }
      return notification;
    },
    async sendReply(notificationKey, text) {
      const notification = phone
        .getState()
        .activeNotifications.find(({ key }) => key === notificationKey);
      if (!notification || !isGranted(phone, 'notificationAccess')) {
        return 'dismissed';
      }
      if (!notification.canReply) {
        return 'unsupported';
      }
      appendItem(phone, 'replies', { notificationKey, text });
      return 'sent';
    },
  };
}

export interface FakeNotificationPoster extends NotificationPoster {
  /** Without a subscriber, the press is reported to the next one, as a launch. */
  pressNotification(id: string): void;
  removeSubscribers(): void;
}

export function createFakeNotificationPoster(
  phone: Phone,
): FakeNotificationPoster {
  const listeners = new Set<(runId: string) => void>();
  let launchRunId: string | null = null;

  function removeNotification(id: string): void {
    phone.setState(({ postedNotifications }) => ({
      postedNotifications: postedNotifications.filter(
        posted => posted.id !== id,
      ),
    }));
  }

  return {
    async postNotification(notification) {
      if (!isGranted(phone, 'postNotifications')) {
        return false;
      }
      removeNotification(notification.id);
      appendItem(phone, 'postedNotifications', notification);
      return true;
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      const runId = launchRunId;
      launchRunId = null;
      if (runId !== null) {
        void Promise.resolve(runId).then(listener);
      }
      return () => listeners.delete(listener);
    },
    pressNotification(id) {
      const notification = phone
        .getState()
        .postedNotifications.find(posted => posted.id === id);
      if (!notification) {
        throw new Error(`No posted notification has the id "${id}".`);
      }
      removeNotification(id);
      const { runId } = notification;
      if (runId !== undefined) {
        launchRunId = listeners.size === 0 ? runId : null;
        listeners.forEach(listener => listener(runId));
      }
    },
    removeSubscribers: () => listeners.clear(),
  };
}
