import { findNounPhraseEnd } from '../../language/phrases';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import { getEventKey, getQuestionVerbs, isFactual } from './events';
import { getImportance, isPlotVerb } from './importance';
import { capitalizeOptions, readNounChoice } from './nounOptions';
import { readNumberChoice } from './numberOptions';
import { explainEvent, getClearComplement } from './phrasing';
import { readPlaceName } from './placeNames';

const PARTICLES = createWordSet('up down out off back away over straight right');
const PLACE_PREPOSITIONS = createWordSet(
  'to into in inside under underneath beneath behind on onto upon at near beside through',
);
/** Verbs whose place matters to a plot, with an object and without one. */
const PLACING_VERBS = createWordSet('find hide keep bury meet lose plant build lock');
const STAYING_VERBS = createWordSet('hide sleep work');
const MOTION_VERBS = createWordSet(
  'go run walk hurry rush fly swim ride drive sail travel flee come',
);

type Detail = Pick<StoryQuestion, 'question' | 'answer' | 'distractors' | 'confidence'>;

interface Context {
  event: StoryEvent;
  story: Story;
  complement: Token[];
  /** "did Pip find", ready to follow a question word. */
  opening: string;
  verb: string;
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

function askPlace({ event, story, complement, opening, verb }: Context): Detail | null {
  const objectEnd =
    PLACING_VERBS.has(verb) && findNounPhraseEnd(complement, 0) > 0
      ? complement.findIndex(
          (token, index) => PLACE_PREPOSITIONS.has(token.lower) && isNoun(complement[index - 1]),
        )
      : 0;
  if (objectEnd < 0 || (objectEnd === 0 && !MOTION_VERBS.has(verb) && !STAYING_VERBS.has(verb)))
    return null;
  const index = complement.findIndex(
    (token, position) =>
      position >= objectEnd && !PARTICLES.has(token.lower) && token.tag !== 'adverb',
  );
  const preposition = complement[index];
  if (!preposition || !PLACE_PREPOSITIONS.has(preposition.lower)) return null;
  const noun = readNounChoice(complement, index + 1, event, story);
  const choice = noun?.set.kind === 'place' ? noun : readPlaceName(complement, index + 1, story);
  if (!choice) return null;
  const rest = skipListItems(complement, choice.end);
  const purpose = rest[0]?.tag === 'infinitive' && rest.some(isNoun) ? rest : [];
  if (MOTION_VERBS.has(verb) && purpose.length === 0) return null;
  return {
    question: `${joinWords('where', opening.replace(/ come$/, ' go'), complement.slice(0, objectEnd), purpose)}?`,
    ...capitalizeOptions(choice.answer, choice.distractors, preposition.lower),
    confidence: 0.67 + getImportance(complement, story) * 0.16,
  };
}

function askCount({ event, story, complement, opening, verb }: Context): Detail | null {
  if (verb !== 'have' && !isPlotVerb(event)) return null;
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

/** Asks for the place or the number in an event. */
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
    };
    return [askPlace(context), askCount(context)].flatMap((detail): StoryQuestion[] => {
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
    });
  });
}
