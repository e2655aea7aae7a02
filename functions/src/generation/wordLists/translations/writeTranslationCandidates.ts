import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import { splitWords } from '../../language/contentWords';
import { capitalize, toSingular } from '../../language/inflection';
import type { Candidate } from '../../types';
import { createOptionSelector } from './createOptionSelector';
import { findLanguageNames, identifyLanguage } from './identifyLanguage';
import type { Pair } from '../reading/readPairs';
import { readTranslations, type Translation } from './readTranslations';

const MIN_CONCEPT_SIZE = 5;
const MAX_ENTRY_COUNT = 120;
/** Without a language, a few unknown words are more likely a glossary of technical terms. */
const MIN_UNIDENTIFIED_COUNT = 10;
const FACT_KEY_PREFIX = 'translation:';
const CONFIDENCE = {
  firstDirection: 0.93,
  secondDirection: 0.8,
  giveawayPenalty: 0.15,
};

function getLastWordLetters(text: string): string {
  return (splitWords(text).at(-1) ?? '').normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function isCognate({ term, meaning }: Translation): boolean {
  return getLastWordLetters(term).slice(0, 4) === getLastWordLetters(meaning).slice(0, 4);
}

function selectConcept(
  entry: Translation,
  entries: readonly Translation[],
  language: string | null,
): string {
  const general = language ? `${language} vocabulary` : 'Vocabulary';
  const topic = entry.heading.replace(/^.*[:–-] (?=\p{L})|^\W*\d+\W*|:$/gu, '');
  const isTopic =
    /^\p{L}[\p{L} ,'’&-]+$/u.test(topic) &&
    findLanguageNames(topic).length === 0 &&
    !/vocab|word|list|glossary|english|lesson|unit|week/i.test(topic);
  // A section on adjectives also lists the nouns of its examples.
  const isOtherWordClass =
    entry.wordClass === 'noun' && /^(?:verb|adjective|adverb|preposition)s?$/i.test(topic);
  const concept = `${general}: ${topic.toLowerCase()}`;
  const countWith = (key: 'heading' | 'wordClass'): number =>
    entries.filter((other) => other[key] === entry[key]).length;
  if (
    isTopic &&
    !isOtherWordClass &&
    countWith('heading') >= MIN_CONCEPT_SIZE &&
    concept.length <= QUESTION_LIMITS.maxConceptLength
  )
    return concept;
  return language && entry.wordClass !== 'word' && countWith('wordClass') >= MIN_CONCEPT_SIZE
    ? `${language} ${entry.wordClass}s`
    : general;
}

function writeBothDirections(
  entry: Translation,
  others: readonly Translation[],
  language: string | null,
): Pick<Candidate, 'stem' | 'answer' | 'distractors' | 'explanation'>[] {
  const { term, meaning, wordClass } = entry;
  const kind = term.split(' ').length > (wordClass === 'phrase' ? 1 : 2) ? 'phrase' : 'word';
  const contrasts = others.map((other) => `“${other.term}” means “${other.meaning}”`);
  const fact = `${language ? `In ${language}, ` : ''}“${term}” means “${meaning}”`;
  const explanation = [3, 2, 1]
    .map(
      (count) =>
        `${capitalize(fact)}, while ${new Intl.ListFormat('en-GB').format(contrasts.slice(0, count))}.`,
    )
    .find(({ length }) => length <= QUESTION_LIMITS.maxExplanationLength);
  return [
    {
      stem: language
        ? `What does the ${language} ${kind} “${term}” mean?`
        : `What does “${term}” mean in English?`,
      answer: meaning,
      distractors: others.map((other) => other.meaning),
      explanation: explanation ?? `${fact}.`,
    },
    {
      stem: language
        ? `How do you say “${meaning}” in ${language}?`
        : `Which ${kind} means “${meaning}”?`,
      answer: term,
      distractors: others.map((other) => other.term),
      explanation: explanation ?? `${fact}.`,
    },
  ];
}

export function isTranslationCandidate({ factKey }: Candidate): boolean {
  return factKey.startsWith(FACT_KEY_PREFIX);
}

/** Asks each entry of a foreign-language list in both directions. `titles` may name the language. */
export function writeTranslationCandidates(pairs: readonly Pair[], titles: string): Candidate[] {
  const entries = readTranslations(pairs).slice(0, MAX_ENTRY_COUNT);
  if (entries.length === 0) return [];
  const language = identifyLanguage(
    entries.map(({ printedTerm }) => printedTerm),
    titles,
  );
  const shortCount = entries.filter(
    ({ term, meaning }) => /^\p{Ll}/u.test(term) && splitWords(meaning).length <= 2,
  ).length;
  if (!language && shortCount < Math.max(MIN_UNIDENTIFIED_COUNT, entries.length * 0.7)) return [];
  const selectOthers = createOptionSelector(entries);

  return entries.flatMap((entry, index) => {
    if (getLastWordLetters(entry.term) === getLastWordLetters(entry.meaning)) return [];
    const neighbours = selectOthers(entry);
    if (neighbours.length < 2) return [];
    const penalty = isCognate(entry) ? CONFIDENCE.giveawayPenalty : 0;
    const key = toSingular(entry.meaning.toLowerCase().replace(/^(?:the|an?) /, ''));
    return writeBothDirections(entry, neighbours, language).map((question, direction) => ({
      ...question,
      concept: selectConcept(entry, entries, language),
      source: entry.source,
      factKey: `${FACT_KEY_PREFIX}${direction}:${key}`,
      confidence:
        (direction === index % 2 ? CONFIDENCE.firstDirection : CONFIDENCE.secondDirection) -
        penalty,
    }));
  });
}
