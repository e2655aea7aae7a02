import type { Sentence } from '../analysis/sentences';
import { getIndefiniteArticle } from '../language/inflection';
import { findNounPhraseEnd, getHead, isComplete } from '../language/phrases';
import { isSelfContained } from '../language/selfContainment';
import { isUsuallyCapitalized } from '../language/tagWords';
import { createWordSet, findTokenIndex, isWord, joinTokens, type Token } from '../language/tokens';
import { getSenses } from '../language/wordNet';
import { isDictionaryWord } from '../language/wordReadings';
import { findName, findNameEnd, type Name } from '../terms/names';
import { getSemanticClass } from '../terms/semanticClass';
import type { Person } from './types';

const MAX_ROLE_TOKEN_COUNT = 15;
const LOCATION_FILE = 15;
/** Job titles whose most frequent dictionary sense is not a person. */
const ROLE_NOUNS = createWordSet('head chair chief ceo mp co-founder co-author secretary-general');
const VAGUE_NOUNS = createWordSet(`man woman person friend colleague name star great native first
  conservative carrier retailer publisher manufacturer operator maker provider giant correspondent`);
const HONORIFICS = createWordSet('dr dr. mr mr. mrs mrs. ms sir professor');

const REPORTING_VERB =
  /^(said|says|believe[sd]|thinks|warn(s|ed)|claim(s|ed)|argue[sd]|suggest(s|ed)|explain(s|ed)|adds|added)$/;

export function isReportingVerb(token: Token | undefined): boolean {
  return REPORTING_VERB.test(token?.lower ?? '');
}

function isRoleNoun(token: Token | undefined): boolean {
  if (!token || token.isPlural || VAGUE_NOUNS.has(token.lower)) return false;
  return ROLE_NOUNS.has(token.lower) || getSemanticClass(token.lower) === 'person';
}

function isBoundary(token: Token): boolean {
  return (
    token.tag === 'punctuation' ||
    token.tag === 'relative' ||
    token.isFinite === true ||
    isReportingVerb(token)
  );
}

/** "Ann Lee, a vet at the zoo," and "Ann Lee is a vet at the zoo". */
function readRoleAfter(tokens: readonly Token[], start: number, end: number): Token[] {
  const isObject =
    tokens[start - 1]?.tag === 'preposition' && !isWord(tokens[start - 1], 'to', 'by', 'with');
  const isCopular = start === 0 && isWord(tokens[end], 'is', 'was');
  if (isObject || (!isWord(tokens[end], ',') && !isCopular)) return [];
  const hasAge = /^\d\d$/.test(tokens[end + 1]?.text ?? '') && isWord(tokens[end + 2], ',');
  const roleStart = end + (hasAge ? 3 : 1);
  const roleEnd = findTokenIndex(tokens, isBoundary, roleStart);
  const isClosed = isWord(tokens[roleEnd], ',', '.', '–');
  const isName =
    tokens[roleStart]?.tag === 'proper' && getHead(tokens.slice(roleStart))?.tag === 'proper';
  return isClosed && !isName ? tokens.slice(roleStart, roleEnd) : [];
}

/** "The zoo's vet, Ann Lee," and "said zoo vet Ann Lee". */
function readRoleBefore(tokens: readonly Token[], start: number, end: number): Token[] {
  const isSetOff = isWord(tokens[start - 1], ',');
  if (isSetOff && !isWord(tokens[end], ',', '.')) return [];
  const roleEnd = isSetOff ? start - 1 : start;
  const roleStart =
    tokens
      .slice(0, roleEnd)
      .findLastIndex((token) => isBoundary(token) || isWord(token, 'but', 'by', 'with')) + 1;
  const role = tokens.slice(roleStart, roleEnd);
  const isOwnPhrase = isSetOff || findNounPhraseEnd(role, 0) === role.length;
  return isOwnPhrase && !role.some(({ tag }) => tag === 'conjunction') ? role : [];
}

/** "Ann Lee of Leeds Zoo" and "Ann Lee, from the Wildlife Trust,". */
function readAffiliation(tokens: readonly Token[], end: number): string {
  const text = joinTokens(tokens.slice(end, findTokenIndex(tokens, isBoundary, end + 1)));
  return (
    /^(?:, )?(?:of|from) ((?:the )?\p{Lu}\S*(?: (?:(?:of|for|on|and) )?\p{Lu}\S*)+)$/u.exec(
      text,
    )?.[1] ?? ''
  );
}

function isRole(role: readonly Token[]): boolean {
  return (
    role.length <= MAX_ROLE_TOKEN_COUNT &&
    isRoleNoun(getHead(role)) &&
    isComplete(role) &&
    isSelfContained(role) &&
    !role.some((token) => isWord(token, 'our', 'your', 'one'))
  );
}

