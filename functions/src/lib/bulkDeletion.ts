import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/** Not atomic, and so free of the 10 MiB limit of a batch, which counts index entries. */
export async function deleteDocuments(
  firestore: Firestore,
  references: DocumentReference[],
): Promise<void> {
  const writer = firestore.bulkWriter();
  await Promise.all([...references.map((reference) => writer.delete(reference)), writer.close()]);
}

/** Deletes every document that `query` matches, without reading its fields. */
export async function deleteQueryResults(query: Query): Promise<void> {
  let references: DocumentReference[];
  do {
    const page = await query.select().limit(PAGE_SIZE).get();
    references = page.docs.map(({ ref }) => ref);
    await deleteDocuments(query.firestore, references);
  } while (references.length === PAGE_SIZE);
}
