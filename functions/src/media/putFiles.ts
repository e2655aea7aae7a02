import { AppError } from '@pagesprout/domain/errors';

import { settleAll } from '../lib/settleAll';
import type { MediaStore } from './mediaStore';

export interface NewFile {
  fileRef: string;
  bytes: Uint8Array;
  contentType: string;
}

/** Stores `files` concurrently. It settles only when no put is in flight, so cleanup is safe. */
export async function putFiles(mediaStore: MediaStore, files: NewFile[]): Promise<void> {
  try {
    await settleAll(
      files.map(({ fileRef, bytes, contentType }) => mediaStore.put(fileRef, bytes, contentType)),
    );
  } catch (cause) {
    throw new AppError('upload_failed', 'MediaStore.put failed', { cause });
  }
}
