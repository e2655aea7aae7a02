import { millisecondsInSecond } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { i18n } from '../i18n';

const DAYS_IN_WEEK = 7;

/** Returns "4 Jan", with the year when it is not that of `now`. */
export function formatDate(date: Date, now: Date = new Date()): string {
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** Returns a phrase that follows a verb: "today", "yesterday", "3 days ago" or "on 4 Jan". */
export function formatRelativeDay(date: Date, now: Date = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return i18n.t('common.dates.today');
  if (dayCount === 1) return i18n.t('common.dates.yesterday');
  if (dayCount < DAYS_IN_WEEK) return i18n.t('common.dates.daysAgo', { count: dayCount });
  return i18n.t('common.dates.onDate', { date: formatDate(date, now) });
}

export function formatDayAndTime(date: Date): { day: string; time: string } {
  return { day: formatRelativeDay(date), time: format(date, 'HH:mm') };
}

/** Returns `durationMs` as "8:36". */
export function formatCountdown(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / millisecondsInSecond);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
