import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';
import { readEntity } from '../lib/documents';
import { FILE_REMOVALS, runFileRemoval } from '../media/fileRemovals';
import { runSubjectDeletion, SUBJECT_DELETIONS } from './deleteSubject';
import { failJob } from './failJob';
import { PROCESSING_JOBS } from './processingJobs';

const MAX_DOCUMENT_COUNT = 200;

async function handleOverdueDocuments(
  firestore: Firestore,
  collection: string,
  dateField: string,
  handle: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const overdue = firestore.collection(collection).where(dateField, '<=', new Date());
  for (const document of (await overdue.limit(MAX_DOCUMENT_COUNT).get()).docs) {
    await handle(document).catch((error: unknown) => {
      logger.error(`The sweep could not handle ${document.ref.path}`, error);
    });
  }
}

/** Finishes what crashed instances left: expired leases, subject deletions and orphaned files. */
export async function sweepMaterials(dependencies: Dependencies): Promise<void> {
  const { firestore } = dependencies;
  await handleOverdueDocuments(firestore, PROCESSING_JOBS, 'expiresAt', (job) =>
    failJob(dependencies, readEntity(job), 'timeout'),
  );
  await handleOverdueDocuments(firestore, SUBJECT_DELETIONS, 'dueAt', (deletion) =>
    runSubjectDeletion(dependencies, readEntity(deletion)),
  );
  await handleOverdueDocuments(firestore, FILE_REMOVALS, 'dueAt', (removal) =>
    runFileRemoval(dependencies, removal.ref),
  );
}
