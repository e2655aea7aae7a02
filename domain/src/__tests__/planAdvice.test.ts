import { expect, it } from 'vitest';

import { recommendTier } from '../planAdvice';
import { getUploadResetDate } from '../plans';

const NOW = new Date('2026-12-31T20:00:00Z');
const NEXT_WEEK = new Date('2027-01-07T20:00:00Z');

it.each([
  ['none', 1, 'upload_limit_reached', 'study'],
  ['none', 1, 'child_limit_reached', 'family'],
  ['none', 3, 'upload_limit_reached', 'family'],
  ['study', 1, 'upload_limit_reached', 'family'],
  ['family', 1, undefined, 'family'],
])(
  'for tier %s, childCount %i and reason %s, recommends %s',
  (tier, childCount, reason, expected) => {
    expect(recommendTier({ tier, tierExpiresAt: NEXT_WEEK, childCount }, reason, NOW)).toBe(
      expected,
    );
  },
);

it.each([
  ['Europe/London', new Date(2027, 0, 1)],
  ['Pacific/Auckland', new Date(2027, 1, 1)],
])('resets uploads at the start of the next month in %s', (timeZone, expected) => {
  expect(getUploadResetDate({ timeZone }, NOW)).toEqual(expected);
});
