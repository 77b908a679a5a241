import { t } from '../../i18n';

/** In display order. As in `Date.getDay`, 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const WEEKDAY_PRESETS = [
  { name: 'everyDay', days: WEEKDAYS },
  { name: 'workdays', days: [1, 2, 3, 4, 5] },
  { name: 'weekends', days: [6, 0] },
] as const;

/** Returns the weekdays among `days`, once each and in display order. */
export function sortWeekdays(days: readonly unknown[]): Weekday[] {
  return WEEKDAYS.filter(day => days.includes(day));
}

export function findWeekdayPreset(
  days: readonly number[],
): (typeof WEEKDAY_PRESETS)[number] | undefined {
  const sortedDays = sortWeekdays(days).join();
  return WEEKDAY_PRESETS.find(preset => preset.days.join() === sortedDays);
}

/** Returns "Every day", "Weekdays", "Weekends" or a list such as "Mon, Thu". */
export function formatWeekdays(days: readonly number[]): string {
  const preset = findWeekdayPreset(days);
  return preset
    ? t(`triggers.weekdays.${preset.name}`)
    : sortWeekdays(days)
        .map(day => t(`triggers.weekdays.short.${day}`))
        .join(', ');
}
