import { findNounPhraseEnd } from '../../language/phrases';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import { getNounSynset, getSenses } from '../../language/wordNet';
import type { Character, Gender, Mention, StoryClause, StorySentence } from '../types';
import { SPEECH_VERBS } from './splitClauses';

const MALE_WORDS =
  createWordSet(`mr. mr sir lord king prince emperor man boy father dad daddy papa son
  brother uncle grandfather grandpa grandad husband nephew lad fellow gentleman master landlord
  wizard monk raja sultan boyfriend parson duke rooster cock bull fisherman huntsman policeman postman headmaster`);
const FEMALE_WORDS =
  createWordSet(`mrs. mrs miss ms lady queen princess empress woman girl mother mum
  mom mummy mama daughter sister aunt auntie grandmother grandma granny wife niece lass lassie girlfriend maiden maid witch
  widow stepmother godmother bride hen duchess mistress landlady`);
/** Modifiers that tell two characters with the same noun apart. */
const ORDINALS = createWordSet(
  'first second third fourth eldest oldest elder older youngest younger middle other',
);
/** Modifiers that stay true of a character throughout a story, unlike "hungry" or "dead". */
const LASTING_MODIFIERS = createWordSet(
  'old young little white black grey gray red brown prime royal',
);
const ANIMATE_VERBS = createWordSet(
  'feel know think want decide listen laugh smile reply march play dance sing eat talk thank agree like love promise',
);
const VAGUE_NOUNS = createWordSet(
  'voice last same have character member eldest youngest people person one thing creature somebody rest dear great well whole back head hand',
);
const TIME_NAMES =
  /^(?:\w+day|january|february|march|july|august|\w+ber|christmas|easter|god|heaven|english|french)$/;
const FILE_NUMBERS = { animal: 5, artifact: 6, group: 14, location: 15, object: 17, person: 18 };
export const NARRATOR_LABEL = 'the narrator';

/** A noun phrase that may refer to a character, before phrases are grouped. */
interface Reference {
  sentenceIndex: number;
  start: number;
  end: number;
  key: string;
  label: string;
  noun: string | null;
  gender: Gender;
}

export function getPronounGender(token: Token | undefined): Gender | null {
  if (isWord(token, 'he', 'him', 'his', 'himself')) return 'male';
  return isWord(token, 'she', 'her', 'herself') ? 'female' : null;
}

function getWordGender(tokens: readonly Token[]): Gender {
  if (tokens.some(({ lemma }) => MALE_WORDS.has(lemma.replace(/.*-/, '')))) return 'male';
  return tokens.some(({ lemma }) => FEMALE_WORDS.has(lemma.replace(/.*-/, '')))
    ? 'female'
    : 'unknown';
}

export function isAnimateNoun(noun: string): boolean {
  const lemma = noun.replace(/.*-/, '');
  if (
    MALE_WORDS.has(lemma) ||
    FEMALE_WORDS.has(lemma) ||
    ['giant', 'dragon', 'monster', 'fairy', 'tiger', 'chicken', 'robot'].includes(lemma)
  )
    return true;
  const sense = getSenses(lemma, 'noun').find(
    ({ synsetOffset }) => !getNounSynset(synsetOffset).isInstance,
  );
  const isLiving =
    sense?.fileNumber === FILE_NUMBERS.animal || sense?.fileNumber === FILE_NUMBERS.person;
  return (
    isLiving &&
    !VAGUE_NOUNS.has(lemma) &&
    !/^(?:feather|wing|tail|egg|shell|paw|beak|horn|claw|fur)$/.test(lemma)
  );
}

