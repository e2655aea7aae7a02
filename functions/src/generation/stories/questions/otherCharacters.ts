import { splitWords } from '../../language/contentWords';
import { createWordSet, isNoun, isWord, type Token } from '../../language/tokens';
import { NARRATOR_LABEL } from '../reading/findCharacters';
import type { Character, Story } from '../types';
import { findNounSet } from './nounOptions';

const DISTRACTOR_COUNT = 3;
const RULERS = createWordSet('king raja sultan emperor tsar pharaoh chief ruler');
/** Nouns by which a story may refer to any other character. */
const GENERAL_NOUNS =
  createWordSet(`man woman boy girl child fellow lady lad youth maiden stranger friend
  visitor guest son daughter brother sister wife husband bride lass lassie maid creature mother father master bird animal beast narrator`);

export function isGeneral({ noun }: Character): boolean {
  return noun !== null && GENERAL_NOUNS.has(noun);
}

export function isAnimal({ noun, label }: Character): boolean {
  return findNounSet(noun ?? label.toLowerCase())?.kind === 'animal';
}

/** True when `actor` does something to `other`, or the two are listed together. */
function actsOn(actor: Character, other: Character, story: Story): boolean {
  return story.events.some(({ actor: eventActor, subject, verbs, complement, sentence }) => {
    const isAmong = (character: Character, tokens: readonly Token[]): boolean =>
      (story.mentions[sentence.index] ?? []).some(
        (mention) =>
          mention.character === character &&
          tokens.some((token) => token === sentence.tokens[mention.end - 1]),
      );
    const isDescription = verbs.some(({ lemma }) =>
      ['be', 'become', 'call', 'name'].includes(lemma),
    );
    const areListed =
      subject.some((token) => isWord(token, 'and')) &&
      isAmong(actor, subject) &&
      isAmong(other, subject);
    return (
      areListed ||
      (eventActor === actor && subject.length > 0 && !isDescription && isAmong(other, complement))
    );
  });
}

/** True when the two are named subjects of one sentence, or one answers the other. */
function takeTurns(first: Character, second: Character, { events }: Story): boolean {
  const named = events.filter(({ actor, subject }) => actor !== null && subject.some(isNoun));
  return named.some((event, index) => {
    const next = named[index + 1];
    const actors = [event.actor, next?.actor];
    if (!next || !actors.includes(first) || !actors.includes(second)) return false;
    const isReply =
      /^(?:answer|reply)$/.test(next.verbs.at(-1)?.lemma ?? '') &&
      event.sentence.quotationAfter !== null;
    return (
      next.sentence === event.sentence ||
      (isReply && next.sentence.index === event.sentence.index + 1)
    );
  });
}

/** True for "the mother" beside "the mother goat", and "the king" beside "Sultan Omar". */
function sharesWord({ noun }: Character, { label }: Character): boolean {
  const words = splitWords(label.toLowerCase().replace(/^.*['’]s /, ''));
  return (
    noun !== null &&
    (words.includes(noun) || (RULERS.has(noun) && words.some((word) => RULERS.has(word))))
  );
}

/** True only when the story shows that `first` and `second` are not one character under two names. */
function areDistinct(first: Character, second: Character, story: Story): boolean {
  if (first === second || (first.noun !== null && first.noun === second.noun)) return false;
  if (sharesWord(first, second) || sharesWord(second, first)) return false;
  const genders = [first.gender, second.gender];
  if (first.gender !== second.gender && !genders.includes('unknown')) return true;
  if (first.noun === null && second.noun === null) {
    return !splitWords(first.label).some(
      (word) => word !== 'the' && splitWords(second.label).includes(word),
    );
  }
  const areSpecific = [first, second].every(
    (character) => character.noun !== null && !isGeneral(character),
  );
  const isOwner = first.label.startsWith(second.label) || second.label.startsWith(first.label);
  const areBothProminent = Math.min(first.mentionCount, second.mentionCount) > 1;
  if (isOwner || (areSpecific && (isAnimal(first) || isAnimal(second) || areBothProminent)))
    return true;
  return (
    actsOn(first, second, story) || actsOn(second, first, story) || takeTurns(first, second, story)
  );
}

/** Returns the most prominent characters who pass `isEligible` and differ from `character` and each other. */
export function selectOtherCharacters(
  character: Character,
  story: Story,
  isEligible: (other: Character) => boolean,
): Character[] {
  const actors = new Set(story.events.map(({ actor }) => actor));
  const chosen: Character[] = [];
  const ranked = story.characters
    .filter(
      (other) =>
        actors.has(other) &&
        (other.noun === null || other.mentionCount > 1) &&
        (other.gender === 'plural') === (character.gender === 'plural'),
    )
    .filter((other) => other.label !== NARRATOR_LABEL || other.mentionCount > 5)
    .sort((first, second) => second.mentionCount - first.mentionCount);
  for (const other of ranked) {
    if (chosen.length === DISTRACTOR_COUNT) break;
    if (
      isEligible(other) &&
      [character, ...chosen].every((known) => areDistinct(known, other, story))
    )
      chosen.push(other);
  }
  return chosen;
}

/** True when `text` names `character`, which rules the character out as an option. */
export function isNamedIn(character: Character, text: string): boolean {
  const words = splitWords(text.toLowerCase()).map((word) => word.replace(/['’]s$/, ''));
  const nameWords = character.noun ? [character.noun] : splitWords(character.label.toLowerCase());
  return nameWords.some((word) => !['the', 'mr', 'mrs'].includes(word) && words.includes(word));
}
