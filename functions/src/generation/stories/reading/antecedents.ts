import { joinSpans } from '../../analysis/clauses';
import type { Token } from '../../language/tokens';
import type { Character, Gender, StoryEvent, StorySentence } from '../types';
import { getPronounGender, NARRATOR_LABEL } from './readReferences';

/** A character, or an unidentified "he" or "she", that a later pronoun may refer to. */
export interface Antecedent {
  character: Character | null;
  label: string;
  gender: Gender;
  sentence: StorySentence;
  /** Offset in the sentence. */
  offset: number;
  isSubject: boolean;
  /** The sentence that last named the character. */
  namingSentence: StorySentence;
}

const MAX_SENTENCE_DISTANCE = 2;
const RIVAL_DISTANCE = 6;
const SPEECH_TAG_DISTANCE = 4;

function canReferTo(gender: Gender, antecedent: Antecedent): boolean {
  const isCompatible = antecedent.gender === gender || antecedent.gender === 'unknown';
  return isCompatible && antecedent.character?.label !== NARRATOR_LABEL;
}

/** Returns the one character of `gender` that the story has had in view for a long stretch. */
function findSoleCandidate(gender: Gender, history: readonly Antecedent[]): Antecedent | null {
  const named = history.filter(
    (other) =>
      other.character !== null &&
      other.namingSentence === other.sentence &&
      canReferTo(gender, other),
  );
  const latest = named.findLast((other) => other.gender === gender);
  const rivals = named.filter(
    (other) =>
      other.character !== latest?.character &&
      other.sentence.index >= (latest?.sentence.index ?? 0) - RIVAL_DISTANCE &&
      (other.gender === gender || other.isSubject),
  );
  return latest && rivals.length === 0 ? latest : null;
}

/** Returns the antecedent of `pronoun` only when no other character could be meant. */
export function findAntecedent(
  pronoun: Token,
  sentence: StorySentence,
  history: readonly Antecedent[],
): Antecedent | null {
  const gender = getPronounGender(pronoun) ?? 'unknown';
  const earlier = history.filter(
    (other) => other.sentence !== sentence || other.offset < pronoun.start,
  );
  const maxDistance = sentence.quotationBefore ? SPEECH_TAG_DISTANCE : MAX_SENTENCE_DISTANCE;
  const recent = earlier.filter(
    (other) => canReferTo(gender, other) && sentence.index - other.sentence.index <= maxDistance,
  );
  const latest = recent.at(-1);
  if (!latest?.character) return findSoleCandidate(gender, earlier);
  const hasRival = recent.some(({ character }) => character !== latest.character);
  // A new paragraph of dialogue usually changes the speaker.
  const startsTurn =
    sentence.quotationBefore !== null &&
    joinSpans(latest.sentence.source, sentence.source) === null;
  if (latest.isSubject && !startsTurn) return latest;
  return hasRival ||
    (latest.gender === 'unknown' && !latest.isSubject && latest.sentence !== sentence)
    ? findSoleCandidate(gender, earlier)
    : latest;
}

/** Returns the only character in view, other than the actor, who could be the object of `event`. */
export function findObject(
  gender: Gender,
  { actor, sentence, verbs }: StoryEvent,
  history: readonly Antecedent[],
): Antecedent | null {
  const others = history.filter(
    (other) =>
      other.character !== actor &&
      canReferTo(gender, other) &&
      (other.sentence === sentence
        ? other.offset < (verbs[0]?.start ?? 0)
        : sentence.index - other.sentence.index <= MAX_SENTENCE_DISTANCE),
  );
  const latest = others.at(-1);
  const isOnly = others.every(({ character }) => character === latest?.character);
  return latest?.character?.noun === null && latest.gender === gender && isOnly ? latest : null;
}
