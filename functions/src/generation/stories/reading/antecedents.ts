import type { Character, Gender, StorySentence } from '../types';
import { isAnimalNoun } from './animacy';
import { NARRATOR_LABEL } from './readReferences';

/** A character, or an unidentified "he" or "she", that a later pronoun may refer to. */
export interface Antecedent {
  character: Character | null;
  label: string;
  gender: Gender;
  sentence: StorySentence;
  /** Offset in the sentence. */
  offset: number;
  role: keyof typeof ROLE_WEIGHTS;
  /** The sentence that last named the character. */
  namingSentence: StorySentence;
}

export interface PronounQuery {
  gender: Gender;
  sentence: StorySentence;
  offset: number;
  /** The other participants of the pronoun's clause. */
  excluded: readonly (Character | null)[];
  /** True in the tag of a speech that opens a paragraph after other speech, where the speaker usually changes. */
  isNewTurn: boolean;
  /** The subject of the clause that the pronoun's clause explains or follows from. */
  governor: Character | null;
}

const ROLE_WEIGHTS = {
  subject: 1,
  subordinate: 0.75,
  object: 0.55,
  other: 0.3,
  owner: 0.2,
  possessor: 0.8,
};
const SENTENCE_DECAY = 0.45;
const MAX_SENTENCE_DISTANCE = 6;
const TURN_DISTANCE = 3;
const UNKNOWN_GENDER_WEIGHTS = { name: 0.7, noun: 0.55 };

const MIN_ANIMAL_MENTION_COUNT = 5;
const MIN_SALIENCE_RATIO = 2;

/** True for an animal that is seldom mentioned. After "the horse fell", "he" is its rider. */
function isMinorAnimal(character: Character | null): boolean {
  return (
    character?.noun != null &&
    isAnimalNoun(character.noun) &&
    character.gender === 'unknown' &&
    character.mentionCount < MIN_ANIMAL_MENTION_COUNT
  );
}

function getSalience(antecedent: Antecedent, { sentence }: PronounQuery): number {
  return (
    ROLE_WEIGHTS[antecedent.role] *
    SENTENCE_DECAY ** (sentence.index - antecedent.sentence.index) *
    (antecedent.gender === 'unknown'
      ? UNKNOWN_GENDER_WEIGHTS[antecedent.character?.noun ? 'noun' : 'name']
      : 1)
  );
}

/** Returns the latest mention of the only character that the grammar or the cast leaves possible. */
function findCertainAntecedent(
  { sentence, governor, gender }: PronounQuery,
  compatible: readonly Antecedent[],
): Antecedent | undefined {
  const known = compatible.filter(({ character }) => character !== null);
  const inSentence = known.filter((other) => other.sentence === sentence);
  if (
    governor &&
    inSentence.length > 0 &&
    inSentence.every(({ character }) => character === governor) &&
    !isMinorAnimal(governor)
  )
    return inSentence.at(-1);
  const possible = known.filter(
    (other) =>
      other.gender === gender ||
      (other.role === 'subject' && sentence.index - other.sentence.index <= MAX_SENTENCE_DISTANCE),
  );
  const latest = possible.at(-1);
  if (compatible.at(-1)?.role === 'possessor') return undefined;
  return latest?.gender === gender &&
    possible.every(({ character }) => character === latest.character)
    ? latest
    : undefined;
}

/**
 * Returns the latest mention of the most salient character that fits `query`, or null unless that
 * character is `MIN_SALIENCE_RATIO` times as salient as any other.
 */
export function findAntecedent(
  query: PronounQuery,
  history: readonly Antecedent[],
): Antecedent | null {
  const getDistance = (other: Antecedent): number => query.sentence.index - other.sentence.index;
  // A character whom an earlier pronoun gave the other gender is ruled out.
  const ruledOut = history
    .filter(({ gender }) => ![query.gender, 'unknown'].includes(gender))
    .map(({ character }) => character);
  const compatible = history.filter(
    (other) =>
      [query.gender, 'unknown'].includes(other.gender) &&
      (other.character === null || !ruledOut.includes(other.character)) &&
      other.character?.label !== NARRATOR_LABEL &&
      (other.character === null || !query.excluded.includes(other.character)) &&
      (getDistance(other) > 0 || other.offset < query.offset),
  );
  const certain = findCertainAntecedent(query, compatible);
  if (certain) return certain;
  const candidates = compatible
    .filter((other) => getDistance(other) <= MAX_SENTENCE_DISTANCE)
    .sort((first, second) => getSalience(second, query) - getSalience(first, query));
  const [best] = candidates;
  if (!best?.character || isMinorAnimal(best.character)) return null;
  const isAlternative = (other: Antecedent): boolean =>
    other.character !== best.character &&
    (getSalience(other, query) * MIN_SALIENCE_RATIO > getSalience(best, query) ||
      // In "When Tom's father left, he cried", either of them may have cried.
      (other.role === 'owner' &&
        getDistance(other) === 0 &&
        (best.role === 'subordinate' || getDistance(best) > 0)) ||
      (query.isNewTurn &&
        getDistance(other) <= TURN_DISTANCE &&
        (other.gender !== 'unknown' || other.role === 'subject')));
  const isWeak = best.gender === 'unknown' && (best.role !== 'subject' || getDistance(best) > 1);
  // After "the ox would not", "she" is more likely the woman of an earlier scene than the ox.
  const hasGenderedAlternative =
    best.gender === 'unknown' &&
    getDistance(best) > 0 &&
    best.character.noun !== null &&
    (query.gender === 'female' || isAnimalNoun(best.character.noun)) &&
    history.some(
      (other) =>
        other.gender === query.gender &&
        other.character !== null &&
        other.character !== best.character,
    );
  if (hasGenderedAlternative || candidates.some(isAlternative) || (isWeak && getDistance(best) > 0))
    return null;
  return (
    history.findLast((other) => other.character === best.character && candidates.includes(other)) ??
    null
  );
}
