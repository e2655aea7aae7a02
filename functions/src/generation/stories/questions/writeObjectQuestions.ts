import { findNounPhraseEnd } from '../../language/phrases';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import { getEventKey, getNearbyStems, getQuestionVerbs, getVerb, isFactual } from './events';
import { getImportance } from './importance';
import { capitalizeOptions, readNounChoice } from './nounOptions';
import { explainEvent, getClearComplement } from './phrasing';
import { listStoryObjects, readObject, type StoryObject } from './storyObjects';

const DISTRACTOR_COUNT = 3;
const GIVING_VERBS = createWordSet('give offer lend loan send bring promise sell buy hand');
/** Any portable thing fits these verbs, so the story's other things are the distractors. */
const OPEN_VERBS = createWordSet(
  'find discover steal lose win receive borrow want need hide choose',
);
/** Only things of one kind fit these verbs. */
const SELECTIVE_VERBS = createWordSet(
  'eat drink bake cook build catch plant grow wear ride sew knit invent collect',
);
const CONTEXT_PREPOSITIONS = createWordSet('to for from in at on under inside behind near among');

type PlacedObject = ReturnType<typeof listStoryObjects>[number];

/** Returns things from other scenes that the actor of `event` is never said to handle this way. */
function selectOtherObjects(
  answer: StoryObject,
  objects: readonly PlacedObject[],
  event: StoryEvent,
  story: Story,
): string[] {
  const sameVerbEvents = story.events.filter(
    (other) =>
      getVerb(other)?.lemma === getVerb(event)?.lemma && [null, event.actor].includes(other.actor),
  );
  const usedStems = new Set([
    ...answer.stems,
    ...getNearbyStems(event, story, 1),
    ...sameVerbEvents.flatMap(({ sentence }) => [...sentence.stems]),
  ]);
  const getLengthGap = ({ text }: StoryObject): number =>
    Math.abs(text.length - answer.text.length);
  const chosen: string[] = [];
  for (const { text, stems } of objects.toSorted((a, b) => getLengthGap(a) - getLengthGap(b))) {
    if (chosen.length === DISTRACTOR_COUNT || stems.some((stem) => usedStems.has(stem))) continue;
    chosen.push(text);
    stems.forEach((stem) => usedStems.add(stem));
  }
  return chosen;
}

/** Returns the length of the recipient that opens "the fox a cake", or 0. */
function getRecipientLength(complement: readonly Token[]): number {
  const end =
    complement[0]?.tag === 'proper'
      ? complement.findIndex(({ tag }) => tag !== 'proper')
      : findNounPhraseEnd(complement, 0);
  return end > 0 && findNounPhraseEnd(complement, end) > end ? end : 0;
}

function askObject(
  event: StoryEvent,
  objects: readonly PlacedObject[],
  story: Story,
): StoryQuestion[] {
  const verb = getVerb(event)?.lemma ?? '';
  const isOpen = GIVING_VERBS.has(verb) || OPEN_VERBS.has(verb);
  if (!(isOpen || SELECTIVE_VERBS.has(verb)) || !isFactual(event, story)) return [];
  const [auxiliary, verbForm] = getQuestionVerbs(event) ?? [];
  const complement = getClearComplement(event) ?? [];
  const start = GIVING_VERBS.has(verb) ? getRecipientLength(complement) : 0;
  const object = readObject(complement, start);
  const choice = readNounChoice(complement, start, event, story);
  const following = complement.slice(object?.end);
  const isList = isWord(following[0], 'and', 'or');
  if (
    !object ||
    (following.length > 0 && !isList && !CONTEXT_PREPOSITIONS.has(following[0]?.lower ?? ''))
  )
    return [];
  const context = [...complement.slice(0, start), ...(isList ? [] : following)];
  // "What did Pip find?" has one answer only when Pip finds nothing else.
  const isRepeated = story.events.some(
    (other) => other !== event && other.actor === event.actor && getVerb(other)?.lemma === verb,
  );
  const needsContext =
    isRepeated || /^(?:give|offer|lend|loan|send|bring|hand|want|need)$/.test(verb);
  if (needsContext && !context.some(isNoun)) return [];

  const isIndefinite =
    !isWord(complement[start], 'the', 'his', 'her', 'their') &&
    complement[start]?.tag !== 'possessive';
  const others = isOpen && isIndefinite ? selectOtherObjects(object, objects, event, story) : [];
  const options = others.length >= 2 ? { answer: object.text, distractors: others } : choice;
  if (!options) return [];
  return [
    {
      question: `${['what', auxiliary, event.actorLabel, verbForm, joinTokens(context)].join(' ').trim()}?`,
      ...capitalizeOptions(options.answer, options.distractors),
      explanation: explainEvent(event),
      kind: 'detail',
      source: event.source,
      key: getEventKey(event),
      confidence:
        0.7 +
        (start > 0 ? 0.05 : 0) +
        getImportance([object.head], story) * 0.14 -
        (event.isActorCited ? 0 : 0.04),
    },
  ];
}

/** Asks what a character gave, found, lost, ate or made. */
export function writeObjectQuestions(story: Story): StoryQuestion[] {
  const objects = listStoryObjects(story);
  return story.events.flatMap((event) => askObject(event, objects, story));
}
