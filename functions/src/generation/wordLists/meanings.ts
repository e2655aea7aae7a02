import { splitWords } from '../language/contentWords';
import { toSingular } from '../language/inflection';
import { createWordSet } from '../language/tokens';
import {
  areSynonyms,
  getFrequency,
  getNounSynset,
  getSenses,
  type PartOfSpeech,
} from '../language/wordNet';
import { isFunctionWord } from '../language/wordReadings';

const GRAMMAR_WORDS = createWordSet("the a an to some it's it is i my of");
/** Everyday synonyms that WordNet keeps apart. */
const SYNONYM_SETS = [
  'hello hi hey greetings',
  'goodbye bye farewell',
  'mum mom mother mummy',
  'dad father daddy',
  'house home',
  'road street way path',
  'jumper sweater pullover',
  'trousers pants',
  'hat cap',
  'coat jacket',
  'shirt blouse',
  'look see watch',
  'listen hear',
  'say tell speak talk',
  'like love',
  'big large great huge tall enormous',
  'small little tiny short',
  'pretty beautiful lovely handsome nice',
  'happy glad cheerful joyful pleased',
  'sad unhappy miserable',
  'hot warm',
  'cold cool chilly',
  'town city',
  'war battle fight',
  'evening night',
  'sea ocean',
  'man husband',
  'woman wife lady',
  'child boy girl',
  'good well fine',
  'walk go travel',
  'dinner supper tea',
  'shop store',
  'pupil student',
  'make do',
  'now presently',
  'soon presently shortly',
  'lately recently',
].map(createWordSet);

/** Returns the word class that `word` most often has, or null for a function word or a non-word. */
export function getUsualWordClass(word: string): PartOfSpeech | null {
  const [best] = (['noun', 'adjective', 'verb', 'adverb'] as const)
    .map((wordClass) => ({
      wordClass,
      frequency: getFrequency(wordClass === 'noun' ? toSingular(word) : word, wordClass),
    }))
    .sort((first, second) => second.frequency - first.frequency);
  return best && best.frequency > 0 && !isFunctionWord(word.toLowerCase()) ? best.wordClass : null;
}

function listKeyWords(text: string): string[] {
  const words = splitWords(text.toLowerCase());
  const keyWords = words.filter((word) => !GRAMMAR_WORDS.has(word));
  return (keyWords.length > 0 ? keyWords : words).map(toSingular);
}

function isKindOf(word: string, category: string): boolean {
  const [sense] = getSenses(word, 'noun');
  const parents = sense ? getNounSynset(sense.synsetOffset).hypernymOffsets : [];
  return getSenses(category, 'noun').some(({ synsetOffset }) => parents.includes(synsetOffset));
}

function areWordsClose(first: string, second: string): boolean {
  return (
    first === second ||
    SYNONYM_SETS.some((set) => set.has(first) && set.has(second)) ||
    areSynonyms(first, second) ||
    isKindOf(first, second) ||
    isKindOf(second, first)
  );
}

/** True when one English text could stand for the other. Each may list senses, as in "way, road". */
export function areMeaningsClose(first: string, second: string): boolean {
  const listSenses = (text: string): string[][] =>
    text
      .split(/[,;/]/)
      .map(listKeyWords)
      .filter(({ length }) => length > 0);
  const covers = (words: string[], others: string[]): boolean =>
    words.every((word) => others.some((other) => areWordsClose(word, other)));
  return listSenses(first).some((words) =>
    listSenses(second).some((others) => covers(words, others) || covers(others, words)),
  );
}
