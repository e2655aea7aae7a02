import type { Family } from '@pagesprout/domain/family';
import { getFamilyPath } from '@pagesprout/domain/paths';
import { doc } from 'firebase/firestore';

import { type LiveSource, watchDocument } from '../lib/liveSources';
import type { ParentScope } from './scopes';

export function watchFamily(scope: ParentScope): LiveSource<Family> {
  return watchDocument(doc(scope.client.firestore, getFamilyPath(scope)));
}
