import { AppError } from '@pagesprout/domain/errors';

import type { MediaStore } from './mediaStore';

export interface NewFile {
  fileRef: string;
  bytes: Uint8Array;
  contentType: string;
}

/** Stores `files` concurrently. It settles only when no put is in flight, so cleanup is safe. */
export async function putFiles(mediaStore: MediaStore, files: NewFile[]): Promise<void> {
  const outcomes = await Promise.allSettled(
    files.map(({ fileRef, bytes, contentType }) => mediaStore.put(fileRef, bytes, contentType)),
  );
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) {
    throw new AppError('upload_failed', 'MediaStore.put failed', { cause: failure.reason });
  }
}
