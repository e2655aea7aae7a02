const dayFormats = new Map<string, Intl.DateTimeFormat>();

// Time zone libraries read offsets through Intl options that Hermes lacks; a plain date is portable.
function getDayFormat(timeZone: string): Intl.DateTimeFormat {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const dayFormat = dayFormats.get(timeZone) ?? new Intl.DateTimeFormat('en-US', options);
  dayFormats.set(timeZone, dayFormat);
  return dayFormat;
}

/** Returns the calendar day of `date` in `timeZone` as `yyyy-MM-dd`. */
export function getDayKey(date: Date, timeZone: string): string {
  const [month, day, year] = getDayFormat(timeZone).format(date).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the calendar month of `date` in `timeZone` as `yyyy-MM`. */
export function getMonthKey(date: Date, timeZone: string): string {
  return getDayKey(date, timeZone).slice(0, 'yyyy-MM'.length);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
