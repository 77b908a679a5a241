import { millisecondsInMinute } from 'date-fns/constants';
import type { StoreApi } from 'zustand/vanilla';
import { toAppError } from '../../model/appError';
import type { Workflow } from '../../model/workflow';
import type { Platform } from '../../platform/platform';
import type { NativeEvent } from '../../platform/scheduling';
import type { RecordStore } from '../../storage/recordStore';
import type { ReplyRepository } from '../../storage/replyRepository';
import { createSeenNotificationRepository } from '../../storage/triggers/seenNotificationRepository';
import type { RunService } from '../runs/runService';
import type { WorkflowService } from '../workflowService';
import { createCoalescedTask } from './coalescedTask';
import {
  postFailureNotification,
  postWriteFailureNotification,
} from './failureNotification';
import { createNotificationDispatcher } from './notificationDispatcher';
import { createRunStarter } from './runStarter';
import { createScheduler, type SchedulerState } from './scheduler';

const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 15 * millisecondsInMinute;

interface TriggerServiceDependencies {
  platform: Platform;
  records: RecordStore;
  workflows: WorkflowService;
  runs: RunService;
  replies: ReplyRepository;
}

/** Turns native events and due schedules into runs, each exactly once. */
export interface TriggerService {
  state: StoreApi<SchedulerState>;
  /** Begins to drain the queued events, without waiting for them. */
  start(): Promise<void>;
  /** Cancels the alarm, clears the watched packages and drops the queued events. */
  stop(): Promise<void>;
  /**
   * Resolves once the queued events have stored runs, the alarm is set and the
   * failure notifications are posted. Never rejects: what fails is retried later.
   */
  drainEvents(): Promise<void>;
  /** Resumes due runs and schedules, rebinds the listener and sets the alarm again. */
  refreshTriggers(): void;
}

