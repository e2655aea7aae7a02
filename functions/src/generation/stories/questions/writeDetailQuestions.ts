import { findNounPhraseEnd } from '../../language/phrases';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import { getEventKey, getQuestionVerbs, isFactual, isLightVerb, listSiblings } from './events';
import { getImportance, isPlotVerb } from './importance';
import { capitalizeOptions, readNounChoice } from './nounOptions';
import { readNumberChoice } from './numberOptions';
import { describeClause, describeTime, explainEvent, getClearComplement } from './phrasing';

const PARTICLES = createWordSet('up down out off back away over straight right');
const PLACE_PREPOSITIONS = createWordSet(
  'to into in inside under underneath beneath behind on onto upon at near beside through',
);
/** Verbs that identify an event without further context. */
const SPECIFIC_VERBS = createWordSet(
  'eat drink buy sell bake cook build steal catch wear plant lose break borrow win dig paint draw pick live hide sleep',
);
const PHRASAL_VERBS = createWordSet(
  'pick-up take-off take-out put-on hang-up dig-up cut-down chop-down pull-out pull-off bring-out bring-back eat-up gobble-up give-away throw-away knock-over',
);
const PLACING_VERBS = createWordSet(
  'find put hide leave keep place drop throw take carry bring bury meet lose hang lay see plant build lock',
);
const MOTION_VERBS = createWordSet(
  'go run walk hurry rush crawl fly swim climb jump dive ride drive sail travel flee creep squeeze slip fall live hide sleep wait sit lie land hop wander race dash come move',
);

type Detail = Pick<StoryQuestion, 'question' | 'answer' | 'distractors' | 'confidence'>;

interface Context {
  event: StoryEvent;
  story: Story;
  complement: Token[];
  /** "did Pip find", ready to follow a question word. */
  opening: string;
  verb: string;
  /** A clause that says when the event happened, or an empty string. */
  occasion: string;
}

function getOccasion(event: StoryEvent, story: Story): string {
  const { before } = listSiblings(event, story);
  const followsOwnAction =
    before?.actor === event.actor &&
    isFactual(before, story) &&
    !isLightVerb(before) &&
    event.link === 'and' &&
    getImportance(before.complement, story) > 0.3;
  const previous = followsOwnAction ? describeClause(before, event.actor) : null;
  return describeTime(event, story) || (previous ? ` after ${previous}` : '');
}

function joinWords(...parts: (string | readonly Token[])[]): string {
  return parts
    .map((part) => (typeof part === 'string' ? part.trim() : joinTokens(part)))
    .filter(Boolean)
    .join(' ');
}

/** Returns what follows the list of noun phrases whose first ends at `end`. */
function skipListItems(tokens: readonly Token[], end: number): Token[] {
  const rest = tokens.slice(end);
  return isWord(rest[0], 'and', 'or', 'of') ? [] : rest;
}

function askObject({ event, story, complement, opening, verb, occasion }: Context): Detail | null {
  const start = PHRASAL_VERBS.has(`${verb}-${complement[0]?.lower}`) ? 1 : 0;
  const choice =
    isLightVerb(event) || MOTION_VERBS.has(verb)
      ? null
      : readNounChoice(complement, start, event, story);
  if (!choice || findNounPhraseEnd(complement, choice.end) > choice.end) return null;
  const rest = skipListItems(complement, choice.end);
  if (isWord(rest[0], 'with') && !isWord(rest[1], 'his', 'her')) return null;
  const context = rest.some(isNoun) ? '' : occasion;
  const isIdentified = rest.some(isNoun) || context !== '' || SPECIFIC_VERBS.has(verb) || start > 0;
  const isCharacter = story.characters.some(
    ({ noun, mentionCount }) => noun === choice.head.lemma && mentionCount > 1,
  );
  if (!isIdentified || (rest[0]?.tag === 'verb' && rest[0].verbForm !== 'gerund')) return null;
  const questionWord = choice.set.kind === 'animal' && isCharacter ? 'which animal' : 'what';
  return {
    question: `${joinWords(questionWord, opening, complement.slice(0, start), rest, context)}?`,
    ...capitalizeOptions(choice.answer, choice.distractors),
    confidence:
      (rest.some(isNoun) ? 0.7 : 0.66) +
      (isPlotVerb(event) ? 0.05 : 0) +
      getImportance([choice.head], story) * 0.12 +
      getImportance(rest, story) * 0.05,
  };
}

