import { countShared } from '../../language/contentWords';
import { isNamedIn, selectCharacterLabels } from '../options/characterOptions';
import { formatOptions } from '../options/formatOptions';
import { getVerbLemma } from '../plot/events';
import type { Plot } from '../plot/readPlot';
import { isLinkingVerb, isPlotEvent } from '../plot/significance';
import { isAction, isDeed, isFact, type Statement } from '../plot/statements';
import type { Gender, StoryEvent, StoryQuestion } from '../types';
import { createQuestion } from './createQuestion';
import { explainEvent } from './explanations';

const MIN_STEM_COUNT = 3;
/** For an action whose verb does not move a plot on by itself. */
const MIN_NEUTRAL_SIGNIFICANCE = 0.62;
const MIN_SIMILAR_SHARE = 0.6;
/** A reader who knows nothing else guesses the main character. */
const MAIN_CHARACTER_PENALTY = 0.06;
const COMPANY_CUE = /\b(?:with|together|too|also|both)\b/;

/** Returns the gender that a pronoun in `predicate` gives away, if any. */
function findRevealedGender(predicate: string): Gender | undefined {
  if (/\b(?:he|his|him|himself)\b/.test(predicate)) return 'male';
  return /\b(?:she|her|herself)\b/.test(predicate) ? 'female' : undefined;
}

/** Returns the events of other sentences that use most of the words of `action`. */
function listSimilarEvents({ event, stems }: Statement, plot: Plot): StoryEvent[] {
  return plot.events.filter(
    ({ sentence }) =>
      sentence !== event.sentence &&
      countShared(stems, sentence.stems) >= Math.max(2, stems.size * MIN_SIMILAR_SHARE),
  );
}

function askActor(action: Statement, plot: Plot): StoryQuestion[] {
  const { event, predicate, subject } = action;
  const { actor } = event;
  const isTelling =
    isPlotEvent(event) ||
    (isDeed(action) &&
      !isLinkingVerb(getVerbLemma(event)) &&
      action.stems.size >= MIN_STEM_COUNT &&
      action.significance >= MIN_NEUTRAL_SIGNIFICANCE);

  // "Their" would show that the answer is a group.
  if (
    !actor ||
    /\btheir\b/.test(predicate) ||
    !plot.characters.includes(actor) ||
    !isTelling ||
    isNamedIn(actor, predicate) ||
    action.complement.some(({ isFinite }) => isFinite && !isDeed(action))
  )
    return [];
  const similarEvents = listSimilarEvents(action, plot);
  if (
    similarEvents.some(
      (other) => other.actor !== actor && getVerbLemma(other) === getVerbLemma(event),
    )
  )
    return [];
  const gender = findRevealedGender(predicate);
  const involvedText = COMPANY_CUE.test(event.sentence.text)
    ? `${event.sentence.text} ${predicate}`
    : predicate;
  const distractors = selectCharacterLabels(
    actor,
    plot,
    (other) =>
      !isNamedIn(other, involvedText) &&
      (!gender || [gender, 'unknown'].includes(other.gender)) &&
      !similarEvents.some((similar) => similar.actor === other),
  );
  const isMainCharacter = plot.characters.every(
    ({ mentionCount }) => mentionCount <= actor.mentionCount,
  );
  return [
    {
      ...createQuestion(
        'actor',
        action,
        ['who', predicate],
        formatOptions({ answer: subject, distractors }),
      ),
      explanation: `It was ${subject}, not ${distractors[0]}. ${explainEvent(event)}`,
      significance: action.significance - (isMainCharacter ? MAIN_CHARACTER_PENALTY : 0),
    },
  ];
}

/** Asks who did an action. */
export function writeActorQuestions(plot: Plot): StoryQuestion[] {
  return plot.statements
    .filter(
      (statement) =>
        isAction(statement) ||
        (isFact(statement) &&
          isPlotEvent(statement.event) &&
          statement.stems.size >= MIN_STEM_COUNT &&
          !/\b(?:sometimes|some days)\b/i.test(statement.event.sentence.text)),
    )
    .flatMap((action) => askActor(action, plot));
}
