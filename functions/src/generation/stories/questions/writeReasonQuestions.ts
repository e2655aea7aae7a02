import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import type { SourceSpan } from '../../types';
import { findFeeling } from '../options/feelingOptions';
import { formatOptions } from '../options/formatOptions';
import { fillTemplates, selectOtherClauses } from '../options/templates';
import { getSiblings, getVerbLemma, isAsserted, isNegated } from '../plot/events';
import { getStatement, type Plot } from '../plot/readPlot';
import { getProminence } from '../plot/significance';
import { isBackgroundNoun, isIncidentalVerb } from '../plot/wordClasses';
import { formatClause, formatInversion, isFact, type Statement } from '../plot/statements';
import { SPEECH_VERBS } from '../reading/splitClauses';
import type { StoryEvent, StoryQuestion } from '../types';
import { createQuestion } from './createQuestion';
import { explainEvent } from './explanations';

const PURPOSE_VERBS =
  createWordSet(`go come run walk hurry rush climb fly swim dive ride travel sail
  return set crawl jump creep hang put buy build open leave stay dig chase follow hide drive sneak wake use stop bring cut light make plant collect gather`);
const CAUSE_VERB =
  /^(?:be|feel|want|need|love|like|have|know|think|fear|hate|become|grow|get|wish)$/;
/** A stated reason matters more than the action alone would. */
const BASE_SIGNIFICANCE = 0.5;

interface Purpose {
  action: Token[];
  /** The verb phrase, without "to". */
  tokens: Token[];
  evidence: SourceSpan[];
}

function isState(event: StoryEvent | undefined): boolean {
  return (
    event !== undefined &&
    (CAUSE_VERB.test(getVerbLemma(event)) || isNegated(event) || findFeeling(event) !== null)
  );
}

