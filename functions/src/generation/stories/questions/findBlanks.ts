import { getWordStem } from '../../language/contentWords';
import { getIndefiniteArticle } from '../../language/inflection';
import { findNounPhraseEnd } from '../../language/phrases';
import { isNoun, isWord, type Token } from '../../language/tokens';
import { toFlagFeatures } from '../../ranking/features';
import { findFeeling, selectOtherFeelings } from '../options/feelingOptions';
import { readNounOptions } from '../options/nounOptions';
import { readNumberOptions } from '../options/numberOptions';
import type { Plot } from '../plot/readPlot';
import { classifyVerb } from '../plot/significance';
import { isBackgroundNoun } from '../plot/wordClasses';
import { listNounFeatures } from '../storyFeatures';
import type { Options, StoryEvent } from '../types';

const MISLEADING_NOUN =
  /^(?:waters?|cattle|pocket|house|branch(?:es)?|rocks?|roofs?|toast|watch|dance|engine|.+ing|.+-.+)$/;
/** A thing that one sentence alone mentions is an incidental detail. */
const MIN_NOUN_SENTENCE_COUNT = 2;
const DETERMINER = /^(?:.*['’]s|an?|the|his|her|their) /;

/** A range of a sentence's text, with the options that could fill it. */
export interface Blank extends Options {
  start: number;
  end: number;
  features: string[];
}

function findNounBlank(
  tokens: readonly Token[],
  index: number,
  event: StoryEvent,
  plot: Plot,
): Blank | null {
  const [previous, first] = [tokens[index - 1], tokens[index]];
  const followsVerbOrPreposition = previous?.tag === 'verb' || previous?.tag === 'preposition';
  const options = followsVerbOrPreposition ? readNounOptions(tokens, index, event, plot) : null;
  if (!first || !previous || !options || isBackgroundNoun(options.head)) return null;
  const { head } = options;
  const stem = getWordStem(head.lower);
  const isRepeated = tokens.some((other) => other !== head && getWordStem(other.lower) === stem);
  // "Into the water" has no alternative among the drinks, nor "dancing" among the nouns.
  if (isRepeated || isNoun(tokens[options.end]) || MISLEADING_NOUN.test(head.lower)) return null;
  if ((plot.stemCounts.get(stem) ?? 0) < MIN_NOUN_SENTENCE_COUNT) return null;
  // "A" or "an" goes into the blank, where it would otherwise rule out some options.
  const article = tokens[options.end - 2];
  const hasArticle = article !== undefined && isWord(article, 'a', 'an');
  // "A wood" is a place, not the material.
  if (hasArticle && options.set.isMass) return null;
  const formatNoun = (noun: string): string =>
    hasArticle ? `${getIndefiniteArticle(noun)} ${noun}` : noun;
  const distractors = options.distractors.map((option) =>
    formatNoun(option.replace(DETERMINER, '')),
  );
  return {
    answer: formatNoun(head.text),
    distractors,
    start: hasArticle ? article.start : head.start,
    end: head.end,
    features: [
      'blank:noun',
      `blank_after:${previous.tag === 'verb' ? `${classifyVerb(previous.lemma)}_verb` : previous.lower}`,
      ...listNounFeatures(head, plot),
      ...toFlagFeatures('blank_list', isWord(tokens[options.end], 'and', 'or')),
      ...toFlagFeatures('blank_final', options.end >= tokens.length - 1),
      ...toFlagFeatures('blank_indefinite', isWord(first, 'a', 'an', 'some')),
      ...toFlagFeatures('blank_character', plot.nameStems.has(stem)),
    ],
  };
}

function findNumberBlank(tokens: readonly Token[], index: number): Blank | null {
  const options = readNumberOptions(tokens, index);
  const [first, last] = [tokens[index], tokens[(options?.end ?? 0) - 1]];
  const isCount = tokens[findNounPhraseEnd(tokens, index) - 1]?.isPlural === true;
  // "The two friends" and "two or three days" give no count to remember.
  const isIncidental =
    index === 0 ||
    isWord(tokens[findNounPhraseEnd(tokens, index)], 'ago') ||
    isWord(tokens[index - 1], 'the', 'or', 'and', 'its', 'these', 'those');
  return options && first && last && isCount && !isIncidental
    ? { ...options, start: first.start, end: last.end, features: ['blank:number'] }
    : null;
}

export function findFeelingBlank(event: StoryEvent, plot: Plot): Blank | null {
  const feeling = findFeeling(event);
  if (!feeling) return null;
  // “Afraid of” and “angry with” fit no other feeling.
  const { text, start, end } = feeling.word;
  if (/^ (?:of|with|at)\b/.test(event.sentence.text.slice(end))) return null;
  const distractors = selectOtherFeelings(feeling, event, plot);
  return { answer: text, distractors, start, end, features: ['blank:feeling'] };
}

/** Returns the nouns and counts of `tokens` that have distractors. */
export function findBlanks(
  tokens: readonly Token[],
  getEvent: (token: Token) => StoryEvent,
  plot: Plot,
): Blank[] {
  return tokens
    .flatMap((token, index) => [
      findNounBlank(tokens, index, getEvent(token), plot),
      findNumberBlank(tokens, index),
    ])
    .filter((blank) => blank !== null);
}
