import { getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { deleteAuthAccount } from '../lib/authAccounts';
import { deleteQueryResults } from '../lib/bulkDeletion';
import { readEntity } from '../lib/documents';
import { settleAll } from '../lib/settleAll';
import { sweepQuery } from '../lib/sweepQuery';
import { PROCESSING_JOBS } from '../materials/processingJobs';
import { FILE_REMOVALS } from '../media/fileRemovals';
import { type AppleCredentials, unlinkAppleAccount } from './unlinkAppleAccount';

export const DELETION_JOBS = 'deletionJobs';

/** By then every request in flight has ended and every token issued before the job has expired. */
export const SETTLING_DURATION_MS = 60 * 60 * 1000;

/**
 * The documents of the last three delete themselves when their work is done. A processing job's
 * work includes releasing its upload.
 */
const UNSWEPT_COLLECTIONS = ['families', DELETION_JOBS, FILE_REMOVALS, PROCESSING_JOBS];

export interface DeletionKey {
  familyId: string;
  /** Null when the whole family is deleted. */
  childId: string | null;
}

/** Lies outside the family's tree, so that it survives until nothing else is left. */
export interface DeletionJob extends DeletionKey, AppleCredentials {
  id: string;
  /** The Auth accounts to delete. A device's uid is its `deviceId`. */
  uids: string[];
  createdAt: Date;
}

export function getDeletionJobReference(
  firestore: Firestore,
  { familyId, childId }: DeletionKey,
): DocumentReference {
  return firestore.collection(DELETION_JOBS).doc(childId ? `${familyId}_${childId}` : familyId);
}

async function deleteAuthAccounts(auth: Auth, uids: string[]): Promise<void> {
  for (const uid of uids) await deleteAuthAccount(auth, uid);
}

/** Deletes each top-level document that names the job's family, and its child if it has one. */
async function deleteTopLevelDocuments(firestore: Firestore, job: DeletionJob): Promise<void> {
  for (const collection of await firestore.listCollections()) {
    if (UNSWEPT_COLLECTIONS.includes(collection.id)) continue;
    const familyDocuments = collection.where('familyId', '==', job.familyId);
    await deleteQueryResults(
      job.childId ? familyDocuments.where('childId', '==', job.childId) : familyDocuments,
    );
  }
}

/**
 * Removes everything that `job` covers. Every step is idempotent. The job itself ends only with a
 * complete pass that starts after the settling time, which also removes late writes.
 */
export async function runDeletionJob(
  { firestore, auth, mediaStore, appleTokenRevoker }: Dependencies,
  job: DeletionJob,
  now: Date,
): Promise<void> {
  const { familyId, childId } = job;
  const jobReference = getDeletionJobReference(firestore, job);
  const rootPath = childId ? getChildPath({ familyId, childId }) : getFamilyPath({ familyId });
  // The steps are independent, so one unreachable service does not delay the others.
  await settleAll([
    deleteAuthAccounts(auth, job.uids),
    unlinkAppleAccount(appleTokenRevoker, jobReference),
    deleteTopLevelDocuments(firestore, job),
    firestore.recursiveDelete(firestore.doc(rootPath)),
    mediaStore.remove(rootPath),
  ]);
  if (now.getTime() - job.createdAt.getTime() >= SETTLING_DURATION_MS) await jobReference.delete();
}

export function resumeDeletionJobs(dependencies: Dependencies): Promise<void> {
  return sweepQuery(dependencies.firestore.collection(DELETION_JOBS), (document) =>
    runDeletionJob(dependencies, readEntity(document), new Date()),
  );
}
