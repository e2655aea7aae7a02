import {
  type ChildCollection,
  type ChildKey,
  getChildCollectionPath,
} from '@pagesprout/domain/paths';
import { readEntities } from '@pagesprout/functions/lib/documents';

import { admin } from './admin';

export async function listChildEntities<Entity>(
  child: ChildKey,
  collection: ChildCollection,
): Promise<Entity[]> {
  const path = getChildCollectionPath(child, collection);
  return readEntities<Entity>(await admin.firestore.collection(path).get());
}
