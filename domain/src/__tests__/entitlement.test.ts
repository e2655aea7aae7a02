import fc from 'fast-check';
import { expect, it } from 'vitest';

import { PAID_TIERS, selectBestEntitlement } from '../entitlement';

const NOW = new Date(0);

const entitlementArbitrary = fc.record({
  tier: fc.constantFrom(...PAID_TIERS),
  expiresAt: fc.integer({ min: -5, max: 5 }).map((milliseconds) => new Date(milliseconds)),
});

it('selects the highest tier that is in force', () => {
  fc.assert(
    fc.property(fc.array(entitlementArbitrary), (entitlements) => {
      const activeTiers = entitlements
        .filter((item) => item.expiresAt > NOW)
        .map((item) => item.tier);
      const expected = ['family', 'study'].find((tier) => activeTiers.includes(tier));
      expect(selectBestEntitlement(entitlements, NOW)?.tier).toBe(expected);
    }),
    { seed: 7 },
  );
});
