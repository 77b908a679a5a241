import { createFingerprint } from '../../model/fingerprint';
import { memoizeByIdentity } from '../../model/memoize';
import type { Workflow } from '../../model/workflow';
import { foldCase } from '../../nodes/textFolding';
import {
  createNotificationPayload,
  NOTIFICATION_TRIGGER_TYPE,
  notificationConfigSchema,
} from '../../nodes/trigger/notification';
import type { IncomingNotification } from '../../platform/notifications';
import type { ReplyRepository } from '../../storage/replyRepository';
import type {
  SeenNotification,
  SeenNotificationRepository,
} from '../../storage/triggers/seenNotificationRepository';
import type { WorkflowService } from '../workflowService';
import { listEnabledTriggers } from './enabledTriggers';
import type { RunStarter } from './runStarter';

const DEDUPLICATION_WINDOW_MS = 2000;

interface NotificationFilter {
  workflowId: string;
  titleSubstring: string;
  textSubstring: string;
}

interface NotificationDispatcherDependencies {
  workflows: WorkflowService;
  replies: ReplyRepository;
  seenNotifications: SeenNotificationRepository;
  runStarter: RunStarter;
}

interface NotificationDispatcher {
  listWatchedPackages(): string[];
  /**
   * Resolves once each matching workflow has a stored run. Calls must not
   * overlap. Repeating an interrupted call stores only the missing runs.
   */
  dispatchNotification(
    eventId: string,
    notification: IncomingNotification,
  ): Promise<void>;
}

function normalizeForSearch(text: string): string {
  return foldCase(text.trim()).replace(/\s+/g, ' ');
}

const getFiltersByPackage = memoizeByIdentity(
  (workflows: readonly Workflow[]) => {
    const filtersByPackage = new Map<string, NotificationFilter[]>();
    const triggers = listEnabledTriggers(
      workflows,
      NOTIFICATION_TRIGGER_TYPE,
      notificationConfigSchema,
    );
    for (const { workflowId, config } of triggers) {
      const filter = {
        workflowId,
        titleSubstring: normalizeForSearch(config.titleContains),
        textSubstring: normalizeForSearch(config.textContains),
      };
      for (const packageName of new Set(config.packages)) {
        filtersByPackage.set(packageName, [
          ...(filtersByPackage.get(packageName) ?? []),
          filter,
        ]);
      }
    }
    return filtersByPackage;
  },
);

export function createNotificationDispatcher({
  workflows,
  replies,
  seenNotifications,
  runStarter,
}: NotificationDispatcherDependencies): NotificationDispatcher {
  function listMatchingWorkflowIds(
    notification: IncomingNotification,
  ): string[] {
    if (
      notification.isOngoing ||
      notification.hasProgress ||
      notification.isGroupSummary ||
      notification.isFromUser ||
      replies.isReplyEcho(notification)
    ) {
      return [];
    }
    const title = normalizeForSearch(notification.title);
    const text = normalizeForSearch(notification.text);
    const filters = getFiltersByPackage(workflows.state.getState()).get(
      notification.packageName,
    );
    return (filters ?? [])
      .filter(
        ({ titleSubstring, textSubstring }) =>
          title.includes(titleSubstring) && text.includes(textSubstring),
      )
      .map(({ workflowId }) => workflowId);
  }

  async function dispatchToWorkflow(
    workflowId: string,
    eventId: string,
    notification: IncomingNotification,
    post: SeenNotification,
  ): Promise<void> {
    const previous = await seenNotifications.findEntry(
      workflowId,
      post.keyFingerprint,
    );
    const isSameText = previous?.textFingerprint === post.textFingerprint;
    const isSameTimestamp =
      previous?.contentTimestampMs === post.contentTimestampMs;
    if (isSameText && isSameTimestamp) {
      return;
    }
    if (
      previous &&
      (isSameText || isSameTimestamp) &&
      Math.abs(notification.postedAtMs - previous.runPostedAtMs) <=
        DEDUPLICATION_WINDOW_MS
    ) {
      // Remembered, so that a later repost of this update is no new notification.
      const { runPostedAtMs } = previous;
      await seenNotifications.putEntry(workflowId, { ...post, runPostedAtMs });
      return;
    }
    // The run goes first: after a process death in between, its id prevents a
    // second run, whereas a post already marked as seen would never run.
    await runStarter.startRun({
      workflowId,
      eventId,
      triggerPayload: createNotificationPayload(notification),
    });
    await seenNotifications.putEntry(workflowId, post);
  }

  return {
    listWatchedPackages: () => [
      ...getFiltersByPackage(workflows.state.getState()).keys(),
    ],
    async dispatchNotification(eventId, notification) {
      const { key, title, text, contentTimestampMs, postedAtMs } = notification;
      const post = {
        keyFingerprint: createFingerprint(key),
        textFingerprint: createFingerprint(text || title),
        contentTimestampMs,
        runPostedAtMs: postedAtMs,
      };
      for (const workflowId of listMatchingWorkflowIds(notification)) {
        await dispatchToWorkflow(workflowId, eventId, notification, post);
      }
    },
  };
}
