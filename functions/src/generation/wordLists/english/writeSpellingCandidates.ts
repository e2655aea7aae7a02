import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import { isFunctionWord } from '../../language/wordReadings';
import type { Candidate, SourceSpan } from '../../types';
import { isEnglishWord } from '../dictionary';
import { misspell, type Misspelling } from './misspell';
import { type ListLine, sliceSpan } from '../reading/readListLines';

interface SpellingWord {
  word: string;
  heading: string;
  source: SourceSpan;
}

const SPELLING_TITLE =
  /\bspell(?:ings?)?\b|(?:commonly|frequently|often) misspel|\bphonics?\b|\bword lists?\b|\bsyllables\b|look,? (?:say|cover)|(?:exception|frequency|sight|tricky|statutory) words|words to learn/i;
const MISSPELLING_EXERCISE =
  /(?<!(?:commonly|frequently|often) )misspel|spelling (?:mistakes|errors)|(?:spelt|spelled) (?:wrong|incorrect)/i;
const OTHER_TOPIC = /masculine|feminine|gender|rhym|alphabetical/i;
const FORM_WORD =
  /^(?:name|date|class|score|week|term|year|word|words|sentences?|meanings?|look|say|cover|write|check|spellings?|test|practice|try|list|(?:mon|tues|wednes|thurs|fri)day)$/i;
const MIN_WORD_COUNT = 6;
const MAX_WORD_COUNT = 200;
const MIN_WORD_LENGTH = 4;
/** Without a title that says so, a page is a spelling list only when it holds little else. */
const MIN_UNTITLED_SHARE = 0.85;
const MIN_TITLED_SHARE = 0.06;

function readWords(line: ListLine): SpellingWord[] {
  const isFormHeader = line.cells.filter(({ text }) => FORM_WORD.test(text)).length >= 2;
  if (isFormHeader || line.isUnreliable) return [];
  return line.cells.flatMap(({ text, source }) => {
    const [, headword = '', example = ''] = /^(\p{L}+)(?: [-–—]|:) (.+)$/u.exec(text) ?? [];
    if (headword && example.toLowerCase().includes(headword.toLowerCase())) {
      return { word: headword, heading: line.heading, source };
    }
    const matches = [...text.matchAll(/(?<![(\p{L}'’-])\p{L}+(?![\p{L}'’-])/gu)];
    const words = matches.map(([word]) => word);
    const functionWordCount = words.filter((word) => isFunctionWord(word.toLowerCase())).length;
    const isSeries =
      words.length === 1 ||
      /^\S+(?:, \S+)+$/.test(text) ||
      (words.length >= 4 && functionWordCount <= words.length / 8 && /^\p{Ll}/u.test(text));
    if (!isSeries || /[:.?!\d]/.test(text)) return [];
    return matches.map(({ 0: word, index }) => ({
      word,
      heading: line.heading,
      source: sliceSpan(source, index, word.length),
    }));
  });
}

/** Prefers mistakes in different parts of the word, so that no letter is right by majority. */
function selectMisspellings(misspellings: readonly Misspelling[]): Misspelling[] {
  const isFirstAtIndex = (misspelling: Misspelling): boolean =>
    misspellings.find(({ index }) => index === misspelling.index) === misspelling;
  return [...misspellings.filter(isFirstAtIndex).slice(0, 2), ...misspellings]
    .filter((value, index, all) => all.indexOf(value) === index)
    .slice(0, 3);
}

function describeSpelling(word: string, mistakes: readonly Misspelling[]): string {
  const tips = mistakes
    .filter(
      (mistake, position) =>
        mistakes.findIndex(({ index }) => index === mistake.index) === position,
    )
    .map(({ correctLetters, wrongLetters }) => {
      if (correctLetters === wrongLetters + wrongLetters) return `a double “${wrongLetters}”`;
      return wrongLetters === correctLetters + correctLetters
        ? `a single “${correctLetters}”`
        : `“${correctLetters}”, not “${wrongLetters}”`;
    });
  return `“${word}” is spelled ${[...word].join('-')}. Remember that it has ${tips.slice(0, 2).join(', and ')}.`;
}

function writeQuestion(
  word: string,
  prefersGap: boolean,
): Pick<Candidate, 'stem' | 'answer' | 'distractors' | 'explanation'> | null {
  const misspellings = misspell(word);
  const [first] = misspellings;
  if (!first || misspellings.length < 2) return null;
  const alternatives = misspellings.filter(
    ({ index, correctLetters }) => index === first.index && correctLetters === first.correctLetters,
  );
  const visibleLength = word.length - first.correctLetters.length;
  if (
    prefersGap &&
    alternatives.length >= 2 &&
    visibleLength >= MIN_WORD_LENGTH &&
    first.index > 0
  ) {
    const gapped = `${word.slice(0, first.index)}___${word.slice(first.index + first.correctLetters.length)}`;
    return {
      stem: `Which letters complete the word “${gapped}”?`,
      answer: first.correctLetters,
      distractors: alternatives.slice(0, 3).map(({ wrongLetters }) => wrongLetters),
      explanation: describeSpelling(word, alternatives),
    };
  }
  const mistakes = selectMisspellings(misspellings);
  return {
    stem: 'Which of these is spelled correctly?',
    answer: word,
    distractors: mistakes.map((mistake) => mistake.word),
    explanation: describeSpelling(word, mistakes),
  };
}

function selectConcept(heading: string): string {
  const topic = heading.replace(/^.*(?:spellings?|week \d+) ?[:–-] |[:.]$/gi, '');
  const concept = `Spelling: ${topic.charAt(0).toLowerCase()}${topic.slice(1)}`;
  const namesPattern =
    /sound|suffix|prefix|ending|silent|double|vowel|blend|words (?:with|that)|(?:^| )-\p{L}/iu.test(
      topic,
    );
  return namesPattern && concept.length <= QUESTION_LIMITS.maxConceptLength
    ? concept
    : 'Spelling list words';
}

export function isSpellingTitle(titles: string): boolean {
  return SPELLING_TITLE.test(titles);
}

/** Asks for the correct spelling of each dictionary word of a spelling or phonics list. */
export function writeSpellingCandidates(lines: readonly ListLine[], titles: string): Candidate[] {
  const listed = lines.flatMap(readWords);
  const wordCount = lines.reduce((sum, { text }) => sum + (text.match(/\p{L}+/gu)?.length ?? 0), 0);
  const isTitled = isSpellingTitle(titles);
  const share =
    (isTitled ? listed : listed.filter(({ word }) => /^\p{Ll}/u.test(word) && isEnglishWord(word)))
      .length / wordCount;
  if (!isTitled && OTHER_TOPIC.test(titles)) return [];
  if (
    share < (isTitled ? MIN_TITLED_SHARE : MIN_UNTITLED_SHARE) ||
    MISSPELLING_EXERCISE.test(titles)
  )
    return [];

  const words = listed.filter(
    ({ word }) => word.length >= MIN_WORD_LENGTH && /^.\p{Ll}+$/u.test(word) && isEnglishWord(word),
  );
  if (words.length < MIN_WORD_COUNT) return [];
  return words.slice(0, MAX_WORD_COUNT).flatMap(({ word, heading, source }, index) => {
    const question = writeQuestion(word, index % 2 === 1);
    if (!question) return [];
    // A longer word has more typical mistakes, and is the harder part of the list.
    const confidence = Math.min(0.92, 0.74 + word.length * 0.02);
    return {
      ...question,
      concept: selectConcept(heading),
      source,
      factKey: `spelling:${word.toLowerCase()}`,
      confidence,
    };
  });
}
