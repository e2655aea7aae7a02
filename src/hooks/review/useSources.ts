import type { Citation, MaterialSentences } from '@pagesprout/domain/contracts/review';
import type { Material } from '@pagesprout/domain/material';
import type { QuestionContent } from '@pagesprout/domain/question';
import { useMemo, useState } from 'react';

import { useChildScope } from '../../context/ParentContext';
import { useServices } from '../../context/ServicesContext';
import { createRequestSource } from '../../lib/requestSource';
import {
  fetchSentences,
  fetchSourcePage,
  type SourcePage,
  watchProcessedMaterials,
  writeQuestion,
} from '../../services/review/sourceService';
import { type Action, useAction } from '../useAction';
import { type LiveData, useLiveData } from '../useLiveData';

export function useProcessedMaterials(childId: string): LiveData<Material[]> {
  const scope = useChildScope(childId);
  return useLiveData(useMemo(() => watchProcessedMaterials(scope), [scope]));
}

export function useSourcePage(
  childId: string,
  materialId: string,
  pageNumber: number,
): LiveData<SourcePage> {
  const scope = useChildScope(childId);
  return useLiveData(
    useMemo(
      () => createRequestSource(() => fetchSourcePage(scope, materialId, pageNumber)),
      [scope, materialId, pageNumber],
    ),
  );
}

export function useSentences(childId: string, materialId: string): LiveData<MaterialSentences> {
  const scope = useChildScope(childId);
  return useLiveData(
    useMemo(
      () => createRequestSource(() => fetchSentences(scope, materialId)),
      [scope, materialId],
    ),
  );
}

/** Creates one question, however often it is run. */
export function useWriteQuestion(
  childId: string,
  materialId: string,
  citation: Citation,
): Action<[QuestionContent]> {
  const scope = useChildScope(childId);
  const [questionId] = useState(useServices().createId);
  return useAction((content: QuestionContent) =>
    writeQuestion(scope, { materialId, questionId, citation, content }),
  );
}
