import { AppError } from '@pagesprout/domain/errors';
import {
  getMaterialPagesPath,
  getMaterialPath,
  getRemainingRetryCount,
  type Material,
  type MaterialKey,
  type MaterialPage,
} from '@pagesprout/domain/material';
import type { Firestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { assertExists, readEntity } from '../lib/documents';
import { enqueueJob } from './processingJobs';

const PAGE_LINK_LIFETIME_MS = 60 * 60 * 1000;

/** Queues a failed material again. Does nothing in any other status, so it is safe to repeat. */
export async function retryMaterial(firestore: Firestore, key: MaterialKey): Promise<void> {
  const reference = firestore.doc(getMaterialPath(key));
  await firestore.runTransaction(async (transaction) => {
    const material = readEntity<Material>(await transaction.get(reference));
    if (material.status !== 'failed') return;
    if (getRemainingRetryCount(material) <= 0) {
      throw new AppError('retry_limit_reached', `retryCount ${material.retryCount} is the limit`);
    }
    transaction.update(reference, {
      ...(await enqueueJob(firestore, transaction, key)),
      retryCount: material.retryCount + 1,
    } satisfies Partial<Material>);
  });
}

export async function renameMaterial(
  firestore: Firestore,
  key: MaterialKey,
  title: string,
): Promise<void> {
  const reference = firestore.doc(getMaterialPath(key));
  await firestore.runTransaction(async (transaction) => {
    assertExists(await transaction.get(reference));
    transaction.update(reference, {
      title,
      hasProvisionalTitle: false,
    } satisfies Partial<Material>);
  });
}

export async function getPageImageUrl(
  { firestore, mediaStore }: Dependencies,
  key: MaterialKey,
  pageNumber: number,
): Promise<{ url: string }> {
  const reference = firestore.collection(getMaterialPagesPath(key)).doc(`${pageNumber}`);
  const { image } = readEntity<MaterialPage>(await reference.get());
  if (!image) throw new AppError('not_found', `pageNumber ${pageNumber} has no image`);
  const expiresAt = new Date(Date.now() + PAGE_LINK_LIFETIME_MS);
  return { url: await mediaStore.getUrl(image.fileRef, expiresAt) };
}
