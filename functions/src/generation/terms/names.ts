import nlp from 'compromise/two';

import type { Sentence } from '../analysis/sentences';
import { getTermKey } from '../language/contentWords';
import { isPlural, toSingular } from '../language/inflection';
import { isUsuallyCapitalized } from '../language/tagWords';
import { createWordSet, findTokenIndex, isWord, joinTokens, type Token } from '../language/tokens';
import { getAncestors, getNounSynset, getSenses, type Sense } from '../language/wordNet';
import { isDictionaryWord } from '../language/wordReadings';
import { getLexiconEntries } from './lexiconMatches';
import { getSemanticClass } from './semanticClass';

/** A proper name of the material. `kind` is "person", "people" or a noun such as "river". */
export interface Name {
  /** The fullest form that the material uses, with "the" where it takes one. */
  text: string;
  kind: string;
  /** The term keys of every form that the material uses. */
  keys: string[];
}

const TITLES = createWordSet(`king queen emperor empress pharaoh prince princess sir lord lady duke
  earl president general captain pope saint st. dr dr. mr mr. mrs mrs. chief tsar sultan admiral`);
const KIND_NOUNS = createWordSet(`river sea ocean lake mountain desert island empire dynasty war
  battle treaty act revolution age city country continent planet god state ship period`);
const KIND_ALIASES: Record<string, string> = {
  mount: 'mountain',
  'mt.': 'mountain',
  range: 'mountain',
  volcano: 'mountain',
  'mountain peak': 'mountain',
  goddess: 'god',
  deity: 'god',
  town: 'city',
  capital: 'city',
  'city-state': 'city',
  nation: 'country',
  kingdom: 'country',
  'american state': 'state',
  'major planet': 'planet',
  'terrestrial planet': 'planet',
  'jovian planet': 'planet',
};
const NAME_PARTICLES = createWordSet('of de da van von del bin ibn al');
const PERSON_FILE = 18;
const NAME_PREFIX_LENGTH = 5;

function toKind(noun: string): string | null {
  const lemma = toSingular(noun.toLowerCase());
  return KIND_ALIASES[lemma] ?? (KIND_NOUNS.has(lemma) ? lemma : null);
}

/** Returns the end index of the proper name that starts at `start`, or `start`. */
export function findNameEnd(tokens: readonly Token[], start: number): number {
  const end = findTokenIndex(tokens, ({ tag }) => tag !== 'proper', start);
  if (end === start) return start;
  const isEpithet = isWord(tokens[end], 'the') && tokens[end + 2]?.tag !== 'proper';
  const takesParticle =
    tokens[end]?.lower !== 'of' || isDictionaryWord(tokens[end - 1]?.lower ?? '');
  const isLinked = (NAME_PARTICLES.has(tokens[end]?.lower ?? '') && takesParticle) || isEpithet;
  const next = isLinked && isWord(tokens[end + 1], 'the') ? end + 2 : end + 1;
  return isLinked && tokens[next]?.tag === 'proper' ? findNameEnd(tokens, next) : end;
}

function findSenseKind(lemma: string, sense: Sense, hasArticle: boolean): string | null {
  const synset = getNounSynset(sense.synsetOffset);
  if (synset.words.includes(lemma.toLowerCase())) return null;
  const [kind] = getAncestors(synset)
    .slice(1, 6)
    .flatMap(({ words }) => words.flatMap((word) => toKind(word) ?? []));
  if (kind && synset.isInstance)
    return kind === 'state' && !/\ba state (in|on|of)\b/.test(synset.gloss) ? 'country' : kind;
  if (sense.fileNumber !== PERSON_FILE) return null;
  if (synset.isInstance) return hasArticle ? null : 'person';
  return hasArticle ? 'people' : null;
}

