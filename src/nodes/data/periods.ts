import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

export const PERIODS = [
  'all',
  'today',
  'last24Hours',
  'last7Days',
  'thisMonth',
] as const;
type Period = (typeof PERIODS)[number];

/** Returns the ISO time at which `period` starts, in the local time zone. */
export function getPeriodStart(
  period: Period,
  nowMs: number,
): string | undefined {
  switch (period) {
    case 'all':
      return undefined;
    case 'today':
      return startOfDay(nowMs).toISOString();
    case 'last24Hours':
      return subHours(nowMs, 24).toISOString();
    case 'last7Days':
      return subDays(nowMs, 7).toISOString();
    case 'thisMonth':
      return startOfMonth(nowMs).toISOString();
  }
}
