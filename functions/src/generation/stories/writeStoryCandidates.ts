import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import { countShared, getContentStems, getOverlap } from '../language/contentWords';
import { toSingular } from '../language/inflection';
import type { Candidate, GenerationInput } from '../types';
import { classifyGenre } from './isNarrative';
import { writeActionQuestions } from './questions/writeActionQuestions';
import { writeCompletionQuestions } from './questions/writeCompletionQuestions';
import { writeDescriptionQuestions } from './questions/writeDescriptionQuestions';
import { writeDetailQuestions } from './questions/writeDetailQuestions';
import { writeFeelingQuestions } from './questions/writeFeelingQuestions';
import { writeMotiveQuestions } from './questions/writeMotiveQuestions';
import { writeOrderQuestions } from './questions/writeOrderQuestions';
import { writeSpeechQuestions } from './questions/writeSpeechQuestions';
import { readStory } from './reading/readStory';
import type { StoryQuestion } from './types';

/** Below this, a question is usually about a passing detail. */
const MIN_CONFIDENCE = 0.7;
const MAX_COUNT_PER_KIND = 5;
const MAX_COUNT_PER_ANSWER = 3;
const MAX_WORDING_OVERLAP = 0.8;

/** True when a word of a one-thing answer is in the stem or the title, and in no distractor. */
function isGivenAway(
  { question, answer, distractors, kind }: StoryQuestion,
  title: string,
): boolean {
  if (!['detail', 'identity', 'completion'].includes(kind)) return false;
  const distractorStems = getContentStems(distractors.join(' '));
  const ownStems = new Set(
    [...getContentStems(answer)].filter((stem) => !distractorStems.has(stem)),
  );
  return countShared(ownStems, getContentStems(`${title} ${question}`)) >= ownStems.size;
}

function getLastWord(text: string): string {
  return toSingular(text.toLowerCase().replace(/.* /, ''));
}

/** Keeps the best question on each event, and only a few of each kind or with the same answer. */
function rankQuestions(questions: readonly StoryQuestion[]): StoryQuestion[] {
  const getStems = ({ question, answer }: StoryQuestion): ReadonlySet<string> =>
    getContentStems(`${question} ${answer}`);
  const ranked: StoryQuestion[] = [];
  for (const question of questions.toSorted(
    (first, second) => second.confidence - first.confidence,
  )) {
    const stems = getStems(question);
    const isRepeated = (other: StoryQuestion): boolean =>
      other.key === question.key ||
      other.question === question.question ||
      (other.kind !== 'order' &&
        question.kind !== 'order' &&
        getOverlap(stems, getStems(other)) >= MAX_WORDING_OVERLAP);
    const countAlike = (field: 'kind' | 'answer'): number =>
      ranked.filter((other) => getLastWord(other[field]) === getLastWord(question[field])).length;
    const maxAnswerCount = ['speech', 'actor'].includes(question.kind) ? MAX_COUNT_PER_ANSWER : 1;
    const isNeeded =
      countAlike('kind') < MAX_COUNT_PER_KIND && countAlike('answer') < maxAnswerCount;
    if (isNeeded && !ranked.some(isRepeated)) ranked.push(question);
  }
  return ranked;
}

/** Writes comprehension questions for a story, a news article or a biography. */
export function writeStoryCandidates({ pages }: GenerationInput): Candidate[] {
  const genre = classifyGenre(pages);
  if (genre === 'other') return [];
  const story = readStory(pages, genre === 'report');
  const { title } = story;
  const opening = title ? `In “${title}”` : `In the ${story.isReport ? 'article' : 'story'}`;
  const topic = title ?? 'Reading comprehension';
  const questions = [
    writeSpeechQuestions,
    writeActionQuestions,
    writeDetailQuestions,
    writeMotiveQuestions,
    writeFeelingQuestions,
    writeOrderQuestions,
    writeDescriptionQuestions,
    writeCompletionQuestions,
  ]
    .flatMap((write) => write(story))
    .filter(
      (question) =>
        question.confidence >= MIN_CONFIDENCE &&
        question.distractors.length > 0 &&
        !isGivenAway(question, title ?? ''),
    );

  return rankQuestions(questions).map(({ question, kind, key, ...fields }) => {
    const concept = `${topic}: ${['speech', 'actor', 'identity'].includes(kind) ? 'characters' : 'plot'}`;
    return {
      ...fields,
      stem: `${opening}, ${question}`,
      concept: concept.length <= QUESTION_LIMITS.maxConceptLength ? concept : topic,
      broaderConcepts: [topic],
      factKey: `story:${key}`,
    };
  });
}
