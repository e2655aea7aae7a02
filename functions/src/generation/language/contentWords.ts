import { getVerbReadings, toSingular } from './inflection';
import { memoize } from './memoize';
import { createWordSet } from './tokens';
import { isFunctionWord } from './wordReadings';

const LIGHT_WORDS = createWordSet(`have has had do does did called known such other more most same
  thing things type types kind kinds way ways used use uses using make makes made get gets lot lots
  different word term mean means call name given`);

/** Returns a key that the inflections and close derivations of `word` share. */
export const getWordStem = memoize((word): string => {
  const lower = word.toLowerCase().replace(/['’]s?$/, '');
  const lemma =
    getVerbReadings(lower).find(({ form }) => form !== 'base')?.lemma ?? toSingular(lower);
  return lemma
    .replace(/iz(?=e|ation)/, 'is')
    .replace(/(?<=.{3})our$/, 'or')
    .replace(
      /(?<=.{4})(ation|ate|ion|ity|ical|ic|ive|ment|ence|ent|ance|ant|ian|al|er|or|ly|e|y)$/,
      '',
    );
});

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+(?:['’]\p{L}+)?/gu) ?? [];
}

/** Returns the stems of the words of `text` that carry meaning. */
export const getContentStems = memoize((text): ReadonlySet<string> => {
  const words = splitWords(text.toLowerCase());
  return new Set(
    words.filter((word) => !isFunctionWord(word) && !LIGHT_WORDS.has(word)).map(getWordStem),
  );
});

export function countShared(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  if (first.size > second.size) return countShared(second, first);
  let count = 0;
  for (const stem of first) if (second.has(stem)) count += 1;
  return count;
}

/** Returns the share of the smaller of two stem sets that the other holds too. */
export function getOverlap(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  return countShared(first, second) / Math.max(1, Math.min(first.size, second.size));
}

/** Returns the key under which a term equals its plural, ignoring case, hyphens and an article. */
export const getTermKey = memoize((term): string => {
  const words = splitWords(term.toLowerCase().replace(/^(an?|the|to) /, ''));
  return words.map((word) => toSingular(word)).join(' ');
});

/** Returns whether the term key `key` occurs as whole words in `textKey`. */
export function containsKey(textKey: string, key: string): boolean {
  return ` ${textKey} `.includes(` ${key} `);
}
