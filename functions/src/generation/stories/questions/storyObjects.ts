import { getWordStem } from '../../language/contentWords';
import { findNounPhraseEnd } from '../../language/phrases';
import { createWordSet, isWord, joinTokens, type Token } from '../../language/tokens';
import { getSenses } from '../../language/wordNet';
import { FILE_NUMBERS } from '../reading/readReferences';
import type { Story } from '../types';
import { findNounSet } from './nounOptions';

const MAX_PHRASE_LENGTH = 6;
const OPENERS = createWordSet('a an some');
const MEASURE_NOUNS = createWordSet(`piece loaf bottle cup glass bowl jug jar pot bag sack basket
  bunch pile heap handful pair slice bundle box`);
/** As an option, one of these is also true of any more specific answer. */
const GENERIC_NOUNS = createWordSet('food meal breakfast lunch dinner supper feast gift present');

/** A thing that could be given, found or bought, as the story words it. */
export interface StoryObject {
  text: string;
  head: Token;
  /** The index after the phrase. */
  end: number;
  /** The stems of its nouns. */
  stems: string[];
}

function isPortable({ lemma }: Token): boolean {
  if (GENERIC_NOUNS.has(lemma)) return false;
  const set = findNounSet(lemma.replace(/.*-/, ''));
  if (set) return set.isPortable === true || set.kind === 'animal' || set.category === 'vehicle';
  return getSenses(lemma, 'noun')[0]?.fileNumber === FILE_NUMBERS.food;
}

/** Returns the portable thing that the noun phrase at `start` names, with its measure, or null. */
export function readObject(tokens: readonly Token[], start: number): StoryObject | null {
  const firstEnd = findNounPhraseEnd(tokens, start);
  const isMeasured =
    MEASURE_NOUNS.has(tokens[firstEnd - 1]?.lemma ?? '') && isWord(tokens[firstEnd], 'of');
  const end = isMeasured ? findNounPhraseEnd(tokens, firstEnd + 1) : firstEnd;
  const phrase = tokens.slice(start, end);
  const head = phrase.at(-1);
  if (
    head?.tag !== 'noun' ||
    phrase.length > MAX_PHRASE_LENGTH ||
    isWord(tokens[end], 'of') ||
    tokens[end]?.verbForm === 'base' ||
    !isPortable(head)
  )
    return null;
  const stems = phrase.filter(({ tag }) => tag === 'noun').map(({ lower }) => getWordStem(lower));
  return { text: joinTokens(phrase), head, end, stems };
}

/** Returns the things that the narration introduces with "a" or "some", each with its sentence index. */
export function listStoryObjects(story: Story): (StoryObject & { sentenceIndex: number })[] {
  return story.sentences.flatMap(({ tokens, index: sentenceIndex }) =>
    tokens.flatMap((token, start) => {
      const isIntroduced =
        OPENERS.has(token.lower) && !isWord(tokens[start - 1], 'like', 'as', 'of', 'was', ',');
      const object = isIntroduced ? readObject(tokens, start) : null;
      const isCharacter = story.characters.some(
        ({ noun, mentionCount }) => noun === object?.head.lemma && mentionCount > 3,
      );
      return object && !isCharacter ? { ...object, sentenceIndex } : [];
    }),
  );
}
