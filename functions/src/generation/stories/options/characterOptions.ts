import { DISTRACTOR_COUNT, MIN_DISTRACTOR_COUNT } from '../../distractors/distractorCounts';
import { getWordStem, splitWords } from '../../language/contentWords';
import { capitalize, toPlural } from '../../language/inflection';
import { memoize } from '../../language/memoize';
import { shuffleSeeded } from '../../language/seededRandom';
import { createWordSet } from '../../language/tokens';
import { NARRATOR_LABEL } from '../reading/readReferences';
import type { Character, Gender, Story } from '../types';
import { areDistinct, arePartners, hasKnownKind, isAnimal, isGeneral } from './areDistinct';
import { findNounSet } from './nounSets';

const MAJOR_MENTION_COUNT = 3;
const MIN_NARRATOR_MENTION_COUNT = 6;
const OUTSIDERS = ['neighbour', 'traveller', 'farmer'];
const MALE_RELATIVES = ['brother', 'uncle', 'grandfather', 'father'];
const FEMALE_RELATIVES = ['sister', 'aunt', 'grandmother', 'mother'];
/** People whom a reader remembers from one mention. */
const FAMILIAR_NOUNS = createWordSet(
  'mother father parent uncle aunt grandmother grandfather villager teacher',
);
const ALIAS_NOUNS = createWordSet('man woman boy girl lad lassie lady fellow youth maiden child');
/** A capitalised noise, such as "Grrr", can pass for a name. */
const SOUND_WORD = /(\p{L})\1\1/u;

/** True for "the old man" in a story that names a man who could be him. */
function isPossibleAlias(character: Character, story: Story): boolean {
  return (
    ALIAS_NOUNS.has(character.noun ?? '') &&
    story.characters.some(
      (other) =>
        other.noun === null &&
        other.mentionCount > character.mentionCount &&
        other.gender === character.gender &&
        !arePartners(character, other, story),
    )
  );
}

/** True when a reader would remember `character`, who is then a plausible option. */
function isMemorable(character: Character, story: Story): boolean {
  const { label, noun, mentionCount } = character;
  if (label === NARRATOR_LABEL) return mentionCount >= MIN_NARRATOR_MENTION_COUNT;
  if (SOUND_WORD.test(label)) return false;
  if (mentionCount >= MAJOR_MENTION_COUNT || FAMILIAR_NOUNS.has(noun ?? '')) return true;
  const isRecognisable =
    mentionCount > 1 ||
    hasKnownKind(character) ||
    (story.partners.has(character) && !isGeneral(character));
  return isRecognisable && story.events.some(({ actor }) => actor === character);
}

/** True when `other` may be one of `group`: what "the children" did, Pip may have done too. */
function isPossibleMember(other: Character, group: Character, story: Story): boolean {
  return (
    group.gender === 'plural' &&
    other.gender !== 'plural' &&
    // A named character may be one of "the squirrels", even when they meet as separate parties.
    (isAnimal(group)
      ? other.noun === null && !hasKnownKind(other)
      : !hasKnownKind(group) && !arePartners(group, other, story))
  );
}

/** Returns the most prominent characters who pass `isEligible` and differ from `character` and each other. */
export function listOtherCharacters(
  character: Character,
  story: Story,
  isEligible: (other: Character) => boolean,
): Character[] {
  if (isPossibleAlias(character, story)) return [];
  const chosen: Character[] = [];
  for (const other of story.characters.toSorted(
    (first, second) => second.mentionCount - first.mentionCount,
  )) {
    if (chosen.length === DISTRACTOR_COUNT) break;
    const isUsable =
      isMemorable(other, story) &&
      !isPossibleAlias(other, story) &&
      !isPossibleMember(other, character, story) &&
      isEligible(other);
    if (isUsable && [character, ...chosen].every((known) => areDistinct(known, other, story)))
      chosen.push(other);
  }
  return chosen;
}

function isAbsent(noun: string, story: Story): boolean {
  return !story.stemCounts.has(getWordStem(noun));
}

/** Returns someone like `model` whom the story never mentions: another animal, trade or relative. */
function inventCharacter(model: Character, gender: Gender, story: Story): string | undefined {
  const set = findNounSet(model.noun ?? model.label.toLowerCase());
  if (model.gender !== 'plural' && set && (hasKnownKind(model) || isAnimal(model))) {
    const [noun] =
      shuffleSeeded(set.groups, model.label).find((group) =>
        group.every((word) => isAbsent(word, story)),
      ) ?? [];
    return noun && (model.noun ? `the ${noun}` : capitalize(noun));
  }
  const relative = (gender === 'female' ? FEMALE_RELATIVES : MALE_RELATIVES).find((noun) =>
    isAbsent(noun, story),
  );
  const isFable = story.characters.some(
    (other) => isAnimal(other) && other.mentionCount >= MAJOR_MENTION_COUNT,
  );
  const isFirstName = /^\p{Lu}\p{Ll}+$/u.test(model.label);
  return relative && isFirstName && !isFable ? `${model.label}’s ${relative}` : undefined;
}

/** Returns the labels of other characters, with an invented one when the story has just one other. */
export function selectCharacterLabels(
  character: Character,
  story: Story,
  isEligible: (other: Character) => boolean,
): string[] {
  const others = listOtherCharacters(character, story, isEligible);
  const labels = others.map(({ label }) => label);
  if (others.length !== MIN_DISTRACTOR_COUNT - 1) return labels;
  const similarCharacters = [...others, character]
    .sort((first, second) => second.mentionCount - first.mentionCount)
    .flatMap((model) => inventCharacter(model, character.gender, story) ?? []);
  const outsiders = OUTSIDERS.filter((noun) => isAbsent(noun, story)).map(
    (noun) => `the ${character.gender === 'plural' ? toPlural(noun) : noun}`,
  );
  return [...labels, ...similarCharacters, ...outsiders].slice(0, MIN_DISTRACTOR_COUNT);
}

const getWordSet = memoize(
  (text) => new Set(splitWords(text.toLowerCase()).map((word) => word.replace(/['’]s$/, ''))),
);
const listNounForms = memoize((noun) => [noun, toPlural(noun)]);
const listNameWords = memoize((label) =>
  splitWords(label.toLowerCase()).filter((word) => !['the', 'mr', 'mrs'].includes(word)),
);

/** True when `text` names `character`, which rules the character out as an option. */
export function isNamedIn({ noun, label }: Character, text: string): boolean {
  const words = getWordSet(text);
  return (noun ? listNounForms(noun) : listNameWords(label)).some((word) => words.has(word));
}
