import { SHARED_MISS_LIMITS } from '@pagesprout/domain/device';
import { PAIRING_LIMITS } from '@pagesprout/domain/limits';

import { getSha256 } from '../lib/hash';
import type { RateLimit } from '../lib/rateLimits';

export function getInstallationLimit(installationId: string): RateLimit {
  return {
    id: `pairing-installation-${installationId}`,
    maxCount: PAIRING_LIMITS.maxMissCount,
    windowMs: PAIRING_LIMITS.lockDurationMs,
    isSliding: true,
    familyId: null,
  };
}

/** Returns the limits for `address` and for all callers, in the window that holds `now`. */
export function getSharedLimits(address: string, now: Date): RateLimit[] {
  const { windowMs, maxCountPerAddress, maxTotalCount } = SHARED_MISS_LIMITS;
  const idPrefix = `pairing-window-${Math.floor(now.getTime() / windowMs)}`;
  const window = { windowMs, isSliding: false, familyId: null };
  return [
    { ...window, id: `${idPrefix}-${getSha256(address)}`, maxCount: maxCountPerAddress },
    { ...window, id: `${idPrefix}-total`, maxCount: maxTotalCount },
  ];
}
