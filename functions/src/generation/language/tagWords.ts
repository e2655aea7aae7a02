import type { TextRange } from '../../extraction/types';
import {
  advanceState,
  getFinalCost,
  getTransitionCost,
  type GrammarState,
  INITIAL_STATE,
} from './grammarState';
import { toSingular } from './inflection';
import { splitTokens, type Token } from './tokens';
import { getFrequency, getNounSynset, getSenses } from './wordNet';
import {
  getWordReadings,
  isDictionaryWord,
  isFunctionWord,
  type WeightedReading,
} from './wordReadings';

const BEAM_WIDTH = 12;
/** A hypothesis that trails the best by more than this does not recover. */
const MAX_COST_GAP = 7;

export interface TagOptions {
  /** Words that the document capitalises in the middle of a sentence. */
  properWords?: ReadonlySet<string>;
  /** True for text that need not hold a verb, such as a heading or a glossary entry. */
  isFragment?: boolean;
}

interface Hypothesis {
  state: GrammarState;
  cost: number;
  reading: WeightedReading | null;
  parent: Hypothesis | null;
}

/** Returns whether the dictionary capitalises the most frequent sense of `word`. */
export function isUsuallyCapitalized(word: string): boolean {
  const lemma = [word.toLowerCase(), toSingular(word.toLowerCase())].findLast(
    (form) => getSenses(form, 'noun').length > 0,
  );
  const sense = lemma ? getSenses(lemma, 'noun')[0] : undefined;
  if (!lemma || !sense) return false;
  if (getWordReadings(word.toLowerCase()).some(({ tag, cost }) => tag === 'verb' && cost < 1)) {
    return false;
  }
  const hasCommonAdjective =
    getSenses(lemma, 'adjective').length > 4 || getSenses(lemma, 'adverb').length > 0;
  return !hasCommonAdjective && !getNounSynset(sense.synsetOffset).words.includes(lemma);
}

function isProperWord(
  word: string,
  next: string,
  isInitial: boolean,
  options: TagOptions,
): boolean {
  if (!/^\p{Lu}/u.test(word)) return false;
  // Verse capitalises a conjunction that starts a line.
  if (!isInitial) return !/^(And|But|Or|Nor|So|Yet|For|Then)$/.test(word);
  const stem = word.replace(/['’]s?$/, '');
  if (isFunctionWord(stem.toLowerCase())) return false;
  if (/^.+[\p{Lu}\d]/u.test(stem) || options.properWords?.has(stem)) return true;
  if (isUsuallyCapitalized(stem)) return true;
  if (isDictionaryWord(stem.toLowerCase())) {
    const isNounOnly = getWordReadings(stem.toLowerCase()).some(
      ({ tag, cost, isPlural }) => tag === 'noun' && cost === 0 && !isPlural,
    );
    return isNounOnly && /^\p{Lu}/u.test(next);
  }
  return !stem.includes('-');
}

/** Repairs "Amixture": tight kerning after a capital A often loses the space in a PDF. */
function splitJoinedArticle(sentence: string, { start, end }: TextRange): TextRange[] {
  const word = sentence.slice(start, end);
  const isJoined =
    start === 0 &&
    /^A[b-df-hj-np-tv-z]\p{Ll}{2,}$/u.test(word) &&
    !isDictionaryWord(word.toLowerCase()) &&
    getFrequency(word.slice(1), 'noun') > 1;
  return isJoined
    ? [
        { start, end: start + 1 },
        { start: start + 1, end },
      ]
    : [{ start, end }];
}

function getProperReading(lower: string): WeightedReading {
  const isPossessive = /('s|s')$/.test(lower);
  const lemma = lower.replace(/'s?$/, '');
  return { tag: isPossessive ? 'possessive' : 'proper', lemma, cost: 0 };
}

/**
 * Returns the tokens of `sentence` with their most likely readings. A beam search weighs each
 * word's dictionary frequencies against agreement and the rule of one finite verb a clause.
 */
export function tagWords(sentence: string, options: TagOptions = {}): Token[] {
  const ranges = splitTokens(sentence).flatMap((range) => splitJoinedArticle(sentence, range));
  const texts = ranges.map(({ start, end }) => sentence.slice(start, end));
  const firstWordIndex = texts.findIndex((text) => /[\p{L}\d]/u.test(text));
  const words = texts.map((text, index) => {
    const lower = text.toLowerCase().replaceAll('’', "'");
    const isInitial = index === firstWordIndex;
    const isProper = isProperWord(text, texts[index + 1] ?? '', isInitial, options);
    const readings = isProper ? [getProperReading(lower)] : getWordReadings(lower);
    return { text: isInitial && !isProper ? text.toLowerCase() : text, lower, readings };
  });

  let beam: Hypothesis[] = [{ state: INITIAL_STATE, cost: 0, reading: null, parent: null }];
  for (const { readings } of words) {
    beam = beam
      .flatMap((parent) =>
        readings.map((reading) => ({
          state: advanceState(parent.state, reading),
          cost: parent.cost + reading.cost + getTransitionCost(parent.state, reading),
          reading,
          parent,
        })),
      )
      .sort((first, second) => first.cost - second.cost)
      .filter(
        ({ cost }, rank, [best]) => rank < BEAM_WIDTH && cost - (best?.cost ?? 0) <= MAX_COST_GAP,
      );
  }

  // A fragment needs no main verb, and one that starts with "a" seldom has any.
  const fragmentVerbCost = /^an?$/.test(words[0]?.lower ?? '') ? 2.7 : 1.5;
  const getTotalCost = ({ cost, state }: Hypothesis): number =>
    cost + getFinalCost(state, options.isFragment ? fragmentVerbCost : null);
  let hypothesis = beam.sort((first, second) => getTotalCost(first) - getTotalCost(second))[0];
  const tokens: Token[] = [];
  for (let index = words.length - 1; hypothesis?.reading; index -= 1) {
    const { tag, lemma, verbForm, isFinite, isPlural } = hypothesis.reading;
    const { text = '', lower = '' } = words[index] ?? {};
    const { start = 0, end = 0 } = ranges[index] ?? {};
    tokens.unshift({ text, lower, start, end, tag, lemma, verbForm, isFinite, isPlural });
    hypothesis = hypothesis.parent ?? undefined;
  }
  return tokens;
}
