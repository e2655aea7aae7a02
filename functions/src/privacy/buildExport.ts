import {
  EXPORT_LIFETIME_MS,
  type ExportJob,
  type ExportVolume,
} from '@pagesprout/domain/exportJob';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';
import { notifyParent } from '../notifications/notifier';
import { listExportEntries } from './exportEntries';
import { claimExportJob, updateExportJob } from './exportJobs';
import { packZipVolumes } from './zipVolumes';

type ExportDependencies = Pick<Dependencies, 'firestore' | 'auth' | 'mediaStore' | 'notifier'>;

function getFileName(job: ExportJob, volumeIndex: number, volumeCount: number): string {
  const day = job.createdAt.toISOString().slice(0, 'yyyy-MM-dd'.length);
  const suffix = volumeCount === 1 ? '' : `-part-${volumeIndex + 1}-of-${volumeCount}`;
  return `pagesprout-${day}${suffix}.zip`;
}

async function storeVolumes(
  dependencies: ExportDependencies,
  job: ExportJob,
): Promise<Pick<ExportJob, 'volumes' | 'expiresAt'>> {
  const { mediaStore } = dependencies;
  const files: Pick<ExportVolume, 'fileRef' | 'sizeBytes'>[] = [];
  for await (const bytes of packZipVolumes(listExportEntries(dependencies, job))) {
    const fileRef = `${job.fileRef}/${files.length + 1}.zip`;
    await mediaStore.put(fileRef, bytes, 'application/zip');
    files.push({ fileRef, sizeBytes: bytes.length });
  }

  const expiresAt = new Date(Date.now() + EXPORT_LIFETIME_MS);
  const volumes = await Promise.all(
    files.map(async (file, index) => ({
      ...file,
      fileName: getFileName(job, index, files.length),
      url: await mediaStore.getUrl(file.fileRef, expiresAt),
    })),
  );
  return { volumes, expiresAt };
}

/** Builds the queued job at `reference` and marks it ready or failed. */
export async function buildExport(
  dependencies: ExportDependencies,
  reference: DocumentReference,
): Promise<void> {
  const job = await claimExportJob(reference);
  if (!job) return;

  const outcome = await storeVolumes(dependencies, job).then(
    (fields) => ({ status: 'ready', ...fields }) as const,
    (error: unknown) => {
      logger.error(`Export ${job.id} failed`, error);
      // Setting `expiresAt` lets `removeExpiredExports` remove any stored volumes.
      return { status: 'failed', expiresAt: new Date() } as const;
    },
  );
  if (!(await updateExportJob(reference, outcome))) {
    await dependencies.mediaStore.remove(reference.path);
  } else if (outcome.status === 'ready') {
    const message = { type: 'export_ready', exportJobId: job.id } as const;
    await notifyParent(dependencies.notifier, job.familyId, message);
  }
}
