import { splitWords } from '../../language/contentWords';
import { createWordSet } from '../../language/tokens';
import { NARRATOR_LABEL } from '../reading/readReferences';
import type { Character, Story } from '../types';
import { findNounSet } from './nounOptions';

const DISTRACTOR_COUNT = 3;
/** A capitalised noise, such as "Grrr", can pass for a name. */
const SOUND_WORD = /(\p{L})\1\1/u;
const RULERS = createWordSet('king raja sultan emperor tsar pharaoh chief ruler');
/** Nouns by which a story may refer to any other character. */
const GENERAL_NOUNS =
  createWordSet(`man woman boy girl child fellow lady lad youth maiden stranger friend
  visitor guest son daughter brother sister wife husband bride lass lassie maid creature mother father master bird animal beast narrator`);

export function isGeneralNoun(noun: string): boolean {
  return GENERAL_NOUNS.has(noun);
}

export function isGeneral({ noun }: Character): boolean {
  return isGeneralNoun(noun ?? '');
}

export function isAnimal({ noun, label }: Character): boolean {
  return findNounSet(noun ?? label.toLowerCase())?.kind === 'animal';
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
  const ages = [first, second].map(({ label }) => /\b(?:old|young)\b/.exec(label)?.[0]);
  if (first.noun === second.noun && ages.includes('old') && ages.includes('young')) return true;
  if (first === second || (first.noun !== null && first.noun === second.noun)) return false;
  if (sharesWord(first, second) || sharesWord(second, first)) return false;
  const genders = [first.gender, second.gender];
  if (first.gender !== second.gender && !genders.includes('unknown')) return true;
  if (first.noun === null && second.noun === null) {
    return !splitWords(first.label).some(
      (word) => word !== 'the' && splitWords(second.label).includes(word),
    );
  }
  // "The old man" often turns out to be one of the others in disguise.
  const isStranger = ({ noun }: Character): boolean =>
    /^(?:man|woman|stranger|fellow)$/.test(noun ?? '');
  if (
    [first, second].some(isStranger) &&
    [first, second].every((character) => character.noun !== null && !isAnimal(character))
  )
    return false;
  const areSpecific = [first, second].every(
    (character) => character.noun !== null && !isGeneral(character),
  );
  const isOwner = first.label.startsWith(second.label) || second.label.startsWith(first.label);
  const haveTrades = [first, second].every(({ noun }) => findNounSet(noun ?? '')?.kind === 'role');
  if (isOwner || (areSpecific && (isAnimal(first) || isAnimal(second) || haveTrades))) return true;
  return story.partners.get(first)?.has(second) ?? false;
}

/** True for "the old man" in a story that names a man who could be him. */
function isPossibleAlias(character: Character, story: Story): boolean {
  return (
    /^(?:man|woman|boy|girl|lad|lassie|lady|fellow|youth|maiden|child)$/.test(
      character.noun ?? '',
    ) &&
    story.characters.some(
      (other) =>
        other.noun === null &&
        other.mentionCount > character.mentionCount &&
        other.gender === character.gender &&
        !story.partners.get(character)?.has(other),
    )
  );
}

/** Returns the most prominent characters who pass `isEligible` and differ from `character` and each other. */
export function selectOtherCharacters(
  character: Character,
  story: Story,
  isEligible: (other: Character) => boolean,
): Character[] {
  if (isPossibleAlias(character, story)) return [];
  const actors = new Set(story.events.map(({ actor }) => actor));
  const chosen: Character[] = [];
  const ranked = story.characters
    .filter(
      (other) =>
        actors.has(other) &&
        !isPossibleAlias(other, story) &&
        (other.mentionCount > 1 ||
          (other.noun === null && story.partners.has(other) && !SOUND_WORD.test(other.label))) &&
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
