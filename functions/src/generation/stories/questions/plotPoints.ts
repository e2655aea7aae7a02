import { getContentStems } from '../../language/contentWords';
import { isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import { SPEECH_VERBS } from '../reading/splitClauses';
import type { Story, StoryEvent } from '../types';
import { getVerb, isAsserted, isLightVerb, isNegated, isPast, listSiblings } from './events';
import { getImportance, isPlotVerb } from './importance';
import { getClearComplement, getPredicate, isClear } from './phrasing';

const MAX_TEXT_LENGTH = 90;
const MIN_STEM_COUNT = 2;
const STATE_VERB =
  /^(?:live|love|like|want|trust|hate|need|own|wish|hope|enjoy|miss|belong|contain|wear|try|remember|understand|watch|wait|name|dress)$/;
const SUPPOSITION_CUE = /\?$|\b(?:if|dream(?:ed|t)|imagined|pretended|perhaps|maybe)\b/i;
/** Words that make a clause habitual or a look back, so that it has no one time. */
const UNTIMED_CUE =
  /\b(?:always|often|usually|sometimes|every|everyday|whenever|used to|earlier|yesterday|last (?:night|week|year)|numerous|many times|(?:once|twice) a (?:day|week|month|year))\b/i;
/** A predicate that ends before its speech, or before what its object was asked to do. */
const INCOMPLETE_PREDICATE =
  /\b(?:saying|asking|shouting|calling|thinking)$|^(?:invited|told|asked|ordered|allowed|urged|persuaded) (?:the )?\S+$/;

/** An event that happens once, told in a clause that stands alone. */
export interface PlotPoint {
  event: StoryEvent;
  text: string;
  stems: ReadonlySet<string>;
  /** From 0 to 1: how likely a reader is to remember it. */
  score: number;
}

function describeSubject({ actor, actorLabel, subject, subjectClause }: StoryEvent): string | null {
  if (actor) return actorLabel;
  const tokens = subjectClause?.subject ?? subject;
  const isDefinite = isWord(tokens[0], 'the', 'a', 'an', 'all') || tokens[0]?.tag === 'number';
  const isPhrase = tokens.every(({ tag }) => tag !== 'verb' && tag !== 'preposition');
  return isDefinite &&
    isPhrase &&
    tokens.length <= 4 &&
    isNoun(tokens.at(-1)) &&
    isClear(tokens, null)
    ? joinTokens(tokens)
    : null;
}

function isSingleEvent(event: StoryEvent, complement: readonly Token[], story: Story): boolean {
  const verb = getVerb(event)?.lemma ?? '';
  const verbs = event.verbs.filter(({ tag }) => tag !== 'adverb');
  const isPassive =
    verbs.length === 2 &&
    verbs[0]?.lemma === 'be' &&
    verbs[1]?.verbForm === 'participle' &&
    isPlotVerb(event);
  const opensAction =
    /^(?:begin|start|decide)$/.test(verb) &&
    complement.slice(0, 2).some(({ tag }) => tag === 'verb');
  const isChange =
    /^(?:turn|fall|become)$/.test(verb) &&
    complement
      .slice(0, 1)
      .some((token) =>
        isWord(token, 'into', 'a', 'an', 'off', 'asleep', 'ill', 'sick', 'down', 'out', 'from'),
      );
  const isBareSpeech =
    SPEECH_VERBS.has(verb) && !complement.some((token) => isWord(token, 'to', 'about', 'for'));
  return (
    (event.role === 'main' ||
      event.role === 'result' ||
      (event.link === 'when' && isAsserted(event))) &&
    (verbs.length === 1 || isPassive) &&
    isPast(event) === story.isPastTense &&
    (!isLightVerb(event) || opensAction || isChange) &&
    !isBareSpeech &&
    !STATE_VERB.test(verb) &&
    !isNegated(event) &&
    !SUPPOSITION_CUE.test(event.sentence.text) &&
    !UNTIMED_CUE.test(event.sentence.text.slice(0, event.complement.at(-1)?.end)) &&
    !event.complement.some((token) => isWord(token, 'again')) &&
    (/^\p{Lu}/u.test(event.sentence.text) || event.sentence.quotationBefore !== null)
  );
}

/** Returns the predicate of `event`, with the next one if it is short: "fell ill and died". */
function describePredicate(event: StoryEvent, story: Story): string | null {
  const predicate = getPredicate(event);
  const isCut = getClearComplement(event)?.length === 0 && event.complement.length > 0;
  if (!predicate || isCut || INCOMPLETE_PREDICATE.test(predicate)) return null;
  const { after } = listSiblings(event, story);
  const isContinued =
    after?.link === 'and' &&
    after.subject.length === 0 &&
    after.role === 'main' &&
    !SPEECH_VERBS.has(getVerb(after)?.lemma ?? '');
  const repeatsObject = after?.complement.some(
    (token) => isNoun(token) && predicate.includes(token.text),
  );
  const next =
    isContinued && !repeatsObject && getContentStems(predicate).size < 3
      ? describePredicate(after, story)
      : null;
  return next ? `${predicate} and ${next}` : predicate;
}

function readPlotPoint(event: StoryEvent, story: Story): PlotPoint | null {
  const complement = getClearComplement(event) ?? event.complement;
  if (!isSingleEvent(event, complement, story)) return null;
  const subject = describeSubject(event);
  const predicate = describePredicate(event, story);
  if (!subject || !predicate) return null;
  const text = `${subject} ${predicate}`;
  const stems = getContentStems(event.actor ? predicate : text);
  if (text.length > MAX_TEXT_LENGTH || stems.size < MIN_STEM_COUNT) return null;
  const score =
    getImportance(event.actor ? complement : [...event.subject, ...complement], story) * 0.35 +
    Number(isPlotVerb(event)) * 0.35 +
    Math.min(stems.size, 5) * 0.05 +
    Number(event.actor !== null) * 0.1;
  return { event, text, stems, score };
}

/** Returns the events that have one place in the plot, most memorable first. */
export function listPlotPoints(story: Story): PlotPoint[] {
  // The actors are not compared, because one character may go by two names.
  const isRepeated = ({ event, stems }: PlotPoint): boolean =>
    story.events.some(
      (other) =>
        other.sentence !== event.sentence &&
        getVerb(other)?.lemma === getVerb(event)?.lemma &&
        [...stems].filter((stem) => other.sentence.stems.has(stem)).length >= 2,
    );
  return story.events
    .flatMap((event) => readPlotPoint(event, story) ?? [])
    .filter((point) => !isRepeated(point))
    .sort((first, second) => second.score - first.score);
}
