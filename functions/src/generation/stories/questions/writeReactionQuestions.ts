import { getContentStems, getWordStem } from '../../language/contentWords';
import { isTransferable, listDistantActions, selectInventedDeeds } from '../options/deedOptions';
import { DISTRACTOR_COUNT, formatOptions } from '../options/formatOptions';
import { getDoForm, getPronoun, getSiblings, getVerbLemma, isPast } from '../plot/events';
import { findOccasion } from '../plot/occasions';
import { getStatement, type Plot } from '../plot/readPlot';
import { isIncidentalVerb, isPlotEvent } from '../plot/significance';
import { formatClause, isAction, isDeed, type Statement } from '../plot/statements';
import type { StoryQuestion } from '../types';
import { createQuestion } from './createQuestion';
import { explainEvent } from './explanations';

const MIN_DISTRACTOR_COUNT = 2;
const MAX_PREDICATE_LENGTH = 80;
/** Two actions in a row are worth asking about only if one of them turns the plot. */
const MIN_ANCHOR_SIGNIFICANCE = 0.7;
const MIN_ACTION_SIGNIFICANCE = 0.46;
const MAX_JOINED_LENGTH = 55;
/** A "when" clause or a speech ties two events together more firmly than their order does. */
const TIME_CLAUSE_BONUS = 0.12;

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

function askReaction(action: Statement, plot: Plot): StoryQuestion[] {
  const { event, subject } = action;
  const { actor } = event;
  const occasion = findOccasion(action, plot);
  const predicate = extendPredicate(action, plot);
  if (
    !occasion ||
    isIncidentalVerb(getVerbLemma(event)) ||
    action.significance < MIN_ACTION_SIGNIFICANCE ||
    (occasion.kind === 'action' &&
      !isPlotEvent(event) &&
      occasion.significance < MIN_ANCHOR_SIGNIFICANCE) ||
    predicate.length > MAX_PREDICATE_LENGTH
  )
    return [];
  const isRevealing = (text: string): boolean =>
    [...getContentStems(text)].some(
      (stem) => occasion.stems.has(stem) && !plot.nameStems.has(stem),
    );
  const listRivals = (isEligible: (other: Statement) => boolean): Statement[] =>
    listDistantActions(
      predicate,
      event,
      plot,
      (other) => isEligible(other) && !occasion.stems.has(getWordStem(getVerbLemma(other.event))),
    ).slice(0, DISTRACTOR_COUNT);
  const ownRivals =
    actor && isDeed(action)
      ? listRivals(
          (other) => isDeed(other) && (other.event.actor === actor || isTransferable(other, actor)),
        )
      : [];
  const deeds =
    actor && isDeed(action)
      ? [
          ...ownRivals.map((other) => other.predicate),
          ...selectInventedDeeds(predicate, event, plot),
        ].slice(0, DISTRACTOR_COUNT)
      : [];
  const asksForDeed = deeds.length >= MIN_DISTRACTOR_COUNT;
  const rivals = asksForDeed
    ? ownRivals
    : listRivals((other) => other.event.actor !== null || !actor);
  // A word of the stem in the answer alone would give it away.
  if (isRevealing(predicate) && !rivals.some((other) => isRevealing(other.predicate))) return [];
  const question = asksForDeed
    ? createQuestion(
        'reaction',
        action,
        ['what', getDoForm(event), subject, 'do'],
        formatOptions({ answer: predicate, distractors: deeds }, getPronoun(actor) ?? subject),
        occasion,
      )
    : createQuestion(
        'reaction',
        action,
        ['what', isPast(event) ? 'happened' : 'happens'],
        formatOptions({
          answer: `${subject} ${predicate}`,
          distractors: rivals.map((other) => formatClause(other)),
        }),
        { ...occasion, text: occasion.namedText },
      );
  return [
    {
      ...question,
      explanation: `${explainEvent(event)} The other options do not happen at this point of the story.`,
      significance:
        action.significance * 0.8 +
        occasion.significance * 0.2 +
        (occasion.kind !== 'action' ? TIME_CLAUSE_BONUS : 0),
    },
  ];
}

/** Asks what a character did, or what happened, at or straight after another event. */
export function writeReactionQuestions(plot: Plot): StoryQuestion[] {
  return plot.actions.flatMap((action) => askReaction(action, plot));
}