function readReference(
  { tokens, index: sentenceIndex }: StorySentence,
  start: number,
  end: number,
  personifiedNouns: ReadonlySet<string>,
): Reference | null {
  const phrase = tokens.slice(start, end);
  const head = phrase.at(-1);
  if (!head || !(isNoun(head) || head.tag === 'possessive')) return null;
  const position = { sentenceIndex, start, end };
  const removePossessive = (text: string): string => text.replace(/['’]s?$/, '');
  const hasDeterminer =
    phrase[0]?.tag === 'determiner' || phrase.slice(0, -1).some(({ tag }) => tag === 'possessive');
  const nameStart =
    phrase.findLastIndex(
      ({ text, tag }, index) =>
        !/^\p{Lu}/u.test(text) || (tag === 'possessive' && index < phrase.length - 1),
    ) + 1;
  const name = phrase.slice(nameStart);
  if (name.length > 0 && !(hasDeterminer && isAnimateNoun(head.lemma))) {
    const article = isWord(phrase[0], 'the') && nameStart === 1 ? 'the ' : '';
    const label = article + removePossessive(joinTokens(name));
    const gender = article && head.lemma.endsWith('s') ? 'plural' : getWordGender(name.slice(0, 1));
    const isContraction = /^(?:I|He|She|Who|We|They|It|You|That|There)(?:['’]|$)/.test(head.text);
    return TIME_NAMES.test(head.lemma) || isContraction
      ? null
      : { ...position, key: label, label, noun: null, gender };
  }
  const isAnimate = isAnimateNoun(head.lemma) || personifiedNouns.has(head.lemma);
  if (!isAnimate || !hasDeterminer || isWord(phrase[0], 'no', 'any', 'every', 'each', 'another'))
    return null;
  const ordinal = phrase.find(({ lower }) => ORDINALS.has(lower))?.lower ?? '';
  const words = phrase.filter(
    (token) =>
      isNoun(token) ||
      token.tag === 'possessive' ||
      ORDINALS.has(token.lower) ||
      LASTING_MODIFIERS.has(token.lower) ||
      token === head,
  );
  const isOwnedByName =
    words[0]?.tag === 'possessive' &&
    /^\p{Lu}/u.test(words[0].text) &&
    words.length > 1 &&
    phrase[0] === words[0];
  const label =
    (isOwnedByName ? '' : isWord(phrase[0], 'my') ? `${NARRATOR_LABEL}’s ` : 'the ') +
    removePossessive(joinTokens(words)).replace(/\b\p{Lu}{2,}\b/gu, (word) => word.toLowerCase());
  const isPlural = head.isPlural === true;
  return {
    ...position,
    key: `${ordinal} ${head.lemma}${isPlural ? 's' : ''}`,
    label,
    noun: head.lemma,
    gender: isPlural ? 'plural' : getWordGender([head]),
  };
}

function readReferences(
  sentence: StorySentence,
  personifiedNouns: ReadonlySet<string>,
): Reference[] {
  const { tokens, index: sentenceIndex } = sentence;
  const references: Reference[] = [];
  for (let start = 0; start < tokens.length; start += 1) {
    if (isWord(tokens[start], 'i')) {
      references.push({
        sentenceIndex,
        start,
        end: start + 1,
        key: NARRATOR_LABEL,
        label: NARRATOR_LABEL,
        noun: 'narrator',
        gender: 'unknown',
      });
      continue;
    }
    const phraseEnd = findNounPhraseEnd(tokens, start);
    if (phraseEnd === start || tokens[start]?.tag === 'verb') continue;
    // An owner and a name after a common noun are references of their own: "Pip's aunt", "one day Pip".
    const splitIndex = tokens.findIndex(
      (token, index) =>
        index >= start &&
        index < phraseEnd - 1 &&
        (token.tag === 'possessive' ||
          (token.tag === 'noun' && tokens[index + 1]?.tag === 'proper')),
    );
    const isOwner = tokens[splitIndex]?.tag === 'possessive';
    const parts =
      splitIndex < 0
        ? [[start, phraseEnd]]
        : [
            [start, splitIndex + 1],
            [isOwner ? start : splitIndex + 1, phraseEnd],
          ];
    references.push(
      ...parts.flatMap(
        ([from = 0, to = 0]) => readReference(sentence, from, to, personifiedNouns) ?? [],
      ),
    );
    start = phraseEnd - 1;
  }
  return references;
}

/** Gives "the cat" of "Pip the cat" and "Pip, a grey cat," the key of the name, everywhere. */
function mergeAppositions(
  references: readonly Reference[],
  sentences: readonly StorySentence[],
): Reference[] {
  const namesByKey = new Map<string, string>();
  references.forEach((reference, index) => {
    const name = references[index - 1];
    const tokens = sentences[reference.sentenceIndex]?.tokens ?? [];
    if (
      name?.noun !== null ||
      name.sentenceIndex !== reference.sentenceIndex ||
      reference.noun === null
    )
      return;
    const isSetOff =
      reference.start === name.end + 1 &&
      isWord(tokens[name.end], ',') &&
      isWord(tokens[reference.end], ',', '.');
    const isAttached =
      reference.start === name.end &&
      isWord(tokens[name.end], 'the') &&
      !tokens[name.start - 1]?.isFinite;
    if ((isSetOff || isAttached) && reference.gender !== 'plural')
      namesByKey.set(reference.key, name.key);
  });
  return references.map((reference) => ({
    ...reference,
    key: namesByKey.get(reference.key) ?? reference.key,
  }));
}

/** Gives "Alfred", "King Alfred" and "the king" the key of the one full name that contains them. */
function mergeAliases(references: readonly Reference[]): Reference[] {
  const names = [...new Set(references.filter(({ noun }) => noun === null).map(({ key }) => key))];
  return references.map((reference) => {
    const words = (reference.noun ?? reference.key.replace(/^the /, '')).toLowerCase();
    const fullNames = names.filter(
      (name) => name !== reference.key && ` ${name.toLowerCase()} `.includes(` ${words} `),
    );
    const [fullName] = fullNames;
    const isAlias =
      fullNames.length === 1 &&
      (reference.noun === null || (reference.gender !== 'plural' && reference.key.startsWith(' ')));
    return fullName && isAlias ? { ...reference, key: fullName } : reference;
  });
}

function getMostFrequent<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

/** Prefers a name with its title or first name, and a noun with a modifier that recurs. */
function selectLabel(labels: readonly string[], isNamed: boolean): string {
  const longer = labels.filter((label) => label.split(' ').length > (isNamed ? 1 : 2));
  const preferred = getMostFrequent(longer);
  const count = longer.filter((label) => label === preferred).length;
  return (
    (count >= labels.length / 8 && (isNamed || longer.length > 1) ? preferred : undefined) ??
    getMostFrequent(labels) ??
    ''
  );
}

/** Returns the gender of the pronouns that follow `group`'s references before any other character. */
function inferGender(
  group: readonly Reference[],
  all: readonly Reference[],
  sentences: readonly StorySentence[],
): Gender {
  const votes = group.flatMap((reference) => {
    const { sentenceIndex, end } = reference;
    const isAlone = all.every(
      (other) =>
        other.sentenceIndex !== sentenceIndex ||
        other.key === reference.key ||
        other.gender === 'plural',
    );
    const next = sentences[sentenceIndex + 1]?.tokens.slice(0, 2) ?? [];
    const tokens = [...(sentences[sentenceIndex]?.tokens.slice(end) ?? []), ...next];
    const pronoun = tokens.find(
      (token) =>
        getPronounGender(token) &&
        !isWord(token, 'him') &&
        !(isWord(token, 'her') && token.tag === 'pronoun'),
    );
    const isSubject = sentences[sentenceIndex]?.tokens
      .slice(end, end + 3)
      .some(({ isFinite }) => isFinite);
    return isAlone && isSubject ? (getPronounGender(pronoun) ?? []) : [];
  });
  const gender = getMostFrequent(votes);
  return gender && votes.filter((vote) => vote === gender).length >= votes.length * 0.75
    ? gender
    : 'unknown';
}

/** True for a noun such as "rake", whose rare sense for a person WordNet lists first. */
function hasCommonerObjectSense(noun: string): boolean {
  const senses = getSenses(noun, 'noun');
  return (
    senses[0]?.fileNumber === FILE_NUMBERS.person &&
    senses[0].tagCount < 2 &&
    !/[eo]r$/.test(noun) &&
    senses.some(({ fileNumber }) => fileNumber === FILE_NUMBERS.artifact)
  );
}

/** True for a name of several words that ends in a common noun for a thing: "Silver Street". */
function isThingName(label: string): boolean {
  const lastWord = label.toLowerCase().replace(/.* /, '');
  const isCommon = (getSenses(lastWord, 'noun')[0]?.tagCount ?? 0) > 5;
  return label.includes(' ') && isCommon && !isAnimateNoun(lastWord);
}

function isPlaceName(label: string): boolean {
  const [sense] = getSenses(label.replace(/^the /, ''), 'noun');
  return (
    sense !== undefined &&
    [FILE_NUMBERS.group, FILE_NUMBERS.location, FILE_NUMBERS.object].includes(sense.fileNumber)
  );
}

/** Returns the nouns for things that speak, or that often think and act, as they do in a fable. */
function findPersonifiedNouns(clauses: readonly StoryClause[]): Set<string> {
  const scores = new Map<string, number>();
  for (const { subject, verbs, sentence } of clauses) {
    const [head, verb] = [subject.at(-1), verbs.at(-1)?.lemma ?? ''];
    if (
      head?.tag !== 'noun' ||
      !isWord(subject[0], 'the') ||
      subject.length > 3 ||
      VAGUE_NOUNS.has(head.lemma) ||
      ORDINALS.has(head.lemma)
    )
      continue;
    const isSpeechTag =
      (sentence.quotationBefore ?? sentence.quotationAfter) !== null && SPEECH_VERBS.has(verb);
    scores.set(
      head.lemma,
      (scores.get(head.lemma) ?? 0) + (isSpeechTag ? 2 : Number(ANIMATE_VERBS.has(verb))),
    );
  }
  return new Set([...scores].filter(([, score]) => score >= 2).map(([noun]) => noun));
}

/** Finds the people and animals of a story, and the phrases of each sentence that refer to them. */
export function findCharacters(
  sentences: readonly StorySentence[],
  clauses: readonly StoryClause[],
): { characters: Character[]; mentions: Mention[][] } {
  const personifiedNouns = findPersonifiedNouns(clauses);
  const phrases = sentences.flatMap((sentence) => readReferences(sentence, personifiedNouns));
  const allReferences = mergeAliases(mergeAppositions(phrases, sentences));
  const subjectVerbs = new Map(
    clauses.flatMap(({ subject, verbs }) =>
      subject.map((token) => [token, verbs.at(-1)?.lemma ?? ''] as const),
    ),
  );
  const listVerbs = (key: string): string[] =>
    allReferences.flatMap(({ key: otherKey, sentenceIndex, end }) => {
      const head = otherKey === key ? sentences[sentenceIndex]?.tokens[end - 1] : undefined;
      return head && head.tag !== 'possessive' ? (subjectVerbs.get(head) ?? []) : [];
    });
  // A name is a character's only when it acts or has a title, which the name of a place does not.
  const isMostlyLocation = (key: string): boolean => {
    const group = allReferences.filter((reference) => reference.key === key);
    const located = group.filter(({ sentenceIndex, start }) =>
      isWord(sentences[sentenceIndex]?.tokens[start - 1], 'in', 'at', 'of', 'from', 'to', 'near'),
    );
    return located.length * 2 >= group.length;
  };
  const isActingName = (key: string): boolean => {
    const verbs = listVerbs(key).filter((verb) => verb !== 'be');
    const speechCount = verbs.filter((verb) => SPEECH_VERBS.has(verb)).length;
    if (isPlaceName(key)) return speechCount > 1 || verbs.length > 3;
    return speechCount > 0 || (verbs.length > 0 && !isMostlyLocation(key) && !isThingName(key));
  };
  const isCharacter = ({ key, noun, gender }: Reference): boolean =>
    (noun !== null && !hasCommonerObjectSense(noun)) ||
    gender === 'male' ||
    gender === 'female' ||
    isActingName(key);
  const keys = new Set(
    [...new Map(allReferences.map((reference) => [reference.key, reference])).values()]
      .filter(isCharacter)
      .map(({ key }) => key),
  );
  const references = allReferences.filter(({ key }) => keys.has(key));

  const mentions = sentences.map((): Mention[] => []);
  const characters = [...keys].map((key): Character => {
    const group = references.filter((reference) => reference.key === key);
    const named = group.filter(({ noun }) => noun === null);
    const isNamed =
      named.some(({ label }) => !isAnimateNoun(label.toLowerCase())) ||
      named.length > group.length / 2;
    const labels = (isNamed ? named : group.filter(({ noun }) => noun !== null)).map(
      ({ label }) => label,
    );
    const owned = labels.find((label) => /['’]s /.test(label));
    const character: Character = {
      label: owned ?? selectLabel(labels, isNamed),
      noun: isNamed ? null : (group.find(({ noun }) => noun !== null)?.noun ?? null),
      gender:
        group.find(({ gender }) => gender !== 'unknown')?.gender ??
        (key === NARRATOR_LABEL ? 'unknown' : inferGender(group, references, sentences)),
      mentionCount: group.length,
    };
    for (const { sentenceIndex, start, end, label } of group) {
      const isMoreSpecific =
        character.noun !== null &&
        label.split(' ').length > character.label.split(' ').length &&
        !owned;
      mentions[sentenceIndex]?.push({
        character,
        label: isMoreSpecific ? label : character.label,
        start,
        end,
      });
    }
    return character;
  });
  return {
    characters,
    mentions: mentions.map((list) => list.sort((first, second) => first.end - second.end)),
  };
}
