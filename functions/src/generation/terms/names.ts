import nlp from 'compromise/two';

import type { Sentence } from '../analysis/sentences';
import { getTermKey } from '../language/contentWords';
import { toSingular } from '../language/inflection';
import { createWordSet, findTokenIndex, isWord, joinTokens, type Token } from '../language/tokens';
import { getAncestors, getNounSynset, getSenses } from '../language/wordNet';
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
  battle treaty act revolution age city country continent planet god kingdom state ship period`);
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
  'american state': 'state',
  'major planet': 'planet',
  'terrestrial planet': 'planet',
  'jovian planet': 'planet',
};
const NAME_PARTICLES = createWordSet('of de da van von del bin ibn al');
const PERSON_FILE = 18;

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

function findDictionaryKind(name: string, hasArticle: boolean): string | null {
  const lemma = getSenses(name, 'noun').length > 0 ? name : toSingular(name);
  const [sense] = getSenses(lemma, 'noun');
  if (!sense) return null;
  const synset = getNounSynset(sense.synsetOffset);
  if (synset.words.includes(lemma.toLowerCase())) return null;
  const kind = getAncestors(synset)
    .slice(1, 6)
    .flatMap(({ words }) => words.flatMap((word) => toKind(word) ?? []))[0];
  if (kind === 'state' && !synset.gloss.includes('United States')) return 'country';
  if (kind && synset.isInstance) return kind;
  if (sense.fileNumber !== PERSON_FILE) return null;
  if (synset.isInstance) return hasArticle ? null : 'person';
  return hasArticle ? 'people' : null;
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
  if (before?.tag === 'preposition') return null;
  const headIndex = findTokenIndex(
    tokens,
    ({ tag }, index) => tag === 'noun' && tokens[index + 1]?.tag !== 'noun',
    end,
  );
  return headIndex <= end + 5 ? (tokens[headIndex]?.lemma ?? null) : null;
}

function findKind(tokens: readonly Token[], start: number, end: number): string | null {
  const words = tokens.slice(start, end);
  const text = joinTokens(words);
  const hasArticle = isWord(tokens[start - 1], 'the');
  const [first] = words;
  const ownKind = [words.at(-1), first].map((word) => toKind(word?.lower ?? '')).find(Boolean);
  if (ownKind) return words.length > 1 ? ownKind : null;
  if (TITLES.has(first?.lower ?? '')) return words.length > 1 ? 'person' : null;
  const descriptor = findDescriptor(tokens, start, end) ?? '';
  if (toKind(descriptor)) return toKind(descriptor);
  if (!hasArticle && getSemanticClass(descriptor) === 'person') return 'person';
  const kind = findDictionaryKind(text, hasArticle);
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
        const hasArticle = isWord(tokens[start - 1], 'the') && kind !== 'person';
        mentions.set(key, {
          text: joinTokens(tokens.slice(hasArticle ? start - 1 : start, end)),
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
    if (fullForms.length === 0 && mention.kind) names.push(mention);
  }
  return names;
}

export function findName(phrase: string, names: readonly Name[]): Name | undefined {
  const key = getTermKey(phrase);
  return /\p{Lu}/u.test(phrase) ? names.find(({ keys }) => keys.includes(key)) : undefined;
}
