import { splitWords } from '../../language/contentWords';
import type { SourceSpan } from '../../types';
import { getEnglishShare } from '../dictionary';
import { findLanguageNames } from './identifyLanguage';
import type { Pair } from '../reading/readPairs';
import { getWordClass, type WordClass } from './wordClasses';

export interface Translation {
  /** The headword, without its other printed forms. */
  term: string;
  /** The term with its other printed forms. */
  printedTerm: string;
  /** The first English sense. */
  meaning: string;
  /** Every printed English sense. */
  senses: string;
  wordClass: WordClass;
  heading: string;
  source: SourceSpan;
}

const MIN_PAIR_COUNT = 4;
const MIN_FOREIGN_SHARE = 0.55;
const MAX_WORD_COUNT = 8;
const HEADER =
  /^(?:english|anglais|ingl[eé]s|englisch|inglese|saesneg|meaning|translation|definition)$/i;
const STRESS_MARK = /(?<=\p{L})[´′ˈ](?=\p{L})/gu;
const CROSS_REFERENCE = /^(?:see|cf|p\.p|pres|pret|pl|past|plural|dim|abbr)\b\.? /i;

function isTranslation(foreign: string, english: string): boolean {
  return getEnglishShare(foreign) < 0.75 && getEnglishShare(english.split(';')[0] ?? '') >= 0.75;
}

function removeAsides(text: string): string {
  return text
    .replace(/ ?[([][^)\]]*[)\]]?/g, '')
    .replace(/(?<!\.)\.$/, '')
    .trim();
}

function createTranslation(pair: Pair, foreign: string, english: string): Translation[] {
  const senses = removeAsides(english);
  // A comma separates senses or forms in a list of words, but not in a sentence.
  const isSentence =
    /^[¿¡]?\p{Lu}/u.test(english) &&
    /^[¿¡]?\p{Lu}/u.test(foreign) &&
    senses.includes(',') === foreign.includes(',');
  const getFirst = (text: string): string =>
    (text.split(isSentence ? /;| \/ / : /[,;]| ?\/ ?|(?<=^\S+) or (?=\S+$)/)[0] ?? '').trim();
  const [term, meaning] = [
    getFirst(removeAsides(foreign).replace(STRESS_MARK, '')),
    getFirst(senses),
  ];
  const isWellFormed = (text: string): boolean =>
    /^[¿¡]?\p{L}[\p{L}\p{M}'’ ,.…?!-]*$/u.test(text) &&
    !/--|[?!] \p{Ll}|(?:^| )\p{Ll} \p{Ll} /u.test(text) &&
    splitWords(text).length <= MAX_WORD_COUNT;
  const isHeader =
    HEADER.test(meaning) &&
    (findLanguageNames(term).length > 0 || getEnglishShare(term) === 1 || HEADER.test(term));
  const isName = /^\p{Lu}/u.test(term) && pair.layout === 'comma' && pair.label === '';
  if (
    !isWellFormed(term) ||
    !(isWellFormed(meaning) || pair.layout === 'numeral') ||
    getEnglishShare(meaning) < 1
  )
    return [];
  if (isHeader || isName || CROSS_REFERENCE.test(senses)) return [];
  const wordClass = getWordClass(meaning, foreign, pair);
  return [
    {
      term,
      printedTerm: foreign,
      meaning,
      senses,
      wordClass,
      heading: pair.heading,
      source: pair.source,
    },
  ];
}

/** Returns the pairs of each layout in which one side is mostly foreign and the other English. */
export function readTranslations(pairs: readonly Pair[]): Translation[] {
  const layouts = [...new Set(pairs.map(({ layout }) => layout))];
  return layouts.flatMap((layout) => {
    const group = pairs.filter((pair) => pair.layout === layout);
    const forward = group.filter(({ left, right }) => isTranslation(left, right));
    const backward = group.filter(({ left, right }) => isTranslation(right, left));
    const count = forward.length + backward.length;
    if (count < MIN_PAIR_COUNT || count < group.length * MIN_FOREIGN_SHARE) return [];
    const isOneWay = Math.min(forward.length, backward.length) <= count * 0.1;
    return group.flatMap((pair) => {
      const { left, right } = pair;
      if (forward.includes(pair))
        return isOneWay && forward.length < backward.length
          ? []
          : createTranslation(pair, left, right);
      if (backward.includes(pair))
        return isOneWay && backward.length < forward.length
          ? []
          : createTranslation(pair, right, left);
      // A foreign word that is also an English one, such as "chat", follows the rest of its list.
      const [foreign, english] = forward.length > backward.length ? [left, right] : [right, left];
      // Without a grammar label, English words around a comma are wrapped prose.
      const isPlainEntry =
        isOneWay &&
        (layout !== 'comma' || pair.label !== '') &&
        splitWords(foreign).length <= 2 &&
        splitWords(english.replace(/;.*/, '')).length <= 3 &&
        !/^\p{Lu}.*:/u.test(left);
      return isPlainEntry && /^\p{Ll}/u.test(foreign)
        ? createTranslation(pair, foreign, english)
        : [];
    });
  });
}
