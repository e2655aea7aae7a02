import { randomUUID } from 'node:crypto';

import { AppError } from '@pagesprout/domain/errors';
import { EXPORT_LIFETIME_MS, type ExportJob, getExportState } from '@pagesprout/domain/exportJob';
import { type FamilyKey, getFamilyCollectionPath, getFamilyPath } from '@pagesprout/domain/paths';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { assertExists, readEntities, readEntity, readOptionalEntity } from '../lib/documents';
import { sweepQuery } from '../lib/sweepQuery';

/** Longer than the timeout of the function that builds an export. */
const QUEUED_DEADLINE_MS = 12 * 60 * 1000;
/** How long an expired job remains, without files, for the app to report. */
const RECORD_RETENTION_MS = 7 * EXPORT_LIFETIME_MS;

export const MAX_LIVE_EXPORT_COUNT = 3;

function getDeadline(now: Date): Date {
  return new Date(now.getTime() + QUEUED_DEADLINE_MS);
}

/** Queues an export, or returns the one that is already queued. */
export async function requestExport(
  firestore: Firestore,
  { familyId }: FamilyKey,
): Promise<{ exportJobId: string }> {
  const collection = firestore.collection(getFamilyCollectionPath({ familyId }, 'exportJobs'));
  return firestore.runTransaction(async (transaction) => {
    const now = new Date();
    assertExists(await transaction.get(firestore.doc(getFamilyPath({ familyId }))));
    const jobs = readEntities<ExportJob>(await transaction.get(collection));
    const queuedJob = jobs.find((job) => getExportState(job, now) === 'queued');
    if (queuedJob) return { exportJobId: queuedJob.id };

    const readyCount = jobs.filter((job) => getExportState(job, now) === 'ready').length;
    if (readyCount >= MAX_LIVE_EXPORT_COUNT) {
      throw new AppError('export_limit_reached', `The family has ${readyCount} unexpired exports`);
    }
    const reference = collection.doc(randomUUID());
    transaction.create(reference, {
      familyId,
      status: 'queued',
      fileRef: reference.path,
      volumes: [],
      startedAt: null,
      expiresAt: getDeadline(now),
      createdAt: now,
    } satisfies Omit<ExportJob, 'id'>);
    return { exportJobId: reference.id };
  });
}

/** Starts the job and renews its deadline. Returns null when it is gone, overdue or started. */
export function claimExportJob(reference: DocumentReference): Promise<ExportJob | null> {
  return reference.firestore.runTransaction(async (transaction) => {
    const now = new Date();
    const job = readOptionalEntity<ExportJob>(await transaction.get(reference));
    if (!job || getExportState(job, now) !== 'queued' || job.startedAt !== null) return null;
    transaction.update(reference, { startedAt: now, expiresAt: getDeadline(now) });
    return job;
  });
}

/** Removes the files of each expired, failed or abandoned export, and later its record. */
export async function removeExpiredExports(
  { firestore, mediaStore }: Pick<Dependencies, 'firestore' | 'mediaStore'>,
  now: Date,
): Promise<void> {
  const expiredJobs = firestore.collectionGroup('exportJobs').where('expiresAt', '<=', now);
  await sweepQuery(expiredJobs, async (document) => {
    const { fileRef, status, expiresAt } = readEntity<ExportJob>(document);
    if (fileRef !== null) {
      await mediaStore.remove(fileRef);
      const finalStatus = status === 'ready' ? status : 'failed';
      await updateExportJob(document.ref, { status: finalStatus, fileRef: null, volumes: [] });
    } else if (now.getTime() - expiresAt.getTime() > RECORD_RETENTION_MS) {
      await document.ref.delete();
    }
  });
}

/** Applies `fields`. Returns false, and writes nothing, when the job has been deleted. */
export function updateExportJob(
  reference: DocumentReference,
  fields: Partial<ExportJob>,
): Promise<boolean> {
  return reference.firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(reference);
    if (exists) transaction.update(reference, fields);
    return exists;
  });
}
