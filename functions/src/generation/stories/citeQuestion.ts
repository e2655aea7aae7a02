import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { ExtractedPage } from '../../extraction/types';
import { joinSpans } from '../analysis/clauses';
import { countShared, getContentStems } from '../language/contentWords';
import { getExcerpt } from '../selection/validateCandidate';
import type { SourceSpan } from '../types';
import { hasCharacterAnswer } from './rankQuestions';
import { NARRATOR_LABEL } from './reading/readReferences';
import type { StoryQuestion } from './types';

/** False when the answer is a character whom `excerpt` calls something else. */
function isAnswerNamed(question: StoryQuestion, excerpt: string): boolean {
  const { answer } = question;
  const isCharacter = hasCharacterAnswer(question) && answer.toLowerCase() !== NARRATOR_LABEL;
  return !isCharacter || countShared(getContentStems(answer), getContentStems(excerpt)) > 0;
}

/** Returns the shortest span that covers the evidence of `question`, or null if no excerpt can. */
export function citeQuestion(
  question: StoryQuestion,
  pages: readonly ExtractedPage[],
): SourceSpan | null {
  const { evidence } = question;
  const [first] = evidence.toSorted((a, b) => a.blockIndex - b.blockIndex || a.start - b.start);
  const [last] = evidence.toSorted((a, b) => b.blockIndex - a.blockIndex || b.end - a.end);
  const isOnOnePage = evidence.every(({ pageNumber }) => pageNumber === first?.pageNumber);
  const source = first && last && isOnOnePage ? joinSpans(first, last) : null;
  const excerpt = source ? getExcerpt(source, pages) : '';
  return excerpt.length <= QUESTION_LIMITS.maxExcerptLength && isAnswerNamed(question, excerpt)
    ? source
    : null;
}
