import { z } from 'zod';

import type { Tier } from './family';

export const PAID_TIERS = ['study', 'family'] as const satisfies Tier[];

export type PaidTier = (typeof PAID_TIERS)[number];

/** The id of each tier's monthly subscription, the same in both stores. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  study: 'pagesprout.study.monthly',
  family: 'pagesprout.family.monthly',
};

export const receiptSchema = z.object({
  source: z.enum(['ios', 'android']),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: z.string().min(1).max(20_000),
});

export type Receipt = z.infer<typeof receiptSchema>;

export interface Entitlement {
  id: string;
  familyId: string;
  productId: string;
  tier: PaidTier;
  /** The App Store's original transaction id, or Google Play's purchase token. */
  storeTransactionId: string;
  expiresAt: Date;
  source: Receipt['source'];
}

export function findProductTier(productId: string): PaidTier | undefined {
  return PAID_TIERS.find((tier) => PRODUCT_IDS[tier] === productId);
}

/** Returns the entitlement of the highest tier that is in force at `now`, the longest first. */
export function selectBestEntitlement<Item extends Pick<Entitlement, 'tier' | 'expiresAt'>>(
  entitlements: readonly Item[],
  now: Date,
): Item | undefined {
  const [best] = entitlements
    .filter(({ expiresAt }) => expiresAt > now)
    .sort(
      (left, right) =>
        PAID_TIERS.indexOf(right.tier) - PAID_TIERS.indexOf(left.tier) ||
        right.expiresAt.getTime() - left.expiresAt.getTime(),
    );
  return best;
}