function askPlace({ event, story, complement, opening, verb, occasion }: Context): Detail | null {
  const objectEnd = PLACING_VERBS.has(verb)
    ? complement.findIndex(
        (token, index) => PLACE_PREPOSITIONS.has(token.lower) && isNoun(complement[index - 1]),
      )
    : 0;
  if (objectEnd < 0 || (objectEnd === 0 && !MOTION_VERBS.has(verb))) return null;
  const index = complement.findIndex(
    (token, position) =>
      position >= objectEnd && !PARTICLES.has(token.lower) && token.tag !== 'adverb',
  );
  const preposition = complement[index];
  const choice =
    preposition && PLACE_PREPOSITIONS.has(preposition.lower)
      ? readNounChoice(complement, index + 1, event, story)
      : null;
  if (!preposition || choice?.set.kind !== 'place' || isWord(complement[choice.end], 'of'))
    return null;
  const rest = skipListItems(complement, choice.end);
  const purpose = rest[0]?.tag === 'infinitive' && rest.some(isNoun) ? rest : [];
  const context = objectEnd > 0 || purpose.length > 0 ? '' : occasion;
  if (
    objectEnd === 0 &&
    purpose.length === 0 &&
    context === '' &&
    !SPECIFIC_VERBS.has(verb) &&
    ['go', 'come', 'walk', 'sit', 'move', 'lie'].includes(verb)
  )
    return null;
  const isVague =
    objectEnd === 0 && purpose.length === 0 && context === '' && !SPECIFIC_VERBS.has(verb);
  return {
    question: `${joinWords('where', opening.replace(/ come$/, ' go'), complement.slice(0, objectEnd), purpose, context)}?`,
    ...capitalizeOptions(choice.answer, choice.distractors, preposition.lower),
    confidence: (isVague ? 0.52 : 0.7) + getImportance([choice.head], story) * 0.14,
  };
}

function askCount({ story, complement, opening }: Context): Detail | null {
  const choice = readNumberChoice(complement, 0);
  const end = findNounPhraseEnd(complement, 0);
  const head = complement[end - 1];
  if (
    choice?.end !== 1 ||
    !head?.isPlural ||
    /^(?:minute|hour|day|week|year|time|step)$/.test(head.lemma)
  )
    return null;

  return {
    question: `${joinWords('how many', complement.slice(1, end), opening, skipListItems(complement, end))}?`,
    answer: choice.answer,
    distractors: choice.distractors,
    confidence: 0.7 + getImportance([head], story) * 0.14,
  };
}

/** Asks for the thing, the place or the number in an event. */
export function writeDetailQuestions(story: Story): StoryQuestion[] {
  return story.events.flatMap((event) => {
    const complement = getClearComplement(event);
    const [auxiliary, verbForm] = getQuestionVerbs(event) ?? [];
    if (!isFactual(event, story) || !complement || !verbForm) return [];
    const verb = event.verbs.at(-1)?.lemma ?? '';
    const opening = `${auxiliary} ${event.actorLabel} ${verbForm}`;
    const context = {
      event,
      story,
      complement,
      opening,
      verb,
      occasion: getOccasion(event, story),
    };
    return [askObject(context), askPlace(context), askCount(context)].flatMap(
      (detail): StoryQuestion[] => {
        if (!detail) return [];
        const confidence = detail.confidence - (event.isActorCited ? 0 : 0.05);
        return [
          {
            ...detail,
            explanation: explainEvent(event),
            kind: 'detail',
            source: event.source,
            key: getEventKey(event),
            confidence,
          },
        ];
      },
    );
  });
}
