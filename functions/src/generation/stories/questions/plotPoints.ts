import { getContentStems } from '../../language/contentWords';
import { isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import { SPEECH_VERBS } from '../reading/splitClauses';
import type { Story, StoryEvent } from '../types';
import { getVerb, isLightVerb, isNegated, isPast } from './events';
import { getImportance, isPlotVerb } from './importance';
import { getClearComplement, getPredicate, isClear } from './phrasing';

const MAX_TEXT_LENGTH = 90;
const MIN_STEM_COUNT = 2;
const STATE_VERB =
  /^(?:live|love|like|want|trust|hate|need|own|wish|hope|enjoy|miss|belong|contain|wear|try|remember|understand|watch|wait)$/;
/** Words that make a sentence habitual, supposed or a look back, so that it has no one time. */
const UNTIMED_CUE =
  /\?$|\b(?:if|dream(?:ed|t)|imagined|pretended|perhaps|maybe|always|often|usually|sometimes|every|everyday|whenever|used to|ago|earlier|yesterday|last (?:night|week|year)|again)\b/i;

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
    complement.slice(0, 1).some((token) => isWord(token, 'into', 'a', 'an', 'off', 'asleep'));
  const isBareSpeech =
    SPEECH_VERBS.has(verb) && !complement.some((token) => isWord(token, 'to', 'about', 'for'));
  return (
    (event.role === 'main' || event.role === 'result') &&
    (verbs.length === 1 || isPassive) &&
    isPast(event) === story.isPastTense &&
    (!isLightVerb(event) || opensAction || isChange) &&
    !isBareSpeech &&
    !STATE_VERB.test(verb) &&
    !isNegated(event) &&
    !UNTIMED_CUE.test(event.sentence.text) &&
    (/^\p{Lu}/u.test(event.sentence.text) || event.sentence.quotationBefore !== null)
  );
}

function readPlotPoint(event: StoryEvent, story: Story): PlotPoint | null {
  const complement = getClearComplement(event);
  if (!complement || !isSingleEvent(event, complement, story)) return null;
  const [subject, predicate] = [describeSubject(event), getPredicate(event)];
  if (!subject || !predicate || (complement.length === 0 && event.complement.length > 0))
    return null;
  const text = `${subject} ${predicate}`;
  const stems = getContentStems(event.actor ? predicate : text);
  if (text.length > MAX_TEXT_LENGTH || stems.size < MIN_STEM_COUNT) return null;
  const score =
    getImportance(event.actor ? complement : [...event.subject, ...complement], story) * 0.35 +
    Number(isPlotVerb(event)) * 0.35 +
    Math.min(stems.size, 4) * 0.05 +
    Number(event.actor !== null) * 0.1;
  return { event, text, stems, score };
}

/** Returns the events that have one place in the plot, most memorable first. */
export function listPlotPoints(story: Story): PlotPoint[] {
  // An event recurs when another sentence has its verb and a noun of it.
  const isRepeated = ({ event, stems }: PlotPoint): boolean =>
    story.events.some(
      (other) =>
        other.sentence !== event.sentence &&
        getVerb(other)?.lemma === getVerb(event)?.lemma &&
        [null, event.actor].includes(other.actor) &&
        [...stems].filter((stem) => other.sentence.stems.has(stem)).length >= 2,
    );
  return story.events
    .flatMap((event) => readPlotPoint(event, story) ?? [])
    .filter((point) => !isRepeated(point))
    .sort((first, second) => second.score - first.score);
}
