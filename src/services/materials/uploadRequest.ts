import {
  getUploadHeaders,
  UPLOAD_FUNCTION_NAME,
  type UploadMetadata,
} from '@pagesprout/domain/contracts/materials';
import { AppError, type ErrorCode } from '@pagesprout/domain/errors';

import type { FirebaseClient } from '../../lib/firebaseClient';
import { requireAccount } from '../accounts/authService';

export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

export interface UploadResponse {
  status: number;
  body: string;
}

const NO_CONTENT_STATUS = 204;

export async function getUploadTarget(
  client: FirebaseClient,
  metadata: UploadMetadata,
): Promise<UploadTarget> {
  return {
    url: `${client.functionsUrl}/${UPLOAD_FUNCTION_NAME}`,
    headers: getUploadHeaders(await requireAccount(client).getIdToken(), metadata),
  };
}

/** A response from a proxy or the platform has no error code. */
function parseErrorCode(body: string): ErrorCode {
  try {
    return JSON.parse(body).error.details.code;
  } catch {
    return 'upload_failed';
  }
}

/** Throws the server's refusal as an AppError, unless `response` reports success. */
export function assertUploadAccepted({ status, body }: UploadResponse): void {
  if (status === NO_CONTENT_STATUS) return;
  throw new AppError(parseErrorCode(body), `${UPLOAD_FUNCTION_NAME} returned status ${status}`);
}
