import { memoize } from '../../language/memoize';
import { createWordSet, isWord, type Token } from '../../language/tokens';
import { getNounSynset, getSenses } from '../../language/wordNet';
import { isKindOf } from '../../terms/semanticClass';
import type { Gender } from '../types';

const MALE_WORDS =
  createWordSet(`mr. mr sir lord king prince emperor man boy father dad daddy papa son
  brother uncle grandfather grandpa grandad husband nephew lad fellow gentleman master landlord
  wizard monk raja sultan boyfriend parson duke rooster cock bull fisherman huntsman policeman postman headmaster
  appa abba abbu baba dada ajja thatha bhaiya stepfather grandson`);
const FEMALE_WORDS =
  createWordSet(`mrs. mrs miss ms lady queen princess empress woman girl mother mum
  mom mummy mama daughter sister aunt auntie grandmother grandma granny wife niece lass lassie girlfriend maiden maid witch
  widow stepmother godmother bride hen duchess mistress landlady amma ammi ma aunty nani dadi ajji didi gogo rani
  goddess granddaughter`);
/** Nouns that count as animate whatever their first WordNet sense is. */
const ANIMATE_NOUNS = createWordSet(
  'giant dragon monster fairy tiger chicken robot people crowd builder troll ogre ghost',
);
export const VAGUE_NOUNS = createWordSet(
  'egg voice last latter former white black same have character member eldest youngest person one thing creature somebody rest dear great well whole back head hand',
);
export const FILE_NUMBERS = {
  animal: 5,
  artifact: 6,
  food: 13,
  group: 14,
  location: 15,
  object: 17,
  person: 18,
};

export function getPronounGender(token: Token | undefined): Gender | null {
  if (isWord(token, 'he', 'him', 'his', 'himself')) return 'male';
  return isWord(token, 'she', 'her', 'herself') ? 'female' : null;
}

export function getWordGender(tokens: readonly Token[]): Gender {
  if (tokens.some(({ lemma }) => MALE_WORDS.has(lemma.replace(/.*-/, '')))) return 'male';
  return tokens.some(({ lemma }) => FEMALE_WORDS.has(lemma.replace(/.*-/, '')))
    ? 'female'
    : 'unknown';
}

export function isAnimalNoun(noun: string): boolean {
  return getSenses(noun, 'noun')[0]?.fileNumber === FILE_NUMBERS.animal;
}

export const isAnimateNoun = memoize((noun): boolean => {
  const lemma = noun.replace(/.*-/, '');
  if (MALE_WORDS.has(lemma) || FEMALE_WORDS.has(lemma) || ANIMATE_NOUNS.has(lemma)) return true;
  const senses = getSenses(lemma, 'noun').filter(
    ({ synsetOffset }) => !getNounSynset(synsetOffset).isInstance,
  );
  // WordNet files hooves and feathers with the animals.
  const isAnimal = senses[0]?.fileNumber === FILE_NUMBERS.animal && isKindOf(lemma, 'animal');
  const isPerson = senses[0]?.fileNumber === FILE_NUMBERS.person;
  return (isAnimal || isPerson) && !VAGUE_NOUNS.has(lemma);
});
