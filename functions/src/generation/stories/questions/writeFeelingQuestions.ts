import { isNoun, isWord, joinTokens } from '../../language/tokens';
import { type Feeling, findFeeling, selectOtherFeelings } from '../options/feelingOptions';
import { formatOptions } from '../options/formatOptions';
import { getDoForm, getPronoun, getSiblings, isAsserted, isPast } from '../plot/events';
import { findOccasion, findTimeClause } from '../plot/occasions';
import type { Plot } from '../plot/readPlot';
import type { Statement } from '../plot/statements';
import type { StoryQuestion } from '../types';
import { createQuestion } from './createQuestion';

const PAST_FORMS: Record<string, string> = {
  see: 'saw',
  hear: 'heard',
  find: 'found',
  receive: 'received',
  meet: 'met',
  learn: 'learned',
  get: 'got',
};

/** Returns what the feeling is about, from the words after it: "about the race", "when she saw Pip". */
function describeTopic(
  { event, verbs, complement, isFull }: Statement,
  { word }: Feeling,
): string | null {
  const tokens = [...verbs, ...complement];
  const [link, ...rest] = tokens.slice(tokens.findIndex(({ start }) => start === word.start) + 1);
  if (!isFull || !rest.some(isNoun)) return null;
  if (isWord(link, 'at', 'about', 'with', 'of', 'by') && word.lower !== 'tired')
    return `about ${joinTokens(rest)}`;
  const [pastForm, pronoun] = [PAST_FORMS[rest[0]?.lower ?? ''], getPronoun(event.actor)];
  return isWord(link, 'to') && pastForm && pronoun && isPast(event)
    ? `when ${pronoun} ${pastForm} ${joinTokens(rest.slice(1))}`
    : null;
}

function askFeeling(statement: Statement, plot: Plot): StoryQuestion[] {
  const { event, subject } = statement;
  const feeling = findFeeling(event);
  if (!feeling || !event.actor || !isAsserted(event)) return [];
  const topic = describeTopic(statement, feeling);
  // "Was cross with Pip when …" is about the occasion, not about Pip in general.
  const timeClause = topic ? findTimeClause(statement, plot) : null;
  if (topic && !timeClause && getSiblings(event, plot).after?.role === 'time') return [];
  const isBare = !event.complement.some(
    (token) => token.start > feeling.word.start && token.tag !== 'adverb',
  );
  const occasion = !topic && isBare ? findOccasion(statement, plot) : timeClause;
  if (!topic && !occasion) return [];
  const options = formatOptions({
    answer: feeling.word.lower,
    distractors: selectOtherFeelings(feeling, event, plot),
  });
  const words = ['how', getDoForm(event), subject, 'feel', topic ?? ''];
  return [createQuestion('feeling', statement, words, options, [], occasion)];
}

/** Asks how a character felt, where the story says so and says when or about what. */
export function writeFeelingQuestions(plot: Plot): StoryQuestion[] {
  return plot.statements.flatMap((statement) => askFeeling(statement, plot));
}
