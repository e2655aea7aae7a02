import type { Child, ChildProfile } from '@pagesprout/domain/child';
import { deleteChildContract } from '@pagesprout/domain/contracts/accounts';
import { createChildContract } from '@pagesprout/domain/contracts/families';
import { getChildPath, getFamilyCollectionPath } from '@pagesprout/domain/paths';
import { collection, doc, orderBy, query, updateDoc } from 'firebase/firestore';

import { callDeletionFunction, callFunction } from '../lib/callFunction';
import { type LiveSource, watchDocument, watchQuery } from '../lib/liveSources';
import { withTimeout } from '../lib/withTimeout';
import type { ChildScope, ParentScope } from './scopes';

export function watchChildren(scope: ParentScope): LiveSource<Child[]> {
  const children = collection(scope.client.firestore, getFamilyCollectionPath(scope, 'children'));
  return watchQuery(query(children, orderBy('createdAt')));
}

export function watchChild(scope: ChildScope): LiveSource<Child> {
  return watchDocument(doc(scope.client.firestore, getChildPath(scope)));
}

export function createChild({ client, childId }: ChildScope, profile: ChildProfile): Promise<void> {
  return callFunction(client, createChildContract, { childId, ...profile });
}

export function updateChild(scope: ChildScope, profile: ChildProfile): Promise<void> {
  return withTimeout(updateDoc(doc(scope.client.firestore, getChildPath(scope)), profile));
}

export function deleteChild({ client, childId }: ChildScope): Promise<void> {
  return callDeletionFunction(client, deleteChildContract, { childId });
}
