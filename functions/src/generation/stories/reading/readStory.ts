import type { ExtractedPage } from '../../../extraction/types';
import { isAdministration, isExerciseHeading, isTask } from '../../blocks/blockCues';
import { classifyBlocks, type Passage } from '../../blocks/classifyBlocks';
import { getContentStems, splitWords } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import { countOccurrences } from '../../language/occurrences';
import { splitSentences } from '../../language/splitSentences';
import { isFunctionWord } from '../../language/wordReadings';
import { isEnglishWord, isRealWord } from '../../wordLists/dictionary';
import type { Story, StoryLine } from '../types';
import { findCharacters } from './findCharacters';
import { findPartners } from './findPartners';
import { readStorySentences } from './readStorySentences';
import { resolveActors } from './resolveActors';
import { splitClauses } from './splitClauses';

const TITLE_BLOCK_COUNT = 4;
const MIN_PAST_SHARE = 0.7;
const MAX_TITLE_LENGTH = 50;
const NOT_A_TITLE =
  /^(?:chapter|part|lesson|unit|week|year|name|date|by|written|illustrated)\b|comprehension|worksheet|reading|homework/i;

/** Old readers mark syllables with hyphens, and the stressed one with an accent or an apostrophe. */
const SYLLABIFIED_WORD =
  /(\p{L}+(?:(?:-|[´'](?=\p{Ll}+-))\p{Ll}+|(?<=-\p{L}+)[´']\p{Ll}{2,})+)\S*/gu;
const BACK_MATTER =
  /^(?:you(?:['’]ll| will)? need:?$|find out more|try this|did you know\??$|make your own|(?:new|difficult) words|words used in|glossary$|about the author)/i;

function isTitleCase(text: string): boolean {
  const isLowerCase = (word: string): boolean => /^\p{Ll}/u.test(word) && !isFunctionWord(word);
  return (
    text.length <= MAX_TITLE_LENGTH &&
    /^[\p{Lu}\d]/u.test(text) &&
    !text.split(' ').some(isLowerCase) &&
    !/\p{Ll}[.,]$/u.test(text)
  );
}

/** Returns the running text, without headings and without the exercises that follow the story. */
export function selectStoryPassages(pages: readonly ExtractedPage[]): Passage[] {
  let isInExercise = false;
  return classifyBlocks(pages).filter(({ block, role }) => {
    const isShort = splitWords(block.text).length <= 15 && !/^["“‘']/.test(block.text);
    const announcesQuestions =
      isShort &&
      (/\btrue or false\b/i.test(block.text) ||
        (isTask(block.text) &&
          /\b(?:questions|sentences|in order|blanks?|gaps)\b/i.test(block.text)));
    if (block.type === 'heading') isInExercise = isExerciseHeading(block.text);
    if (isShort && BACK_MATTER.test(block.text)) isInExercise = true;
    if (announcesQuestions && !/^read\b/i.test(block.text)) isInExercise = true;
    const isProse =
      block.type === 'paragraph' &&
      role !== 'caption' &&
      !block.text.includes('__') &&
      !isTitleCase(block.text) &&
      !/^\S+(?: \S+)?: \p{Lu}/u.test(block.text);
    return isProse && !isInExercise && !(isShort && isAdministration(block.text));
  });
}

function toTitleCase(text: string): string {
  const words = text.toLowerCase().split(' ');
  return words
    .map((word, index) => (index > 0 && isFunctionWord(word) ? word : capitalize(word)))
    .join(' ');
}

export function findTitle(pages: readonly ExtractedPage[]): string | null {
  for (const { type, text } of pages[0]?.blocks.slice(0, TITLE_BLOCK_COUNT) ?? []) {
    const isUpperCase = text === text.toUpperCase();
    const title = text.replace(
      /^chapter (?:\d+|[IVXL]+|\w+(?=[:.]))[.:]? |^(?:\d+|[IVXL]+)\. |^reading comprehension ?[:–-] |\.$|^["“‘']|["”’']$/gi,
      '',
    );
    const isTitle =
      (type === 'heading' || isTitleCase(text)) &&
      /\p{L}{3}/u.test(title) &&
      title.length <= MAX_TITLE_LENGTH;
    if (isTitle && !NOT_A_TITLE.test(title)) return isUpperCase ? toTitleCase(title) : title;
    if (text.length > MAX_TITLE_LENGTH * 3) break;
  }
  return null;
}

/** Rejoins words printed as "wom-an", and pads with spaces so that later offsets stay the same. */
function joinSyllables(passages: readonly Passage[]): Passage[] {
  const storyWords = new Set(passages.flatMap(({ block }) => splitWords(block.text)));
  return passages.map((passage) => {
    const text = passage.block.text.replace(SYLLABIFIED_WORD, (printed, word: string) => {
      const joined = word.replace(/\P{L}/gu, '');
      const isBroken = (isEnglishWord(joined) || storyWords.has(joined)) && !isRealWord(word);
      return isBroken ? printed.replace(word, joined).padEnd(printed.length) : printed;
    });
    return { ...passage, block: { ...passage.block, text } };
  });
}

function readLines(passages: readonly Passage[]): StoryLine[] {
  return passages.flatMap(({ block, pageNumber, blockIndex }) =>
    splitSentences(block.text).map(({ start, end }) => ({
      text: block.text.slice(start, end),
      stems: getContentStems(block.text.slice(start, end)),
      source: { pageNumber, blockIndex, start, end },
    })),
  );
}

export function readStory(pages: readonly ExtractedPage[]): Story {
  const passages = joinSyllables(selectStoryPassages(pages));
  const lines = readLines(passages);
  const sentences = readStorySentences(passages);
  const clauses = sentences.flatMap(splitClauses);
  const { characters, mentions } = findCharacters(sentences, clauses);
  const { events, referents } = resolveActors(clauses, mentions);
  const pastCount = events.filter(({ verbs }) =>
    verbs.some(({ verbForm }) => verbForm === 'past'),
  ).length;
  return {
    title: findTitle(pages),
    lines,
    sentences,
    mentions,
    characters,
    events,
    eventsBySentence: sentences.map((sentence) =>
      events.filter((event) => event.sentence === sentence),
    ),
    referents,
    partners: findPartners(events, mentions),
    transformations: events.filter(({ verbs }) => verbs.at(-1)?.lemma === 'become'),
    stemCounts: countOccurrences(lines.flatMap(({ stems }) => [...stems])),
    nameStems: getContentStems(characters.map(({ label }) => label).join(' ')),
    isPastTense: pastCount >= events.length * MIN_PAST_SHARE,
  };
}
