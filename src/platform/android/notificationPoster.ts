import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { NotificationPoster, OutgoingNotification } from '../notifications';
import { toNotificationHtml } from './notificationHtml';
import { createPressRelay } from './pressRelay';

const CHANNEL_IMPORTANCES = {
  workflow: AndroidImportance.HIGH,
  failure: AndroidImportance.DEFAULT,
};

async function isChannelEnabled(channelId: string): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(channelId))
  );
}

async function postNotification({
  id,
  channel,
  channelName,
  title,
  text,
  runId,
}: OutgoingNotification): Promise<boolean> {
  await notifee.createChannel({ id: channel, name: channelName, importance: CHANNEL_IMPORTANCES[channel] });
  if (!(await isChannelEnabled(channel))) {
    return false;
  }
  const body = toNotificationHtml(text);
  await notifee.displayNotification({
    id,
    title: toNotificationHtml(title),
    body,
    data: runId === undefined ? {} : { runId },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      onlyAlertOnce: channel === 'failure',
      // notify-kit rejects this style without text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  });
  return true;
}

function getRunId(notification: Notification | undefined): string | null {
  const runId = notification?.data?.runId;
  return typeof runId === 'string' ? runId : null;
}

export function createNotificationPoster(): NotificationPoster {
  const pressRelay = createPressRelay();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const runId = getRunId(detail.notification);
    if (type === EventType.PRESS && runId !== null) {
      pressRelay.reportPress(runId);
    }
  }

  async function reportLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    const runId = getRunId(launch?.notification);
    // Without pressAction, the result is an old intent that Android replayed from Recents.
    if (launch?.pressAction && runId !== null) {
      pressRelay.reportLaunchPress(runId);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    postNotification,
    subscribeToPresses(listener) {
      // After a failure, the app stays on its first screen.
      reportLaunchPress().catch(() => undefined);
      return pressRelay.subscribe(listener);
    },
  };
}
