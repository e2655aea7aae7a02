import path from 'node:path';

import { FUNCTIONS_REGION } from '@pagesprout/domain/contracts/callable';
import type { HttpsFunction } from 'firebase-functions/https';
import { projectID } from 'firebase-functions/params';

import { createRequestFunction } from '../lib/requests';
import type { FirestoreMediaStore } from './firestoreMediaStore';

/** Returns the address of the deployed download function for the link `token`. */
export function getDownloadUrl(token: string): string {
  const origin = `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`;
  return `${origin}/media-downloadFile?token=${token}`;
}

/** Returns the function that serves the links of `mediaStore`. The token is the only credential. */
export function createDownloadFunction(mediaStore: FirestoreMediaStore): HttpsFunction {
  return createRequestFunction(
    'GET',
    // The default of 60 s would cut off a 30 MB export on a connection below 4 Mbit/s.
    { memory: '1GiB', concurrency: 8, timeoutSeconds: 600 },
    async (request, response) => {
      const { fileRef, contentType, bytes } = await mediaStore.readLinkedFile(
        String(request.query.token),
      );
      response
        .attachment(path.posix.basename(fileRef))
        .type(contentType)
        .set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' })
        .send(bytes);
    },
  );
}
