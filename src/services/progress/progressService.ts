import type { ConceptGroup } from '@pagesprout/domain/progress';
import { getChartDayKeys } from '@pagesprout/domain/progressChart';
import type {
  ConceptMastery,
  DailyTotal,
  QuestionSummary,
  RecordedRound,
} from '@pagesprout/domain/progressEntities';
import { limit, orderBy, type Query, query, where } from 'firebase/firestore';

import { type LiveSource, watchDocument, watchQuery } from '../../lib/liveSources';
import { getChildCollection, getChildDocument } from '../../lib/references';
import type { ChildScope } from '../scopes';

export const CONCEPT_PAGE_SIZE = 8;
export const SUMMARY_PAGE_SIZE = 15;
const RECENT_ROUND_COUNT = 5;

export interface SubjectScope extends ChildScope {
  subjectId: string;
}

function selectBySubject(
  scope: SubjectScope,
  name: 'conceptMastery' | 'dailyTotals' | 'rounds',
): Query {
  return query(getChildCollection(scope, name), where('subjectId', '==', scope.subjectId));
}

/** Returns every concept of the subject, including unplayed and emptied ones. */
export function watchAllConcepts(scope: SubjectScope): LiveSource<ConceptMastery[]> {
  return watchQuery(selectBySubject(scope, 'conceptMastery'));
}

/** Returns the concepts of `group`, most recently practised first. */
export function watchConceptGroup(
  scope: SubjectScope,
  group: ConceptGroup,
  maxCount: number,
): LiveSource<ConceptMastery[]> {
  return watchQuery(
    query(
      selectBySubject(scope, 'conceptMastery'),
      where('state', '==', group === 'mastered' ? 'mastered' : 'practising'),
      where('needsPractice', '==', group === 'needsPractice'),
      orderBy('lastPractisedAt', 'desc'),
      limit(maxCount),
    ),
  );
}

export function watchConcept(scope: ChildScope, conceptId: string): LiveSource<ConceptMastery> {
  return watchDocument(getChildDocument(scope, 'conceptMastery', conceptId));
}

/** Returns the summaries of a concept's answered questions, most recently answered first. */
export function watchAnsweredQuestions(
  scope: ChildScope,
  conceptId: string,
  maxCount: number,
): LiveSource<QuestionSummary[]> {
  return watchQuery(
    query(
      getChildCollection(scope, 'questionSummaries'),
      where('conceptId', '==', conceptId),
      where('lastAttemptKey', '!=', null),
      orderBy('lastAttemptKey', 'desc'),
      limit(maxCount),
    ),
  );
}

/** Returns the totals of the chart that ends on `lastDayKey`. */
export function watchDailyTotals(
  scope: SubjectScope,
  lastDayKey: string,
): LiveSource<DailyTotal[]> {
  const [firstDayKey] = getChartDayKeys(lastDayKey);
  return watchQuery(
    query(selectBySubject(scope, 'dailyTotals'), where('dayKey', '>=', firstDayKey)),
  );
}

export function watchRecentRounds(scope: SubjectScope): LiveSource<RecordedRound[]> {
  return watchQuery(
    query(selectBySubject(scope, 'rounds'), orderBy('playedAt', 'desc'), limit(RECENT_ROUND_COUNT)),
  );
}
