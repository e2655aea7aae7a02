import { subDays } from 'date-fns/subDays';
import type { Firestore } from 'firebase-admin/firestore';

import { getRateLimits } from './missCounters';
import { getPairingCodes } from './pairingCodes';

/** Deletes expired miss counters, and codes a day after expiry, until when they say "expired". */
export async function deleteExpiredRecords(firestore: Firestore, now: Date): Promise<void> {
  const snapshots = await Promise.all([
    getPairingCodes(firestore).where('expiresAt', '<', subDays(now, 1)).select().get(),
    getRateLimits(firestore).where('expiresAt', '<', now).select().get(),
  ]);
  const writer = firestore.bulkWriter();
  const deletions = snapshots.flatMap(({ docs }) => docs).map(({ ref }) => writer.delete(ref));
  await Promise.all([...deletions, writer.close()]);
}