/** Returns the kind that the dictionary gives `name`. `previous` is the word before it. */
function findDictionaryKind(name: string, previous: Token | undefined): string | null {
  const hasArticle = isWord(previous, 'the');
  const lemma = getSenses(name, 'noun').length > 0 ? name : toSingular(name);
  const kinds = getSenses(lemma, 'noun').map((sense) => findSenseKind(lemma, sense, hasArticle));
  const isCommonWord = !name.includes(' ') && !isUsuallyCapitalized(name);
  if (isCommonWord || previous?.tag === 'number' || isWord(previous, 'degrees')) return null;
  if (isWord(previous, 'in', 'at', 'near'))
    return kinds.find((kind) => kind && kind !== 'person') ?? null;
  const [kind = null] = kinds;
  if (kind === 'people')
    return isPlural(name) || /(ish|ese|ch)$/.test(name) || getLexiconEntries(name).length > 0
      ? kind
      : null;
  const isAmbiguous =
    kind !== 'person' && kind !== 'god' && kinds.includes('person') && kind === 'city';
  return isAmbiguous || (kind === 'country' && hasArticle && !name.includes(' ')) ? null : kind;
}

/** Returns the noun that the sentence puts beside the name: "the city of Ur", "Ra, the sun god". */
function findDescriptor(tokens: readonly Token[], start: number, end: number): string | null {
  const before = tokens[start - 1];
  if (before?.tag === 'noun') return before.lemma;
  const linked = isWord(before, 'of', 'called', 'named') ? tokens[start - 2] : undefined;
  if (linked?.tag === 'noun') {
    return !isWord(before, 'of') || isWord(linked, 'city', 'town', 'island') ? linked.lemma : null;
  }
  if (!isWord(tokens[end], ',', 'was', 'is') || !isWord(tokens[end + 1], 'a', 'an', 'the'))
    return null;
  // In "the king of Mali, a rich man" the description is of the king.
  if (
    before?.tag === 'preposition' &&
    (!isWord(tokens[end], ',') ||
      isWord(before, 'in', 'at') ||
      getSemanticClass(tokens[start - 2]?.lemma ?? '') === 'person')
  )
    return null;
  const headIndex = findTokenIndex(
    tokens,
    ({ tag }, index) => tag === 'noun' && tokens[index + 1]?.tag !== 'noun',
    end,
  );
  const startsClause = tokens
    .slice(headIndex + 1, headIndex + 4)
    .find(({ tag }) => tag !== 'adverb')?.isFinite;
  return headIndex <= end + 5 && !startsClause ? (tokens[headIndex]?.lemma ?? null) : null;
}

