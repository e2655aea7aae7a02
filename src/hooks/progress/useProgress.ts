import { getDayKey } from '@pagesprout/domain/calendar';
import type { Device } from '@pagesprout/domain/device';
import type { ConceptGroup } from '@pagesprout/domain/progress';
import { buildChartDays, type ChartDay } from '@pagesprout/domain/progressChart';
import type { ConceptMastery, RecordedRound } from '@pagesprout/domain/progressEntities';
import { useCallback, useMemo } from 'react';

import { useChildScope } from '../../context/ParentContext';
import {
  CONCEPT_PAGE_SIZE,
  type SubjectScope,
  watchConceptGroup,
  watchDailyTotals,
  watchRecentRounds,
} from '../../services/progress/progressService';
import { usePairedDevices } from '../childMode/useDevices';
import { combineLiveData, type LiveData, useLiveData } from '../useLiveData';
import { type PagedItems, usePagedData } from '../usePagedData';

export interface SubjectProgress extends Record<ConceptGroup, PagedItems<ConceptMastery>> {
  chartDays: ChartDay[];
  rounds: RecordedRound[];
  devices: Device[];
}

function useConceptGroup(
  scope: SubjectScope,
  group: ConceptGroup,
): LiveData<PagedItems<ConceptMastery>> {
  return usePagedData(
    useCallback((maxCount) => watchConceptGroup(scope, group, maxCount), [scope, group]),
    CONCEPT_PAGE_SIZE,
  );
}

export function useSubjectProgress(
  childId: string,
  subjectId: string,
  timeZone: string,
): LiveData<SubjectProgress> {
  const childScope = useChildScope(childId);
  const scope = useMemo(() => ({ ...childScope, subjectId }), [childScope, subjectId]);
  const todayKey = getDayKey(new Date(), timeZone);
  const progress = combineLiveData({
    needsPractice: useConceptGroup(scope, 'needsPractice'),
    mastered: useConceptGroup(scope, 'mastered'),
    practising: useConceptGroup(scope, 'practising'),
    dailyTotals: useLiveData(useMemo(() => watchDailyTotals(scope, todayKey), [scope, todayKey])),
    rounds: useLiveData(useMemo(() => watchRecentRounds(scope), [scope])),
    devices: usePairedDevices(childId),
  });
  if (progress.status !== 'ready') return progress;

  const chartDays = buildChartDays(todayKey, progress.data.dailyTotals);
  return { status: 'ready', data: { ...progress.data, chartDays } };
}