function writeRole(role: readonly Token[]): string {
  const text = joinTokens(role).replace(/^\p{Lu}\p{Ll}+/u, (word) =>
    isDictionaryWord(word.toLowerCase()) &&
    role[0]?.start === 0 &&
    !/^\p{Lu}/u.test(role[1]?.text ?? '') &&
    !isUsuallyCapitalized(word)
      ? word.toLowerCase()
      : word,
  );
  if (role[0]?.tag === 'determiner') return text;
  const headEnd = findNounPhraseEnd(role, 0);
  if (role.slice(0, headEnd).some(({ tag }) => tag === 'possessive')) return text;
  const isUnique =
    /\b(director|head|chief|president|minister|mayor|chair\w*|founder|leader|owner|editor|secretary|ceo|executive|manager|governor)$/i.test(
      joinTokens(role.slice(0, headEnd)),
    );
  return `${isUnique ? 'the' : getIndefiniteArticle(text)} ${text}`;
}

function isKnownPlace(name: string): boolean {
  return getSenses(name, 'noun').some(({ fileNumber }) => fileNumber === LOCATION_FILE);
}

function readPerson(
  sentence: Sentence,
  runStart: number,
  end: number,
  names: readonly Name[],
  quotedSurnames: ReadonlySet<string>,
): Person[] {
  const { tokens } = sentence;
  // A capitalised title belongs to the run of proper nouns: "Prime Minister Ann Lee".
  const titleIndex =
    end - runStart > 2 &&
    isRoleNoun(tokens[end - 3]) &&
    /(er|or|ent|ist|cian|naut)$/.test(tokens[end - 3]?.lower ?? '')
      ? end - 3
      : -1;
  const start = titleIndex >= 0 ? titleIndex + 1 : runStart;
  const name = tokens.slice(start, end).filter(({ lower }) => !HONORIFICS.has(lower));
  if (
    name.length < 2 ||
    name.length > 4 ||
    (isWord(tokens[runStart - 1], 'the') && start === runStart)
  )
    return [];
  if (name.some(({ text }) => /^(of|the|\p{Lu}+)$/u.test(text))) return [];
  const text = joinTokens(name);
  const role =
    [readRoleAfter(tokens, runStart, end), readRoleBefore(tokens, start, end)].find(isRole) ?? [];
  const hasRole = role.length > 1 || (role.length === 1 && !HONORIFICS.has(role[0]?.lower ?? ''));
  const hasHonorific = name.length < end - start;
  const isQuotedLater = quotedSurnames.has(name.at(-1)?.text ?? '');
  const isSpeaker =
    hasHonorific ||
    isQuotedLater ||
    ([tokens[start - 1], tokens[end]].some(isReportingVerb) &&
      !isDictionaryWord(name.at(-1)?.lower ?? ''));
  const kind = findName(text, names)?.kind ?? null;
  const isPlace = isKnownPlace(text) || (kind !== null && kind !== 'person');
  if (
    isPlace ||
    !(hasRole || isSpeaker || (kind === 'person' && !isDictionaryWord(name.at(-1)?.lower ?? '')))
  )
    return [];
  const affiliation = readAffiliation(tokens, end);
  return [
    {
      name: text,
      surname: name.at(-1)?.text ?? '',
      role: hasRole ? writeRole(role) : affiliation && `from ${affiliation}`,
      roleNoun: getHead(role)?.lower ?? affiliation,
      sentence,
    },
  ];
}

/** Returns the people whom the article names in full, in reading order. */
export function findPeople(sentences: readonly Sentence[], names: readonly Name[]): Person[] {
  const quotedSurnames = new Set(
    sentences.flatMap(({ tokens }) =>
      tokens
        .filter(
          (token, index) =>
            token.tag === 'proper' &&
            ![tokens[index - 1], tokens[index + 1]].some(
              (other) => other?.tag === 'proper' || isWord(other, 'the'),
            ) &&
            [tokens[index - 1], tokens[index + 1]].some((other) => isWord(other, 'said', 'says')) &&
            tokens.some(({ text }) => /["“”]/.test(text)),
        )
        .map(({ text }) => text),
    ),
  );
  const people = sentences.flatMap((sentence) => {
    const found: Person[] = [];
    for (let start = 0; start < sentence.tokens.length; start += 1) {
      const end = findNameEnd(sentence.tokens, start);
      if (end > start) found.push(...readPerson(sentence, start, end, names, quotedSurnames));
      start = Math.max(start, end);
    }
    return found;
  });
  return people.filter(
    (person) =>
      (people.find(({ surname, role }) => surname === person.surname && role !== '') ??
        people.find(({ surname }) => surname === person.surname)) === person,
  );
}
