import { countShared, getContentStems } from '../../language/contentWords';
import { shuffleSeeded } from '../../language/seededRandom';
import type { Character, Story, StoryEvent } from '../types';
import { toInfinitive } from './actionOptions';
import type { Action } from './actions';
import { getNearbyStems } from './events';
import { isPlotVerb } from './importance';
import { isNamedIn } from './otherCharacters';

const DISTRACTOR_COUNT = 3;
const MAX_STORY_DEED_COUNT = 2;
const MIN_SENTENCE_DISTANCE = 5;
/** Deeds that anyone in a story might plan or be asked to do. Model-written. */
const STOCK_DEEDS = [
  'light a fire',
  'sweep the floor',
  'cook some supper',
  'fetch some water',
  'mend the roof',
  'sing a song',
  'look after the baby',
  'carry a heavy basket',
  'go to the market',
  'climb to the top of the hill',
  'collect firewood in the forest',
  'take a message to the next village',
  'wait by the gate until the evening',
  'catch some fish and cook them for dinner',
];

/** "#" is a character. */
const SOCIAL_DEEDS = [
  'write to #',
  'race against #',
  'borrow from #',
  'apologise to #',
  'throw a party for #',
  'spy on #',
];

/** Returns infinitives to offer beside `deed`: what others do in other scenes, then stock deeds. */
export function selectOtherDeeds(
  deed: string,
  doer: Character,
  event: StoryEvent,
  actions: readonly Action[],
  story: Story,
): string[] {
  const usedStems = new Set([...getNearbyStems(event, story), ...getContentStems(deed)]);
  const storyDeeds = actions
    .filter(
      (action) =>
        isPlotVerb(action.event) &&
        ![doer, event.actor].includes(action.event.actor) &&
        action.event.verbs.length === 1 &&
        Math.abs(action.event.sentence.index - event.sentence.index) >= MIN_SENTENCE_DISTANCE &&
        !isNamedIn(doer, action.predicate) &&
        !/\b(?:his|her|their)\b/.test(action.predicate),
    )
    .map(({ predicate }) => toInfinitive(predicate));
  // An answer that names a character would stand out among options that name none.
  const named = story.characters.find(
    (character) => character !== doer && isNamedIn(character, deed),
  );
  const namedDeeds = named
    ? shuffleSeeded(SOCIAL_DEEDS, deed)
        .filter((text) => [...getContentStems(text)].every((stem) => !story.stemCounts.has(stem)))
        .slice(0, 2)
        .map((text) => text.replace('#', named.label))
    : [];
  const stockDeeds = STOCK_DEEDS.filter(
    (text) => [...getContentStems(text)].filter((stem) => story.stemCounts.has(stem)).length < 2,
  );
  const getLengthGap = (text: string): number =>
    Math.floor(Math.abs(text.length - deed.length) / 12);
  const isNew = (text: string): boolean => countShared(getContentStems(text), usedStems) === 0;
  const sortByLength = (texts: readonly string[]): string[] =>
    texts.filter(isNew).sort((first, second) => getLengthGap(first) - getLengthGap(second));
  return [
    ...new Set([
      ...namedDeeds,
      ...sortByLength(storyDeeds).slice(0, MAX_STORY_DEED_COUNT),
      ...sortByLength(shuffleSeeded(stockDeeds, deed)),
    ]),
  ].slice(0, DISTRACTOR_COUNT);
}
