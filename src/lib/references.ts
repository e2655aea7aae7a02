import { type ChildCollection, getChildCollectionPath } from '@pagesprout/domain/paths';
import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
} from 'firebase/firestore';

import type { ChildScope } from '../services/scopes';

export function getChildCollection(scope: ChildScope, name: ChildCollection): CollectionReference {
  return collection(scope.client.firestore, getChildCollectionPath(scope, name));
}

export function getChildDocument(
  scope: ChildScope,
  name: ChildCollection,
  id: string,
): DocumentReference {
  return doc(getChildCollection(scope, name), id);
}
