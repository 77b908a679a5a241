import type { FormEvent, ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ActivityTarget } from '../../../src/platform/device';
import { Section, type PanelProps } from './controls';

const MAX_SHOWN_ITEMS = 5;

function listLatest<Item>(items: Item[]): Item[] {
  return items.slice(-MAX_SHOWN_ITEMS).reverse();
}

function describeTarget(target: ActivityTarget): string {
  return target.kind === 'app' ? target.packageName : target.kind;
}

export function PostNotificationSection({
  platform,
}: PanelProps): ReactElement {
  const { installedApps, grants, watchedPackages } = useStore(platform.phone);

  function postNotification(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    platform.notificationListener.receiveNotification(
      Object.fromEntries(new FormData(event.currentTarget)),
    );
  }

  const watchedLabels = installedApps
    .filter(app => watchedPackages.includes(app.packageName))
    .map(app => app.label);
  return (
    <Section title="Notification from another app">
      <form onSubmit={postNotification}>
        <label>
          App
          <select name="packageName">
            {installedApps.map(({ packageName, label }) => (
              <option key={packageName} value={packageName}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <label>
          Title <input name="title" defaultValue="Card payment" />
        </label>
        <label>
          Text <input name="text" defaultValue="Spent 42.50 at Cafe" />
        </label>
        <button>Post notification</button>
      </form>
      <p>
        {grants.notificationAccess
          ? `Cuewire is watching: ${watchedLabels.join(', ') || 'no app'}.`
          : 'Cuewire has no notification access.'}
      </p>
    </Section>
  );
}

export function ActivitySection({ platform }: PanelProps): ReactElement {
  const {
    postedNotifications,
    activityNotifications,
    replies,
    startedActivities,
  } = useStore(platform.phone);
  const isEmpty = [
    postedNotifications,
    activityNotifications,
    replies,
    startedActivities,
  ].every(items => items.length === 0);
  return (
    <Section title="Sent by Cuewire">
      {isEmpty && <p>Notifications, replies and opened apps appear here.</p>}
      {listLatest(postedNotifications).map(({ id, title, text }) => (
        <article key={id}>
          <b>{title}</b>
          <p>{text}</p>
          <button
            onClick={() => platform.notificationPoster.pressNotification(id)}
          >
            Open
          </button>
        </article>
      ))}
      {listLatest(activityNotifications).map(({ title, text }, index) => (
        <article key={index}>
          <b>{title}</b>
          <p>{text}</p>
        </article>
      ))}
      {listLatest(replies).map(({ text }, index) => (
        <article key={index}>
          <b>Reply</b>
          <p>{text}</p>
        </article>
      ))}
      {listLatest(startedActivities).map((target, index) => (
        <article key={index}>
          <b>Opened</b>
          <p>{describeTarget(target)}</p>
        </article>
      ))}
    </Section>
  );
}
