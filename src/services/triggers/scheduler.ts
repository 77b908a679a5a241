import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatClockTime, formatDate } from '../../i18n/formatTime';
import { AppError } from '../../model/appError';
import {
  createSchedulePayload,
  SCHEDULE_TRIGGER_TYPE,
  scheduleConfigSchema,
  type ScheduleConfig,
} from '../../nodes/trigger/schedule';
import { sortWeekdays } from '../../nodes/trigger/weekdays';
import type { Clock } from '../../platform/scheduling';
import type { RecordStore } from '../../storage/recordStore';
import {
  createScheduleCursors,
  type ScheduleCursor,
} from '../../storage/triggers/scheduleCursors';
import type { WorkflowService } from '../workflowService';
import { listEnabledTriggers, type EnabledTrigger } from './enabledTriggers';
import { listOccurrences, type Occurrence } from './occurrences';
import type { RunStarter } from './runStarter';

const MAX_START_DELAY_MS = millisecondsInHour;

export interface SchedulerState {
  /** When each enabled schedule runs next, by workflow id. */
  nextRunTimes: ReadonlyMap<string, number>;
}

interface SchedulerDependencies {
  clock: Clock;
  records: RecordStore;
  workflows: WorkflowService;
  runStarter: RunStarter;
}

interface Scheduler {
  state: StoreApi<SchedulerState>;
  load(): Promise<void>;
  /**
   * Publishes the next run times, and stores a run for each due occurrence.
   * Calls must not overlap. Repeating an interrupted call stores only the missing runs.
   */
  runDueSchedules(): Promise<void>;
}

interface SchedulePlan {
  cursor: ScheduleCursor;
  /** The unhandled occurrences up to now, oldest first. */
  dueOccurrences: Occurrence[];
  nextOccurrence: Occurrence | undefined;
}

/** Returns `stored` itself unless the schedule is new or edited, or the clock was set back. */
function getCurrentCursor(
  { workflowId, config }: EnabledTrigger<ScheduleConfig>,
  stored: ScheduleCursor | undefined,
  nowMs: number,
): ScheduleCursor {
  const scheduleKey = `${config.time} ${sortWeekdays(config.days).join()}`;
  if (stored?.scheduleKey === scheduleKey && stored.handledUntilMs <= nowMs) {
    return stored;
  }
  return {
    workflowId,
    scheduleKey,
    handledUntilMs: nowMs,
    lastOccurrenceId: stored?.lastOccurrenceId ?? null,
  };
}

function planSchedule(
  trigger: EnabledTrigger<ScheduleConfig>,
  storedCursors: ScheduleCursor[],
  nowMs: number,
): SchedulePlan {
  const cursor = getCurrentCursor(
    trigger,
    storedCursors.find(({ workflowId }) => workflowId === trigger.workflowId),
    nowMs,
  );
  const occurrences = listOccurrences(trigger.config, nowMs).filter(
    ({ id, atMs }) =>
      atMs > cursor.handledUntilMs && id !== cursor.lastOccurrenceId,
  );
  return {
    cursor,
    dueOccurrences: occurrences.filter(({ atMs }) => atMs <= nowMs),
    nextOccurrence: occurrences.find(({ atMs }) => atMs > nowMs),
  };
}

export function createScheduler({
  clock,
  records,
  workflows,
  runStarter,
}: SchedulerDependencies): Scheduler {
  const cursors = createScheduleCursors(records);
  const state = createStore<SchedulerState>(() => ({
    nextRunTimes: new Map(),
  }));

  function publishNextRunTimes(plans: SchedulePlan[]): void {
    state.setState({
      nextRunTimes: new Map(
        plans.flatMap(({ cursor, nextOccurrence }) =>
          nextOccurrence ? [[cursor.workflowId, nextOccurrence.atMs]] : [],
        ),
      ),
    });
  }

  function storeCursors(plans: SchedulePlan[]): Promise<void> {
    return cursors.update(stored =>
      stored.length === plans.length &&
      plans.every(({ cursor }) => stored.includes(cursor))
        ? stored
        : plans.map(({ cursor }) => cursor),
    );
  }

  function recordMiss(
    workflowId: string,
    { id, atMs }: Occurrence,
    nowMs: number,
  ): Promise<void> {
    return runStarter.recordFailedRun(
      {
        workflowId,
        eventId: `missed-${id}`,
        triggerPayload: createSchedulePayload(atMs),
      },
      new AppError('triggers.scheduleMissed', {
        date: formatDate(atMs, nowMs),
        time: formatClockTime(atMs),
      }),
    );
  }

  async function runDueOccurrences(
    { cursor, dueOccurrences }: SchedulePlan,
    nowMs: number,
  ): Promise<void> {
    const latest = dueOccurrences.at(-1);
    if (!latest) {
      return;
    }
    const { workflowId } = cursor;
    const isRunnable = nowMs - latest.atMs < MAX_START_DELAY_MS;
    const missed = isRunnable ? dueOccurrences.at(-2) : latest;
    if (missed) {
      await recordMiss(workflowId, missed, nowMs);
    }
    if (isRunnable) {
      await runStarter.startRun({
        workflowId,
        eventId: `schedule-${latest.id}`,
        triggerPayload: createSchedulePayload(latest.atMs),
      });
    }
    // The cursor moves last: after a process death, the event ids prevent second runs.
    const movedCursor = {
      ...cursor,
      handledUntilMs: latest.atMs,
      lastOccurrenceId: isRunnable ? latest.id : cursor.lastOccurrenceId,
    };
    await cursors.update(stored =>
      stored.map(other => (other === cursor ? movedCursor : other)),
    );
  }

  return {
    state,
    load: cursors.load,
    async runDueSchedules() {
      const nowMs = clock.now();
      const plans = listEnabledTriggers(
        workflows.state.getState(),
        SCHEDULE_TRIGGER_TYPE,
        scheduleConfigSchema,
      ).map(trigger => planSchedule(trigger, cursors.state.getState(), nowMs));
      publishNextRunTimes(plans);
      await storeCursors(plans);
      for (const plan of plans) {
        await runDueOccurrences(plan, nowMs);
      }
    },
  };
}
