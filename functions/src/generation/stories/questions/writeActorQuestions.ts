import { countShared } from '../../language/contentWords';
import { isWord } from '../../language/tokens';
import { isAnimal } from '../options/areDistinct';
import { isNamedIn, selectCharacterLabels } from '../options/characterOptions';
import { formatOptions } from '../options/formatOptions';
import { getVerbLemma } from '../plot/events';
import type { Plot } from '../plot/readPlot';
import { isPlotEvent } from '../plot/significance';
import { isLinkingVerb } from '../plot/wordClasses';
import { isAction, isDeed, isFact, type Statement } from '../plot/statements';
import type { Gender, StoryEvent, StoryQuestion } from '../types';
import { createQuestion } from './createQuestion';
import { explainEvent } from './explanations';

const MIN_STEM_COUNT = 3;
/** For an action whose verb does not move a plot on by itself. */
const MIN_NEUTRAL_SIGNIFICANCE = 0.68;
const MIN_SIMILAR_SHARE = 0.6;
/** A reader who knows nothing else guesses the main character. */
const MAIN_CHARACTER_PENALTY = 0.06;
const HABIT_CUE = /\b(?:sometimes|some days)\b/i;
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

/** True for an event whose doer a reader should remember. */
function isWorthAsking(statement: Statement): boolean {
  const { event, stems, significance, complement } = statement;
  const isDetailed = stems.size >= MIN_STEM_COUNT;
  // Many characters meet or find someone, so those verbs need the thing that is found.
  const isVague =
    /^(?:meet|find)$/.test(getVerbLemma(event)) && !isWord(complement[0], 'a', 'an', 'the');
  if (isVague || (!isDeed(statement) && complement.some(({ isFinite }) => isFinite))) return false;
  if (isPlotEvent(event))
    return (
      isAction(statement) ||
      (isFact(statement) && isDetailed && !HABIT_CUE.test(event.sentence.text))
    );
  return (
    isAction(statement) &&
    isDeed(statement) &&
    isDetailed &&
    !isLinkingVerb(getVerbLemma(event)) &&
    getVerbLemma(event) !== 'put' &&
    significance >= MIN_NEUTRAL_SIGNIFICANCE
  );
}

function askActor(action: Statement, plot: Plot): StoryQuestion[] {
  const { event, predicate, subject } = action;
  // A pair, such as "Pip and Mina", is not among the characters and would stand out as an option.
  const actor = plot.characters.find((character) => character === event.actor);
  // "Their" would show that the answer is a group.
  if (!actor || /\btheir\b/.test(predicate) || isNamedIn(actor, predicate)) return [];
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
      // A farm animal is no plausible option for what a person did.
      (isAnimal(actor) ||
        !isAnimal(other) ||
        plot.spokenLines.some(({ speaker }) => speaker === other)) &&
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
  return plot.statements.filter(isWorthAsking).flatMap((action) => askActor(action, plot));
}
