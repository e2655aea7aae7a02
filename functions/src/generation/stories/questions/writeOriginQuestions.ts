import { DISTRACTOR_COUNT } from '../../distractors/distractorCounts';
import { getContentStems } from '../../language/contentWords';
import { findNounPhraseEnd } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { tagWords } from '../../language/tagWords';
import { isNoun, joinTokens } from '../../language/tokens';
import { isAnimateNoun } from '../reading/animacy';
import type { Story, StoryLine, StoryQuestion } from '../types';

const ENDING_LINE_COUNT = 6;

const ORIGIN =
  /\b(?:that|this)(?: is|['’]s) (?:the reason )?why,? (?:(?:to this day|even today|until today|today),? )?([^,;.!“”"]+)/i;
/** Habits of an animal, in the singular and the plural. Model-written. */
const HABITS = [
  ['sleeps during the day', 'sleep during the day'],
  ['is afraid of fire', 'are afraid of fire'],
  ['hides when it rains', 'hide when it rains'],
  ['never goes near a river', 'never go near a river'],
  ['always looks for food early in the morning', 'always look for food early in the morning'],
  ['moves to a new home every year', 'move to a new home every year'],
];

const COMMON_STEMS = getContentStems('go look day morning home year move new early');

function askOrigin({ text, source }: StoryLine, story: Story): StoryQuestion[] {
  const clause = ORIGIN.exec(text)?.[1]?.replace(
    / (?:to this (?:very )?day|even today|until today|today)$/,
    '',
  );
  const tokens = tagWords(`So ${clause ?? ''}`).slice(1);
  const subject = tokens.slice(0, findNounPhraseEnd(tokens, 0));
  const head = subject.at(-1);
  const isPresent =
    tokens.every(({ verbForm }) => verbForm !== 'past') && tokens.some(({ isFinite }) => isFinite);
  if (
    !clause ||
    !head ||
    !isNoun(head) ||
    !isAnimateNoun(head.lemma) ||
    !isPresent ||
    tokens[subject.length]?.lower === 'and'
  )
    return [];
  const habits = shuffleSeeded(HABITS, clause)
    .map((forms) => forms[head.isPlural ? 1 : 0] ?? '')
    .filter((habit) =>
      [...getContentStems(habit)].every(
        (stem) => !story.stemCounts.has(stem) || COMMON_STEMS.has(stem),
      ),
    );
  return [
    {
      question: 'what does the ending explain?',
      answer: `Why ${clause}`,
      distractors: habits
        .slice(0, DISTRACTOR_COUNT)
        .map((habit) => `Why ${joinTokens(subject)} ${habit}`),
      explanation: `This kind of tale explains how something came to be. Near the end, it says: “${text}”`,
      form: 'reason',
      evidence: [source],
      key: 'origin',
      features: ['variant:origin'],
    },
  ];
}

/** Asks what a folk tale explains when it ends "that is why owls hunt at night". */
export function writeOriginQuestions(story: Story): StoryQuestion[] {
  const isInTitle = /^(?:why|how) /i.test(story.title ?? '');
  return isInTitle
    ? []
    : story.lines.slice(-ENDING_LINE_COUNT).flatMap((line) => askOrigin(line, story));
}
