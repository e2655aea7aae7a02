import { describe, expect, it } from 'vitest';

import { getDayKey } from '../calendar';
import { buildChartDays, getChartDayKeys } from '../progressChart';

describe('getDayKey', () => {
  it.each([
    ['before midnight in winter', '2027-01-10T23:59:59Z', 'Europe/London', '2027-01-10'],
    ['at midnight in winter', '2027-01-11T00:00:00Z', 'Europe/London', '2027-01-11'],
    [
      'the night before the clocks go forward',
      '2027-03-27T23:30:00Z',
      'Europe/London',
      '2027-03-27',
    ],
    [
      'the night after the clocks go forward',
      '2027-03-28T23:30:00Z',
      'Europe/London',
      '2027-03-29',
    ],
    ['the first hour of a 25-hour day', '2027-10-30T23:30:00Z', 'Europe/London', '2027-10-31'],
    ['the last hour of a 25-hour day', '2027-10-31T23:30:00Z', 'Europe/London', '2027-10-31'],
    ['ahead of UTC', '2027-01-10T11:30:00Z', 'Pacific/Auckland', '2027-01-11'],
  ])("uses the family's calendar day: %s", (_case, time, timeZone, expected) => {
    expect(getDayKey(new Date(time), timeZone)).toBe(expected);
  });
});

describe('getChartDayKeys', () => {
  it.each([
    ['2027-01-10', '2026-12-28'],
    ['2027-04-03', '2027-03-21'],
    ['2027-11-06', '2027-10-24'],
  ])('gives 14 distinct days that end on %s and start on %s', (lastDayKey, firstDayKey) => {
    const dayKeys = getChartDayKeys(lastDayKey);

    expect(new Set(dayKeys).size).toBe(14);
    expect([dayKeys[0], dayKeys.at(-1)]).toEqual([firstDayKey, lastDayKey]);
  });
});

describe('buildChartDays', () => {
  it('distinguishes a day of 0% from a day with no first attempts', () => {
    const days = buildChartDays('2027-01-10', [
      { dayKey: '2027-01-08', firstAttemptCorrect: 0, firstAttemptTotal: 0 },
      { dayKey: '2027-01-09', firstAttemptCorrect: 0, firstAttemptTotal: 2 },
      { dayKey: '2027-01-10', firstAttemptCorrect: 3, firstAttemptTotal: 4 },
    ]);

    expect(days.slice(-4).map((day) => day.accuracyPercent)).toEqual([null, null, 0, 75]);
  });
});
