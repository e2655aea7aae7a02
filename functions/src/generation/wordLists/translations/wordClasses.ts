import { splitWords } from '../../language/contentWords';
import { getFrequency } from '../../language/wordNet';
import { getWordReadings } from '../../language/wordReadings';
import { getUsualWordClass } from '../meanings';
import type { Pair } from '../reading/readPairs';

export type WordClass = 'noun' | 'verb' | 'adjective' | 'adverb' | 'number' | 'phrase' | 'word';

const ARTICLE_AND_NOUN = /^(?:(?:l[aeo]s?|el|il|der|die|das|une?|una|eine?) |l['’])\S+(?:$|,| \()/i;
/** Principal parts, as in "portō, portāre". */
const LATIN_VERB = /^\p{L}+[oō], -?\p{L}*[aeiāēī]re(?:,|$)/u;
const LATIN_ADJECTIVE = /, -?\p{L}*a, -?\p{L}*um$/u;

/** Classes an entry by its English `meaning`, and by the forms and labels printed with it. */
export function getWordClass(
  meaning: string,
  printedTerm: string,
  { label, heading }: Pair,
): WordClass {
  const words = splitWords(meaning);
  if (meaning.startsWith('to ') && !/^to (?:the|a) /.test(meaning)) return 'verb';
  if (words.every((word) => getWordReadings(word.toLowerCase())[0]?.tag === 'number'))
    return 'number';
  if (
    /[?!]$/.test(meaning) ||
    /\b(?:I|you|he|she|we|they|is|are|am|it|please|thanks?|hello|goodbye)\b|^good \w/i.test(meaning)
  )
    return 'phrase';
  if (/^(?:the|an?|my) /i.test(meaning) || /^(?:n|m|f)/i.test(label))
    return words.length > 3 ? 'phrase' : 'noun';
  if (ARTICLE_AND_NOUN.test(printedTerm)) return 'noun';
  if (/^v/i.test(label) || LATIN_VERB.test(printedTerm)) return 'verb';
  if (/^adj/i.test(label) || LATIN_ADJECTIVE.test(printedTerm)) return 'adjective';
  const named = /^(noun|verb|adjective|adverb)s$/i.exec(heading)?.[1]?.toLowerCase() as
    WordClass | undefined;
  const head = words.at(-1) ?? '';
  const isExampleNoun =
    named === 'adjective' &&
    words.length === 1 &&
    getUsualWordClass(head) === 'noun' &&
    getFrequency(head, 'adjective') === 0;
  if (named && !isExampleNoun) return named;
  if (words.length > 2) return 'phrase';
  const usualClass = getUsualWordClass(head) ?? 'word';
  // Except in Latin, lists print verbs with "to", so a bare "bear" or "dress" is the noun.
  return usualClass === 'verb' &&
    !/^[^ ,]+ō(?:,|$)/.test(printedTerm) &&
    getFrequency(head, 'noun') > 0
    ? 'noun'
    : usualClass;
}
