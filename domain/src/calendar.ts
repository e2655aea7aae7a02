import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** Returns the calendar day of `date` in `timeZone` as `yyyy-MM-dd`. */
export function getDayKey(date: Date, timeZone: string): string {
  return format(new TZDate(date, timeZone), 'yyyy-MM-dd');
}

/** Returns the calendar month of `date` in `timeZone` as `yyyy-MM`. */
export function getMonthKey(date: Date, timeZone: string): string {
  return format(new TZDate(date, timeZone), 'yyyy-MM');
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
