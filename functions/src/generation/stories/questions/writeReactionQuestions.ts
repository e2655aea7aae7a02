import { DISTRACTOR_COUNT } from '../../distractors/distractorCounts';
import { getContentStems, getWordStem } from '../../language/contentWords';
import {
  isTransferable,
  listDistantActions,
  selectInventedActions,
} from '../options/actionOptions';
import { formatOptions } from '../options/formatOptions';
import { getDoForm, getPronoun, getSiblings, getVerbLemma, isPast } from '../plot/events';
import { findOccasion, type Occasion } from '../plot/occasions';
import { getStatement, type Plot } from '../plot/readPlot';
import { formatClause, isAction, isDeed, type Statement } from '../plot/statements';
import type { StoryQuestion } from '../types';
import { createQuestion } from './createQuestion';
import { explainEvent } from './explanations';

const MAX_PREDICATE_LENGTH = 80;
const MAX_JOINED_LENGTH = 55;

/** Returns the predicate of `action`, with the one that "and" joins to it: "fell ill and died". */
function extendPredicate(action: Statement, plot: Plot): string {
  const next = getStatement(getSiblings(action.event, plot).after, plot);
  const isJoined =
    next &&
    isAction(next) &&
    next.event.link === 'and' &&
    next.event.subjectClause === action.event &&
    action.isFull;
  const joined = isJoined ? `${action.predicate} and ${next.predicate}` : action.predicate;
  return joined.length <= MAX_JOINED_LENGTH ? joined : action.predicate;
}

/** Returns the actions of other scenes that fit the same question as `action`. */
function listAlternatives(
  action: Statement,
  answer: string,
  occasion: Occasion,
  plot: Plot,
): Statement[] {
  const { actor } = action.event;
  const isSameKind = (other: Statement): boolean =>
    actor && isDeed(action)
      ? isDeed(other) && (other.event.actor === actor || isTransferable(other, actor))
      : other.event.actor !== null || !actor;
  // An action on a similar occasion would be a second correct option.
  const sharesOccasion = ({ event }: Statement): boolean =>
    [...occasion.stems].some((stem) => !plot.nameStems.has(stem) && event.sentence.stems.has(stem));
  const isEligible = (other: Statement): boolean =>
    isSameKind(other) &&
    !sharesOccasion(other) &&
    // A present-tense verb agrees with its own subject only.
    (isPast(other.event)
      ? isPast(action.event)
      : !isPast(action.event) && other.event.actor === actor) &&
    !occasion.stems.has(getWordStem(getVerbLemma(other.event)));
  return listDistantActions(answer, action.event, plot, isEligible).slice(0, DISTRACTOR_COUNT);
}

function askAction(
  action: Statement,
  answer: string,
  alternatives: readonly Statement[],
  occasion: Occasion,
  plot: Plot,
): StoryQuestion {
  const { event, subject } = action;
  const distractors = [
    ...alternatives.map(({ predicate }) => predicate),
    ...selectInventedActions(answer, event, plot),
  ];
  const options = formatOptions({ answer, distractors }, getPronoun(event.actor) ?? '');
  return createQuestion(
    'reaction',
    action,
    ['what', getDoForm(event), subject, 'do'],
    options,
    ['variant:deed'],
    occasion,
  );
}

function askHappening(
  action: Statement,
  predicate: string,
  alternatives: readonly Statement[],
  occasion: Occasion,
): StoryQuestion {
  const options = formatOptions({
    answer: formatClause({ ...action, predicate }),
    distractors: alternatives.map((other) => formatClause(other)),
  });
  const words = ['what', isPast(action.event) ? 'happened' : 'happens'];
  return createQuestion('reaction', action, words, options, ['variant:happening'], {
    ...occasion,
    text: occasion.namedText,
  });
}

function askReaction(action: Statement, plot: Plot): StoryQuestion[] {
  const occasion = findOccasion(action, plot);
  // Without a pronoun, "what did the cat do when the cat …" repeats the label in every option.
  const lacksPronoun = action.event.actor !== null && getPronoun(action.event.actor) === null;
  if (!occasion || lacksPronoun || action.predicate.length > MAX_PREDICATE_LENGTH) return [];
  const predicate = extendPredicate(action, plot);
  const alternatives = listAlternatives(action, predicate, occasion, plot);
  // A word of the stem in the answer alone would give it away.
  const repeatsStemWord = (text: string): boolean =>
    [...getContentStems(text)].some(
      (stem) => occasion.stems.has(stem) && !plot.nameStems.has(stem),
    );
  if (repeatsStemWord(predicate) && !alternatives.some((other) => repeatsStemWord(other.predicate)))
    return [];
  const question =
    action.event.actor && isDeed(action)
      ? askAction(action, predicate, alternatives, occasion, plot)
      : askHappening(action, predicate, alternatives, occasion);
  return [
    {
      ...question,
      explanation: `${explainEvent(action.event)} The other options do not happen at this point of the story.`,
    },
  ];
}

/** Asks what a character did, or what happened, at or straight after another event. */
export function writeReactionQuestions(plot: Plot): StoryQuestion[] {
  return plot.actions.flatMap((action) => askReaction(action, plot));
}
