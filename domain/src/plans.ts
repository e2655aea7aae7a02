import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { getMonthKey } from './calendar';
import type { Family, Tier } from './family';

export interface TierLimits {
  maxChildCount: number;
  maxUploadCount: number;
  uploadPeriod: 'lifetime' | 'month';
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  none: { maxChildCount: 1, maxUploadCount: 3, uploadPeriod: 'lifetime' },
  study: { maxChildCount: 1, maxUploadCount: 30, uploadPeriod: 'month' },
  family: { maxChildCount: 5, maxUploadCount: 100, uploadPeriod: 'month' },
};

export interface UploadQuota {
  usedCount: number;
  maxCount: number;
  period: TierLimits['uploadPeriod'];
}

/** Returns the tier in force at `now`, which is `none` once the paid tier has expired. */
export function getEffectiveTier(family: Family, now: Date): Tier {
  return family.tierExpiresAt !== null && family.tierExpiresAt > now ? family.tier : 'none';
}

export function canAddChild(family: Family, now: Date): boolean {
  return family.childCount < TIER_LIMITS[getEffectiveTier(family, now)].maxChildCount;
}

/** Returns the number of uploads in the calendar month of `now`. */
export function getMonthUploadCount({ uploadUsage, timeZone }: Family, now: Date): number {
  return uploadUsage.monthKey === getMonthKey(now, timeZone) ? uploadUsage.monthCount : 0;
}

export function getUploadQuota(family: Family, now: Date): UploadQuota {
  const { maxUploadCount, uploadPeriod } = TIER_LIMITS[getEffectiveTier(family, now)];
  const usedCount =
    uploadPeriod === 'month' ? getMonthUploadCount(family, now) : family.uploadUsage.lifetimeCount;
  return { usedCount, maxCount: maxUploadCount, period: uploadPeriod };
}

/** Returns the first day of the family's next month, as a date in the device's time zone. */
export function getUploadResetDate({ timeZone }: Family, now: Date): Date {
  return addMonths(parseISO(getMonthKey(now, timeZone)), 1);
}