export function createTriggerService({
  platform,
  records,
  workflows,
  runs,
  replies,
}: TriggerServiceDependencies): TriggerService {
  const { clock, alarmScheduler, nativeEventQueue, notificationListener } =
    platform;
  const runStarter = createRunStarter(workflows, runs);
  const scheduler = createScheduler({ clock, records, workflows, runStarter });
  const seenNotifications = createSeenNotificationRepository(records);
  const dispatcher = createNotificationDispatcher({
    workflows,
    replies,
    seenNotifications,
    runStarter,
  });
  const pendingTasks = new Set<Promise<unknown>>();
  let isStarted = false;
  let isScheduleCheckNeeded = false;
  let isWriteFailureReported = false;
  let retryAtMs = Infinity;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cancelTimer: (() => void) | null = null;

  /** Makes `drainEvents` wait for `task`, and discards its rejection. */
  function trackTask(task: Promise<unknown> | null): void {
    if (task) {
      const settlement: Promise<unknown> = Promise.allSettled([task]).then(() =>
        pendingTasks.delete(settlement),
      );
      pendingTasks.add(settlement);
    }
  }

  /** Sets the timer, which is exact while the process lives, and the alarm, which outlives it. */
  async function armAlarm(): Promise<void> {
    if (!isStarted) {
      return;
    }
    const { nextRunTimes } = scheduler.state.getState();
    const timerAtMs = Math.min(retryAtMs, ...nextRunTimes.values());
    cancelTimer?.();
    cancelTimer = Number.isFinite(timerAtMs)
      ? clock.startTimer(Math.max(0, timerAtMs - clock.now()), refreshTriggers)
      : null;
    // The run queue has its own timer for waiting runs.
    const { nextResumeAtMs } = runs.queueState.getState();
    const alarmAtMs = Math.min(timerAtMs, nextResumeAtMs ?? Infinity);
    await alarmScheduler.setAlarm(
      Number.isFinite(alarmAtMs) ? alarmAtMs : null,
    );
  }

  function scheduleRetry(): void {
    isScheduleCheckNeeded = true;
    retryAtMs = clock.now() + retryDelayMs;
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    trackTask(armAlarm());
  }

  function watchPackages(): Promise<void> {
    return notificationListener.setWatchedPackages(
      dispatcher.listWatchedPackages(),
    );
  }

  async function checkSchedules(events: NativeEvent[]): Promise<void> {
    const wakeEventIds = events
      .filter(({ type }) => type !== 'notification')
      .map(({ id }) => id);
    if (wakeEventIds.length === 0 && !isScheduleCheckNeeded) {
      return;
    }
    isScheduleCheckNeeded = false;
    retryAtMs = Infinity;
    runs.resumeDueRuns();
    await scheduler.runDueSchedules();
    await armAlarm();
    await watchPackages();
    if (wakeEventIds.length > 0) {
      await nativeEventQueue.acknowledgeEvents(wakeEventIds);
    }
  }

  async function dispatchNotifications(events: NativeEvent[]): Promise<void> {
    for (const event of events) {
      if (isStarted && event.type === 'notification') {
        await dispatcher.dispatchNotification(event.id, event.notification);
        await nativeEventQueue.acknowledgeEvents([event.id]);
      }
    }
  }

  /** Resolves to whether `task` succeeded. A full disk is reported once, until a drain succeeds. */
  async function settleTask(task: Promise<void>): Promise<boolean> {
    try {
      await task;
      return true;
    } catch (error) {
      if (
        toAppError(error).code === 'engine.writeFailed' &&
        !isWriteFailureReported
      ) {
        isWriteFailureReported = true;
        trackTask(postWriteFailureNotification(platform.notificationPoster));
      }
      return false;
    }
  }

  const handleEvents = createCoalescedTask(async () => {
    if (!isStarted) {
      return;
    }
    // A failure of one part must not block the others.
    const events = await nativeEventQueue.readEvents().catch(() => null);
    const areSchedulesChecked = await settleTask(checkSchedules(events ?? []));
    const areNotificationsDispatched = await settleTask(
      dispatchNotifications(events ?? []),
    );
    if (events && areSchedulesChecked && areNotificationsDispatched) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      isWriteFailureReported = false;
    } else {
      scheduleRetry();
    }
  });

  async function drainEvents(): Promise<void> {
    await handleEvents();
    await Promise.all(pendingTasks);
  }

  function refreshTriggers(): void {
    isScheduleCheckNeeded = true;
    void handleEvents();
  }

  function handleWorkflowsChange(
    current: readonly Workflow[],
    previous: readonly Workflow[],
  ): void {
    // Not left to the drain, which may be busy: Android never redelivers a filtered notification.
    trackTask(watchPackages());
    refreshTriggers();
    const currentIds = new Set(current.map(({ id }) => id));
    for (const { id } of previous) {
      if (!currentIds.has(id)) {
        trackTask(seenNotifications.deleteEntries(id));
      }
    }
  }

  // Subscribed before any start, because recovery fails interrupted runs at launch.
  runs.subscribe(run =>
    trackTask(postFailureNotification(platform.notificationPoster, run)),
  );
  runs.queueState.subscribe((current, previous) => {
    if (current.nextResumeAtMs !== previous.nextResumeAtMs) {
      trackTask(armAlarm().catch(scheduleRetry));
    }
  });
  workflows.state.subscribe((current, previous) => {
    if (isStarted) {
      handleWorkflowsChange(current, previous);
    }
  });
  nativeEventQueue.subscribe(handleEvents);

  return {
    state: scheduler.state,
    drainEvents,
    refreshTriggers,
    async start() {
      seenNotifications.clearCache();
      await scheduler.load();
      isStarted = true;
      trackTask(watchPackages());
      refreshTriggers();
    },
    async stop() {
      isStarted = false;
      await drainEvents();
      cancelTimer?.();
      await alarmScheduler.setAlarm(null);
      await notificationListener.setWatchedPackages([]);
      const events = await nativeEventQueue.readEvents();
      await nativeEventQueue.acknowledgeEvents(events.map(({ id }) => id));
    },
  };
}
