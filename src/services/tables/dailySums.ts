import Big from 'big.js';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import type { Column } from '../../storage/tables/tableRecords';

export const CHART_DAY_COUNT = 14;

export interface DailySum {
  /** A time within the day. */
  timeMs: number;
  sum: Big;
}

/** Lists the column's sum for each of the last days, ending with today. */
export function listDailySums(column: Column, nowMs: number): DailySum[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = subDays(nowMs, CHART_DAY_COUNT - 1 - index);
    return {
      timeMs: date.getTime(),
      sum: new Big(column.dailySums[lightFormat(date, 'yyyy-MM-dd')] ?? 0),
    };
  });
}
