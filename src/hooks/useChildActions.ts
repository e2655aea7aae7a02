import type { ChildProfile } from '@pagesprout/domain/child';
import { useState } from 'react';

import { useChildScope } from '../context/ParentContext';
import { useServices } from '../context/ServicesContext';
import { createChild, deleteChild, updateChild } from '../services/childService';
import { type Action, useAction } from './useAction';

/** Updates `childId`, or creates one child when it is absent. */
export function useSaveChild(childId: string | undefined): Action<[ChildProfile]> {
  const [newChildId] = useState(useServices().createId);
  const scope = useChildScope(childId ?? newChildId);
  return useAction((profile: ChildProfile) =>
    childId ? updateChild(scope, profile) : createChild(scope, profile),
  );
}

export function useDeleteChild(childId: string): Action<[]> {
  const scope = useChildScope(childId);
  return useAction(() => deleteChild(scope));
}
