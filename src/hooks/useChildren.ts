import type { Child } from '@pagesprout/domain/child';
import { useMemo } from 'react';

import { useChildScope, useParentScope } from '../context/ParentContext';
import { watchChild, watchChildren } from '../services/childService';
import { type LiveData, useLiveData } from './useLiveData';

export function useChildren(): LiveData<Child[]> {
  const scope = useParentScope();
  return useLiveData(useMemo(() => watchChildren(scope), [scope]));
}

export function useChild(childId: string): LiveData<Child> {
  const scope = useChildScope(childId);
  return useLiveData(useMemo(() => watchChild(scope), [scope]));
}
