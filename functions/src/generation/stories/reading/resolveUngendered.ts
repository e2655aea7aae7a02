import { isWord } from '../../language/tokens';
import type { Actor, Mention, StoryClause, StoryEvent } from '../types';
import { getPronounGender, isAnimalNoun, isAnimateNoun } from './animacy';
import { NARRATOR_LABEL } from './readReferences';

const MAX_SENTENCE_DISTANCE = 2;
const IMPERSONAL_VERB =
  /^(?:be|seem|happen|take|become|get|rain|grow|look|turn|make|have|fall|begin|start)$/;

function hasSubject({ subject }: StoryClause, pronoun: string): boolean {
  return subject.length === 1 && isWord(subject[0], pronoun);
}

/** Returns the two characters of "the hare and the fox ran" as one actor. */
export function resolvePair(
  { subject, sentence }: StoryClause,
  mentions: readonly Mention[],
  earlier: readonly StoryEvent[],
): Actor | null {
  const labels = mentions
    .filter(({ end }) =>
      subject.some((token) => token === sentence.tokens[end - 1] && token.tag !== 'possessive'),
    )
    .map(({ character }) => character.label);
  const isPair =
    labels.length === 2 &&
    labels[0] !== labels[1] &&
    subject.filter((token) => isWord(token, 'and', ',')).length === 1;
  // In "Ann, Ben and Cy ran" the pair is only the end of a list.
  const before = sentence.tokens.filter(({ start }) => start < (subject[0]?.start ?? 0));
  const isListEnd = isWord(before.at(-1), ',') && before.at(-2)?.tag === 'proper';
  if (!isPair || labels.includes(NARRATOR_LABEL) || isListEnd) return null;
  const label = labels.join(' and ');
  const actor = earlier.find((event) => event.actorLabel === label)?.actor ?? {
    label,
    noun: null,
    gender: 'plural',
    mentionCount: 1,
  };
  return { actor, actorLabel: label, namingSentence: sentence };
}

/** Returns the group that was the latest plural subject, when nobody else can be among "they". */
export function resolveThey(clause: StoryClause, earlier: readonly StoryEvent[]): Actor | null {
  if (!hasSubject(clause, 'they')) return null;
  const index = earlier.findLastIndex(
    ({ actor, subject }) => actor?.gender === 'plural' || subject.some(({ isPlural }) => isPlural),
  );
  const group = earlier[index];
  if (
    group?.actor?.gender !== 'plural' ||
    clause.sentence.index - group.sentence.index > MAX_SENTENCE_DISTANCE
  )
    return null;
  const hasAlternative = earlier
    .slice(index)
    .flatMap(({ complement }) => complement)
    .some(
      ({ isPlural, lemma, tag }) =>
        isPlural === true &&
        tag === 'noun' &&
        (isAnimateNoun(lemma) || clause.verbs[0]?.lemma === 'be'),
    );
  // "They" can take in a character who has acted since, unless that character is now the object.
  const hasOtherActor = earlier.slice(index + 1).some(({ actor }) => actor !== null);
  return hasAlternative || (hasOtherActor && !getPronounGender(clause.complement[0]))
    ? null
    : group;
}

/** Returns the animal that was the subject just before an "it" that acts. */
export function resolveIt(clause: StoryClause, previous: StoryEvent | undefined): Actor | null {
  if (!hasSubject(clause, 'it') || IMPERSONAL_VERB.test(clause.verbs.at(-1)?.lemma ?? ''))
    return null;
  const isAnimal = previous?.actor?.gender === 'unknown' && isAnimalNoun(previous.actor.noun ?? '');
  return isAnimal &&
    clause.sentence.index - previous.sentence.index <= 1 &&
    previous.complement.every(({ tag }) => tag !== 'noun')
    ? previous
    : null;
}
