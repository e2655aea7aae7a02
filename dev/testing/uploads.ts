import { createHash, randomUUID } from 'node:crypto';

import type { UploadMetadata } from '@pagesprout/domain/contracts/materials';
import { getMaterialPath, type Material, type MaterialKey } from '@pagesprout/domain/material';
import type { ChildKey } from '@pagesprout/domain/paths';
import { readOptionalEntity } from '@pagesprout/functions/lib/documents';

import type { FirebaseClient } from '../../src/lib/firebaseClient';
import { assertUploadAccepted, getUploadTarget } from '../../src/services/materials/uploadRequest';
import { admin } from './admin';

export interface TestUpload extends ChildKey, Partial<Omit<UploadMetadata, 'childId'>> {
  subjectId: string;
  /** One PDF, or images in page order. */
  files: Uint8Array[];
}

/** Sends `upload` to the upload function as the user of `client`. A refusal is an AppError. */
export async function sendUpload(client: FirebaseClient, upload: TestUpload): Promise<MaterialKey> {
  const { familyId, childId, subjectId, files, materialId = randomUUID() } = upload;
  const body = Buffer.concat(files);
  const { url, headers } = await getUploadTarget(client, {
    childId,
    subjectId,
    materialId,
    title: upload.title ?? 'Worksheet',
    hasProvisionalTitle: upload.hasProvisionalTitle ?? false,
    sha256: upload.sha256 ?? createHash('sha256').update(body).digest('hex'),
    fileSizes: upload.fileSizes ?? files.map((file) => file.length),
  });
  const response = await fetch(url, { method: 'POST', headers, body });
  assertUploadAccepted({ status: response.status, body: await response.text() });
  return { familyId, childId, materialId };
}

/** Resolves with the material once its status is `review_ready` or `failed`. */
export function waitUntilProcessed(key: MaterialKey): Promise<Material> {
  return new Promise((resolve, reject) => {
    const unsubscribe = admin.firestore.doc(getMaterialPath(key)).onSnapshot((snapshot) => {
      const material = readOptionalEntity<Material>(snapshot);
      if (material?.status !== 'review_ready' && material?.status !== 'failed') return;
      unsubscribe();
      resolve(material);
    }, reject);
  });
}

/** Uploads as the parent of `client`, and resolves with the processed or failed material. */
export async function uploadAndProcess(
  client: FirebaseClient,
  upload: TestUpload,
): Promise<Material> {
  return waitUntilProcessed(await sendUpload(client, upload));
}
