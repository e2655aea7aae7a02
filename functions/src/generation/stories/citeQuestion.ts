import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { ExtractedPage } from '../../extraction/types';
import { joinSpans } from '../analysis/clauses';
import { getExcerpt } from '../selection/validateCandidate';
import type { SourceSpan } from '../types';
import { isNamedIn } from './options/characterOptions';
import { NARRATOR_LABEL } from './reading/readReferences';
import type { Story, StoryQuestion } from './types';

/** False when `excerpt` calls a character of the question something else: "the little toad" for "Mod". */
function namesCharacters(
  { question, answer }: StoryQuestion,
  excerpt: string,
  story: Story,
): boolean {
  const wording = `${question} ${answer}`;
  return story.characters
    .filter((character) => character.label !== NARRATOR_LABEL && isNamedIn(character, wording))
    .every((character) => isNamedIn(character, excerpt));
}

/** Returns the shortest span that covers the evidence of `question`, or null if no excerpt can. */
export function citeQuestion(
  question: StoryQuestion,
  story: Story,
  pages: readonly ExtractedPage[],
): SourceSpan | null {
  const { evidence } = question;
  const [first] = evidence.toSorted((a, b) => a.blockIndex - b.blockIndex || a.start - b.start);
  const [last] = evidence.toSorted((a, b) => b.blockIndex - a.blockIndex || b.end - a.end);
  const isOnOnePage = evidence.every(({ pageNumber }) => pageNumber === first?.pageNumber);
  const source = first && last && isOnOnePage ? joinSpans(first, last) : null;
  const excerpt = source ? getExcerpt(source, pages) : '';
  return excerpt.length <= QUESTION_LIMITS.maxExcerptLength &&
    namesCharacters(question, excerpt, story)
    ? source
    : null;
}
