import { splitWords } from '../language/contentWords';
import { capitalize } from '../language/inflection';
import type { Candidate } from '../types';
import { getEnglishShare, isRealWord } from './dictionary';
import { areMeaningsClose, getUsualWordClass } from './meanings';
import { isAffixHeader, type Pair } from './readPairs';
import { selectNeighbours } from './selectNeighbours';

const MIN_PAIR_COUNT = 4;
const MAX_PAIR_COUNT = 120;
const CONFIDENCE = 0.88;
const OPPOSITES_TITLE = /\b(?:opposites?|antonyms?)\b/i;
const SYNONYMS_TITLE = /\bsynonyms?\b|(?:same|similar) meaning/i;
const HEADER_WORD =
  /^(?:words?|opposites?|antonyms?|synonyms?|meanings?|prefix(?:es)?|suffix(?:es)?)$/i;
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

function getFirstSense(text: string): string {
  return (text.split(/[,;/]/)[0] ?? '').replace(/\.$/, '').trim().toLowerCase();
}

function writeRelatedWords(pairs: readonly Pair[], title: RegExp, titles: string): Candidate[] {
  const isOpposite = title === OPPOSITES_TITLE;
  const otherTitle = isOpposite ? SYNONYMS_TITLE : OPPOSITES_TITLE;
  // On a sheet about both relations, only a pair's own heading tells which one it shows.
  const names = (text: string): boolean => title.test(text) && !otherTitle.test(text);
  const entries = pairs
    .filter((pair) => pair.layout !== '3 columns' && (names(pair.heading) || names(titles)))
    .map((pair) => ({ ...pair, left: pair.left.toLowerCase(), answer: getFirstSense(pair.right) }))
    .filter(({ left, answer }) =>
      [left, answer].every(
        (word) => /^[a-z]+$/.test(word) && isRealWord(word) && !HEADER_WORD.test(word),
      ),
    )
    .slice(0, MAX_PAIR_COUNT);
  if (entries.length < MIN_PAIR_COUNT) return [];
  const relation = isOpposite ? 'is the opposite of' : 'means nearly the same as';
  return entries.flatMap((entry) => {
    const wordClass = getUsualWordClass(entry.answer);
    const getDistance = (other: typeof entry): number =>
      Number(getUsualWordClass(other.answer) !== wordClass);
    const others = selectNeighbours(
      entries,
      entry.left,
      getDistance,
      (other, chosen) =>
        (chosen.length < 2 || getDistance(other) === 0) &&
        chosen.every(({ answer }) => answer !== other.answer) &&
        !areMeaningsClose(`${entry.left};${entry.right}`, `${other.left};${other.right}`),
    );
    const [contrast] = others;
    if (!contrast || others.length < 2) return [];
    return {
      stem: `Which word ${relation} “${entry.left}”?`,
      answer: entry.answer,
      distractors: others.map(({ answer }) => answer),
      explanation: `“${capitalize(entry.answer)}” ${relation} “${entry.left}”, while “${contrast.answer}” ${relation} “${contrast.left}”.`,
      concept: isOpposite ? 'Opposites' : 'Synonyms',
      source: entry.source,
      factKey: `related:${[entry.left, entry.answer].sort().join()}`,
      confidence: CONFIDENCE - others.filter(getDistance).length * 0.08,
    };
  });
}

function hasAffix(word: string, affix: string): boolean {
  return affix.endsWith('-') ? word.startsWith(affix.slice(0, -1)) : word.endsWith(affix.slice(1));
}

/** Adds the hyphen to the affixes that are printed without one under a "Prefix" or "Suffix" header. */
function hyphenateAffixes(pairs: readonly Pair[]): Pair[] {
  let header: Pair | undefined;
  return pairs.flatMap((pair) => {
    if (isAffixHeader(pair.left, pair.right)) header = pair;
    if (pair === header) return [];
    const isUnderHeader = header?.layout === pair.layout && header.heading === pair.heading;
    if (!isUnderHeader || pair.left.includes('-')) return pair;
    return { ...pair, left: /^pre/i.test(header?.left ?? '') ? `${pair.left}-` : `-${pair.left}` };
  });
}

function writeAffixMeanings(pairs: readonly Pair[]): Candidate[] {
  const entries = hyphenateAffixes(pairs)
    .filter(
      ({ left, right }) =>
        /^(?:[a-z]{1,6}-|-[a-z]{1,6})$/i.test(left) &&
        splitWords(right).length <= 5 &&
        !splitWords(right).some((word) => hasAffix(word, left)),
    )
    .map((pair) => ({
      ...pair,
      right: pair.right.replace(/[‘’“”"]|\.$/g, '').toLowerCase(),
      kind: pair.left.endsWith('-') ? 'prefix' : 'suffix',
    }));
  if (entries.length < MIN_PAIR_COUNT) return [];
  const isNegative = (meaning: string): boolean =>
    /\b(?:not|opposite|against|without|wrong(?:ly)?|reverse)\b/.test(meaning);
  return entries.flatMap((entry) => {
    const others = selectNeighbours(
      entries,
      entry.left,
      (other) => Number(other.kind !== entry.kind),
      (other, chosen) =>
        [entry, ...chosen].every(
          ({ right }) =>
            !areMeaningsClose(right.replace(' or ', ','), other.right.replace(' or ', ',')) &&
            !(isNegative(right) && isNegative(other.right)),
        ),
    );
    const [contrast] = others;
    if (!contrast || others.length < 2) return [];
    return {
      stem: `What does the ${entry.kind} “${entry.left}” mean?`,
      answer: entry.right,
      distractors: others.map(({ right }) => right),
      explanation: `“${entry.left}” means “${entry.right}”. It is “${contrast.left}” that means “${contrast.right}”.`,
      concept: entry.kind === 'prefix' ? 'Prefixes' : 'Suffixes',
      source: entry.source,
      factKey: `affix:${entry.left}`,
      confidence: CONFIDENCE,
    };
  });
}

function getSoundKey(word: string): string {
  return SOUND_RULES.reduce(
    (key, [spelling, sound]) => key.replace(spelling, sound),
    word.toLowerCase(),
  );
}

/** Asks which of the like-sounding words of a list has a meaning, when most of them have a partner. */
function writeHomophones(pairs: readonly Pair[]): Candidate[] {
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
      confidence: CONFIDENCE - (getEnglishShare(entry.left) === 1 ? 0 : 0.2),
    };
  });
}

/** Asks about English lists of opposites, synonyms, affixes and homophones. */
export function writeMeaningCandidates(pairs: readonly Pair[], titles: string): Candidate[] {
  return [
    ...writeRelatedWords(pairs, OPPOSITES_TITLE, titles),
    ...writeRelatedWords(pairs, SYNONYMS_TITLE, titles),
    ...writeAffixMeanings(pairs),
    ...writeHomophones(pairs),
  ];
}
