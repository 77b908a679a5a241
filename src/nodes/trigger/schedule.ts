import { z } from 'zod';
import { t } from '../../i18n';
import { formatClockTime } from '../../i18n/formatTime';
import { formatValue, type JsonObject } from '../../model/json';
import { defineNode, type ConfigProblem } from '../definition';
import { formatWeekdays, WEEKDAYS } from './weekdays';

export const SCHEDULE_TRIGGER_TYPE = 'trigger.schedule';
const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;

export const scheduleConfigSchema = z.object({
  time: z.string().default('08:00'),
  days: z.array(z.int().min(0).max(6)).default(() => [...WEEKDAYS].sort()),
});
export type ScheduleConfig = z.infer<typeof scheduleConfigSchema>;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Returns `null` unless `time` has the form `HH:mm`. */
export function parseTimeOfDay(time: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(time);
  return match && { hour: Number(match[1]), minute: Number(match[2]) };
}

export function createSchedulePayload(scheduledAtMs: number): JsonObject {
  return { scheduledAt: new Date(scheduledAtMs).toISOString() };
}

function formatSchedule({ time, days }: ScheduleConfig): string {
  return days.length === 0
    ? t('triggers.schedule.daysRequired')
    : t('triggers.schedule.summary', { days: formatWeekdays(days), time });
}

export const scheduleTriggerNode = defineNode({
  type: SCHEDULE_TRIGGER_TYPE,
  category: 'trigger',
  configSchema: scheduleConfigSchema,
  trigger: {
    payloadEditor: 'none',
    createSamplePayload({ time }, { nowMs }) {
      const timeOfDay = parseTimeOfDay(time);
      return createSchedulePayload(
        timeOfDay
          ? new Date(nowMs).setHours(timeOfDay.hour, timeOfDay.minute, 0, 0)
          : nowMs,
      );
    },
    getDescription: formatSchedule,
  },
  getVariants: () => [
    {
      id: 'default',
      iconName: 'alarm-clock',
      ...t('triggers.schedule.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'time',
      name: 'time',
      label: t('triggers.schedule.time'),
      hint: t('triggers.schedule.timeHint'),
    },
    {
      kind: 'weekdays',
      name: 'days',
      label: t('triggers.schedule.days'),
      requiredMessage: t('triggers.schedule.daysRequired'),
    },
  ],
  validateConfig: ({ time }): ConfigProblem[] =>
    parseTimeOfDay(time)
      ? []
      : [{ fieldName: 'time', message: t('triggers.schedule.timeRequired') }],
  getOutputFields: () => [
    {
      path: ['scheduledAt'],
      valueType: 'text',
      example: '2027-01-11T08:00:00.000Z',
    },
  ],
  getRequiredPermissions: () => ['exactAlarms'],
  getSummary: formatSchedule,
  getStepSummary({ output }) {
    const scheduledAtMs = Date.parse(formatValue(output.scheduledAt));
    return Number.isNaN(scheduledAtMs)
      ? t('triggers.manual.result')
      : t('triggers.schedule.result', { time: formatClockTime(scheduledAtMs) });
  },
  executeNode: (_config, context) => ({ output: context.run.triggerPayload }),
});
