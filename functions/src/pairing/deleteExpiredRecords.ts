import { subDays } from 'date-fns/subDays';
import type { Firestore } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../lib/bulkDeletion';
import { getRateLimits } from '../lib/rateLimits';
import { getPairingCodes } from './pairingCodes';

/** Deletes expired rate counters. A code stays for a day, so that it is refused as expired. */
export async function deleteExpiredRecords(firestore: Firestore, now: Date): Promise<void> {
  await deleteQueryResults(getPairingCodes(firestore).where('expiresAt', '<', subDays(now, 1)));
  await deleteQueryResults(getRateLimits(firestore).where('expiresAt', '<', now));
}
