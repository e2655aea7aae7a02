import { toEntity } from '@pagesprout/domain/entity';
import type { Question, QuestionStatus } from '@pagesprout/domain/question';
import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';

import { type LiveSource, watchDocument, watchQuery } from '../../lib/liveSources';
import { getChildCollection, getChildDocument } from '../../lib/references';
import { withTimeout } from '../../lib/withTimeout';
import type { ChildScope } from '../scopes';

/** Above the 35 questions that a material can hold, so that one material is always one page. */
export const QUESTION_PAGE_SIZE = 40;

export type QuestionList = QuestionStatus | 'flagged';

export interface QuestionFilter {
  list: QuestionList;
  subjectId: string | null;
  materialId: string | null;
}

function selectBySource(scope: ChildScope, { subjectId, materialId }: QuestionFilter): Query {
  const questions = getChildCollection(scope, 'questions');
  if (materialId) return query(questions, where('materialId', '==', materialId));
  return subjectId ? query(questions, where('subjectId', '==', subjectId)) : questions;
}

function selectQuestions(scope: ChildScope, filter: QuestionFilter): Query {
  const questions = selectBySource(scope, filter);
  if (filter.list === 'flagged') {
    return query(questions, where('flaggedAt', '!=', null), orderBy('flaggedAt', 'desc'));
  }
  // Oldest first, so that a new question never displaces the one that the parent is reading.
  return query(
    questions,
    where('status', '==', filter.list),
    orderBy('createdAt'),
    orderBy('position'),
  );
}

export function watchQuestions(
  scope: ChildScope,
  filter: QuestionFilter,
  maxCount: number,
): LiveSource<Question[]> {
  return watchQuery(query(selectQuestions(scope, filter), limit(maxCount)));
}

/** Returns every question that matches `filter`, including those beyond the loaded pages. */
export async function fetchQuestions(
  scope: ChildScope,
  filter: QuestionFilter,
): Promise<Question[]> {
  const snapshot = await withTimeout(getDocsFromServer(selectQuestions(scope, filter)));
  return snapshot.docs.map((document) => toEntity<Question>(document.id, document.data()));
}

export function watchQuestion(scope: ChildScope, questionId: string): LiveSource<Question> {
  return watchDocument(getChildDocument(scope, 'questions', questionId));
}

/** Returns the server's version of a question, or null when it has been deleted. */
export async function fetchQuestion(
  scope: ChildScope,
  questionId: string,
): Promise<Question | null> {
  const reference = getChildDocument(scope, 'questions', questionId);
  const fields = (await withTimeout(getDocFromServer(reference))).data();
  return fields ? toEntity<Question>(questionId, fields) : null;
}