function findKind(tokens: readonly Token[], start: number, end: number): string | null {
  const words = tokens.slice(start, end);
  const text = joinTokens(words);
  const hasArticle = isWord(tokens[start - 1], 'the');
  const [first] = words;
  const ownKind = [words.at(-1), first].map((word) => toKind(word?.lower ?? '')).find(Boolean);
  if (/'m$/.test(first?.lower ?? '') || text === text.toUpperCase()) return null;
  const kindWordIndex = words.findIndex(({ lower }) => toKind(lower) !== null);
  const isHeadKind =
    kindWordIndex === words.length - 1 ||
    (kindWordIndex === 0 && (words.length === 2 || isWord(words[1], 'of')));
  if (ownKind && !words.some((word) => isWord(word, 'of') && kindWordIndex > 0))
    return words.length > 1 && isHeadKind ? ownKind : null;
  if (isWord(tokens[start - 1], 'in', 'at'))
    return (
      toKind(findDescriptor(tokens, start, end) ?? '') ??
      findDictionaryKind(text, tokens[start - 1])
    );
  if (
    words.length > 1 &&
    /^[IVX]{1,4}$/.test(words.at(-1)?.text ?? '') &&
    !isDictionaryWord(first?.lower ?? '')
  )
    return 'person';
  if (TITLES.has(first?.lower ?? ''))
    return words.length > 1 && first?.lower !== 'st.' ? 'person' : null;
  const descriptor = findDescriptor(tokens, start, end) ?? '';
  if (toKind(descriptor) && !/^(war|age|act|period|state)$/.test(descriptor))
    return toKind(descriptor);
  if (
    !hasArticle &&
    getSemanticClass(descriptor) === 'person' &&
    !(isPlural(text) && isDictionaryWord(words.at(-1)?.lower ?? ''))
  )
    return 'person';
  const kind = findDictionaryKind(text, tokens[start - 1]);
  if (kind || hasArticle) return kind;
  const isLexiconPerson = getLexiconEntries(text).some(({ set }) => set.termType === 'person');
  const isFullName = words.length > 1 && nlp(text).has('^#FirstName');
  return isLexiconPerson || isFullName ? 'person' : null;
}

function isShortForm(short: Name, full: Name): boolean {
  const [shortKey = '', fullKey = ''] = [short.keys[0], full.keys[0]];
  const isPart = ` ${fullKey} `.includes(` ${shortKey} `);
  return isPart && (short.kind === full.kind || (short.kind === '' && full.kind === 'person'));
}

/** Returns the names in `sentences` whose kind is known, with their short forms merged. */
export function findNames(sentences: readonly Sentence[]): Name[] {
  const mentions = new Map<string, Name>();
  for (const { tokens } of sentences) {
    for (let start = 0; start < tokens.length; start += 1) {
      const end = findNameEnd(tokens, start);
      if (end === start) continue;
      const key = getTermKey(joinTokens(tokens.slice(start, end)));
      if (!['noun', 'adjective'].includes(tokens[end]?.tag ?? '') && !mentions.get(key)?.kind) {
        const kind = findKind(tokens, start, end) ?? '';
        const hasArticle =
          (isWord(tokens[start - 1], 'the') && kind !== 'person') || kind === 'river';
        mentions.set(key, {
          text: (hasArticle ? 'the ' : '') + joinTokens(tokens.slice(start, end)),
          kind,
          keys: [key],
        });
      }
      start = end;
    }
  }
  const names: Name[] = [];
  for (const mention of [...mentions.values()].sort(
    (first, second) => second.text.length - first.text.length,
  )) {
    const fullForms = names.filter((name) => isShortForm(mention, name));
    if (fullForms.length === 1) fullForms[0]?.keys.push(...mention.keys);
    const isGroup =
      mention.kind === 'person' &&
      !mention.text.includes(' ') &&
      (getSenses(mention.text, 'adjective').length > 0 ||
        (isPlural(mention.text) && getSenses(mention.text, 'noun').length === 0));
    if (fullForms.length === 0 && mention.kind && !isGroup) names.push(mention);
  }
  return names;
}

export function findName(phrase: string, names: readonly Name[]): Name | undefined {
  const key = getTermKey(phrase);
  return /\p{Lu}/u.test(phrase) ? names.find(({ keys }) => keys.includes(key)) : undefined;
}

/** Returns whether `noun` can describe what `name` names: "ruler" a person, "port" a city. */
export function isKindOfName(noun: string, { kind }: Name): boolean {
  const isPersonal = kind === 'person' || kind === 'god' || kind === 'people';
  return toKind(noun)
    ? toKind(noun) === kind
    : isPersonal === (getSemanticClass(noun) === 'person');
}

/** Returns whether two names could be one: "Richard I" and "King Richard", "Alps" and "Alpine Range". */
export function couldBeSameName(first: string, second: string): boolean {
  const getPrefixes = (name: string): string[] =>
    getTermKey(name)
      .split(' ')
      .filter(
        (word) =>
          word.length > 2 &&
          !TITLES.has(word) &&
          !NAME_PARTICLES.has(word) &&
          word !== 'the' &&
          !toKind(word),
      )
      .map((word) => word.slice(0, NAME_PREFIX_LENGTH));
  return getPrefixes(first).some((prefix) =>
    getPrefixes(second).some((other) => other.startsWith(prefix) || prefix.startsWith(other)),
  );
}
