import { getContentStems, getWordStem } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import { shuffleSeeded } from '../../language/seededRandom';
import { tagWords } from '../../language/tagWords';
import { isNoun, isWord, type Token } from '../../language/tokens';
import { getFrequency, type PartOfSpeech } from '../../language/wordNet';
import { getFrequencyLevel } from '../../wordLists/dictionary';
import glossary from '../data/glossary.json';
import type { Story, StoryLine, StoryQuestion } from '../types';
import { quoteContext } from './quoteContext';

/** Model-written. Each group maps meanings that are too close to be rival options to their words. */
const FAMILIES: readonly { partOfSpeech: string; groups: Partial<Record<string, string>>[] }[] =
  glossary;

const ENTRIES = FAMILIES.flatMap((family) =>
  family.groups.flatMap((group) =>
    Object.entries(group).flatMap(([meaning, words = '']) =>
      words.split(' ').map((word) => ({ word, meaning, group, family })),
    ),
  ),
);
const ENTRIES_BY_WORD = new Map(ENTRIES.map((entry) => [entry.word, entry]));
const GLOSSARY_STEMS = new Set(ENTRIES.map(({ word }) => getWordStem(word)));
const DISTRACTOR_COUNT = 3;
const DEFAULT_SCHOOL_YEAR = 4;
/** After these words a verb has another meaning or is part of an idiom: "seize up", "creep off". */
const IDIOM_PARTICLES = ['of', 'up', 'off'];

type Entry = (typeof ENTRIES)[number];

function findEntry(tokens: readonly Token[], index: number): Entry | undefined {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || token.tag === 'proper') return undefined;
  const entry = ENTRIES_BY_WORD.get(token.lower) ?? ENTRIES_BY_WORD.get(token.lemma);
  const isParticiple = token.verbForm === 'participle' && entry?.word === token.lower;
  const isAttributive = previous?.tag === 'determiner' || previous?.tag === 'adjective';
  // "On the sly" and "the ancient" use the adjective as a noun.
  const isNominal =
    isWord(previous, 'the') && !isNoun(next) && next?.tag !== 'adjective' && !isWord(next, ',');
  const fits: Record<string, boolean> = {
    adjective:
      (token.tag === 'adjective' || isParticiple) && entry?.word === token.lower && !isNominal,
    adverb: token.tag === 'adverb' && next?.tag !== 'adjective',
    noun: token.tag === 'noun' && !isNoun(next) && !isNoun(previous),
    verb:
      token.tag === 'verb' &&
      !isAttributive &&
      !(token.verbForm === 'participle' && isWord(next, 'with')) &&
      !isWord(next, ...IDIOM_PARTICLES),
  };
  return fits[entry?.family.partOfSpeech ?? ''] ? entry : undefined;
}

/** Returns from 0 to 1 how rare the word is, by its word-list level and its corpus frequency. */
function getRarity({ word, family }: Entry): number {
  const frequency = getFrequency(word, family.partOfSpeech as PartOfSpeech);
  return (Math.min(getFrequencyLevel(word), 35) - 10) / 40 + 0.375 / (1 + frequency / 6);
}

function selectMeanings({ meaning, group, family }: Entry, line: StoryLine): string[] {
  const lineStems = getContentStems(line.text);
  const getLengthGap = (other: string): number =>
    Math.floor(Math.abs(other.length - meaning.length) / 6);
  // A meaning that the sentence supports through another word would be arguable.
  const isSupported = (other: Entry['group']): boolean =>
    [...getContentStems(Object.values(other).join(' '))].some((stem) => lineStems.has(stem));
  return shuffleSeeded(family.groups, meaning)
    .filter((other) => other !== group && !isSupported(other))
    .map((other) => Object.keys(other).sort((a, b) => getLengthGap(a) - getLengthGap(b))[0] ?? '')
    .sort((first, second) => getLengthGap(first) - getLengthGap(second))
    .slice(0, DISTRACTOR_COUNT);
}

function askMeanings(line: StoryLine, story: Story): StoryQuestion[] {
  const tokens = tagWords(line.text);
  const minRarity = Math.min(0.8, ((story.schoolYear ?? DEFAULT_SCHOOL_YEAR) - 2) * 0.13);
  return tokens.flatMap((token, index): StoryQuestion[] => {
    const entry = findEntry(tokens, index);
    const context = entry && getRarity(entry) >= minRarity ? quoteContext(line, token) : null;
    if (!entry || !context) return [];
    const { word, meaning, family } = entry;
    const distractors = selectMeanings(entry, line);
    const rival = ENTRIES.find((other) => other.meaning === distractors[0]);
    const term = family.partOfSpeech === 'verb' ? `to ${word}` : word;
    return [
      {
        question: `what does “${term}” mean here? “${context}”`,
        answer: capitalize(meaning),
        distractors: distractors.map(capitalize),
        explanation: `“${capitalize(term)}” means “${meaning}”. The word for “${rival?.meaning}” would be “${rival?.word}”.`,
        kind: 'vocabulary',
        source: line.source,
        key: `meaning:${Object.keys(entry.group)[0]}`,
        confidence: 0.74 + getRarity(entry) * 0.1,
      },
    ];
  });
}

/** Asks what a word of the glossary means in its sentence, if it is rare for the school year. */
export function writeVocabularyQuestions(story: Story): StoryQuestion[] {
  return story.lines
    .filter(({ text }) => [...getContentStems(text)].some((stem) => GLOSSARY_STEMS.has(stem)))
    .flatMap((line) => askMeanings(line, story));
}
