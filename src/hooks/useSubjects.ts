import type { Subject } from '@pagesprout/domain/subject';
import { useMemo, useState } from 'react';

import { useChildScope } from '../context/ParentContext';
import { useServices } from '../context/ServicesContext';
import { createSubject, renameSubject, watchSubjects } from '../services/subjectService';
import { type Action, useAction } from './useAction';
import { type LiveData, useLiveData } from './useLiveData';

export function useSubjects(childId: string): LiveData<Subject[]> {
  const scope = useChildScope(childId);
  return useLiveData(useMemo(() => watchSubjects(scope), [scope]));
}

/** Renames `subjectId`, or creates one subject when it is absent. The result is the subject's id. */
export function useSaveSubject(childId: string, subjectId?: string): Action<[string], string> {
  const scope = useChildScope(childId);
  const [newSubjectId] = useState(useServices().createId);
  return useAction(async (name: string) => {
    if (subjectId) await renameSubject(scope, subjectId, name);
    else await createSubject(scope, newSubjectId, name);
    return subjectId ?? newSubjectId;
  });
}
