import { getFamilyPath } from '@pagesprout/domain/paths';

import { admin } from '../../testing/admin';

/** A refused upload still counts towards the family's request limit. */
const IGNORED_COLLECTIONS = ['rateLimits'];

async function readTree(reference) {
  const collections = await reference.listCollections();
  const references = await Promise.all(collections.map((item) => item.listDocuments()));
  const subtrees = await Promise.all(references.flat().map(readTree));
  return [await reference.get(), ...subtrees.flat()];
}

async function readTopLevelDocuments(familyId) {
  const collections = await admin.firestore.listCollections();
  const snapshots = await Promise.all(
    collections
      .filter(({ id }) => !IGNORED_COLLECTIONS.includes(id))
      .map((collection) => collection.where('familyId', '==', familyId).get()),
  );
  return snapshots.flatMap(({ docs }) => docs);
}

/** Returns everything that the backend holds for `family`. */
export async function readFamilyState(family) {
  const familyPath = getFamilyPath(family);
  const snapshots = [
    ...(await readTree(admin.firestore.doc(familyPath))),
    ...(await readTopLevelDocuments(family.familyId)),
  ];
  return {
    documents: Object.fromEntries(snapshots.map((item) => [item.ref.path, item.data()])),
    fileRefs: await admin.mediaStore.list(familyPath),
    messages: await admin.notifier.listMessages(family.familyId),
    registrations: await admin.notifier.listRegistrations(family.familyId),
    claims: (await admin.auth.getUser(family.uid)).customClaims,
  };
}
