import { getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';
import { readEntities } from '../lib/documents';
import { iterateQuery } from '../lib/iterateQuery';
import { FILE_REMOVALS } from '../media/fileRemovals';

type DeletionDependencies = Pick<Dependencies, 'firestore' | 'auth' | 'mediaStore'>;

export const DELETION_JOBS_COLLECTION = 'deletionJobs';

/** By then every request in flight has ended and every token issued before the job has expired. */
export const SETTLING_DURATION_MS = 60 * 60 * 1000;

/** The documents of the last two describe pending removals, and delete themselves afterwards. */
const UNSWEPT_COLLECTIONS = ['families', DELETION_JOBS_COLLECTION, FILE_REMOVALS];
const PAGE_SIZE = 200;
const MAX_UIDS_PER_REQUEST = 1000;

/** Lies outside the family's tree, so that it survives until nothing else is left. */
export interface DeletionJob {
  id: string;
  familyId: string;
  /** Null when the whole family is deleted. */
  childId: string | null;
  /** The Auth accounts to delete. A device's uid is its `deviceId`. */
  uids: string[];
  createdAt: Date;
}

export async function deleteAuthAccounts(auth: Auth, uids: string[]): Promise<void> {
  for (let startIndex = 0; startIndex < uids.length; startIndex += MAX_UIDS_PER_REQUEST) {
    const { errors } = await auth.deleteUsers(
      uids.slice(startIndex, startIndex + MAX_UIDS_PER_REQUEST),
    );
    if (errors[0]) throw errors[0].error;
  }
}

/** Deletes each top-level document that names the job's family, and its child if it has one. */
async function deleteTopLevelDocuments(firestore: Firestore, job: DeletionJob): Promise<void> {
  for (const collection of await firestore.listCollections()) {
    if (UNSWEPT_COLLECTIONS.includes(collection.id)) continue;
    const familyDocuments = collection.where('familyId', '==', job.familyId);
    const query = job.childId
      ? familyDocuments.where('childId', '==', job.childId)
      : familyDocuments;
    for await (const page of iterateQuery(query, PAGE_SIZE)) {
      await Promise.all(page.docs.map((document) => document.ref.delete()));
    }
  }
}

/**
 * Removes everything that `job` covers. Every step is idempotent. The job itself ends only with a
 * complete pass that starts after the settling time, which also removes late writes.
 */
export async function runDeletionJob(
  { firestore, auth, mediaStore }: DeletionDependencies,
  job: DeletionJob,
  now: Date,
): Promise<void> {
  const { familyId, childId } = job;
  const rootPath = childId ? getChildPath({ familyId, childId }) : getFamilyPath({ familyId });
  // The steps are independent, so one unreachable service does not delay the others.
  const results = await Promise.allSettled([
    deleteAuthAccounts(auth, job.uids),
    deleteTopLevelDocuments(firestore, job),
    firestore.recursiveDelete(firestore.doc(rootPath)),
    mediaStore.remove(rootPath),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;

  if (now.getTime() - job.createdAt.getTime() >= SETTLING_DURATION_MS) {
    await firestore.collection(DELETION_JOBS_COLLECTION).doc(job.id).delete();
  }
}

export async function resumeDeletionJobs(dependencies: DeletionDependencies): Promise<void> {
  const jobs = dependencies.firestore.collection(DELETION_JOBS_COLLECTION);
  for await (const page of iterateQuery(jobs, PAGE_SIZE)) {
    for (const job of readEntities<DeletionJob>(page)) {
      await runDeletionJob(dependencies, job, new Date()).catch((error: unknown) =>
        logger.error(`Deletion job ${job.id} failed and will be resumed`, error),
      );
    }
  }
}
