import { AppError } from '@pagesprout/domain/errors';
import { getMaterialPath, type Material } from '@pagesprout/domain/material';
import { sumSizes } from '@pagesprout/domain/materialFiles';
import { getChildCollectionPath } from '@pagesprout/domain/paths';

import type { Dependencies } from '../dependencies';
import type { FileInspection } from '../extraction/inspectFiles';
import { assertExists } from '../lib/documents';
import { stageFiles } from '../media/fileRemovals';
import { putFiles } from '../media/putFiles';
import { enqueueJob } from './processingJobs';
import { countUploadRequest } from './uploadRateLimit';
import type { Upload } from './uploadRequest';

type AcceptedInspection = Extract<FileInspection, { status: 'accepted' }>;

async function requireAcceptedFiles(files: Uint8Array[]): Promise<AcceptedInspection> {
  // Every function loads this module, but only this one needs PDFium and sharp.
  const { inspectFiles } = await import('../extraction/inspectFiles');
  const inspection = await inspectFiles(files);
  if (inspection.status === 'accepted') return inspection;
  throw new AppError(inspection.refusalCode, `inspectFiles returned ${inspection.refusalCode}`);
}

/** Checks and stores `upload`, and queues it for processing. A repeated request changes nothing. */
export async function uploadMaterial(dependencies: Dependencies, upload: Upload): Promise<void> {
  const { firestore, mediaStore } = dependencies;
  const materialReference = firestore.doc(getMaterialPath(upload));
  const subjectReference = firestore
    .collection(getChildCollectionPath(upload, 'subjects'))
    .doc(upload.subjectId);
  if ((await materialReference.get()).exists) return;

  await countUploadRequest(firestore, upload);
  const { kind, pageCount, contentTypes } = await requireAcceptedFiles(upload.files);

  await stageFiles(dependencies, materialReference.path, async ({ directory, keepFiles }) => {
    const files = upload.files.map((bytes, index) => ({
      fileRef: `${directory}/original-${index + 1}`,
      contentType: contentTypes[index] as string,
      bytes,
    }));
    await putFiles(mediaStore, files);

    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(materialReference)).exists) return;
      assertExists(await transaction.get(subjectReference));
      transaction.create(materialReference, {
        ...(await enqueueJob(firestore, transaction, upload)),
        childId: upload.childId,
        subjectId: upload.subjectId,
        title: upload.title,
        hasProvisionalTitle: upload.hasProvisionalTitle,
        kind,
        fileRef: materialReference.path,
        files: files.map(({ bytes, ...file }) => ({ ...file, sizeBytes: bytes.length })),
        sha256: upload.sha256,
        pages: pageCount,
        sizeBytes: sumSizes(files.map(({ bytes }) => bytes.length)),
        retryCount: 0,
        questionCount: 0,
        createdAt: new Date(),
      } satisfies Omit<Material, 'id'>);
      keepFiles(transaction);
    });
  });
}
