import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { iterateQuery } from './iterateQuery';

const CONCURRENT_DOCUMENT_COUNT = 10;

/** Calls `handle` for each result of `query`. A failure is logged and left to the next sweep. */
export async function sweepQuery(
  query: Query,
  handle: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  for await (const page of iterateQuery(query, CONCURRENT_DOCUMENT_COUNT)) {
    await Promise.all(
      page.docs.map((document) =>
        handle(document).catch((error: unknown) =>
          logger.error(`The sweep failed on ${document.ref.path}`, error),
        ),
      ),
    );
  }
}
