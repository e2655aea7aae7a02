import type { Child } from '@pagesprout/domain/child';
import type { Material } from '@pagesprout/domain/material';
import type { Question } from '@pagesprout/domain/question';
import type { Subject } from '@pagesprout/domain/subject';
import { useMemo } from 'react';

import { useChildScope } from '../../context/ParentContext';
import {
  deleteMaterial,
  deleteSubject,
  renameMaterial,
  retryMaterial,
  watchMaterial,
  watchMaterialQuestions,
  watchSubject,
  watchSubjectMaterials,
} from '../../services/materials/materialService';
import { type Action, useAction } from '../useAction';
import { useChild } from '../useChildren';
import { combineLiveData, type LiveData, useLiveData } from '../useLiveData';
import { type Deletable, useDeletable } from './useDeletable';

export interface MaterialDetails {
  child: Child;
  material: Material;
  questions: Question[];
}

export interface SubjectDetails {
  subject: Subject;
  /** Newest first. */
  materials: Material[];
}

export function useMaterial(childId: string, materialId: string): LiveData<Material> {
  const scope = useChildScope(childId);
  return useLiveData(useMemo(() => watchMaterial(scope, materialId), [scope, materialId]));
}

export function useMaterialDetails(
  childId: string,
  materialId: string,
): Deletable<MaterialDetails> {
  const scope = useChildScope(childId);
  const details = combineLiveData({
    child: useChild(childId),
    material: useMaterial(childId, materialId),
    questions: useLiveData(
      useMemo(() => watchMaterialQuestions(scope, materialId), [scope, materialId]),
    ),
  });
  return useDeletable(details, () => deleteMaterial(scope, materialId));
}

export function useSubjectDetails(childId: string, subjectId: string): Deletable<SubjectDetails> {
  const scope = useChildScope(childId);
  const details = combineLiveData({
    subject: useLiveData(useMemo(() => watchSubject(scope, subjectId), [scope, subjectId])),
    materials: useLiveData(
      useMemo(() => watchSubjectMaterials(scope, subjectId), [scope, subjectId]),
    ),
  });
  return useDeletable(details, () => deleteSubject(scope, subjectId));
}

export function useRetryMaterial({ childId, id }: Material): Action<[]> {
  const scope = useChildScope(childId);
  return useAction(() => retryMaterial(scope, id));
}

export function useRenameMaterial({ childId, id }: Material): Action<[string]> {
  const scope = useChildScope(childId);
  return useAction((title: string) => renameMaterial(scope, id, title));
}
