import { splitWords } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import type { Candidate } from '../../types';
import { getEnglishShare, getFrequencyLevel, isRealWord } from '../dictionary';
import type { ListLine } from '../reading/readListLines';
import type { Pair } from '../reading/readPairs';
import { selectNeighbours } from '../selectNeighbours';
import { MAX_PAIR_COUNT, MEANING_CONFIDENCE, MIN_PAIR_COUNT } from './limits';

const MAX_COMMON_LEVEL = 20;
const CONSONANTS = [...'bcdfglmnprstv'];
/** Spellings of one sound, each with a symbol for it, in the order in which they apply. */
const SOUND_RULES: readonly (readonly [RegExp, string])[] = [
  [/^[kg]n/, 'n'],
  [/^wr/, 'r'],
  [/^wh(?=ol)/, 'h'],
  [/^wh/, 'w'],
  [/^h(?=our|eir)/, ''],
  [/m[bn]$/, 'm'],
  [/ph/g, 'f'],
  [/gh|(?<=ei|i)g(?=n)/g, ''],
  [/s?c(?=[eiy])|z/g, 's'],
  [/ck?|q/g, 'k'],
  [/(?<=[aeiouy].*[^aeiou])e(?=[ds]?$)/, ''],
  [/[aeiou][aeiouyw]*|(?<=.)y/g, 'V'],
  [/(.)\1/g, '$1'],
];

function getSoundKey(word: string): string {
  return SOUND_RULES.reduce(
    (key, [spelling, sound]) => key.replace(spelling, sound),
    word.toLowerCase(),
  );
}

/** Asks which of the like-sounding words of a list has a meaning, when most of them have a partner. */
export function writeHomophoneMeaningCandidates(pairs: readonly Pair[]): Candidate[] {
  const entries = pairs
    .filter(
      ({ left, right }) =>
        /^[a-z’']+$/i.test(left) && getEnglishShare(right) > 0.75 && splitWords(right).length <= 10,
    )
    .slice(0, MAX_PAIR_COUNT)
    .map((pair, index) => ({
      ...pair,
      index,
      left: pair.left.toLowerCase(),
      right: pair.right.replace(/\.$/, ''),
      sound: getSoundKey(pair.left.replace(/['’]/, '')),
    }));
  const getPartners = (entry: (typeof entries)[number]): typeof entries =>
    entries.filter(
      (other) =>
        other.sound === entry.sound &&
        other.left !== entry.left &&
        Math.abs(other.index - entry.index) <= 4,
    );
  const partnered = entries.filter(
    (entry) => getPartners(entry).length > 0 && isRealWord(entry.left.replace(/['’].*/, '')),
  );
  if (partnered.length < Math.max(MIN_PAIR_COUNT * 2, entries.length * 0.6)) return [];
  return partnered.map((entry) => {
    const partners = getPartners(entry).slice(0, 3);
    const contrasts = partners.map(({ left, right }) => `“${left}” means “${right}”`);
    return {
      stem: `Which word means “${entry.right}”?`,
      answer: entry.left,
      distractors: partners.map(({ left }) => left),
      explanation: `“${capitalize(entry.left)}” means “${entry.right}”, while ${contrasts.join(' and ')}.`,
      concept: 'Homophones',
      source: entry.source,
      factKey: `homophone:${entry.left}`,
      confidence: MEANING_CONFIDENCE - (getEnglishShare(entry.left) === 1 ? 0 : 0.2),
    };
  });
}

/** Returns common words that have one consonant more than `word`, or one changed, and sound unlike it. */
function listLookalikes(word: string): string[] {
  const edits = [...word].flatMap((letter, index) =>
    CONSONANTS.flatMap((consonant) => [
      word.slice(0, index) + consonant + word.slice(index),
      ...(/[aeiou]/.test(letter) ? [] : [word.slice(0, index) + consonant + word.slice(index + 1)]),
    ]),
  );
  return [...new Set(edits)].filter(
    (edit) =>
      getFrequencyLevel(edit) <= MAX_COMMON_LEVEL && getSoundKey(edit) !== getSoundKey(word),
  );
}

/** Asks for the partner of each word in a titled list of homophones without meanings. */
export function writeHomophonePairCandidates(
  lines: readonly ListLine[],
  titles: string,
): Candidate[] {
  if (!/homophone/i.test(titles) || /near[ -]homophone/i.test(titles)) return [];
  const candidates = lines.slice(0, MAX_PAIR_COUNT).flatMap(({ text, source, isUnreliable }) => {
    const words = splitWords(text.toLowerCase());
    const [word, answer] = words;
    if (!word || !answer || word === answer || isUnreliable || words.length > 3) return [];
    const keys = new Set(words.map((other) => getSoundKey(other.replace(/['’]/, ''))));
    if (keys.size > 1 || !isRealWord(word) || !isRealWord(answer)) return [];
    const lookalikes = [word, answer].flatMap(listLookalikes);
    const distractors = selectNeighbours(
      [...new Set(lookalikes)],
      word,
      () => 0,
      () => true,
    );
    if (distractors.length < 2) return [];
    return {
      stem: `Which word sounds the same as “${word}”?`,
      answer,
      distractors,
      explanation: `“${capitalize(word)}” and “${answer}” are homophones: they sound the same but have different spellings and meanings. Say each word aloud to check.`,
      concept: 'Homophones',
      source,
      factKey: `homophone:${word}`,
      confidence: MEANING_CONFIDENCE,
    };
  });
  return candidates.length >= MIN_PAIR_COUNT ? candidates : [];
}
