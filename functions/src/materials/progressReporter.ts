import { getMaterialPath, type MaterialProgress } from '@pagesprout/domain/material';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { type ProcessingJob, readLeasedMaterial } from './processingJobs';

const WRITE_INTERVAL_MS = 500;

export interface ProgressReporter {
  report(progress: MaterialProgress): void;
  stop(): void;
}

/** Writes the latest progress of `job` at intervals. Calls `onLeaseLost` when a write is too late. */
export function startProgressReporter(
  firestore: Firestore,
  job: ProcessingJob,
  onLeaseLost: () => void,
): ProgressReporter {
  let unwrittenProgress: MaterialProgress | null = null;
  let isWriting = false;

  async function writeProgress(): Promise<void> {
    const progress = unwrittenProgress;
    if (!progress || isWriting) return;
    unwrittenProgress = null;
    isWriting = true;
    try {
      await firestore.runTransaction(async (transaction) => {
        if (!(await readLeasedMaterial(firestore, transaction, job))) return onLeaseLost();
        transaction.update(firestore.doc(getMaterialPath(job)), { progress });
      });
    } catch (error) {
      logger.warn(`The progress of job ${job.id} was not written`, error);
    } finally {
      isWriting = false;
    }
  }

  const timer = setInterval(writeProgress, WRITE_INTERVAL_MS);
  return {
    report(progress) {
      unwrittenProgress = progress;
    },
    stop: () => clearInterval(timer),
  };
}
