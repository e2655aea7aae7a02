import { countShared, getContentStems, getWordStem } from '../../language/contentWords';
import { getVerbReadings } from '../../language/inflection';
import { shuffleSeeded } from '../../language/seededRandom';
import templates from '../data/templates.json';
import { getNearbyStems, getPronoun, isPast } from '../plot/events';
import type { Story, StoryEvent } from '../types';
import { isAnimal, isNamedIn, listOtherCharacters } from './characterOptions';
import { sortByLengthGap } from './formatOptions';
import { findNounSet } from './nounSets';

/** Words that support one another: "to eat grass" is also "to look for food". */
const RELATED_STEMS = [
  'food eat hungry hunt fish fruit dinner supper breakfast meal graze bread cook',
  'drink water thirsty',
  'rest sleep tired lie',
  'help rescue save advice warn',
  'meet friend visit greet',
  'hide afraid frightened scared escape noise fear danger',
  'rain storm shelter wet',
  'home house',
  'late hurry rush quick',
  'dark night evening',
  'ill sick pain weak hurt',
  'angry furious cross quarrel',
  'trick cheat fool cunning plan',
  'find look search lost lose missing',
  'present gift give',
  'money rich poor pay sell buy',
].map((words) => getContentStems(words));
const AUXILIARY_STEMS = getContentStems('want go take come think know say tell ask');

const PRESENT_FORMS: Record<string, string> = {
  was: 'is',
  were: 'are',
  had: 'has',
  wanted: 'wants',
  thought: 'thinks',
  did: 'does',
  could: 'can',
};

type TemplateListName = keyof typeof templates;

function isSupported(template: string, nearbyStems: ReadonlySet<string>): boolean {
  const stems = new Set(
    [...getContentStems(template.replace(/\{\w+\}/g, ''))].filter(
      (stem) => !AUXILIARY_STEMS.has(stem),
    ),
  );
  const related = RELATED_STEMS.filter((group) => countShared(group, stems) > 0);
  return [stems, ...related].some((group) => countShared(group, nearbyStems) > 0);
}

/** Returns the portable thing that the story mentions most, if it does so more than once. */
function findKeyThing(story: Story, excludedStems: ReadonlySet<string>): string | undefined {
  const getCount = (noun: string): number => story.stemCounts.get(getWordStem(noun)) ?? 0;
  return story.sentences
    .flatMap(({ tokens }) =>
      tokens.filter(
        ({ tag, lemma }) =>
          tag === 'noun' &&
          findNounSet(lemma)?.isPortable &&
          !/^(?:water|leaf|grass|stone|rock|branch|sand|mud|soil|wood)$/.test(lemma),
      ),
    )
    .map(({ lower }) => lower)
    .filter((noun) => getCount(noun) > 1 && !excludedStems.has(getWordStem(noun)))
    .sort((first, second) => getCount(second) - getCount(first))[0];
}

/**
 * Returns the templates of `listName` that nothing near `event` supports, nearest in length to `answer` first.
 * "{character}" and "{thing}" are filled from the story, so that the answer is not the only option
 * that sounds like it.
 */
export function fillTemplates(
  listName: TemplateListName,
  answer: string,
  event: StoryEvent,
  story: Story,
): string[] {
  const nearbyStems = new Set([...getNearbyStems(event, story), ...getContentStems(answer)]);
  const { actor } = event;
  // A person does not write to a dog.
  const others = actor
    ? listOtherCharacters(actor, story, (other) => isAnimal(actor) || !isAnimal(other))
    : [];
  const character =
    others.find((other) => isNamedIn(other, answer)) ??
    others.find(({ mentionCount }) => mentionCount > 2);
  const thing = findKeyThing(story, nearbyStems);
  const usable = shuffleSeeded(templates[listName], answer).filter(
    (template) => !isSupported(template, nearbyStems),
  );
  const selectNearest = (texts: readonly string[]): string[] =>
    sortByLengthGap(texts, answer, (text) => text);
  const fillPlaceholder = (placeholder: string, value: string | undefined): string[] =>
    selectNearest(
      usable.flatMap((template) =>
        value && template.includes(placeholder) ? template.replace(placeholder, value) : [],
      ),
    ).slice(0, 1);
  return [
    ...fillPlaceholder('{character}', character?.label),
    ...fillPlaceholder('{thing}', thing && `the ${thing}`),
    ...selectNearest(usable.filter((template) => !/\{(?:character|thing)\}/.test(template))),
  ];
}

function toPresentTense(text: string): string {
  const present = text
    .replace(/\w+/g, (word) => PRESENT_FORMS[word] ?? word)
    .replace('has has', 'has had');
  return present.replace(
    /^they (has|does|wants|thinks)/,
    (_, verb: string) => `they ${getVerbReadings(verb)[0]?.lemma}`,
  );
}

/** Returns stock clauses about the actor of `event`, in its tense. */
export function selectOtherClauses(
  listName: TemplateListName,
  answer: string,
  event: StoryEvent,
  story: Story,
): string[] {
  return fillTemplates(listName, answer, event, story)
    .map((text) =>
      text
        .replace('{actor}', getPronoun(event.actor) ?? event.actorLabel)
        .replace(/^they was/, 'they were'),
    )
    .map((text) => (isPast(event) ? text : toPresentTense(text)));
}
