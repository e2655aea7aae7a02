import { getWordStem } from '../../language/contentWords';
import { shuffleSeeded } from '../../language/seededRandom';
import { isWord, joinTokens } from '../../language/tokens';
import { formatOptions } from '../options/formatOptions';
import { readNumberOptions } from '../options/numberOptions';
import { readPlaceOptions } from '../options/placeOptions';
import {
  getDoForm,
  getVerbLemma,
  isAsserted,
  isNarrated,
  isNegated,
  isPast,
  listEvidence,
} from '../plot/events';
import type { Options, Story, StoryEvent, StoryQuestion } from '../types';
import { explainEvent } from './explanations';

const OPENING_SHARE = 0.3;
const MIN_MENTION_COUNT = 3;
const SIGNIFICANCE = 0.72;
const UNINHABITABLE = /\b(?:sea|gate|fence|well|ditch|puddle|haystack)s?$/;
/** Traits in groups that could describe the same character. The first serves as a distractor. */
const TRAITS = [
  'kind gentle generous kind-hearted friendly helpful caring loving polite honest faithful',
  'clever wise cunning sly crafty smart intelligent curious',
  'foolish silly stupid careless forgetful',
  'greedy selfish mean cruel wicked evil nasty rude naughty mischievous fierce grumpy bad-tempered',
  'lazy idle',
  'brave bold fearless daring adventurous strong',
  'shy timid quiet lonely serious',
  'proud vain boastful stubborn',
  'rich wealthy',
  'poor penniless',
  'tidy careful hard-working',
  'cheerful merry jolly lively playful',
].map((group) => group.split(' '));

type Draft = Options & { question: string };

function askHome(event: StoryEvent, story: Story): Draft | null {
  const { sentence, complement, actorLabel } = event;
  // "The men who lived in towers" are not all the men.
  const isRestricted = event.link === 'who' && event.actor?.gender === 'plural';
  if (isRestricted || !/^(?:live|dwell)$/.test(getVerbLemma(event))) return null;
  // In "In a cave there lived a bear" the place comes before the verb.
  const isFirst = story.eventsBySentence[sentence.index]?.[0] === event;
  const opener = sentence.tokens.filter(
    ({ start }) => isFirst && start < (event.verbs[0]?.start ?? 0),
  );
  const [home] = [complement, opener].flatMap((tokens) =>
    tokens.flatMap((token, index) =>
      isWord(token, 'to', 'into') ? [] : (readPlaceOptions(tokens, index, event, story) ?? []),
    ),
  );
  if (!home || home.answer.endsWith('house')) return null;
  const distractors = home.distractors.filter((place) => !UNINHABITABLE.test(place));
  return {
    question: `where ${getDoForm(event)} ${actorLabel} live?`,
    answer: home.answer,
    distractors,
  };
}

function askAge(event: StoryEvent): Draft | null {
  const options = readNumberOptions(
    event.complement,
    isWord(event.complement[0], 'only', 'just') ? 1 : 0,
  );
  const isAge =
    options &&
    getVerbLemma(event) === 'be' &&
    event.role === 'main' &&
    joinTokens(event.complement.slice(options.end)).startsWith('years old');
  return isAge
    ? { ...options, question: `how old ${isPast(event) ? 'was' : 'is'} ${event.actorLabel}?` }
    : null;
}

function askTrait(event: StoryEvent, story: Story): Draft | null {
  const { complement, sentence, actor, actorLabel } = event;
  const [word, next] = complement.filter(
    (token) => token.tag !== 'adverb' && !isWord(token, 'a', 'an', 'so', 'such'),
  );
  const isLasting =
    getVerbLemma(event) === 'be' &&
    sentence.index <= story.sentences.length * OPENING_SHARE &&
    (actor?.mentionCount ?? 0) >= MIN_MENTION_COUNT &&
    !isWord(next, 'of', 'to', 'about', 'with', 'enough');
  if (!word || !isLasting || !TRAITS.flat().includes(word.lower)) return null;
  const distractors = shuffleSeeded(TRAITS, word.lower)
    .filter((group) => !group.some((trait) => story.stemCounts.has(getWordStem(trait))))
    .map(([trait = '']) => trait);
  return {
    question: `how ${actor?.gender === 'plural' ? 'are' : 'is'} ${actorLabel} described at the start?`,
    answer: word.lower,
    distractors,
  };
}

/** Asks for a character's home, age or trait. */
export function writeBackgroundQuestions(story: Story): StoryQuestion[] {
  return story.events
    .filter(
      (event) =>
        event.actor !== null &&
        isAsserted(event) &&
        isNarrated(event, story) &&
        !isNegated(event) &&
        event.verbs.every(({ tag }) => tag !== 'modal'),
    )
    .flatMap((event) =>
      [askHome, askAge, askTrait].flatMap((ask): StoryQuestion[] => {
        const draft = ask(event, story);
        if (!draft) return [];
        return [
          {
            form: 'identity',
            question: draft.question,
            ...formatOptions(draft),
            explanation: explainEvent(event),
            evidence: listEvidence(event),
            key: draft.question,
            significance: SIGNIFICANCE,
          },
        ];
      }),
    );
}
