import { countShared, getContentStems, getWordStem } from '../../language/contentWords';
import { getVerbReadings } from '../../language/inflection';
import { shuffleSeeded } from '../../language/seededRandom';
import type { Story, StoryEvent } from '../types';
import { getNearbyStems, isPast } from './events';
import { isNamedIn, selectOtherCharacters } from './otherCharacters';
import { getPronoun } from './phrasing';

const DISTRACTOR_COUNT = 3;
/** Feelings in groups of near synonyms. The first of each group serves as a distractor. */
export const FEELINGS = [
  'happy glad pleased delighted joyful cheerful excited thrilled overjoyed relieved proud grateful thankful',
  'sad unhappy sorry miserable upset disappointed lonely heartbroken gloomy hurt neglected downcast terrible awful ashamed embarrassed guilty',
  'angry cross furious annoyed vexed mad enraged irritable frustrated jealous envious upset',
  'frightened afraid scared terrified worried nervous anxious alarmed startled shocked shy',
  'bored tired sleepy weary exhausted',
  'surprised amazed astonished puzzled confused curious',
].map((group) => group.split(' '));
export const STATES = [
  ...FEELINGS.slice(2, 4),
  ['tired', ...(FEELINGS[4] ?? [])],
  ['hungry', 'thirsty', 'greedy'],
  ['cold', 'wet', 'ill', 'sick', 'weak'],
  ['busy', 'lazy'],
  ['shy', 'proud', 'selfish'],
];
/** Common motives, of several lengths. "#" is another character and "@" is the actor. */
export const PURPOSES = [
  'to look for #',
  'to hide from #',
  'to surprise #',
  'to get some rest',
  'to look for food',
  'to shelter from the rain',
  'to ask for help',
  'to meet a friend',
  'to get a drink of water',
  'to get away from the noise',
  'to watch the sunset',
  'to practise a song',
  'to collect some firewood',
  'to give # a present',
  'to play a trick on #',
  'to find the way home',

  'to look for something that was lost',
];
export const REASONS = [
  '@ was bored',
  '@ was in a hurry',
  '@ was feeling ill',
  '@ had lost the way',
  '@ was angry with #',
  '@ wanted to please #',
  '@ was very hungry',
  '@ was tired of waiting',
  '@ could not find anything to eat',
  '@ did not want to be late',
  'it was getting dark',
  'it had started to rain',
  '@ had heard a strange noise',
  '@ had made a promise to #',
  '@ wanted to play a trick on #',
  '@ thought that somebody was watching',

  '@ did not want # to find out the truth',
];

const PRESENT_FORMS: Record<string, string> = {
  was: 'is',
  were: 'are',
  had: 'has',
  wanted: 'wants',
  thought: 'thinks',
  did: 'does',
};

function toPresentTense(text: string): string {
  const present = text.replace(/\w+/g, (word) => PRESENT_FORMS[word] ?? word);
  return present.replace(
    /^they (has|does|wants|thinks)/,
    (_, verb: string) => `they ${getVerbReadings(verb)[0]?.lemma}`,
  );
}

/** Words that support one another: "to eat grass" is also "to look for food". */
const RELATED_STEMS = [
  'food eat hungry hunt fish fruit dinner supper breakfast meal graze bread',
  'drink water thirsty',
  'rest sleep tired lie sit',
  'help rescue save advice tell',
  'meet friend visit see greet',
  'hide afraid frightened scared escape noise',
  'rain storm shelter wet',
  'home house',
  'late hurry rush quick',
  'dark night evening',
  'ill sick pain weak',
  'angry furious cross',
].map((words) => getContentStems(words));

function isSupported(template: string, nearbyStems: ReadonlySet<string>): boolean {
  const stems = getContentStems(template);
  const related = RELATED_STEMS.filter((group) => countShared(group, stems) > 0);
  return [stems, ...related].some((group) => countShared(group, nearbyStems) > 0);
}

/** Fills `templates` and returns those nearest in length to `answer` that nothing near `event` supports. */
export function selectMotives(
  templates: readonly string[],
  answer: string,
  event: StoryEvent,
  story: Story,
): string[] {
  const nearbyStems = getNearbyStems(event, story);
  const nearbyText = story.sentences
    .slice(Math.max(0, event.sentence.index - 2), event.sentence.index + 3)
    .map(({ text }) => text)
    .join(' ');
  const [other] = event.actor
    ? selectOtherCharacters(
        event.actor,
        story,
        (character) => character.mentionCount > 2 && !isNamedIn(character, nearbyText),
      )
    : [];
  const actor = getPronoun(event.actor) ?? event.actorLabel;
  const getLengthGap = (text: string): number =>
    Math.floor(Math.abs(text.length - answer.length) / 8);
  return shuffleSeeded(templates, answer)
    .filter((template) => (other ?? !template.includes('#')) && !isSupported(template, nearbyStems))
    .filter(
      (template, index, all) =>
        !template.includes('#') || all.findIndex((first) => first.includes('#')) === index,
    )
    .map((template) =>
      template
        .replace('#', other?.label ?? '')
        .replace('@', actor)
        .replace(/^they was/, 'they were'),
    )
    .map((text) => (isPast(event) ? text : toPresentTense(text)))
    .sort((first, second) => getLengthGap(first) - getLengthGap(second))
    .slice(0, DISTRACTOR_COUNT);
}

export function selectAdjectives(
  groups: readonly string[][],
  adjective: string,
  event: StoryEvent,
  story: Story,
): string[] {
  const nearbyStems = getNearbyStems(event, story);
  return shuffleSeeded(groups, adjective)
    .filter(
      (group) => !group.some((word) => word === adjective || nearbyStems.has(getWordStem(word))),
    )
    .map(([word = '']) => word)
    .slice(0, DISTRACTOR_COUNT);
}
