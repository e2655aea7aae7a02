import type { ExtractedPage } from '../../../extraction/types';
import { isAdministration, isExerciseHeading, isTask } from '../../blocks/blockCues';
import { classifyBlocks, type Passage } from '../../blocks/classifyBlocks';
import { getContentStems, splitWords } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import { splitSentences } from '../../language/splitSentences';
import { isFunctionWord } from '../../language/wordReadings';
import type { Story } from '../types';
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

function findTitle(pages: readonly ExtractedPage[]): string | null {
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

function countStems(passages: readonly Passage[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { block } of passages) {
    for (const { start, end } of splitSentences(block.text)) {
      for (const stem of getContentStems(block.text.slice(start, end)))
        counts.set(stem, (counts.get(stem) ?? 0) + 1);
    }
  }
  return counts;
}

export function readStory(pages: readonly ExtractedPage[], isReport: boolean): Story {
  const passages = selectStoryPassages(pages);
  const sentences = readStorySentences(passages);
  const clauses = sentences.flatMap(splitClauses);
  const { characters, mentions } = findCharacters(sentences, clauses);
  const events = resolveActors(clauses, mentions);
  const pastCount = events.filter(({ verbs }) =>
    verbs.some(({ verbForm }) => verbForm === 'past'),
  ).length;
  return {
    title: findTitle(pages),
    isReport,
    sentences,
    mentions,
    characters,
    events,
    partners: findPartners(events, mentions),
    stemCounts: countStems(passages),
    isPastTense: pastCount >= events.length * MIN_PAST_SHARE,
  };
}
