import {
  createSubjectContract,
  renameSubjectContract,
} from '@pagesprout/domain/contracts/families';
import type { Subject } from '@pagesprout/domain/subject';
import { orderBy, query } from 'firebase/firestore';

import { callFunction } from '../lib/callFunction';
import { type LiveSource, watchQuery } from '../lib/liveSources';
import { getChildCollection } from '../lib/references';
import type { ChildScope } from './scopes';

export function watchSubjects(scope: ChildScope): LiveSource<Subject[]> {
  return watchQuery(query(getChildCollection(scope, 'subjects'), orderBy('createdAt')));
}

export function createSubject(scope: ChildScope, subjectId: string, name: string): Promise<void> {
  const input = { childId: scope.childId, subjectId, name };
  return callFunction(scope.client, createSubjectContract, input);
}

export function renameSubject(scope: ChildScope, subjectId: string, name: string): Promise<void> {
  const input = { childId: scope.childId, subjectId, name };
  return callFunction(scope.client, renameSubjectContract, input);
}
