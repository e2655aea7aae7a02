import { countShared, getContentStems, getOverlap } from '../language/contentWords';
import { MIN_DISTRACTOR_COUNT } from './options/formatOptions';
import type { QuestionForm, Story, StoryQuestion } from './types';

interface FormLimits {
  /** Estimated from model-labelled samples of the development stories. */
  approvableShare: number;
  maxCount: number;
  minSignificance: number;
}

const FORM_LIMITS: Record<QuestionForm, FormLimits> = {
  feeling: { approvableShare: 0.8, maxCount: 3, minSignificance: 0.5 },
  identity: { approvableShare: 0.9, maxCount: 4, minSignificance: 0.5 },
  reason: { approvableShare: 0.8, maxCount: 4, minSignificance: 0.55 },
  speaker: { approvableShare: 0.8, maxCount: 7, minSignificance: 0.42 },
  intention: { approvableShare: 0.7, maxCount: 4, minSignificance: 0.5 },
  object: { approvableShare: 0.7, maxCount: 4, minSignificance: 0.56 },
  place: { approvableShare: 0.65, maxCount: 3, minSignificance: 0.55 },
  count: { approvableShare: 0.9, maxCount: 1, minSignificance: 0.5 },
  order: { approvableShare: 0.7, maxCount: 2, minSignificance: 0.56 },
  reaction: { approvableShare: 0.65, maxCount: 3, minSignificance: 0.58 },
  actor: { approvableShare: 0.7, maxCount: 3, minSignificance: 0.63 },
};
const MAX_QUESTION_COUNT = 13;

/** A story of this length gets twice as many questions. */
const LONG_STORY_SENTENCE_COUNT = 250;
const MAX_COUNT_PER_CHARACTER = 3;
const MAX_WORDING_OVERLAP = 0.75;
/** A question of this significance has its form's approvable share as its confidence. */
const TYPICAL_SIGNIFICANCE = 0.7;
const SIGNIFICANCE_WEIGHT = 0.2;

function hasCharacterAnswer({ form }: StoryQuestion): boolean {
  return form === 'speaker' || form === 'actor';
}

/** True when the words that set the answer apart from the distractors are all in the stem. */
function isGivenAway(question: StoryQuestion, title: string): boolean {
  const distractorStems = getContentStems(question.distractors.join(' '));
  const ownStems = [...getContentStems(question.answer)].filter(
    (stem) => !distractorStems.has(stem),
  );
  const questionStems = getContentStems(`${title} ${question.question}`);
  // A title such as "The Honeybird" gives away "honey".
  const isShown = (stem: string): boolean =>
    questionStems.has(stem) || (stem.length > 3 && title.toLowerCase().includes(stem));
  return !hasCharacterAnswer(question) && ownStems.length > 0 && ownStems.every(isShown);
}

function isUsable(question: StoryQuestion, title: string): boolean {
  return (
    question.significance >= FORM_LIMITS[question.form].minSignificance &&
    question.distractors.length >= MIN_DISTRACTOR_COUNT &&
    !isGivenAway(question, title)
  );
}

/** True when the two test the same knowledge. */
function isDuplicate(first: StoryQuestion, second: StoryQuestion): boolean {
  if (first.key === second.key || first.question === second.question) return true;
  const [firstOptions, secondOptions] = [first, second].map(({ answer, distractors }) => [
    answer,
    ...distractors,
  ]);
  // The order of events is other knowledge than the events themselves.
  if (first.form === 'order' || second.form === 'order')
    return firstOptions?.some((option) => secondOptions?.includes(option)) === true;
  const [firstStems, secondStems] = [getContentStems(first.answer), getContentStems(second.answer)];
  const isSameAnswer =
    countShared(firstStems, secondStems) >=
    Math.max(firstStems.size, secondStems.size) * MAX_WORDING_OVERLAP;
  const getWording = ({ question, answer }: StoryQuestion): ReadonlySet<string> =>
    getContentStems(`${question} ${answer}`);
  return (
    (isSameAnswer && !hasCharacterAnswer(first)) ||
    getOverlap(getWording(first), getWording(second)) >= MAX_WORDING_OVERLAP
  );
}

export function getConfidence({ form, significance }: StoryQuestion): number {
  return (
    FORM_LIMITS[form].approvableShare +
    (Math.min(significance, 1) - TYPICAL_SIGNIFICANCE) * SIGNIFICANCE_WEIGHT
  );
}

/** Returns the most confident distinct `questions`, with only a few of each form. */
export function rankQuestions<Question extends StoryQuestion>(
  questions: readonly Question[],
  story: Story,
): Question[] {
  const scale = story.sentences.length >= LONG_STORY_SENTENCE_COUNT ? 2 : 1;
  const usable = questions
    .filter((question) => isUsable(question, story.title ?? ''))
    .sort((first, second) => getConfidence(second) - getConfidence(first));
  const ranked: Question[] = [];
  for (const question of usable) {
    const sameForm = ranked.filter(({ form }) => form === question.form);
    const hasRoom =
      ranked.length < MAX_QUESTION_COUNT * scale &&
      sameForm.length < FORM_LIMITS[question.form].maxCount * scale &&
      sameForm.filter(({ answer }) => answer === question.answer).length < MAX_COUNT_PER_CHARACTER;
    if (hasRoom && !ranked.some((other) => isDuplicate(question, other))) ranked.push(question);
  }
  return ranked;
}
