import type { Family } from '@pagesprout/domain/family';
import { useMemo } from 'react';

import { useParentScope } from '../context/ParentContext';
import { watchFamily } from '../services/familyService';
import { type LiveData, useLiveData } from './useLiveData';

export function useFamily(): LiveData<Family> {
  const scope = useParentScope();
  return useLiveData(useMemo(() => watchFamily(scope), [scope]));
}
