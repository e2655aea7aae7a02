import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import { getContentStems, getOverlap } from '../language/contentWords';
import { toSingular } from '../language/inflection';
import type { Candidate, GenerationInput } from '../types';
import { classifyGenre } from './isNarrative';
import { writeActionQuestions } from './questions/writeActionQuestions';
import { writeCompletionQuestions } from './questions/writeCompletionQuestions';
import { writeDescriptionQuestions } from './questions/writeDescriptionQuestions';
import { writeDetailQuestions } from './questions/writeDetailQuestions';
import { writeFeelingQuestions } from './questions/writeFeelingQuestions';
import { writeHandlingQuestions } from './questions/writeHandlingQuestions';
import { writeIntentionQuestions } from './questions/writeIntentionQuestions';
import { writeIntroductionQuestions } from './questions/writeIntroductionQuestions';
import { writeMotiveQuestions } from './questions/writeMotiveQuestions';
import { writeObjectQuestions } from './questions/writeObjectQuestions';
import { writeOrderQuestions } from './questions/writeOrderQuestions';
import { writeOriginQuestions } from './questions/writeOriginQuestions';
import { writeOverviewQuestions } from './questions/writeOverviewQuestions';
import { writeRequestQuestions } from './questions/writeRequestQuestions';
import { writeRoleQuestions } from './questions/writeRoleQuestions';
import { writeSimileQuestions } from './questions/writeSimileQuestions';
import { writeSpeechQuestions } from './questions/writeSpeechQuestions';
import { writeVerbQuestions } from './questions/writeVerbQuestions';
import { writeVocabularyQuestions } from './questions/writeVocabularyQuestions';
import { readStory } from './reading/readStory';
import type { StoryQuestion } from './types';

/** Below this, a question is usually about a passing detail. */
const MIN_CONFIDENCE = 0.7;
const MAX_COUNTS: Record<StoryQuestion['kind'], number> = {
  speech: 4,
  actor: 3,
  detail: 5,
  reason: 4,
  feeling: 3,
  sequence: 2,
  identity: 5,
  deed: 3,
  order: 3,
  completion: 3,
  overview: 3,
  simile: 1,
  vocabulary: 4,
};
const MIN_DISTRACTOR_COUNT = 2;
const MAX_COUNT_PER_ANSWER = 3;
const MAX_WORDING_OVERLAP = 0.8;

/** True when a word of a one-thing answer is in the stem or the title, and in no distractor. */
function isGivenAway(
  { question, answer, distractors, kind }: StoryQuestion,
  title: string,
): boolean {
  if (!['detail', 'identity', 'completion', 'overview'].includes(kind)) return false;
  const distractorStems = getContentStems(distractors.join(' '));
  const ownStems = new Set(
    [...getContentStems(answer)].filter((stem) => !distractorStems.has(stem)),
  );
  const questionStems = getContentStems(`${title} ${question}`);
  // A title such as "The Honeybird" gives away "honey".
  return [...ownStems].every(
    (stem) => questionStems.has(stem) || (stem.length > 3 && title.toLowerCase().includes(stem)),
  );
}

function collapseSpaces(text: string): string {
  return text.replace(/ {2,}/g, ' ');
}

function getLastWord(text: string): string {
  return toSingular(text.toLowerCase().replace(/.* /, ''));
}

/** Keeps the best question on each event, and only a few of each kind or with the same answer. */
function rankQuestions(questions: readonly StoryQuestion[]): StoryQuestion[] {
  const getStems = ({ question, answer }: StoryQuestion): ReadonlySet<string> =>
    getContentStems(`${question} ${answer}`);
  const ranked: StoryQuestion[] = [];
  // A question on a word quotes its sentence, so it yields to a question on that sentence's event.
  const getPriority = ({ kind, confidence }: StoryQuestion): number =>
    confidence - Number(kind === 'vocabulary');
  for (const question of questions.toSorted(
    (first, second) => getPriority(second) - getPriority(first),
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
    const isNamed = ['speech', 'actor', 'order'].includes(question.kind);
    const maxAnswerCount = isNamed ? MAX_COUNT_PER_ANSWER : 1;
    const isNeeded =
      countAlike('kind') < MAX_COUNTS[question.kind] && countAlike('answer') < maxAnswerCount;
    if (isNeeded && !ranked.some(isRepeated)) ranked.push(question);
  }
  return ranked;
}

/** Writes comprehension questions for a story, a news article or a biography. */
export function writeStoryCandidates(input: GenerationInput): Candidate[] {
  const genre = classifyGenre(input.pages);
  if (genre === 'other') return [];
  const story = readStory(input, genre === 'report');
  const { title } = story;
  const opening = title ? `In “${title}”` : `In the ${story.isReport ? 'article' : 'story'}`;
  const topic = title ?? 'Reading comprehension';
  const questions = [
    writeSpeechQuestions,
    writeActionQuestions,
    writeObjectQuestions,
    writeRequestQuestions,
    writeIntentionQuestions,
    writeVerbQuestions,
    writeDetailQuestions,
    writeMotiveQuestions,
    writeFeelingQuestions,
    writeOrderQuestions,
    writeDescriptionQuestions,
    writeIntroductionQuestions,
    writeRoleQuestions,
    writeOriginQuestions,
    writeOverviewQuestions,
    writeHandlingQuestions,
    writeCompletionQuestions,
    writeVocabularyQuestions,
    writeSimileQuestions,
  ]
    .flatMap((write) => write(story))
    .filter(
      (question) =>
        question.confidence >= MIN_CONFIDENCE &&
        question.distractors.length >= MIN_DISTRACTOR_COUNT &&
        !isGivenAway(question, title ?? ''),
    );

  return rankQuestions(questions).map(({ question, kind, key, ...fields }) => {
    const concept = `${topic}: ${['speech', 'actor', 'identity'].includes(kind) ? 'characters' : 'plot'}`;
    return {
      ...fields,
      stem: collapseSpaces(`${opening}, ${question}`),
      answer: collapseSpaces(fields.answer),
      distractors: fields.distractors.map(collapseSpaces),
      explanation: collapseSpaces(fields.explanation),
      concept: concept.length <= QUESTION_LIMITS.maxConceptLength ? concept : topic,
      broaderConcepts: [topic],
      factKey: `story:${key}`,
    };
  });
}
