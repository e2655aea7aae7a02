import {
  UPLOAD_METADATA_HEADER,
  type UploadMetadata,
  uploadMetadataSchema,
} from '@pagesprout/domain/contracts/materials';
import { AppError } from '@pagesprout/domain/errors';
import { sumSizes } from '@pagesprout/domain/materialFiles';
import type { FamilyKey } from '@pagesprout/domain/paths';
import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';

import { parseInput } from '../lib/callables';
import { requireParent } from '../lib/callers';

export interface Upload extends FamilyKey, Omit<UploadMetadata, 'fileSizes'> {
  files: Uint8Array[];
}

async function verifyBearerToken(auth: Auth, request: Request): Promise<DecodedIdToken> {
  const idToken = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    throw new AppError('unauthenticated', 'The request has no valid ID token', { cause: error });
  }
}

function decodeMetadata(header: string): unknown {
  try {
    return JSON.parse(decodeURIComponent(header));
  } catch {
    throw new AppError('invalid_argument', `${UPLOAD_METADATA_HEADER} is not percent-encoded JSON`);
  }
}

function splitBody(body: Uint8Array, fileSizes: number[]): Uint8Array[] {
  const expectedLength = sumSizes(fileSizes);
  if (body.length !== expectedLength) {
    throw new AppError(
      'invalid_argument',
      `The body has ${body.length} bytes, but fileSizes add up to ${expectedLength}`,
    );
  }
  let endOffset = 0;
  return fileSizes.map((sizeBytes) => {
    endOffset += sizeBytes;
    return body.subarray(endOffset - sizeBytes, endOffset);
  });
}

/** Authenticates `request` as a parent's, and returns its metadata and files. */
export async function parseUploadRequest(auth: Auth, request: Request): Promise<Upload> {
  const { familyId } = requireParent(await verifyBearerToken(auth, request));
  const { fileSizes, ...metadata } = parseInput(
    uploadMetadataSchema,
    decodeMetadata(request.get(UPLOAD_METADATA_HEADER) ?? ''),
  );
  // A request with an empty body has no rawBody.
  return { ...metadata, familyId, files: splitBody(request.rawBody ?? Buffer.of(), fileSizes) };
}
