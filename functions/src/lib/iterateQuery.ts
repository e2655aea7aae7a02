import type { Query, QuerySnapshot } from 'firebase-admin/firestore';

/** Yields the results of `query` in non-empty pages of at most `pageSize` documents. */
export async function* iterateQuery(query: Query, pageSize: number): AsyncGenerator<QuerySnapshot> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}
