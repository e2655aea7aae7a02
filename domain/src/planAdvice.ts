import { PAID_TIERS, type PaidTier } from './entitlement';
import type { Family, Tier } from './family';
import { canUpload } from './materialQuota';
import { canAddChild, getEffectiveTier, TIER_LIMITS } from './plans';

export type LimitReason = 'child_limit_reached' | 'upload_limit_reached';

const TIER_ORDER: readonly Tier[] = ['none', ...PAID_TIERS];

export function isUpgrade(currentTier: Tier, tier: Tier): boolean {
  return TIER_ORDER.indexOf(tier) > TIER_ORDER.indexOf(currentTier);
}

export function isAtLimit(family: Family, reason: LimitReason, now: Date): boolean {
  return reason === 'child_limit_reached' ? !canAddChild(family, now) : !canUpload(family, now);
}

/** Returns the lowest upgrade with room for the family's children, or else the highest tier. */
export function recommendTier(
  family: Family,
  reason: LimitReason | undefined,
  now: Date,
): PaidTier {
  const childCount = family.childCount + (reason === 'child_limit_reached' ? 1 : 0);
  const currentTier = getEffectiveTier(family, now);
  const lowestUpgrade = PAID_TIERS.find(
    (tier) => isUpgrade(currentTier, tier) && TIER_LIMITS[tier].maxChildCount >= childCount,
  );
  return lowestUpgrade ?? 'family';
}
