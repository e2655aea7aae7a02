import { createContext, useMemo } from 'react';

import type { ChildScope, ParentScope } from '../services/scopes';
import { useRequiredContext } from './useRequiredContext';

/** Provided around the parent navigator, for as long as a parent is signed in. */
export const ParentContext = createContext<ParentScope | null>(null);

export function useParentScope(): ParentScope {
  return useRequiredContext(ParentContext, 'ParentContext');
}

export function useChildScope(childId: string): ChildScope {
  const parentScope = useParentScope();
  return useMemo(() => ({ ...parentScope, childId }), [parentScope, childId]);
}
