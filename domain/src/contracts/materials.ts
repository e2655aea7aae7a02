import { z } from 'zod';

import { idSchema } from '../entity';
import { materialTitleSchema } from '../material';
import type { FileRefusalCode } from '../materialFailure';
import { defineCallable } from './callable';

export type MaterialErrorCode =
  FileRefusalCode | 'upload_limit_reached' | 'retry_limit_reached' | 'upload_failed';

export const materialInputSchema = z.object({ childId: idSchema, materialId: idSchema });

/** The client chooses `materialId`, so that repeating an upload creates one material. */
export const uploadMetadataSchema = materialInputSchema.extend({
  subjectId: idSchema,
  title: materialTitleSchema,
  hasProvisionalTitle: z.boolean(),
  sha256: z.hash('sha256'),
  /** The byte count of each file. The request body is the files, concatenated in this order. */
  fileSizes: z.array(z.int().min(0)).min(1),
});

export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;

/** An HTTP function, since a callable cannot take a binary body or report progress. */
export const UPLOAD_FUNCTION_NAME = 'materials-uploadMaterial';

/** Holds percent-encoded JSON. A header, unlike a query, keeps the title out of request logs. */
export const UPLOAD_METADATA_HEADER = 'x-material-metadata';

export function getUploadHeaders(
  idToken: string,
  metadata: UploadMetadata,
): Record<string, string> {
  return {
    authorization: `Bearer ${idToken}`,
    'content-type': 'application/octet-stream',
    [UPLOAD_METADATA_HEADER]: encodeURIComponent(JSON.stringify(metadata)),
  };
}

export const retryMaterialContract =
  defineCallable('materials-retryMaterial').withInput(materialInputSchema);

export const renameMaterialContract = defineCallable('materials-renameMaterial').withInput(
  materialInputSchema.extend({ title: materialTitleSchema }),
);

export const deleteMaterialContract = defineCallable('materials-deleteMaterial').withInput(
  materialInputSchema,
);

export const deleteSubjectContract = defineCallable('materials-deleteSubject').withInput(
  z.object({ childId: idSchema, subjectId: idSchema }),
);

export const getPageImageUrlContract = defineCallable<{ url: string }>(
  'materials-getPageImageUrl',
).withInput(materialInputSchema.extend({ pageNumber: z.int().min(1) }));
