import { getWordStem } from '../../language/contentWords';
import { capitalize, getIndefiniteArticle, toPlural } from '../../language/inflection';
import { findNounPhraseEnd } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { createWordSet, isWord, joinTokens, type Token } from '../../language/tokens';
import { getAncestors, getNounSynset, getSenses } from '../../language/wordNet';
import { isKindOf } from '../../terms/semanticClass';
import type { Story, StoryEvent } from '../types';
import { getNearbyStems, getVerb } from './events';
import { NOUN_SETS, type NounSet } from './storyNouns';

const DISTRACTOR_COUNT = 3;
const QUANTITY_NOUNS =
  createWordSet(`lot lots piece bit loaf bottle cup glass bowl jug pot bag sack basket
  bunch pile heap handful pair slice one some couple plenty drop bundle load lump `);
/** Nouns that the rest of a sentence gives away: doors are opened and people go to bed. */
const PREDICTABLE_NOUNS = createWordSet(
  'door window floor bed table chair fire room home way seat',
);

export interface NounChoice {
  head: Token;
  set: NounSet;
  /** The index after the phrase that the choice replaces. */
  end: number;
  answer: string;
  distractors: string[];
}

export function findNounSet(lemma: string): NounSet | undefined {
  const listed = NOUN_SETS.find(({ groups }) => groups.some((group) => group.includes(lemma)));
  const [sense] = getSenses(lemma, 'noun');
  if (listed ?? !sense) return listed;
  const categories = getAncestors(getNounSynset(sense.synsetOffset))
    .slice(2)
    .flatMap(({ words }) => words);
  return NOUN_SETS.find(({ category }) => category !== undefined && categories.includes(category));
}

/** Returns other nouns of `set`, those of the story first, that cannot also answer a question on `event`. */
export function selectOtherNouns(
  lemma: string,
  set: NounSet,
  event: StoryEvent,
  story: Story,
): string[] {
  const sameVerbStems = story.events
    .filter((other) => getVerb(other)?.lemma === getVerb(event)?.lemma)
    .flatMap(({ sentence }) => [...sentence.stems]);
  const excludedStems = new Set([...getNearbyStems(event, story), ...sameVerbStems]);
  const sentenceNouns = event.sentence.tokens.filter(({ tag }) => tag === 'noun');
  // "A hat" is also true of a bonnet, and "a meal" of food.
  const isImplied = (noun: string): boolean =>
    isKindOf(noun, lemma) || sentenceNouns.some((token) => isKindOf(token.lemma, noun));
  const groups = set.groups.filter(
    (group) =>
      !isImplied(group[0] ?? '') &&
      !group.some((noun) => noun === lemma || excludedStems.has(getWordStem(noun))),
  );
  const isInStory = (noun: string): boolean => story.stemCounts.has(getWordStem(noun));
  const nouns = shuffleSeeded(groups, lemma).map(([noun = '']) => noun);
  return [...nouns.filter(isInStory), ...nouns.filter((noun) => !isInStory(noun))].slice(
    0,
    DISTRACTOR_COUNT,
  );
}

/** Returns the noun phrase at `start` as an answer, with like phrases as distractors, or null. */
export function readNounChoice(
  tokens: readonly Token[],
  start: number,
  event: StoryEvent,
  story: Story,
): NounChoice | null {
  const firstEnd =
    isWord(tokens[start], 'some', 'one') && isWord(tokens[start + 1], 'of')
      ? start + 1
      : findNounPhraseEnd(tokens, start);
  const first = tokens[firstEnd - 1];
  const isQuantity =
    first !== undefined && QUANTITY_NOUNS.has(first.lower) && isWord(tokens[firstEnd], 'of');
  const phraseStart = isQuantity ? firstEnd + 1 : start;
  const end = isQuantity ? findNounPhraseEnd(tokens, phraseStart) : firstEnd;
  const phrase = tokens.slice(phraseStart, end);
  const head = phrase.at(-1);
  const isForest =
    head?.lemma === 'wood' &&
    tokens[start - 1]?.tag === 'preposition' &&
    isWord(tokens[start], 'the', 'a');
  const lemma = isForest ? 'forest' : (head?.lemma.replace(/.*-/, '') ?? '');
  const set = head?.tag === 'noun' ? findNounSet(lemma) : undefined;
  if (
    !head ||
    !set ||
    set.kind === 'role' ||
    isWord(tokens[end], 'of') ||
    PREDICTABLE_NOUNS.has(head.lemma)
  )
    return null;

  // Adjectives are left out, so that the answer is no more detailed than its distractors.
  const ownerEnd = phrase.findLastIndex(({ tag }) => tag === 'possessive') + 1;
  const determiner = joinTokens(
    ownerEnd > 0
      ? phrase.slice(0, ownerEnd)
      : phrase.filter(({ tag }) => tag === 'determiner').slice(-1),
  );
  const formatOption = (noun: string): string => {
    const keepsDeterminer = ownerEnd > 0 || /^(?:the|his|her|their)$/.test(determiner);
    if (keepsDeterminer) return `${determiner} ${noun}`;
    return head.isPlural === true || set.isMass === true
      ? noun
      : `${getIndefiniteArticle(noun)} ${noun}`;
  };
  const nouns = selectOtherNouns(lemma, set, event, story);
  // "A drawing book" is not simply a book, and the verb gives away "wrote a book".
  const isCompound = phrase.at(-2)?.tag === 'noun' || phrase.at(-2)?.verbForm === 'gerund';
  const isGivenByVerb = /^(?:write|read|tell|sing|light|ring)$/.test(
    tokens[start - 1]?.lemma ?? getVerb(event)?.lemma ?? '',
  );
  const isBareCountNoun = determiner === '' && !head.isPlural && !set.isMass;
  if (
    nouns.length < 2 ||
    (isCompound && set.kind !== 'place') ||
    isGivenByVerb ||
    isBareCountNoun ||
    /^(?:my|no|its)$/.test(determiner)
  )
    return null;
  const distractors = nouns.map((noun) =>
    formatOption(head.isPlural && !set.isMass ? toPlural(noun) : noun),
  );
  return { head, set, end, answer: formatOption(head.text), distractors };
}

/** Returns the preposition for being at the place that `phrase` ends with. */
export function getPlacePreposition(phrase: string): string {
  if (/\b(?:river|stream|brook|pond|pool|lake|sea|ocean)s?$/.test(phrase)) return 'by';
  if (/\b(?:mountain|hill|beach|shore|farm)s?$/.test(phrase)) return 'on';
  return /\b(?:market|fair|school|station|zoo|mill)s?$/.test(phrase) ? 'at' : 'in';
}

export function capitalizeOptions(
  answer: string,
  distractors: readonly string[],
  prefix = '',
): { answer: string; distractors: string[] } {
  const format = (text: string): string => capitalize(prefix ? `${prefix} ${text}` : text);
  return { answer: format(answer), distractors: distractors.map(format) };
}