/** Returns the state or need that makes up the sentence before "So he …". */
function findEarlierCause({ sentence, actor }: StoryEvent, plot: Plot): StoryEvent | undefined {
  const earlier =
    plot.eventsBySentence[sentence.index - 1]?.filter(
      ({ role }) => role !== 'other' && role !== 'time',
    ) ?? [];
  const cause = earlier.at(-1);
  const isResult =
    /^(?:So|That is why|That['’]s why|Therefore),? (?!then|one|when|the next|it|after)/.test(
      sentence.text,
    );
  return isResult &&
    isState(cause) &&
    (cause?.actor === actor || !cause?.actor) &&
    !cause?.sentence.quotationAfter &&
    !sentence.quotationBefore
    ? cause
    : undefined;
}

function findCause(event: StoryEvent, plot: Plot): StoryEvent | undefined {
  const { before, after } = getSiblings(event, plot);
  if (
    after?.role === 'reason' ||
    (['as', 'since'].includes(after?.link ?? '') &&
      isState(after) &&
      !/\bas \w+ as\b/.test(event.sentence.text))
  )
    return after;
  if (!before) return findEarlierCause(event, plot);
  const isFronted = ['because', 'since'].includes(before.link) && !getSiblings(before, plot).before;
  const isResult =
    event.role === 'result' &&
    event.verbs.every(({ tag }) => tag !== 'modal' || event.link === 'that');
  return isFronted || (isResult && isState(before) && !(event.link === 'that' && isNegated(before)))
    ? before
    : undefined;
}

function selectOtherReasons(answer: string, event: StoryEvent, plot: Plot): string[] {
  const isPleasant = findFeeling(event)?.isPleasant ?? null;
  const feelingListName = isPleasant ? 'pleasantReasons' : 'unpleasantReasons';
  return selectOtherClauses(isPleasant === null ? 'reasons' : feelingListName, answer, event, plot);
}

function askCause(effect: Statement, plot: Plot): StoryQuestion[] {
  const { event, complement, stems } = effect;
  const cause = getStatement(findCause(event, plot), plot);
  const verb = getVerbLemma(event);
  const isVague =
    (stems.size < 2 || (isIncidentalVerb(verb) && getProminence(complement, plot) === 0)) &&
    !findFeeling(event) &&
    !/^(?:cry|weep|laugh|hide|flee|die|refuse)$/.test(verb);
  if (!cause?.isFull || cause.stems.size === 0 || !event.actor || !isAsserted(event) || isVague)
    return [];
  if (
    complement.some(({ isFinite }) => isFinite) ||
    (SPEECH_VERBS.has(verb) && !isFact(effect) && complement.length > 0)
  )
    return [];
  const answer = formatClause(cause, event.actor);
  const options = formatOptions(
    { answer, distractors: selectOtherReasons(answer, event, plot) },
    'because',
  );
  const first = plot.events.indexOf(cause.event) < plot.events.indexOf(event) ? cause : effect;
  return [
    {
      ...createQuestion(
        'reason',
        effect,
        ['why', formatInversion(effect), joinTokens(complement)],
        options,
      ),
      explanation: explainEvent(first.event),
      evidence: [...effect.evidence, ...cause.evidence],
      significance: BASE_SIGNIFICANCE + Math.max(effect.significance, cause.significance) / 2,
    },
  ];
}

/** Splits "went to the well to fetch water" into its action and its purpose. */
function findInfinitivePurpose({ event, complement }: Statement): Purpose | null {
  const index = complement.findIndex(
    ({ tag }, position) => tag === 'infinitive' && complement[position + 1]?.tag === 'verb',
  );
  const isMarked = isWord(complement[index - 1], 'order');
  const action = complement.slice(0, isMarked ? index - 2 : index);
  const verb = getVerbLemma(event);
  // "Returned to find the door open" tells of a result.
  const isResult =
    isWord(complement[index + 1], 'be') ||
    (isWord(complement[index + 1], 'find') && /^(?:return|come|wake)$/.test(verb));
  const isPurpose = index > 0 && (isMarked || PURPOSE_VERBS.has(verb)) && !isResult;
  const hasGoal =
    action.some(isNoun) && !action.some(isBackgroundNoun) && !isWord(action.at(-1), 'as', 'enough');
  return isPurpose && hasGoal
    ? { action, tokens: complement.slice(index + 1), evidence: [] }
    : null;
}

/** Finds the purpose in "stayed up late so that she could see the comet". */
function findClausePurpose({ event, complement }: Statement, plot: Plot): Purpose | null {
  const clause = getStatement(getSiblings(event, plot).after, plot);
  const [modal, ...verbs] = clause?.verbs ?? [];
  const isPurpose =
    clause?.event.link === 'so that' &&
    clause.event.actor === event.actor &&
    isWord(modal, 'could', 'might', 'can') &&
    !isNegated(clause.event);
  return isPurpose
    ? { action: complement, tokens: [...verbs, ...clause.complement], evidence: clause.evidence }
    : null;
}

function askPurpose(statement: Statement, plot: Plot): StoryQuestion[] {
  const { event } = statement;
  const purpose =
    event.actor && isFact(statement)
      ? (findClausePurpose(statement, plot) ?? findInfinitivePurpose(statement))
      : null;
  if (!purpose?.tokens.some(isNoun)) return [];
  const answer = `to ${joinTokens(purpose.tokens)}`;
  const options = formatOptions({
    answer,
    distractors: fillTemplates('purposes', answer, event, plot),
  });
  return [
    {
      ...createQuestion(
        'reason',
        statement,
        ['why', formatInversion(statement), joinTokens(purpose.action)],
        options,
      ),
      evidence: [...statement.evidence, ...purpose.evidence],
      significance: BASE_SIGNIFICANCE + getProminence(purpose.tokens, plot) * 0.35,
    },
  ];
}

/** Asks why a character acted or felt so, only where the text says why. */
export function writeReasonQuestions(plot: Plot): StoryQuestion[] {
  return plot.statements.flatMap((statement) => [
    ...askCause(statement, plot),
    ...askPurpose(statement, plot),
  ]);
}
