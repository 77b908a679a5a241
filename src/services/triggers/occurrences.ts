import { daysInWeek } from 'date-fns/constants';
import {
  parseTimeOfDay,
  type ScheduleConfig,
} from '../../nodes/trigger/schedule';

// Two weeks hold the last two, or the next two, occurrences of any schedule.
const SEARCH_DAY_COUNT = 2 * daysInWeek;
// No daylight-saving change moves noon to another date.
const NOON_HOUR = 12;

export interface Occurrence {
  /** The local date and time, which stay the same in every time zone. */
  id: string;
  atMs: number;
}

/**
 * Lists the occurrences within two weeks of `nowMs`, oldest first, one per
 * local date. `Date` moves a time that daylight saving skips forward by the
 * gap, and resolves a repeated time to its first instant.
 */
export function listOccurrences(
  { time, days }: ScheduleConfig,
  nowMs: number,
): Occurrence[] {
  const timeOfDay = parseTimeOfDay(time);
  if (!timeOfDay) {
    return [];
  }
  const now = new Date(nowMs);
  const occurrences: Occurrence[] = [];
  for (let offset = -SEARCH_DAY_COUNT; offset <= SEARCH_DAY_COUNT; offset++) {
    const day = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + offset,
      NOON_HOUR,
    );
    if (days.includes(day.getDay())) {
      occurrences.push({
        id: `${day.getFullYear()}-${day.getMonth() + 1}-${day.getDate()}-${time}`,
        atMs: day.setHours(timeOfDay.hour, timeOfDay.minute),
      });
    }
  }
  return occurrences;
}
