import { getMonthKey } from './calendar';
import { AppError } from './errors';
import type { Family, UploadUsage } from './family';
import { getMonthUploadCount, getUploadQuota } from './plans';

export function canUpload(family: Family, now: Date): boolean {
  const { usedCount, maxCount } = getUploadQuota(family, now);
  return usedCount < maxCount;
}

/** Returns the usage with one more upload. Throws `upload_limit_reached` at the tier's limit. */
export function reserveUpload(family: Family, now: Date): UploadUsage {
  if (!canUpload(family, now)) {
    const { usedCount, period } = getUploadQuota(family, now);
    throw new AppError('upload_limit_reached', `usedCount ${usedCount} is the ${period} limit`);
  }
  return {
    lifetimeCount: family.uploadUsage.lifetimeCount + 1,
    monthKey: getMonthKey(now, family.timeZone),
    monthCount: getMonthUploadCount(family, now) + 1,
  };
}

/** Returns `usage` without an upload that was reserved in the month `reservedMonthKey`. */
export function releaseUpload(usage: UploadUsage, reservedMonthKey: string): UploadUsage {
  return {
    lifetimeCount: usage.lifetimeCount - 1,
    monthKey: usage.monthKey,
    monthCount: usage.monthKey === reservedMonthKey ? usage.monthCount - 1 : usage.monthCount,
  };
}
