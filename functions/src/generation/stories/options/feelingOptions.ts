import { DISTRACTOR_COUNT } from '../../distractors/distractorCounts';
import { getWordStem } from '../../language/contentWords';
import { shuffleSeeded } from '../../language/seededRandom';
import { isNoun, isWord, type Token } from '../../language/tokens';
import { getNearbyStems, isNegated } from '../plot/events';
import type { Story, StoryEvent } from '../types';

/** Feelings that often go together, by valence. The first of a group serves as a distractor. */
const FEELING_GROUPS = [
  {
    isPleasant: true,
    words:
      'happy proud glad pleased delighted joyful cheerful excited thrilled overjoyed relieved grateful thankful satisfied content impressed amused',
  },
  {
    isPleasant: false,
    words:
      'sad lonely unhappy sorry miserable upset disappointed heartbroken gloomy downcast sorrowful ashamed embarrassed guilty grieved dejected',
  },
  {
    isPleasant: false,
    words:
      'angry jealous cross furious annoyed vexed enraged irritated disgusted frustrated envious indignant offended displeased impatient',
  },
  {
    isPleasant: false,
    words:
      'frightened worried afraid scared terrified nervous anxious alarmed startled shocked horrified troubled uneasy',
  },
  { isPleasant: false, words: 'bored sleepy tired weary exhausted hungry thirsty' },
  { isPleasant: true, words: 'calm relaxed' },
].map(({ isPleasant, words }) => ({ isPleasant, words: words.split(' ') }));
/** Surprise goes with any other feeling, so it is never a distractor. */
const SURPRISE_WORDS = 'surprised amazed astonished puzzled confused curious'.split(' ');
const SURPRISE_DISTRACTORS = ['bored', 'lonely', 'jealous'];
const STATE_GROUPS = [
  'tired exhausted weary sleepy weak',
  'frightened afraid scared nervous',
  'shy embarrassed ashamed',
  'ill sick weak',
  'busy',
  'proud',
].map((group) => group.split(' '));
const LINKING_VERBS = ['be', 'feel', 'become', 'grow', 'get'];

export interface Feeling {
  word: Token;
  /** Null for surprise. */
  isPleasant: boolean | null;
}

/** Returns the feeling in "was very sad" or "felt so proud". */
export function findFeeling(event: StoryEvent): Feeling | null {
  const [verb, ...rest] = [...event.verbs, ...event.complement].filter(
    (token) =>
      token.tag !== 'adverb' &&
      !isWord(token, 'so', 'much', 'most', 'a', 'little', 'bit', 'feeling', 'both', 'all'),
  );
  const [word, next] = rest;
  if (!word || !LINKING_VERBS.includes(verb?.lemma ?? '') || isNegated(event) || isNoun(next))
    return null;
  const group = FEELING_GROUPS.find(({ words }) => words.includes(word.lower));
  return group || SURPRISE_WORDS.includes(word.lower)
    ? { word, isPleasant: group?.isPleasant ?? null }
    : null;
}

/** Returns feelings that neither `feeling` nor the text near `event` implies. */
export function selectOtherFeelings(
  { word, isPleasant }: Feeling,
  event: StoryEvent,
  story: Story,
): string[] {
  if (isPleasant === null) return SURPRISE_DISTRACTORS;
  const nearbyStems = getNearbyStems(event, story);
  const groups = FEELING_GROUPS.filter(
    ({ words }) =>
      !words.some((other) => other === word.lower || nearbyStems.has(getWordStem(other))),
  );
  // One misfortune can cause sadness, anger and fear at once, and one success any pleasant feeling.
  const contrasting = groups.filter(
    (group) => group.isPleasant !== isPleasant || group.words[0] === 'bored',
  );
  // A second pleasant word makes up the number when few groups contrast.
  const words = [
    ...contrasting.map((group) => group.words[0] ?? ''),
    ...(contrasting.length < DISTRACTOR_COUNT && contrasting[0] === FEELING_GROUPS[0]
      ? ['proud']
      : []),
  ];
  return shuffleSeeded(words, event.sentence.text);
}

/** Returns states that could stop someone from acting, other than `state` and those near `event`. */
export function selectOtherStates(state: string, event: StoryEvent, story: Story): string[] {
  const nearbyStems = getNearbyStems(event, story);
  return shuffleSeeded(STATE_GROUPS, state)
    .filter((group) => !group.some((word) => nearbyStems.has(getWordStem(word))))
    .map(([word = '']) => word);
}
