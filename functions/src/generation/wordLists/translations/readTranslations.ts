import { splitWords } from '../../language/contentWords';
import type { SourceSpan } from '../../types';
import { getEnglishShare, isEnglishWord } from '../dictionary';
import { findLanguageNames } from './identifyLanguage';
import { ARTICLE } from '../reading/readListLines';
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
const GRAMMAR_NOTE =
  /^(?:\p{L}{1,5}\. )+of |\b(?:participle|tense|plural|singular|feminine|imperative) of /iu;
/** A German plural ending or umlaut after its noun, as in "der Baum – ä e" and "die Tür -en". */
const PLURAL_NOTE =
  /(?<=^(?:der|die|das) \p{Lu}\p{L}+) (?:[–-] ?[¨äöü]?|¨-?) ?(?:e[nr]?|n|nen|se?)?$/u;
/** Typed for "ß" on a keyboard that lacks it. */
const BETA_IN_LATIN_WORD = /(?<=[a-zäöü])β/g;

/** True when `term` runs on into its English meaning, because `pair` was split too late. */
function containsGloss(term: string, { layout, label }: Pair): boolean {
  const [firstWord = '', ...otherWords] = term.split(' ');
  const wordAfterParticle = / (?:to|the|of|and|with) (\p{L}+)/u.exec(term)?.[1];
  if (isEnglishWord(wordAfterParticle ?? '')) return true;
  // A comma also separates English senses, so it is weak evidence for the end of the term.
  return (
    layout === 'comma' &&
    label === '' &&
    !ARTICLE.test(firstWord) &&
    isEnglishWord(otherWords.at(-1) ?? '')
  );
}

function isTranslation(foreign: string, english: string): boolean {
  // Foreign examples can follow the first sense of the English side.
  const isEnglish = (text: string): boolean => getEnglishShare(text.split(';')[0] ?? '') >= 0.75;
  return !isEnglish(foreign) && isEnglish(english);
}

function removeAsides(text: string): string {
  return text
    .replace(/ ?[([][^)\]]*[)\]]?/g, '')
    .replace(/(?<!\.)\.$/, '')
    .trim();
}

function createTranslation(pair: Pair, foreign: string, english: string): Translation[] {
  const senses = removeAsides(english);
  const forms = removeAsides(foreign)
    .replace(STRESS_MARK, '')
    .replace(BETA_IN_LATIN_WORD, 'ß')
    .replace(PLURAL_NOTE, '');
  // A comma separates senses or forms in a list of words, but not in a sentence.
  const isSentence =
    /^[¿¡]?\p{Lu}/u.test(english) &&
    /^[¿¡]?\p{Lu}/u.test(foreign) &&
    senses.includes(',') === foreign.includes(',');
  const getFirst = (text: string): string =>
    (text.split(isSentence ? /;| \/ / : /[,;]| ?\/ ?|(?<=^\S+) or (?=\S+$)/)[0] ?? '').trim();
  const [term, meaning] = [getFirst(forms), getFirst(senses)];
  const isWellFormed = (text: string): boolean =>
    /^[¿¡]?\p{L}[\p{L}\p{M}'’ ,.…?!-]*$/u.test(text) &&
    !/--|[?!] \p{Ll}|(?:^| )\p{Ll} \p{Ll} /u.test(text) &&
    splitWords(text).length <= MAX_WORD_COUNT;
  const isHeader =
    HEADER.test(meaning) &&
    (findLanguageNames(term).length > 0 || getEnglishShare(term) === 1 || HEADER.test(term));
  const isName =
    /^\p{Lu}/u.test(term) &&
    ((pair.layout === 'comma' && pair.label === '') ||
      (pair.layout === 'unpunctuated' && /^\p{Lu}/u.test(meaning)));
  // The first form of "el/la artista" is an article without its noun.
  const isCutArticle = ARTICLE.test(term) && forms.includes(' ') && !/^(?:the|an?)$/i.test(meaning);
  if (
    !isWellFormed(term) ||
    !(isWellFormed(meaning) || pair.layout === 'numeral') ||
    getEnglishShare(meaning) < 1
  )
    return [];
  if (isHeader || isName || isCutArticle || containsGloss(term, pair)) return [];
  if (CROSS_REFERENCE.test(senses) || GRAMMAR_NOTE.test(meaning)) return [];
  const wordClass = getWordClass(meaning, forms, pair);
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
  const countPairs = (layout: string): number =>
    pairs.filter((pair) => pair.layout === layout).length;
  // In a list that has no punctuation after its headwords, a comma separates senses.
  const layouts = [...new Set(pairs.map(({ layout }) => layout))].filter(
    (layout) => layout !== 'comma' || countPairs('comma') > countPairs('unpunctuated'),
  );
  return layouts.flatMap((layout) => {
    const group = pairs.filter((pair) => pair.layout === layout);
    const forward = group.filter(({ left, right }) => isTranslation(left, right));
    const backward = group.filter(({ left, right }) => isTranslation(right, left));
    const count = forward.length + backward.length;
    if (count < MIN_PAIR_COUNT || count < group.length * MIN_FOREIGN_SHARE) return [];
    const isOneWay = Math.min(forward.length, backward.length) <= count * 0.1;
    return group.flatMap((pair, index) => {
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
      const isAlphabetisedVerb = right.startsWith('to ') && left[0] === group[index - 1]?.left[0];
      // Other English words around a comma are wrapped prose, unless they have a grammar label.
      const isPlainEntry =
        isOneWay &&
        (layout !== 'comma' || pair.label !== '' || isAlphabetisedVerb) &&
        splitWords(foreign).length <= 2 &&
        splitWords(english.replace(/;.*/, '')).length <= 3 &&
        !/^\p{Lu}.*:/u.test(left);
      return isPlainEntry && /^\p{Ll}/u.test(foreign)
        ? createTranslation(pair, foreign, english)
        : [];
    });
  });
}
