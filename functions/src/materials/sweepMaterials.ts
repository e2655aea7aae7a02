import type { Query } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { readEntity } from '../lib/documents';
import { sweepQuery } from '../lib/sweepQuery';
import { FILE_REMOVALS, runFileRemoval } from '../media/fileRemovals';
import { runSubjectDeletion, SUBJECT_DELETIONS } from './deleteSubject';
import { failJob } from './failJob';
import { PROCESSING_JOBS } from './processingJobs';

/** Finishes what crashed instances left: expired leases, subject deletions and orphaned files. */
export async function sweepMaterials(dependencies: Dependencies): Promise<void> {
  function queryOverdue(collection: string, dateField: string): Query {
    return dependencies.firestore.collection(collection).where(dateField, '<=', new Date());
  }

  await sweepQuery(queryOverdue(PROCESSING_JOBS, 'expiresAt'), (job) =>
    failJob(dependencies, readEntity(job), 'timeout'),
  );
  await sweepQuery(queryOverdue(SUBJECT_DELETIONS, 'dueAt'), (deletion) =>
    runSubjectDeletion(dependencies, readEntity(deletion)),
  );
  await sweepQuery(queryOverdue(FILE_REMOVALS, 'dueAt'), (removal) =>
    runFileRemoval(dependencies, removal.ref),
  );
}
