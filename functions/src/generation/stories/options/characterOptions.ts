import { getWordStem, splitWords } from '../../language/contentWords';
import { shuffleSeeded } from '../../language/seededRandom';
import { capitalize, toPlural } from '../../language/inflection';
import { createWordSet } from '../../language/tokens';
import { isKindOf } from '../../terms/semanticClass';
import { NARRATOR_LABEL } from '../reading/readReferences';
import type { Character, Gender, Story } from '../types';
import { DISTRACTOR_COUNT } from './formatOptions';
import { findNounSet } from './nounSets';

const MIN_DISTRACTOR_COUNT = 2;
const NAME_PREFIX_LENGTH = 3;
const OUTSIDERS = ['neighbour', 'traveller', 'farmer'];
const RELATIVES = {
  male: ['brother', 'uncle', 'grandfather', 'father'],
  female: ['sister', 'aunt', 'grandmother', 'mother'],
};
/** A capitalised noise, such as "Grrr", can pass for a name. */
const SOUND_WORD = /(\p{L})\1\1/u;
const RULERS = createWordSet('king raja sultan emperor tsar pharaoh chief ruler');
/** Nouns by which a story may refer to any other character. */
const GENERAL_NOUNS =
  createWordSet(`man woman boy girl child fellow lady lad youth maiden stranger friend
  visitor guest son daughter brother sister wife husband bride lass lassie maid creature mother father master bird animal beast narrator stepmother witch gentleman`);

function isGeneral({ noun }: Character): boolean {
  return GENERAL_NOUNS.has(noun ?? '');
}

export function isAnimal({ noun, label }: Character): boolean {
  return findNounSet(noun ?? label.toLowerCase())?.kind === 'animal';
}

function isKin({ noun }: Character): boolean {
  return /^(?:mother|father|parent|uncle|aunt|grandmother|grandfather|villager|teacher)$/.test(
    noun ?? '',
  );
}

function hasKnownKind({ noun }: Character): boolean {
  return ['animal', 'role', 'rank'].includes(findNounSet(noun ?? '')?.kind ?? '');
}

/** True for "the miller" and "the fox", but not for "the horse" and "the steed". */
function haveDifferentKinds(first: Character, second: Character): boolean {
  const [firstNoun, secondNoun] = [first.noun ?? '', second.noun ?? ''];
  const isSameKind =
    findNounSet(firstNoun)?.groups.some(
      (group) => group.includes(firstNoun) && group.includes(secondNoun),
    ) === true ||
    isKindOf(firstNoun, secondNoun) ||
    isKindOf(secondNoun, firstNoun);
  return (
    !isSameKind && ([first, second].every(hasKnownKind) || isAnimal(first) !== isAnimal(second))
  );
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
  const isPlainName = ({ noun, label }: Character): boolean =>
    noun === null && !label.startsWith('the ');
  if (
    first.noun === null &&
    second.noun === null &&
    (story.partners.get(first)?.has(second) || [first, second].every(isPlainName))
  ) {
    return !splitWords(first.label).some(
      // "Tim" is short for "Timothy".
      (word) =>
        word !== 'the' &&
        splitWords(second.label).some(
          (other) => other.slice(0, NAME_PREFIX_LENGTH) === word.slice(0, NAME_PREFIX_LENGTH),
        ),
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

  if (isOwner || (areSpecific && haveDifferentKinds(first, second))) return true;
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
export function listOtherCharacters(
  character: Character,
  story: Story,
  isEligible: (other: Character) => boolean = () => true,
): Character[] {
  if (isPossibleAlias(character, story)) return [];
  const actors = new Set(story.events.map(({ actor }) => actor));
  const chosen: Character[] = [];
  const ranked = story.characters
    .filter(
      (other) =>
        !isPossibleAlias(other, story) &&
        (other.mentionCount > 2 ||
          isKin(other) ||
          (actors.has(other) &&
            (other.mentionCount > 1 ||
              hasKnownKind(other) ||
              (story.partners.has(other) && !isGeneral(other))))) &&
        !SOUND_WORD.test(other.label) &&
        // What "the children" did, Pip may have done as one of them.
        (character.gender !== 'plural' ||
          other.gender === 'plural' ||
          hasKnownKind(character) ||
          story.partners.get(character)?.has(other) === true),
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

/** Returns someone like `character` whom the story never mentions: another animal, trade or relative. */
function inventCharacter(character: Character, gender: Gender, story: Story): string | undefined {
  const isAbsent = (noun: string): boolean => !story.stemCounts.has(getWordStem(noun));
  const set = findNounSet(character.noun ?? character.label.toLowerCase());
  if (character.gender !== 'plural' && set && set.kind !== 'thing' && set.kind !== 'place') {
    const [noun] =
      shuffleSeeded(set.groups, character.label).find((group) => group.every(isAbsent)) ?? [];
    return noun && (character.noun ? `the ${noun}` : capitalize(noun));
  }
  const relatives = gender === 'female' ? RELATIVES.female : RELATIVES.male;
  const relative = relatives.find(isAbsent);
  const isFirstName =
    /^\p{Lu}\p{Ll}+$/u.test(character.label) &&
    !story.characters.some((other) => isAnimal(other) && other.mentionCount > 2);
  return relative && isFirstName ? `${character.label}’s ${relative}` : undefined;
}

/** Returns the labels of other characters, with an invented one when the story has just one other. */
export function selectCharacterLabels(
  character: Character,
  story: Story,
  isEligible: (other: Character) => boolean,
): string[] {
  const others = listOtherCharacters(character, story, isEligible);
  const labels = others.map(({ label }) => label);
  const [other] = others;
  if (!other || others.length >= MIN_DISTRACTOR_COUNT || story.isReport) return labels;
  const [invented] = [other, character]
    .sort((first, second) => second.mentionCount - first.mentionCount)
    .flatMap((model) => inventCharacter(model, character.gender, story) ?? []);
  const outsider = OUTSIDERS.find((noun) => !story.stemCounts.has(getWordStem(noun)));
  const fallback = outsider && `the ${outsider}${character.gender === 'plural' ? 's' : ''}`;
  return [...labels, invented ?? fallback ?? []].flat();
}

/** True when `text` names `character`, which rules the character out as an option. */
export function isNamedIn(character: Character, text: string): boolean {
  const words = splitWords(text.toLowerCase()).map((word) => word.replace(/['’]s$/, ''));
  const nameWords = character.noun ? [character.noun] : splitWords(character.label.toLowerCase());
  return nameWords.some(
    (word) =>
      !['the', 'mr', 'mrs'].includes(word) &&
      (words.includes(word) || words.includes(toPlural(word))),
  );
}
