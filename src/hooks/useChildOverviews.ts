import type { ChildOverview } from '@pagesprout/domain/nextStep';
import { useMemo } from 'react';

import { useParentScope } from '../context/ParentContext';
import { watchChildOverviews } from '../services/overviewService';
import { type LiveData, useLiveData } from './useLiveData';

export function useChildOverviews(): LiveData<ChildOverview[]> {
  const scope = useParentScope();
  return useLiveData(useMemo(() => watchChildOverviews(scope), [scope]));
}
