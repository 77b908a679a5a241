import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from './index';

/** An ISO 8601 string or epoch milliseconds. Output is in the device's time zone. */
type Timestamp = string | number;

/** "09:37" */
export function formatClockTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

/** "28 Dec", or "28 Dec 2025" outside the year of `nowMs`. */
export function formatDate(timestamp: Timestamp, nowMs: number): string {
  return format(
    timestamp,
    isSameYear(timestamp, nowMs) ? 'd MMM' : 'd MMM yyyy',
  );
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDayHeading(timestamp: Timestamp, nowMs: number): string {
  switch (differenceInCalendarDays(timestamp, nowMs)) {
    case -1:
      return t('common.time.yesterday');
    case 0:
      return t('common.time.today');
    case 1:
      return t('common.time.tomorrow');
    default:
      return formatDate(timestamp, nowMs);
  }
}

/** "Today at 09:37" or "28 Dec at 09:37". */
export function formatDateTime(timestamp: Timestamp, nowMs: number): string {
  return t('common.time.dayAtTime', {
    day: formatDayHeading(timestamp, nowMs),
    time: formatClockTime(timestamp),
  });
}

/** "Just now", "4 min ago", "3 h ago", "Yesterday" or the date, for a past `timestamp`. */
export function formatRelativeTime(
  timestamp: Timestamp,
  nowMs: number,
): string {
  const elapsedMs = nowMs - new Date(timestamp).getTime();
  if (elapsedMs < millisecondsInMinute) {
    return t('common.time.justNow');
  }
  if (elapsedMs < millisecondsInHour) {
    return t('common.time.minutesAgo', {
      value: Math.floor(elapsedMs / millisecondsInMinute),
    });
  }
  if (isSameDay(timestamp, nowMs)) {
    return t('common.time.hoursAgo', {
      value: Math.floor(elapsedMs / millisecondsInHour),
    });
  }
  return formatDayHeading(timestamp, nowMs);
}

/** "612 ms", "1.2 s", "5 min" or "1 h 30 min". */
export function formatDuration(durationMs: number): string {
  const roundedMs = Math.round(durationMs);
  if (roundedMs < millisecondsInSecond) {
    return t('common.time.milliseconds', { value: roundedMs });
  }
  if (roundToTenthOfSecond(durationMs) < secondsInMinute) {
    return t('common.time.seconds', {
      value: roundToTenthOfSecond(durationMs),
    });
  }
  const totalSeconds = Math.round(durationMs / millisecondsInSecond);
  const totalMinutes = Math.floor(totalSeconds / secondsInMinute);
  const valuesByUnit = [
    ['hours', Math.floor(totalMinutes / minutesInHour)],
    ['minutes', totalMinutes % minutesInHour],
    ['seconds', totalSeconds % secondsInMinute],
  ] as const;
  return valuesByUnit
    .filter(([, value]) => value > 0)
    .map(([unit, value]) => t(`common.time.${unit}`, { value }))
    .join(' ');
}

function roundToTenthOfSecond(durationMs: number): number {
  return Math.round(durationMs / 100) / 10;
}
