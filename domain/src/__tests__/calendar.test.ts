import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDayKey, getMonthKey, isTimeZone } from '../calendar';

describe('getDayKey', () => {
  it.each([
    ['2027-01-09T23:30:00Z', 'Europe/London', '2027-01-09'],
    ['2027-07-09T23:30:00Z', 'Europe/London', '2027-07-10'],
    ['2027-01-01T03:00:00Z', 'America/New_York', '2026-12-31'],
  ])('puts %s in %s on %s', (time, timeZone, expectedKey) => {
    expect(getDayKey(new Date(time), timeZone)).toBe(expectedKey);
  });

  it('equals the ISO date in UTC', () => {
    const dates = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, (date) => {
        expect(getDayKey(date, 'UTC')).toBe(date.toISOString().slice(0, 10));
      }),
      { seed: 1 },
    );
  });
});

it("starts a month at midnight in the family's time zone", () => {
  expect(getMonthKey(new Date('2027-01-31T11:00:00Z'), 'Pacific/Auckland')).toBe('2027-02');
});

it('refuses an unknown time zone', () => {
  expect([isTimeZone('Europe/London'), isTimeZone('Europe/Nowhere')]).toEqual([true, false]);
});
