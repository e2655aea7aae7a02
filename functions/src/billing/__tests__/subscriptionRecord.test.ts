import { addHours } from 'date-fns/addHours';
import { expect, it } from 'vitest';

import { getRefreshTime } from '../subscriptionRecord';

const NOW = new Date('2026-03-10T12:00:00Z');

it.each([
  ['daily while expiry is distant', 24 * 20, addHours(NOW, 24)],
  ['at every run shortly before expiry', 5, NOW],
  ['at every run shortly after expiry', -5, NOW],
  ['daily while the store may retry the payment', -24 * 30, addHours(NOW, 24)],
  ['never after the retry period', -24 * 61, null],
])('refreshes %s', (_description, hoursToExpiry, expected) => {
  expect(getRefreshTime(addHours(NOW, hoursToExpiry), NOW)).toEqual(expected);
});
