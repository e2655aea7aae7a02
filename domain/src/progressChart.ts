import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { getAccuracyPercent } from './progress';
import type { DailyTotal } from './progressEntities';

const CHART_DAY_COUNT = 14;

export interface ChartDay {
  dayKey: string;
  /** Null on a day with no first attempt, which the chart shows as a gap. */
  accuracyPercent: number | null;
}

/** Returns the keys of the calendar days that end with `lastDayKey`, oldest first. */
export function getChartDayKeys(lastDayKey: string): string[] {
  const end = parseISO(lastDayKey);
  const days = eachDayOfInterval({ start: subDays(end, CHART_DAY_COUNT - 1), end });
  return days.map((day) => format(day, 'yyyy-MM-dd'));
}

export function buildChartDays(
  lastDayKey: string,
  dailyTotals: readonly Omit<DailyTotal, 'id' | 'subjectId'>[],
): ChartDay[] {
  return getChartDayKeys(lastDayKey).map((dayKey) => {
    const total = dailyTotals.find((dailyTotal) => dailyTotal.dayKey === dayKey);
    return { dayKey, accuracyPercent: total ? getAccuracyPercent(total) : null };
  });
}
